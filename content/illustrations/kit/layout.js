import { createRange } from '../../../src/domain/collections.js';
import { getPolarPoint } from '../../drawing/geometry.js';
import { palette } from '../../drawing/palette.js';

export const ORIGIN = { x: 0, y: 0 };

const ACCENT_COLORS = [palette.red, palette.yellow, palette.blue, palette.green, palette.purple];

/** Cycles through the accent colors. */
export function getAccentColor(index) {
  return ACCENT_COLORS[index % ACCENT_COLORS.length];
}

/** Returns `count` transforms, `stepX` apart. Other options, such as `scale`, are copied to each. */
export function layOutRow({ x, count, stepX, ...options }) {
  return createRange(count).map((index) => ({ ...options, x: x + index * stepX }));
}

/** Returns the transforms of a grid, row by row. */
export function layOutGrid({ y, rowCount, columnCount, stepY, ...options }) {
  return createRange(rowCount).flatMap((rowIndex) =>
    layOutRow({ ...options, y: y + rowIndex * stepY, count: columnCount }),
  );
}

/** Returns the transforms of a triangular pile, top row first. `x`, `y` is its bottom center. */
export function layOutPile({ x, y, rowCount, stepX, stepY, ...options }) {
  return createRange(rowCount).flatMap((rowIndex) =>
    layOutRow({
      ...options,
      x: x - (rowIndex * stepX) / 2,
      y: y - (rowCount - 1 - rowIndex) * stepY,
      count: rowIndex + 1,
      stepX,
    }),
  );
}

/** Returns `count` points spaced equally on a circle around the origin. */
export function layOutRing({ radius, count }) {
  return createRange(count).map((index) =>
    getPolarPoint(ORIGIN, radius, 90 + (360 * index) / count),
  );
}

/** Returns the path data of a sector with its vertex at the origin. Angles run counterclockwise. */
export function getSectorPath({ radius, startDegrees = 0, sweepDegrees }) {
  const start = getPolarPoint(ORIGIN, radius, startDegrees);
  const end = getPolarPoint(ORIGIN, radius, startDegrees + sweepDegrees);
  const largeArcFlag = Number(sweepDegrees > 180);
  return `M0 0L${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 0 ${end.x} ${end.y}Z`;
}
