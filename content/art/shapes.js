// Primitives shared by the app's art and the chapter illustrations.
import { palette } from '../drawing/palette.js';
import { createCircle, createGroup, createPath, serializeSvg } from '../drawing/svg.js';

export const OUTLINE_WIDTH = 3;
const DETAIL_WIDTH = 2;

/** Groups named parts, painted in key order: the first key is at the back. */
export function stackParts(partsByName) {
  return createGroup(Object.values(partsByName));
}

/**
 * Moves the origin of `parts` to `x`, `y`. An enlarged part keeps the standard outline width.
 * @param {object | object[]} parts
 * @param {{ x?: number, y?: number, scale?: number, rotation?: number, isFlipped?: boolean }} transform
 *   `rotation` is in degrees, clockwise. `isFlipped` swaps left and right.
 */
export function transformParts(
  parts,
  { x = 0, y = 0, scale = 1, rotation = 0, isFlipped = false },
) {
  return createGroup([parts], {
    transform: `translate(${x} ${y}) rotate(${rotation}) scale(${isFlipped ? -scale : scale} ${scale})`,
    strokeWidth: scale > 1 ? OUTLINE_WIDTH / scale : undefined,
  });
}

/** Stacks named parts and applies `transform`, as `transformParts` defines it. */
export function positionParts(transform, partsByName) {
  return transformParts(Object.values(partsByName), transform);
}

/** Returns `parts` and their reflection in the line x = 0. */
export function mirrorParts(...parts) {
  return [parts, transformParts(parts, { isFlipped: true })];
}

/** Draws a filled path with an outline. */
export function drawShape(pathData, fill) {
  return createPath(pathData, { fill });
}

/** Draws a filled path with a thin outline. */
export function drawSmallShape(pathData, fill) {
  return createPath(pathData, { fill, strokeWidth: DETAIL_WIDTH });
}

/** Draws a filled path without an outline. */
export function drawFill(pathData, fill) {
  return createPath(pathData, { fill, stroke: 'none' });
}

export function drawStroke(pathData, stroke = palette.ink, strokeWidth = DETAIL_WIDTH) {
  return createPath(pathData, { stroke, strokeWidth });
}

/** Draws a colored stroke with an outline on both sides, for limbs, stems and poles. */
export function drawOutlinedStroke(pathData, color, width = 4) {
  return [drawStroke(pathData, palette.ink, width + 5), drawStroke(pathData, color, width)];
}

/** Draws an outlined circle. A `radius` under 8 gets the thin outline. */
export function drawDisc({ x = 0, y = 0, radius }, fill) {
  const strokeWidth = radius < 8 ? DETAIL_WIDTH : undefined;
  return createCircle({ cx: x, cy: y, r: radius, fill, strokeWidth });
}

/** Draws a circle without an outline. */
export function drawDot({ x = 0, y = 0, radius }, fill = palette.ink) {
  return createCircle({ cx: x, cy: y, r: radius, fill, stroke: 'none' });
}

/** Returns the path data of an ellipse centered on `x`, `y`. */
export function getOvalPath({ x = 0, y = 0, width, height }) {
  const arc = `a${width / 2} ${height / 2} 0 1 0`;
  return `M${x - width / 2} ${y}${arc} ${width} 0${arc} ${-width} 0Z`;
}

export function drawOval(bounds, fill) {
  return drawShape(getOvalPath(bounds), fill);
}

export function drawSparkle({ color = palette.yellow, ...transform }) {
  return transformParts(
    drawSmallShape('M0-8Q1.5-1.5 8 0Q1.5 1.5 0 8Q-1.5 1.5-8 0Q-1.5-1.5 0-8Z', color),
    transform,
  );
}

/** Serializes parts drawn around the origin as a square SVG, `size` points wide. */
export function serializeSquare(parts, size) {
  const elements = [transformParts(parts, { x: size / 2, y: size / 2 })];
  return serializeSvg({ width: size, height: size, elements, strokeWidth: OUTLINE_WIDTH });
}
