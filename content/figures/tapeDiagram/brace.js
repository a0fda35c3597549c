import { createPath } from '../../drawing/svg.js';

export const BRACE_DEPTH = 10;

const TIP_DIRECTIONS = {
  above: { x: 0, y: -1 },
  below: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};

/** Draws a curly brace from `start` to `end`. Its tip is `BRACE_DEPTH` away, toward `side`. */
export function createBrace(start, end, side) {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const radius = Math.min(6, length / 4);
  const middle = length / 2;
  const spineDepth = BRACE_DEPTH / 2;
  const formatPoint = (distance, depth) =>
    ['x', 'y']
      .map((axis) => {
        const base = start[axis] + ((end[axis] - start[axis]) * distance) / length;
        return Math.round(base + TIP_DIRECTIONS[side][axis] * depth);
      })
      .join(' ');
  const commands = [
    `M${formatPoint(0, 0)}`,
    `Q${formatPoint(0, spineDepth)} ${formatPoint(radius, spineDepth)}`,
    `L${formatPoint(middle - radius, spineDepth)}`,
    `Q${formatPoint(middle, spineDepth)} ${formatPoint(middle, BRACE_DEPTH)}`,
    `Q${formatPoint(middle, spineDepth)} ${formatPoint(middle + radius, spineDepth)}`,
    `L${formatPoint(length - radius, spineDepth)}`,
    `Q${formatPoint(length, spineDepth)} ${formatPoint(length, 0)}`,
  ];
  return createPath(commands.join(''), { strokeWidth: 1.5 });
}
