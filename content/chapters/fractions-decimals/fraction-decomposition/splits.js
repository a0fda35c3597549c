import { createFraction, sumFractions } from '../../../authoring/index.js';
import { drawAddends, getNumerators, ONE_HALF } from '../shared/fraction.js';

/** Draws addends that total at least 4 parts, so that their sum can be split in several ways. */
export function drawSplit(random, { denominators, addendCount }) {
  const denominator = random.pickInRotation(denominators);
  return random.drawUntil(
    () => drawAddends(random, { denominator, addendCount }),
    (addends) => sumFractions(addends).numerator >= 4,
  );
}

/** Draws two addends below 1/2, which stay below 1 when their denominator is split. */
export function drawSmallSplit(random) {
  return random.drawUntil(
    () => drawSplit(random, { denominators: [8, 10, 12], addendCount: 2 }),
    (addends) => addends.every(({ value }) => value < ONE_HALF.value),
  );
}

/** Shares the denominator equally among the `addends`, as a child who adds denominators would. */
export function splitDenominator(addends) {
  return addends.map(({ numerator, denominator }) =>
    createFraction(numerator, denominator / addends.length),
  );
}

/** Adds `partCount`, which may be negative, to the numerator of the greatest of the `addends`. */
export function adjustGreatestAddend(addends, partCount) {
  const numerators = getNumerators(addends);
  const index = numerators.indexOf(Math.max(...numerators));
  return addends.with(index, createFraction(numerators[index] + partCount, addends[0].denominator));
}
