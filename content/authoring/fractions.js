import { sumBy } from '../../src/domain/collections.js';
import { formatDenominatorWords } from '../../src/domain/numberFormat.js';
import { formatFraction, formatFractionTerms, formatPartCount } from './quantityFormat.js';

/**
 * Creates a fraction that keeps its terms. It interpolates as math text ("3/8"), and figures and
 * misconception rules accept it as it is. For 3/8, `unitFraction` is "1/8", `unitForm` is
 * "3 eighths" and `partsName` is "eighths".
 */
export function createFraction(numerator, denominator) {
  return {
    numerator,
    denominator,
    value: numerator / denominator,
    unitFraction: formatFraction(1, denominator),
    unitForm: formatPartCount(numerator, denominator),
    partsName: formatDenominatorWords(denominator, 2),
    toString: () => formatFraction(numerator, denominator),
  };
}

/** All `fractions` have the same denominator. */
export function sumFractions(fractions) {
  return createFraction(
    sumBy(fractions, ({ numerator }) => numerator),
    fractions[0].denominator,
  );
}

/** Both fractions have the same denominator. */
export function subtractFractions(minuend, subtrahend) {
  return createFraction(minuend.numerator - subtrahend.numerator, minuend.denominator);
}

/** Returns the part of one whole that `fraction` leaves: 5/8 for 3/8. */
export function getComplement({ numerator, denominator }) {
  return createFraction(denominator - numerator, denominator);
}

export function scaleFraction({ numerator, denominator }, factor) {
  return createFraction(numerator * factor, denominator * factor);
}

/**
 * Creates a mixed number that keeps its terms, so "3 9/8" is possible. It interpolates as math text.
 * `fraction` is its fraction part, and `improper` is the whole amount as one fraction.
 */
export function createMixedNumber(whole, fraction) {
  const { numerator, denominator } = fraction;
  const improper = createFraction(whole * denominator + numerator, denominator);
  const text =
    numerator === 0 ? String(whole) : formatFractionTerms({ whole, numerator, denominator });
  return {
    whole,
    numerator,
    denominator,
    fraction,
    improper,
    value: improper.value,
    toString: () => text,
  };
}

export function convertToMixedNumber({ numerator, denominator }) {
  return createMixedNumber(
    Math.floor(numerator / denominator),
    createFraction(numerator % denominator, denominator),
  );
}

export function sumMixedNumbers(addends) {
  return convertToMixedNumber(sumFractions(addends.map(({ improper }) => improper)));
}

export function subtractMixedNumbers(minuend, subtrahend) {
  return convertToMixedNumber(subtractFractions(minuend.improper, subtrahend.improper));
}
