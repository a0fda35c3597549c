import { createRange, groupBy } from '../../src/domain/collections.js';
import { getLetter } from '../authoring/tapOptions.js';
import { getPolarPoint } from '../drawing/geometry.js';
import { palette } from '../drawing/palette.js';
import { createCircle, createLine, createLines, createPath, createRect } from '../drawing/svg.js';
import { STRAIGHT_ANGLE_DEGREES } from '../geometry/angles.js';
import { createFigure, FIGURE_WIDTH } from './parts/figure.js';
import {
  createArrow,
  createDot,
  createHandle,
  createSector,
  getArcPathData,
} from './parts/geometryMarks.js';
import { createLabel } from './parts/label.js';

const RADIUS = 128;
const RAY_LENGTH = 142;
const BASE_HEIGHT = 14;
const ANGLE_MARK_RADIUS = 28;
// At the minimum font size, labels 10° or 20° apart would overlap on the inner scale.
export const LABEL_STEP_DEGREES = 30;
const TICK_STYLES = [
  { stepDegrees: LABEL_STEP_DEGREES, length: 15, strokeWidth: 2.4 },
  { stepDegrees: 10, length: 13, strokeWidth: 1.3 },
  { stepDegrees: 5, length: 6, strokeWidth: 1 },
];
const OUTER_SCALE = { radius: 99, fill: palette.lightYellow, color: palette.ink };
const INNER_SCALE = { radius: 67, fill: palette.lightBlue, color: palette.darkBlue };
const INNER_BAND_HALF_WIDTH = 16;

function getScaleDegrees(stepDegrees) {
  return createRange(STRAIGHT_ANGLE_DEGREES / stepDegrees + 1).map((index) => index * stepDegrees);
}

function createTicks(center) {
  const directionsByStyle = groupBy(getScaleDegrees(TICK_STYLES.at(-1).stepDegrees), (degrees) =>
    TICK_STYLES.find(({ stepDegrees }) => degrees % stepDegrees === 0),
  );
  return [...directionsByStyle].map(([{ length, strokeWidth }, directions]) => {
    const ticks = directions.map((degrees) =>
      [RADIUS, RADIUS - length].map((distance) => getPolarPoint(center, distance, degrees)),
    );
    return createLines(ticks, { strokeWidth });
  });
}

function createBody(center) {
  const halfTurn = { vertex: center, startDegrees: 0, degrees: STRAIGHT_ANGLE_DEGREES };
  const createHalfDisk = (radius, fill) =>
    createPath(getArcPathData(halfTurn, radius), { fill, strokeWidth: 1 });
  const baseline = [-RADIUS, RADIUS].map((distance) => getPolarPoint(center, distance, 0));
  return [
    createPath(`${getArcPathData(halfTurn, RADIUS)}v${BASE_HEIGHT}h${2 * RADIUS}Z`, {
      fill: OUTER_SCALE.fill,
    }),
    createHalfDisk(INNER_SCALE.radius + INNER_BAND_HALF_WIDTH, INNER_SCALE.fill),
    createHalfDisk(INNER_SCALE.radius - INNER_BAND_HALF_WIDTH, palette.white),
    createTicks(center),
    createLine(baseline, { strokeWidth: 1 }),
  ];
}

function createScaleLabel({ center, scale, degrees, reading, isOnRay }) {
  const { x, y } = getPolarPoint(center, scale.radius, degrees);
  // The labels 0 and 180 are raised off the baseline. Others get a background that masks a ray.
  if (degrees % STRAIGHT_ANGLE_DEGREES === 0) {
    return createLabel(reading, { x, y: y - 9, color: scale.color });
  }
  const label = createLabel(reading, { x, y, color: scale.color });
  const { width, height } = label.labelBox;
  const background = { x: x - width / 2, y: y - height / 2, width, height, rx: 3 };
  return [isOnRay && createRect({ ...background, fill: scale.fill, stroke: 'none' }), label];
}

