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
      'Theo and Aisha are painting a long fence. Theo paints 3/8 of it, and Aisha paints 2/8. You could ask many questions about their work! A **tape diagram** helps you see whether to add or subtract.',
    ),
    createFigureBlock({
      picture: drawTapeDiagram({
        tapes: [
          {
            segments: [
              { value: 3, label: '3/8' },
              { value: 2, label: '2/8' },
            ],
            braces: [{ label: '?' }],
          },
        ],
      }),
      caption: 'How much did they paint together? The total is missing, so add: 3/8 + 2/8 = 5/8.',
    }),
    createFigureBlock({
      picture: drawTapeDiagram({
        tapes: [
          { label: 'Theo', segments: [{ value: 3, label: '3/8' }] },
          {
            label: 'Aisha',
            segments: [
              { value: 2, label: '2/8' },
              { value: 1, label: '?', style: 'dashed' },
            ],
          },
        ],
        totalLabel: '5/8',
      }),
      caption:
        'How much more did Theo paint? Stack the tapes. The brace on the side shows their total. The dashed gap is missing, so subtract: 3/8 − 2/8 = 1/8.',
    }),
    createTextBlock(
      'These are the same stories you know from whole numbers: joining, taking away, and comparing. If you feel stuck, retell the story with easy whole numbers. The operation will be the same.',
    ),
    createExampleBlock({
      problem: 'How much of the fence do Theo and Aisha still need to paint?',
      picture: drawTapeDiagram({
        tapes: [
          {
            segments: [
              { value: 3, label: '3/8' },
              { value: 2, label: '2/8' },
              { value: 3, label: '?', style: 'empty' },
            ],
            braces: [{ label: '1 whole fence' }],
          },
        ],
      }),
      steps: [
        'This takes two steps. First, they have painted 5/8.',
        'The whole fence is 8/8.',
        '8/8 − 5/8 = **3/8** of the fence is left.',
      ],
    }),
    createExampleBlock({
      problem:
        'Aisha uses 1 3/4 cans of paint. Now 2/4 of a can is left. How much paint did she start with?',
      steps: [
        'The start is the total. It holds the part she used and the part that is left.',
        'Add to put those parts back together: 1 3/4 + 2/4 = 1 5/4.',
        'Four of the fourths make another whole, so she started with **2 1/4** cans.',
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
    'A whole job is 1. Rename it to match the parts, as in 1 = 8/8.',
    'Read the question again to check that you finished every step.',
  ],
};
