/** Spells out `value` for speech, because its spoken name would state the value of each digit. */
export function formatSpokenDigits(value) {
  return `the number with the digits ${[...String(value)].join(', ')}`;
}
