import {
  capitalizeText,
  createNumericQuestion,
  createTapFigureQuestion,
  formatCount,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { MAX_SYMBOL_COUNT } from '../../../figures/pictureGraph.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';
import { formatCategoryAmount } from '../shared/categoryData.js';
import {
  drawDataPictureGraph,
  drawGraphData,
  drawHalfSymbolData,
  explainRowValue,
  listHalfSymbolDistractors,
} from './pictureGraphs.js';

const TALLIED_ROWS = [
  { symbolValue: 2, symbolCount: 3 },
  { symbolValue: 4, symbolCount: 3 },
  { symbolValue: 2, symbolCount: 4 },
  { symbolValue: 6, symbolCount: 3 },
  { symbolValue: 4, symbolCount: 4 },
  { symbolValue: 4, symbolCount: 2 },
];

function drawTally({ labelHeader, unit }, label, tally) {
  return drawDataTable({
    headers: [labelHeader, capitalizeText(unit)],
    rows: [[label, { tally }]],
  });
}

function explainTally({ unit }, tally) {
  const bundles = `${formatCount(Math.floor(tally / 5), 'bundle')} of five`;
  const singles = tally % 5 === 0 ? '' : ` and ${tally % 5} more`;
  return `The tally has ${bundles}${singles}. That is ${tally} ${unit}.`;
}

export function createTallyRowQuestion(random) {
  const { symbolValue, symbolCount } = random.pickInRotation(TALLIED_ROWS);
  const tally = symbolValue * symbolCount;
  const hasUnscaledRow = tally <= MAX_SYMBOL_COUNT;
  const longRowCount = hasUnscaledRow ? tally : symbolCount + 3;
  const symbolCounts = [symbolCount, symbolCount - 0.5, longRowCount, symbolCount + 1];
  const data = drawGraphData(random, symbolValue, symbolCounts);
  const [target, halfSymbolRow, longRow] = data.entries;
  return createTapFigureQuestion({
    prompt: `Tap the row of the graph that shows the same number of ${data.unit} as the tally.`,
    picture: drawTally(data, '?', tally),
    figure: drawDataPictureGraph(data, { isTappable: true }),
    answer: target.label,
    distractors: [
      { response: halfSymbolRow.label, misconceptionId: 'partial-symbol-miscounted' },
      hasUnscaledRow && { response: longRow.label, misconceptionId: 'scale-interval-as-one' },
    ],
    clue: `Count the tally marks. Then use the key to see how many ${data.symbol}s make that number.`,
    steps: [
      explainTally(data, tally),
      `Each ${data.symbol} stands for ${symbolValue}, and ${tally} ÷ ${symbolValue} = ${symbolCount}.`,
      `The ${target.label} row has exactly ${symbolCount} whole ${data.symbol}s.`,
    ],
  });
}

export function createKeyValueQuestion(random) {
  const symbolValue = random.pickInRotation([5, 3, 10, 4]);
  const symbolCounts = random.pickItems([2, 3, 4, 6, 7, 8], 3);
  const data = drawGraphData(random, symbolValue, symbolCounts);
  const { symbol, unit } = data;
  const [known] = data.entries;
  const [symbolCount] = symbolCounts;
  return createNumericQuestion({
    prompt: `The key got smudged! You know that ${formatCategoryAmount(data, known.value, [known])}. How many ${unit} does one ${symbol} stand for?`,
    picture: drawDataPictureGraph(data, { isKeyHidden: true }),
    answer: symbolValue,
    unit,
    distractors: [
      applyMissingFactorBySubtraction(known.value, symbolCount),
      applyScaleIntervalAsOne(symbolValue, symbolValue),
    ],
    clue: `Count the ${symbol}s in the ${known.label} row. They share the ${known.value} ${unit} equally.`,
    steps: [
      `The ${known.label} row uses ${symbolCount} ${symbol}s to show ${known.value} ${unit}.`,
      `${known.value} ÷ ${symbolCount} = ${symbolValue}, so one ${symbol} stands for ${symbolValue} ${unit}.`,
    ],
  });
}

export function createHalfSymbolRowQuestion(random) {
  const data = drawHalfSymbolData(random);
  const [target] = data.entries;
  return createNumericQuestion({
    prompt: `${formatCategoryAmount(data, 'How many', [target])}?`,
    picture: drawDataPictureGraph(data),
    answer: target.value,
    unit: data.unit,
    distractors: [
      ...listHalfSymbolDistractors(data, target),
      applyScaleIntervalAsOne(target.value, data.scaleStep),
    ],
    clue: `The key tells what a whole ${data.symbol} is worth. What is half a ${data.symbol} worth?`,
    steps: [
      ...explainRowValue(data, target),
      `So ${formatCategoryAmount(data, target.value, [target])}.`,
    ],
  });
}

export function createSymbolCountQuestion(random) {
  const symbolValue = random.pickInRotation([2, 3, 4, 5]);
  const symbolCount = random.drawInteger(
    3,
    Math.min(MAX_SYMBOL_COUNT, Math.floor(25 / symbolValue)),
  );
  const data = drawGraphData(random, symbolValue, [symbolCount]);
  const { symbol, unit } = data;
  const [{ label, value }] = data.entries;
  return createNumericQuestion({
    prompt: `You are turning this tally into a picture graph. Each ${symbol} stands for ${symbolValue} ${unit}. How many ${symbol}s should you draw?`,
    picture: drawTally(data, label, value),
    answer: symbolCount,
    unit: `${symbol}s`,
    distractors: [
      { response: value, misconceptionId: 'scale-interval-as-one' },
      applyMissingFactorBySubtraction(value, symbolValue),
    ],
    clue: `Count the tally marks first. How many groups of ${symbolValue} can you make?`,
    steps: [
      explainTally(data, value),
      `Draw one ${symbol} for every ${symbolValue} ${unit}: ${value} ÷ ${symbolValue} = ${symbolCount} ${symbol}s.`,
    ],
  });
}
