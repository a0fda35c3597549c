import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';

export default {
  blocks: [
    createTextBlock(
      'Nora and Kofi are painting a long fence. Nora paints 5/12 of it, and Kofi paints 3/12. You could ask many questions about their work! A **tape diagram** helps you see whether to add or subtract.',
    ),
    createFigureBlock({
      picture: drawTapeDiagram({
        tapes: [
          {
            segments: [
              { value: 5, label: '5/12' },
              { value: 3, label: '3/12' },
            ],
            braces: [{ label: '?' }],
          },
        ],
      }),
      caption:
        'How much did they paint together? The total is missing, so add: 5/12 + 3/12 = 8/12.',
    }),
    createFigureBlock({
      picture: drawTapeDiagram({
        tapes: [
          { label: 'Nora', segments: [{ value: 5, label: '5/12' }] },
          {
            label: 'Kofi',
            segments: [
              { value: 3, label: '3/12' },
              { value: 2, label: '?', style: 'dashed' },
            ],
          },
        ],
      }),
      caption: 'How much more did Nora paint? The gap is missing, so subtract: 5/12 − 3/12 = 2/12.',
    }),
    createTextBlock(
      'These are the same stories you know from whole numbers: joining, taking away, and comparing. If you feel stuck, retell the story with easy whole numbers. The operation will be the same.',
    ),
    createExampleBlock({
      problem: 'How much of the fence do Nora and Kofi still need to paint?',
      picture: drawTapeDiagram({
        tapes: [
          {
            segments: [
              { value: 5, label: '5/12' },
              { value: 3, label: '3/12' },
              { value: 4, label: '?', style: 'empty' },
            ],
            braces: [{ label: '1 whole fence' }],
          },
        ],
      }),
      steps: [
        'This takes two steps. First, they have painted 8/12.',
        'The whole fence is 12/12.',
        '12/12 − 8/12 = **4/12** of the fence is left.',
      ],
    }),
    createExampleBlock({
      problem:
        'Kofi uses 1 3/4 cans of paint. Now 2/4 of a can is left. How much paint did he start with?',
      steps: [
        'The start is the total. It holds the part he used and the part that is left.',
        'Add to put those parts back together.',
        '1 3/4 + 2/4 = **2 1/4** cans.',
      ],
    }),
    createWatchOutBlock(
      'One word can fool you. “More” does not always mean add, and “left” does not always mean subtract. Draw the story, and look at what is missing.',
    ),
  ],
  summary: [
    'Draw a tape diagram, and mark the missing amount.',
    'If the total is missing, add the parts.',
    'If a part or a gap is missing, subtract.',
    'A whole job is 1. Rename it to match the parts, as in 1 = 12/12.',
    'Read the question again to check that you finished every step.',
  ],
};
