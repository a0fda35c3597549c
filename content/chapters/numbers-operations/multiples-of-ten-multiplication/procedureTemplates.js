import {
  BLANK,
  createNumericQuestion,
  formatPlaceCount,
  formatText,
} from '../../../authoring/index.js';
import { applyTrailingZeroOmitted } from '../../../misconceptions/rules/multiplicationDivision.js';
import { applyPlaceValueOffByOne } from '../../../misconceptions/rules/placeValue.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';
import { formatProduct, formatProductEquation } from '../shared/products.js';
import { drawFact, explainUnitProduct, getProductDistractors, scaleFact } from './unitProducts.js';

function createProductQuestion(unitProduct, clue) {
  return createNumericQuestion({
    prompt: `Multiply.\n${formatProduct(unitProduct.factors)} = ${BLANK}`,
    answer: unitProduct.product,
    distractors: getProductDistractors(unitProduct),
    clue,
    steps: [
      ...explainUnitProduct(unitProduct),
      `So ${formatProductEquation(unitProduct.factors)}.`,
    ],
  });
}

export function createOneDigitFactorQuestion(random) {
  const fact = drawFact(random);
  return createProductQuestion(
    scaleFact(fact, [1, random.pickInRotation([10, 100, 1000])]),
    `Start with ${formatProduct(fact)}. Are you counting tens, hundreds, or thousands?`,
  );
}

export function createTensTimesTensQuestion(random) {
  const fact = drawFact(random);
  return createProductQuestion(
    scaleFact(fact, [10, 10]),
    `Start with ${formatProduct(fact)}. What unit do tens times tens make?`,
  );
}

export function createMissingFactorQuestion(random) {
  const placeValue = random.pickInRotation([10, 100, 1000]);
  const { fact, factors, unitCount, product } = scaleFact(drawFact(random), [1, placeValue]);
  const [knownFactor, answer] = factors;
  return createNumericQuestion({
    prompt: formatText`What is the missing factor?\n${knownFactor} × ${BLANK} = ${product}`,
    answer,
    distractors: [
      applyMissingFactorBySubtraction(product, knownFactor),
      applyTrailingZeroOmitted(answer),
      applyPlaceValueOffByOne(answer, 1),
    ],
    clue: formatText`${knownFactor} times what is ${unitCount}? Then decide which unit makes ${product}.`,
    steps: [
      formatText`${product} is ${formatPlaceCount(unitCount, placeValue)}.`,
      `${formatProductEquation(fact)}, so each of the ${knownFactor} groups has ${formatPlaceCount(fact[1], placeValue)}.`,
      formatText`The missing factor is ${answer}.`,
    ],
  });
}
