import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import {
  drawLineDiagram,
  drawLineDiagramGallery,
  drawStreetMap,
} from '../../../figures/lineDiagram/index.js';
import { drawPolygon } from '../../../figures/polygon/index.js';
import { SHAPES } from '../shared/shapes.js';
import { createPairDiagram, LINE_PAIRS } from './linePairs.js';

const MEETING_POINT = { x: 230, y: 0 };

export default {
  blocks: [
    createTextBlock(
      'Look down on a town from above. The two rails of the train track run side by side and never meet. Streets cross each other, and many make neat square corners.',
    ),
    createTextBlock(
      '**Parallel** lines are like the rails. They point the same way, so the gap between them never changes. Lines that meet are **intersecting**. If they meet at a right angle, they are also **perpendicular**.',
    ),
    createFigureBlock({
      picture: drawLineDiagramGallery([
        { ...createPairDiagram(LINE_PAIRS.parallel, 0), caption: 'Parallel' },
        { ...createPairDiagram(LINE_PAIRS.perpendicular, 0), caption: 'Perpendicular' },
        { ...createPairDiagram(LINE_PAIRS.parallel, 35), caption: 'Still parallel' },
        { ...createPairDiagram(LINE_PAIRS.perpendicular, 35), caption: 'Still perpendicular' },
      ]),
      caption: 'Turning a pair of lines does not change the gap or the corner.',
    }),
    createExampleBlock({
      problem: 'Which street is perpendicular to Main Street?',
      picture: drawStreetMap([
        { name: 'Main', sign: { x: -20, y: 45 }, degrees: 0 },
        { name: 'Oak', sign: { x: 0, y: -70 }, degrees: 0 },
        { name: 'Pine', sign: { x: -85, y: -12 }, degrees: 90 },
        { name: 'Lake', sign: { x: 80, y: -12 }, degrees: 58 },
      ]),
      steps: [
        'Oak Street never meets Main Street. Those two are parallel.',
        'Lake Street crosses Main Street, but the corners are not square.',
        '**Pine Street** crosses at a square corner, so it is perpendicular.',
      ],
    }),
    createTextBlock(
      'The sides of a shape can be parallel or perpendicular too. Matching arrow marks show parallel sides. A small square shows a right angle.',
    ),
    createExampleBlock({
      problem: 'Find the parallel sides and the perpendicular sides.',
      picture: drawPolygon({
        vertices: SHAPES.rightTrapezoid,
        marks: ['rightAngles', 'parallelSides'],
      }),
      steps: [
        'The top and bottom stay the same distance apart. That is **1 pair** of parallel sides.',
        'The left side makes a right angle with the top, and another with the bottom.',
        'That is **2 pairs** of perpendicular sides.',
      ],
    }),
    createTextBlock(
      'On a grid, you can count squares to match a slant. Say two side-by-side segments each go 3 squares right and 1 square up. They point the same way, so they are parallel.',
    ),
    createWatchOutBlock(
      'Lines that do not touch in a picture may still meet. Lines go on forever! Check whether the gap is shrinking.',
    ),
    createFigureBlock({
      picture: drawLineDiagram({
        strokes: [-1, 1].flatMap((sign) => {
          const end = { x: MEETING_POINT.x / 2, y: sign * 15 };
          return [
            { kind: 'extension', start: end, end: MEETING_POINT },
            { kind: 'line', start: { x: 0, y: sign * 30 }, end },
          ];
        }),
        points: [MEETING_POINT],
        description: 'two lines that get closer together. Dashes continue them until they meet',
      }),
      caption: 'These lines meet farther on, so they are not parallel.',
    }),
  ],
  summary: [
    'Parallel lines stay the same distance apart and never meet.',
    'Perpendicular lines meet at a right angle.',
    'Lines can intersect without being perpendicular.',
    'If the gap between two lines shrinks, they will meet farther on.',
  ],
};
