import { parseFractionResponse, parseNumberResponse } from '../../src/domain/responseParsing.js';

const QUANTITY_PATTERN = /^(\$?)([\d.,/ ]*\d)( [a-z ]+)?$/;

/**
 * Returns a string that responses of equal value and unit share: "1/2 cup" and "2/4 cup", or "0.5"
 * and "0.50". Any other text, such as a sentence or an expression, is its own key.
 */
export function getValueKey(response) {
  const match = QUANTITY_PATTERN.exec(response);
  if (!match) return response;
  const [, currencySymbol, numberText, unit = ''] = match;
  const parseResponse = numberText.includes('/') ? parseFractionResponse : parseNumberResponse;
  const { value } = parseResponse(numberText);
  return value ? `${currencySymbol}${value.toFraction()}${unit}` : response;
}
