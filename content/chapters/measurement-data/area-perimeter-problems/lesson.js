import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import {
  drawLShape,
  drawRectangle,
  drawRectangleBorder,
} from '../../../figures/rectangleGrid/index.js';
import { drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';

const LENGTH_SEGMENT = { value: 8, label: '8 ft' };
const WIDTH_SEGMENT = { value: 4, label: 'w', style: 'empty' };

export default {
  blocks: [
    createTextBlock(
      'A gardener has enough soil to cover 32 square feet. The new garden bed will be 8 feet long. How wide can it be? This time you know the area, and a side is the mystery.',
    ),
    createFigureBlock({
      picture: drawRectangle({
        length: 8,
        width: 4,
        tiling: 'full',
        sideLabels: { top: '8 ft', left: 'w' },
      }),
      caption: 'The letter w stands for the width. How many rows of 8 make 32?',
    }),
    createTextBlock(
      'Area comes from multiplying, so 8 × w = 32. Dividing undoes multiplying: 32 ÷ 8 = 4. The bed is 4 feet wide.',
    ),
    createTextBlock(
      'What if you know the **perimeter** instead? The same bed has 24 feet of boards around it. Those boards make two lengths and two widths.',
    ),
    createFigureBlock({
      picture: drawTapeDiagram({
        tapes: [
          {
            segments: [LENGTH_SEGMENT, WIDTH_SEGMENT, LENGTH_SEGMENT, WIDTH_SEGMENT],
            braces: [{ label: '24 ft' }, { label: '12 ft', side: 'below', endIndex: 1 }],
          },
        ],
      }),
      caption:
        'One length and one width go halfway around: 24 ÷ 2 = 12 feet. So the width is 12 − 8 = 4 feet.',
    }),
    createExampleBlock({
      problem:
        'A lawn covers 54 square meters and is 9 meters long. How much fence goes around it?',
      picture: drawRectangle({
        length: 9,
        width: 6,
        sideLabels: { top: '9 m', left: 'w' },
        centerLabel: 'Area:\n54 square meters',
      }),
      steps: [
        'You need both sides to find the perimeter.',
        'The width is 54 ÷ 9 = 6 meters.',
        'The fence is 9 + 6 + 9 + 6 = **30 meters** long.',
      ],
    }),
    createExampleBlock({
      problem: 'What is the area of this L-shaped patio?',
      picture: drawLShape({
        length: 10,
        width: 7,
        cutout: { length: 6, width: 4 },
        unit: 'm',
        isSplit: true,
      }),
      steps: [
        'Cut it into two rectangles. The left one covers 4 × 7 = 28 square meters.',
        'The right one has a missing length: 10 − 4 = 6 meters.',
        'It covers 6 × 3 = 18 square meters.',
        'Together they cover 28 + 18 = **46 square meters**.',
      ],
    }),
    createExampleBlock({
      problem: 'A path goes around the garden bed. What is the area of just the path?',
      picture: drawRectangleBorder({
        length: 12,
        width: 8,
        cutout: { length: 8, width: 4, name: 'Bed' },
        unit: 'ft',
      }),
      steps: [
        'The path and the bed together cover 12 × 8 = 96 square feet.',
        'The bed covers 8 × 4 = 32 square feet.',
        'Take the bed away: 96 − 32 = **64 square feet**.',
      ],
    }),
    createWatchOutBlock(
      'Do not subtract a side from the area. For the lawn, 54 − 9 gives a width of 45. But 9 × 45 is far more than 54! Always put your answer back in to check it.',
    ),
  ],
  summary: [
    'If you know the area, divide it by the side you know.',
    'If you know the perimeter, take half. Then subtract the side you know.',
    'Cut an L shape into two rectangles, and add their areas.',
    'For a path or a frame, subtract the inside area from the whole area.',
    'Check a missing side by finding the area or perimeter again.',
  ],
};
