import {
  BLANK,
  createNumericQuestion,
  drawDistinctDigitNumber,
  explainPartialProducts,
  formatPartialProductTotal,
  formatPlaceCount,
  formatProduct,
  formatProductEquation,
  formatSum,
  formatText,
  getExpandedAddends,
  getPartialFactors,
  getPlaceName,
  joinDigits,
  multiplyFactors,
  NONZERO_DIGITS,
  replaceDigit,
  splitIntoPlaces,
} from '../../../authoring/index.js';
import { drawProductModel } from '../../../figures/areaModel.js';
import {
  drawMultiplicationWork,
  drawPartialProducts,
} from '../../../figures/columnArithmetic/index.js';
import {
  applyPartialProductUnshifted,
  applyTrailingZeroOmitted,
} from '../../../misconceptions/rules/multiplicationDivision.js';
import {
  drawFactors,
  explainMultiplication,
  listProductDistractors,
} from './multiplicationWork.js';

export function createMissingPartialProductQuestion(random) {
  const hiddenIndex = random.pickInRotation([0, 1, 2]);
  const multiplier = random.pickInRotation([4, 5, 6, 8]);
  const multiplicand = joinDigits(random.pickItems(NONZERO_DIGITS.slice(1), 4));
  const partialFactors = getPartialFactors([multiplier, multiplicand]);
  const { digit, placeValue } = splitIntoPlaces(multiplicand)[hiddenIndex];
  const part = digit * placeValue;
  const answer = multiplier * part;
  return createNumericQuestion({
    prompt: 'One row shows a question mark. What partial product is missing?',
    picture: drawPartialProducts({
      factors: [multiplicand, multiplier],
      rows: partialFactors.map((factors, index) =>
        index === hiddenIndex ? { factors, label: '?' } : { factors },
      ),
    }),
    answer,
    distractors: [
      applyPartialProductUnshifted(multiplier, part),
      placeValue > 10 && applyTrailingZeroOmitted(answer),
    ],
    clue: `That row is ${multiplier} groups of ${formatPlaceCount(digit, placeValue)}. How many ${getPlaceName(placeValue)} is that?`,
    steps: [
      formatText`The ${digit} in ${multiplicand} means ${formatPlaceCount(digit, placeValue)}.`,
      `${multiplier} groups of that make ${formatPlaceCount(multiplier * digit, placeValue)}.`,
      `${formatProductEquation([multiplier, part])}.`,
    ],
  });
}

export function createShortProductQuestion(random) {
  const digitCount = random.pickInRotation([2, 3, 3]);
  const factors = drawFactors(random, () => drawDistinctDigitNumber(random, digitCount));
  const [multiplicand, multiplier] = factors;
  const modelFactors = [multiplier, multiplicand];
  return createNumericQuestion({
    prompt: `Multiply.\n${formatProduct(modelFactors)} = ${BLANK}`,
    answer: multiplyFactors(factors),
    distractors: listProductDistractors(factors),
    clue: `Split ${multiplicand} into ${formatSum(getExpandedAddends(multiplicand))}. Multiply each part by ${multiplier}.`,
    steps: [
      `Split ${multiplicand} by place, and multiply each part.`,
      ...explainPartialProducts(modelFactors),
      `Add the partial products: ${formatPartialProductTotal(modelFactors)}.`,
    ],
    explanationPicture: drawProductModel(modelFactors),
  });
}

export function createZeroDigitProductQuestion(random) {
  const zeroPlaceValue = random.pickInRotation([10, 100]);
  const factors = drawFactors(random, () =>
    replaceDigit(drawDistinctDigitNumber(random, 4), zeroPlaceValue, 0),
  );
  return createNumericQuestion({
    prompt: `Find the product.\n${formatProduct(factors)} = ${BLANK}`,
    answer: multiplyFactors(factors),
    distractors: listProductDistractors(factors),
    clue: `Start with the ones. At the 0 in the ${getPlaceName(zeroPlaceValue)} place, multiply first. Then add anything you regrouped.`,
    steps: [...explainMultiplication(factors), `${formatProductEquation(factors)}.`],
    explanationPicture: drawMultiplicationWork(factors),
  });
}
