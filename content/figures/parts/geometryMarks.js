import { getDirectionDegrees, getPolarPoint } from '../../drawing/geometry.js';
import { palette } from '../../drawing/palette.js';
import { createCircle, createLine, createPath, createPolygon } from '../../drawing/svg.js';
import { FIGURE_WIDTH, MIN_REGION_SIZE } from './figure.js';
import { createLabel, measureLabel } from './label.js';
import { createArrowhead } from './marks.js';

export const BOLD_STROKE_WIDTH = 2.5;
export const NAME_FONT_SIZE = 16;
export const DASHED_STYLE = { stroke: palette.darkOrange, strokeDasharray: '6 5' };

export function createDot({ x, y }) {
  return createCircle({ cx: x, cy: y, r: 3.2, fill: palette.ink });
}

export function createArrow(tail, tip, color = palette.ink) {
  // The shaft ends inside the arrowhead, so that its round cap does not blunt the tip.
  const shaftEnd = getPolarPoint(tip, 4, getDirectionDegrees(tip, tail));
  return [
    createLine([tail, shaftEnd], { stroke: color, strokeWidth: BOLD_STROKE_WIDTH }),
    createArrowhead(tail, tip, { color, length: 10 }),
  ];
}

/** Returns the path data of an arc that opens counterclockwise by `degrees`, which is below 360. */
export function getArcPathData({ vertex, startDegrees, degrees }, radius) {
  const start = getPolarPoint(vertex, radius, startDegrees);
  const end = getPolarPoint(vertex, radius, startDegrees + degrees);
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${Number(degrees > 180)} 0 ${end.x} ${end.y}`;
}

/** Draws the sector of `angle`, a `{ vertex, startDegrees, degrees }`. */
export function createSector(angle, radius, attributes) {
  const { x, y } = angle.vertex;
  return createPath(`${getArcPathData(angle, radius)}L${x} ${y}Z`, attributes);
}

export function createRightAngleMark({ vertex, startDegrees }, size, fill = palette.white) {
  const corners = [
    vertex,
    getPolarPoint(vertex, size, startDegrees),
    getPolarPoint(vertex, size * Math.SQRT2, startDegrees + 45),
    getPolarPoint(vertex, size, startDegrees + 90),
  ];
  return createPolygon(corners, { fill, strokeWidth: 1.5 });
}

/** Returns how far the box of label `text` extends from its center in the direction `degrees`. */
function getLabelExtent(text, degrees) {
  const { width, height } = measureLabel(text, NAME_FONT_SIZE);
  const radians = (degrees * Math.PI) / 180;
  return (Math.abs(Math.cos(radians)) * width + Math.abs(Math.sin(radians)) * height) / 2;
}

/** Draws `text` so that its box starts `gap` points from `point` in the direction `degrees`. */
export function createOffsetLabel(text, point, degrees, gap = 7) {
  const center = getPolarPoint(point, gap + getLabelExtent(text, degrees), degrees);
  return createLabel(text, { ...center, fontSize: NAME_FONT_SIZE });
}

/** Returns the nearest point on the bisector where label `text` clears both sides and the arc. */
export function getAngleLabelCenter(text, { vertex, startDegrees, degrees }, arcRadius) {
  const bisectorDegrees = startDegrees + degrees / 2;
  const sideClearance = Math.max(
    getLabelExtent(text, startDegrees + 90),
    getLabelExtent(text, startDegrees + degrees + 90),
  );
  const halfAngleSine = Math.sin((Math.min(degrees, 180) * Math.PI) / 360);
  const distance = Math.max(
    (sideClearance + 4) / halfAngleSine,
    arcRadius + 4 + getLabelExtent(text, bisectorDegrees),
  );
  return getPolarPoint(vertex, distance, bisectorDegrees);
}

/** Returns a minimum-size tap region around `center`, shifted sideways to stay in the figure. */
export function createPointRegion(id, label, center) {
  const x = Math.min(Math.max(center.x - MIN_REGION_SIZE / 2, 0), FIGURE_WIDTH - MIN_REGION_SIZE);
  const y = center.y - MIN_REGION_SIZE / 2;
  return { id, label, x, y, width: MIN_REGION_SIZE, height: MIN_REGION_SIZE };
}

/** Returns the `elements` and tap `region` of a circled letter, labeled as in "Point B". */
export function createHandle(noun, letter, center) {
  const style = { fill: palette.white, stroke: palette.darkBlue };
  return {
    elements: [
      createCircle({ cx: center.x, cy: center.y, r: 11, ...style }),
      createLabel(letter, { ...center, color: palette.darkBlue }),
    ],
    region: createPointRegion(letter, `${noun} ${letter}`, center),
  };
}
