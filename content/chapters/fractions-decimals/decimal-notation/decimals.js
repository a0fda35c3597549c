import {
  formatCount,
  formatDecimal,
  formatFractionTerms,
  formatPartCount,
} from '../../../authoring/index.js';
import {
  applyDecimalPlaceholderOmitted,
  applyFractionBarAsDecimalPoint,
} from '../../../misconceptions/rules/decimals.js';

// The three forms of a fractional part, each with its own typical errors.
export const TENTHS = { denominator: 10, numerators: [3, 8, 4, 9, 6, 2, 7] };
export const FEW_HUNDREDTHS = { denominator: 100, numerators: [7, 2, 6, 9, 3, 8, 4] };
export const MANY_HUNDREDTHS = { denominator: 100, numerators: [45, 18, 62, 37, 81, 29, 53] };

/** Returns a number's mixed-number terms, its value in `hundredths`, and both written forms. */
export function drawDecimal(random, { denominator, numerators }, whole = 0) {
  const terms = { whole, numerator: random.pickInRotation(numerators), denominator };
  const hundredths = whole * 100 + (terms.numerator * 100) / denominator;
  return {
    ...terms,
    hundredths,
    decimalText: formatDecimal(hundredths),
    fractionText: formatFractionTerms(terms),
  };
}

export function needsPlaceholder({ numerator, denominator }) {
  return denominator === 100 && numerator < 10;
}

/** Returns the distractor that writes the digits of the fractional part one place away. */
export function createPlaceValueDistractor(decimal) {
  if (needsPlaceholder(decimal)) return applyDecimalPlaceholderOmitted(decimal);
  const { whole, numerator, denominator } = decimal;
  const response =
    denominator === 10 || whole > 0 ? `${whole}.0${numerator}` : formatDecimal(numerator * 10);
  return { response, misconceptionId: 'place-value-off-by-one' };
}

/** Returns the distractors for a fraction that is shown and must be written as a decimal. */
export function listConversionDistractors(decimal) {
  return [
    createPlaceValueDistractor(decimal),
    decimal.whole === 0 && applyFractionBarAsDecimalPoint(decimal),
  ];
}

export function explainPlaces(decimal) {
  const { numerator, denominator } = decimal;
  const parts = formatPartCount(numerator, denominator);
  if (denominator === 10)
    return `For ${parts}, write ${numerator} in the first place after the decimal point.`;
  if (needsPlaceholder(decimal)) {
    return `For ${parts}, write 0 in the tenths place and ${numerator} in the hundredths place.`;
  }
  return `${parts} is ${formatPartCount(Math.floor(numerator / 10), 10)} and ${formatPartCount(numerator % 10, 100)}, so it fills both places after the point.`;
}

/** Gives "2 wholes and 7 hundredths", or "7 hundredths" for a number below 1. */
export function formatUnitForm({ whole, numerator, denominator }) {
  const parts = formatPartCount(numerator, denominator);
  return whole === 0 ? parts : `${formatCount(whole, 'whole')} and ${parts}`;
}
