import { drawDisc, drawShape, transformParts } from '../../../art/shapes.js';
import { SHAPE_COLORS } from '../../../figures/patternSequence/shapes.js';
import { drawCloud, drawMeadow, drawTrail } from '../../kit/backdrops.js';
import { drawChild } from '../../kit/children.js';
import { detectiveHat } from '../../kit/clothing.js';
import { drawMagnifier } from '../../kit/instruments.js';
import { layOutRow } from '../../kit/layout.js';
import { drawBush, drawPine, drawTree } from '../../kit/plants.js';
import { createScene } from '../../kit/scene.js';

const REPEATING_SHAPES = [
  drawDisc({ radius: 12 }, SHAPE_COLORS.circle),
  drawShape('M-13 12L0-12L13 12Z', SHAPE_COLORS.triangle),
  drawShape('M-12-12H12V12H-12Z', SHAPE_COLORS.square),
];

export default function drawNumberShapePatternsScene() {
  return createScene({
    altText:
      'A child detective with a magnifying glass follows a trail of shapes that repeats: circle, triangle, square.',
    parts: {
      backdrop: [drawMeadow(), drawTrail(), drawCloud({ x: 170, y: 38 })],
      plants: [
        drawTree({ x: 306, y: 116 }),
        drawPine({ x: 246, y: 116, scale: 0.8 }),
        drawBush({ x: 196, y: 114, scale: 0.8 }),
      ],
      shapeTrail: layOutRow({ x: 128, y: 136, count: 7, stepX: 35 }).map((transform, index) =>
        transformParts(REPEATING_SHAPES[index % REPEATING_SHAPES.length], transform),
      ),
      detective: drawChild('mei', {
        x: 54,
        y: 148,
        scale: 1.2,
        hat: detectiveHat,
        legs: 'walking',
        leftArm: 'hip',
        rightArm: 'holding',
        heldItem: drawMagnifier({ rotation: 65 }),
      }),
    },
  });
}
