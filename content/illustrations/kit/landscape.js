import {
  drawShape,
  drawSmallShape,
  drawStroke,
  positionParts,
  transformParts,
} from '../../art/shapes.js';
import { materialTones } from '../../art/tones.js';
import { measureText } from '../../drawing/font.js';
import { palette } from '../../drawing/palette.js';
import { createRect } from '../../drawing/svg.js';
import { layOutRow } from './layout.js';
import { drawLettering, LETTERING_FONT_SIZE } from './marks.js';

export function drawMountain({ color = materialTones.slate, ...transform }) {
  return positionParts(transform, {
    slopes: drawShape('M-72 0L0-100L72 0Z', color),
    snow: drawShape('M0-100L23-68L11-73L2-63L-9-73L-23-68Z', palette.white),
    ledges: drawStroke('M-26-30l7-9l6 7M18-20l7-9l7 9'),
  });
}

export function drawFlag({ color = palette.red, height = 26, ...transform }) {
  return positionParts(transform, {
    pole: drawShape(`M0 0V${-height}`),
    pennant: drawShape(`M0 ${-height}l21 7l-21 8Z`, color),
  });
}

export function drawSignpost({ text, ...transform }) {
  const width = measureText(text, LETTERING_FONT_SIZE) + 18;
  return positionParts(transform, {
    post: drawShape('M-3 0V-40H3V0Z', palette.brown),
    board: createRect({
      x: -width / 2,
      y: -62,
      width,
      height: 26,
      rx: 5,
      fill: palette.lightYellow,
    }),
    lettering: drawLettering(text, { y: -43 }),
  });
}

/** The origin is the bottom center of the first picket. Pickets are 16 pt apart. */
export function drawPicketFence({ picketCount, ...transform }) {
  const stepX = 16;
  return positionParts(transform, {
    rail: drawSmallShape(`M0-17H${(picketCount - 1) * stepX}v6H0Z`, palette.white),
    pickets: layOutRow({ x: 0, count: picketCount, stepX }).map(drawPicket),
  });
}

export function drawPicket(transform) {
  return transformParts(drawSmallShape('M-4.5 0V-24L0-30L4.5-24V0Z', palette.white), transform);
}

export function drawTent(transform) {
  return positionParts(transform, {
    side: drawShape('M-16-56H28L56 0H-16Z', palette.brightOrange),
    front: drawShape('M-48 0L-16-56L16 0Z', palette.orange),
    door: drawShape('M-29 0L-16-36L-3 0Z', palette.darkBrown),
  });
}

export function drawShell({ color = materialTones.rose, ...transform }) {
  return positionParts(transform, {
    hinge: drawSmallShape('M-6 0L-4-6H4L6 0Z', color),
    fan: drawSmallShape('M0-1L-12-10Q-12-17-7-17Q-4-22 0-20Q4-22 7-17Q12-17 12-10Z', color),
    ribs: drawStroke('M0-5V-16M-2-6L-6-13M2-6L6-13', palette.ink, 1.2),
  });
}
