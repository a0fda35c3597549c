import { formatFraction } from '../../authoring/quantityFormat.js';

/** Formats the terms as a child would enter them, without regrouping: "5/16", "2 9/8". */
export function formatFractionResponse({ whole = 0, numerator, denominator }) {
  const fractionText = formatFraction(numerator, denominator);
  return whole === 0 ? fractionText : `${whole} ${fractionText}`;
}
