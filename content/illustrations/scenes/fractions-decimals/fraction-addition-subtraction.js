import { drawShape, drawStroke, positionParts, transformParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawButterfly } from '../../kit/animals.js';
import { drawCloud, drawMeadow, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { layOutRow } from '../../kit/layout.js';
import { drawPoppy, drawTulip } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

const sections = layOutRow({ x: 114, y: 130, count: 8, stepX: 31 });

const wateringCan = positionParts(
  { rotation: 12 },
  {
    handle: drawShape('M8-8C-6-10-6 8 8 8'),
    spout: drawShape('M26 6L40-10l3 4L28 12Z', palette.teal),
    tank: drawShape('M6-12H28V14H6Z', palette.teal),
  },
);

export default function drawFractionAdditionSubtractionScene() {
  return createScene({
    altText:
      'A child waters a flower bed that is split into equal parts. Some parts have tulips, some have poppies and some are empty.',
    parts: {
      backdrop: [drawMeadow(), drawSun({ x: 320, y: 32 }), drawCloud({ x: 214, y: 40 })],
      tulips: sections.slice(0, 2).map(drawTulip),
      poppies: sections.slice(2, 5).map(drawPoppy),
      bed: sections.map((section) =>
        transformParts(drawShape('M-15.5 0h31v22h-31Z', palette.brown), section),
      ),
      gardener: drawChild('maya', {
        x: 40,
        y: 132,
        scale: 1.1,
        rightArm: 'raised',
        heldItem: wateringCan,
      }),
      water: drawStroke('M127 60l4 3M122 66l1 5M135 69l3 4M128 75l1 5M119 77v4', palette.darkBlue),
      butterfly: drawButterfly({ x: 278, y: 74, scale: 0.25, rotation: 20 }),
    },
  });
}
