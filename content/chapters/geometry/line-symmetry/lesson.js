import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawPolygon, drawPolygonGallery } from '../../../figures/polygon/index.js';
import { addDiagonal, addSymmetryAxes, FIGURES } from './symmetryShapes.js';

export default {
  blocks: [
    createTextBlock(
      'A butterfly lands on a flower and closes its wings. One wing covers the other perfectly. Nothing sticks out!',
    ),
    createFigureBlock({
      picture: drawPolygon(addSymmetryAxes(FIGURES.butterfly)),
      caption: 'The wings fold together along the dashed line.',
    }),
    createTextBlock(
      'A **line of symmetry** is a fold that lands one part exactly on the other. It works like a mirror. Every point on one side has a partner straight across the line, just as far away. Sides that land on each other must be the same length.',
    ),
    createExampleBlock({
      problem:
        'The dashed line is a line of symmetry. How long is the side with the question mark?',
      picture: drawPolygon({
        ...addSymmetryAxes(FIGURES.house),
        sideLabels: ['5 cm', '9 cm', null, null, '?'],
        description:
          'a house shape with a dashed line down its middle. On the right, the roof is 5 cm and the wall is 9 cm. The left roof has a question mark',
      }),
      steps: [
        'Imagine folding the house on the dashed line.',
        'The left side of the roof lands on the right side of the roof.',
        'They match, so the missing length is **5 cm**.',
      ],
    }),
    createTextBlock(
      'A shape can have one line of symmetry, many, or none at all. The lines can run up and down, across, or on a slant. If you turn the shape, its lines turn with it.',
    ),
    createFigureBlock({
      picture: drawPolygonGallery([
        { ...addSymmetryAxes(FIGURES.letterT), caption: '1 line' },
        { ...addSymmetryAxes(FIGURES.equilateralTriangle), caption: '3 lines' },
        { ...FIGURES.parallelogram, caption: 'No lines' },
      ]),
      caption: 'Try folds through the corners and through the middles of the sides.',
    }),
    createExampleBlock({
      problem: 'How many lines of symmetry does a square have?',
      picture: drawPolygon(addSymmetryAxes(FIGURES.square)),
      steps: [
        'Fold it left to right, then top to bottom. Both folds match.',
        'Fold it corner to corner, both ways. All its sides are equal, so these match too.',
        'A square has 2 + 2 = **4** lines of symmetry.',
      ],
    }),
    createWatchOutBlock(
      'Two parts of the same size are not enough. Fold a sheet of notebook paper so the crease joins two opposite corners. The two triangles are the same size, but their tips stick out.',
    ),
    createFigureBlock({
      picture: drawPolygon(addDiagonal(FIGURES.rectangle)),
      caption: 'This is **not** a line of symmetry.',
    }),
  ],
  summary: [
    'A line of symmetry is a fold that makes two parts match exactly.',
    'Matching points are the same distance from the line, on opposite sides.',
    'A square has 4 lines of symmetry. A long rectangle has only 2.',
    'Turning a shape does not change how many lines of symmetry it has.',
  ],
};
