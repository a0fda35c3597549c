import { drawRegroupingOperands } from '../shared/mixedArithmetic.js';

/** Draws `[total, part]` whose difference is not `part`, so the answer cannot be copied. */
export function drawTotalAndPart(random, denominator) {
  return random.drawUntil(
    () => drawRegroupingOperands(random, { denominator, maxWhole: 5 }),
    ([total, part]) => total.improper.numerator !== 2 * part.improper.numerator,
  );
}
