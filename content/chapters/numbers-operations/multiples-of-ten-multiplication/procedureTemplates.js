import {
  BLANK,
  createNumericQuestion,
  formatPlaceCount,
  formatProduct,
  formatProductEquation,
  formatText,
} from '../../../authoring/index.js';
import { drawAreaModel } from '../../../figures/areaModel.js';
import { applyTrailingZeroOmitted } from '../../../misconceptions/rules/multiplicationDivision.js';
import { applyPlaceValueOffByOne } from '../../../misconceptions/rules/placeValue.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';
import { drawFact, explainUnitProduct, listProductDistractors, scaleFact } from './unitProducts.js';

function createProductQuestion(unitProduct, { clue, explanationPicture }) {
  return createNumericQuestion({
    prompt: `Multiply.\n${formatProduct(unitProduct.factors)} = ${BLANK}`,
    answer: unitProduct.product,
    distractors: listProductDistractors(unitProduct),
    clue: `Start with ${formatProduct(unitProduct.fact)}. ${clue}`,
    steps: [
      ...explainUnitProduct(unitProduct),
      `So ${formatProductEquation(unitProduct.factors)}.`,
    ],
    explanationPicture,
  });
}

export function createOneDigitFactorQuestion(random) {
  const unitProduct = scaleFact(drawFact(random), [1, random.pickInRotation([10, 100, 1000])]);
  const { fact, unitCount, placeValue } = unitProduct;
  return createProductQuestion(unitProduct, {
    clue: 'Are you counting tens, hundreds, or thousands?',
    explanationPicture: drawAreaModel({
      rowParts: [fact[0]],
      columnParts: [formatPlaceCount(fact[1], placeValue)],
      cellLabels: [[formatPlaceCount(unitCount, placeValue)]],
    }),
  });
}

export function createTensTimesTensQuestion(random) {
  const unitProduct = scaleFact(drawFact(random), [10, 10]);
  return createProductQuestion(unitProduct, { clue: 'What unit do tens times tens make?' });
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
