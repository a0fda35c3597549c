import { Fraction } from 'fraction.js';

const MAX_RESPONSE_LENGTH = 40;
const NUMBER_PATTERN = /^((?!0+,)\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;
const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d+)\s*\/\s*(\d+)$/;

function getNumberErrorMessage(text) {
  if (text.includes('/')) return 'Type one number here, not a fraction.';
  if (/[^\d.,]/.test(text)) return 'Use only digits and a decimal point.';
  if (text.includes(',')) return 'Check your commas, or leave them out.';
  return 'A number can have only one decimal point.';
}

function getFractionErrorMessage(text) {
  if (text.includes('.')) return 'Type a fraction here, not a decimal.';
  if (/^(\d+\s+)?\d+\s*\/$/.test(text)) return 'Your fraction needs a bottom number.';
  if (/^(\d+\s+)?\/\s*\d+$/.test(text)) return 'Your fraction needs a top number.';
  return 'Type a fraction with one top number and one bottom number.';
}

function getLengthErrorMessage(text) {
  if (!/\d/.test(text)) return 'Type your answer first.';
  return text.length > MAX_RESPONSE_LENGTH ? 'That answer is too long.' : null;
}

/** @returns {{ value: Fraction } | { errorMessage: string }} */
export function parseNumberResponse(response) {
  const text = response.trim();
  const lengthErrorMessage = getLengthErrorMessage(text);
  if (lengthErrorMessage) return { errorMessage: lengthErrorMessage };

  const match = NUMBER_PATTERN.exec(text);
  if (!match) return { errorMessage: getNumberErrorMessage(text) };
  const [, wholeDigits, decimalDigits] = match;
  return { value: new Fraction(`${wholeDigits.replaceAll(',', '') || 0}.${decimalDigits || 0}`) };
}

/**
 * Parses `n/d`, `w n/d` or a whole number. The terms are BigInts; a whole number has null
 * `numerator` and `denominator`.
 * @returns {{ value: Fraction, whole, numerator, denominator } | { errorMessage: string }}
 */
export function parseFractionResponse(response) {
  const text = response.trim();
  const lengthErrorMessage = getLengthErrorMessage(text);
  if (lengthErrorMessage) return { errorMessage: lengthErrorMessage };

  if (/^\d+$/.test(text)) {
    const whole = BigInt(text);
    return { value: new Fraction(whole), whole, numerator: null, denominator: null };
  }
  // "2 /4" is a whole part with an empty numerator field, whereas "2 / 4" is a spaced fraction.
  const match = /^\d+\s+\/\d/.test(text) ? null : FRACTION_PATTERN.exec(text);
  if (!match) return { errorMessage: getFractionErrorMessage(text) };

  const [whole, numerator, denominator] = match.slice(1).map((digits) => BigInt(digits ?? 0));
  if (denominator === 0n) return { errorMessage: 'The bottom number cannot be 0.' };
  return { value: new Fraction(numerator, denominator).add(whole), whole, numerator, denominator };
}
