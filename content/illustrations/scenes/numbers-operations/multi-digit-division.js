import {
  drawShape,
  drawSmallShape,
  drawSparkle,
  drawStroke,
  mirrorParts,
  positionParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawCloud, drawWater } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { pirateHat } from '../../kit/clothing.js';
import { layOutPile } from '../../kit/layout.js';
import { drawCoin } from '../../kit/objects.js';
import { createScene } from '../../kit/scene.js';
import { drawSailboat } from '../../kit/vehicles.js';

function drawCoinPile(options) {
  return layOutPile({ ...options, stepX: 13, stepY: 9 }).map(drawCoin);
}

function drawTreasureChest(transform) {
  return positionParts(transform, {
    lid: drawShape('M-38-36L-42-66Q0-88 42-66L38-36Z', palette.darkBrown),
    coins: drawCoinPile({ x: 0, y: -36, rowCount: 5 }).slice(1),
    box: [drawShape('M-38 0V-36H38V0Z', palette.brown), drawStroke('M-38-18H38')],
    straps: mirrorParts(drawSmallShape('M22 0V-36h8V0Z', materialTones.gold)),
    lock: [drawSmallShape('M-7-30H7V-14H-7Z', palette.yellow), drawShape('M0-24v4')],
  });
}

export default function drawMultiDigitDivisionScene() {
  return createScene({
    altText: 'Two pirates on an island share a chest of gold coins into equal piles.',
    parts: {
      sky: [drawBackground(), drawCloud({ x: 96, y: 32, scale: 0.8 }), drawWater(80)],
      ship: drawSailboat({
        x: 258,
        y: 88,
        scale: 0.5,
        sailPath: 'M-26-26Q-14-50-26-74H26Q38-50 26-26Z',
        sailColor: materialTones.charcoal,
        hullColor: palette.brown,
      }),
      island: drawShape('M-5 126Q180 78 365 126V165H-5Z', palette.lightYellow),
      chest: drawTreasureChest({ x: 180, y: 138 }),
      shares: [108, 252].map((x) => drawCoinPile({ x, y: 144, rowCount: 3 })),
      pirates: [
        drawChild('ava', {
          x: 52,
          y: 150,
          scale: 1.1,
          hat: pirateHat,
          leftArm: 'hip',
          rightArm: 'holding',
          heldItem: drawCoin({ x: 3, y: -8 }),
        }),
        drawChild('omar', {
          x: 314,
          y: 150,
          scale: 1.1,
          hat: pirateHat,
          leftArm: 'low',
          rightArm: 'hip',
        }),
      ],
      sparkles: [
        { x: 148, y: 46 },
        { x: 182, y: 34 },
        { x: 212, y: 46 },
      ].map(drawSparkle),
    },
  });
}
