import {
  formatPlaceCount,
  formatProduct,
  formatProductEquation,
  formatText,
  multiplyFactors,
} from '../../../authoring/index.js';
import { applyTrailingZeroOmitted } from '../../../misconceptions/rules/multiplicationDivision.js';
import { applyPlaceValueOffByOne } from '../../../misconceptions/rules/placeValue.js';

/**
 * @typedef {object} UnitProduct A basic fact whose factors are scaled by powers of ten.
 * @property {[number, number]} fact
 * @property {[number, number]} factors
 * @property {number} unitCount The product of `fact`.
 * @property {number} placeValue The unit that `unitCount` counts.
 * @property {number} product
 */

export const FACTS_ENDING_IN_ZERO = [
  [4, 5],
  [5, 6],
  [8, 5],
  [5, 2],
  [5, 4],
  [6, 5],
  [5, 8],
];

/** Draws a basic fact whose product has two digits and does not end in 0. */
export function drawOtherFact(random) {
  return random.pickItems([3, 4, 6, 7, 8, 9], 2);
}

/** Every second question gets a fact that ends in 0, where a zero is most often lost. */
export function drawFact(random) {
  return random.pickInRotation([
    random.pickInRotation(FACTS_ENDING_IN_ZERO),
    drawOtherFact(random),
  ]);
}

/** @returns {UnitProduct} */
export function scaleFact(fact, placeValues) {
  const factors = fact.map((digit, index) => digit * placeValues[index]);
  return {
    fact,
    factors,
    unitCount: multiplyFactors(fact),
    placeValue: multiplyFactors(placeValues),
    product: multiplyFactors(factors),
  };
}

export function listProductDistractors({ product }) {
  return [applyTrailingZeroOmitted(product), applyPlaceValueOffByOne(product, 1)];
}

export function explainUnitProduct({ fact, factors, unitCount, placeValue, product }) {
  const unitStep =
    factors[0] < 10
      ? formatText`Think of ${formatProduct(factors)} as ${fact[0]} groups of ${formatPlaceCount(fact[1], placeValue)}.`
      : `${formatProduct(factors)} is ${fact[0]} tens times ${fact[1]} tens. Tens times tens make hundreds.`;
  return [
    unitStep,
    formatText`${formatProductEquation(fact)}, and ${formatPlaceCount(unitCount, placeValue)} is ${product}.`,
  ];
}
