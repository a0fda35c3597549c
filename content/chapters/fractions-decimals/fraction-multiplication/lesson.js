import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { createProduct, drawProductBars, drawProductJumps } from '../shared/fractionProducts.js';

const FROG_PRODUCT = createProduct(3, { numerator: 2, denominator: 5 });

export default {
  blocks: [
    createTextBlock(
      'Boing! A frog crosses the pond from one lily pad to the next. Every jump is 2/5 of a meter long. How far has the frog gone after 3 jumps?',
    ),
    createFigureBlock({
      picture: drawProductJumps(FROG_PRODUCT),
      caption: 'Count along: 2 fifths, 4 fifths, 6 fifths. The frog lands just past 1 meter.',
    }),
    createTextBlock(
      'Equal jumps are equal groups, so we can multiply. You know that 3 groups of 2 apples make 6 apples. In just the same way, 3 groups of 2 fifths make 6 fifths: 3 × 2/5 = 6/5.',
    ),
    createFigureBlock({
      picture: drawFractionBar({ bars: [{ denominator: 5, groupSizes: [2, 2, 2] }] }),
      caption: 'There are 6 pieces, and each is still 1/5. So 3 × 2/5 = 6 × 1/5.',
    }),
    createTextBlock(
      'The **numerator** counts the pieces, so multiply it by the number of groups. The **denominator** names the size of the pieces. The pieces do not change size, so the denominator stays the same.',
    ),
    createExampleBlock({
      problem: 'Find 4 × 2/3.',
      picture: drawProductBars({ multiplier: 4, numerator: 2, denominator: 3 }),
      steps: [
        'There are 4 groups, with 2 thirds in each.',
        '4 × 2 = 8, so there are 8 thirds.',
        '4 × 2/3 = **8/3**. Six thirds make 2 wholes, so that is also 2 2/3.',
      ],
    }),
    createExampleBlock({
      problem:
        'A toad hops 3/10 of a meter each time. How many hops does it need to go 15/10 meters?',
      steps: [
        'Each hop covers 3 tenths, and the trip is 15 tenths.',
        'Ask how many threes make 15.',
        '5 × 3/10 = 15/10, so it takes **5** hops.',
      ],
    }),
    createWatchOutBlock(
      'Do not multiply the denominator too. If you write “3 × 2/5 = 6/15,” you have only cut one jump into smaller pieces. Three jumps must go farther than one!',
    ),
  ],
  summary: [
    '3 × 2/5 means 3 groups of 2/5, or 2/5 + 2/5 + 2/5.',
    'Multiply the whole number by the numerator to count the pieces.',
    'Keep the denominator, because the pieces stay the same size.',
    '3 × 2/5 = 6 × 1/5 = 6/5.',
  ],
};
