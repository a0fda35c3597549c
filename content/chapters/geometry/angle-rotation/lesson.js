import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawTurnCircle, drawTurnCircleGallery } from '../../../figures/angleDiagram/index.js';
import { drawClocks } from '../../../figures/clock/index.js';

export default {
  blocks: [
    createTextBlock(
      'A skater points one arm at a snowman and starts to spin. Her arm sweeps around like a ray. When it points at the snowman again, she has made one **full turn**.',
    ),
    createTextBlock(
      'Every angle is part of a turn. Picture a circle with its center on the vertex. The angle tells how much of that circle a ray sweeps through.',
    ),
    createFigureBlock({
      picture: drawTurnCircle({ sectorCount: 8, shadedCount: 5 }),
      caption: 'This ray has swept through 5 of 8 equal parts. That is 5/8 of a full turn.',
    }),
    createTextBlock(
      'To measure turns, we cut the circle into 360 tiny, equal parts. Each part is one **degree**, written 1°. So one degree is 1/360 of a turn, and a full turn is 360°.',
    ),
    createFigureBlock({
      picture: drawTurnCircleGallery([
        { sectorCount: 4, shadedCount: 1, caption: '90°' },
        { sectorCount: 4, shadedCount: 2, caption: '180°' },
        { sectorCount: 4, shadedCount: 3, caption: '270°' },
      ]),
      caption:
        'A quarter turn, a half turn, and a three-quarter turn. Each quarter is 90°, because 360 ÷ 4 = 90.',
    }),
    createExampleBlock({
      problem: 'This angle is 1/6 of a full turn. How many degrees is that?',
      picture: drawTurnCircle({ sectorCount: 6, shadedCount: 1 }),
      steps: [
        'The whole circle is 360°.',
        'Share those degrees among 6 equal parts: 360 ÷ 6 = 60.',
        'The angle measures **60°**.',
      ],
    }),
    createExampleBlock({
      problem: 'The skater turns 120°. What fraction of a full turn is that?',
      steps: [
        'Count by 120s up to a full turn: 120, 240, 360.',
        'It takes 3 of these turns to go all the way around.',
        'So 120° is **1/3** of a full turn.',
      ],
    }),
    createTextBlock(
      'Clock hands make angles too. The way they turn is called **clockwise**. The other way is **counterclockwise**.',
    ),
    createExampleBlock({
      problem: 'What is the smaller angle between the hands at 4:00?',
      picture: drawClocks({ clocks: [{ time: 4 * 60, isAngleShaded: true }] }),
      steps: [
        'From 12 to 3 is a quarter turn, or 90°.',
        'That takes 3 equal steps, so each step is 90 ÷ 3 = 30 degrees.',
        'From 12 to 4 is 4 steps: 4 × 30 = 120. The angle is **120°**.',
      ],
    }),
    createWatchOutBlock(
      'A bigger circle does not hold more degrees. A full turn is always 360°, on a tiny watch or a giant Ferris wheel.',
    ),
    createFigureBlock({
      picture: drawTurnCircleGallery([
        { sectorCount: 4, shadedCount: 1, radius: 22, caption: 'Small: 90°' },
        { sectorCount: 4, shadedCount: 1, caption: 'Large: 90°' },
      ]),
      caption: 'Each angle is 1/4 of its own circle, so the angles are equal.',
    }),
  ],
  summary: [
    'An angle is part of a turn around its vertex.',
    'A full turn is 360° on any circle. One degree is 1/360 of a turn.',
    'A quarter turn is 90°, a half turn is 180°, and a three-quarter turn is 270°.',
    'To find the angle of one equal part, divide 360 by the number of parts.',
  ],
};
