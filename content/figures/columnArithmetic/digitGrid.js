// A `grid` is `{ right, columnWidth, columnCount, fontSize }`. Column index 0 is the rightmost.
import { BLANK } from '../../../src/domain/mathText.js';
import { palette } from '../../drawing/palette.js';
import { createLine } from '../../drawing/svg.js';
import { createLabel } from '../parts/label.js';
import { formatLabelText } from '../parts/labelText.js';

export const FIGURE_TYPE = 'columnArithmetic';
export const OPERATOR_WIDTH = 22;

/** Returns a `{ symbol, separator }` per column, from the right. Separators sit between columns. */
export function splitIntoColumns(value) {
  return [...formatLabelText(value).matchAll(/(.)([,.:]?)/g)]
    .map(([, symbol, separator]) => ({ symbol, separator }))
    .reverse();
}

export function getColumnX({ right, columnWidth }, columnIndex) {
  return right - (columnIndex + 0.5) * columnWidth;
}

export function getGridLeft({ right, columnWidth, columnCount }) {
  return right - columnCount * columnWidth;
}

export function drawNumberRow(grid, { value, y, operator, color = palette.ink }) {
  const style = { y, fontSize: grid.fontSize, color };
  return [
    operator && createLabel(operator, { ...style, x: getGridLeft(grid) - OPERATOR_WIDTH / 2 }),
    splitIntoColumns(value).map(({ symbol, separator }, columnIndex) => {
      const x = getColumnX(grid, columnIndex);
      return [
        createLabel(symbol, { ...style, x, color: symbol === BLANK ? palette.darkBlue : color }),
        separator && createLabel(separator, { ...style, x: x + grid.columnWidth / 2 }),
      ];
    }),
  ];
}

export function drawRule(grid, y) {
  return createLine([
    { x: getGridLeft(grid) - OPERATOR_WIDTH, y },
    { x: grid.right, y },
  ]);
}
