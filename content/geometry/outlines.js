// Each function returns the vertices of an upright polygon, in arbitrary units.
import { createRange } from '../../src/domain/collections.js';
import { getPolarPoint } from '../drawing/geometry.js';
import { FULL_TURN_DEGREES, STRAIGHT_ANGLE_DEGREES } from './angles.js';
import { ORIGIN } from './points.js';

function getSine(degrees) {
  return Math.sin((degrees * Math.PI) / STRAIGHT_ANGLE_DEGREES);
}

/** `leftDegrees` and `rightDegrees` are the interior angles at the ends of the base. */
export function createTriangle({ leftDegrees, rightDegrees }) {
  // By the law of sines, each side is proportional to the sine of the opposite angle.
  return [
    ORIGIN,
    { x: getSine(leftDegrees + rightDegrees), y: 0 },
    getPolarPoint(ORIGIN, getSine(rightDegrees), leftDegrees),
  ];
}

/** `degrees` is the interior angle between `base` and the left `side`. */
export function createParallelogram({ base, side, degrees }) {
  const baseEnd = { x: base, y: 0 };
  return [
    ORIGIN,
    baseEnd,
    getPolarPoint(baseEnd, side, degrees),
    getPolarPoint(ORIGIN, side, degrees),
  ];
}

export function createRectangle(width, height) {
  return createParallelogram({ base: width, side: height, degrees: 90 });
}

/** `leftDegrees` and `rightDegrees` are the interior angles at the ends of `base`. */
export function createTrapezoid({ base, height, leftDegrees, rightDegrees }) {
  const baseEnd = { x: base, y: 0 };
  return [
    ORIGIN,
    baseEnd,
    getPolarPoint(baseEnd, height / getSine(rightDegrees), STRAIGHT_ANGLE_DEGREES - rightDegrees),
    getPolarPoint(ORIGIN, height / getSine(leftDegrees), leftDegrees),
  ];
}

export function createRegularPolygon(sideCount) {
  const stepDegrees = FULL_TURN_DEGREES / sideCount;
  return createRange(sideCount).map((index) =>
    getPolarPoint(ORIGIN, 1, (index - 0.5) * stepDegrees - 90),
  );
}

/** Completes `halfOutline`, listed from top to bottom, with its reflection across x = 0. */
export function createMirroredOutline(halfOutline) {
  const reflection = halfOutline.filter(({ x }) => x !== 0).map(({ x, y }) => ({ x: -x, y }));
  return [...halfOutline, ...reflection.reverse()];
}
