import {
  applyQuotientRemainderSwap,
  applyRemainderExceedsDivisor,
} from '../../../misconceptions/rules/multiplicationDivision.js';
import { drawRemainderDivision, formatDivisionResult } from '../shared/division.js';
import { formatProductEquation } from '../shared/products.js';

export function drawFactDivision(random) {
  return drawRemainderDivision(random, { divisor: random.pickInRotation([4, 7, 5, 8, 6, 9]) });
}

/** @param {'quotient' | 'remainder' | 'both'} askedPart */
export function getDivisionDistractors({ dividend, divisor }, askedPart) {
  return [
    applyRemainderExceedsDivisor(dividend, divisor, askedPart),
    applyQuotientRemainderSwap(dividend, divisor, askedPart),
  ];
}

/** Gives the result of going one multiple past the dividend and subtracting backward. */
export function formatOvershotResult({ divisor, quotient, remainder }) {
  return formatDivisionResult({ quotient: quotient + 1, remainder: divisor - remainder });
}

export function explainDivision({ dividend, divisor, quotient, remainder }) {
  return [
    `${formatProductEquation([divisor, quotient])} fits in ${dividend}, but ${formatProductEquation([divisor, quotient + 1])} is too much.`,
    `Subtract to find what is left: ${dividend} − ${divisor * quotient} = ${remainder}.`,
  ];
}
