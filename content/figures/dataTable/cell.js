import { createRange, sumBy } from '../../../src/domain/collections.js';
import { formatCount } from '../../../src/domain/numberFormat.js';
import { createLines } from '../../drawing/svg.js';
import { createLabel, measureLabel, wrapLabelText } from '../parts/label.js';
import { formatLabelText } from '../parts/labelText.js';

const LINE_GAP = 3;
const BUNDLE_SIZE = 5;
const BUNDLE_PITCH = 28;
const MARK_PITCH = 5;
const MARK_HEIGHT = 18;

const isTally = (cell) => typeof cell === 'object';

/** Returns the end points of tally mark `index`. Every fifth mark crosses the four before it. */
function getTallyMark(index, left, y) {
  const bundleLeft = left + Math.floor(index / BUNDLE_SIZE) * BUNDLE_PITCH;
  const indexInBundle = index % BUNDLE_SIZE;
  if (indexInBundle === BUNDLE_SIZE - 1) {
    return [
      { x: bundleLeft, y: y + 5 },
      { x: bundleLeft + 21, y: y - 5 },
    ];
  }
  const x = bundleLeft + 3 + indexInBundle * MARK_PITCH;
  return [
    { x, y: y - MARK_HEIGHT / 2 },
    { x, y: y + MARK_HEIGHT / 2 },
  ];
}

function layOutTally(count) {
  const width = Math.ceil(count / BUNDLE_SIZE) * BUNDLE_PITCH;
  const drawContent = ({ x, y }) =>
    createLines(
      createRange(count).map((index) => getTallyMark(index, Math.round(x), y)),
      { strokeWidth: 1.6 },
    );
  return { width, height: MARK_HEIGHT, drawContent };
}

function layOutText(text, maxWidth) {
  const lines = wrapLabelText(text, maxWidth).map((line) => ({
    text: line,
    ...measureLabel(line),
  }));
  const getOffset = (index) => sumBy(lines.slice(0, index), (line) => line.height + LINE_GAP);
  const height = getOffset(lines.length) - LINE_GAP;
  const drawContent = ({ x, y, anchor }) =>
    lines.map((line, index) =>
      createLabel(line.text, { x, y: y + getOffset(index) + (line.height - height) / 2, anchor }),
    );
  return { width: Math.max(...lines.map((line) => line.width)), height, drawContent };
}

/** Returns `{ width, height, drawContent }`, where `drawContent({ x, y, anchor })` centers the cell on `y`. */
export function layOutCell(cell, maxWidth) {
  return isTally(cell) ? layOutTally(cell.tally) : layOutText(formatLabelText(cell), maxWidth);
}

/** Whole numbers line up by place, and names and tallies start from one edge. */
export function getColumnAnchor(cells) {
  if (cells.some(isTally) || cells.every((cell) => /^\p{L}{2}/u.test(cell))) return 'start';
  return cells.some(Number.isInteger) ? 'end' : 'middle';
}

export function describeCell(cell) {
  if (!isTally(cell)) return formatLabelText(cell) || 'empty';
  const bundleCount = Math.floor(cell.tally / BUNDLE_SIZE);
  const singleCount = cell.tally % BUNDLE_SIZE;
  const phrases = [
    bundleCount > 0 && `${formatCount(bundleCount, 'bundle')} of five tally marks`,
    singleCount > 0 && formatCount(singleCount, 'single tally mark'),
  ];
  return phrases.filter(Boolean).join(' and ') || 'no tally marks';
}
