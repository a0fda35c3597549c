import {
  drawDot,
  drawOutlinedStroke,
  drawOval,
  drawShape,
  drawSmallShape,
  drawStroke,
  mirrorParts,
  positionParts,
  transformParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawCloud, drawGround } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { bandHat } from '../../kit/clothing.js';
import { layOutGrid } from '../../kit/layout.js';
import { createScene } from '../../kit/scene.js';

const trumpet = drawSmallShape('M-8-5H8Q15-5 18-12V6Q15-1 8-1H-8Z', palette.yellow);
const TRUMPETER_NAMES = ['omar', 'mei', 'leo', 'ava', 'jay', 'zara'];

function drawTrumpeter(transform, index) {
  return drawChild(TRUMPETER_NAMES[index], {
    ...transform,
    hat: bandHat,
    legs: 'walking',
    rightArm: 'holding',
    heldItem: transformParts(trumpet, { rotation: -25 }),
  });
}

function drawDrummer(transform) {
  return positionParts(transform, {
    sticks: mirrorParts(drawOutlinedStroke('M31-69L41-88', materialTones.wood, 1)),
    child: drawChild('maya', { hat: bandHat, leftArm: 'raised', rightArm: 'raised' }),
    drum: [
      drawShape('M-19-38V-19Q0-11 19-19V-38Z', palette.red),
      drawStroke('M-15-31l7 12l8-11l8 11l7-12', palette.white),
      drawOval({ y: -38, width: 38, height: 11 }, palette.white),
    ],
  });
}

function drawMusicNote(transform) {
  return transformParts(
    [
      drawStroke('M3 0V-15l11-3V-3'),
      drawDot({ radius: 3.6 }),
      drawDot({ x: 11, y: -3, radius: 3.6 }),
    ],
    transform,
  );
}

export default function drawPrimeCompositeNumbersScene() {
  return createScene({
    altText: 'A marching band stands in equal rows, with one drummer left over at the side.',
    parts: {
      field: [
        drawBackground(),
        drawCloud({ x: 326, y: 28, scale: 0.7 }),
        drawGround(52, palette.grass),
        drawStroke('M0 78H360M0 152H360', palette.white, 3),
      ],
      band: layOutGrid({
        x: 38,
        y: 77,
        rowCount: 2,
        columnCount: 3,
        stepX: 66,
        stepY: 76,
        scale: 0.62,
      }).map(drawTrumpeter),
      drummer: drawDrummer({ x: 294, y: 144 }),
      music: drawMusicNote({ x: 226, y: 36 }),
    },
  });
}
