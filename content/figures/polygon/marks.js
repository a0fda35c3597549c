// Marks are computed from `vertices`, in figure coordinates, so they always match the outline.
import { createRange, groupBy } from '../../../src/domain/collections.js';
import { getPolarPoint } from '../../drawing/geometry.js';
import { palette } from '../../drawing/palette.js';
import { createLine, createLines } from '../../drawing/svg.js';
import { rotatePoint } from '../../geometry/points.js';
import { getCorners, getParallelSidePairs, getSides } from '../../geometry/polygons.js';
import { createRightAngleMark, DASHED_STYLE } from '../parts/geometryMarks.js';

export const FOLD_LINE_OVERHANG = 9;

/** Returns `markCount` positions along `side`, centered on its midpoint. */
function getMarkPositions(side, markCount, spacing) {
  return createRange(markCount).map((index) =>
    getPolarPoint(side.midpoint, (index - (markCount - 1) / 2) * spacing, side.degrees),
  );
}

function createRightAngleMarks(vertices) {
  const shortestLength = Math.min(...getSides(vertices).map(({ length }) => length));
  const size = Math.min(13, shortestLength / 4.5);
  return getCorners(vertices)
    .filter(({ type }) => type === 'right')
    .map((corner) => createRightAngleMark(corner, size));
}

function createEqualSideMarks(vertices) {
  const sidesByLength = groupBy(getSides(vertices), ({ length }) => length.toFixed(3));
  const groups = [...sidesByLength.values()].filter((sides) => sides.length > 1);
  const createTicks = (side, tickCount) =>
    getMarkPositions(side, tickCount, 4).map((position) =>
      [-4, 4].map((distance) => getPolarPoint(position, distance, side.degrees + 90)),
    );
  return createLines(
    groups.flatMap((sides, index) => sides.flatMap((side) => createTicks(side, index + 1))),
    { strokeWidth: 1.5 },
  );
}

function createChevron(position, degrees) {
  const tip = getPolarPoint(position, 3, degrees);
  return [getPolarPoint(tip, 8, degrees + 140), tip, getPolarPoint(tip, 8, degrees - 140)];
}

function createParallelSideMarks(vertices) {
  const chevrons = getParallelSidePairs(vertices).flatMap((sides, index) =>
    sides
      .flatMap((side) => getMarkPositions(side, index + 1, 6))
      .map((position) => createChevron(position, sides[0].degrees)),
  );
  return createLines(chevrons, { stroke: palette.darkBlue });
}

export const MARK_RENDERERS = {
  rightAngles: createRightAngleMarks,
  equalSides: createEqualSideMarks,
  parallelSides: createParallelSideMarks,
};

/** Draws a dashed line through `point` that extends just past the polygon at both ends. */
export function createFoldLine(vertices, { point, degrees }) {
  const projections = vertices.map(
    ({ x, y }) => rotatePoint({ x: x - point.x, y: y - point.y }, -degrees).x,
  );
  const distances = [
    Math.min(...projections) - FOLD_LINE_OVERHANG,
    Math.max(...projections) + FOLD_LINE_OVERHANG,
  ];
  const ends = distances.map((distance) => getPolarPoint(point, distance, degrees));
  return createLine(ends, DASHED_STYLE);
}
