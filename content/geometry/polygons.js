// Properties computed from `vertices`, the corners of a simple polygon in order.
import { sumBy } from '../../src/domain/collections.js';
import { getDirectionDegrees } from '../drawing/geometry.js';
import {
  classifyAngle,
  classifyLinePair,
  normalizeDegrees,
  STRAIGHT_ANGLE_DEGREES,
} from './angles.js';
import { getCentroid, getDistance, isNearlyEqual, isSamePoint, reflectPoint } from './points.js';

/** Side `index` runs from vertex `index` to the next vertex. */
export function getSides(vertices) {
  return vertices.map((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    return {
      index,
      start,
      end,
      midpoint: getCentroid([start, end]),
      length: getDistance(start, end),
      degrees: getDirectionDegrees(start, end),
    };
  });
}

export function isCounterclockwise(vertices) {
  return sumBy(getSides(vertices), ({ start, end }) => end.x * start.y - start.x * end.y) > 0;
}

/** Returns each interior angle, which opens counterclockwise by `degrees` from `startDegrees`. */
export function getCorners(vertices) {
  const step = isCounterclockwise(vertices) ? 1 : -1;
  return vertices.map((vertex, index) => {
    const [startDegrees, endDegrees] = [step, -step].map((offset) =>
      getDirectionDegrees(vertex, vertices.at((index + offset) % vertices.length)),
    );
    const degrees = normalizeDegrees(endDegrees - startDegrees);
    return {
      vertex,
      startDegrees: normalizeDegrees(startDegrees),
      degrees,
      type: classifyAngle(degrees),
    };
  });
}

export function countCorners(vertices, angleType) {
  return getCorners(vertices).filter(({ type }) => type === angleType).length;
}

/** Returns every pair of parallel sides. */
export function getParallelSidePairs(vertices) {
  const sides = getSides(vertices);
  return sides.flatMap((side) =>
    sides
      .slice(side.index + 1)
      .filter((other) => classifyLinePair(side.degrees, other.degrees) === 'parallel')
      .map((other) => [side, other]),
  );
}

/** Returns the line from vertex `index` (0 or 1) of a quadrilateral through the opposite vertex. */
export function getDiagonal(vertices, index) {
  const point = vertices[index];
  return { point, degrees: getDirectionDegrees(point, vertices[index + 2]) };
}

export function hasEqualSides(vertices) {
  const sides = getSides(vertices);
  return sides.every(({ length }) => isNearlyEqual(length, sides[0].length));
}

/** Tests whether reflection across `axis`, a `{ point, degrees }`, maps every side onto a side. */
export function isSymmetryAxis(vertices, axis) {
  const sides = getSides(vertices);
  const hasEndpoint = (side, point) =>
    isSamePoint(side.start, point) || isSamePoint(side.end, point);
  return sides.every(({ start, end }) =>
    sides.some((side) =>
      [start, end].every((point) => hasEndpoint(side, reflectPoint(point, axis))),
    ),
  );
}

/** Returns every line of symmetry as `{ point, degrees }`, with `degrees` below 180. */
export function getSymmetryAxes(vertices) {
  // Every axis passes through the centroid and through a vertex or the midpoint of a side.
  const point = getCentroid(vertices);
  const directions = [...vertices, ...getSides(vertices).map(({ midpoint }) => midpoint)].map(
    (target) => normalizeDegrees(getDirectionDegrees(point, target), STRAIGHT_ANGLE_DEGREES),
  );
  return [...new Set(directions)]
    .map((degrees) => ({ point, degrees }))
    .filter((axis) => isSymmetryAxis(vertices, axis));
}

/** @returns {'acute' | 'right' | 'obtuse'} The type of the largest angle. */
export function classifyTriangle(vertices) {
  return classifyAngle(Math.max(...getCorners(vertices).map(({ degrees }) => degrees)));
}

/** Returns the most specific name. `trapezoid` is returned for exactly one parallel pair. */
export function classifyQuadrilateral(vertices) {
  const parallelPairCount = getParallelSidePairs(vertices).length;
  if (parallelPairCount === 0) return 'quadrilateral';
  if (parallelPairCount === 1) return 'trapezoid';
  if (countCorners(vertices, 'right') === 4)
    return hasEqualSides(vertices) ? 'square' : 'rectangle';
  return hasEqualSides(vertices) ? 'rhombus' : 'parallelogram';
}
