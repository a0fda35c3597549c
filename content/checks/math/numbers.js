import { Fraction } from 'fraction.js';

export const WHOLE_NUMBER = String.raw`\d+(?:,\d{3})*`;
export const NUMBER = String.raw`(?:(?:\d+ )?\d+/[1-9]\d*(?:,\d{3})*|${WHOLE_NUMBER}(?:\.\d+)?)`;

/** Returns the exact value of "1,250", "0.5", "3/4" or "2 3/4". */
export function parseNumber(text) {
  return new Fraction(text.replaceAll(',', ''));
}

/** Returns the numbers of `text` as they are written. A mixed number is one entry. */
export function findNumbers(text) {
  return text.match(new RegExp(NUMBER, 'g')) ?? [];
}

export function containsValue(text, number) {
  return findNumbers(text).some((candidate) => parseNumber(candidate).equals(parseNumber(number)));
}
