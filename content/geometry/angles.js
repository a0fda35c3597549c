export const RIGHT_ANGLE_DEGREES = 90;
export const STRAIGHT_ANGLE_DEGREES = 180;
export const FULL_TURN_DEGREES = 360;

/** Returns `degrees` modulo `period`, rounded to 0.0001 to remove floating-point error. */
export function normalizeDegrees(degrees, period = FULL_TURN_DEGREES) {
  const remainder = ((degrees % period) + period) % period;
  return Number(remainder.toFixed(4)) % period;
}

/** @returns {'acute' | 'right' | 'obtuse' | 'straight' | 'reflex'} */
export function classifyAngle(degrees) {
  if (degrees < RIGHT_ANGLE_DEGREES) return 'acute';
  if (degrees === RIGHT_ANGLE_DEGREES) return 'right';
  if (degrees < STRAIGHT_ANGLE_DEGREES) return 'obtuse';
  return degrees === STRAIGHT_ANGLE_DEGREES ? 'straight' : 'reflex';
}

/**
 * Classifies two distinct lines by their directions.
 * @returns {'parallel' | 'perpendicular' | 'intersecting'}
 */
export function classifyLinePair(firstDegrees, secondDegrees) {
  const difference = normalizeDegrees(firstDegrees - secondDegrees, STRAIGHT_ANGLE_DEGREES);
  if (difference === 0) return 'parallel';
  return difference === RIGHT_ANGLE_DEGREES ? 'perpendicular' : 'intersecting';
}
