import { createRange } from '../../../../src/domain/collections.js';
import { positionParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawGround } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawCup, drawJug, drawPlate, drawWaffleQuarter } from '../../kit/food.js';
import { drawWindow } from '../../kit/furniture.js';
import { createScene } from '../../kit/scene.js';

function drawWafflePlate({ quarterCount, ...transform }) {
  return positionParts(transform, {
    plate: drawPlate({ radius: 40 }),
    quarters: createRange(quarterCount).map((index) => drawWaffleQuarter({ rotation: index * 90 })),
  });
}

export default function drawMixedNumberConversionScene() {
  return createScene({
    altText:
      'A child at breakfast has two whole waffles, each in four equal parts, and one part of another waffle.',
    parts: {
      wall: [drawBackground(palette.lightYellow), drawWindow({ x: 60, y: 33, scale: 0.85 })],
      child: drawChild('omar', { x: 180, y: 98, leftArm: 'raised', rightArm: 'raised' }),
      tablecloth: drawGround(68, palette.purple),
      juice: [
        drawJug({ x: 312, y: 76, isFlipped: true, drinkColor: palette.orange }),
        drawCup({ x: 246, y: 78, scale: 1.2, drinkColor: palette.orange }),
      ],
      waffles: [4, 4, 1].map((quarterCount, index) =>
        drawWafflePlate({ quarterCount, x: 80 + index * 100, y: 117, scale: 0.94 }),
      ),
    },
  });
}
