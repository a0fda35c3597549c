import { drawShape, drawStroke } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawCloud, drawGround, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawTapeMeasure } from '../../kit/instruments.js';
import { drawFlag } from '../../kit/landscape.js';
import { drawDashedStroke } from '../../kit/marks.js';
import { drawBush } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

export default function drawDecimalNotationScene() {
  return createScene({
    altText:
      'A child leaps through the air in a long jump, over a sand pit with a tape measure along its side.',
    parts: {
      backdrop: [
        drawBackground(),
        drawGround(92, palette.grass),
        drawBush({ x: 44, y: 98 }),
        drawBush({ x: 334, y: 98, scale: 0.8 }),
        drawSun({ x: 36, y: 30 }),
        drawCloud({ x: 296, y: 40 }),
      ],
      runway: [
        drawShape('M-5 118H100V138H-5Z', palette.pink),
        drawShape('M88 118h12v20H88Z', palette.white),
      ],
      sandPit: [
        drawShape('M100 114H334V140H100Z', palette.lightYellow),
        drawStroke('M130 124h4M160 132h4M196 123h4M224 131h4M312 124h4', palette.brown),
      ],
      flightPath: drawDashedStroke('M94 116Q112 76 150 68'),
      marker: drawFlag({ x: 284, y: 130, height: 36 }),
      tapeMeasure: drawTapeMeasure({ x: 92, y: 143, intervalCount: 25 }),
      jumper: drawChild('maya', {
        x: 196,
        y: 102,
        rotation: -10,
        legs: 'running',
        leftArm: 'raised',
        rightArm: 'raised',
      }),
    },
  });
}
