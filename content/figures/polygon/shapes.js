import { palette } from '../../drawing/palette.js';
import { createLine, createPolygon, createRect } from '../../drawing/svg.js';
import { createCenteringTransform, getBoundingBox, getFitScale } from '../../geometry/points.js';
import { getSides } from '../../geometry/polygons.js';
import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createGalleryFigure } from '../parts/gallery.js';
import { createLabel } from '../parts/label.js';
import { createPanelFigure } from '../parts/panels.js';
import { describePolygon } from './description.js';
import { createPolygonHandles, createSideLabels } from './labels.js';
import { createFoldLine, FOLD_LINE_OVERHANG, MARK_RENDERERS } from './marks.js';

/**
 * @typedef {object} Shape
 * @property {Array<{ x, y }>} vertices In arbitrary units. The shape is scaled uniformly to fit.
 * @property {Array<'rightAngles' | 'equalSides' | 'parallelSides'>} [marks] The properties to mark.
 *   Both kinds of side mark use the midpoints, so a shape takes only one of them.
 * @property {Array<{ point, degrees }>} [foldLines] Dashed lines, in the units of `vertices`.
 * @property {number} [boldSideIndex] A side to draw thick.
 * @property {string} [description] A noun phrase that replaces the computed one in the alt text.
 */

const TYPE = 'polygon';
const MAX_SHAPE_SIZE = { width: 190, height: 140 };
const GROUP_HEIGHT = 108;
const GROUP_GAP = 8;

function createBoldSide({ start, end }) {
  return createLine([start, end], { stroke: palette.darkOrange, strokeWidth: 7 });
}

function drawAtScale(shape, box, scale) {
  const { marks = [], foldLines = [], boldSideIndex } = shape;
  const transform = createCenteringTransform(shape.vertices, box, scale);
  const vertices = shape.vertices.map(transform);
  const elements = [
    createPolygon(vertices, { fill: palette.grass }),
    marks.map((mark) => MARK_RENDERERS[mark](vertices)),
    boldSideIndex !== undefined && createBoldSide(getSides(vertices)[boldSideIndex]),
    foldLines.map(({ point, degrees }) =>
      createFoldLine(vertices, { point: transform(point), degrees }),
    ),
  ];
  return { vertices, elements, description: shape.description ?? describePolygon(shape.vertices) };
}

function getShapeScale({ vertices, foldLines }, box) {
  return getFitScale(vertices, box, foldLines ? FOLD_LINE_OVERHANG : 4);
}

function drawInBox(shape, box) {
  return drawAtScale(shape, box, getShapeScale(shape, box));
}

function getVerticalMargin({ sideLabels, tapTargets }) {
  if (tapTargets) return 39;
  return sideLabels ? 24 : 14;
}

/**
 * @param {Shape & { sideLabels?: Array<string | null>, tapTargets?: 'corners' | 'sides' }} shape
 *   `sideLabels[index]` is drawn beside the side that starts at vertex `index`. Tap targets are
 *   lettered A, B, … in vertex order, and the bold side is not a target.
 */
export function drawPolygon(shape) {
  const scale = getFitScale(shape.vertices, MAX_SHAPE_SIZE, 0);
  const height = getBoundingBox(shape.vertices).height * scale + 2 * getVerticalMargin(shape);
  const box = { x: 0, y: 0, width: FIGURE_WIDTH, height };
  const { vertices, elements, description } = drawAtScale(shape, box, scale);
  const handles = shape.tapTargets ? createPolygonHandles(vertices, shape) : [];
  return createFigure({
    type: TYPE,
    height,
    elements: [
      elements,
      shape.sideLabels && createSideLabels(vertices, shape.sideLabels),
      handles.map((handle) => handle.elements),
    ],
    altText: `A drawing of ${description}.`,
    regions: handles.map((handle) => handle.region),
  });
}

/** @param {Shape[]} shapes One per tap panel, labeled "Shape A", "Shape B", … */
export function drawPolygonPanels(shapes) {
  return createPanelFigure({ type: TYPE, items: shapes, drawItem: drawInBox, noun: 'Shape' });
}

/**
 * @param {Array<Shape & { caption: string }>} shapes
 * @param {object} [options] With `hasCommonScale`, equal lengths are drawn equal in all cells.
 *   Otherwise each shape fills its cell.
 */
export function drawPolygonGallery(shapes, options = {}) {
  const { columnCount = 3, itemHeight = 84, hasCommonScale = false } = options;
  const drawAtCommonScale = (shape, box) =>
    drawAtScale(shape, box, Math.min(...shapes.map((other) => getShapeScale(other, box))));
  const drawItem = hasCommonScale ? drawAtCommonScale : drawInBox;
  return createGalleryFigure({ type: TYPE, items: shapes, drawItem, columnCount, itemHeight });
}

function drawGroup({ title, shapes }, groupIndex) {
  const y = 1 + groupIndex * (GROUP_HEIGHT + GROUP_GAP);
  const frame = { x: 1, y, width: FIGURE_WIDTH - 2, height: GROUP_HEIGHT };
  const cellWidth = (frame.width - GROUP_GAP) / shapes.length;
  const cell = { y: y + 26, width: cellWidth - GROUP_GAP, height: GROUP_HEIGHT - 30 };
  const drawings = shapes.map((shape, index) =>
    drawInBox(shape, { ...cell, x: frame.x + GROUP_GAP + index * cellWidth }),
  );
  return {
    elements: [
      createRect({ ...frame, rx: 12, stroke: palette.gridLine, strokeWidth: 1.5 }),
      createLabel(title, { x: 12, y: y + 15, anchor: 'start' }),
      drawings.map((drawing) => drawing.elements),
    ],
    altText: `${title}: ${drawings.map((drawing) => drawing.description).join('. Next, ')}.`,
  };
}

/** @param {Array<{ title: string, shapes: Shape[] }>} groups Framed rows of up to three shapes. */
export function drawPolygonGroups(groups) {
  const rows = groups.map(drawGroup);
  return createFigure({
    type: TYPE,
    height: groups.length * (GROUP_HEIGHT + GROUP_GAP) - GROUP_GAP + 2,
    elements: rows.map((row) => row.elements),
    altText: rows.map((row) => row.altText).join(' '),
  });
}
