import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawPolygon, drawPolygonGallery } from '../../../figures/polygon/index.js';
import { rotatePoints } from '../../../geometry/points.js';
import { drawLetteredGallery } from '../shared/shapeGallery.js';
import { markRightAngles, SHAPES } from '../shared/shapes.js';
import { markSidesAndAngles } from './quadrilaterals.js';

export default {
  blocks: [
    createTextBlock(
      'A robot builder is sorting tiles. Each tile is a **quadrilateral**, a shape with four straight sides. The robot cannot guess by looks. It needs rules! First it checks for parallel sides.',
    ),
    createFigureBlock({
      picture: drawPolygonGallery(
        [
          { vertices: SHAPES.isoscelesTrapezoid, marks: ['parallelSides'], caption: 'Trapezoid' },
          { vertices: SHAPES.parallelogram, marks: ['parallelSides'], caption: 'Parallelogram' },
        ],
        { columnCount: 2, itemHeight: 72 },
      ),
      caption:
        'Matching arrows mark parallel sides. This **trapezoid** has one pair. A **parallelogram** has two pairs.',
    }),
    createTextBlock(
      'Next it checks corners and lengths. Perpendicular sides meet at a right angle. A **rectangle** has four right angles. A **rhombus** has four equal sides. A **square** has both.',
    ),
    createFigureBlock({
      picture: drawPolygonGallery(
        [
          { ...markSidesAndAngles(SHAPES.rectangle), caption: 'Rectangle' },
          { ...markSidesAndAngles(SHAPES.rhombus), caption: 'Rhombus' },
          { ...markSidesAndAngles(SHAPES.square), caption: 'Square' },
        ],
        { itemHeight: 66 },
      ),
      caption: 'Sides with matching marks are equal. All three shapes are parallelograms too.',
    }),
    createTextBlock(
      'A shape can pass more than one rule, so it can have more than one name. A poodle is also a dog and an animal. In the same way, a square is also a rectangle, a rhombus, and a parallelogram. The **most exact** name is the one that tells the most about the shape.',
    ),
    createExampleBlock({
      problem: 'The robot needs rectangles. Which tiles can it use?',
      picture: drawLetteredGallery(
        [SHAPES.square, SHAPES.rightTrapezoid, rotatePoints(SHAPES.rectangle, 30)].map(
          markRightAngles,
        ),
      ),
      steps: [
        'The rule for a rectangle is four right angles.',
        'Tile B has only two, so it fails.',
        'Tiles **A and C** pass. The rule does not say that a rectangle must be long.',
      ],
    }),
    createExampleBlock({
      problem: 'What is the most exact name for this tile?',
      picture: drawPolygon(markSidesAndAngles(rotatePoints(SHAPES.square, 45))),
      steps: [
        'It has four equal sides, so it is a rhombus.',
        'It has four right angles, so it is a rectangle too.',
        'A shape that passes both rules is a **square**.',
      ],
    }),
    createWatchOutBlock(
      'A square standing on its corner is still a square. Trust the sides and angles, not the way the shape is turned.',
    ),
  ],
  summary: [
    'A quadrilateral has four straight sides.',
    'A parallelogram has two pairs of parallel sides.',
    'A rectangle has four right angles. A rhombus has four equal sides.',
    'A shape can have many names. A square is also a rectangle, a rhombus, and a parallelogram.',
  ],
};
