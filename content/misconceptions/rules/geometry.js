import { propagateErrors } from '../../authoring/distractors.js';
import { STRAIGHT_ANGLE_DEGREES } from '../../geometry/angles.js';

/** Reads the scale whose zero is not on a ray. `degrees` is not 90. */
export function applyProtractorOppositeScale(degrees) {
  const response = STRAIGHT_ANGLE_DEGREES - degrees;
  return { response, misconceptionId: 'protractor-opposite-scale' };
}

/**
 * Solves a problem with each of `wrongTotals` as the size of its right angle, straight angle or
 * full turn. Returns one distractor per result that is a positive integer.
 * @param {number[]} wrongTotals From 90, 100, 180 and 360.
 * @param {(totalDegrees: number) => number} computeAnswer
 */
export function applyBenchmarkAngleSubstituted(wrongTotals, computeAnswer) {
  const distractors = wrongTotals.map((response) => ({
    response,
    misconceptionId: 'benchmark-angle-substituted',
  }));
  return propagateErrors(distractors, computeAnswer);
}
