import { palette } from '../../drawing/palette.js';
import { createCircle, createLine } from '../../drawing/svg.js';
import { createFigure } from '../parts/figure.js';
import { createLabel } from '../parts/label.js';
import { createArrowhead } from '../parts/marks.js';
import { CHART_INSET, drawChartFrame, getPlace, layOutChart, PLACES } from './chartFrame.js';

const ROW_HEIGHT = 46;
const SHIFTED_ROW_HEIGHT = 56;
const DIGIT_FONT_SIZE = 24;
const HIGHLIGHT_RADIUS = 16;

/** Returns a Map from each place value of `value` to the character in that place. */
function getDigitsByPlaceValue(value) {
  const [wholeDigits, decimalDigits = ''] = String(value).replaceAll(',', '').split('.');
  const firstIndex = PLACES.indexOf(getPlace(1)) + 1 - wholeDigits.length;
  const digits = [...wholeDigits, ...decimalDigits];
  return new Map(digits.map((digit, index) => [PLACES[firstIndex + index].placeValue, digit]));
}

function drawSeparator(column, { digits, y }) {
  const edgeX = column.x + column.width;
  if (column.placeValue === 1 && digits.has(0.1)) {
    return createCircle({ cx: edgeX, cy: y + 7, r: 5, fill: palette.ink, stroke: palette.white });
  }
  const endsPeriod = column.placeValue === 1000 || column.placeValue === 1_000_000;
  return endsPeriod && createLabel(',', { x: edgeX - 5, y: y + 2, fontSize: DIGIT_FONT_SIZE });
}

function drawShiftArrow(column, targetColumn, y) {
  const direction = Math.sign(targetColumn.x - column.x);
  const tail = { x: column.centerX + direction * 11, y: y + 13 };
  const tip = { x: targetColumn.centerX - direction * 12, y: y + SHIFTED_ROW_HEIGHT - 14 };
  return [
    createLine([tail, tip], { stroke: palette.darkOrange }),
    createArrowhead(tail, tip, { color: palette.darkOrange }),
  ];
}

function drawShiftArrows(columns, rows, shiftDirection) {
  const indexOffset = shiftDirection === 'left' ? -1 : 1;
  return rows.slice(0, -1).map(({ digits, y }) =>
    columns.map((column, index) => {
      const targetColumn = columns[index + indexOffset];
      return (
        targetColumn && digits.has(column.placeValue) && drawShiftArrow(column, targetColumn, y)
      );
    }),
  );
}

function drawCell(column, row) {
  const { placeValue, centerX } = column;
  const digit = row.digits.get(placeValue);
  return [
    row.highlightedPlaceValues.includes(placeValue) &&
      createCircle({ cx: centerX, cy: row.y, r: HIGHLIGHT_RADIUS, fill: palette.yellow }),
    digit && createLabel(digit, { x: centerX, y: row.y, fontSize: DIGIT_FONT_SIZE }),
    digit && drawSeparator(column, row),
  ];
}

function getColumnLabel(column, header) {
  return header === 'letters' ? `Column ${column.letter}` : `${column.name} column`;
}

function describeRow({ digits, highlightedPlaceValues }, { columns, header }) {
  const cells = columns.map((column) => {
    const suffix = highlightedPlaceValues.includes(column.placeValue) ? ', circled' : '';
    return `${getColumnLabel(column, header)}: ${digits.get(column.placeValue) ?? 'empty'}${suffix}.`;
  });
  return cells.join(' ');
}

/**
 * Draws numbers as digits in a place value chart.
 * @param {object} parameters
 * @param {Array<number | string>} parameters.values One row each, up to 1,000,000 and down to
 *   hundredths. A string keeps trailing zeros ("0.40") and may hide digits ("4□2"). "" is an empty row.
 * @param {'names' | 'periods' | 'letters'} [parameters.header] `names` names each place. `periods`
 *   names only the groups "Thousands" and "Ones", and needs 5 or 6 columns. `letters` shows A, B, C,
 *   for questions whose answer a place name would reveal.
 * @param {Array<{ placeValue: number }>} [parameters.highlights] Places to circle in every row.
 * @param {'left' | 'right'} [parameters.shiftDirection] Draws an arrow from each digit to the adjacent
 *   column of the next row, for multiplying or dividing by 10.
 * @param {boolean} [parameters.isTappable] Makes each of at most 6 columns a region. Its id is the
 *   place value ("1000", "0.1"), and its label is "Thousands column" or, with letters, "Column C".
 */
export function drawPlaceValueChart({
  values,
  header = 'names',
  highlights = [],
  shiftDirection,
  isTappable = false,
}) {
  const digitMaps = values.map(getDigitsByPlaceValue);
  const places = PLACES.filter(({ placeValue }) =>
    digitMaps.some((digits) => digits.has(placeValue)),
  );
  const layout = layOutChart(places, header);
  const rowHeight = shiftDirection ? SHIFTED_ROW_HEIGHT : ROW_HEIGHT;
  const rows = digitMaps.map((digits, index) => ({
    digits,
    y: layout.bodyY + (index + 0.5) * rowHeight,
    highlightedPlaceValues: highlights.map((highlight) => highlight.placeValue),
  }));
  const rowBottomYs = rows.map((row) => row.y + rowHeight / 2);
  const regions = layout.columns.map((column) => ({
    ...column,
    id: column.placeValue,
    label: getColumnLabel(column, header),
    y: CHART_INSET,
    height: rowBottomYs.at(-1) - CHART_INSET,
  }));
  return createFigure({
    type: 'placeValueChart',
    height: rowBottomYs.at(-1) + CHART_INSET,
    elements: [
      drawChartFrame(layout, rowBottomYs),
      rows.map((row) => layout.columns.map((column) => drawCell(column, row))),
      shiftDirection && drawShiftArrows(layout.columns, rows, shiftDirection),
    ],
    altText: `A place value chart. ${rows.map((row) => describeRow(row, layout)).join(' Next row. ')}`,
    regions: isTappable ? regions : [],
  });
}
