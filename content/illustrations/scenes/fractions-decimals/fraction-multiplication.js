import { frog } from '../../../art/avatars/forestAnimals.js';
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
import { palette } from '../../../drawing/palette.js';
import { drawBackground, drawCloud, drawSun, drawWater } from '../../kit/backdrops.js';
import { layOutRow } from '../../kit/layout.js';
import { drawDashedStroke } from '../../kit/marks.js';
import { createScene } from '../../kit/scene.js';

const JUMP_LENGTH = 72;
const lilyPads = layOutRow({ x: 36, y: 126, count: 5, stepX: JUMP_LENGTH });

function drawLilyPad(transform) {
  return transformParts(
    drawShape('M4 1L20 8C-6 16-28 8-28 0C-28-14 28-14 28 1Z', palette.grass),
    transform,
  );
}

function drawFrog(transform) {
  return positionParts(transform, {
    hindLegs: mirrorParts(drawShape('M10-4C14-32 38-22 22-4L30 0H10Z', palette.green)),
    body: [
      drawOval({ y: -16, width: 32, height: 32 }, palette.green),
      drawDot({ y: -12, radius: 9 }, palette.lightYellow),
    ],
    frontFeet: mirrorParts(drawSmallShape('M3 2L9-8L15 2Z', palette.green)),
    head: transformParts(frog, { y: -41, scale: 0.75 }),
  });
}

function drawCattail(transform) {
  return transformParts(
    [
      drawStroke('M0 0V-58M0 0Q2-20 10-30', palette.darkGreen, 3),
      drawOutlinedStroke('M0-36V-50', palette.brown, 5),
    ],
    transform,
  );
}

export default function drawFractionMultiplicationScene() {
  return createScene({
    altText: 'A frog crosses a pond in equal jumps, from one lily pad to the next.',
    parts: {
      sky: [drawBackground(), drawSun({ x: 36, y: 30 }), drawCloud({ x: 140, y: 38 })],
      cattails: [
        drawCattail({ x: 322, y: 104 }),
        drawCattail({ x: 340, y: 104, scale: 1.2, rotation: 4 }),
      ],
      pond: drawWater(96),
      lilyPads: lilyPads.map(drawLilyPad),
      jumps: lilyPads
        .slice(0, 3)
        .map(({ x, y }) =>
          drawDashedStroke(`M${x} ${y - 4}q${JUMP_LENGTH / 2} -124 ${JUMP_LENGTH} 0`),
        ),
      jumper: drawFrog(lilyPads[3]),
    },
  });
}
