import { drawSmallShape, stackParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawBackground, drawCloud, drawGround, drawSun, drawTrail } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { backpack } from '../../kit/clothing.js';
import { drawMountain, drawSignpost } from '../../kit/landscape.js';
import { drawPine } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

const waterBottle = stackParts({
  cap: drawSmallShape('M1-22h8v7H1Z', palette.white),
  bottle: createRect({ x: -3, y: -16, width: 16, height: 28, rx: 5, fill: palette.blue }),
});

export default function drawMetricConversionScene() {
  return createScene({
    altText:
      'A hiker with a backpack and a water bottle stops at a trail sign marked in kilometers.',
    parts: {
      sky: [drawBackground(), drawSun({ x: 96, y: 28 }), drawCloud({ x: 322, y: 34, scale: 0.8 })],
      mountains: [
        drawMountain({ x: 290, y: 112, scale: 0.7, color: palette.purple }),
        drawMountain({ x: 224, y: 112, scale: 0.95 }),
      ],
      ground: [drawGround(110, palette.grass), drawTrail()],
      pines: [
        drawPine({ x: 30, y: 122, scale: 1.2 }),
        drawPine({ x: 72, y: 120, scale: 0.75 }),
        drawPine({ x: 336, y: 122, scale: 0.85 }),
      ],
      sign: drawSignpost({ x: 256, y: 138, text: 'LAKE 3 km' }),
      hiker: drawChild('zara', {
        x: 136,
        y: 148,
        scale: 1.15,
        legs: 'walking',
        rightArm: 'holding',
        backItem: backpack,
        heldItem: waterBottle,
      }),
    },
  });
}
