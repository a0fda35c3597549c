import {
  createChoiceQuestion,
  createClaimQuestion,
  formatList,
  pickChild,
  sortBy,
} from '../../../authoring/index.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import {
  drawDataPictureGraph,
  drawHalfSymbolData,
  explainRowValue,
  listHalfSymbolDistractors,
} from './pictureGraphs.js';
import { SITUATIONS } from './situations.js';

const KEY_VALUES = [2, 3, 4, 5, 6, 8, 9, 10];

export function createFittingKeyQuestion(random) {
  const { symbol, unit } = random.pickInRotation(SITUATIONS);
  const symbolValue = random.pickInRotation([3, 4, 5, 6]);
  const symbolCounts = random.pickItems([2, 3, 4, 5, 7], 3);
  const values = symbolCounts.map((symbolCount) => symbolCount * symbolValue);
  const unfitValues = KEY_VALUES.filter((keyValue) => values.some((value) => value % keyValue > 0));
  const formatKey = (keyValue) => `Each ${symbol} stands for ${keyValue} ${unit}.`;
  return createChoiceQuestion({
    prompt: `A picture graph needs rows for ${formatList(values)} ${unit}. Which key lets you draw every row with only **whole** ${symbol}s?`,
    answer: formatKey(symbolValue),
    wrongChoices: sortBy(unfitValues, (keyValue) => Math.abs(keyValue - symbolValue)).map(
      formatKey,
    ),
    clue: 'Skip-count by the number in each key. Do you land on all three numbers?',
    steps: [
      'Divide each amount by the number in the key. Nothing can be left over.',
      `${formatList(values.map((value) => `${value} ÷ ${symbolValue} = ${value / symbolValue}`))}.`,
      `So let each ${symbol} stand for ${symbolValue} ${unit}.`,
    ],
  });
}

export function createRowClaimQuestion(random) {
  const child = pickChild(random);
  const data = drawHalfSymbolData(random);
  const [target] = data.entries;
  const [halfAsWhole] = listHalfSymbolDistractors(data, target);
  const pictureCount = applyScaleIntervalAsOne(halfAsWhole.response, data.scaleStep);
  const claim = random.pickInRotation([pictureCount.response, target.value, halfAsWhole.response]);
  return createClaimQuestion({
    child,
    claim,
    prompt: `${child.name} says, “The ${target.label} row shows ${claim} ${data.unit}.”`,
    picture: drawDataPictureGraph(data),
    formatStatement: (value) => `It shows ${value} ${data.unit}.`,
    answer: target.value,
    distractors: [pictureCount, halfAsWhole],
    wrongChoices: [target.value + random.pickItem([-1, 1]) * data.scaleStep],
    clue: `Check the key, and look closely at the last ${data.symbol} in the row.`,
    steps: explainRowValue(data, target),
  });
}
