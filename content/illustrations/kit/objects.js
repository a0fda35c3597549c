import { createRange } from '../../../src/domain/collections.js';
import {
  drawDisc,
  drawShape,
  drawSmallShape,
  drawStroke,
  mirrorParts,
  positionParts,
  transformParts,
} from '../../art/shapes.js';
import { materialTones } from '../../art/tones.js';
import { palette } from '../../drawing/palette.js';
import { createCircle, createPath } from '../../drawing/svg.js';
import { getAccentColor } from './layout.js';
import { drawLettering } from './marks.js';

/** The origin is the center. A coin shows its `text`, or else an inner ring. */
export function drawCoin({ color = palette.yellow, radius = 7, text, ...transform }) {
  return positionParts(transform, {
    disc: drawDisc({ radius }, color),
    stamp: text
      ? drawLettering(text, { y: 6 })
      : createCircle({ r: radius / 2, stroke: palette.darkBrown, strokeWidth: 1.2 }),
  });
}

export function drawCrayon({ color, ...transform }) {
  return positionParts(transform, {
    wax: drawSmallShape('M-4.5 0V-28L0-38L4.5-28V0Z', color),
    wrapper: drawStroke('M-4-5h8M-4-23h8M-4-28h8', palette.ink, 1.5),
  });
}

/** The origin is the lower end of the string. */
export function drawBalloon({ color, ...transform }) {
  return positionParts(transform, {
    string: drawStroke('M0 0Q4-14 0-28'),
    balloon: drawShape('M0-28C-22-38-14-60 0-60S22-38 0-28Z', color),
    glint: drawStroke('M-7-48q1-5 5-6', palette.white),
  });
}

export function drawGift({ color, ...transform }) {
  return positionParts(transform, {
    bow: mirrorParts(drawShape('M0-40C8-60 26-44 0-40Z', palette.red)),
    box: drawShape('M-20 0V-30H20V0Z', color),
    lid: drawShape('M-23-30V-40H23V-30Z', color),
    ribbon: drawSmallShape('M-4 0V-40H4V0Z', palette.red),
  });
}

/** Draws a book lying flat, 11 pt thick. */
function drawBook({ color, ...transform }) {
  return positionParts(transform, {
    cover: drawSmallShape('M20 0H-17Q-23-5.5-17-11H20Z', color),
    pages: createPath('M20-3H-6V-8H20Z', { fill: palette.white, strokeWidth: 1.2 }),
  });
}

export function drawBookStack({ bookCount, ...transform }) {
  const books = createRange(bookCount).map((index) =>
    drawBook({
      x: (index % 3) * 2 - 2,
      y: -11 * index,
      color: getAccentColor(index + bookCount),
      isFlipped: index % 2 === 1,
    }),
  );
  return transformParts(books, transform);
}

export function drawCan({ color, ...transform }) {
  return positionParts(transform, {
    metal: drawSmallShape('M-5 0L-7-3V-19L-5-22H5L7-19V-3L5 0Z', materialTones.silver),
    label: drawSmallShape('M-7-4V-18H7V-4Z', color),
    logo: drawStroke('M-3-9q3-6 6-3', palette.white),
  });
}

export function drawBall(transform) {
  return positionParts(transform, {
    ball: drawDisc({ y: -13, radius: 13 }, palette.red),
    stripe: drawSmallShape('M0-26Q-13-13 0 0Q13-13 0-26Z', palette.white),
  });
}

export function drawBucket({ color, ...transform }) {
  return positionParts(transform, {
    handle: drawStroke('M-12-21C-12-38 12-38 12-21'),
    pail: drawShape('M-10 0L-13-22H13L10 0Z', color),
    rim: drawStroke('M-12-16H12'),
  });
}
