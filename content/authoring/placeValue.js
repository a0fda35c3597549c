// A `placeValue` is a power of ten from 1 to 1,000,000, and a `value` is a whole number.
import { formatCount } from '../../src/domain/numberFormat.js';

export const NONZERO_DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

const SINGULAR_PLACE_NAMES = new Map([
  [1, 'one'],
  [10, 'ten'],
  [100, 'hundred'],
  [1000, 'thousand'],
  [10_000, 'ten thousand'],
  [100_000, 'hundred thousand'],
  [1_000_000, 'million'],
]);

function getSingularPlaceName(placeValue) {
  if (!SINGULAR_PLACE_NAMES.has(placeValue)) {
    throw new RangeError(`placeValue must be a power of ten up to 1000000, received ${placeValue}`);
  }
  return SINGULAR_PLACE_NAMES.get(placeValue);
}

/** Gives "ten thousands" for 10,000. */
export function getPlaceName(placeValue) {
  return `${getSingularPlaceName(placeValue)}s`;
}

/** Gives unit form: "1 hundred", "4 ten thousands". */
export function formatPlaceCount(count, placeValue) {
  return formatCount(count, getSingularPlaceName(placeValue));
}

export function getDigit(value, placeValue) {
  return Math.floor(value / placeValue) % 10;
}

/** Returns a `{ digit, placeValue }` for each digit of `value`, most significant first. */
export function splitIntoPlaces(value) {
  return [...String(value)].map((digitText, index, digitTexts) => ({
    digit: Number(digitText),
    placeValue: 10 ** (digitTexts.length - 1 - index),
  }));
}

/** Returns the nonzero addends of expanded form: 4,062 gives `[4000, 60, 2]`. */
export function getExpandedAddends(value) {
  return splitIntoPlaces(value)
    .map(({ digit, placeValue }) => digit * placeValue)
    .filter((addend) => addend > 0);
}

/** Returns the number that `digits` spell, most significant first. */
export function joinDigits(digits) {
  return Number(digits.join(''));
}

export function replaceDigit(value, placeValue, digit) {
  return value + (digit - getDigit(value, placeValue)) * placeValue;
}

/** Draws a number whose digits are nonzero and distinct, so that "the 7" is unambiguous. */
export function drawDistinctDigitNumber(random, digitCount) {
  return joinDigits(random.pickItems(NONZERO_DIGITS, digitCount));
}

/** Draws a number with distinct nonzero digits that has `digit`, from 1 to 9, at `placeValue`. */
export function drawNumberWithDigit(random, { digitCount, digit, placeValue }) {
  return random.drawUntil(
    () => drawDistinctDigitNumber(random, digitCount),
    (value) => getDigit(value, placeValue) === digit,
  );
}

/** Gives 4 for 400: the part of a number with its place value lost. */
export function getLeadingDigit(value) {
  return splitIntoPlaces(value)[0].digit;
}
