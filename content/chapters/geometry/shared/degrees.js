import {
  FULL_TURN_DEGREES,
  RIGHT_ANGLE_DEGREES,
  STRAIGHT_ANGLE_DEGREES,
} from '../../../geometry/angles.js';

export const DEGREE_UNIT = 'degrees';

/** `wrongTotals` are the sizes that children use in place of `degrees`. */
export const BENCHMARKS = {
  right: { name: 'right angle', degrees: RIGHT_ANGLE_DEGREES, wrongTotals: [100, 180] },
  straight: {
    name: 'straight angle',
    degrees: STRAIGHT_ANGLE_DEGREES,
    wrongTotals: [90, 100, 360],
  },
  full: { name: 'full turn', degrees: FULL_TURN_DEGREES, wrongTotals: [180, 100] },
};

/** Returns a multiple of 5 from `minDegrees` to `maxDegrees`, which are multiples of 5. */
export function drawDegrees(random, minDegrees, maxDegrees) {
  return 5 * random.drawInteger(minDegrees / 5, maxDegrees / 5);
}

/** Returns an angle diagram part that is labeled with its measure. */
export function createMeasuredPart(degrees) {
  return { degrees, label: `${degrees}°` };
}
