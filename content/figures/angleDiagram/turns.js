import { createRange } from '../../../src/domain/collections.js';
import { formatCount } from '../../../src/domain/numberFormat.js';
import { getLetter } from '../../authoring/tapOptions.js';
import { getPolarPoint } from '../../drawing/geometry.js';
import { palette } from '../../drawing/palette.js';
import { createCircle, createLines } from '../../drawing/svg.js';
import { FULL_TURN_DEGREES, RIGHT_ANGLE_DEGREES } from '../../geometry/angles.js';
import { getBoxCenter } from '../../geometry/points.js';
import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createGalleryFigure } from '../parts/gallery.js';
import { createArrow, createDot, createHandle, createSector } from '../parts/geometryMarks.js';

/**
 * An angle at the center of a circle that is cut into equal sectors.
 * @typedef {object} TurnCircle
 * @property {number} sectorCount An integer from 2 to 12.
 * @property {number} shadedCount The sectors between the rays, from 1 to `sectorCount` - 1.
 * @property {number} [rotationDegrees] The direction of the first ray. Defaults to 0.
 * @property {number} [radius] In points. Defaults to the largest that fits.
 */

const TYPE = 'angleDiagram';
const RAY_OVERHANG = 15;

/** Names a direction of 0, 90, 180 or 270 degrees. */
export function describeDirection(degrees) {
  return ['right', 'up', 'left', 'down'][degrees / RIGHT_ANGLE_DEGREES];
}

function createDisk(center, radius, fill) {
  return createCircle({ cx: center.x, cy: center.y, r: radius, fill, strokeWidth: 1.5 });
}

function drawInBox(circle, box) {
  const maxRadius = Math.min(box.width, box.height) / 2 - RAY_OVERHANG;
  const { sectorCount, shadedCount, rotationDegrees = 0, radius = maxRadius } = circle;
  const vertex = getBoxCenter(box);
  const sectorDegrees = FULL_TURN_DEGREES / sectorCount;
  const getBoundaryPoint = (index, distance) =>
    getPolarPoint(vertex, distance, rotationDegrees + index * sectorDegrees);
  const angle = { vertex, startDegrees: rotationDegrees, degrees: shadedCount * sectorDegrees };
  const dividers = createRange(sectorCount).map((index) => [
    vertex,
    getBoundaryPoint(index, radius),
  ]);
  return {
    elements: [
      createDisk(vertex, radius, palette.white),
      createSector(angle, radius, { fill: palette.green, strokeWidth: 1.5 }),
      createLines(dividers, { stroke: palette.mutedInk, strokeWidth: 1 }),
      [0, shadedCount].map((index) =>
        createArrow(vertex, getBoundaryPoint(index, radius + RAY_OVERHANG)),
      ),
      createDot(vertex),
    ],
    description: `a circle cut into ${sectorCount} equal parts, with ${formatCount(shadedCount, 'part')} shaded between two rays from its center`,
  };
}

/** @param {TurnCircle} circle */
export function drawTurnCircle(circle) {
  const box = { x: 0, y: 4, width: FIGURE_WIDTH, height: 160 };
  const { elements, description } = drawInBox(circle, box);
  return createFigure({
    type: TYPE,
    height: box.height + 2 * box.y,
    elements,
    altText: `A drawing of ${description}.`,
  });
}

/** @param {Array<TurnCircle & { caption: string }>} circles Two or three, drawn in one row. */
export function drawTurnCircleGallery(circles) {
  const columnCount = circles.length;
  const itemHeight = FIGURE_WIDTH / columnCount - 8;
  return createGalleryFigure({
    type: TYPE,
    items: circles,
    drawItem: drawInBox,
    columnCount,
    itemHeight,
  });
}

/**
 * Draws a dial with one pointer and tap targets A, B, … around its rim.
 * @param {{ pointerDegrees: number, candidateDegrees: number[] }} parameters Directions
 *   counterclockwise from the right, each 0, 90, 180 or 270.
 */
export function drawPointerDial({ pointerDegrees, candidateDegrees }) {
  const radius = 62;
  const center = { x: FIGURE_WIDTH / 2, y: 102 };
  const ticks = candidateDegrees.map((degrees) =>
    [radius - 8, radius].map((distance) => getPolarPoint(center, distance, degrees)),
  );
  const handles = candidateDegrees.map((degrees, index) =>
    createHandle('Mark', getLetter(index), getPolarPoint(center, radius + 17, degrees)),
  );
  const descriptions = candidateDegrees.map(
    (degrees, index) => `mark ${getLetter(index)} is ${describeDirection(degrees)}`,
  );
  return createFigure({
    type: TYPE,
    height: 2 * center.y,
    elements: [
      createDisk(center, radius, palette.lightGreen),
      createLines(ticks),
      createArrow(center, getPolarPoint(center, radius - 13, pointerDegrees)),
      createDot(center),
      handles.map((handle) => handle.elements),
    ],
    altText: `A dial whose arrow points ${describeDirection(pointerDegrees)}. From the center, ${descriptions.join(', ')}.`,
    regions: handles.map((handle) => handle.region),
  });
}
