/** Returns a pattern that matches any text that starts with the literal `prefix`. */
export function createPrefixPattern(prefix) {
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}
