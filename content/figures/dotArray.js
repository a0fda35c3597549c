import { createRange, sumBy } from '../../src/domain/collections.js';
import { formatCount } from '../../src/domain/numberFormat.js';
import { getLetter } from '../authoring/tapOptions.js';
import { palette } from '../drawing/palette.js';
import { createCircle, createGroup, createRect } from '../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from './parts/figure.js';
import { createLabel, measureLabel } from './parts/label.js';
import { createPanelFigure } from './parts/panels.js';

const TYPE = 'dotArray';
const MAX_PITCH = 20;
const MIN_PITCH = 6;
const MAX_ARRAY_HEIGHT = 180;
const CAPTION_HEIGHT = 24;
const ITEM_GAP = 10;
const ARRAY_MARGIN = 8;
const RING_PADDING = 6;
const RING_PITCH = 16;

/** Returns the whole-point distance between dots at which every array fits in the given size. */
function getPitch(arrays, { width, height }) {
  const limits = arrays.flatMap((array) => [width / array.columnCount, height / array.rowCount]);
  const pitch = Math.floor(Math.min(MAX_PITCH, ...limits));
  if (pitch < MIN_PITCH) {
    throw new RangeError(`dot pitch must be at least ${MIN_PITCH} pt, received ${pitch}`);
  }
  return pitch;
}

/** Draws dots in reading order. Remainder dots are hollow, so that color is not the only signal. */
function drawDots({ dotCount, columnCount, isRemainder }, { centerX, top, pitch }) {
  const firstX = Math.round(centerX - ((columnCount - 1) * pitch) / 2);
  const firstY = Math.round(top + pitch / 2);
  const dots = createRange(dotCount).map((index) =>
    createCircle({
      cx: firstX + (index % columnCount) * pitch,
      cy: firstY + Math.floor(index / columnCount) * pitch,
      r: Math.round(pitch * 0.66) / 2,
    }),
  );
  const fill = isRemainder ? palette.white : palette.brightOrange;
  return createGroup(dots, { fill, strokeWidth: pitch / 14 });
}

function drawArray({ rowCount, columnCount, remainderCount = 0 }, position) {
  const remainder = { dotCount: remainderCount, columnCount, isRemainder: true };
  return [
    drawDots({ dotCount: rowCount * columnCount, columnCount }, position),
    remainderCount > 0 &&
      drawDots(remainder, { ...position, top: position.top + rowCount * position.pitch }),
  ];
}

function describeArray({ rowCount, columnCount, remainderCount }) {
  const rows = `${formatCount(rowCount, 'row')} of ${formatCount(columnCount, 'dot')}`;
  return remainderCount > 0 ? `${rows} and a short row of ${remainderCount}` : rows;
}

/** Gives each `{ width, height }` item an `x` and a `y`, in centered lines. */
function positionLines(lines) {
  const lineHeights = lines.map((line) => Math.max(...line.map((item) => item.height)) + ITEM_GAP);
  const measureItems = (items) => sumBy(items, (item) => item.width + ITEM_GAP);
  const items = lines.flatMap((line, lineIndex) => {
    const left = (FIGURE_WIDTH - measureItems(line) + ITEM_GAP) / 2;
    const y = ITEM_GAP / 2 + sumBy(lineHeights.slice(0, lineIndex));
    return line.map((item, index) => ({
      ...item,
      x: left + measureItems(line.slice(0, index)),
      y,
    }));
  });
  return { items, height: sumBy(lineHeights) };
}

function wrapIntoLines(items, maxLineLength = Infinity) {
  const lines = [];
  for (const item of items) {
    const line = lines.at(-1);
    const fitsOnLine =
      line?.length < maxLineLength &&
      sumBy(line, ({ width }) => width + ITEM_GAP) + item.width < FIGURE_WIDTH;
    if (fitsOnLine) line.push(item);
    else lines.push([item]);
  }
  return lines;
}

/**
 * Draws one or more arrays with dots of one size, such as all the arrays of a number.
 * @param {object} parameters
 * @param {Array<{ rowCount: number, columnCount: number, remainderCount?: number, caption?: string }>} parameters.arrays
 *   At most 45 columns. `remainderCount` adds a short last row of hollow dots. `caption` is one line
 *   of math text under the array.
 */
