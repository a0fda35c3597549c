import {
  createMirroredOutline,
  createParallelogram,
  createRectangle,
  createRegularPolygon,
  createTrapezoid,
  createTriangle,
} from '../../../geometry/outlines.js';
import { rotatePoints } from '../../../geometry/points.js';
import { TILT_DEGREES } from './angleTypes.js';

/** The vertices of each shape, upright. */
export const SHAPES = {
  square: createRectangle(4, 4),
  rectangle: createRectangle(7, 3.6),
  rhombus: createParallelogram({ base: 4, side: 4, degrees: 60 }),
  parallelogram: createParallelogram({ base: 6, side: 3.4, degrees: 60 }),
  isoscelesTrapezoid: createTrapezoid({ base: 7, height: 3.4, leftDegrees: 62, rightDegrees: 62 }),
  rightTrapezoid: createTrapezoid({ base: 7, height: 3.6, leftDegrees: 90, rightDegrees: 52 }),
  kite: createMirroredOutline([
    { x: 0, y: 0 },
    { x: 2, y: 2 },
    { x: 0, y: 7 },
  ]),
  equilateralTriangle: createRegularPolygon(3),
  acuteTriangle: createTriangle({ leftDegrees: 70, rightDegrees: 50 }),
  rightTriangle: createTriangle({ leftDegrees: 90, rightDegrees: 32 }),
  obtuseTriangle: createTriangle({ leftDegrees: 120, rightDegrees: 25 }),
  pentagon: createRegularPolygon(5),
  hexagon: createRegularPolygon(6),
};

export function tiltShape(random, vertices) {
  return rotatePoints(vertices, random.pickItem(TILT_DEGREES));
}

/** Returns the figure parameters of a shape whose right angles are marked. */
export function markRightAngles(vertices) {
  return { vertices, marks: ['rightAngles'] };
}
