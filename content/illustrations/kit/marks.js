import { drawSmallShape, transformParts } from '../../art/shapes.js';
import { palette } from '../../drawing/palette.js';
import { createElement, createPath } from '../../drawing/svg.js';

/** Just over 12 pt on a 320 pt screen. */
export const LETTERING_FONT_SIZE = 16;

/** Draws a word on a sign, centered on `x`, with its baseline at `y`. */
export function drawLettering(text, { x = 0, y }) {
  return createElement(
    'text',
    {
      x,
      y,
      fontSize: LETTERING_FONT_SIZE,
      textAnchor: 'middle',
      fill: palette.ink,
      stroke: 'none',
    },
    [text],
  );
}

export function drawDashedStroke(pathData, stroke = palette.ink) {
  return createPath(pathData, { stroke, strokeWidth: 2, strokeDasharray: '4 6' });
}

export function drawStar(transform) {
  return transformParts(
    drawSmallShape('M0-10L3-4L9.5-3L5 2L6 8L0 5L-6 8L-5 2L-9.5-3L-3-4Z', palette.yellow),
    transform,
  );
}
