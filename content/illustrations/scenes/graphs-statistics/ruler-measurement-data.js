import {
  drawShape,
  drawSmallShape,
  drawStroke,
  getOvalPath,
  positionParts,
} from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawTabletop } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawWindow } from '../../kit/furniture.js';
import { drawMagnifier, drawRuler } from '../../kit/instruments.js';
import { drawShell } from '../../kit/landscape.js';
import { createScene } from '../../kit/scene.js';

/** The origin is the left tip, and the length is 108 pt. */
function drawSpiralShell(transform) {
  return positionParts(transform, {
    cone: drawShape('M0 0L70-17C96-24 108-8 108 2C104 16 88 19 70 16Z', palette.lightOrange),
    whorls: drawStroke('M20-5q4 5 1 10M38-9q6 9 2 18M58-14q8 14 2 28'),
    opening: drawSmallShape(getOvalPath({ x: 90, y: 3, width: 22, height: 15 }), palette.pink),
  });
}

export default function drawRulerMeasurementDataScene() {
  return createScene({
    altText:
      'A child measures a long shell with a ruler on a table, with more shells waiting beside it.',
    parts: {
      wall: [drawBackground(palette.lightTeal), drawWindow({ x: 60, y: 36, scale: 0.9 })],
      child: drawChild('maya', {
        x: 200,
        y: 102,
        rightArm: 'holding',
        leftArm: 'low',
        heldItem: drawMagnifier({ rotation: 30, scale: 0.85 }),
      }),
      table: drawTabletop(76),
      ruler: drawRuler({ x: 24, y: 121, intervalCount: 20, tickSpacing: 9, height: 24 }),
      measuredShell: drawSpiralShell({ x: 33, y: 102 }),
      guideLines: drawStroke('M33 106V121M141 108V121', palette.darkBlue, 1.5),
      otherShells: [
        drawShell({ x: 196, y: 112, scale: 1.2, color: palette.white }),
        drawShell({ x: 262, y: 138, scale: 1.8, rotation: -10 }),
        drawShell({ x: 306, y: 112, scale: 1.2, color: palette.purple }),
        drawShell({ x: 326, y: 146, scale: 1.3, rotation: 15, color: palette.lightTeal }),
      ],
    },
  });
}
