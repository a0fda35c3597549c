import { formatNumber } from '../../../src/domain/numberFormat.js';
import { capitalizeText, formatOrdinal } from '../../authoring/wording.js';
import { palette } from '../../drawing/palette.js';
import { createRect } from '../../drawing/svg.js';
import { createCurvedArrow } from '../parts/curvedArrow.js';
import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createLabel } from '../parts/label.js';
import { SHAPE_DRAWERS } from './shapes.js';

const MAX_NUMBERS_PER_ROW = 6;
const MAX_SHAPES_PER_ROW = 8;
const CARD_HEIGHT = 42;
const CAPTION_HEIGHT = 22;
const ROW_HEIGHT = CARD_HEIGHT + CAPTION_HEIGHT;
const RULE_HEIGHT = 32;
const OPTION_GAP = 12;
const CARD_STYLE = { rx: 9, fill: palette.cream, stroke: palette.brown, strokeWidth: 1.3 };

function layOutCells(items, { maxColumnCount, topY }) {
  const columnCount = Math.min(items.length, maxColumnCount);
  const width = FIGURE_WIDTH / columnCount;
  return items.map((item, index) => ({
    ...item,
    x: (index % columnCount) * width,
    y: topY + Math.floor(index / columnCount) * ROW_HEIGHT,
    width,
    height: ROW_HEIGHT,
  }));
}

function drawCard({ x, y, width }, height) {
  return createRect({ x: x + 2, y, width: width - 4, height, ...CARD_STYLE });
}

function drawCell(cell) {
  const { term, caption } = cell;
  const center = { x: cell.x + cell.width / 2, y: cell.y + CARD_HEIGHT / 2 };
  const drawShape = SHAPE_DRAWERS[term];
  return [
    drawShape
      ? drawShape(center)
      : [drawCard(cell, CARD_HEIGHT), createLabel(term, { ...center, fontSize: 18 })],
    createLabel(caption, { x: center.x, y: cell.y + CARD_HEIGHT + 10, color: palette.mutedInk }),
  ];
}

function drawRuleArrow({ x, y }, ruleLabel) {
  return [
    createCurvedArrow({ startX: x - 18, endX: x + 18, y: y - 3, rise: 10 }),
    createLabel(ruleLabel, { x, y: y - 23, color: palette.darkOrange }),
  ];
}

function describeSequence({ cells, ruleLabel, shapeOptions }) {
  return [
    `A pattern, numbered from 1: ${cells.map(({ term }) => (term === '?' ? 'hidden' : term)).join('; ')}.`,
    ruleLabel && `Each arrow to the next term says ${ruleLabel}.`,
    shapeOptions.length > 0 && `Cards below it show: ${shapeOptions.join(', ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * Draws a pattern of numbers or shapes, with each term's position below it.
 * @param {object} parameters
 * @param {Array<number | 'circle' | 'square' | 'triangle' | 'star' | 'heart'>} parameters.terms A row
 *   holds 6 numbers or 8 shapes.
 * @param {number[]} [parameters.hiddenIndexes] Terms to show as "?".
 * @param {string} [parameters.ruleLabel] Text such as "+ 3" on arrows between the terms of one row.
 * @param {boolean} [parameters.isTappable] Makes each number a region (id "3", label "3rd term").
 * @param {string[]} [parameters.shapeOptions] Up to 4 shapes on named cards below the pattern. Each is
 *   a region (id "star", label "Star").
 */
export function drawPatternSequence({
  terms,
  hiddenIndexes = [],
  ruleLabel,
  isTappable = false,
  shapeOptions = [],
}) {
  const termItems = terms.map((term, index) => ({
    id: index + 1,
    label: `${formatOrdinal(index + 1)} term`,
    term: hiddenIndexes.includes(index) ? '?' : formatNumber(term),
    caption: formatOrdinal(index + 1),
  }));
  const cells = layOutCells(termItems, {
    maxColumnCount: terms[0] in SHAPE_DRAWERS ? MAX_SHAPES_PER_ROW : MAX_NUMBERS_PER_ROW,
    topY: ruleLabel ? RULE_HEIGHT : 1,
  });
  const optionItems = shapeOptions.map((shape) => {
    const label = capitalizeText(shape);
    return { id: shape, label, term: shape, caption: label };
  });
  const optionCells = layOutCells(optionItems, {
    maxColumnCount: shapeOptions.length,
    topY: cells.at(-1).y + ROW_HEIGHT + OPTION_GAP,
  });
  const allCells = [...cells, ...optionCells];
  return createFigure({
    type: 'patternSequence',
    height: allCells.at(-1).y + ROW_HEIGHT + 1,
    elements: [
      ruleLabel && cells.slice(1).map((cell) => drawRuleArrow(cell, ruleLabel)),
      optionCells.map((cell) => drawCard(cell, ROW_HEIGHT)),
      allCells.map(drawCell),
    ],
    altText: describeSequence({ cells, ruleLabel, shapeOptions }),
    regions: isTappable ? cells : optionCells,
  });
}
