import * as fc from 'fast-check';
import {
  createMirroredOutline,
  createParallelogram,
  createRectangle,
  createRegularPolygon,
  createTrapezoid,
  createTriangle,
} from './outlines.js';
import { rotatePoints } from './points.js';
import {
  classifyQuadrilateral,
  classifyTriangle,
  getCorners,
  getParallelSidePairs,
  getSymmetryAxes,
} from './polygons.js';

const square = createRectangle(3, 3);
const rectangle = createRectangle(6, 3);
const rhombus = createParallelogram({ base: 3, side: 3, degrees: 60 });
const parallelogram = createParallelogram({ base: 5, side: 3, degrees: 60 });
const trapezoid = createTrapezoid({ base: 6, height: 2, leftDegrees: 60, rightDegrees: 60 });
const kite = createMirroredOutline([
  { x: 0, y: 0 },
  { x: 2, y: 1 },
  { x: 0, y: 6 },
]);
const hexagon = createRegularPolygon(6);

function assertForEveryRotation(vertices, assertProperty) {
  const property = fc.property(fc.integer({ min: 0, max: 359 }), (degrees) => {
    assertProperty(rotatePoints(vertices, degrees));
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
}

describe('getCorners', () => {
  const triangle = createTriangle({ leftDegrees: 40, rightDegrees: 110 });

  it('measures interior angles in counterclockwise order', () => {
    expect(getCorners(triangle).map(({ degrees }) => degrees)).toEqual([40, 110, 30]);
  });

  it('measures interior angles in clockwise order', () => {
    const corners = getCorners([...triangle].reverse());
    expect(corners.map(({ degrees }) => degrees)).toEqual([30, 110, 40]);
  });

  it('classifies a concave corner as reflex', () => {
    const dart = createMirroredOutline([
      { x: 0, y: 0 },
      { x: 2, y: 4 },
      { x: 0, y: 3 },
    ]);
    expect(getCorners(dart)[2].type).toBe('reflex');
  });
});

describe('getSymmetryAxes', () => {
  it.each([
    { name: 'square', vertices: square, expectedCount: 4 },
    { name: 'rectangle', vertices: rectangle, expectedCount: 2 },
    { name: 'rhombus', vertices: rhombus, expectedCount: 2 },
    { name: 'parallelogram', vertices: parallelogram, expectedCount: 0 },
    { name: 'kite', vertices: kite, expectedCount: 1 },
    { name: 'regular pentagon', vertices: createRegularPolygon(5), expectedCount: 5 },
    { name: 'regular hexagon', vertices: hexagon, expectedCount: 6 },
  ])('finds $expectedCount in a $name at any rotation', ({ vertices, expectedCount }) => {
    assertForEveryRotation(vertices, (rotated) =>
      expect(getSymmetryAxes(rotated)).toHaveLength(expectedCount),
    );
  });
});

describe('getParallelSidePairs', () => {
  it('pairs the opposite sides of a regular hexagon', () => {
    const indexPairs = getParallelSidePairs(hexagon).map((sides) =>
      sides.map(({ index }) => index),
    );
    expect(indexPairs).toEqual([
      [0, 3],
      [1, 4],
      [2, 5],
    ]);
  });
});

describe('classifyTriangle', () => {
  it.each([
    { leftDegrees: 50, rightDegrees: 60, expectedType: 'acute' },
    { leftDegrees: 30, rightDegrees: 60, expectedType: 'right' },
    { leftDegrees: 30, rightDegrees: 40, expectedType: 'obtuse' },
  ])('returns $expectedType at any rotation', ({ expectedType, ...angles }) => {
    assertForEveryRotation(createTriangle(angles), (rotated) =>
      expect(classifyTriangle(rotated)).toBe(expectedType),
    );
  });
});

describe('classifyQuadrilateral', () => {
  it.each([
    { vertices: square, expectedName: 'square' },
    { vertices: rectangle, expectedName: 'rectangle' },
    { vertices: rhombus, expectedName: 'rhombus' },
    { vertices: parallelogram, expectedName: 'parallelogram' },
    { vertices: trapezoid, expectedName: 'trapezoid' },
    { vertices: kite, expectedName: 'quadrilateral' },
  ])('returns $expectedName at any rotation', ({ vertices, expectedName }) => {
    assertForEveryRotation(vertices, (rotated) =>
      expect(classifyQuadrilateral(rotated)).toBe(expectedName),
    );
  });
});
