import { positionParts } from '../../../art/shapes.js';
import { palette } from '../../../drawing/palette.js';
import { drawMeadow } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { sunHat } from '../../kit/clothing.js';
import { drawApple } from '../../kit/food.js';
import { drawCrate } from '../../kit/furniture.js';
import { layOutPile, layOutRow, ORIGIN } from '../../kit/layout.js';
import { drawBucket } from '../../kit/objects.js';
import { drawTree } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

function drawAppleTree(transform) {
  return positionParts(transform, {
    tree: drawTree(ORIGIN),
    apples: [
      { x: -21, y: -44 },
      { x: 3, y: -64 },
      { x: 0, y: -41 },
      { x: 22, y: -50 },
    ].map(drawApple),
  });
}

const pickedApples = layOutPile({ x: 0, y: -3, rowCount: 3, stepX: 15, stepY: 9, scale: 1.1 }).map(
  drawApple,
);

export default function drawOneDigitMultiplicationScene() {
  return createScene({
    altText:
      'A child picks apples in an orchard, beside crates that each hold the same number of apples.',
    parts: {
      backdrop: drawMeadow(),
      trees: layOutRow({ x: 52, y: 114, count: 4, stepX: 86, scale: 1.12 }).map(drawAppleTree),
      crates: layOutRow({ x: 181, y: 153, count: 3, stepX: 68, contents: pickedApples }).map(
        drawCrate,
      ),
      picker: drawChild('ava', {
        x: 92,
        y: 153,
        scale: 0.9,
        hat: sunHat,
        rightArm: 'holding',
        heldItem: drawApple({ x: 2, y: -8, scale: 1.2 }),
      }),
      basket: drawBucket({ x: 46, y: 153, color: palette.yellow }),
    },
  });
}
