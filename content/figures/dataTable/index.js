import { sumBy } from '../../../src/domain/collections.js';
import { getLetter } from '../../authoring/tapOptions.js';
import { palette } from '../../drawing/palette.js';
import { createLines, createRect } from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH, MIN_REGION_SIZE } from '../parts/figure.js';
import { describeCell, getColumnAnchor, layOutCell } from './cell.js';

const TABLE_LEFT = 1;
const TABLE_WIDTH = FIGURE_WIDTH - 2 * TABLE_LEFT;
const CELL_PADDING = 5;
const MIN_ROW_HEIGHT = 30;

/** Gives each column its longest word, then shares the rest among the columns that must wrap. */
function getColumnWidths(cellRows) {
  const measureColumns = (maxWidth) =>
    cellRows[0].map((_, index) => {
      const widths = cellRows.map((cells) => layOutCell(cells[index], maxWidth).width);
      return Math.ceil(Math.max(...widths)) + 2 * CELL_PADDING;
    });
  const fullWidths = measureColumns(Infinity);
  const equalWidth = TABLE_WIDTH / fullWidths.length;
  if (Math.max(...fullWidths) <= equalWidth) return fullWidths.map(() => equalWidth);
  const spareWidth = TABLE_WIDTH - sumBy(fullWidths);
  if (spareWidth >= 0) return fullWidths.map((width) => width + spareWidth / fullWidths.length);

  const minWidths = measureColumns(0);
  const minTableWidth = sumBy(minWidths);
  if (minTableWidth > TABLE_WIDTH) {
    throw new RangeError(`columns must fit in ${TABLE_WIDTH} pt, received ${minTableWidth} pt`);
  }
  const share = (TABLE_WIDTH - minTableWidth) / (sumBy(fullWidths) - minTableWidth);
  return minWidths.map((width, index) => width + (fullWidths[index] - width) * share);
}

function layOutColumns(headers, rows) {
  const widths = getColumnWidths([headers, ...rows]);
  return widths.map((width, index) => {
    const x = TABLE_LEFT + sumBy(widths.slice(0, index));
    const cells = rows.map((row) => row[index]);
    const layouts = [headers[index], ...cells].map((cell) =>
      layOutCell(cell, width - 2 * CELL_PADDING),
    );
    return { x, width, layouts, anchor: getColumnAnchor(cells) };
  });
}

/** Returns the box of the header row, then those of the other rows. */
function getRowBoxes(columns, { top, minBodyRowHeight }) {
  const heights = columns[0].layouts.map((_, index) =>
    Math.max(
      index === 0 ? MIN_ROW_HEIGHT : minBodyRowHeight,
      ...columns.map(({ layouts }) => Math.ceil(layouts[index].height) + 2 * CELL_PADDING + 2),
    ),
  );
  return heights.map((height, index) => ({
    x: TABLE_LEFT,
    y: top + sumBy(heights.slice(0, index)),
    width: TABLE_WIDTH,
    height,
  }));
}

function drawColumn({ x, width, layouts, anchor }, rowBoxes) {
  const centerX = x + width / 2;
  const halfWidth = Math.max(...layouts.slice(1).map((layout) => layout.width)) / 2;
  const anchorXs = { start: centerX - halfWidth, middle: centerX, end: centerX + halfWidth };
  return layouts.map((layout, index) => {
    const cellAnchor = index === 0 ? 'middle' : anchor;
    const y = rowBoxes[index].y + rowBoxes[index].height / 2;
    return layout.drawContent({ x: anchorXs[cellAnchor], y, anchor: cellAnchor });
  });
}

function getTopEdge({ x, y, width }) {
  return [
    { x, y },
    { x: x + width, y },
  ];
}

