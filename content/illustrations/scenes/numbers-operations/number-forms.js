import { drawSmallShape, drawSparkle, drawStroke, positionParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawBunting, drawRoom } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { layOutRow } from '../../kit/layout.js';
import { drawLettering, drawStar } from '../../kit/marks.js';
import { drawBalloon } from '../../kit/objects.js';
import { createScene } from '../../kit/scene.js';

function drawPrizeCheck(transform) {
  return positionParts(transform, {
    paper: createRect({ x: -82, y: -38, width: 164, height: 76, rx: 5, fill: palette.lightGreen }),
    emblem: drawStar({ x: -64, y: -20 }),
    title: drawLettering('PRIZE', { x: -24, y: -14 }),
    amountBox: [
      drawSmallShape('M12-30H74V-8H12Z', palette.white),
      drawLettering('$', { x: 22, y: -13 }),
    ],
    writingLines: drawStroke('M-72 10H72M10 30H72', palette.darkGreen),
    handwriting: drawStroke(
      `M32-18${'q3-7 6 0t6 0'.repeat(3)}M-68 3${'q3-8 6 0t6 0'.repeat(10)}M20 25q12-16 8-4t10-2t8 3t18-2`,
      palette.darkBlue,
    ),
  });
}

export default function drawNumberFormsScene() {
  return createScene({
    altText:
      'Two children on a stage hold up a giant prize check while balloons float beside them.',
    parts: {
      room: [drawRoom(palette.lightOrange), drawBunting()],
      check: drawPrizeCheck({ x: 180, y: 82 }),
      winners: [
        drawChild('ava', { x: 66, y: 148, rightArm: 'holding', leftArm: 'raised' }),
        drawChild('jay', { x: 294, y: 148, leftArm: 'holding', rightArm: 'raised' }),
      ],
      balloons: [
        drawBalloon({ x: 34, y: 75, rotation: -16, scale: 0.85, color: palette.red }),
        drawBalloon({ x: 326, y: 75, rotation: 16, scale: 0.85, color: palette.blue }),
      ],
      sparkles: layOutRow({ x: 120, y: 31, count: 3, stepX: 60 }).map(drawSparkle),
    },
  });
}
