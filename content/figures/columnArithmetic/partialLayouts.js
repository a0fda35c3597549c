import { sumBy } from '../../../src/domain/collections.js';
import { formatNumber } from '../../../src/domain/numberFormat.js';
import { getLetter } from '../../authoring/tapOptions.js';
import { palette } from '../../drawing/palette.js';
import { createPath, createRect } from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createLabel } from '../parts/label.js';
import { formatLabelText } from '../parts/labelText.js';
import { drawNumberRow, drawRule, FIGURE_TYPE, getGridLeft } from './digitGrid.js';

const COLUMN_WIDTH = 19;
const FONT_SIZE = 18;
const ROW_HEIGHT = 24;
const RULE_GAP = 6;
const NOTE_GAP = 16;
const STEP_HEIGHT = 2 * ROW_HEIGHT + RULE_GAP;

/** Centers the digits of `greatestValue` together with the notes on their right. */
function createGrid(greatestValue) {
  const columnCount = String(greatestValue).length;
  const right = 112 + (columnCount * COLUMN_WIDTH) / 2;
  return { right, columnWidth: COLUMN_WIDTH, columnCount, fontSize: FONT_SIZE };
}

function formatFactors(factors) {
  return factors.map(formatNumber).join(' × ');
}

function drawNote(grid, factors, y) {
  const x = grid.right + NOTE_GAP;
  return createLabel(formatFactors(factors), { x, y, anchor: 'start', color: palette.darkBlue });
}

/**
 * Draws a multiplication with one row for each partial product, and that row's factors beside it.
 * @param {object} parameters
 * @param {[number, number]} parameters.factors The top and the bottom factor.
 * @param {Array<{ factors: [number, number], label?: number | string }>} parameters.rows `label`
 *   replaces the row's product, with '?' or a child's wrong value.
 * @param {number} [parameters.result] The sum under the rows, drawn as given.
 */
export function drawPartialProducts({ factors, rows, result }) {
  const grid = createGrid(factors[0] * factors[1]);
  const getRowY = (rowIndex, ruleCount) => (rowIndex + 0.5) * ROW_HEIGHT + ruleCount * RULE_GAP;
  const drawRuleAbove = (y) => drawRule(grid, y - (ROW_HEIGHT + RULE_GAP) / 2);
  const labels = rows.map((row) => formatLabelText(row.label ?? row.factors[0] * row.factors[1]));
  const hasResult = result !== undefined;
  const resultY = getRowY(rows.length + 2, 2);
  const rowElements = rows.map((row, index) => {
    const y = getRowY(index + 2, 1);
    const operator = index === rows.length - 1 && '+';
    return [
      drawNumberRow(grid, { value: labels[index], y, operator }),
      drawNote(grid, row.factors, y),
    ];
  });
  const rowTexts = rows.map((row, index) => `${labels[index]} for ${formatFactors(row.factors)}`);
  const resultText = hasResult ? ` Under the line is ${formatNumber(result)}.` : '';
  return createFigure({
    type: FIGURE_TYPE,
    height: resultY + (hasResult ? ROW_HEIGHT : -ROW_HEIGHT) / 2,
    elements: [
      drawNumberRow(grid, { value: factors[0], y: getRowY(0, 0) }),
      drawNumberRow(grid, { value: factors[1], y: getRowY(1, 0), operator: '×' }),
      drawRuleAbove(getRowY(2, 1)),
      rowElements,
      drawRuleAbove(resultY),
      drawNumberRow(grid, { value: result, y: resultY }),
    ],
    altText: `${formatFactors(factors)}, written in columns. The partial products are ${rowTexts.join('; ')}.${resultText}`,
  });
}

