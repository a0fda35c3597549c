import { joinDigits, splitIntoPlaces } from '../../authoring/placeValue.js';

/** Returns the digits of a whole number with the ones first: 352 gives `[2, 5, 3]`. */
export function getColumnDigits(value) {
  return splitIntoPlaces(value)
    .map(({ digit }) => digit)
    .reverse();
}

/** The inverse of `getColumnDigits`. The last entry may be greater than 9. */
export function joinColumnDigits(digits) {
  return joinDigits(digits.toReversed());
}

/** Keeps the ones digit of each column result, apart from the leftmost, which is kept in full. */
export function joinColumnsWithoutCarries(columnResults) {
  const lowerDigits = columnResults.slice(0, -1).map((result) => result % 10);
  return joinColumnDigits([...lowerDigits, columnResults.at(-1)]);
}
