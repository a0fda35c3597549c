import { sumBy } from '../../../src/domain/collections.js';
import { divideWithRemainder, formatDivisionResult } from '../../authoring/division.js';
import { getColumnDigits, joinColumnDigits, joinColumnsWithoutCarries } from './columnDigits.js';
import { removeInteriorZeros } from './placeValue.js';

/** @typedef {'quotient' | 'remainder' | 'both'} AskedPart 'both' gives text such as "7 R 3". */

function selectDivisionPart(result, askedPart) {
  return askedPart === 'both' ? formatDivisionResult(result) : result[askedPart];
}

/** `answer` is a multiple of 10. */
export function applyTrailingZeroOmitted(answer) {
  return { response: answer / 10, misconceptionId: 'trailing-zero-omitted' };
}

/** Multiplies each digit of `factor` by a one-digit `multiplier` and drops every carry. */
export function applyMultiplicationCarryOmitted(factor, multiplier) {
  const columnProducts = getColumnDigits(factor).map((digit) => digit * multiplier);
  const response = joinColumnsWithoutCarries(columnProducts);
  return { response, misconceptionId: 'multiplication-carry-omitted' };
}

/** Adds each carry to the next digit of `factor`, then multiplies by a one-digit `multiplier`. */
export function applyCarryAddedBeforeMultiplying(factor, multiplier) {
  let carry = 0;
  const columnProducts = getColumnDigits(factor).map((digit) => {
    const product = (digit + carry) * multiplier;
    carry = Math.floor(product / 10);
    return product;
  });
  const response = joinColumnsWithoutCarries(columnProducts);
  return { response, misconceptionId: 'carry-added-before-multiplying' };
}

/** Multiplies `factor` by each digit of `splitFactor` as if every digit were ones. */
export function applyPartialProductUnshifted(factor, splitFactor) {
  const response = factor * sumBy(getColumnDigits(splitFactor));
  return { response, misconceptionId: 'partial-product-unshifted' };
}

/** Multiplies tens by tens and ones by ones. Both factors have two digits. */
export function applyCrossProductsOmitted(firstFactor, secondFactor) {
  const [firstOnes, firstTens] = getColumnDigits(firstFactor);
  const [secondOnes, secondTens] = getColumnDigits(secondFactor);
  const response = 100 * firstTens * secondTens + firstOnes * secondOnes;
  return { response, misconceptionId: 'cross-products-omitted' };
}

/** Gives 26 for a `quotient` of 206. */
export function applyQuotientZeroOmitted(quotient) {
  return { response: removeInteriorZeros(quotient), misconceptionId: 'quotient-zero-omitted' };
}

/**
 * Stops one group early.
 * @param {AskedPart} [askedPart]
 */
export function applyRemainderExceedsDivisor(dividend, divisor, askedPart = 'both') {
  const { quotient, remainder } = divideWithRemainder(dividend, divisor);
  const result = { quotient: quotient - 1, remainder: remainder + divisor };
  const response = selectDivisionPart(result, askedPart);
  return { response, misconceptionId: 'remainder-exceeds-divisor' };
}

/** Divides each digit of `dividend` alone. The response is the quotient. */
export function applyPartialRemainderDiscarded(dividend, divisor) {
  const digits = getColumnDigits(dividend).map((digit) => Math.floor(digit / divisor));
  return { response: joinColumnDigits(digits), misconceptionId: 'partial-remainder-discarded' };
}

/** @param {AskedPart} [askedPart] */
export function applyQuotientRemainderSwap(dividend, divisor, askedPart = 'both') {
  const { quotient, remainder } = divideWithRemainder(dividend, divisor);
  const response = selectDivisionPart({ quotient: remainder, remainder: quotient }, askedPart);
  return { response, misconceptionId: 'quotient-remainder-swap' };
}

/** Rounds the other way. `answer` is `dividend / divisor` rounded up or down. */
export function applyRemainderRoundingReversed(dividend, divisor, answer) {
  const { quotient } = divideWithRemainder(dividend, divisor);
  const response = answer === quotient ? quotient + 1 : quotient;
  return { response, misconceptionId: 'remainder-rounding-reversed' };
}
