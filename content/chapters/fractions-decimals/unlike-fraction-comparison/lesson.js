import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';

export default {
  blocks: [
    createTextBlock(
      'The great snail race is on! The two lanes are the same length. When the bell rings, Zip has crawled 2/3 of his lane, and Dot has crawled 3/4 of hers. Both are past the middle. Who went farther?',
    ),
    createFigureBlock({
      picture: drawFractionBar({
        bars: [
          { numerator: 2, denominator: 3, label: 'Zip' },
          { numerator: 3, denominator: 4, label: 'Dot' },
        ],
      }),
      caption:
        'It is close! Thirds and fourths are different sizes, so counting pieces cannot settle it.',
    }),
    createTextBlock(
      'Cut both lanes into pieces of the same size. Twelfths work, because 12 is a multiple of both 3 and 4. We call 12 a **common denominator**.',
    ),
    createFigureBlock({
      picture: drawFractionBar({
        bars: [
          { numerator: 2, denominator: 3, subdivisionCount: 4, label: '8/12' },
          { numerator: 3, denominator: 4, subdivisionCount: 3, label: '9/12' },
        ],
      }),
      caption: '2/3 = 8/12 and 3/4 = 9/12. Dot wins by one twelfth!',
    }),
    createExampleBlock({
      problem: 'Compare 4/5 and 7/10.',
      steps: [
        '10 is a multiple of 5, so rename the fifths as tenths: 4/5 = 8/10.',
        'Now the pieces match, and 8 tenths is more than 7 tenths.',
        'The open side of the symbol faces the greater fraction: **4/5 > 7/10**.',
      ],
    }),
    createTextBlock(
      'There is a second way: make the numerators match. When two fractions have the same number of pieces, the one with bigger pieces is greater.',
    ),
    createExampleBlock({
      problem: 'Compare 1/3 and 2/5.',
      picture: drawFractionBar({
        bars: [
          { numerator: 1, denominator: 3, subdivisionCount: 2, label: '1/3' },
          { numerator: 2, denominator: 5, label: '2/5' },
        ],
      }),
      steps: [
        'Rename 1/3 so that it has 2 pieces too: 1/3 = 2/6.',
        'Sixths are smaller than fifths, so 2/6 < 2/5.',
        'That means **1/3 < 2/5**.',
      ],
    }),
    createWatchOutBlock(
      'Bigger numbers do not always make a bigger fraction. 5/12 has bigger numbers than 2/3, but its pieces are tiny. It is less than half!',
    ),
  ],
  summary: [
    'With the same denominator, the fraction with more pieces is greater.',
    'With the same numerator, the fraction with bigger pieces is greater.',
    'A greater denominator means smaller pieces.',
    'If nothing matches, rename first: 2/3 = 8/12 and 3/4 = 9/12, so 2/3 < 3/4.',
  ],
};
