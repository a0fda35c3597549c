import { createRange, sumBy } from '../../../src/domain/collections.js';
import { palette } from '../../drawing/palette.js';
import { createLines, createRect } from '../../drawing/svg.js';
import { createLabel } from '../parts/label.js';
import { createHatching } from '../parts/marks.js';

const DOT_SPACING = 10;
const MAX_CROSS_RADIUS = 9;
const PATTERN_FILLS = {
  shaded: palette.purple,
  striped: palette.lightOrange,
  dotted: palette.lightTeal,
};

function createVerticalLine(x, { y, height }) {
  return [
    { x, y },
    { x, y: y + height },
  ];
}

/** Draws dot columns as dashed lines with round caps, which keeps the SVG text short. */
function createDots(boxes) {
  const columns = boxes.flatMap(({ x, y, width, height }) => {
    const columnCount = Math.max(1, Math.floor(width / DOT_SPACING));
    const span = { y: y + DOT_SPACING, height: height - 1.5 * DOT_SPACING };
    return createRange(columnCount).map((index) =>
      createVerticalLine(x + ((index + 1) * width) / (columnCount + 1), span),
    );
  });
  return createLines(columns, {
    stroke: palette.darkTeal,
    strokeWidth: 3,
    strokeDasharray: `0.1 ${DOT_SPACING - 0.1}`,
  });
}

/** Fills each run of adjacent parts that share a pattern with one shape. */
function drawFills(parts) {
  const runs = [];
  for (const { pattern, box } of parts.filter((part) => part.pattern)) {
    if (runs.at(-1)?.pattern === pattern) runs.at(-1).box.width += box.width;
    else runs.push({ pattern, box: { ...box } });
  }
  return [
    runs.map(({ pattern, box }) => [
      createRect({ ...box, fill: PATTERN_FILLS[pattern], stroke: 'none' }),
      pattern === 'striped' && createHatching(box),
    ]),
    createDots(parts.filter((part) => part.pattern === 'dotted').map((part) => part.box)),
  ];
}

function getCrossLines({ x, y, width, height }) {
  const radius = Math.min(MAX_CROSS_RADIUS, width * 0.28);
  return [-radius, radius].map((offset) => [
    { x: x + width / 2 - radius, y: y + height / 2 - offset },
    { x: x + width / 2 + radius, y: y + height / 2 + offset },
  ]);
}

function getSubdivisionLines(box, subdivisionCount) {
  return createRange(subdivisionCount)
    .slice(1)
    .map((index) => createVerticalLine(box.x + (index * box.width) / subdivisionCount, box));
}

function layOutParts(whole, box) {
  const sumWidths = (parts) => sumBy(parts, (part) => part.relativeWidth);
  const unitWidth = box.width / sumWidths(whole);
  return whole.map((part, index) => {
    const x = box.x + sumWidths(whole.slice(0, index)) * unitWidth;
    return { ...part, box: { ...box, x, width: part.relativeWidth * unitWidth } };
  });
}

/** Draws one entry of `splitIntoWholes` inside `box`. */
export function drawWhole(whole, box, { subdivisionCount = 1, hasPartLabels = false }) {
  const parts = layOutParts(whole, box);
  const dividers = parts.slice(1).map((part) => createVerticalLine(part.box.x, box));
  const subdivisions = parts.flatMap((part) => getSubdivisionLines(part.box, subdivisionCount));
  const crosses = parts
    .filter((part) => part.isCrossedOut)
    .flatMap((part) => getCrossLines(part.box));
  const createPartLabel = (part) =>
    createLabel(`1/${whole.length}`, {
      x: part.box.x + part.box.width / 2,
      y: box.y + box.height / 2,
    });
  return [
    createRect({ ...box, fill: palette.white, stroke: 'none' }),
    drawFills(parts),
    createLines(subdivisions, { strokeWidth: 1.25, strokeDasharray: '3 4' }),
    createLines([...dividers, ...crosses]),
    createRect(box),
    hasPartLabels && parts.map(createPartLabel),
  ];
}
