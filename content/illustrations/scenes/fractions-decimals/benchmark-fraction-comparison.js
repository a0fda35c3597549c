import { drawDisc } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawMeadow, drawSun, drawTrail } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { backpack } from '../../kit/clothing.js';
import { drawFlag, drawSignpost } from '../../kit/landscape.js';
import { drawDashedStroke } from '../../kit/marks.js';
import { drawPine } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

export default function drawBenchmarkFractionComparisonScene() {
  return createScene({
    altText:
      'Two hikers are on a trail with a flag at its halfway point. One has not reached the flag and the other has passed it.',
    parts: {
      backdrop: [
        drawMeadow(),
        drawTrail(),
        drawCloud({ x: 44, y: 34 }),
        drawSun({ x: 326, y: 28 }),
      ],
      pines: [drawPine({ x: 26, y: 118, scale: 0.8 }), drawPine({ x: 334, y: 120, scale: 0.8 })],
      route: [
        drawDashedStroke('M20 140H340', palette.darkBrown),
        [20, 180, 340].map((x) => drawDisc({ x, y: 140, radius: 5 }, palette.red)),
      ],
      halfwayMarker: [
        drawFlag({ x: 180, y: 76, scale: 1.5 }),
        drawSignpost({ x: 180, y: 138, text: 'HALFWAY' }),
      ],
      hikers: [
        drawChild('jay', {
          x: 92,
          y: 144,
          scale: 0.9,
          legs: 'walking',
          rightArm: 'holding',
          backItem: backpack,
        }),
        drawChild('mei', {
          x: 272,
          y: 144,
          scale: 0.9,
          legs: 'walking',
          rightArm: 'raised',
          backItem: backpack,
        }),
      ],
    },
  });
}
