import { sumBy } from '../../src/domain/collections.js';
import { getExpandedAddends } from '../authoring/placeValue.js';
import { getLetter } from '../authoring/tapOptions.js';
import { palette } from '../drawing/palette.js';
import { createRect } from '../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from './parts/figure.js';
import { createLabel } from './parts/label.js';
import { formatLabelText } from './parts/labelText.js';

const MODEL_LEFT = 30;
const MODEL_TOP = 24;
const MARGIN = 2;
const FONT_SIZE = 16;
const ROW_HEIGHTS = [64, 48];
const CELL_FILLS = [
  palette.lightOrange,
  palette.lightBlue,
  palette.lightGreen,
  palette.lightYellow,
];

/** Counts the different parts before `index`, so that equal parts get equal sizes. */
function getSizeRank(parts, index) {
  return [...new Set(parts)].indexOf(parts[index]);
}

/** Cells narrow from left to right, as the places do. True scale would leave the ones no room. */
function layOutColumns(columnParts) {
  const weights = columnParts.map((_, index) => 1.2 ** -getSizeRank(columnParts, index));
  const scale = (FIGURE_WIDTH - MARGIN - MODEL_LEFT) / sumBy(weights);
  const getEdgeX = (index) => Math.round(MODEL_LEFT + scale * sumBy(weights.slice(0, index)));
  return columnParts.map((part, index) => ({
    part,
    x: getEdgeX(index),
    width: getEdgeX(index + 1) - getEdgeX(index),
  }));
}

function layOutRows(rowParts) {
  return rowParts.map((part, index) => ({
    part,
    y: MODEL_TOP + index * ROW_HEIGHTS[0],
    height: ROW_HEIGHTS[getSizeRank(rowParts, index)],
  }));
}

function layOutCells({ rows, columns, cellLabels, tapTarget }) {
  return rows.flatMap((row, rowIndex) =>
    columns.map((column, columnIndex) => ({
      box: { x: column.x, y: row.y, width: column.width, height: row.height },
      sides: `${formatLabelText(row.part)} by ${formatLabelText(column.part)}`,
      label: formatLabelText(cellLabels?.[rowIndex][columnIndex] ?? row.part * column.part),
      letter: tapTarget && getLetter(rowIndex * columns.length + columnIndex),
    })),
  );
}

function drawSideLabels(rows, columns) {
  const drawText = (text, x, y) =>
    createLabel(formatLabelText(text), { x, y, fontSize: FONT_SIZE, color: palette.darkBlue });
  const sideX = MODEL_LEFT / 2 - 1;
  const topY = MODEL_TOP / 2 - 1;
  return [
    columns.map(({ part, x, width }, index) => [
      index > 0 && drawText('+', x, topY),
      drawText(part, x + width / 2, topY),
    ]),
    rows.map(({ part, y, height }, index) => [
      index > 0 && drawText('+', sideX, y),
      drawText(part, sideX, y + height / 2),
    ]),
  ];
}

function drawCell({ box, label, letter }, index) {
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  return [
    createRect({ ...box, fill: CELL_FILLS[index % CELL_FILLS.length] }),
    label && createLabel(label, { ...center, fontSize: FONT_SIZE }),
    letter && createLabel(letter, { x: box.x + 11, y: box.y + 12, color: palette.mutedInk }),
  ];
}

function describeSides(rowParts, columnParts) {
  const formatSide = (parts) => parts.map((part) => formatLabelText(part)).join(' + ');
  return `The left side is ${formatSide(rowParts)} and the top is ${formatSide(columnParts)}.`;
}

function describeCell({ sides, label, letter }) {
  const contents = label ? ` and shows ${label}` : '';
  return `${letter ? `Box ${letter}` : 'One box'} is ${sides}${contents}.`;
}

/**
 * Draws a rectangle split by place value, for a multiplication or a division. It is not to scale.
 * @param {object} parameters
 * @param {Array<number | string>} parameters.rowParts 1 or 2 parts down the left side, below 100.
 * @param {Array<number | string>} parameters.columnParts 1 to 4 parts along the top, greatest
 *   first. A part such as '?' needs a label for its cells.
 * @param {Array<Array<number | string | null>>} [parameters.cellLabels] One list per row. A cell
 *   shows its product by default and for null. Pass '' for nothing, '?' or a wrong value.
 * @param {'cell'} [parameters.tapTarget] Letters the cells in reading order. The region ids are
 *   the letters.
 */
export function drawAreaModel({ rowParts, columnParts, cellLabels, tapTarget }) {
  const rows = layOutRows(rowParts);
  const columns = layOutColumns(columnParts);
  const cells = layOutCells({ rows, columns, cellLabels, tapTarget });
  return createFigure({
    type: 'areaModel',
    height: rows.at(-1).y + rows.at(-1).height + MARGIN,
    elements: [cells.map(drawCell), drawSideLabels(rows, columns)],
    altText: `Area model. ${describeSides(rowParts, columnParts)} ${cells.map(describeCell).join(' ')}`,
    regions: cells
      .filter((cell) => cell.letter)
      .map(({ letter, box }) => ({ id: letter, label: `Box ${letter}`, ...box })),
  });
}

/** Splits both factors by place. `parameters` are passed on to `drawAreaModel`. */
export function drawProductModel([rowFactor, columnFactor], parameters) {
  return drawAreaModel({
    rowParts: getExpandedAddends(rowFactor),
    columnParts: getExpandedAddends(columnFactor),
    ...parameters,
  });
}
