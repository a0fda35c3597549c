import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createGalleryFigure } from '../parts/gallery.js';
import { createPanelFigure } from '../parts/panels.js';
import {
  describeRectangle,
  drawRectangleInBox,
  getCenteredBox,
  getFittingScale,
  getInsets,
  resolveRectangle,
} from './rectangle.js';

const MAX_SIZE = { width: FIGURE_WIDTH - 16, height: 170 };

/**
 * @typedef {object} Rectangle
 * @property {number} length The horizontal side, in units.
 * @property {number} width The vertical side, in units.
 * @property {string} [unit] Follows each number in the default side labels, such as "ft".
 * @property {{ top?: string, right?: string, bottom?: string, left?: string }} [sideLabels] Defaults
 *   to the length at the top and the width on the left. `{}` labels no side.
 * @property {string} [centerLabel] Printed inside an untiled rectangle. `\n` starts a new line.
 * @property {'none' | 'partial' | 'full'} [tiling] The unit squares to draw. `partial` draws only
 *   the top row and the left column.
 * @property {'area' | 'perimeter'} [measure] `area` (default) shades the inside, and `perimeter`
 *   thickens the outline instead.
 */

function getOuterHeight(rectangle, scale) {
  const { top, bottom } = getInsets(rectangle);
  return top + rectangle.width * scale + bottom;
}

/** Returns the `scale`, the rectangle's `box` and the figure `height` for a single rectangle. */
export function layOutRectangle(rectangle) {
  const scale = getFittingScale(rectangle, MAX_SIZE);
  const height = getOuterHeight(rectangle, scale);
  const box = getCenteredBox(rectangle, { x: 0, y: 0, width: FIGURE_WIDTH, height }, scale);
  return { scale, box, height };
}

/**
 * Draws one rectangle to scale.
 * @param {Rectangle} parameters
 */
export function drawRectangle(parameters) {
  const rectangle = resolveRectangle(parameters);
  const { box, height } = layOutRectangle(rectangle);
  return createFigure({
    type: 'rectangleGrid',
    height,
    elements: drawRectangleInBox(rectangle, box),
    altText: `A rectangle: ${describeRectangle(rectangle)}.`,
  });
}

function getCommonScale(rectangles, size) {
  return Math.min(...rectangles.map((rectangle) => getFittingScale(rectangle, size)));
}

/** Returns the options that make a gallery or panel layout draw `rectangles` on one scale. */
function getLayoutOptions({ rectangles, ...sharedProperties }) {
  const items = rectangles.map((rectangle) =>
    resolveRectangle({ ...sharedProperties, ...rectangle }),
  );
  const drawItem = (rectangle, container) => {
    const box = getCenteredBox(rectangle, container, getCommonScale(items, container));
    return {
      elements: drawRectangleInBox(rectangle, box),
      description: describeRectangle(rectangle),
    };
  };
  return { type: 'rectangleGrid', items, drawItem };
}

/**
 * Draws two rectangles side by side on one scale, each above its caption.
 * @param {{ rectangles: Array<Rectangle & { caption: string }> }} parameters Any other `Rectangle`
 *   property given here, such as `unit`, applies to both.
 */
export function drawRectanglePair(parameters) {
  const options = getLayoutOptions(parameters);
  const scale = getCommonScale(options.items, { ...MAX_SIZE, width: MAX_SIZE.width / 2 });
  const itemHeight = Math.max(...options.items.map((item) => getOuterHeight(item, scale)));
  return createGalleryFigure({ ...options, columnCount: 2, itemHeight });
}

/**
 * Draws up to 4 lettered rectangles on one scale. Each is a tap region whose id is its letter.
 * @param {object} parameters Any other `Rectangle` property given here applies to every rectangle.
 * @param {Rectangle[]} parameters.rectangles
 * @param {string} [parameters.noun] Starts each region label, as in "Rectangle A" (default).
 */
export function drawRectanglePanels({ noun = 'Rectangle', ...parameters }) {
  return createPanelFigure({ ...getLayoutOptions(parameters), noun, panelHeight: 116 });
}
