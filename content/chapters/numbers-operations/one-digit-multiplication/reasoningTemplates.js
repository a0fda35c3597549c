import {
  BLANK,
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  drawDistinctDigitNumber,
  formatPlaceCount,
  formatProduct,
  formatProductEquation,
  formatText,
  getMultiplicationColumns,
  mapResponse,
  mapResponses,
  multiplyFactors,
  pickChild,
} from '../../../authoring/index.js';
import { drawMultiplicationWork } from '../../../figures/columnArithmetic/index.js';
import {
  applyCarryAddedBeforeMultiplying,
  applyMultiplicationCarryOmitted,
  applyTrailingZeroOmitted,
} from '../../../misconceptions/rules/multiplicationDivision.js';
import { createColumnDiagnosisQuestion } from '../shared/columnDiagnosis.js';
import { drawFactors, explainColumn, explainMultiplication } from './multiplicationWork.js';

export function createNextStepQuestion(random) {
  const child = pickChild(random);
  // From 34 × 3 upward the product has three digits, so the tens fill both boxes.
  const factors = drawFactors(random, () => random.drawInteger(34, 98));
  const [onesColumn, tensColumn] = getMultiplicationColumns(factors);
  const onesDigit = onesColumn.total % 10;
  const regroupedTens = formatPlaceCount(tensColumn.carry, 10);
  const wrongProducts = [
    applyMultiplicationCarryOmitted(...factors),
    applyCarryAddedBeforeMultiplying(...factors),
  ];
  return createNumericQuestion({
    prompt: `${child.name} starts ${formatProduct(factors)}. ${capitalizeText(child.subject)} writes ${onesDigit} in the ones place and regroups ${regroupedTens}. What two-digit number goes in the boxes?`,
    picture: drawMultiplicationWork(factors, `${BLANK}${BLANK}${onesDigit}`),
    answer: tensColumn.total,
    unit: 'tens',
    distractors: mapResponses(wrongProducts, (response) => Math.floor(response / 10)),
    clue: `Multiply the ${tensColumn.digit} tens in ${factors[0]} first. What should happen to the regrouped ${regroupedTens}?`,
    steps: [
      explainColumn(tensColumn, factors[1]),
      `That makes ${tensColumn.total} tens, so ${child.name} should write ${tensColumn.total}.`,
    ],
  });
}

export function createErrorDiagnosisQuestion(random) {
  const factors = drawFactors(random, () => drawDistinctDigitNumber(random, 2));
  return createColumnDiagnosisQuestion(random, {
    work: { operator: '×', operands: factors, result: multiplyFactors(factors) },
    mistakes: [
      {
        description: 'forgot to add the regrouped tens',
        distractor: applyMultiplicationCarryOmitted(...factors),
      },
      {
        description: 'added the regrouped tens before multiplying',
        distractor: applyCarryAddedBeforeMultiplying(...factors),
      },
    ],
    unusedDescription: 'multiplied the tens digit as if it were ones',
    clue: `Work out ${formatProduct(factors)} yourself. Then compare the number of tens.`,
    steps: [...explainMultiplication(factors), `So ${formatProductEquation(factors)}.`],
  });
}

export function createProductRangeQuestion(random) {
  const multiplier = random.pickInRotation([4, 6, 7, 8]);
  const lowerHundred = random.drawInteger(3, 7) * 100;
  const upperHundred = lowerHundred + 100;
  const multiplicand = lowerHundred + random.drawInteger(21, 79);
  const formatRange = (start, step) =>
    formatText`${multiplier * start} and ${multiplier * (start + step)}`;
  const answer = formatRange(lowerHundred, 100);
  return createChoiceQuestion({
    prompt: `Estimate ${multiplier} × ${multiplicand}. Which two numbers is the product between?`,
    answer,
    distractors: [
      mapResponse(applyTrailingZeroOmitted(lowerHundred), (lowerTen) => formatRange(lowerTen, 10)),
    ],
    wrongChoices: random
      .shuffleItems([-200, -100, 100, 200])
      .map((offset) => formatRange(lowerHundred + offset, 100)),
    clue: `Which two hundreds is ${multiplicand} between? Multiply each of them by ${multiplier}.`,
    steps: [
      `${multiplicand} is more than ${lowerHundred}, and ${formatProductEquation([multiplier, lowerHundred])}.`,
      `${multiplicand} is less than ${upperHundred}, and ${formatProductEquation([multiplier, upperHundred])}.`,
      `So the product is between ${answer}.`,
    ],
  });
}
