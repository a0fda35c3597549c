import { formatFraction } from '../../authoring/quantityFormat.js';

/**
 * Adds the numerators without renaming the tenths.
 * @param {10 | 100} [denominator] The denominator of the response.
 */
export function applyTenthsNotConverted(tenthCount, hundredthCount, denominator = 100) {
  const response = formatFraction(tenthCount + hundredthCount, denominator);
  return { response, misconceptionId: 'tenths-not-converted' };
}

/** Gives 0.7 for 7/100. `numerator` counts hundredths, from 1 to 9. */
export function applyDecimalPlaceholderOmitted({ whole = 0, numerator }) {
  const response = Number(`${whole}.${numerator}`);
  return { response, misconceptionId: 'decimal-placeholder-omitted' };
}

/** Gives 3.1, the value of "3.10", for 3/10. */
export function applyFractionBarAsDecimalPoint({ numerator, denominator }) {
  const response = Number(`${numerator}.${denominator}`);
  return { response, misconceptionId: 'fraction-bar-as-decimal-point' };
}

/** The reverse variant: gives 3/4 for 3.4. `decimal` has a nonzero fractional part. */
export function applyDecimalPointAsFractionBar(decimal) {
  const response = String(decimal).split('.').map(Number).join('/');
  return { response, misconceptionId: 'fraction-bar-as-decimal-point' };
}
