import {
  createChoiceQuestion,
  createTapFigureQuestion,
  drawDistinctDigitNumber,
  formatProductEquation,
  formatProductSum,
  formatSum,
  formatText,
  getExpandedAddends,
  getLeadingDigit,
  getLetter,
  joinDigits,
  mapResponse,
  NONZERO_DIGITS,
} from '../../../authoring/index.js';
import { drawProductModel } from '../../../figures/areaModel.js';
import { applyTrailingZeroOmitted } from '../../../misconceptions/rules/multiplicationDivision.js';

export function createPartialProductBoxQuestion(random) {
  const boxIndex = random.pickInRotation([1, 2, 0]);
  const multiplier = random.pickInRotation([3, 5, 7, 8]);
  // Two neighboring digits are equal, so the basic fact alone does not identify the box.
  const twinIndex = boxIndex === 0 ? 1 : boxIndex - 1;
  const digits = random.pickItems(NONZERO_DIGITS.slice(1), 4);
  const multiplicand = joinDigits(digits.with(twinIndex, digits[boxIndex]));
  const parts = getExpandedAddends(multiplicand);
  const partialProduct = multiplier * parts[boxIndex];
  const cellLabels = [parts.map(() => '')];
  const explainBox = (index) =>
    `Box ${getLetter(index)} is ${formatProductEquation([multiplier, parts[index]])}.`;
  return createTapFigureQuestion({
    prompt: formatText`This model shows ${multiplier} × ${multiplicand}. Tap the box where ${partialProduct} belongs.`,
    figure: drawProductModel([multiplier, multiplicand], { cellLabels, tapTarget: 'cell' }),
    answer: getLetter(boxIndex),
    distractors: [
      {
        response: getLetter(twinIndex),
        misconceptionId: twinIndex < boxIndex ? 'trailing-zero-omitted' : 'place-value-off-by-one',
      },
    ],
    clue: `Each box is ${multiplier} times the number above it. Two boxes use the same basic fact, so check the place.`,
    steps: [
      explainBox(twinIndex),
      explainBox(boxIndex),
      formatText`So ${partialProduct} belongs in Box ${getLetter(boxIndex)}.`,
    ],
  });
}

export function createSplitExpressionQuestion(random) {
  const multiplier = random.drawInteger(3, 9);
  const multiplicand = drawDistinctDigitNumber(random, 3);
  const parts = getExpandedAddends(multiplicand);
  const [hundreds, tens, ones] = parts;
  const formatSplit = (values) => formatProductSum(values.map((value) => [multiplier, value]));
  return createChoiceQuestion({
    prompt: `Which is equal to ${multiplier} × ${multiplicand}?`,
    answer: formatSplit(parts),
    distractors: [
      {
        response: formatSplit(parts.map(getLeadingDigit)),
        misconceptionId: 'partial-product-unshifted',
      },
      mapResponse(applyTrailingZeroOmitted(hundreds), (part) => formatSplit([part, tens, ones])),
    ],
    wrongChoices: [formatSplit([hundreds, tens * 10, ones * 100])],
    clue: `What is each digit of ${multiplicand} worth? Write the number in expanded form.`,
    steps: [
      `Split by place: ${multiplicand} = ${formatSum(parts)}.`,
      `Multiply every part by ${multiplier}: ${formatSplit(parts)}.`,
    ],
  });
}
