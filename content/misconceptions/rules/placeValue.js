// Each rule returns a distractor: `{ response, misconceptionId }`.
// `placeValue` is a power of ten, such as 1000 for the thousands place.
import { getDigit } from '../../authoring/placeValue.js';

function roundToMultiple(value, multiple) {
  return Math.round(value / multiple) * multiple;
}

/** Gives the digit of `value` at `placeValue` instead of what that digit is worth. */
export function applyDigitFaceValue(value, placeValue) {
  return { response: getDigit(value, placeValue), misconceptionId: 'digit-face-value' };
}

/**
 * Shifts `answer`, a whole number or a decimal, by one column.
 * @param {-1 | 1} [columnShift] -1 divides by 10, and 1 multiplies by 10.
 */
export function applyPlaceValueOffByOne(answer, columnShift = -1) {
  // Exponent notation avoids the floating-point error of 0.7 / 10.
  const response = Number(`${answer}e${columnShift}`);
  return { response, misconceptionId: 'place-value-off-by-one' };
}

/** Deletes each zero that has a nonzero digit to its right: 40,620 gives 4,620. */
export function removeInteriorZeros(value) {
  return Number(String(value).replace(/0+(?=[1-9])/g, ''));
}

/** Gives 462 for an `answer` of 40,062. */
export function applyZeroPlaceholderOmitted(answer) {
  return { response: removeInteriorZeros(answer), misconceptionId: 'zero-placeholder-omitted' };
}

/** Joins the three-digit groups without padding: 4,062 for an `answer` of 40,062. */
export function applyGroupPaddingOmitted(answer) {
  const response = Number(`${Math.floor(answer / 1000)}${answer % 1000}`);
  return { response, misconceptionId: 'zero-placeholder-omitted' };
}

/** Gives 300,045 for `parts` of `[3000, 45]`. */
export function applyNumberPartsConcatenated(parts) {
  return { response: Number(parts.join('')), misconceptionId: 'number-parts-concatenated' };
}

/** Rounds down. Differs from the answer only when `value` rounds up. */
export function applyRoundingTruncation(value, placeValue) {
  return { response: value - (value % placeValue), misconceptionId: 'rounding-truncation' };
}

/**
 * Rounds to the place next to `placeValue`.
 * @param {-1 | 1} [columnShift] -1 uses the next smaller place, and 1 the next larger place.
 */
export function applyRoundingPrecisionMismatch(value, placeValue, columnShift = -1) {
  const usedPlaceValue = columnShift < 0 ? placeValue / 10 : placeValue * 10;
  const response = roundToMultiple(value, usedPlaceValue);
  return { response, misconceptionId: 'rounding-precision-mismatch' };
}

/** Throws unless `value` has a 9 at `placeValue` that rounds up. */
export function applyRoundingCarryOmitted(value, placeValue) {
  const nextPlaceValue = placeValue * 10;
  if (value % nextPlaceValue < 9.5 * placeValue) {
    throw new RangeError(`value must have a 9 that rounds up at ${placeValue}, received ${value}`);
  }
  const response = roundToMultiple(value, placeValue) - nextPlaceValue;
  return { response, misconceptionId: 'rounding-carry-omitted' };
}
