import { formatDivisionResult, formatProductEquation } from '../../../authoring/index.js';
import {
  applyQuotientRemainderSwap,
  applyRemainderExceedsDivisor,
} from '../../../misconceptions/rules/multiplicationDivision.js';
import { drawRemainderDivision } from '../shared/remainderDivision.js';

const DIVISION_SHAPES = [
  { divisor: 4, remainder: 3 },
  { divisor: 7, remainder: 2 },
  { divisor: 5, remainder: 4 },
  { divisor: 8, remainder: 6 },
  { divisor: 3, remainder: 1 },
  { divisor: 6, remainder: 5 },
  { divisor: 9, remainder: 7 },
];

export function drawFactDivision(random) {
  const { divisor, remainder } = random.pickInRotation(DIVISION_SHAPES);
  return random.drawUntil(
    () => drawRemainderDivision(random, { divisor }),
    (division) => division.remainder === remainder,
  );
}

/** @param {'quotient' | 'remainder' | 'both'} askedPart */
export function listDivisionDistractors({ dividend, divisor }, askedPart) {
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
