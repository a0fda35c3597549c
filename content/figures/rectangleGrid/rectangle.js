import { createRange } from '../../../src/domain/collections.js';
import { formatCount } from '../../../src/domain/numberFormat.js';
import { formatList } from '../../authoring/wording.js';
import { palette } from '../../drawing/palette.js';
import { createLines, createRect } from '../../drawing/svg.js';
import { createLabel, measureLabel, wrapLabelText } from '../parts/label.js';

export const LABEL_ROW_HEIGHT = 22;

const LABEL_GAP = 7;
const LINE_HEIGHT = 17;
const OUTLINE_MARGIN = 3;

export const STYLES = {
  area: { fill: palette.lightTeal, gridColor: palette.darkTeal, outline: {} },
  perimeter: {
    fill: palette.white,
    gridColor: palette.mutedInk,
    outline: { stroke: palette.darkOrange, strokeWidth: 3.5 },
  },
};

export function formatSideLength(sideLength, unit) {
  return unit ? `${sideLength} ${unit}` : String(sideLength);
}

/** Fills in the defaults of a `Rectangle`. */
export function resolveRectangle(rectangle) {
  const { length, width, unit } = rectangle;
  const sideLabels = { top: formatSideLength(length, unit), left: formatSideLength(width, unit) };
  return { tiling: 'none', measure: 'area', sideLabels, ...rectangle };
}

/** Returns the space, in points, that the side labels need on each side of the rectangle. */
export function getInsets({ sideLabels }) {
  const getColumnWidth = (label) =>
    label ? measureLabel(label).width + LABEL_GAP : OUTLINE_MARGIN;
  const getRowHeight = (label) => (label ? LABEL_ROW_HEIGHT : OUTLINE_MARGIN);
  return {
    left: getColumnWidth(sideLabels.left),
    right: getColumnWidth(sideLabels.right),
    top: getRowHeight(sideLabels.top),
    bottom: getRowHeight(sideLabels.bottom),
  };
}

/** Returns the greatest number of points per unit at which `rectangle` and its labels fit `size`. */
export function getFittingScale(rectangle, size) {
  const { left, right, top, bottom } = getInsets(rectangle);
  return Math.min(
    (size.width - left - right) / rectangle.length,
    (size.height - top - bottom) / rectangle.width,
  );
}

/** Returns the box of `rectangle` when it and its labels are centered in `container`. */
export function getCenteredBox(rectangle, container, scale) {
  const { left, right, top, bottom } = getInsets(rectangle);
  const [width, height] = [rectangle.length * scale, rectangle.width * scale];
  return {
    x: container.x + (container.width - width + left - right) / 2,
    y: container.y + (container.height - height + top - bottom) / 2,
    width,
    height,
  };
}

/** Draws each of `sideLabels` outside the middle of its side of the box. */
export function drawSideLabels(sideLabels, { x, y, width, height }) {
  const positions = {
    top: { x: x + width / 2, y: y - 13 },
    bottom: { x: x + width / 2, y: y + height + 13 },
    left: { x: x - LABEL_GAP, y: y + height / 2, anchor: 'end' },
    right: { x: x + width + LABEL_GAP, y: y + height / 2, anchor: 'start' },
  };
  return Object.entries(sideLabels).map(([side, label]) => createLabel(label, positions[side]));
}

export function drawCenterLabel(text, { x, y, width, height }) {
  const lines = text.split('\n').flatMap((line) => wrapLabelText(line, width - LABEL_GAP));
  if (lines.length * LINE_HEIGHT > height) {
    throw new RangeError(`label "${text}" must fit inside the ${width} × ${height} pt rectangle`);
  }
  const firstY = y + (height - (lines.length - 1) * LINE_HEIGHT) / 2;
  return lines.map((line, index) =>
    createLabel(line, { x: x + width / 2, y: firstY + index * LINE_HEIGHT }),
  );
}

function drawTileBlock({ columnCount, rowCount }, { x, y, tileSize }, { fill, gridColor }) {
  const [width, height] = [columnCount * tileSize, rowCount * tileSize];
  const getOffsets = (count) => createRange(count - 1).map((index) => (index + 1) * tileSize);
  const gridLines = [
    ...getOffsets(columnCount).map((offset) =>
      [y, y + height].map((endY) => ({ x: x + offset, y: endY })),
    ),
    ...getOffsets(rowCount).map((offset) =>
      [x, x + width].map((endX) => ({ x: endX, y: y + offset })),
    ),
  ];
  const lineStyle = { stroke: gridColor, strokeWidth: 1 };
  return [
    createRect({ x, y, width, height, fill, ...lineStyle }),
    createLines(gridLines, lineStyle),
  ];
}

function getTileBlocks({ length, width, tiling }) {
  if (tiling === 'none') return [];
  if (tiling === 'full') return [{ columnCount: length, rowCount: width }];
  return [
    { columnCount: length, rowCount: 1 },
    { columnCount: 1, rowCount: width },
  ];
}

export function drawRectangleInBox(rectangle, box) {
  const { length, tiling, measure, sideLabels, centerLabel } = rectangle;
  const style = STYLES[measure];
  const grid = { x: box.x, y: box.y, tileSize: box.width / length };
  return [
    createRect({ ...box, fill: tiling === 'none' ? style.fill : palette.white, stroke: 'none' }),
    getTileBlocks(rectangle).map((block) => drawTileBlock(block, grid, style)),
    createRect({ ...box, ...style.outline }),
    drawSideLabels(sideLabels, box),
    centerLabel && drawCenterLabel(centerLabel, box),
  ];
}

export function describeSideLabels(sideLabels) {
  return Object.entries(sideLabels).map(([side, label]) => `the ${side} side is labeled ${label}`);
}

export function describeRectangle({ length, width, tiling, sideLabels, centerLabel }) {
  const rowText = formatCount(length, 'square');
  const facts = [
    tiling === 'full' && `it covers ${formatCount(width, 'row')} of ${rowText}`,
    tiling === 'partial' &&
      `only the top row of ${rowText} and the left column of ${formatCount(width, 'square')} are drawn, and they share the corner square`,
    ...describeSideLabels(sideLabels),
    centerLabel && `the inside is labeled ${centerLabel.replaceAll('\n', ' ')}`,
  ];
  return formatList(facts.filter(Boolean));
}
