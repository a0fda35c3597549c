import { drawShape, drawStroke, mirrorParts, transformParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawCloud, drawSun, drawWater } from '../../kit/backdrops.js';
import { drawSkyline, drawTower } from '../../kit/buildings.js';
import { drawDashedStroke } from '../../kit/marks.js';
import { createScene } from '../../kit/scene.js';
import { drawAirplane } from '../../kit/vehicles.js';

export default function drawMultiDigitSubtractionScene() {
  return createScene({
    altText: 'A plane is partway along its flight path from one city to another.',
    parts: {
      sky: [
        drawBackground(),
        drawCloud({ x: 44, y: 34 }),
        drawCloud({ x: 210, y: 98, scale: 0.8 }),
        drawSun({ x: 328, y: 26 }),
      ],
      sea: drawWater(136),
      shores: transformParts(
        mirrorParts(drawShape('M66 165Q68 134 92 134H185V165Z', palette.grass)),
        { x: 180 },
      ),
      departureCity: drawSkyline({ x: 46, y: 136, scale: 0.65 }),
      arrivalCity: [
        drawTower({ x: 294, y: 136, scale: 0.65, floorCount: 3, color: palette.pink }),
        drawTower({ x: 317, y: 136, scale: 0.65, floorCount: 6, color: palette.blue }),
        drawTower({ x: 340, y: 136, scale: 0.65, floorCount: 4, color: palette.yellow }),
      ],
      flownPath: drawStroke('M48 66Q80 44 124 42', palette.red, 3),
      remainingPath: drawDashedStroke('M208 42Q280 42 315 66'),
      airplane: drawAirplane({ x: 158, y: 42 }),
    },
  });
}
