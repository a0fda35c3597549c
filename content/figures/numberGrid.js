import { formatNumber } from '../../src/domain/numberFormat.js';
import { palette } from '../drawing/palette.js';
import { createGroup, createRect } from '../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from './parts/figure.js';
import { createLabel, measureLabel, MIN_FONT_SIZE } from './parts/label.js';

const GRID_INSET = 1;
const MAX_CARD_COLUMN_COUNT = 5;
const CARD_STYLE = { gap: 6, cornerRadius: 10, fontSize: 20, minHeight: 48, ringInset: 5 };
const CHART_STYLE = {
  gap: 0,
  cornerRadius: 0,
  fontSize: MIN_FONT_SIZE,
  minHeight: 28,
  ringInset: 2,
};

function drawRing({ box, text }, { fontSize, ringInset }) {
  const height = box.height - 2 * ringInset;
  const width = Math.max(height, measureLabel(text, fontSize).width + 2 * ringInset);
  return createRect({
    x: box.x + (box.width - width) / 2,
    y: box.y + ringInset,
    width,
    height,
    rx: height / 2,
    fill: palette.yellow,
    strokeWidth: 1.3,
  });
}

function describeGrid(cells, highlightedCells) {
  const listTexts = (items) => items.map((cell) => cell.text).join('; ');
  const suffix = highlightedCells.length > 0 ? ` Circled: ${listTexts(highlightedCells)}.` : '';
  return `Number cards: ${listTexts(cells)}.${suffix}`;
}

/**
 * Draws values in a grid: as separate cards up to 5 columns, and as a compact chart beyond that.
 * @param {object} parameters
 * @param {Array<number | string>} parameters.values In reading order. A string is math text ("3/4").
 * @param {number} parameters.columnCount From 1 to 10.
 * @param {number[]} [parameters.highlightedIndexes] Indexes of the values to circle.
 * @param {boolean} [parameters.isTappable] Makes each card a region, whose id is `String(value)` and
 *   whose label is the value as shown. Needs distinct values and at most 5 columns.
 */
export function drawNumberGrid({
  values,
  columnCount,
  highlightedIndexes = [],
  isTappable = false,
}) {
  const style = columnCount > MAX_CARD_COLUMN_COUNT ? CHART_STYLE : CARD_STYLE;
  const { gap, cornerRadius, fontSize, minHeight } = style;
  const texts = values.map((value) => formatNumber(value));
  const width = (FIGURE_WIDTH - 2 * GRID_INSET - gap * (columnCount - 1)) / columnCount;
  const height = Math.max(
    minHeight,
    ...texts.map((text) => measureLabel(text, fontSize).height + 14),
  );
  const cells = texts.map((text, index) => {
    const x = GRID_INSET + (index % columnCount) * (width + gap);
    const y = GRID_INSET + Math.floor(index / columnCount) * (height + gap);
    return { id: values[index], text, box: { x, y, width, height } };
  });
  const highlightedCells = highlightedIndexes.map((index) => cells[index]);
  return createFigure({
    type: 'numberGrid',
    height: cells.at(-1).box.y + height + GRID_INSET,
    elements: [
      createGroup(
        cells.map(({ box }) => createRect({ ...box, rx: cornerRadius })),
        { fill: palette.cream, stroke: palette.brown, strokeWidth: 1.3 },
      ),
      highlightedCells.map((cell) => drawRing(cell, style)),
      cells.map(({ text, box }) =>
        createLabel(text, { x: box.x + width / 2, y: box.y + height / 2, fontSize }),
      ),
    ],
    altText: describeGrid(cells, highlightedCells),
    regions: isTappable ? cells.map(({ id, text, box }) => ({ id, label: text, ...box })) : [],
  });
}
