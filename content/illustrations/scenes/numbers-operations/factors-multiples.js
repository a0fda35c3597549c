import { stackParts } from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawRoom } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { chefHat } from '../../kit/clothing.js';
import { drawMuffin } from '../../kit/food.js';
import { drawWindow } from '../../kit/furniture.js';
import { layOutGrid } from '../../kit/layout.js';
import { createScene } from '../../kit/scene.js';
import { drawWheel } from '../../kit/vehicles.js';

export default function drawFactorsMultiplesScene() {
  return createScene({
    altText: 'A baker sets muffins in equal rows on a rack.',
    parts: {
      room: [drawRoom(palette.lightOrange), drawWindow({ x: 42, y: 48, scale: 0.85 })],
      rack: stackParts({
        casters: [184, 326].map((x) => drawWheel({ x, y: 143, scale: 0.6 })),
        cabinet: createRect({ x: 166, y: 20, width: 178, height: 116, rx: 6, fill: palette.cream }),
        trays: [55, 92, 129].map((y) =>
          createRect({ x: 162, y, width: 186, height: 7, rx: 3, fill: materialTones.slate }),
        ),
      }),
      muffins: layOutGrid({
        x: 195,
        y: 53,
        rowCount: 3,
        columnCount: 4,
        stepX: 40,
        stepY: 37,
        scale: 1.1,
      }).map(drawMuffin),
      baker: drawChild('omar', {
        x: 106,
        y: 150,
        scale: 1.15,
        hat: chefHat,
        leftArm: 'hip',
        rightArm: 'holding',
        heldItem: drawMuffin({ y: -3 }),
      }),
    },
  });
}
