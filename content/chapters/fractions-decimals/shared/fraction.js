import {
  areItemsDistinct,
  createFraction,
  createRange,
  sumFractions,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';

/** The grade 4 denominators that a bar or a circle can show. */
export const DENOMINATORS = [2, 3, 4, 5, 6, 8, 10, 12];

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

export function hasDistinctValues(fractions) {
  return areItemsDistinct(fractions.map(({ value }) => value));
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
