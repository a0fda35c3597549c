import { drawDisc, drawOutlinedStroke, drawStroke, stackParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawBunting, drawRoom } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawEasel } from '../../kit/furniture.js';
import { drawLettering, drawStar } from '../../kit/marks.js';
import { drawBookStack } from '../../kit/objects.js';
import { createScene } from '../../kit/scene.js';

const goalChart = stackParts({
  title: drawLettering('GOAL', { x: 20, y: -62 }),
  tube: drawOutlinedStroke('M-28-70V-20', palette.white, 11),
  bulb: drawDisc({ x: -28, y: -18, radius: 11 }, palette.red),
  level: drawStroke('M-28-46V-20', palette.red, 11),
  ticks: drawStroke('M-16-68h8M-16-56h8M-16-44h8M-16-32h8'),
  star: drawStar({ x: 22, y: -32, scale: 1.6 }),
});

export default function drawMultiStepDataProblemsScene() {
  return createScene({
    altText:
      'At a school book drive, children stack books beside a goal chart that is partly filled.',
    parts: {
      room: [drawRoom(palette.lightYellow), drawBunting()],
      chart: drawEasel({ x: 180, y: 142, contents: goalChart }),
      bookStacks: [
        drawBookStack({ x: 100, y: 150, bookCount: 3 }),
        drawBookStack({ x: 262, y: 150, bookCount: 7 }),
      ],
      children: [
        drawChild('zara', {
          x: 44,
          y: 150,
          scale: 1.1,
          rightArm: 'holding',
          heldItem: drawBookStack({ x: 10, y: -3, bookCount: 2, scale: 0.9 }),
        }),
        drawChild('leo', { x: 319, y: 150, scale: 1.1, leftArm: 'holding', rightArm: 'hip' }),
      ],
    },
  });
}