function drawGrid(columns, rowBoxes, hasTotalRow) {
  const [headerBox, ...bodyBoxes] = rowBoxes;
  const frame = { ...headerBox, height: sumBy(rowBoxes, (box) => box.height) };
  const columnEdges = columns.slice(1).map(({ x }) => [
    { x, y: frame.y },
    { x, y: frame.y + frame.height },
  ]);
  const fillBox = (box, fill) => box && createRect({ ...box, fill, stroke: 'none' });
  const totalBox = hasTotalRow && bodyBoxes.at(-1);
  return [
    fillBox(frame, palette.white),
    fillBox(headerBox, palette.lightBlue),
    fillBox(totalBox, palette.cream),
    createLines([...columnEdges, ...bodyBoxes.slice(1).map(getTopEdge)], {
      stroke: palette.mutedInk,
      strokeWidth: 0.75,
    }),
    createLines([bodyBoxes[0], totalBox].filter(Boolean).map(getTopEdge)),
    createRect({ ...frame, rx: 3 }),
  ];
}

function createRegions({ tapTarget, headers, rows, columns, bodyBoxes }) {
  if (tapTarget === 'row') {
    return bodyBoxes.map((box, index) => {
      const name = describeCell(rows[index][0]);
      return {
        id: getLetter(index),
        label: name.length > 1 ? `${name} row` : `Row ${name}`,
        ...box,
      };
    });
  }
  if (tapTarget === 'cell') {
    const cells = bodyBoxes.flatMap((box, rowIndex) =>
      columns.slice(1).map(({ x, width }, index) => {
        const label = `${describeCell(rows[rowIndex][0])}, ${headers[index + 1]}`;
        return { ...box, x, width, label };
      }),
    );
    return cells.map((cell, index) => ({ id: getLetter(index), ...cell }));
  }
  return [];
}

function describeRow(cells, headers) {
  const entries = cells.map((cell, index) =>
    [headers[index], describeCell(cell)].filter(Boolean).join(': '),
  );
  return `${entries.join('; ')}.`;
}

function describeTable({ title, headers, rows, hasTotalRow }) {
  // The first header names the categories, and the total row is not one of them.
  const sentences = rows.map((row, index) =>
    describeRow(row, hasTotalRow && index === rows.length - 1 ? headers.with(0, '') : headers),
  );
  return [title ? `Table: ${title}.` : 'Table.', ...sentences].join(' ');
}

/**
 * Draws a table of up to 4 columns. Text wraps, and fractions stack.
 * @param {object} parameters
 * @param {string} [parameters.title]
 * @param {string[]} parameters.headers One per column. '' leaves a header empty.
 * @param {Array<Array<string | number | { tally: number }>>} parameters.rows A number gets
 *   thousands commas. Pass money, times and decimals as text, and '?' or '□' for a hidden value.
 * @param {boolean} [parameters.hasTotalRow] Sets the last row apart with a heavy line.
 * @param {'row' | 'cell'} [parameters.tapTarget] Region ids are letters in reading order, so row
 *   `index` has the id `getLetter(index)`. `cell` skips the first column. A region's label names
 *   the row's first cell, which must be unique: add a column of letters if the rows have no names.
 */
export function drawDataTable({ title, headers, rows, hasTotalRow, tapTarget }) {
  const titleLayout = title && layOutCell(title, TABLE_WIDTH);
  const top = title ? Math.ceil(titleLayout.height) + 10 : 1;
  const columns = layOutColumns(headers, rows);
  const minBodyRowHeight = tapTarget ? MIN_REGION_SIZE : MIN_ROW_HEIGHT;
  const rowBoxes = getRowBoxes(columns, { top, minBodyRowHeight });
  return createFigure({
    type: 'dataTable',
    height: top + sumBy(rowBoxes, (box) => box.height) + 1,
    elements: [
      title && titleLayout.drawContent({ x: FIGURE_WIDTH / 2, y: top / 2 - 2 }),
      drawGrid(columns, rowBoxes, hasTotalRow),
      columns.map((column) => drawColumn(column, rowBoxes)),
    ],
    altText: describeTable({ title, headers, rows, hasTotalRow }),
    regions: createRegions({ tapTarget, headers, rows, columns, bodyBoxes: rowBoxes.slice(1) }),
  });
}
