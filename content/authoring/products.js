import { getExpandedAddends } from './placeValue.js';
import { formatSum, formatText } from './wording.js';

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

export function explainPartialProducts(factors) {
  return getPartialFactors(factors).map((pair) => `${formatProductEquation(pair)}.`);
}
