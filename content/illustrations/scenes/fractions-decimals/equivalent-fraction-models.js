import { drawShape, transformParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawTabletop } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawChocolateBar } from '../../kit/food.js';
import { drawWindow } from '../../kit/furniture.js';
import { createScene } from '../../kit/scene.js';

function drawWrapper({ color, ...transform }) {
  return transformParts(
    drawShape(
      'M-74-28H74l-5 7l5 7l-5 7l5 7l-5 7l5 7l-5 7l5 7H-74l5-7l-5-7l5-7l-5-7l5-7l-5-7l5-7Z',
      color,
    ),
    transform,
  );
}

export default function drawEquivalentFractionModelsScene() {
  return createScene({
    altText:
      'Two children have chocolate bars of the same size. One bar is cut into a few big pieces and the other into more, smaller pieces.',
    parts: {
      wall: [drawBackground(palette.lightPurple), drawWindow({ x: 180, y: 40, scale: 0.85 })],
      children: [
        drawChild('zara', { x: 92, y: 112, scale: 1.1, leftArm: 'raised', rightArm: 'low' }),
        drawChild('leo', { x: 268, y: 112, scale: 1.1, leftArm: 'low', rightArm: 'raised' }),
      ],
      table: drawTabletop(82),
      wrappers: [
        drawWrapper({ x: 92, y: 118, color: palette.yellow }),
        drawWrapper({ x: 268, y: 118, color: palette.teal }),
      ],
      barInFourths: drawChocolateBar({ x: 92, y: 118, rowCount: 1, columnCount: 4 }),
      barInEighths: drawChocolateBar({ x: 268, y: 118, rowCount: 2, columnCount: 4 }),
    },
  });
}
