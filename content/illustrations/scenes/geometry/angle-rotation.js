import {
  drawDisc,
  drawDot,
  drawFill,
  drawOutlinedStroke,
  drawOval,
  drawShape,
  drawStroke,
  mirrorParts,
  positionParts,
  transformParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { layOutGrid } from '../../kit/layout.js';
import { drawPine } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

const skateBlade = drawStroke('M-2 0v4M6 0v4M-6 4H9q3 0 3-3');

function drawSnowman(transform) {
  return positionParts(transform, {
    arms: mirrorParts(drawStroke('M12-24l16-10m-6 4v-7')),
    body: [
      drawDisc({ y: -16, radius: 17 }, palette.white),
      drawDisc({ y: -42, radius: 12 }, palette.white),
    ],
    scarf: drawOutlinedStroke('M-9-31H8l2 10', palette.red, 2),
    face: [
      mirrorParts(drawDot({ x: 4, y: -45, radius: 1.6 })),
      drawFill('M1-42v4L-9-39Z', palette.brightOrange),
    ],
    hat: drawShape('M-13-52H13H8V-64H-8V-52Z', materialTones.charcoal),
  });
}

export default function drawAngleRotationScene() {
  return createScene({
    altText: 'A skater spins on a frozen pond. A curved arrow on the ice shows the turn.',
    parts: {
      sky: drawBackground(),
      snowflakes: layOutGrid({
        x: 16,
        y: 14,
        rowCount: 2,
        columnCount: 10,
        stepX: 37,
        stepY: 36,
      }).map(({ x, y }, index) =>
        drawDot({ x, y: y + (index % 2) * 14, radius: 2.5 }, palette.white),
      ),
      snow: drawShape('M-5 94Q90 78 180 90T365 88V165H-5Z', palette.white),
      pines: [drawPine({ x: 30, y: 106, scale: 1.1 }), drawPine({ x: 74, y: 96, scale: 0.75 })],
      snowman: drawSnowman({ x: 320, y: 108 }),
      ice: drawOval({ x: 180, y: 128, width: 280, height: 54 }, palette.lightTeal),
      turnArrow: drawStroke(
        'M214 114C276 124 236 146 180 146S92 128 128 117m-13-3l13 3l-8 10',
        palette.darkBlue,
        3,
      ),
      skater: positionParts(
        { x: 180, y: 126, scale: 1.15 },
        {
          blades: [
            transformParts(skateBlade, { x: 1 }),
            transformParts(skateBlade, { x: -32, y: -15, rotation: 70 }),
          ],
          child: drawChild('ava', { legs: 'spinning', leftArm: 'pointing', rightArm: 'raised' }),
          skirt: drawShape('M-13-30H13L23-20Q0-14-20-22Z', palette.pink),
        },
      ),
    },
  });
}
