import {
  areItemsDistinct,
  capitalizeText,
  formatPlaceCount,
  formatProductEquation,
  getMultiplicationColumns,
  getPlaceName,
  multiplyFactors,
} from '../../../authoring/index.js';
import {
  applyCarryAddedBeforeMultiplying,
  applyMultiplicationCarryOmitted,
  applyPartialProductUnshifted,
} from '../../../misconceptions/rules/multiplicationDivision.js';

/** Returns the wrong products of the two regrouping misconceptions, then of ignoring place value. */
export function listProductDistractors([multiplicand, multiplier]) {
  return [
    applyMultiplicationCarryOmitted(multiplicand, multiplier),
    applyCarryAddedBeforeMultiplying(multiplicand, multiplier),
    applyPartialProductUnshifted(multiplier, multiplicand),
  ];
}

/** Draws `[multiplicand, multiplier]` for which each misconception gives its own wrong product. */
export function drawFactors(random, drawMultiplicand) {
  const multiplier = random.pickInRotation([3, 7, 4, 8, 5, 9, 6]);
  return random.drawUntil(
    () => [drawMultiplicand(), multiplier],
    (factors) => {
      const responses = listProductDistractors(factors).map(({ response }) => response);
      return areItemsDistinct([multiplyFactors(factors), ...responses]);
    },
  );
}

export function explainColumn({ placeValue, digit, carry, total }, multiplier) {
  const sentence = `${capitalizeText(getPlaceName(placeValue))}: ${formatProductEquation([multiplier, digit])}.`;
  return carry > 0 ? `${sentence} Add the regrouped ${carry} to get ${total}.` : sentence;
}

export function explainMultiplication(factors) {
  return getMultiplicationColumns(factors).map((column, index, columns) => {
    const nextColumn = columns[index + 1];
    const record =
      nextColumn?.carry > 0
        ? `Write ${column.total % 10} and regroup ${formatPlaceCount(nextColumn.carry, nextColumn.placeValue)}.`
        : `Write ${column.total}.`;
    return `${explainColumn(column, factors[1])} ${record}`;
  });
}
