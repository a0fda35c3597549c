import {
  BLANK,
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  explainPartialProducts,
  formatPartialProductTotal,
  formatProduct,
  formatProductEquation,
  formatSum,
  formatText,
  getExpandedAddends,
  getPartialFactors,
  multiplyFactors,
  pickChild,
} from '../../../authoring/index.js';
import { drawProductModel } from '../../../figures/areaModel.js';
import {
  applyCrossProductsOmitted,
  applyPartialProductUnshifted,
} from '../../../misconceptions/rules/multiplicationDivision.js';
import { drawFactors, explainSplit, listProductDistractors } from './twoDigitFactors.js';

export function createMultipleOfTenFactorQuestion(random) {
  const [factor] = drawFactors(random);
  const multipleOfTen = random.pickInRotation([20, 30, 40, 60]);
  const factors = [multipleOfTen, factor];
  return createNumericQuestion({
    prompt: `Multiply.\n${formatProduct(factors)} = ${BLANK}`,
    answer: multiplyFactors(factors),
    distractors: [
      applyPartialProductUnshifted(factor, multipleOfTen),
      applyCrossProductsOmitted(factor, multipleOfTen),
    ],
    clue: `Split ${factor} into tens and ones. Multiply both parts by ${multipleOfTen}.`,
    steps: [
      explainSplit([factor]),
      ...explainPartialProducts(factors),
      `Add the parts: ${formatPartialProductTotal(factors)}.`,
    ],
    explanationPicture: drawProductModel(factors),
  });
}

export function createTwoDigitProductQuestion(random) {
  const factors = drawFactors(random);
  return createNumericQuestion({
    prompt: `Find the product.\n${formatProduct(factors)} = ${BLANK}`,
    answer: multiplyFactors(factors),
    distractors: listProductDistractors(factors),
    clue: `Draw an area model with four boxes. The biggest box is ${formatProduct(getPartialFactors(factors)[0])}.`,
    steps: [
      explainSplit(factors),
      ...explainPartialProducts(factors),
      `Add all four: ${formatPartialProductTotal(factors)}.`,
    ],
    explanationPicture: drawProductModel(factors),
  });
}

export function createPartialProductSumQuestion(random) {
  const factors = drawFactors(random);
  const products = getPartialFactors(factors).map(multiplyFactors);
  const [tensByTens, tensByOnes, onesByTens, onesByOnes] = products;
  return createChoiceQuestion({
    prompt: `Which sum of partial products is equal to ${formatProduct(factors)}?`,
    answer: formatSum(products),
    distractors: [
      { response: formatSum([tensByTens, onesByOnes]), misconceptionId: 'cross-products-omitted' },
      {
        response: formatSum([tensByTens / 10, tensByOnes / 10, onesByTens, onesByOnes]),
        misconceptionId: 'partial-product-unshifted',
      },
    ],
    wrongChoices: [formatSum([tensByTens, tensByOnes * 10, onesByTens * 10, onesByOnes])],
    clue: `${explainSplit(factors)} How many products do the parts make?`,
    steps: [
      explainSplit(factors),
      ...explainPartialProducts(factors),
      `The sum is ${formatSum(products)}.`,
    ],
    explanationPicture: drawProductModel(factors),
  });
}

export function createTensRowQuestion(random) {
  const child = pickChild(random);
  const factors = drawFactors(random);
  const [wholeFactor, splitFactor] = factors;
  const [tens, ones] = getExpandedAddends(splitFactor);
  const answer = tens * wholeFactor;
  return createNumericQuestion({
    prompt: `${child.name} is finding ${formatProduct(factors)}. ${capitalizeText(child.subject)} starts with ${formatProductEquation([wholeFactor, ones])}. What number must ${child.subject} add to ${wholeFactor * ones} to finish?`,
    answer,
    distractors: [
      applyPartialProductUnshifted(wholeFactor, tens),
      applyCrossProductsOmitted(wholeFactor, tens),
    ],
    clue: `${child.name} has used the ${ones} in ${splitFactor}. What is the other digit worth?`,
    steps: [
      `${splitFactor} = ${tens} + ${ones}, so ${wholeFactor} must still be multiplied by ${tens}.`,
      `${formatProductEquation([wholeFactor, tens / 10])}, so ${formatProductEquation([wholeFactor, tens])}.`,
      formatText`${child.name} must add ${answer}.`,
    ],
  });
}
