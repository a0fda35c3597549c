import { getDirectionDegrees, getPolarPoint } from '../../drawing/geometry.js';
import { palette } from '../../drawing/palette.js';
import { createLines, createPolygon } from '../../drawing/svg.js';

const HATCH_SPACING = 8;

/** Draws a solid arrowhead at `tip`, pointing away from `tail`. */
export function createArrowhead(tail, tip, { color = palette.ink, length = 8 } = {}) {
  const backwardDegrees = getDirectionDegrees(tip, tail);
  const corners = [-25, 25].map((offset) => getPolarPoint(tip, length, backwardDegrees + offset));
  return createPolygon([tip, ...corners], { fill: color, stroke: color, strokeWidth: 1.5 });
}

/** Fills a box with diagonal lines, so that a second shading does not rely on color. */
export function createHatching({ x, y, width, height }, color = palette.brightOrange) {
  const lines = [];
  for (let offset = HATCH_SPACING / 2; offset < width + height; offset += HATCH_SPACING) {
    lines.push([
      { x: x + Math.max(0, offset - height), y: y + Math.min(offset, height) },
      { x: x + Math.min(offset, width), y: y + Math.max(0, offset - width) },
    ]);
  }
  return createLines(lines, { stroke: color, strokeLinecap: 'butt' });
}
