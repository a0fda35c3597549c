import { createRange } from '../../src/domain/collections.js';
import { formatCount } from '../../src/domain/numberFormat.js';
import { palette } from '../drawing/palette.js';
import { createLines, createPath, createRect } from '../drawing/svg.js';
import { createFigure, FIGURE_WIDTH, MIN_REGION_SIZE } from './parts/figure.js';
import { createGraphTitle, GRAPH_TITLE_HEIGHT } from './parts/graphTitle.js';
import { createLabel, measureLabel } from './parts/label.js';

export const MAX_SYMBOL_COUNT = 8;
const SYMBOL_SPACING = 25;
const LABEL_COLUMN_WIDTH = 80;
const FIRST_SYMBOL_X = LABEL_COLUMN_WIDTH + 16;
const KEY_HEIGHT = 34;

// Relative path data from a symbol's center. The left half runs from the top of the symmetry axis
// to its bottom, and the right half returns to the top.
const SYMBOLS = {
  circle: {
    fill: palette.orange,
    leftHalf: 'm0-10a10 10 0 0 0 0 20',
    rightHalf: 'a10 10 0 0 0 0-20',
  },
  star: {
    fill: palette.yellow,
    leftHalf: 'm0-11l-3 7-8 1 6 5-2 8 7-4',
    rightHalf: 'l7 4-2-8 6-5-8-1',
  },
  heart: {
    fill: palette.pink,
    leftHalf: 'm0-5c-7-10-19 3 0 14',
    rightHalf: 'c19-11 7-24 0-14',
  },
  tree: {
    fill: palette.green,
    leftHalf: 'm0-11l-7 9h3l-6 8h8v4h2',
    rightHalf: 'h2v-4h8l-6-8h3',
  },
  diamond: {
    fill: palette.blue,
    leftHalf: 'm0-11l-10 11 10 11',
    rightHalf: 'l10-11',
  },
};

/** Draws `symbolCount` symbols as one path, with the first one centered on `start`. */
function drawSymbols(symbol, symbolCount, start) {
  if (symbolCount > MAX_SYMBOL_COUNT || !Number.isInteger(symbolCount * 2)) {
    throw new RangeError(
      `symbolCount must be a multiple of 0.5 up to ${MAX_SYMBOL_COUNT}, received ${symbolCount}`,
    );
  }
  const { fill, leftHalf, rightHalf } = SYMBOLS[symbol];
  const outlines = createRange(Math.ceil(symbolCount)).map((index) => {
    const outline = index + 1 <= symbolCount ? leftHalf + rightHalf : leftHalf;
    return `M${start.x + index * SYMBOL_SPACING} ${start.y}${outline}z`;
  });
  return createPath(outlines.join(''), { fill, strokeWidth: 1.5 });
}

function drawRow({ label, value, isHidden }, box, { symbol, symbolValue }) {
  const start = { x: FIRST_SYMBOL_X, y: box.y + box.height / 2 };
  return [
    createLabel(label, { x: LABEL_COLUMN_WIDTH / 2, y: start.y }),
    isHidden
      ? createLabel('?', { ...start, fontSize: 18, color: palette.darkOrange })
      : drawSymbols(symbol, value / symbolValue, start),
  ];
}

function drawFrame(rowBoxes, bottom) {
  const [{ x, y: top, width }, ...lowerBoxes] = rowBoxes;
  const rowLines = lowerBoxes.map(({ y }) => [x, x + width].map((edgeX) => ({ x: edgeX, y })));
  const columnLine = [top, bottom].map((y) => ({ x: LABEL_COLUMN_WIDTH, y }));
  const frame = { x, y: top, width, height: bottom - top };
  return [
    createRect({
      ...frame,
      width: LABEL_COLUMN_WIDTH - x,
      fill: palette.lightTeal,
      stroke: 'none',
    }),
    createLines([...rowLines, columnLine], { strokeWidth: 1 }),
    createRect({ ...frame, strokeWidth: 1.5 }),
  ];
}

function drawKey(symbol, valueText, y) {
  const prefix = 'Key:';
  const suffix = `= ${valueText}`;
  const widthDifference = measureLabel(prefix).width - measureLabel(suffix).width;
  const x = Math.round((FIGURE_WIDTH + widthDifference) / 2);
  return [
    createLabel(prefix, { x: x - 17, y, anchor: 'end', color: palette.darkTeal }),
    drawSymbols(symbol, 1, { x, y }),
    createLabel(suffix, { x: x + 16, y, anchor: 'start' }),
  ];
}

function describeRow({ label, value, isHidden }, { symbol, symbolValue }) {
  if (isHidden) return `${label}: not drawn yet.`;
  const wholeSymbols = formatCount(Math.floor(value / symbolValue), symbol);
  return `${label}: ${wholeSymbols}${value % symbolValue === 0 ? '' : ` and half a ${symbol}`}.`;
}

/**
 * Draws a picture graph above its key. The alt text counts symbols, so it states no row's value.
 * @param {object} parameters
 * @param {string} parameters.title
 * @param {Array<{ label: string, value: number, isHidden?: boolean }>} parameters.rows At most 5,
 *   with labels of about 9 letters or fewer. A value takes up to 8 symbols, of which the last may
 *   be a half. A hidden row is a question mark.
 * @param {'circle' | 'star' | 'heart' | 'tree' | 'diamond'} parameters.symbol
 * @param {number} parameters.symbolValue The value of one whole symbol.
 * @param {string} parameters.unit The plural noun in the key, such as "cans".
 * @param {boolean} [parameters.isKeyHidden] Replaces the key's number with a question mark.
 * @param {boolean} [parameters.isTappable] Makes each row a region whose id is its label.
 */
export function drawPictureGraph(parameters) {
  const { title, rows, symbol, symbolValue, unit, isKeyHidden, isTappable } = parameters;
  const rowHeight = isTappable ? MIN_REGION_SIZE : 32;
  const rowRegions = rows.map(({ label }, index) => ({
    id: label,
    label: `${label} row`,
    x: 1,
    y: GRAPH_TITLE_HEIGHT + index * rowHeight,
    width: FIGURE_WIDTH - 2,
    height: rowHeight,
  }));
  const bottom = GRAPH_TITLE_HEIGHT + rows.length * rowHeight;
  const keyValueText = `${isKeyHidden ? '?' : symbolValue} ${unit}`;
  return createFigure({
    type: 'pictureGraph',
    height: bottom + KEY_HEIGHT,
    elements: [
      createGraphTitle(title),
      drawFrame(rowRegions, bottom),
      rows.map((row, index) => drawRow(row, rowRegions[index], parameters)),
      drawKey(symbol, keyValueText, bottom + 20),
    ],
    altText: [
      `Picture graph: ${title}.`,
      `Key: one ${symbol} stands for ${isKeyHidden ? `an unknown number of ${unit}` : keyValueText}.`,
      ...rows.map((row) => describeRow(row, parameters)),
    ].join(' '),
    regions: isTappable ? rowRegions : [],
  });
}
