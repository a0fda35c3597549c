import {
  formatList,
  formatPlaceCount,
  formatProduct,
  formatProductEquation,
  formatSum,
  formatText,
  getExpandedAddends,
  getLeadingDigit,
  joinDigits,
  multiplyFactors,
  NONZERO_DIGITS,
} from '../../../authoring/index.js';
import {
  applyCrossProductsOmitted,
  applyPartialProductUnshifted,
} from '../../../misconceptions/rules/multiplicationDivision.js';

/** Draws two 2-digit factors with four different digits from 2 to 9. */
export function drawFactors(random) {
  const digits = random.pickItems(NONZERO_DIGITS.slice(1), 4);
  return [joinDigits(digits.slice(0, 2)), joinDigits(digits.slice(2))];
}

/** A child may split either factor, so the unshifted product has two forms. */
export function listProductDistractors([first, second]) {
  return [
    applyCrossProductsOmitted(first, second),
    applyPartialProductUnshifted(first, second),
    applyPartialProductUnshifted(second, first),
  ];
}

/** Gives "Split 26 into 20 + 6 and 34 into 30 + 4." */
export function explainSplit(factors) {
  const splits = factors.map((factor) => `${factor} into ${formatSum(getExpandedAddends(factor))}`);
  return `Split ${formatList(splits)}.`;
}

/** Returns area model labels that replace one cell, counted in reading order, with `label`. */
export function createCellLabels(cellIndex, label) {
  const labels = [null, null, null, null].with(cellIndex, label);
  return [labels.slice(0, 2), labels.slice(2)];
}

/** Explains a partial product in which at least one of `parts` is a multiple of ten. */
export function explainCell(parts) {
  const digits = parts.map(getLeadingDigit);
  const unitCount = multiplyFactors(digits);
  const placeValue = multiplyFactors(parts) / unitCount;
  const reason = placeValue === 100 ? 'Tens times tens make hundreds' : 'Tens times ones make tens';
  return [
    `The basic fact for ${formatProduct(parts)} is ${formatProductEquation(digits)}.`,
    formatText`${reason}, and ${formatPlaceCount(unitCount, placeValue)} is ${multiplyFactors(parts)}.`,
  ];
}
