import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawPolygon, drawPolygonGallery } from '../../../figures/polygon/index.js';
import { createTriangle } from '../../../geometry/outlines.js';
import { rotatePoints } from '../../../geometry/points.js';
import { markRightAngles, SHAPES } from '../shared/shapes.js';

export default {
  blocks: [
    createTextBlock(
      'Sailboats race across the bay. Every sail is a triangle, but they are not all alike. One has a square corner. Another leans far back. Their angles help us sort them.',
    ),
    createTextBlock(
      'Try to draw a triangle with two square corners. The sides never close up! Every triangle has at least two acute angles. Only the **largest** angle can be right or obtuse, so that angle gives the triangle its name.',
    ),
    createFigureBlock({
      picture: drawPolygonGallery(
        [
          { vertices: SHAPES.acuteTriangle, caption: 'Acute' },
          { ...markRightAngles(SHAPES.rightTriangle), caption: 'Right' },
          { vertices: SHAPES.obtuseTriangle, caption: 'Obtuse' },
        ],
        { itemHeight: 72 },
      ),
      caption:
        'An **acute triangle** has three acute angles. A **right triangle** has one right angle. An **obtuse triangle** has one obtuse angle.',
    }),
    createExampleBlock({
      problem: 'A sail has angles of 35°, 105°, and 40°. What kind of triangle is it?',
      steps: [
        'The largest angle is 105°.',
        'That is more than 90°, so it is an obtuse angle.',
        'The sail is an **obtuse triangle**, even though two of its angles are acute.',
      ],
    }),
    createExampleBlock({
      problem: 'What kind of triangle is this?',
      picture: drawPolygon({ vertices: rotatePoints(SHAPES.rightTriangle, 212) }),
      steps: [
        'The widest corner is at the top.',
        'Fit the corner of a sheet of paper into it. It matches exactly.',
        'This is a **right triangle**, resting on its longest side.',
      ],
    }),
    createWatchOutBlock(
      'A right angle does not have to sit at the bottom. When a boat tips, its sail keeps the same shape. Turn the picture and test each corner.',
    ),
    createTextBlock(
      'Triangles can have a second name that tells about their sides. **Equilateral** means all three sides are equal. **Isosceles** means at least two are equal. **Scalene** means none are equal.',
    ),
    createFigureBlock({
      picture: drawPolygon({
        vertices: createTriangle({ leftDegrees: 90, rightDegrees: 45 }),
        marks: ['rightAngles', 'equalSides'],
        description: 'a triangle with a square corner between two sides that have matching marks',
      }),
      caption: 'Matching marks show equal sides. This triangle is both right and isosceles.',
    }),
  ],
  summary: [
    'Name a triangle by its largest angle: acute, right, or obtuse.',
    'A triangle is acute only if all three angles are acute.',
    'Turning a triangle does not change its angles or its name.',
    'A triangle can have an angle name and a side name, like right and isosceles.',
  ],
};
