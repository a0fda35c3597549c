import { formatCount, mapResponse } from '../../../authoring/index.js';
import { drawPictureGraph } from '../../../figures/pictureGraph.js';
import { applyPartialSymbolMiscounted } from '../../../misconceptions/rules/graphs.js';
import { drawScaledData, listDisplayEntries } from '../shared/categoryData.js';
import { SITUATIONS } from './situations.js';

const WHOLE_SYMBOL_COUNTS = [2, 5, 3, 7, 4, 6];

/** Returns scaled data with one entry per symbol count. Its `scaleStep` is `symbolValue`. */
export function drawGraphData(random, symbolValue, symbolCounts) {
  const scale = { scaleStep: symbolValue, stepCounts: symbolCounts };
  return drawScaledData(random, random.pickInRotation(SITUATIONS), scale);
}

/**
 * Draws three entries. Only the first ends in a half symbol. The second is neither close to it nor
 * twice it, so their difference is distinct from both rows and from each misreading.
 */
export function drawHalfSymbolData(random) {
  const wholeCount = random.pickInRotation(WHOLE_SYMBOL_COUNTS);
  const otherCounts = random.drawUntil(
    () => random.pickItems(WHOLE_SYMBOL_COUNTS, 2),
    ([secondCount]) => ![wholeCount, wholeCount + 1, 2 * wholeCount + 1].includes(secondCount),
  );
  const symbolValue = random.pickInRotation([4, 10, 6, 2]);
  return drawGraphData(random, symbolValue, [wholeCount + 0.5, ...otherCounts]);
}

export function drawDataPictureGraph(data, { hiddenEntry, ...options } = {}) {
  const { title, symbol, unit, scaleStep } = data;
  const rows = listDisplayEntries(data, hiddenEntry);
  return drawPictureGraph({ title, symbol, unit, symbolValue: scaleStep, rows, ...options });
}

/**
 * Returns the distractors for counting the half symbol of `entry` as whole and for skipping it.
 * @param {(misreadValue: number) => number} [finishSolution] Finishes the problem from the misread value.
 */
export function listHalfSymbolDistractors({ scaleStep }, entry, finishSolution = (value) => value) {
  return [Math.ceil, Math.floor].map((roundCount) => {
    const distractor = applyPartialSymbolMiscounted(entry.value / scaleStep, scaleStep, roundCount);
    return mapResponse(distractor, finishSolution);
  });
}

export function explainRowValue({ scaleStep, symbol }, { label, value }) {
  const wholeCount = Math.floor(value / scaleStep);
  const wholeValue = wholeCount * scaleStep;
  const wholeSentence = `The ${label} row has ${formatCount(wholeCount, `whole ${symbol}`)}: ${wholeCount} × ${scaleStep} = ${wholeValue}.`;
  const halfSentence = `Half a ${symbol} is worth half of ${scaleStep}, so add ${scaleStep / 2}: ${wholeValue} + ${scaleStep / 2} = ${value}.`;
  return value === wholeValue ? [wholeSentence] : [wholeSentence, halfSentence];
}
