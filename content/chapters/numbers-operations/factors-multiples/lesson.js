import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { drawFactorArrays, listMultiples } from '../shared/factors.js';

export default {
  blocks: [
    createTextBlock(
      'A baker takes one warm muffin to taste. He wants to set the other 12 on a tray in equal rows, with none left over. Five rows will not work. What will?',
    ),
    createFigureBlock({
      picture: drawFactorArrays(12),
      caption: 'He can make 1, 2, or 3 rows. Turn the trays sideways to get 12, 6, or 4 rows.',
    }),
    createTextBlock(
      'Each array of muffins shows a **factor pair**: two whole numbers that multiply to make 12. So the **factors** of 12 are 1, 2, 3, 4, 6, and 12. Each one divides 12 with nothing left over.',
    ),
    createTextBlock(
      'Next, the baker sells muffins in boxes of 4. He can sell 4, 8, 12, 16, and so on. These are **multiples** of 4.',
    ),
    createFigureBlock({
      picture: drawNumberLine({
        max: 20,
        intervalCount: 5,
        jumps: listMultiples(4, 5).map((multiple) => ({
          from: multiple - 4,
          to: multiple,
          label: '+ 4',
        })),
        points: [{ value: 12 }],
      }),
      caption: '3 × 4 = 12 tells you two things: 4 is a factor of 12, and 12 is a multiple of 4.',
    }),
    createExampleBlock({
      problem: 'Find all the factors of 20.',
      steps: [
        'Start with 1 and the number itself: 1 × 20.',
        'Try each number in order. 2 × 10 works, 3 does not, and 4 × 5 works.',
        'Next comes 5, which you already have. The pairs now repeat, so stop.',
        'The factors are **1, 2, 4, 5, 10, and 20**.',
      ],
    }),
    createExampleBlock({
      problem: 'Is 45 a multiple of 6?',
      steps: [
        'Use a fact that gets close: 7 × 6 = 42.',
        'The next multiple is 42 + 6 = 48.',
        'The count skips over 45, so 45 is **not** a multiple of 6.',
      ],
    }),
    createWatchOutBlock(
      'The words “factor” and “multiple” are easy to swap. Factors of 12 fit inside it, so none is greater than 12. Multiples of 12 keep growing forever: 12, 24, 36, and so on.',
    ),
  ],
  summary: [
    'A factor divides a number with nothing left over.',
    'To find every factor pair, start with 1 and the number itself. Go in order until the pairs repeat.',
    'You say the multiples of a number when you skip-count by it.',
    '3 × 4 = 12, so 4 is a factor of 12, and 12 is a multiple of 4.',
  ],
};
