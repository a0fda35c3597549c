import { createRange } from '../../../authoring/index.js';
import { applySequenceIndexOffByOne } from '../../../misconceptions/rules/factorsPatterns.js';

/** Returns the function from a position, starting at 1, to its term. `step` may be negative. */
export function createArithmeticSequence(start, step) {
  return (position) => start + (position - 1) * step;
}

export function listTerms(getTerm, termCount) {
  return createRange(termCount).map((index) => getTerm(index + 1));
}

/** Draws an "add" rule whose start is not a multiple of its step, so it is no times table. */
export function drawAddRule(random) {
  const step = random.pickInRotation([3, 4, 5, 6, 7, 8, 9]);
  const start = random.drawUntil(
    () => random.drawInteger(2, 15),
    (candidate) => candidate % step > 0,
  );
  return { start, step, getTerm: createArithmeticSequence(start, step) };
}

/** Returns the distractors for the terms on both sides of `position`. */
export function listAdjacentTermDistractors(getTerm, position) {
  return [1, -1].map((positionOffset) =>
    applySequenceIndexOffByOne(getTerm, position, positionOffset),
  );
}
