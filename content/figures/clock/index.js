import { formatClockTime } from '../../authoring/quantityFormat.js';
import { palette } from '../../drawing/palette.js';
import { createRect } from '../../drawing/svg.js';
import { createFigure, FIGURE_WIDTH } from '../parts/figure.js';
import { createGalleryFigure } from '../parts/gallery.js';
import { createLabel } from '../parts/label.js';
import { createPanelFigure } from '../parts/panels.js';
import { describeFace, drawFace } from './face.js';

const MARGIN = 3;
const CAPTION_HEIGHT = 24;
const SINGLE_RADIUS = 80;
const PAIR_RADIUS = 66;
const PANEL_RADIUS = 61;

/**
 * @typedef {object} Clock
 * @property {number} time Minutes after midnight: `3 * 60` is 3:00.
 * @property {string} [caption] Printed below the clock, such as "Start".
 * @property {number} [elapsedMinutes] From 1 to 60. Shades what the minute hand swept to reach `time`.
 * @property {boolean} [isAngleShaded] Shades the smaller angle between the hands instead.
 */

/**
 * Draws one analog clock, or two side by side. The hands are at their true angles.
 * @param {{ clocks: Clock[] }} parameters
 */
export function drawClocks({ clocks }) {
  const radius = clocks.length === 1 ? SINGLE_RADIUS : PAIR_RADIUS;
  const rowHeight = 2 * (radius + MARGIN);
  const elements = clocks.map((clock, index) => {
    const x = ((index + 0.5) * FIGURE_WIDTH) / clocks.length;
    return [
      drawFace(clock, { center: { x, y: rowHeight / 2 }, radius, hasMinuteMarks: true }),
      clock.caption && createLabel(clock.caption, { x, y: rowHeight + CAPTION_HEIGHT / 2 }),
    ];
  });
  return createFigure({
    type: 'clock',
    height: rowHeight + (clocks.some((clock) => clock.caption) ? CAPTION_HEIGHT : 0),
    elements,
    altText: clocks.map(describeClock).join(' '),
  });
}

function describeClock(clock) {
  const subject = clock.caption ? `A clock labeled ${clock.caption}` : 'A clock';
  return `${subject}: ${describeFace(clock)}.`;
}

/**
 * Draws up to 4 lettered analog clocks. Each is a tap region (id "A", label "Clock A").
 * @param {{ times: number[] }} parameters Minutes after midnight, each a multiple of 5.
 */
export function drawClockPanels({ times }) {
  const drawItem = (time, box) => {
    // A circle leaves the letter's corner free, so it can start above `box`.
    const center = { x: box.x + box.width / 2, y: box.y + box.height - PANEL_RADIUS };
    return {
      elements: drawFace({ time }, { center, radius: PANEL_RADIUS, hasMinuteMarks: false }),
      description: describeFace({ time }),
    };
  };
  return createPanelFigure({
    type: 'clock',
    noun: 'Clock',
    items: times,
    drawItem,
    panelHeight: 142,
  });
}

/**
 * Draws two digital clocks side by side.
 * @param {{ clocks: Array<{ time: number, caption: string }> }} parameters
 */
export function drawDigitalClocks({ clocks }) {
  const drawItem = ({ time }, box) => {
    const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const drawCenteredRect = ({ width, height, ...style }) =>
      createRect({ x: center.x - width / 2, y: center.y - height / 2, width, height, ...style });
    return {
      elements: [
        drawCenteredRect({ width: 122, height: box.height, rx: 14, fill: palette.blue }),
        drawCenteredRect({ width: 104, height: 42, rx: 7, fill: palette.white }),
        createLabel(formatClockTime(time), { ...center, fontSize: 28 }),
      ],
      description: `a digital clock shows ${formatClockTime(time)}`,
    };
  };
  return createGalleryFigure({
    type: 'clock',
    items: clocks,
    drawItem,
    columnCount: 2,
    itemHeight: 60,
  });
}
