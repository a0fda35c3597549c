import { drawShape, positionParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawTabletop } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawCookie, drawPlate } from '../../kit/food.js';
import { drawWindow } from '../../kit/furniture.js';
import { layOutRing, layOutRow } from '../../kit/layout.js';
import { createScene } from '../../kit/scene.js';

function drawCookiePlate(transform) {
  return positionParts(transform, {
    plate: drawPlate({ radius: 29 }),
    cookies: layOutRing({ radius: 12, count: 3 }).map(drawCookie),
  });
}

export default function drawDivisionRemaindersScene() {
  return createScene({
    altText:
      'Three friends each have a plate with the same number of cookies. A few cookies are left over.',
    parts: {
      wall: [drawBackground(palette.lightOrange), drawWindow({ x: 314, y: 42, scale: 0.9 })],
      friends: [
        drawChild('maya', { x: 54, y: 112, scale: 1.05, leftArm: 'raised' }),
        drawChild('leo', { x: 142, y: 112, scale: 1.05 }),
        drawChild('zara', { x: 230, y: 112, scale: 1.05, rightArm: 'holding' }),
      ],
      table: drawTabletop(86),
      plates: layOutRow({ x: 54, y: 122, count: 3, stepX: 88 }).map(drawCookiePlate),
      napkin: drawShape('M286 104L340 100L343 138L289 142Z', palette.lightTeal),
      leftovers: [
        { x: 304, y: 117 },
        { x: 326, y: 125 },
      ].map(drawCookie),
    },
  });
}
