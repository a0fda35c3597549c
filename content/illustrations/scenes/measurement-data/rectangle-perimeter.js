import { createRange } from '../../../../src/domain/collections.js';
import { drawFill } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawPuppy } from '../../kit/animals.js';
import { drawBackground, drawCloud, drawGround, drawSun } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { drawPicket, drawPicketFence } from '../../kit/landscape.js';
import { drawBall } from '../../kit/objects.js';
import { drawTree } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

function drawSideFence(x) {
  return createRange(6).map((index) => drawPicket({ x, y: 70 + index * 14 }));
}

export default function drawRectanglePerimeterScene() {
  return createScene({
    altText:
      'A puppy sits in a rectangular pen with a fence all the way around it. A child waves from outside.',
    parts: {
      backdrop: [
        drawBackground(),
        drawSun({ x: 326, y: 25, scale: 0.8 }),
        drawCloud({ x: 150, y: 30, scale: 0.8 }),
        drawGround(50, palette.grass),
        drawTree({ x: 30, y: 76, scale: 0.8 }),
      ],
      penFloor: drawFill('M66 70H258V152H66Z', palette.lightGreen),
      backFence: drawPicketFence({ x: 66, y: 70, picketCount: 13 }),
      sideFences: [66, 258].map(drawSideFence),
      puppy: drawPuppy({ x: 150, y: 117 }),
      ball: drawBall({ x: 212, y: 112, scale: 0.7 }),
      frontFence: drawPicketFence({ x: 66, y: 152, picketCount: 13 }),
      child: drawChild('ava', { x: 314, y: 150, isFlipped: true, rightArm: 'raised' }),
    },
  });
}
