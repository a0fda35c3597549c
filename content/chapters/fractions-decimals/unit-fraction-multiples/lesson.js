import {
  createExampleBlock,
  createFigureBlock,
  createRange,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawFractionCircle } from '../../../figures/fractionCircle.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';

export default {
  blocks: [
    createTextBlock(
      'The pizza is here, and your friends are hungry! To be fair, you cut it into slices that are all the same size. A fraction tells how much of the pizza each person gets.',
    ),
    createFigureBlock({
      picture: drawFractionCircle({
        circles: [
          { numerator: 1, denominator: 4, label: '1/4' },
          { numerator: 3, denominator: 4, label: '3/4' },
        ],
      }),
      caption: 'If a pizza has just 4 equal slices, one slice is 1/4 of it. Three slices are 3/4.',
    }),
    createTextBlock(
      'The bottom number is the **denominator**. It tells how many equal pieces make one whole. The top number is the **numerator**. It counts the pieces you have.',
    ),
    createTextBlock(
      'One piece, like 1/4, is called a **unit fraction**. You can build other fractions by making copies of it, just as you build a wall from bricks.',
    ),
    createFigureBlock({
      picture: drawFractionBar({ bars: [{ numerator: 3, denominator: 4, hasPartLabels: true }] }),
      caption: 'Three copies of 1/4 make 3/4. We write 3 × 1/4 = 3/4.',
    }),
    createExampleBlock({
      problem: 'A frog starts at 0 and makes 5 hops of 1/3. Where does it land?',
      picture: drawNumberLine({
        max: 2,
        intervalCount: 6,
        labeledTicks: [0, 1, 2],
        jumps: createRange(5).map((hopIndex) => ({ from: hopIndex / 3, to: (hopIndex + 1) / 3 })),
      }),
      steps: [
        'Each hop crosses one space. Count them: 1/3, 2/3, 3/3. That is 1 whole.',
        'Fractions can go past 1, so keep counting: 4/3, 5/3.',
        'The frog lands on 5 × 1/3 = **5/3**.',
      ],
    }),
    createExampleBlock({
      problem: 'This bar has 3 parts. Is 1/3 of it shaded?',
      picture: drawFractionBar({ bars: [{ numerator: 1, partWidths: [1, 1, 2] }] }),
      steps: [
        'No! The parts are not equal, so they are not thirds.',
        'Imagine cutting the big part in half. Now there are 4 equal parts.',
        'The shaded part is **1/4** of the bar.',
      ],
    }),
    createWatchOutBlock(
      'Suppose you eat 3 slices of a pizza and 5 are left. You did not eat 3/5. The denominator counts all 8 slices in the whole pizza, so you ate 3/8.',
    ),
  ],
  summary: [
    'A fraction needs equal parts.',
    'The denominator, on the bottom, tells how many parts make one whole.',
    'The numerator, on top, counts the parts you have.',
    'A fraction is copies of a unit fraction: 5/3 = 5 × 1/3.',
  ],
};
