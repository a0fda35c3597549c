import { createRange } from '../../../src/domain/collections.js';
import {
  getAdditionColumns,
  getMultiplicationColumns,
  getSubtractionColumns,
} from '../../authoring/columnWork.js';
import { getPlaceName } from '../../authoring/placeValue.js';
import { getLetter } from '../../authoring/tapOptions.js';
import { palette } from '../../drawing/palette.js';
import { createLine, createRect } from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH, MIN_REGION_SIZE } from '../parts/figure.js';
import { createLabel } from '../parts/label.js';
import { formatLabelText } from '../parts/labelText.js';
import {
  drawNumberRow,
  drawRule,
  FIGURE_TYPE,
  getColumnX,
  getGridLeft,
  OPERATOR_WIDTH,
  splitIntoColumns,
} from './digitGrid.js';

const COLUMN_WIDTH = 28;
const ROW_HEIGHT = 28;
const MARK_ROW_HEIGHT = 18;
const LETTER_ROW_HEIGHT = 26;
const RULE_GAP = 4;

/** Returns the small number written above each column, from the right, or null for none. */
function getRegroupMarks(operator, operands) {
  if (operator === '−') {
    return getSubtractionColumns(operands).map(({ topDigit, regroupedCount }) =>
      regroupedCount === topDigit ? null : regroupedCount,
    );
  }
  const getColumns = operator === '+' ? getAdditionColumns : getMultiplicationColumns;
  return getColumns(operands).map(({ carry }) => (carry > 0 ? carry : null));
}

function drawRegroupMarks(grid, { marks, firstRowY, isCrossedOut }) {
  const color = palette.darkOrange;
  return marks.map((mark, columnIndex) => {
    if (mark === null) return null;
    const x = getColumnX(grid, columnIndex);
    const slash = [
      { x: x - 8, y: firstRowY + 8 },
      { x: x + 8, y: firstRowY - 8 },
    ];
    return [
      createLabel(mark, { x, y: firstRowY - 22, fontSize: 15, color }),
      isCrossedOut && createLine(slash, { stroke: color, strokeWidth: 1.5 }),
    ];
  });
}

function createColumnRegions(grid, height) {
  return createRange(grid.columnCount).map((index) => ({
    id: 10 ** (grid.columnCount - 1 - index),
    label: `Column ${getLetter(index)}`,
    x: getGridLeft(grid) + index * grid.columnWidth,
    y: 0,
    width: grid.columnWidth,
    height,
  }));
}

function drawColumnBand({ x, width, height }, index) {
  return [
    createRect({ x: x + 4, width: width - 8, height, rx: 8, fill: palette.cream, stroke: 'none' }),
    createLabel(getLetter(index), { x: x + width / 2, y: 14, color: palette.darkBlue }),
  ];
}

function describeWork({ operator, operands, result, marks, regions }) {
  const markTexts = marks.flatMap((mark, index) =>
    mark === null ? [] : `${mark} above the ${getPlaceName(10 ** index)}`,
  );
  return [
    `${operands.map((operand) => formatLabelText(operand)).join(` ${operator} `)}, written in columns.`,
    markTexts.length > 0 && `Small numbers show regrouping: ${markTexts.join(', ')}.`,
    result !== undefined && `Under the line is ${formatLabelText(result)}.`,
    ...regions.map(({ id, label }) => `${label} holds the ${getPlaceName(id)}.`),
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * Draws numbers stacked in columns, as the standard algorithms write them.
 * @param {object} parameters
 * @param {'+' | '−' | '×'} parameters.operator
 * @param {Array<number | string>} parameters.operands Text lines up from the right, so '$5.00',
 *   '3:20' and a hidden digit such as '4,□72' work too.
 * @param {number | string} [parameters.result] Drawn as given, so it can be a child's wrong answer.
 * @param {boolean} [parameters.showRegrouping] Draws the correct carries or trades. The operands
 *   must be whole numbers, and a second factor must have one digit.
 * @param {'column'} [parameters.tapTarget] Letters up to 6 columns from the left. A region's id is
 *   the place value of its column, such as '100'.
 */
export function drawColumnArithmetic({ operator, operands, result, showRegrouping, tapTarget }) {
  const columnCount = Math.max(
    ...[...operands, result].map((value) => splitIntoColumns(value).length),
  );
  const columnWidth = tapTarget ? MIN_REGION_SIZE : COLUMN_WIDTH;
  const right = (FIGURE_WIDTH + OPERATOR_WIDTH + columnCount * columnWidth) / 2;
  const grid = { right, columnWidth, columnCount, fontSize: 22 };
  const marks = showRegrouping ? getRegroupMarks(operator, operands) : [];
  const top = 2 + (tapTarget ? LETTER_ROW_HEIGHT : 0) + (showRegrouping ? MARK_ROW_HEIGHT : 0);
  const firstRowY = top + ROW_HEIGHT / 2;
  const ruleY = top + operands.length * ROW_HEIGHT + RULE_GAP;
  const height = ruleY + 2 * RULE_GAP + (result === undefined ? 0 : ROW_HEIGHT);
  const regions = tapTarget ? createColumnRegions(grid, height) : [];
  const operandRows = operands.map((value, index) => ({
    value,
    y: firstRowY + index * ROW_HEIGHT,
    operator: index === operands.length - 1 && operator,
  }));
  const resultRow = { value: result, y: ruleY + RULE_GAP + ROW_HEIGHT / 2 };
  return createFigure({
    type: FIGURE_TYPE,
    height,
    elements: [
      regions.map(drawColumnBand),
      [...operandRows, resultRow].map((row) => drawNumberRow(grid, row)),
      drawRegroupMarks(grid, { marks, firstRowY, isCrossedOut: operator === '−' }),
      drawRule(grid, ruleY),
    ],
    altText: describeWork({ operator, operands, result, marks, regions }),
    regions,
  });
}
