import { createRange } from '../../src/domain/collections.js';
import { formatCount } from '../../src/domain/numberFormat.js';
import { formatMixedNumber } from '../authoring/quantityFormat.js';
import { getLetter } from '../authoring/tapOptions.js';
import { palette } from '../drawing/palette.js';
import { createLines, createPath, createRect } from '../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from './parts/figure.js';
import { createGraphTitle, GRAPH_TITLE_HEIGHT } from './parts/graphTitle.js';
import { createLabel } from './parts/label.js';
import { createArrowhead } from './parts/marks.js';

// Nine ticks then line up with those of a ruler that has eight spaces.
const SIDE_MARGIN = 2.25;
const MARK_SPACING = 18;

function createColumns({ denominator, startNumerator = 0, frequencies, ...options }) {
  const width = (FIGURE_WIDTH - 2 * SIDE_MARGIN) / frequencies.length;
  const numerators = frequencies.map((_, index) => startNumerator + index);
  const unnamedNumerators = numerators.filter(
    (numerator) => options.hasWholeLabelsOnly && numerator % denominator !== 0,
  );
  const getLabel = (numerator) => {
    if (numerator === options.unknownNumerator) return '?';
    if (!unnamedNumerators.includes(numerator)) return formatMixedNumber(numerator, denominator);
    return options.isTappable ? getLetter(unnamedNumerators.indexOf(numerator)) : '';
  };
  return numerators.map((numerator, index) => ({
    numerator,
    frequency: frequencies[index],
    label: getLabel(numerator),
    isHighlighted: options.highlightedNumerators?.includes(numerator) ?? false,
    x: SIDE_MARGIN + (index + 0.5) * width,
    width,
  }));
}

function drawAxis(columns, y) {
  const [start, end] = [2, FIGURE_WIDTH - 2].map((x) => ({ x, y }));
  const tickLines = columns.map(({ x }) => [
    { x, y: y - 5 },
    { x, y: y + 5 },
  ]);
  return [
    createLines([[start, end], ...tickLines]),
    createArrowhead(start, end),
    createArrowhead(end, start),
  ];
}

function drawHighlight({ x, frequency }, axisY) {
  const height = frequency * MARK_SPACING + 4;
  const box = { x: x - 13, y: axisY - 7 - height, width: 26, height };
  return createRect({ ...box, rx: 8, fill: palette.lightYellow, stroke: palette.darkOrange });
}

function drawMarks(columns, axisY) {
  const marks = columns.flatMap(({ x, frequency }) =>
    createRange(frequency).map(
      (index) => `M${x - 5} ${axisY - 13 - index * MARK_SPACING}l10-10m-10 0l10 10`,
    ),
  );
  return createPath(marks.join(''), { stroke: palette.darkTeal, strokeWidth: 2.5 });
}

function describeColumn({ label, frequency, isHighlighted }) {
  const name = label === '?' ? 'Question mark' : label || 'No label';
  const marks = frequency === 0 ? 'no X' : formatCount(frequency, 'X', 'X marks');
  return `${name}: ${marks}${isHighlighted ? ', circled' : ''}.`;
}

/**
 * Draws a line plot. A tick is identified by its numerator: 6 is 1 2/4 when `denominator` is 4.
 * @param {object} parameters
 * @param {string} parameters.title
 * @param {string} parameters.axisTitle Names the measure and unit, such as "Length (inches)".
 * @param {2 | 4 | 8} parameters.denominator
 * @param {number} [parameters.startNumerator] The first tick. Defaults to 0.
 * @param {number[]} parameters.frequencies The count of X marks at each tick, for up to 9 ticks.
 * @param {boolean} [parameters.hasWholeLabelsOnly] Leaves the ticks between wholes unnamed.
 * @param {number} [parameters.unknownNumerator] A tick to label with a question mark.
 * @param {number[]} [parameters.highlightedNumerators] Ticks whose stacks are circled.
 * @param {boolean} [parameters.isTappable] For up to 6 ticks. Makes each column a region whose id
 *   is its numerator, and letters the unnamed ticks.
 */
export function drawLinePlot(parameters) {
  const { title, axisTitle, frequencies, isTappable } = parameters;
  const columns = createColumns(parameters);
  const axisY = GRAPH_TITLE_HEIGHT + Math.max(...frequencies) * MARK_SPACING + 12;
  const regions = columns.map(({ numerator, label, x, width }) => ({
    id: numerator,
    label: `Column at ${label}`,
    x: x - width / 2,
    y: GRAPH_TITLE_HEIGHT,
    width,
    height: axisY + 42 - GRAPH_TITLE_HEIGHT,
  }));
  return createFigure({
    type: 'linePlot',
    height: axisY + 62,
    elements: [
      createGraphTitle(title),
      columns.map((column) => column.isHighlighted && drawHighlight(column, axisY)),
      drawAxis(columns, axisY),
      drawMarks(columns, axisY),
      columns.map(({ label, x }) => label && createLabel(label, { x, y: axisY + 24 })),
      createLabel(axisTitle, { x: FIGURE_WIDTH / 2, y: axisY + 52, color: palette.darkTeal }),
    ],
    altText: [
      `Line plot: ${title}. ${axisTitle}. Equally spaced tick marks, from left to right.`,
      ...columns.map(describeColumn),
    ].join(' '),
    regions: isTappable ? regions : [],
  });
}
