// At up to four UTF-8 bytes each, this stays below the 255 bytes that file systems allow.
const MAX_CODE_POINT_COUNT = 60;

/**
 * Builds a file name of letters, digits and hyphens from any text, such as a player's name.
 * @param {string[]} parts For example `['Report', 'José 🦊', '2027-01-11']`.
 * @param {string} extension Without the dot.
 */
export function createFileName(parts, extension) {
  const text = [...parts.join(' ').normalize('NFC')].slice(0, MAX_CODE_POINT_COUNT).join('');
  const words = text.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ['Fourleaf'];
  return `${words.join('-')}.${extension}`;
}
