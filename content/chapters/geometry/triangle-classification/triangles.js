import { createTriangle } from '../../../geometry/outlines.js';

// Every angle that is not right is at least 18° away from 90°, so it can be classified by eye.
const BASE_ANGLES = {
  acute: [
    { leftDegrees: 60, rightDegrees: 60 },
    { leftDegrees: 70, rightDegrees: 70 },
    { leftDegrees: 70, rightDegrees: 48 },
  ],
  right: [
    { leftDegrees: 90, rightDegrees: 30 },
    { leftDegrees: 90, rightDegrees: 45 },
    { leftDegrees: 90, rightDegrees: 55 },
    { leftDegrees: 90, rightDegrees: 38 },
  ],
  obtuse: [
    { leftDegrees: 120, rightDegrees: 30 },
    { leftDegrees: 115, rightDegrees: 25 },
    { leftDegrees: 125, rightDegrees: 32 },
  ],
};

export const TRIANGLE_TYPES = Object.keys(BASE_ANGLES);

export const TRIANGLE_DEFINITIONS = {
  acute: 'In an acute triangle, all three angles are narrower than a square corner.',
  right: 'A right triangle has one square corner.',
  obtuse: 'An obtuse triangle has one angle wider than a square corner.',
};

/** Returns the vertices of `count` different upright triangles of `type`. */
export function pickTriangles(random, type, count) {
  return random.pickItems(BASE_ANGLES[type], count).map(createTriangle);
}

export function pickTriangle(random, type) {
  return createTriangle(random.pickItem(BASE_ANGLES[type]));
}