function drawDivisionBracket(grid, { dividend, divisor, top }) {
  const x = getGridLeft(grid) - 8;
  const y = top + ROW_HEIGHT / 2 + 2;
  return [
    createPath(`M${grid.right} ${top}H${x}q8 ${ROW_HEIGHT / 2} 0 ${ROW_HEIGHT}`),
    createLabel(divisor, { x: x - 4, y, anchor: 'end', fontSize: FONT_SIZE }),
    drawNumberRow(grid, { value: dividend, y }),
  ];
}

function drawDivisionStep(grid, { factors, product, difference, letter, top }) {
  const productY = top + ROW_HEIGHT / 2 + 2;
  const band = { x: 1, y: top + 1, width: FIGURE_WIDTH - 2, height: STEP_HEIGHT - 3, rx: 8 };
  return [
    letter && createRect({ ...band, fill: palette.cream, stroke: 'none' }),
    letter && createLabel(letter, { x: 20, y: top + STEP_HEIGHT / 2, color: palette.darkBlue }),
    drawNumberRow(grid, { value: product, y: productY, operator: '−' }),
    drawNote(grid, factors, productY),
    drawRule(grid, top + STEP_HEIGHT / 2),
    drawNumberRow(grid, { value: difference, y: productY + ROW_HEIGHT + 2 }),
  ];
}

function describeDivisionStep({ factors, product, difference, letter }) {
  const name = letter ? `Step ${letter}: ` : '';
  return `${name}${formatNumber(product)} is subtracted for ${formatFactors(factors)}, leaving ${formatNumber(difference)}.`;
}

/**
 * Draws a long division that subtracts one multiple of the divisor in each step.
 * @param {object} parameters
 * @param {number} parameters.dividend
 * @param {number} parameters.divisor
 * @param {Array<{ quotient: number, product?: number }>} parameters.steps Up to 4 partial
 *   quotients. `product` replaces the amount subtracted with a child's wrong value.
 * @param {'step'} [parameters.tapTarget] Letters the steps and leaves out the answer above the
 *   bracket. The region ids are the letters.
 */
export function drawPartialQuotients({ dividend, divisor, steps, tapTarget }) {
  const grid = createGrid(dividend);
  const bracketTop = tapTarget ? 2 : ROW_HEIGHT + 2;
  const products = steps.map((step) => step.product ?? step.quotient * divisor);
  const rows = steps.map((step, index) => ({
    factors: [divisor, step.quotient],
    product: products[index],
    difference: dividend - sumBy(products.slice(0, index + 1)),
    letter: tapTarget && getLetter(index),
    top: bracketTop + ROW_HEIGHT + 2 + index * STEP_HEIGHT,
  }));
  const quotient = sumBy(steps, (step) => step.quotient);
  const remainderText = rows.at(-1).difference > 0 ? ` R ${rows.at(-1).difference}` : '';
  const answerStyle = { y: ROW_HEIGHT / 2, fontSize: FONT_SIZE, color: palette.darkOrange };
  const answerElements = [
    drawNumberRow(grid, { ...answerStyle, value: quotient }),
    remainderText && createLabel(remainderText, { ...answerStyle, x: grid.right, anchor: 'start' }),
  ];
  const answerText = tapTarget ? '' : ` On top is ${formatNumber(quotient)}${remainderText}.`;
  const stepSize = { x: 0, width: FIGURE_WIDTH, height: STEP_HEIGHT };
  return createFigure({
    type: FIGURE_TYPE,
    height: rows.at(-1).top + STEP_HEIGHT,
    elements: [
      !tapTarget && answerElements,
      drawDivisionBracket(grid, { dividend, divisor, top: bracketTop }),
      rows.map((row) => drawDivisionStep(grid, row)),
    ],
    altText: `${formatNumber(dividend)} ÷ ${divisor}, worked in steps. ${rows.map(describeDivisionStep).join(' ')}${answerText}`,
    regions: rows
      .filter((row) => row.letter)
      .map(({ letter, top }) => ({ id: letter, label: `Step ${letter}`, y: top, ...stepSize })),
  });
}
