// Correct calculations, for explanations and worked examples.
import { sumBy } from '../../../src/domain/collections.js';
import { getExpandedAddends } from '../../authoring/placeValue.js';
import { multiplyFactors } from '../../authoring/products.js';
import { drawPartialQuotients } from './partialLayouts.js';
import { drawColumnArithmetic } from './standardLayout.js';

function drawRegroupedWork(operator, operands, result) {
  return drawColumnArithmetic({ operator, operands, result, showRegrouping: true });
}

export function drawAdditionWork(addends) {
  return drawRegroupedWork('+', addends, sumBy(addends));
}

export function drawSubtractionWork([minuend, subtrahend]) {
  return drawRegroupedWork('−', [minuend, subtrahend], minuend - subtrahend);
}

/** The second factor has one digit. Pass `result` to hide digits of the product. */
export function drawMultiplicationWork(factors, result = multiplyFactors(factors)) {
  return drawRegroupedWork('×', factors, result);
}

/** Draws one step for each nonzero place of `quotient`. */
export function drawDivisionWork({ dividend, divisor, quotient }) {
  const steps = getExpandedAddends(quotient).map((part) => ({ quotient: part }));
  return drawPartialQuotients({ dividend, divisor, steps });
}
