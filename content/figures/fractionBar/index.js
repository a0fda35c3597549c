import { getLetter } from '../../authoring/tapOptions.js';
import { capitalizeText } from '../../authoring/wording.js';
import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createLabel, measureLabel } from '../parts/label.js';
import { describeBar } from './altText.js';
import { drawWhole } from './wholeDrawing.js';
import { splitIntoWholes } from './wholes.js';

const BAR_HEIGHT = 40;
const ROW_PADDING = 6;
const ROW_HEIGHT = BAR_HEIGHT + 2 * ROW_PADDING;
const SIDE_MARGIN = 6;
const COLUMN_GAP = 10;
const LABEL_FONT_SIZE = 16;
const MAX_WHOLES_PER_ROW = 3;
const MAX_PARTS_PER_ROW = 20;

/** Returns the columns that all bars share, so that equal wholes have equal widths. */
function layOutColumns(bars) {
  const getMaximum = (getValue) => Math.max(...bars.map(getValue));
  const labelWidth = Math.ceil(
    getMaximum(({ label = '' }) => measureLabel(label, LABEL_FONT_SIZE).width),
  );
  const left = SIDE_MARGIN + (labelWidth > 0 ? labelWidth + COLUMN_GAP : 0);
  const wholeCount = getMaximum(({ wholes }) => wholes.length);
  const fittingCount = Math.floor(MAX_PARTS_PER_ROW / getMaximum(({ wholes }) => wholes[0].length));
  const rowCount = Math.ceil(wholeCount / Math.min(MAX_WHOLES_PER_ROW, Math.max(1, fittingCount)));
  const columnCount = Math.ceil(wholeCount / rowCount);
  const columnPitch = (FIGURE_WIDTH - SIDE_MARGIN - left + COLUMN_GAP) / columnCount;
  return { labelX: SIDE_MARGIN + labelWidth / 2, left, columnCount, columnPitch };
}

function layOutBar(bar, top, { labelX, left, columnCount, columnPitch }) {
  const { wholes, label, scale = 1 } = bar;
  const getWholeBox = (wholeIndex) => ({
    x: left + (wholeIndex % columnCount) * columnPitch,
    y: top + ROW_PADDING + Math.floor(wholeIndex / columnCount) * ROW_HEIGHT,
    width: (columnPitch - COLUMN_GAP) * scale,
    height: BAR_HEIGHT,
  });
  const height = Math.ceil(wholes.length / columnCount) * ROW_HEIGHT;
  return {
    box: { x: 0, y: top, width: FIGURE_WIDTH, height },
    elements: [
      label &&
        createLabel(label, { x: labelX, y: top + ROW_HEIGHT / 2, fontSize: LABEL_FONT_SIZE }),
      wholes.map((whole, wholeIndex) => drawWhole(whole, getWholeBox(wholeIndex), bar)),
    ],
  };
}

/**
 * Draws 1 to 4 stacked bars. An amount above 1 continues into further wholes, which wrap into rows.
 * @param {object} parameters
 * @param {Array<object>} parameters.bars
 * @param {number} parameters.bars[].denominator Equal parts in one whole, from 1 to 12.
 * @param {number} [parameters.bars[].numerator] Parts to shade, from the left.
 * @param {number[]} [parameters.bars[].groupSizes] Replaces `numerator` with addends or equal
 *   groups, which are shaded, striped and dotted in turn.
 * @param {number} [parameters.bars[].crossedOutCount] Crosses out the last shaded parts.
 * @param {number} [parameters.bars[].subdivisionCount] Cuts every part again with dashed lines.
 * @param {number[]} [parameters.bars[].partWidths] Replaces `denominator` with relative integer
 *   widths, which may be unequal.
 * @param {number} [parameters.bars[].scale] A value below 1 shortens the whole.
 * @param {string} [parameters.bars[].label] Short math text on the left, such as "3/4" or a name.
 * @param {boolean} [parameters.bars[].hasPartLabels] Writes the unit fraction in every part.
 * @param {boolean} [parameters.bars[].isReference] Keeps the bar's label and gives it no region.
 * @param {boolean} [parameters.isTappable] Replaces the labels with letters, and makes each bar a
 *   region (id "A", label "Bar A").
 */
export function drawFractionBar({ bars, isTappable = false }) {
  const targetBars = bars.filter((bar) => isTappable && !bar.isReference);
  const resolvedBars = bars.map((bar) => ({
    ...bar,
    label: targetBars.includes(bar) ? getLetter(targetBars.indexOf(bar)) : bar.label,
    wholes: splitIntoWholes(bar),
  }));
  const columns = layOutColumns(resolvedBars);
  let height = 0;
  const layouts = resolvedBars.map((bar) => {
    const layout = layOutBar(bar, height, columns);
    height += layout.box.height;
    return layout;
  });
  const descriptions = resolvedBars.map((bar) =>
    bar.label
      ? `Bar labeled ${bar.label}: ${describeBar(bar)}.`
      : `${capitalizeText(describeBar(bar))}.`,
  );
  return createFigure({
    type: 'fractionBar',
    height,
    elements: layouts.map((layout) => layout.elements),
    altText: descriptions.join(' '),
    regions: targetBars.map((bar, index) => ({
      id: getLetter(index),
      label: `Bar ${getLetter(index)}`,
      ...layouts[bars.indexOf(bar)].box,
    })),
  });
}
