import { sortBy } from '../../../src/domain/collections.js';
import { getLetter } from '../../authoring/tapOptions.js';
import { palette } from '../../drawing/palette.js';
import {
  createCircle,
  createLine,
  createLines,
  createPath,
  createRect,
} from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH, MIN_REGION_SIZE } from '../parts/figure.js';
import { createLabel } from '../parts/label.js';
import { createArrowhead } from '../parts/marks.js';
import { createTicks, describePosition, describeScale, findTick } from './scale.js';

const BEAKER_WIDTH = 104;
const RIM_Y = 4;
const SCALE_TOP = 32;

function layOutBeaker(hasCandidates) {
  const left = hasCandidates ? 62 : (FIGURE_WIDTH - BEAKER_WIDTH) / 2;
  const scaleHeight = hasCandidates ? 220 : 150;
  const bottom = SCALE_TOP + scaleHeight;
  const getY = (tick) => bottom - tick.ratio * scaleHeight;
  return { left, right: left + BEAKER_WIDTH, bottom, getY };
}

function drawLiquid(y, { left, bottom }) {
  const box = { x: left, y, width: BEAKER_WIDTH, height: bottom - y };
  return createRect({ ...box, fill: palette.lightBlue, stroke: palette.darkBlue });
}

function drawGlass(ticks, unit, { left, right, bottom, getY }) {
  const tickLines = ticks.map((tick) =>
    [left, left + (tick.label ? 24 : 14)].map((x) => ({ x, y: getY(tick) })),
  );
  return [
    createLines(tickLines, { strokeWidth: 1.5 }),
    createPath(`M${left - 7} ${RIM_Y}q7 3 7 12V${bottom}H${right}V${RIM_Y + 12}q0-9 7-12Z`),
    createLabel(unit, { x: (left + right) / 2, y: RIM_Y + 13 }),
    ticks.map(
      (tick) =>
        tick.label && createLabel(tick.label, { x: left - 7, y: getY(tick), anchor: 'end' }),
    ),
  ];
}

/** Handles alternate between two columns, which halves the distance that candidates need. */
function createCandidate({ value, index }, scale, { left, right, getY }) {
  const letter = getLetter(index);
  const y = getY(findTick(scale, value));
  const handle = { x: right + 38 + (index % 2) * (MIN_REGION_SIZE + 4), y };
  const tip = { x: right + 4, y };
  return {
    elements: [
      createLine([{ x: left, y }, tip], { strokeWidth: 1, strokeDasharray: '2 4' }),
      createLine([tip, handle]),
      createArrowhead(handle, tip),
      createCircle({ cx: handle.x, cy: y, r: 13, fill: palette.lightYellow }),
      createLabel(letter, handle),
    ],
    description: `Level ${letter} is ${describePosition(scale, value)}.`,
    region: {
      id: value,
      label: `Level ${letter}`,
      x: handle.x - MIN_REGION_SIZE / 2,
      y: y - MIN_REGION_SIZE / 2,
      width: MIN_REGION_SIZE,
      height: MIN_REGION_SIZE,
    },
  };
}

/**
 * Draws a measuring beaker whose scale starts at 0. Every value must lie on a tick.
 * @param {object} parameters
 * @param {number} parameters.max The value at the top tick.
 * @param {number} parameters.intervalCount Spaces from 0 to `max`, at most 20.
 * @param {number} parameters.labelInterval Spaces from one numbered tick to the next.
 * @param {string} parameters.unit Printed on the glass, such as "mL".
 * @param {number} [parameters.level] The liquid's level. The beaker is empty without it.
 * @param {number[]} [parameters.candidates] Up to 4 levels, at least `max` / 10 apart, lettered
 *   from the top. Each is a tap region whose id is its value, such as "1500".
 */
export function drawBeaker({ unit, level = 0, candidates = [], ...scale }) {
  const hasCandidates = candidates.length > 0;
  const layout = layOutBeaker(hasCandidates);
  const markers = sortBy(candidates, (value) => -value).map((value, index) =>
    createCandidate({ value, index }, scale, layout),
  );
  return createFigure({
    type: 'measurementScale',
    height: layout.bottom + (hasCandidates ? MIN_REGION_SIZE / 2 : 9),
    elements: [
      level > 0 && drawLiquid(layout.getY(findTick(scale, level)), layout),
      drawGlass(createTicks(scale), unit, layout),
      markers.map((marker) => marker.elements),
    ],
    altText: [
      `A measuring jar marked in ${unit}, ${describeScale(scale)}.`,
      level > 0 ? `The top of the liquid is ${describePosition(scale, level)}.` : 'It is empty.',
      ...markers.map((marker) => marker.description),
    ].join(' '),
    regions: markers.map((marker) => marker.region),
  });
}
