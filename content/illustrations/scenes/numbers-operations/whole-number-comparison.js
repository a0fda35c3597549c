import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawCloud, drawGround, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { backpack } from '../../kit/clothing.js';
import { drawFlag, drawMountain } from '../../kit/landscape.js';
import { drawPine } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

export default function drawWholeNumberComparisonScene() {
  return createScene({
    altText:
      'A hiker points up at two snowy mountains, each with a flag on top. One is a little taller.',
    parts: {
      sky: [drawBackground(), drawSun({ x: 32, y: 28 }), drawCloud({ x: 218, y: 50, scale: 0.8 })],
      leftMountain: [
        drawFlag({ x: 158, y: 40, height: 22 }),
        drawMountain({ x: 158, y: 138, color: palette.purple }),
      ],
      rightMountain: [
        drawFlag({ x: 274, y: 29, height: 22, color: palette.yellow }),
        drawMountain({ x: 274, y: 138, scale: 1.1 }),
      ],
      ground: drawGround(134, palette.grass),
      pines: [drawPine({ x: 208, y: 150, scale: 0.6 }), drawPine({ x: 338, y: 150, scale: 0.7 })],
      hiker: drawChild('leo', {
        x: 52,
        y: 152,
        rightArm: 'raised',
        legs: 'walking',
        backItem: backpack,
      }),
    },
  });
}
