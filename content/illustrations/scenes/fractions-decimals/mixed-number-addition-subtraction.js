import {
  drawDisc,
  drawOutlinedStroke,
  drawShape,
  drawSmallShape,
  drawStroke,
  positionParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { createRect } from '../../../drawing/svg.js';
import { drawBird } from '../../kit/animals.js';
import { drawRoom } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawTable, drawWindow } from '../../kit/furniture.js';
import { createScene } from '../../kit/scene.js';

const saw = positionParts(
  { rotation: -12 },
  {
    blade: drawSmallShape(`M8-8L62-2V6${'l-3 4l-3-4'.repeat(9)}Z`, materialTones.silver),
    handle: createRect({ x: -6, y: -9, width: 16, height: 18, rx: 5, fill: palette.red }),
  },
);

function drawBirdhouse(transform) {
  return positionParts(transform, {
    walls: drawShape('M-22 0L-26-38L0-60L26-38L22 0Z', palette.teal),
    roof: drawOutlinedStroke('M-32-34L0-62L32-34', palette.red, 5),
    entrance: drawDisc({ y: -31, radius: 9 }, palette.darkBrown),
    perch: drawDisc({ y: -12, radius: 3 }, materialTones.wood),
  });
}

export default function drawMixedNumberAdditionSubtractionScene() {
  return createScene({
    altText: 'A child with a saw cuts boards on a workbench to build a birdhouse.',
    parts: {
      room: [drawRoom(palette.lightPurple), drawWindow({ x: 196, y: 44, scale: 0.9 })],
      spareBoards: [
        drawShape('M14 140L24 40h13L27 140Z', materialTones.wood),
        drawShape('M32 142L39 72h13L45 142Z', palette.orange),
      ],
      workbench: drawTable({ x: 238, y: 152, width: 210 }),
      board: [
        drawShape('M142 100H212v12H142ZM220 100H256v12H220Z', palette.orange),
        drawStroke('M156 101v5M170 101v5M184 101v5M198 101v5'),
      ],
      birdhouse: drawBirdhouse({ x: 296, y: 111 }),
      bird: drawBird({ x: 296, y: 45, isFlipped: true }),
      builder: drawChild('ava', {
        x: 92,
        y: 150,
        scale: 1.15,
        leftArm: 'hip',
        rightArm: 'pointing',
        heldItem: saw,
      }),
    },
  });
}
