import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawAngleDiagram, drawAngleDiagramGallery } from '../../../figures/angleDiagram/index.js';
import { drawLineDiagram, drawLineDiagramGallery } from '../../../figures/lineDiagram/index.js';
import {
  createNamedStraightDiagram,
  createStraightDiagram,
  POINT_DIAGRAM,
} from './straightFigures.js';

export default {
  blocks: [
    createTextBlock(
      'A lighthouse beam starts at the lamp and shoots straight out over the sea. Imagine that it never stops. In math, that kind of path is a **ray**.',
    ),
    createTextBlock(
      'A **point** is one exact spot. A point where a path stops is an **endpoint**. A **line segment** is a straight path with two endpoints. A ray has just one. A **line** has none, so it goes on forever both ways.',
    ),
    createFigureBlock({
      picture: drawLineDiagramGallery(
        [
          { ...POINT_DIAGRAM, caption: 'Point' },
          { ...createStraightDiagram('segment', 0), caption: 'Line segment' },
          { ...createStraightDiagram('ray', 0), caption: 'Ray' },
          { ...createStraightDiagram('line', 0), caption: 'Line' },
        ],
        { itemHeight: 28 },
      ),
      caption: 'No page is big enough for forever. An arrow means “this keeps going.”',
    }),
    createExampleBlock({
      problem: 'Name this figure with its letters.',
      picture: drawLineDiagram(createNamedStraightDiagram('ray', 172, ['M', 'K'])),
      steps: [
        'It stops at M and keeps going past K. One endpoint makes it a ray.',
        'The name of a ray starts with its endpoint. This is **ray MK**.',
      ],
    }),
    createTextBlock(
      'If that path stopped at both M and K, it would be line segment MK. With an arrow at each end, it would be line MK.',
    ),
    createTextBlock(
      'Two rays from the same endpoint make an **angle**. That shared point is the **vertex**. Each corner of a shape makes an angle too. To sort angles, hold the square corner of a sheet of paper against them.',
    ),
    createTextBlock(
      'A **right** angle matches a square corner. An **acute** angle is narrower. An **obtuse** angle is wider.',
    ),
    createFigureBlock({
      picture: drawAngleDiagramGallery(
        [
          { parts: [{ degrees: 45 }], caption: 'Acute' },
          { parts: [{ degrees: 90 }], caption: 'Right' },
          { parts: [{ degrees: 125 }], rayLength: 54, caption: 'Obtuse' },
        ],
        { columnCount: 3 },
      ),
      caption: 'A small square marks a right angle.',
    }),
    createExampleBlock({
      problem: 'Name this angle. What kind of angle is it?',
      picture: drawAngleDiagram({
        parts: [{ degrees: 135 }],
        rotationDegrees: 10,
        pointNames: { vertex: 'S', rays: ['T', 'R'] },
      }),
      steps: [
        'The vertex is S. Its letter goes in the middle: angle RST.',
        'A square corner fits inside with room to spare.',
        'Angle RST is **obtuse**.',
      ],
    }),
    createWatchOutBlock(
      'Drawing the rays longer does not make a bigger angle. Look only at how wide the rays open. Tilting an angle does not change it, either.',
    ),
  ],
  summary: [
    'A line segment has two endpoints, a ray has one, and a line has none.',
    'The name of a ray starts with its endpoint.',
    'An angle is two rays that share a vertex. In angle RST, the vertex is S.',
    'A right angle is a square corner. Acute is narrower, and obtuse is wider.',
  ],
};
