import BaseDecimal from 'decimal.js';

const DISPLAY_DIGIT_COUNT = 10;
const RESIDUE_RATIO = '1e-30';

/** An invalid operation gives NaN, and a magnitude above `maxE` gives Infinity. */
export const Decimal = BaseDecimal.clone({
  precision: 40,
  rounding: BaseDecimal.ROUND_HALF_UP,
  toExpPos: 10,
  toExpNeg: -10,
  maxE: 999,
  minE: -999,
});

/** Adds, and discards the rounding residue of a cancellation such as 1 ÷ 7 × 7 − 1. */
export function addValues(first, second) {
  const sum = first.plus(second);
  const residueLimit = Decimal.max(first.abs(), second.abs()).times(RESIDUE_RATIO);
  return sum.abs().lessThan(residueLimit) ? new Decimal(0) : sum;
}

/** Gives NaN for an infinite `divisor`, so that 1 ÷ (1 ÷ 0) is invalid rather than 0. */
export function divideValues(dividend, divisor) {
  return divisor.isFinite() ? dividend.dividedBy(divisor) : new Decimal(NaN);
}

/** Tests the rounded `value`, because rounding up can exceed `maxE`. */
export function isValidValue(value) {
  return value.toSignificantDigits(DISPLAY_DIGIT_COUNT).isFinite();
}

/** Gives "-9", "0.6666666667" or "1.5e+12". Negative zero gives "0". */
export function formatValue(value) {
  return value.toSignificantDigits(DISPLAY_DIGIT_COUNT).toString();
}
