import { formatNumber } from '../../src/domain/numberFormat.js';
import { formatText } from './wording.js';

/** @typedef {{ dividend: number, divisor: number, quotient: number, remainder: number }} Division */

/** @returns {Division} */
export function createDivision({ divisor, quotient, remainder = 0 }) {
  return { dividend: divisor * quotient + remainder, divisor, quotient, remainder };
}

/** @returns {Division} */
export function divideWithRemainder(dividend, divisor) {
  return {
    dividend,
    divisor,
    quotient: Math.floor(dividend / divisor),
    remainder: dividend % divisor,
  };
}

/** Gives "38 ÷ 5". */
export function formatDivision({ dividend, divisor }) {
  return formatText`${dividend} ÷ ${divisor}`;
}

/** Gives "7 R 3", or "7" when the remainder is 0. */
export function formatDivisionResult({ quotient, remainder }) {
  return remainder > 0 ? formatText`${quotient} R ${remainder}` : formatNumber(quotient);
}

/** Gives "38 ÷ 5 = 7 R 3". */
export function formatDivisionEquation(division) {
  return `${formatDivision(division)} = ${formatDivisionResult(division)}`;
}
