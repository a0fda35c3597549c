import { NUMBER, parseNumber } from '../../authoring/responseValue.js';

/** Returns the numbers of `text` as they are written. A mixed number is one entry. */
export function findNumbers(text) {
  return text.match(new RegExp(NUMBER, 'g')) ?? [];
}

export function containsValue(text, number) {
  return findNumbers(text).some((candidate) => parseNumber(candidate).equals(parseNumber(number)));
}
