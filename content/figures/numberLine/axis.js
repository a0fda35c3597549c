// One line is a stack of bands. From the top: title, point labels, candidate letters, jumps, the
// axis, tick labels. A band with no content has no height.
import { getLetter } from '../../authoring/tapOptions.js';
import { palette } from '../../drawing/palette.js';
import { createCircle, createLine, createLines } from '../../drawing/svg.js';
import { createCurvedArrow } from '../parts/curvedArrow.js';
import { FIGURE_WIDTH, MIN_REGION_SIZE } from '../parts/figure.js';
import { createLabel, measureLabel } from '../parts/label.js';
import { createArrowhead } from '../parts/marks.js';

const TITLE_HEIGHT = 20;
const TICK_REACH = 5;
const LABELED_TICK_REACH = 9;
const LABEL_GAP = 4;
const LETTER_RADIUS = 12;
const MAX_JUMP_RISE = 24;

function createVerticalSegment(x, topY, bottomY) {
  return [
    { x, y: topY },
    { x, y: bottomY },
  ];
}

/** Returns the `marks` that have a label, and the height of their row. */
function layOutLabelRow(marks) {
  const labeledMarks = marks.filter(({ label }) => label);
  const heights = labeledMarks.map(({ label }) => measureLabel(label).height + LABEL_GAP);
  return { marks: labeledMarks, height: Math.max(0, ...heights) };
}

function layOutTitle({ title }) {
  const drawBand = (topY) =>
    title && createLabel(title, { x: 2, y: topY + 8, anchor: 'start', color: palette.darkTeal });
  return { height: title ? TITLE_HEIGHT : 0, drawBand };
}

function layOutPoints({ points }, getX) {
  const color = palette.darkPurple;
  const positionedPoints = points.map((point) => ({ ...point, x: getX(point.value) }));
  const labels = layOutLabelRow(positionedPoints);
  const drawBand = (topY, axisY) => [
    labels.marks.map(({ label, x }) => {
      const bottomY = topY + labels.height;
      return [
        createLine(createVerticalSegment(x, bottomY, axisY), { stroke: color, strokeWidth: 1.3 }),
        createLabel(label, { x, y: bottomY - labels.height / 2, color }),
      ];
    }),
    positionedPoints.map(({ x }) =>
      createCircle({ cx: x, cy: axisY, r: 5.5, fill: palette.purple }),
    ),
  ];
  return { height: labels.height > 0 ? labels.height + LABEL_GAP : 0, drawBand };
}

function layOutCandidates({ candidateValues }, getX) {
  const centerXs = candidateValues.map(getX);
  const drawBand = (topY, axisY) => {
    const y = topY + LETTER_RADIUS + 2;
    const stems = centerXs.map((x) => createVerticalSegment(x, y, axisY));
    return [
      createLines(stems, { strokeWidth: 1.3 }),
      centerXs.map((x, index) => [
        createCircle({ cx: x, cy: axisY, r: 3.5, fill: palette.ink }),
        createCircle({
          cx: x,
          cy: y,
          r: LETTER_RADIUS,
          fill: palette.lightYellow,
          strokeWidth: 1.5,
        }),
        createLabel(getLetter(index), { x, y }),
      ]),
    ];
  };
  return { height: centerXs.length > 0 ? 2 * (LETTER_RADIUS + LABEL_GAP) : 0, drawBand };
}

function layOutJumps({ jumps }, getX) {
  const arcs = jumps.map(({ from, to, label }) => {
    const [startX, endX] = [from, to].map(getX);
    const rise = Math.min(MAX_JUMP_RISE, 8 + Math.abs(endX - startX) / 5);
    return { startX, endX, rise, label, x: (startX + endX) / 2 };
  });
  const labels = layOutLabelRow(arcs);
  const drawBand = (topY, axisY) => [
    arcs.map((arc) => createCurvedArrow({ ...arc, y: axisY - TICK_REACH - 1 })),
    labels.marks.map(({ label, x }) =>
      createLabel(label, {
        x,
        y: topY + labels.height / 2,
        color: palette.darkOrange,
      }),
    ),
  ];
  return { height: labels.height + Math.max(0, ...arcs.map((arc) => arc.rise)), drawBand };
}

function drawAxis({ ticks }, { getX, axisY }) {
  const start = { x: 2, y: axisY };
  const end = { x: FIGURE_WIDTH - 2, y: axisY };
  const tickSegments = ticks.map(({ value, label }) => {
    const reach = label ? LABELED_TICK_REACH : TICK_REACH;
    return createVerticalSegment(getX(value), axisY - reach, axisY + reach);
  });
  return [
    createLine([start, end]),
    createArrowhead(start, end, { length: 7 }),
    createArrowhead(end, start, { length: 7 }),
    createLines(tickSegments, { strokeWidth: 1.5 }),
  ];
}

function drawTickLabels({ marks, height }, topY) {
  return marks.map(({ label, x }) => createLabel(label, { x, y: topY + height / 2 }));
}

/** Returns `{ elements, regions, axisY, bottomY }`. `getX` maps a value to its x coordinate. */
export function drawScale(scale, { getX, topY }) {
  const bands = [];
  let bandY = topY;
  for (const layOutBand of [layOutTitle, layOutPoints, layOutCandidates, layOutJumps]) {
    const band = layOutBand(scale, getX);
    bands.push({ ...band, y: bandY });
    bandY += band.height;
  }
  const axisY = bandY + LABELED_TICK_REACH;
  const tickLabels = layOutLabelRow(scale.ticks.map((tick) => ({ ...tick, x: getX(tick.value) })));
  const tickLabelY = axisY + LABELED_TICK_REACH + 2;
  const bottomY = tickLabelY + tickLabels.height;
  const regions = scale.candidateValues.map((value, index) => ({
    id: getLetter(index),
    label: `Point ${getLetter(index)}`,
    x: getX(value) - MIN_REGION_SIZE / 2,
    y: topY,
    width: MIN_REGION_SIZE,
    height: bottomY - topY,
  }));
  const elements = [
    drawAxis(scale, { getX, axisY }),
    drawTickLabels(tickLabels, tickLabelY),
    bands.map((band) => band.drawBand(band.y, axisY)),
  ];
  return { elements, regions, axisY, bottomY };
}
