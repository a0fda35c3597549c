import { createRange, sumBy } from '../../src/domain/collections.js';
import { formatCount } from '../../src/domain/numberFormat.js';
import { palette } from '../drawing/palette.js';
import { createGroup, createLines, createRect } from '../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from './parts/figure.js';
import { createLabel, measureLabel } from './parts/label.js';
import { createHatching } from './parts/marks.js';
import { createPanelFigure } from './parts/panels.js';

const COLUMN_COUNT = 10;
const SIDE_LENGTH_BY_GRID_COUNT = { 1: 140, 2: 120, 3: 86 };
const PANEL_SIDE_LENGTH = 100;
const MAX_GRID_GAP = 24;
const LABEL_FONT_SIZE = 16;

/** Returns the boxes that cover the parts from `startIndex` up to, but excluding, `endIndex`. */
function getPartBoxes({ partCount, startIndex, endIndex }, square) {
  const rowCount = partCount / COLUMN_COUNT;
  const partWidth = square.width / COLUMN_COUNT;
  const partHeight = square.height / rowCount;
  const boxes = [];
  let partIndex = startIndex;
  while (partIndex < endIndex) {
    const rowIndex = partIndex % rowCount;
    const remainingCount = endIndex - partIndex;
    const rowSpan = Math.min(rowCount - rowIndex, remainingCount);
    const columnSpan = rowSpan === rowCount ? Math.floor(remainingCount / rowCount) : 1;
    boxes.push({
      x: square.x + Math.floor(partIndex / rowCount) * partWidth,
      y: square.y + rowIndex * partHeight,
      width: columnSpan * partWidth,
      height: rowSpan * partHeight,
    });
    partIndex += rowSpan * columnSpan;
  }
  return boxes;
}

function drawPartLines(partCount, { x, y, width, height }) {
  const offsets = createRange(COLUMN_COUNT)
    .slice(1)
    .map((index) => (index * width) / COLUMN_COUNT);
  const columnLines = offsets.map((offset) => [
    { x: x + offset, y },
    { x: x + offset, y: y + height },
  ]);
  const rowLines = offsets.map((offset) => [
    { x, y: y + offset },
    { x: x + width, y: y + offset },
  ]);
  const lines = partCount === COLUMN_COUNT ? columnLines : [...columnLines, ...rowLines];
  return createLines(lines, { strokeWidth: 0.75 });
}

function drawGrid({ partCount, shadedCount, hatchedCount = 0 }, square) {
  const endIndex = shadedCount + hatchedCount;
  if (endIndex > partCount) {
    throw new RangeError(
      `shadedCount + hatchedCount must be at most ${partCount}, received ${endIndex}`,
    );
  }
  const shadedBoxes = getPartBoxes({ partCount, startIndex: 0, endIndex: shadedCount }, square);
  const hatchedBoxes = getPartBoxes({ partCount, startIndex: shadedCount, endIndex }, square);
  return [
    createGroup(
      [
        shadedBoxes.map((box) => createRect({ ...box, fill: palette.purple })),
        hatchedBoxes.map((box) => [
          createRect({ ...box, fill: palette.lightOrange }),
          createHatching(box),
        ]),
      ],
      { stroke: 'none' },
    ),
    drawPartLines(partCount, square),
    createRect(square),
  ];
}

function describeParts(count, partCount) {
  if (partCount === COLUMN_COUNT) return formatCount(count, 'column');
  const columns = formatCount(Math.floor(count / 10), 'full column');
  const squares = formatCount(count % 10, 'small square');
  if (count < 10) return squares;
  return count % 10 === 0 ? columns : `${columns} and ${squares}`;
}

function describeGrid({ partCount, shadedCount, hatchedCount = 0, scale = 1 }) {
  const parts = partCount === COLUMN_COUNT ? '10 equal columns' : '10 columns of 10 small squares';
  const hatching =
    hatchedCount > 0 ? `, then ${describeParts(hatchedCount, partCount)} striped` : '';
  const shape = scale < 1 ? 'a smaller square' : 'a square';
  return `${shape} cut into ${parts}, with ${describeParts(shadedCount, partCount)} shaded${hatching}`;
}

/** Centers the grids in a row, with their bottom edges aligned. */
function layOutSquares(grids) {
  const fullSideLength = SIDE_LENGTH_BY_GRID_COUNT[grids.length];
  const sideLengths = grids.map(({ scale = 1 }) => fullSideLength * scale);
  const freeWidth = FIGURE_WIDTH - sumBy(sideLengths);
  const gap = Math.min(MAX_GRID_GAP, freeWidth / grids.length);
  const left = (freeWidth - gap * (grids.length - 1)) / 2;
  return sideLengths.map((sideLength, index) => ({
    x: left + sumBy(sideLengths.slice(0, index)) + index * gap,
    y: 2 + fullSideLength - sideLength,
    width: sideLength,
    height: sideLength,
  }));
}

/**
 * One whole, which fills column by column from the top left.
 * @typedef {object} Grid
 * @property {10 | 100} partCount
 * @property {number} shadedCount Parts with a solid fill.
 * @property {number} [hatchedCount] Striped parts, which follow the solid ones.
 */

/**
 * Draws one to three wholes in a row. An amount above 1 takes one grid per whole.
 * @param {object} parameters
 * @param {Array<Grid & { label?: string, scale?: number }>} parameters.grids `label` is math text
 *   below the grid. A `scale` below 1 shrinks the grid's side, to show a smaller whole.
 */
export function drawDecimalGrid({ grids }) {
  const squares = layOutSquares(grids);
  const bottom = squares[0].y + squares[0].height;
  const labelRowHeight = Math.max(
    ...grids.map(({ label }) => (label ? measureLabel(label, LABEL_FONT_SIZE).height + 10 : 0)),
  );
  const labelStyle = { y: bottom + 2 + labelRowHeight / 2, fontSize: LABEL_FONT_SIZE };
  return createFigure({
    type: 'decimalGrid',
    height: bottom + 2 + labelRowHeight,
    elements: grids.map((grid, index) => {
      const square = squares[index];
      return [
        drawGrid(grid, square),
        grid.label && createLabel(grid.label, { x: square.x + square.width / 2, ...labelStyle }),
      ];
    }),
    altText: grids
      .map(
        (grid) => `${grid.label ? `Grid labeled ${grid.label}` : 'Grid'}: ${describeGrid(grid)}.`,
      )
      .join(' '),
  });
}

/**
 * Draws up to four lettered grids. Each is a tap region whose id is its letter.
 * @param {{ grids: Grid[] }} parameters
 */
export function drawDecimalGridPanels({ grids }) {
  return createPanelFigure({
    type: 'decimalGrid',
    items: grids,
    noun: 'Grid',
    panelHeight: PANEL_SIDE_LENGTH + 34,
    drawItem: (grid, box) => ({
      elements: drawGrid(grid, {
        x: Math.round(box.x + (box.width - PANEL_SIDE_LENGTH) / 2),
        y: box.y + 2,
        width: PANEL_SIDE_LENGTH,
        height: PANEL_SIDE_LENGTH,
      }),
      description: describeGrid(grid),
    }),
  });
}
