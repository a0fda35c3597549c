import { palette } from '../../drawing/palette.js';
import { createPolygon } from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH, MIN_REGION_SIZE } from '../parts/figure.js';
import { measureLabel } from '../parts/label.js';
import { drawScale } from './axis.js';
import { describeScale } from './description.js';
import { resolveScale } from './scale.js';

const TOP_Y = 1;
const MIN_MARGIN = 15;
const LINE_GAP = 8;
const ZOOM_GAP = 24;
// The share of an open number line that its jumps divide equally, so that a short one fits its label.
const EQUAL_SPACING_SHARE = 0.5;

/** Returns the margin that keeps a label, or a tap region, at one end of the axis in the figure. */
function getMargin(scales, tickIndex) {
  const marks = scales.flatMap((scale) => [scale.ticks.at(tickIndex), ...scale.points]);
  const labelWidths = marks.map(({ label = '' }) => measureLabel(label).width);
  const regionWidth = scales.some((scale) => scale.candidateValues.length > 0)
    ? MIN_REGION_SIZE
    : 0;
  return Math.max(2 * MIN_MARGIN, regionWidth, ...labelWidths) / 2;
}

function createXMapper({ min, max }, scales) {
  const startX = getMargin(scales, 0);
  const axisLength = FIGURE_WIDTH - startX - getMargin(scales, -1);
  return (value) => startX + ((value - min) / (max - min)) * axisLength;
}

function drawZoomBeam(primary, secondary) {
  const { min, max } = secondary.scale;
  const corners = [
    { x: primary.getX(min), y: primary.axisY },
    { x: primary.getX(max), y: primary.axisY },
    { x: secondary.getX(max), y: secondary.axisY },
    { x: secondary.getX(min), y: secondary.axisY },
  ];
  return createPolygon(corners, { fill: palette.lightTeal, stroke: 'none' });
}

/**
 * Draws a number line to scale. Every value is a plain number: `3 / 4` for a fraction, and minutes
 * after midnight for a time. A line holds about 13 fraction labels or 9 mixed-number labels.
 * @param {object} parameters
 * @param {number} [parameters.min] Defaults to 0.
 * @param {number} parameters.max
 * @param {number} parameters.intervalCount The number of equal spaces from `min` to `max`.
 * @param {'whole' | 'decimal' | 'fraction' | 'improper' | 'mixed' | 'time'} [parameters.labelFormat]
 *   `fraction` gives 3/4, 1, 5/4; `improper` gives 3/4, 4/4, 5/4; `mixed` gives 3/4, 1, 1 1/4.
 * @param {number} [parameters.denominator] Defaults to the number of spaces in one whole.
 * @param {Array<number | { value: number, label: string }>} [parameters.labeledTicks] Defaults to
 *   every tick. An object sets its own text, such as "?". A value between ticks gets its own tick.
 * @param {string} [parameters.title] A heading for the line, such as "Meters".
 * @param {Array<{ value: number, label?: string }>} [parameters.points] Dots, labeled above the line.
 * @param {Array<{ from: number, to: number, label?: string }>} [parameters.jumps] Arrows, either way.
 * @param {number[]} [parameters.candidateValues] Ascending values, drawn as lettered points. Each is a
 *   region (id "A", label "Point A"). Keep them at least a fifth of the line apart.
 * @param {object} [parameters.secondaryScale] A second line below the first, with aligned ends. It
 *   takes all the parameters above, and inherits none. With `isZoomed: true`, it is shown as a close-up
 *   of the first line from its own `min` to its own `max`. Only one line may have `candidateValues`.
 */
export function drawNumberLine({ secondaryScale, ...primaryScale }) {
  const scales = [primaryScale, secondaryScale].filter(Boolean).map(resolveScale);
  const isZoomed = secondaryScale?.isZoomed;
  const gap = isZoomed ? ZOOM_GAP : LINE_GAP;
  const lines = [];
  for (const scale of scales) {
    const getX = createXMapper(scale, scales);
    const topY = lines.length === 0 ? TOP_Y : lines[0].bottomY + gap;
    lines.push({ scale, getX, ...drawScale(scale, { getX, topY }) });
  }
  const relation = isZoomed ? 'a close-up of one part of it' : 'a second line, with matching ends';
  return createFigure({
    type: 'numberLine',
    height: lines.at(-1).bottomY + 1,
    elements: [isZoomed && drawZoomBeam(...lines), lines.map((line) => line.elements)],
    altText: scales.map(describeScale).join(` Below it is ${relation}. `),
    regions: lines.flatMap((line) => line.regions),
  });
}

/** Returns the position of each stop, from 0 to 1. */
function getStopPositions(stops) {
  const span = stops.at(-1).value - stops[0].value;
  return stops.map(({ value }, index) => {
    const equalPosition = index / (stops.length - 1);
    const scaledPosition = (value - stops[0].value) / span;
    return EQUAL_SPACING_SHARE * equalPosition + (1 - EQUAL_SPACING_SHARE) * scaledPosition;
  });
}

/**
 * Draws an open number line, on which a greater jump is longer, though not in proportion. Use it to
 * count on or back in jumps of very different sizes, as with elapsed time or change.
 * @param {object} parameters
 * @param {Array<{ value: number, label: string }>} parameters.stops 2 to 4, ascending by `value`.
 * @param {(size: number) => string} parameters.formatJump Labels the gap between two stops.
 * @param {boolean} [parameters.isBackward] Points the jumps to the left.
 */
export function drawOpenNumberLine({ stops, formatJump, isBackward = false }) {
  const positions = getStopPositions(stops);
  const jumps = stops.slice(1).map((stop, index) => {
    const [left, right] = positions.slice(index);
    const label = formatJump(stop.value - stops[index].value);
    return isBackward ? { from: right, to: left, label } : { from: left, to: right, label };
  });
  return drawNumberLine({
    max: 1,
    intervalCount: 1,
    labeledTicks: stops.map(({ label }, index) => ({ value: positions[index], label })),
    jumps: isBackward ? jumps.toReversed() : jumps,
  });
}
