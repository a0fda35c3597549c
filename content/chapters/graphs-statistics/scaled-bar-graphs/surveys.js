import { sortBy } from '../../../authoring/index.js';
import { drawScaledData } from '../shared/categoryData.js';
import { SITUATIONS } from './situations.js';

export const BAR_STEP_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Returns four different bar lengths, in steps, longest first. */
export function drawDescendingStepCounts(random) {
  return sortBy(random.pickItems(BAR_STEP_COUNTS, 4), (stepCount) => -stepCount);
}

/** @param {{ scaleStep: number, stepCounts: number[] }} scale */
export function drawSurvey(random, scale) {
  return drawScaledData(random, random.pickInRotation(SITUATIONS), scale);
}
