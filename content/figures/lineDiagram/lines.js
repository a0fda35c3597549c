import { palette } from '../../drawing/palette.js';
import { createLine } from '../../drawing/svg.js';
import {
  createCenteringTransform,
  getBoundingBox,
  getCentroid,
  getFitScale,
} from '../../geometry/points.js';
import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createGalleryFigure } from '../parts/gallery.js';
import {
  BOLD_STROKE_WIDTH,
  createArrow,
  createDot,
  createOffsetLabel,
  createPointRegion,
  createRightAngleMark,
  DASHED_STYLE,
} from '../parts/geometryMarks.js';
import { createPanelFigure } from '../parts/panels.js';

/**
 * Coordinates are in points, from any origin. A diagram that is too large is scaled down.
 * @typedef {object} LineDiagram
 * @property {Array<{ kind: 'segment' | 'ray' | 'line' | 'extension', start, end }>} strokes A ray
 *   has its endpoint at `start`. An extension is dashed.
 * @property {Array<{ x, y, name?: string, labelDegrees?: number }>} [points] Dots.
 *   `labelDegrees` is the direction from the dot to its name.
 * @property {Array<{ vertex, startDegrees: number }>} [rightAngles] Square corner marks.
 * @property {string} description A noun phrase for the alt text.
 */

const TYPE = 'lineDiagram';
const MAX_SIZE = { width: FIGURE_WIDTH, height: 210 };
const MARGIN = 28;

const STROKE_RENDERERS = {
  segment: ({ start, end }) => [
    createLine([start, end], { strokeWidth: BOLD_STROKE_WIDTH }),
    createDot(start),
    createDot(end),
  ],
  ray: ({ start, end }) => [createArrow(start, end), createDot(start)],
  line: ({ start, end }) => [start, end].map((tip) => createArrow(getCentroid([start, end]), tip)),
  extension: ({ start, end }) => createLine([start, end], DASHED_STYLE),
};

function getExtentPoints({ strokes, points = [] }) {
  return [...strokes.flatMap(({ start, end }) => [start, end]), ...points];
}

function drawInBox(diagram, box, margin = 6) {
  const { strokes, points = [], rightAngles = [], description } = diagram;
  const extentPoints = getExtentPoints(diagram);
  const scale = Math.min(1, getFitScale(extentPoints, box, margin));
  const transform = createCenteringTransform(extentPoints, box, scale);
  const elements = [
    rightAngles.map((angle) =>
      createRightAngleMark({ ...angle, vertex: transform(angle.vertex) }, 12, palette.grass),
    ),
    strokes.map(({ kind, start, end }) =>
      STROKE_RENDERERS[kind]({ start: transform(start), end: transform(end) }),
    ),
    points.map((point) => [
      createDot(transform(point)),
      point.name && createOffsetLabel(point.name, transform(point), point.labelDegrees),
    ]),
  ];
  const regions = points.map((point) =>
    createPointRegion(point.name, `Point ${point.name}`, transform(point)),
  );
  return { elements, description, regions };
}

/**
 * @param {LineDiagram & { hasPointRegions?: boolean }} diagram With `hasPointRegions`, each point
 *   is a tap region whose id is its name.
 */
export function drawLineDiagram({ hasPointRegions = false, ...diagram }) {
  const extentPoints = getExtentPoints(diagram);
  const scale = Math.min(1, getFitScale(extentPoints, MAX_SIZE, MARGIN));
  const height = getBoundingBox(extentPoints).height * scale + 2 * MARGIN;
  const box = { x: 0, y: 0, width: FIGURE_WIDTH, height };
  const { elements, description, regions } = drawInBox(diagram, box, MARGIN);
  return createFigure({
    type: TYPE,
    height,
    elements,
    altText: `A drawing of ${description}.`,
    regions: hasPointRegions ? regions : [],
  });
}

/**
 * Draws lettered tap panels.
 * @param {LineDiagram[]} diagrams
 * @param {string} noun Starts each region label, as in "Pair A".
 */
export function drawLineDiagramPanels(diagrams, noun) {
  return createPanelFigure({ type: TYPE, items: diagrams, drawItem: drawInBox, noun });
}

/** @param {Array<LineDiagram & { caption: string }>} diagrams Drawn in two columns. */
export function drawLineDiagramGallery(diagrams, { itemHeight = 90 } = {}) {
  return createGalleryFigure({
    type: TYPE,
    items: diagrams,
    drawItem: drawInBox,
    columnCount: 2,
    itemHeight,
  });
}
