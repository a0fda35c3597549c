import {
  formatSum,
  formatText,
  getExpandedAddends,
  splitIntoPlaces,
} from '../../../authoring/index.js';
import { drawAreaModel } from '../../../figures/areaModel.js';

export function multiplyFactors([first, second]) {
  return first * second;
}

/** Gives "6 × 4,000". */
export function formatProduct([first, second]) {
  return formatText`${first} × ${second}`;
}

/** Gives "6 × 4,000 = 24,000". */
export function formatProductEquation(factors) {
  return formatText`${formatProduct(factors)} = ${multiplyFactors(factors)}`;
}

/** Gives "(6 × 40) + (6 × 7)". */
export function formatProductSum(factorPairs) {
  return formatSum(factorPairs.map((factors) => `(${formatProduct(factors)})`));
}

/** Gives 4 for 400: the part of a number with its place value lost. */
export function getLeadingDigit(value) {
  return splitIntoPlaces(value)[0].digit;
}

/** Returns the factors of each partial product, in the reading order of the area model. */
export function getPartialFactors([rowFactor, columnFactor]) {
  return getExpandedAddends(rowFactor).flatMap((rowPart) =>
    getExpandedAddends(columnFactor).map((columnPart) => [rowPart, columnPart]),
  );
}

/** Gives "240 + 42 = 282". */
export function formatPartialProductTotal(factors) {
  const partialProducts = getPartialFactors(factors).map(multiplyFactors);
  return formatText`${formatSum(partialProducts)} = ${multiplyFactors(factors)}`;
}

/** Splits both factors by place. `parameters` are passed on to `drawAreaModel`. */
export function drawProductModel([rowFactor, columnFactor], parameters) {
  return drawAreaModel({
    rowParts: getExpandedAddends(rowFactor),
    columnParts: getExpandedAddends(columnFactor),
    ...parameters,
  });
}

export function explainPartialProducts(factors) {
  return getPartialFactors(factors).map((pair) => `${formatProductEquation(pair)}.`);
}
