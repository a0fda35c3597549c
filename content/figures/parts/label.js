import { sumBy } from '../../../src/domain/collections.js';
import { BLANK, parseMathText } from '../../../src/domain/mathText.js';
import { measureText } from '../../drawing/font.js';
import { palette } from '../../drawing/palette.js';
import { createElement, createGroup, createLine, createRect } from '../../drawing/svg.js';

/** A card on a 320 pt screen shows a figure at 89% of its size, where 14 pt is just over 12 pt. */
export const MIN_FONT_SIZE = 14;

const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

// A layout is `{ width, height, drawToken }`, where `drawToken(x, y)` returns elements centered on a point.

function layOutText(text, { fontSize, color }) {
  // SVG collapses outer spaces, so they shift the visible text instead.
  const leadingWidth = measureText(text.match(/^ */)[0], fontSize);
  const trailingWidth = measureText(text.match(/ *$/)[0], fontSize);
  const drawToken = (x, y) =>
    createElement(
      'text',
      {
        x: x + (leadingWidth - trailingWidth) / 2,
        // react-native-svg has no dominant-baseline; 0.35 em centers digits vertically.
        y: y + fontSize * 0.35,
        fontSize,
        fill: color,
        stroke: 'none',
      },
      [text.trim()],
    );
  return { width: measureText(text, fontSize), height: fontSize, drawToken };
}

function layOutBlank({ fontSize, color }) {
  const size = fontSize * 0.85;
  const style = { width: size, height: size, rx: 2, stroke: color, strokeWidth: 1.5 };
  const drawToken = (x, y) => createRect({ x: x - size / 2, y: y - size / 2, ...style });
  return { width: fontSize, height: fontSize, drawToken };
}

function layOutFraction({ numerator, denominator }, style) {
  const [top, bottom] = [numerator, denominator].map((term) =>
    term === BLANK ? layOutBlank(style) : layOutText(term, style),
  );
  const barWidth = Math.max(top.width, bottom.width) + 1;
  const termOffset = style.fontSize * 0.62;
  const drawToken = (x, y) => [
    top.drawToken(x, y - termOffset),
    createLine(
      [
        { x: x - barWidth / 2, y },
        { x: x + barWidth / 2, y },
      ],
      { stroke: style.color, strokeWidth: 1.3 },
    ),
    bottom.drawToken(x, y + termOffset),
  ];
  return { width: barWidth + 3, height: style.fontSize * 2.15, drawToken };
}

function layOutToken(token, style) {
  if (token.type === 'text') return layOutText(token.text, style);
  if (token.type === 'blank') return layOutBlank(style);
  const fraction = layOutFraction(token, style);
  return token.whole === null ? fraction : [layOutText(token.whole, style), fraction];
}

/**
 * Draws one line of math text, with stacked fractions and blanks, centered vertically on `y`.
 * The returned element has a `labelBox`, which `createFigure` checks. Do not transform it.
 * @param {string | number} text
 * @param {{ x: number, y: number, anchor?: 'start' | 'middle' | 'end', fontSize?: number, color?: string }} options
 */
export function createLabel(text, options) {
  const { x, y, anchor = 'middle', fontSize = MIN_FONT_SIZE, color = palette.ink } = options;
  if (fontSize < MIN_FONT_SIZE) {
    throw new RangeError(`fontSize must be at least ${MIN_FONT_SIZE}, received ${fontSize}`);
  }
  const layouts = parseMathText(String(text)).flatMap((token) =>
    layOutToken(token, { fontSize, color }),
  );
  const width = sumBy(layouts, (layout) => layout.width);
  const height = Math.max(0, ...layouts.map((layout) => layout.height));
  const left = x - width * ANCHOR_OFFSETS[anchor];

  let cursorX = left;
  const elements = layouts.map((layout) => {
    cursorX += layout.width;
    return layout.drawToken(cursorX - layout.width / 2, y);
  });
  const group = createGroup(elements);
  const element = group.children.length === 1 ? group.children[0] : group;
  return { ...element, labelBox: { text, x: left, y: y - height / 2, width, height } };
}

/** Returns the `{ width, height }` that `createLabel` gives `text`. */
export function measureLabel(text, fontSize = MIN_FONT_SIZE) {
  const { width, height } = createLabel(text, { x: 0, y: 0, fontSize }).labelBox;
  return { width, height };
}

/** Breaks `text` at spaces into lines no wider than `maxWidth`. A mixed number stays whole. */
export function wrapLabelText(text, maxWidth) {
  const [firstWord, ...words] = String(text).split(/(?<!\d) | (?!\d+\/)/);
  const lines = [firstWord];
  for (const word of words) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (measureLabel(extendedLine).width > maxWidth) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines;
}
