import { drawOutlinedStroke, transformParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawCloud, drawMeadow, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawCup, drawJug } from '../../kit/food.js';
import { drawTable } from '../../kit/furniture.js';
import { drawTent } from '../../kit/landscape.js';
import { drawPine } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

export default function drawMeasurementWordProblemsScene() {
  return createScene({
    altText: 'At a campsite with a tent, a child pours water from a jug into cups.',
    parts: {
      backdrop: [
        drawMeadow(),
        drawSun({ x: 232, y: 26 }),
        drawCloud({ x: 112, y: 34, scale: 0.8 }),
      ],
      pines: [drawPine({ x: 30, y: 114, scale: 1.3 }), drawPine({ x: 332, y: 114, scale: 1.2 })],
      tent: drawTent({ x: 72, y: 140 }),
      table: drawTable({ x: 278, y: 154, width: 180, scale: 0.55 }),
      stream: drawOutlinedStroke('M239 92Q245 98 245 114', palette.blue, 2.5),
      cups: [
        drawCup({ x: 245, y: 131, drinkColor: palette.blue }),
        drawCup({ x: 272, y: 131, drinkColor: palette.blue }),
        drawCup({ x: 299, y: 131 }),
      ],
      camper: drawChild('leo', {
        x: 168,
        y: 150,
        scale: 1.1,
        rightArm: 'raised',
        heldItem: transformParts(drawJug({ x: 20, y: 20, scale: 0.8, color: palette.teal }), {
          rotation: 45,
        }),
      }),
    },
  });
}
