import { getPolarPoint } from '../../drawing/geometry.js';
import { palette } from '../../drawing/palette.js';
import {
  createCircle,
  createLine,
  createLines,
  createPath,
  createRect,
} from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createLabel, measureLabel } from '../parts/label.js';
import { createArrowhead } from '../parts/marks.js';
import { createTicks, describePosition, describeScale, findTick } from './scale.js';

const CENTER = { x: FIGURE_WIDTH / 2, y: 116 };
const FACE_RADIUS = 60;
const START_DEGREES = 225;
const SWEEP_DEGREES = 270;
const LABEL_RADIUS = FACE_RADIUS + 12;

function getTickPoint(tick, radius) {
  return getPolarPoint(CENTER, radius, START_DEGREES - tick.ratio * SWEEP_DEGREES);
}

function drawBody() {
  return [
    createRect({ x: CENTER.x - 14, y: 14, width: 28, height: 12, fill: palette.gray }),
    createPath(`M${CENTER.x - 80} 3h160q-6 13-24 13h-112q-18 0-24-13z`, { fill: palette.blue }),
    createRect({ x: 26, y: 26, width: 236, height: 162, rx: 24, fill: palette.lightBlue }),
    createCircle({ cx: CENTER.x, cy: CENTER.y, r: FACE_RADIUS, fill: palette.white }),
  ];
}

/** A numbered tick is thicker and crosses the rim toward its label. */
function drawTicks(ticks) {
  const getTickLine = (tick) =>
    (tick.label ? [5, -13] : [0, -7]).map((offset) => getTickPoint(tick, FACE_RADIUS + offset));
  return [
    createLines(ticks.filter((tick) => !tick.label).map(getTickLine), { strokeWidth: 1.25 }),
    createLines(ticks.filter((tick) => tick.label).map(getTickLine), { strokeWidth: 2.5 }),
  ];
}

/** Labels sit outside the face, where the needle cannot cover them. */
function drawTickLabel(tick) {
  const { width, height } = measureLabel(tick.label);
  return createLabel(tick.label, {
    x: getTickPoint(tick, LABEL_RADIUS + width / 2).x,
    y: getTickPoint(tick, LABEL_RADIUS + height / 2).y,
  });
}

function drawNeedle(tick) {
  const tip = getTickPoint(tick, FACE_RADIUS - 13);
  return [
    createLine([CENTER, tip], { stroke: palette.darkRed }),
    createArrowhead(CENTER, tip, { color: palette.darkRed }),
    createCircle({ cx: CENTER.x, cy: CENTER.y, r: 3, fill: palette.ink }),
  ];
}

/**
 * Draws a kitchen scale whose dial runs clockwise from 0.
 * @param {object} parameters
 * @param {number} parameters.max The value at the last tick.
 * @param {number} parameters.intervalCount Spaces from 0 to `max`, at most 32.
 * @param {number} parameters.labelInterval Spaces from one numbered tick to the next.
 * @param {string} parameters.unit Printed on the face, such as "kg".
 * @param {number} parameters.value Where the needle points. It must lie on a tick.
 */
export function drawDial({ unit, value, ...scale }) {
  const ticks = createTicks(scale);
  return createFigure({
    type: 'measurementScale',
    height: 190,
    elements: [
      drawBody(),
      drawTicks(ticks),
      ticks.filter((tick) => tick.label).map(drawTickLabel),
      createLabel(unit, { x: CENTER.x, y: CENTER.y + 40 }),
      drawNeedle(findTick(scale, value)),
    ],
    altText: `A dial scale marked in ${unit}, ${describeScale(scale)}. The needle is ${describePosition(scale, value)}.`,
  });
}
