import { createRange } from '../../../../src/domain/collections.js';
import { drawFill, transformParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { createLine } from '../../../drawing/svg.js';
import { drawPuppy } from '../../kit/animals.js';
import { drawBackground, drawCloud, drawGround, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawPicket, drawPicketFence } from '../../kit/landscape.js';
import { drawBall } from '../../kit/objects.js';
import { drawTree } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

function drawSideFence(backCorner, stepX) {
  const pickets = createRange(7).map((index) => ({
    x: backCorner.x + index * stepX,
    y: backCorner.y + index * 11,
  }));
  return [transformParts(createLine(pickets), { y: -14 }), pickets.map(drawPicket)];
}

export default function drawRectanglePerimeterScene() {
  return createScene({
    altText:
      'A puppy sits in a rectangular pen with a fence all the way around it. A child waves from outside.',
    parts: {
      backdrop: [
        drawBackground(),
        drawSun({ x: 326, y: 28 }),
        drawCloud({ x: 150, y: 34 }),
        drawGround(62, palette.grass),
        drawTree({ x: 30, y: 76, scale: 0.8 }),
      ],
      penFloor: drawFill('M82 84H274L238 150H46Z', palette.lightGreen),
      backFence: drawPicketFence({ x: 82, y: 84, picketCount: 13 }),
      sideFences: [drawSideFence({ x: 82, y: 84 }, -6), drawSideFence({ x: 274, y: 84 }, -6)],
      puppy: drawPuppy({ x: 152, y: 116, scale: 1.15 }),
      ball: drawBall({ x: 212, y: 112, scale: 0.7 }),
      frontFence: drawPicketFence({ x: 46, y: 150, picketCount: 13 }),
      child: drawChild('ava', { x: 316, y: 150, isFlipped: true, rightArm: 'raised' }),
    },
  });
}