export function drawDotArrays({ arrays }) {
  const maxSize = { width: FIGURE_WIDTH - 2 * ARRAY_MARGIN, height: MAX_ARRAY_HEIGHT };
  const pitch = getPitch(arrays, maxSize);
  const sizedArrays = arrays.map((array) => {
    const { rowCount, columnCount, remainderCount = 0, caption = '' } = array;
    return {
      ...array,
      width: Math.max(columnCount * pitch, measureLabel(caption).width) + 2 * ARRAY_MARGIN,
      height: (rowCount + Math.sign(remainderCount)) * pitch + (caption ? CAPTION_HEIGHT : 0),
    };
  });
  const { items, height } = positionLines(wrapIntoLines(sizedArrays));
  const elements = items.map((item) => {
    const centerX = item.x + item.width / 2;
    const captionY = item.y + item.height - CAPTION_HEIGHT / 2;
    return [
      drawArray(item, { centerX, top: item.y, pitch }),
      item.caption && createLabel(item.caption, { x: centerX, y: captionY }),
    ];
  });
  const sentences = arrays.map(
    (array) =>
      `An array with ${describeArray(array)}${array.caption ? `, labeled ${array.caption}` : ''}.`,
  );
  return createFigure({ type: TYPE, height, elements, altText: sentences.join(' ') });
}

/**
 * Draws up to 4 arrays in lettered panels. The region ids are the letters.
 * @param {{ arrays: Array<{ rowCount: number, columnCount: number }> }} parameters Dots stay easy
 *   to count up to 8 rows and 12 columns.
 */
export function drawDotArrayPanels({ arrays }) {
  const drawItem = (array, box) => {
    const pitch = getPitch(arrays, box);
    const top = box.y + (box.height - array.rowCount * pitch) / 2;
    return {
      elements: drawArray(array, { centerX: box.x + box.width / 2, top, pitch }),
      description: describeArray(array),
    };
  };
  return createPanelFigure({
    type: TYPE,
    items: arrays,
    drawItem,
    noun: 'Array',
    panelHeight: 112,
  });
}

function drawRing(group, ringHeight) {
  const { x, y, width, letter, isRemainder } = group;
  const centerX = x + width / 2;
  const style = isRemainder ? { strokeDasharray: '3 5' } : { fill: palette.lightYellow };
  return [
    createRect({ x, y, width, height: ringHeight, rx: 14, strokeWidth: 1.5, ...style }),
    drawDots(group, { centerX, top: y + RING_PADDING, pitch: RING_PITCH }),
    letter && createLabel(letter, { x: centerX, y: y + ringHeight + CAPTION_HEIGHT / 2 }),
  ];
}

/**
 * Draws a division as rings of dots, with the remainder in a dashed ring.
 * @param {object} parameters
 * @param {number} parameters.groupCount The number of full groups, from 1 to 11.
 * @param {number} parameters.groupSize From 2 to 9.
 * @param {number} [parameters.remainderCount] Less than `groupSize`.
 * @param {number} [parameters.remainderIndex] The index of the remainder's ring. Defaults to the last.
 * @param {'group'} [parameters.tapTarget] Letters the rings in order and draws them all alike.
 *   The region ids are the letters.
 */
export function drawDotGroups({
  groupCount,
  groupSize,
  remainderCount = 0,
  remainderIndex = groupCount,
  tapTarget,
}) {
  const columnCount = groupSize > 6 ? 3 : 2;
  const ringHeight = Math.ceil(groupSize / columnCount) * RING_PITCH + 2 * RING_PADDING;
  const groups = createRange(groupCount + Math.sign(remainderCount)).map((index) => ({
    columnCount,
    dotCount: index === remainderIndex ? remainderCount : groupSize,
    isRemainder: index === remainderIndex && !tapTarget,
    letter: tapTarget && getLetter(index),
    width: columnCount * RING_PITCH + 2 * RING_PADDING,
    height: ringHeight + (tapTarget ? CAPTION_HEIGHT : 0),
  }));
  const balancedLineLength = Math.ceil(groups.length / wrapIntoLines(groups).length);
  const { items, height } = positionLines(wrapIntoLines(groups, balancedLineLength));
  const remainderText =
    remainderCount > 0 ? `, and ${formatCount(remainderCount, 'more dot')}` : '';
  return createFigure({
    type: TYPE,
    height,
    elements: items.map((item) => drawRing(item, ringHeight)),
    altText: tapTarget
      ? items.map((item) => `Ring ${item.letter}: ${formatCount(item.dotCount, 'dot')}.`).join(' ')
      : `${formatCount(groupCount, 'ring')} with ${groupSize} dots in each${remainderText}.`,
    regions: items
      .filter((item) => item.letter)
      .map((item) => ({ ...item, id: item.letter, label: `Ring ${item.letter}` })),
  });
}
