import { createRange } from '../../src/domain/collections.js';
import { formatCount, formatNumber } from '../../src/domain/numberFormat.js';
import { palette } from '../drawing/palette.js';
import { createGroup, createLine, createLines, createRect } from '../drawing/svg.js';
import { createFigure, FIGURE_WIDTH, MIN_REGION_SIZE } from './parts/figure.js';
import { createGraphTitle, GRAPH_TITLE_HEIGHT } from './parts/graphTitle.js';
import { createLabel, measureLabel } from './parts/label.js';

const LABEL_GAP = 7;
const LABEL_ROW_HEIGHT = 24;
const MIN_PLOT_HEIGHT = 120;
const MIN_STEP_HEIGHT = 18;
const BAR_TO_BAND_RATIO = 0.6;

function measureWidestLabel(texts) {
  return Math.ceil(Math.max(...texts.map((text) => measureLabel(text).width)));
}

// A layout positions every part of the graph for one orientation. Distances along the value axis
// are given to it in grid steps.

function layOutVerticalGraph({ bars, stepCount, scaleLabels }) {
  const left = measureWidestLabel(scaleLabels.map(({ text }) => text)) + LABEL_GAP + 1;
  const right = FIGURE_WIDTH - 1;
  const top = GRAPH_TITLE_HEIGHT + LABEL_ROW_HEIGHT;
  const stepHeight = Math.max(MIN_STEP_HEIGHT, Math.round(MIN_PLOT_HEIGHT / stepCount));
  const bottom = top + stepCount * stepHeight;
  const height = bottom + LABEL_ROW_HEIGHT;
  const bandWidth = Math.floor((right - left) / bars.length);
  const barWidth = Math.round(bandWidth * BAR_TO_BAND_RATIO);
  const getX = (index) => left + (index + 0.5) * bandWidth;
  const getY = (steps) => bottom - steps * stepHeight;
  return {
    plot: { left, right, top, bottom },
    height,
    axisTitlePosition: { x: 1, y: GRAPH_TITLE_HEIGHT + 5, anchor: 'start' },
    getGridLine: (steps) => [left, right].map((x) => ({ x, y: getY(steps) })),
    getScalePosition: (steps) => ({ x: left - LABEL_GAP, y: getY(steps), anchor: 'end' }),
    getCategoryPosition: (index) => ({ x: getX(index), y: bottom + 13 }),
    getUnknownPosition: (index) => ({ x: getX(index), y: getY(0.5) }),
    getBand: (index) => ({
      x: left + index * bandWidth,
      y: top,
      width: bandWidth,
      height: height - top,
    }),
    getBarBox: (index, steps) => ({
      x: getX(index) - barWidth / 2,
      y: getY(steps),
      width: barWidth,
      height: steps * stepHeight,
    }),
  };
}

function layOutHorizontalGraph({ bars, stepCount, scaleLabels, isTappable }) {
  const left = measureWidestLabel(bars.map((bar) => bar.label)) + 2 * LABEL_GAP;
  const rightMargin = measureLabel(scaleLabels.at(-1).text).width / 2 + 1;
  const stepWidth = Math.floor((FIGURE_WIDTH - rightMargin - left) / stepCount);
  const right = left + stepCount * stepWidth;
  const bandHeight = isTappable ? MIN_REGION_SIZE : 30;
  const barHeight = Math.round(bandHeight * BAR_TO_BAND_RATIO);
  const top = GRAPH_TITLE_HEIGHT;
  const bottom = top + bars.length * bandHeight;
  const getX = (steps) => left + steps * stepWidth;
  const getY = (index) => top + (index + 0.5) * bandHeight;
  return {
    plot: { left, right, top, bottom },
    height: bottom + 42,
    axisTitlePosition: { x: (left + right) / 2, y: bottom + 32 },
    getGridLine: (steps) => [top, bottom].map((y) => ({ x: getX(steps), y })),
    getScalePosition: (steps) => ({ x: getX(steps), y: bottom + 13 }),
    getCategoryPosition: (index) => ({ x: left - LABEL_GAP, y: getY(index), anchor: 'end' }),
    getUnknownPosition: (index) => ({ x: getX(0.5), y: getY(index) }),
    getBand: (index) => ({
      x: 0,
      y: top + index * bandHeight,
      width: FIGURE_WIDTH,
      height: bandHeight,
    }),
    getBarBox: (index, steps) => ({
      x: left,
      y: getY(index) - barHeight / 2,
      width: steps * stepWidth,
      height: barHeight,
    }),
  };
}

