import { Fraction } from 'fraction.js';

export const WHOLE_NUMBER = String.raw`\d+(?:,\d{3})*`;
export const NUMBER = String.raw`(?:(?:\d+ )?\d+/[1-9]\d*(?:,\d{3})*|${WHOLE_NUMBER}(?:\.\d+)?)`;
const QUANTITY_PATTERN = new RegExp(String.raw`^(\$?)(${NUMBER})( [a-z ]+)?$`);

/** Returns the exact value of "1,250", "0.5", "3/4" or "2 3/4". */
export function parseNumber(text) {
  return new Fraction(text.replaceAll(',', ''));
}

/**
 * Returns a string that responses of equal value and unit share: "1/2 cup" and "2/4 cup", or "0.5"
 * and "0.50". Any other text, such as a sentence or an expression, is its own key.
 */
export function getValueKey(response) {
  const match = QUANTITY_PATTERN.exec(response);
  if (!match) return response;
  const [, currencySymbol, numberText, unit = ''] = match;
  return `${currencySymbol}${parseNumber(numberText).toFraction()}${unit}`;
}
