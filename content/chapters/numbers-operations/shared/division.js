import { formatNumber, formatText } from '../../../authoring/index.js';

/** @typedef {{ dividend: number, divisor: number, quotient: number, remainder: number }} Division */

/** @returns {Division} */
export function createDivision({ divisor, quotient, remainder = 0 }) {
  return { dividend: divisor * quotient + remainder, divisor, quotient, remainder };
}

/**
 * Draws a division with a remainder. Its divisor, quotient and remainder all differ, so that a
 * response shows which of them the child meant.
 * @returns {Division}
 */
export function drawRemainderDivision(random, limits) {
  const { divisor, minQuotient = 3, maxQuotient = 9, minRemainder = 1 } = limits;
  return random.drawUntil(
    () =>
      createDivision({
        divisor,
        quotient: random.drawInteger(minQuotient, maxQuotient),
        remainder: random.drawInteger(minRemainder, divisor - 1),
      }),
    ({ quotient, remainder }) => quotient !== remainder && quotient !== divisor,
  );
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