const LAYOUTS = { vertical: layOutVerticalGraph, horizontal: layOutHorizontalGraph };

function drawAxes({ left, right, top, bottom }) {
  return createLine([
    { x: left, y: top },
    { x: left, y: bottom },
    { x: right, y: bottom },
  ]);
}

function drawBars(bars, scaleStep, layout) {
  const elements = bars.map(({ value, isHidden }, index) =>
    isHidden
      ? createLabel('?', { ...layout.getUnknownPosition(index), color: palette.darkOrange })
      : createRect(layout.getBarBox(index, value / scaleStep)),
  );
  return createGroup(elements, { fill: palette.teal, strokeWidth: 1.5 });
}

function describeBar({ label, value, isHidden }, scaleStep) {
  if (isHidden) return `${label}: no bar yet.`;
  const wholeSteps = formatCount(Math.floor(value / scaleStep), 'step');
  return `${label}: ${wholeSteps}${value % scaleStep === 0 ? '' : ' and half a step'}.`;
}

function describeScale(scaleLabels, labelInterval) {
  const spacing = labelInterval === 1 ? 'every step' : `every ${labelInterval} steps`;
  return `The scale has a number ${spacing}: ${scaleLabels.map(({ text }) => text).join('; ')}.`;
}

function assertReadableValues(bars, { scaleStep, axisMax }) {
  const invalidBar = bars.find(({ value }) => value > axisMax || value % (scaleStep / 2) !== 0);
  if (invalidBar) {
    throw new RangeError(
      `bar value must be a multiple of ${scaleStep / 2} up to ${axisMax}, received ${invalidBar.value}`,
    );
  }
}

/**
 * Draws a scaled bar graph. The alt text gives each bar in grid steps, so it states no value.
 * @param {object} parameters
 * @param {string} parameters.title
 * @param {string} parameters.axisTitle Says what the scale counts, such as "Votes".
 * @param {Array<{ label: string, value: number, isHidden?: boolean }>} parameters.bars At most 5.
 *   A value ends on a grid line or halfway between two. A hidden bar is a question mark.
 * @param {number} parameters.scaleStep The value of one grid step.
 * @param {number} parameters.axisMax A multiple of `scaleStep`.
 * @param {number} [parameters.labelInterval] Grid steps from one scale number to the next.
 * @param {'vertical' | 'horizontal'} [parameters.orientation] Labels longer than about 7 letters
 *   need `horizontal`, and scales in thousands need `vertical`.
 * @param {boolean} [parameters.isTappable] Makes each bar's band a region whose id is its label.
 */
export function drawBarGraph(parameters) {
  const { title, axisTitle, bars, scaleStep, axisMax } = parameters;
  const { labelInterval = 1, orientation = 'vertical', isTappable = false } = parameters;
  assertReadableValues(bars, { scaleStep, axisMax });
  const stepCount = axisMax / scaleStep;
  const gridSteps = createRange(stepCount + 1);
  const scaleLabels = gridSteps
    .filter((steps) => steps % labelInterval === 0)
    .map((steps) => ({ steps, text: formatNumber(steps * scaleStep) }));
  const layout = LAYOUTS[orientation]({ bars, stepCount, scaleLabels, isTappable });
  const gridLines = gridSteps.slice(1).map(layout.getGridLine);
  const regions = bars.map(({ label }, index) => ({
    id: label,
    label: `${label} bar`,
    ...layout.getBand(index),
  }));
  return createFigure({
    type: 'barGraph',
    height: layout.height,
    elements: [
      createGraphTitle(title),
      createLabel(axisTitle, { ...layout.axisTitlePosition, color: palette.darkTeal }),
      createLines(gridLines, { stroke: palette.mutedInk, strokeWidth: 0.6 }),
      scaleLabels.map(({ steps, text }) => createLabel(text, layout.getScalePosition(steps))),
      bars.map(({ label }, index) => createLabel(label, layout.getCategoryPosition(index))),
      drawBars(bars, scaleStep, layout),
      drawAxes(layout.plot),
    ],
    altText: [
      `Bar graph: ${title}. ${axisTitle}.`,
      describeScale(scaleLabels, labelInterval),
      ...bars.map((bar) => describeBar(bar, scaleStep)),
    ].join(' '),
    regions: isTappable ? regions : [],
  });
}
