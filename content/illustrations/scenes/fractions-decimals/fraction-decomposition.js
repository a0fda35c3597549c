import { createRange } from '../../../../src/domain/collections.js';
import {
  drawDisc,
  drawFill,
  drawOutlinedStroke,
  drawShape,
  drawStroke,
  stackParts,
  transformParts,
} from '../../../art/shapes.js';
import { materialTones } from '../../../art/tones.js';
import { palette } from '../../../drawing/palette.js';
import { drawBackground } from '../../kit/backdrops.js';
import { drawApple, drawPieSlice, drawPlate } from '../../kit/food.js';
import { layOutGrid } from '../../kit/layout.js';
import { createScene } from '../../kit/scene.js';

function drawServing({ sliceCount, ...transform }) {
  return transformParts(
    createRange(sliceCount).map((index) =>
      drawPieSlice({ rotation: (index - (sliceCount - 1) / 2) * 60 }),
    ),
    transform,
  );
}

function drawBlanket() {
  const squares = layOutGrid({ x: 15, y: 14, rowCount: 6, columnCount: 15, stepX: 22, stepY: 22 });
  return stackParts({
    checks: squares.map(({ x, y }, index) =>
      drawFill(`M${x} ${y}h22v22h-22Z`, index % 2 === 0 ? palette.pink : palette.cream),
    ),
    hem: drawShape('M15 14H345V146H15Z'),
  });
}

export default function drawFractionDecompositionScene() {
  return createScene({
    altText:
      'On a picnic blanket, equal slices of a berry pie are shared from the pie dish onto plates.',
    parts: {
      lawn: drawBackground(palette.grass),
      blanket: drawBlanket(),
      pieDish: [
        drawDisc({ x: 80, y: 80, radius: 50 }, palette.blue),
        drawDisc({ x: 80, y: 80, radius: 42 }, materialTones.silver),
        drawServing({ x: 80, y: 80, sliceCount: 3, rotation: 180 }),
      ],
      doubleServing: [
        drawPlate({ x: 192, y: 68, radius: 45 }),
        drawServing({ x: 192, y: 87, sliceCount: 2, rotation: -90 }),
      ],
      singleServing: [
        drawPlate({ x: 288, y: 98, radius: 38 }),
        drawServing({ x: 288, y: 122, sliceCount: 1, rotation: -90 }),
      ],
      fork: [
        drawStroke('M196 130H222M222 125h-10q-9 5 0 10h10'),
        drawOutlinedStroke('M166 130H194', palette.yellow, 3),
      ],
      apples: [
        drawApple({ x: 272, y: 36, scale: 1.6 }),
        drawApple({ x: 306, y: 38, scale: 1.6, rotation: 20 }),
      ],
    },
  });
}
