import {
  createChoiceQuestion,
  createNumericQuestion,
  formatList,
  formatProduct,
  formatText,
  getExpandedAddends,
  getLeadingDigit,
  getPartialFactors,
  multiplyFactors,
} from '../../../authoring/index.js';
import { drawProductModel } from '../../../figures/areaModel.js';
import {
  applyPartialProductUnshifted,
  applyTrailingZeroOmitted,
} from '../../../misconceptions/rules/multiplicationDivision.js';
import { createCellLabels, drawFactors, explainCell } from './twoDigitFactors.js';

export function createModelProductQuestion(random) {
  const factors = drawFactors(random);
  const [[rowTens, rowOnes], [columnTens, columnOnes]] = factors.map(getExpandedAddends);
  return createChoiceQuestion({
    prompt: 'Which product does the whole area model show?',
    picture: drawProductModel(factors),
    answer: formatProduct(factors),
    wrongChoices: [
      formatProduct([rowTens + columnOnes, columnTens + rowOnes]),
      formatProduct([rowTens, columnTens]),
      formatProduct([rowTens, factors[1]]),
    ],
    clue: 'Put the two parts on the left side back together. Then do the same along the top.',
    steps: [
      `The left side is ${rowTens} + ${rowOnes} = ${factors[0]}.`,
      `The top is ${columnTens} + ${columnOnes} = ${factors[1]}.`,
      `The model shows ${formatProduct(factors)}.`,
    ],
  });
}

export function createHiddenCellQuestion(random) {
  const factors = drawFactors(random);
  const cellIndex = random.pickInRotation([0, 1, 2]);
  const parts = getPartialFactors(factors)[cellIndex];
  const answer = multiplyFactors(parts);
  return createNumericQuestion({
    prompt: `This model shows ${formatProduct(factors)}. What partial product is missing?`,
    picture: drawProductModel(factors, { cellLabels: createCellLabels(cellIndex, '?') }),
    answer,
    distractors: [
      applyPartialProductUnshifted(getLeadingDigit(parts[0]), parts[1]),
      cellIndex === 0 && applyTrailingZeroOmitted(answer),
    ],
    clue: 'Find the box with the question mark. Multiply the number beside its row by the number above its column.',
    steps: [
      `The sides of that box are ${formatList(parts)}.`,
      ...explainCell(parts),
      formatText`The missing partial product is ${answer}.`,
    ],
  });
}