function createScaleLabels(center, rayDegrees) {
  return getScaleDegrees(LABEL_STEP_DEGREES).map((degrees) => {
    const position = {
      center,
      degrees,
      isOnRay: rayDegrees.some((ray) => Math.abs(ray - degrees) <= 10),
    };
    return [
      createScaleLabel({ ...position, scale: INNER_SCALE, reading: degrees }),
      createScaleLabel({
        ...position,
        scale: OUTER_SCALE,
        reading: STRAIGHT_ANGLE_DEGREES - degrees,
      }),
    ];
  });
}

function createAngleMark(vertex, rayDegrees) {
  const startDegrees = Math.min(...rayDegrees);
  const angle = { vertex, startDegrees, degrees: Math.max(...rayDegrees) - startDegrees };
  return createSector(angle, ANGLE_MARK_RADIUS, { fill: palette.grass, strokeWidth: 1.2 });
}

function describeReadings(degrees) {
  return `${degrees} on the inner scale and ${STRAIGHT_ANGLE_DEGREES - degrees} on the outer scale`;
}

function describeProtractor({ rayDegrees, candidateDegrees, vertexOffset }) {
  if (vertexOffset !== 0) {
    const side = vertexOffset < 0 ? 'left' : 'right';
    return `A protractor on an angle. One ray lies along the zero line. The rays meet to the ${side} of the small center circle.`;
  }
  return [
    'A protractor with its center on the vertex.',
    ...rayDegrees.map((degrees) => `A ray crosses ${describeReadings(degrees)}.`),
    ...candidateDegrees.map(
      (degrees, index) => `Point ${getLetter(index)} is at ${describeReadings(degrees)}.`,
    ),
  ].join(' ');
}

/**
 * Draws a two-scale protractor with a tick every 5°. The inner scale starts at the right and the
 * outer scale at the left, so a direction in degrees equals its inner reading.
 * @param {object} parameters
 * @param {number[]} parameters.rayDegrees The directions of one or two rays, from 0 to 180.
 * @param {number[]} [parameters.candidateDegrees] The directions of tap targets A, B, …, from 25
 *   to 155 and at least 30 apart.
 * @param {number} [parameters.vertexOffset] Shows a misplaced protractor: the vertex is this many
 *   points to the right of the center.
 */
export function drawProtractor({ rayDegrees, candidateDegrees = [], vertexOffset = 0 }) {
  const center = { x: FIGURE_WIDTH / 2, y: RAY_LENGTH + (candidateDegrees.length > 0 ? 22 : 4) };
  const vertex = getPolarPoint(center, vertexOffset, 0);
  const rays = rayDegrees.map((degrees) => {
    const length = RAY_LENGTH - vertexOffset * Math.cos((degrees * Math.PI) / 180);
    return createArrow(vertex, getPolarPoint(vertex, length, degrees), palette.darkRed);
  });
  const guides = candidateDegrees.map((degrees) =>
    [RADIUS - 13, RAY_LENGTH].map((distance) => getPolarPoint(center, distance, degrees)),
  );
  const handles = candidateDegrees.map((degrees, index) =>
    createHandle('Point', getLetter(index), getPolarPoint(center, RAY_LENGTH - 1, degrees)),
  );
  return createFigure({
    type: 'protractor',
    height: center.y + BASE_HEIGHT + 3,
    elements: [
      createBody(center),
      rayDegrees.length === 2 && createAngleMark(vertex, rayDegrees),
      createCircle({ cx: center.x, cy: center.y, r: 7, fill: palette.white, strokeWidth: 1.2 }),
      createLines(guides, { stroke: palette.darkBlue, strokeWidth: 3.5 }),
      rays,
      createDot(vertex),
      createScaleLabels(center, rayDegrees),
      handles.map((handle) => handle.elements),
    ],
    altText: describeProtractor({ rayDegrees, candidateDegrees, vertexOffset }),
    regions: handles.map((handle) => handle.region),
  });
}
