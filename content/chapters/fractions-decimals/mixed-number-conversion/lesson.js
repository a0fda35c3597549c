import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawFractionCircle } from '../../../figures/fractionCircle.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';

export default {
  blocks: [
    createTextBlock(
      'It is waffle morning! Each waffle breaks into 4 equal pieces. Your family eats 2 whole waffles and 1 piece of another one. There are two good ways to say how much that is.',
    ),
    createFigureBlock({
      picture: drawFractionCircle({ circles: [{ numerator: 9, denominator: 4 }] }),
      caption: 'Count wholes first, and you get 2 1/4. Count only pieces, and you get 9/4.',
    }),
    createTextBlock(
      'A **mixed number** like 2 1/4 is a whole number plus a fraction. A fraction like 9/4, with enough pieces for a whole or more, is an **improper fraction**. You can trade one name for the other, because every 4 fourths make 1 whole.',
    ),
    createFigureBlock({
      picture: drawNumberLine({
        min: 1,
        max: 3,
        intervalCount: 8,
        labelFormat: 'improper',
        points: [{ value: 9 / 4 }],
        secondaryScale: {
          min: 1,
          max: 3,
          intervalCount: 8,
          labelFormat: 'mixed',
          points: [{ value: 9 / 4 }],
        },
      }),
      caption: 'Both names belong to the same point, between 2 and 3.',
    }),
    createExampleBlock({
      problem: 'Write 2 2/3 as an improper fraction.',
      picture: drawFractionBar({ bars: [{ numerator: 8, denominator: 3, hasPartLabels: true }] }),
      steps: [
        'Each whole has 3 thirds, so the wholes have 2 × 3 = 6 pieces.',
        'Add the extra pieces: 6 + 2 = 8.',
        '2 2/3 = **8/3**.',
      ],
    }),
    createExampleBlock({
      problem: 'Write 17/5 as a mixed number.',
      picture: drawFractionBar({ bars: [{ numerator: 17, denominator: 5 }] }),
      steps: [
        'Every 5 fifths make a whole, so make groups of 5.',
        '17 ÷ 5 = 3 R 2. That is 3 wholes, with 2 fifths left over.',
        '17/5 = **3 2/5**.',
      ],
    }),
    createWatchOutBlock(
      'A whole is more than one piece. To rename 2 1/4, do not add 2 and 1 to get 3/4. Those 2 whole waffles hold 8 pieces!',
    ),
  ],
  summary: [
    'A mixed number is a whole number plus a fraction.',
    'The denominator tells how many pieces make each whole.',
    'To get a fraction, count the pieces in the wholes and add the extras: 2 1/4 = 9/4.',
    'To get a mixed number, divide. The remainder counts the extra pieces: 17/5 = 3 2/5.',
  ],
};
