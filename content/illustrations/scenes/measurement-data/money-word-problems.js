import { drawSmallShape, drawStroke, positionParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawTeddyBear } from '../../kit/animals.js';
import { drawCloud, drawMeadow } from '../../kit/backdrops.js';
import { drawStall } from '../../kit/buildings.js';
import { drawChild } from '../../kit/children.js';
import { layOutPile } from '../../kit/layout.js';
import { drawLettering } from '../../kit/marks.js';
import { drawBall, drawBalloon, drawCoin } from '../../kit/objects.js';
import { createScene } from '../../kit/scene.js';
import { drawVan } from '../../kit/vehicles.js';

function drawPriceTag({ text, ...transform }) {
  return positionParts(transform, {
    string: drawStroke('M0-6V0'),
    tag: drawSmallShape('M-16 4L0-1L16 4V22H-16Z', palette.yellow),
    price: drawLettering(text, { y: 18 }),
  });
}

export default function drawMoneyWordProblemsScene() {
  return createScene({
    altText:
      'A child brings coins to a toy stall, where a teddy bear, a ball and a toy van have price tags.',
    parts: {
      backdrop: [drawMeadow(), drawCloud({ x: 44, y: 34 })],
      balloons: [
        drawBalloon({ x: 297, y: 113, rotation: 38, color: palette.yellow }),
        drawBalloon({ x: 295, y: 84, rotation: 28, color: palette.red }),
      ],
      stall: drawStall({ x: 228, y: 150, color: palette.blue }),
      toys: [
        drawTeddyBear({ x: 189, y: 113, scale: 0.85 }),
        drawBall({ x: 226, y: 112 }),
        drawVan({ x: 264, y: 113, scale: 0.42, color: palette.green }),
      ],
      priceTags: ['$5', '$2', '$3'].map((text, index) =>
        drawPriceTag({ text, x: 188 + index * 39, y: 124 }),
      ),
      shopper: drawChild('ava', {
        x: 72,
        y: 150,
        scale: 1.15,
        legs: 'walking',
        rightArm: 'holding',
        heldItem: layOutPile({ x: 4, y: -9, rowCount: 2, stepX: 12, stepY: 10 }).map(drawCoin),
      }),
    },
  });
}
