// Points are `{ x, y }` with y pointing down. Degrees run counterclockwise from the right.
import { sumBy } from '../../src/domain/collections.js';
import { getDirectionDegrees, getPolarPoint } from '../drawing/geometry.js';

export const ORIGIN = { x: 0, y: 0 };

const TOLERANCE = 1e-3;

export function isNearlyEqual(first, second) {
  return Math.abs(first - second) < TOLERANCE;
}

export function getDistance(start, end) {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function isSamePoint(first, second) {
  return isNearlyEqual(getDistance(first, second), 0);
}

/** Returns the mean of `points`, which is the midpoint when there are two. */
export function getCentroid(points) {
  return {
    x: sumBy(points, ({ x }) => x) / points.length,
    y: sumBy(points, ({ y }) => y) / points.length,
  };
}

/** Rotates `point` counterclockwise around the origin. */
export function rotatePoint(point, degrees) {
  const direction = getDirectionDegrees(ORIGIN, point) + degrees;
  return getPolarPoint(ORIGIN, getDistance(ORIGIN, point), direction);
}

export function rotatePoints(points, degrees) {
  return points.map((point) => rotatePoint(point, degrees));
}

/** Reflects `point` across `axis`, a line given as `{ point, degrees }`. */
export function reflectPoint(point, axis) {
  const direction = 2 * axis.degrees - getDirectionDegrees(axis.point, point);
  return getPolarPoint(axis.point, getDistance(axis.point, point), direction);
}

export function getBoundingBox(points) {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getBoxCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns a function that multiplies coordinates by `scale` and centers `points` in `box`. */
export function createCenteringTransform(points, box, scale = 1) {
  const source = getBoxCenter(getBoundingBox(points));
  const target = getBoxCenter(box);
  return ({ x, y }) => ({
    x: target.x + (x - source.x) * scale,
    y: target.y + (y - source.y) * scale,
  });
}

/** Returns the largest uniform scale at which `points` stay `margin` inside `width` × `height`. */
export function getFitScale(points, { width, height }, margin) {
  const bounds = getBoundingBox(points);
  return Math.min((width - 2 * margin) / bounds.width, (height - 2 * margin) / bounds.height);
}
