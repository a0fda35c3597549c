import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawGround, drawMeadow, drawSun } from '../../kit/backdrops.js';
import { drawChild, drawChildHead } from '../../kit/children.js';
import { backpack } from '../../kit/clothing.js';
import { layOutRow } from '../../kit/layout.js';
import { drawPine, drawTree } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';
import { drawVan } from '../../kit/vehicles.js';

function drawPassenger({ x, y }, index) {
  const name = ['omar', 'mei', 'leo'][index];
  return drawChildHead(name, { x, y, scale: 0.36 });
}

export default function drawRemainderInterpretationScene() {
  return createScene({
    altText: 'Children wait to board vans for a field trip. One van is already full.',
    parts: {
      backdrop: [
        drawMeadow(),
        drawGround(126, palette.sand),
        drawSun({ x: 34, y: 28 }),
        drawCloud({ x: 116, y: 38 }),
      ],
      trees: [drawTree({ x: 238, y: 114, scale: 1.1 }), drawPine({ x: 322, y: 112, scale: 1.2 })],
      emptyVan: drawVan({ x: 186, y: 144, color: palette.teal }),
      fullVan: [
        drawVan({ x: 298, y: 144, color: palette.yellow }),
        layOutRow({ x: 267.5, y: 105.5, count: 3, stepX: 25 }).map(drawPassenger),
      ],
      children: [
        drawChild('finn', { x: 32, y: 146, scale: 0.75, rightArm: 'raised' }),
        drawChild('maya', {
          x: 98,
          y: 146,
          scale: 0.75,
          legs: 'walking',
          rightArm: 'pointing',
          backItem: backpack,
        }),
      ],
    },
  });
}
