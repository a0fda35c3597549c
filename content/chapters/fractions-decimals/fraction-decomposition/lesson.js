import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawFractionCircle } from '../../../figures/fractionCircle.js';

export default {
  blocks: [
    createTextBlock(
      'The picnic pie has 6 equal slices. You take one, so 5/6 is left to share. You could put 2 slices on a plate and leave 3 in the pan. Or you could give every slice its own plate. Either way, it is the same amount of pie!',
    ),
    createFigureBlock({
      picture: drawFractionCircle({
        circles: [
          { numerator: 2, denominator: 6, label: '2/6' },
          { numerator: 3, denominator: 6, label: '3/6' },
        ],
      }),
      caption: 'The plate and the pan hold all 5 slices: 5/6 = 2/6 + 3/6.',
    }),
    createTextBlock(
      'To **decompose** a fraction means to break it into a sum of smaller amounts. You split the numerator into groups. The denominator stays, because moving a slice does not change its size.',
    ),
    createFigureBlock({
      picture: drawFractionBar({
        bars: [
          { groupSizes: [4, 1], denominator: 6 },
          { groupSizes: [1, 2, 2], denominator: 6 },
        ],
      }),
      caption:
        'Here are two more ways to break up 5/6. The top bar shows 4/6 + 1/6. The bottom bar shows 1/6 + 2/6 + 2/6.',
    }),
    createExampleBlock({
      problem: 'Write 3/8 as a sum of unit fractions.',
      picture: drawFractionBar({ bars: [{ numerator: 3, denominator: 8, hasPartLabels: true }] }),
      steps: [
        'A unit fraction is a single piece. Here each piece is 1/8.',
        'The numerator says that there are 3 pieces.',
        '3/8 = **1/8 + 1/8 + 1/8**.',
      ],
    }),
    createExampleBlock({
      problem: 'Break one whole out of 7/4. What is left?',
      picture: drawFractionBar({ bars: [{ groupSizes: [4, 3], denominator: 4 }] }),
      steps: [
        'One whole uses 4 of the fourths.',
        'That leaves 7 − 4 = 3 of them, so 7/4 = 4/4 + 3/4.',
        'After one whole, **3/4** is left.',
      ],
    }),
    createWatchOutBlock(
      'Never split the denominator. “4/6 = 2/3 + 2/3” is wrong, because thirds are bigger slices than sixths. One true split is 4/6 = 2/6 + 2/6.',
    ),
  ],
  summary: [
    'To decompose a fraction, write it as a sum.',
    'Split the numerator and keep the denominator: 5/6 = 2/6 + 3/6.',
    'One fraction can be split in many ways. Add the parts to check.',
    'A fraction above 1 has a whole inside it: 7/4 = 1 + 3/4.',
  ],
};
