import { drawSmallShape, transformParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawMeadow, drawSun } from '../../kit/backdrops.js';
import { drawStall } from '../../kit/buildings.js';
import { drawChild } from '../../kit/children.js';
import { drawCup, drawJug } from '../../kit/food.js';
import { drawCrate } from '../../kit/furniture.js';
import { layOutPile, layOutRow } from '../../kit/layout.js';
import { drawCoin } from '../../kit/objects.js';
import { createScene } from '../../kit/scene.js';

const lemons = layOutPile({ x: 0, y: -3, rowCount: 3, stepX: 16, stepY: 8 }).map((transform) =>
  transformParts(drawSmallShape('M-9 0Q0-13 9 0Q0 13-9 0Z', palette.yellow), transform),
);

export default function drawMultiStepWordProblemsScene() {
  return createScene({
    altText: 'A child sells lemonade at a stand while a customer holds out a coin.',
    parts: {
      backdrop: [drawMeadow(), drawSun({ x: 322, y: 30 }), drawCloud({ x: 48, y: 36 })],
      stand: drawStall({
        x: 186,
        y: 148,
        color: palette.yellow,
        text: 'LEMONADE',
        vendor: drawChild('jay', { y: -12, scale: 0.88, rightArm: 'raised' }),
      }),
      jug: drawJug({ x: 151, y: 111, scale: 0.75, isFlipped: true, drinkColor: palette.yellow }),
      cups: layOutRow({
        x: 215,
        y: 111,
        count: 2,
        stepX: 19,
        scale: 0.8,
        drinkColor: palette.yellow,
      }).map(drawCup),
      customer: drawChild('finn', {
        x: 56,
        y: 150,
        rightArm: 'pointing',
        heldItem: drawCoin({ x: 5, y: -7 }),
      }),
      lemonCrate: drawCrate({ x: 304, y: 148, contents: lemons }),
    },
  });
}
