import { createRange, sumBy } from '../../../src/domain/collections.js';
import { getPolarPoint } from '../../drawing/geometry.js';
import { palette } from '../../drawing/palette.js';
import { createLines } from '../../drawing/svg.js';
import { FULL_TURN_DEGREES, RIGHT_ANGLE_DEGREES } from '../../geometry/angles.js';
import { createCenteringTransform, getBoundingBox, ORIGIN } from '../../geometry/points.js';
import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createGalleryFigure } from '../parts/gallery.js';
import {
  createArrow,
  createDot,
  createOffsetLabel,
  createRightAngleMark,
  createSector,
  getAngleLabelCenter,
  NAME_FONT_SIZE,
} from '../parts/geometryMarks.js';
import { createLabel } from '../parts/label.js';
import { createPanelFigure } from '../parts/panels.js';
import { describeAngle } from './description.js';

/**
 * @typedef {object} AngleDiagram
 * @property {Array<{ degrees: number, label?: string }>} parts Adjacent angles, counterclockwise,
 *   with a sum of at most 360. Only a single part may omit `label`.
 *   A part or a sum of 90 gets a square corner mark.
 * @property {number} [rotationDegrees] The direction of the first ray. Defaults to 0.
 * @property {number} [rayLength] In points. The default depends on the layout.
 * @property {'short' | 'long'} [rayAdjective] Describes `rayLength` in the alt text of a single
 *   part that has no `label` or `pointNames`.
 * @property {{ vertex: string, rays: string[] }} [pointNames] Names the vertex and a point per ray.
 * @property {number} [wedgeDegrees] Fills the angle with equal wedges of this size.
 */

const TYPE = 'angleDiagram';
const PART_FILLS = [palette.grass, palette.orange, palette.blue];
const WEDGE_RADIUS_RATIO = 0.86;

function layOutAngle({ parts, rotationDegrees = 0, rayLength, wedgeDegrees }, vertex) {
  const sumDegrees = (partCount) => sumBy(parts.slice(0, partCount), ({ degrees }) => degrees);
  const whole = { vertex, startDegrees: rotationDegrees, degrees: sumDegrees(parts.length) };
  const arcRadius = wedgeDegrees ? rayLength * WEDGE_RADIUS_RATIO : Math.min(rayLength * 0.36, 32);
  const sectors = parts.map(({ degrees, label }, index) => {
    const angle = { vertex, startDegrees: rotationDegrees + sumDegrees(index), degrees };
    return { ...angle, label, labelCenter: label && getAngleLabelCenter(label, angle, arcRadius) };
  });
  const rayCount = whole.degrees === FULL_TURN_DEGREES ? parts.length : parts.length + 1;
  const rayDirections = createRange(rayCount).map((index) => rotationDegrees + sumDegrees(index));
  const tips = rayDirections.map((degrees) => getPolarPoint(vertex, rayLength, degrees));
  return { whole, arcRadius, sectors, rayDirections, tips };
}

/** Returns points that bound the drawing when its vertex is at the origin. */
function getExtentPoints(diagram) {
  const { whole, arcRadius, sectors, tips } = layOutAngle(diagram, ORIGIN);
  const arcPoints = createRange(whole.degrees).map((offset) =>
    getPolarPoint(ORIGIN, arcRadius, whole.startDegrees + offset),
  );
  const labelCenters = sectors.map(({ labelCenter }) => labelCenter).filter(Boolean);
  return [ORIGIN, ...tips, ...arcPoints, ...labelCenters];
}

function createWedges({ whole, arcRadius }, wedgeDegrees) {
  const dividers = createRange(whole.degrees / wedgeDegrees).map((index) => [
    whole.vertex,
    getPolarPoint(whole.vertex, arcRadius, whole.startDegrees + index * wedgeDegrees),
  ]);
  const style = { stroke: palette.darkGreen, strokeWidth: wedgeDegrees === 1 ? 0.5 : 1.2 };
  return [
    createSector(whole, arcRadius, { fill: palette.lightGreen, ...style }),
    createLines(dividers, style),
  ];
}

function createAngleMarks({ whole, arcRadius, sectors }) {
  const marks = sectors.map((sector, index) => {
    const fill = PART_FILLS[index % PART_FILLS.length];
    return sector.degrees === RIGHT_ANGLE_DEGREES
      ? createRightAngleMark(sector, arcRadius * 0.65, fill)
      : createSector(sector, arcRadius, { fill, strokeWidth: 1.5 });
  });
  const isSplitRightAngle = sectors.length > 1 && whole.degrees === RIGHT_ANGLE_DEGREES;
  return [marks, isSplitRightAngle && createRightAngleMark(whole, 15)];
}

function createPointNames({ whole, rayDirections }, { pointNames, rayLength }) {
  const { vertex, startDegrees, degrees } = whole;
  const rayNames = rayDirections.map((direction, index) => {
    const point = getPolarPoint(vertex, rayLength - 22, direction);
    const labelDegrees = direction + (index === 0 ? -90 : 90);
    return [createDot(point), createOffsetLabel(pointNames.rays[index], point, labelDegrees, 5)];
  });
  return [
    rayNames,
    createOffsetLabel(pointNames.vertex, vertex, startDegrees + degrees / 2 + 180, 5),
  ];
}

function drawInBox(diagram, box) {
  const extentPoints = getExtentPoints(diagram);
  const { width, height } = getBoundingBox(extentPoints);
  if (width > box.width || height > box.height) {
    throw new RangeError(
      `rayLength ${diagram.rayLength} exceeds the ${box.width} × ${box.height} box`,
    );
  }
  const vertex = createCenteringTransform(extentPoints, box)(ORIGIN);
  const layout = layOutAngle(diagram, vertex);
  const elements = [
    diagram.wedgeDegrees ? createWedges(layout, diagram.wedgeDegrees) : createAngleMarks(layout),
    layout.tips.map((tip) => createArrow(vertex, tip)),
    createDot(vertex),
    layout.sectors.map(
      ({ label, labelCenter }) =>
        label && createLabel(label, { ...labelCenter, fontSize: NAME_FONT_SIZE }),
    ),
    diagram.pointNames && createPointNames(layout, diagram),
  ];
  return { elements, description: describeAngle(diagram) };
}

function drawInCell(diagram, box) {
  return drawInBox({ rayLength: 58, ...diagram }, box);
}

/** @param {AngleDiagram} parameters */
export function drawAngleDiagram(parameters) {
  const diagram = { rayLength: 125, ...parameters };
  const margin = diagram.pointNames ? 24 : 12;
  const height = getBoundingBox(getExtentPoints(diagram)).height + 2 * margin;
  const { elements, description } = drawInBox(diagram, { x: 0, y: 0, width: FIGURE_WIDTH, height });
  return createFigure({ type: TYPE, height, elements, altText: `A drawing of ${description}.` });
}

/** @param {AngleDiagram[]} diagrams One per tap panel, labeled "Angle A", "Angle B", … */
export function drawAngleDiagramPanels(diagrams) {
  return createPanelFigure({ type: TYPE, items: diagrams, drawItem: drawInCell, noun: 'Angle' });
}

/** @param {Array<AngleDiagram & { caption: string }>} diagrams */
export function drawAngleDiagramGallery(diagrams, { columnCount = 2, itemHeight = 70 } = {}) {
  return createGalleryFigure({
    type: TYPE,
    items: diagrams,
    drawItem: drawInCell,
    columnCount,
    itemHeight,
  });
}
