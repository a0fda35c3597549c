import { formatCount } from '../../../authoring/index.js';
import { drawPictureGraph } from '../../../figures/pictureGraph.js';
import { applyPartialSymbolMiscounted } from '../../../misconceptions/rules/graphs.js';
import { drawScaledData, listDisplayEntries } from '../shared/categoryData.js';

export const SITUATIONS = [
  {
    title: 'Recycling Drive',
    unit: 'cans',
    verb: 'were collected',
    preposition: 'by the',
    labels: ['Owls', 'Pandas', 'Tigers', 'Whales'],
    labelHeader: 'Team',
    symbol: 'circle',
  },
  {
    title: 'Kite Shop Sales',
    unit: 'kites',
    verb: 'were sold',
    preposition: 'in',
    labels: ['March', 'April', 'May', 'June'],
    labelHeader: 'Month',
    symbol: 'diamond',
  },
  {
    title: 'Animal Shelter',
    unit: 'pets',
    verb: 'were adopted',
    preposition: 'in',
    labels: ['May', 'June', 'July', 'August'],
    labelHeader: 'Month',
    symbol: 'heart',
  },
  {
    title: 'Forest Trail Visits',
    unit: 'hikers',
    verb: 'came',
    preposition: 'on',
    labels: ['Friday', 'Saturday', 'Sunday', 'Monday'],
    labelHeader: 'Day',
    symbol: 'tree',
  },
  {
    title: 'Best Talent Show Act',
    unit: 'students',
    verb: 'voted',
    preposition: 'for',
    labels: ['Magic', 'Singing', 'Juggling', 'Dancing'],
    hasCommonNouns: true,
    labelHeader: 'Act',
    symbol: 'star',
  },
];

/** Returns scaled data with one entry per symbol count. Its `scaleStep` is `symbolValue`. */
export function drawGraphData(random, symbolValue, symbolCounts) {
  const scale = { scaleStep: symbolValue, stepCounts: symbolCounts };
  return drawScaledData(random, random.pickInRotation(SITUATIONS), scale);
}

/** Draws three entries. Only the first ends in a half symbol, and the second is not close to it. */
export function drawHalfSymbolData(random) {
  const [wholeCount, ...otherCounts] = random.drawUntil(
    () => random.pickItems([2, 3, 4, 5, 6, 7], 3),
    ([first, second]) => second !== first + 1,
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
 * @param {(misreadValue: number) => number} [solve] Finishes the problem from the misread value.
 */
export function listHalfSymbolErrors({ scaleStep }, entry, solve = (value) => value) {
  return [Math.ceil, Math.floor].map((roundCount) => {
    const error = applyPartialSymbolMiscounted(entry.value / scaleStep, scaleStep, roundCount);
    return { ...error, response: solve(error.response) };
  });
}

export function explainRowValue({ scaleStep, symbol }, { label, value }) {
  const wholeCount = Math.floor(value / scaleStep);
  const wholeValue = wholeCount * scaleStep;
  const wholeSentence = `The ${label} row has ${formatCount(wholeCount, `whole ${symbol}`)}: ${wholeCount} × ${scaleStep} = ${wholeValue}.`;
  const halfSentence = `Its half ${symbol} is worth half of ${scaleStep}: ${wholeValue} + ${scaleStep / 2} = ${value}.`;
  return value === wholeValue ? [wholeSentence] : [wholeSentence, halfSentence];
}
