import { createRange } from '../../../../src/domain/collections.js';
import {
  drawDisc,
  drawFill,
  drawShape,
  drawSmallShape,
  positionParts,
} from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawCat } from '../../kit/animals.js';
import { drawRoom } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { getAccentColor, getSectorPath } from '../../kit/layout.js';
import { drawDashedStroke } from '../../kit/marks.js';
import { createScene } from '../../kit/scene.js';

const FAN_PANEL_DEGREES = 24;

const paperFan = createRange(5).map((index) => {
  const sector = { startDegrees: index * FAN_PANEL_DEGREES - 20, sweepDegrees: FAN_PANEL_DEGREES };
  return [
    drawShape(getSectorPath({ ...sector, radius: 56 }), getAccentColor(index)),
    drawSmallShape(getSectorPath({ ...sector, radius: 22 }), palette.cream),
  ];
});

function drawOpenDoor(transform) {
  return positionParts(transform, {
    frame: drawShape('M-38 0V-110H38V0Z', palette.white),
    view: [
      drawSmallShape('M-31 0V-103H31V0Z', palette.lightBlue),
      drawSmallShape('M-31 0V-30Q0-40 31-30V0Z', palette.grass),
    ],
    swing: [
      drawFill('M31 2H-31Q-30 16-8 22Z', palette.yellow),
      drawDashedStroke('M-31 2Q-30 16-8 22'),
    ],
    door: drawShape('M31 0V-103L-8-91V22Z', palette.red),
    panels: drawSmallShape('M1-82L23-89V-58L1-49ZM1-26L23-36V-8L1 4Z', palette.pink),
    knob: drawDisc({ x: -1, y: -37, radius: 3.5 }, palette.yellow),
  });
}

export default function drawAngleAdditionScene() {
  return createScene({
    altText:
      'A child opens a big paper fan, made of angles side by side, next to a half-open door.',
    parts: {
      room: drawRoom(palette.lightGreen),
      door: drawOpenDoor({ x: 298, y: 124 }),
      child: drawChild('mei', {
        x: 68,
        y: 150,
        scale: 1.2,
        leftArm: 'hip',
        rightArm: 'pointing',
        heldItem: paperFan,
      }),
      cat: drawCat({ x: 218, y: 148, scale: 0.9 }),
    },
  });
}
