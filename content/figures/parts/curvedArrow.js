import { palette } from '../../drawing/palette.js';
import { createPath } from '../../drawing/svg.js';
import { createArrowhead } from './marks.js';

/** Draws an arc between two points at height `y`. It peaks `rise` pt above, or below if negative. */
export function createCurvedArrow({ startX, endX, y, rise }) {
  const color = palette.darkOrange;
  const middleX = (startX + endX) / 2;
  // The arrowhead follows the last stretch of the arc, which is flatter than its end tangent.
  const arrowTail = { x: middleX, y: y - rise * 1.75 };
  return [
    createPath(`M${startX} ${y}Q${middleX} ${y - 2 * rise} ${endX} ${y}`, { stroke: color }),
    createArrowhead(arrowTail, { x: endX, y }, { color, length: 6.5 }),
  ];
}
