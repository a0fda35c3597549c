import { createDivision } from '../../../authoring/index.js';

/**
 * Draws a division with a remainder. Its divisor, quotient and remainder all differ, so that a
 * response shows which of them the child meant.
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
