import {
  createRange,
  formatDenominatorWords,
  formatFraction,
  formatPartCount,
  sumBy,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';

/** The grade 4 denominators that a bar or a circle can show. */
export const DENOMINATORS = [2, 3, 4, 5, 6, 8, 10, 12];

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

export const ONE_HALF = createFraction(1, 2);

/** Every fraction between 0 and 1 with one of the `DENOMINATORS`. */
export const PROPER_FRACTIONS = DENOMINATORS.flatMap((denominator) =>
  createRange(denominator - 1).map((index) => createFraction(index + 1, denominator)),
);

/** Draws a fraction below 1, taking `denominators` in rotation. */
export function drawProperFraction(random, denominators, minNumerator = 1) {
  const denominator = random.pickInRotation(denominators);
  return createFraction(random.drawInteger(minNumerator, denominator - 1), denominator);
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

export function hasDistinctValues(fractions) {
  return new Set(fractions.map(({ value }) => value)).size === fractions.length;
}

/** Draws distinct like fractions whose numerators total at most `maxTotal`. */
export function drawAddends(random, { denominator, addendCount = 2, maxTotal = denominator - 1 }) {
  const maxNumerator = Math.min(denominator - 1, maxTotal - addendCount + 1);
  const drawAddend = () => createFraction(random.drawInteger(1, maxNumerator), denominator);
  return random.drawUntil(
    () => createRange(addendCount).map(drawAddend),
    (addends) => hasDistinctValues(addends) && sumFractions(addends).numerator <= maxTotal,
  );
}

export function getNumerators(fractions) {
  return fractions.map(({ numerator }) => numerator);
}

/** Returns the parameters of a bar that shows each of the `addends` in its own pattern. */
export function createSumBar(addends) {
  return { groupSizes: getNumerators(addends), denominator: addends[0].denominator };
}

/** Draws one bar per fraction, each with its fraction as the label. */
export function drawLabeledBars(fractions) {
  return drawFractionBar({
    bars: fractions.map((fraction) => ({ ...fraction, label: String(fraction) })),
  });
}

/** Draws `minuend` as a bar with the parts of `subtrahend` crossed out. */
export function drawDifferenceBar(minuend, subtrahend) {
  return drawFractionBar({ bars: [{ ...minuend, crossedOutCount: subtrahend.numerator }] });
}

/** Gives "3/4 cup" or "1 1/4 cups". `amount` is a fraction or a mixed number. */
export function formatMeasure(amount, unit) {
  return `${amount} ${getUnitName(amount, unit)}`;
}

/** Gives the singular of `unit` for an `amount` of at most 1, and otherwise the plural. */
export function getUnitName(amount, unit) {
  if (amount.value <= 1) return unit;
  if (unit === 'foot') return 'feet';
  return /(s|x|ch|sh)$/.test(unit) ? `${unit}es` : `${unit}s`;
}
