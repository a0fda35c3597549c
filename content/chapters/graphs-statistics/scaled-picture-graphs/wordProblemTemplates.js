import { createNumericQuestion, sortBy } from '../../../authoring/index.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import {
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
} from '../../../misconceptions/rules/wordProblems.js';
import { formatCategoryAmount, formatComparison } from '../shared/categoryData.js';
import {
  drawDataPictureGraph,
  drawHalfSymbolData,
  explainRowValue,
  listHalfSymbolDistractors,
} from './pictureGraphs.js';

export function createRowDifferenceQuestion(random) {
  const data = drawHalfSymbolData(random);
  const [halfSymbolRow, wholeSymbolRow] = data.entries;
  const [lesser, greater] = sortBy([halfSymbolRow, wholeSymbolRow], (entry) => entry.value);
  const difference = greater.value - lesser.value;
  return createNumericQuestion({
    prompt: `${formatComparison(data, 'How many more', [greater], [lesser])}?`,
    picture: drawDataPictureGraph(data),
    answer: difference,
    unit: data.unit,
    distractors: [
      ...listHalfSymbolDistractors(data, halfSymbolRow, (value) =>
        Math.abs(value - wholeSymbolRow.value),
      ),
      applyScaleIntervalAsOne(difference, data.scaleStep),
      applyKeywordOperationInverted(greater.value, '−', lesser.value),
    ],
    clue: `Use the key to turn the ${greater.label} row and the ${lesser.label} row into numbers of ${data.unit}.`,
    steps: [
      ...explainRowValue(data, greater),
      ...explainRowValue(data, lesser),
      `${greater.value} − ${lesser.value} = ${difference} more ${data.unit}.`,
    ],
  });
}

export function createHiddenRowQuestion(random) {
  const data = drawHalfSymbolData(random);
  const [halfSymbolRow, wholeSymbolRow, hidden] = data.entries;
  const shownTotal = halfSymbolRow.value + wholeSymbolRow.value;
  const total = shownTotal + hidden.value;
  return createNumericQuestion({
    prompt: `In all, ${total} ${data.unit} ${data.verb}. One row is not drawn yet. ${formatCategoryAmount(data, 'How many', [hidden])}?`,
    picture: drawDataPictureGraph(data, { hiddenEntry: hidden }),
    answer: hidden.value,
    unit: data.unit,
    distractors: [
      applyIntermediateResultAsAnswer(shownTotal),
      ...listHalfSymbolDistractors(
        data,
        halfSymbolRow,
        (value) => total - wholeSymbolRow.value - value,
      ),
    ],
    clue: `How many of the ${total} ${data.unit} are already on the graph?`,
    steps: [
      ...explainRowValue(data, halfSymbolRow),
      ...explainRowValue(data, wholeSymbolRow),
      `Those two rows show ${halfSymbolRow.value} + ${wholeSymbolRow.value} = ${shownTotal}.`,
      `The missing row has the rest: ${total} − ${shownTotal} = ${hidden.value} ${data.unit}.`,
    ],
  });
}
