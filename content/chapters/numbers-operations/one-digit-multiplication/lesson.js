import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
  getPartialFactors,
} from '../../../authoring/index.js';
import { drawProductModel } from '../../../figures/areaModel.js';
import {
  drawMultiplicationWork,
  drawPartialProducts,
} from '../../../figures/columnArithmetic/index.js';

export default {
  blocks: [
    createTextBlock(
      'It is picking day at the orchard. The workers fill 6 crates with 134 apples each. Nobody knows 6 × 134 by heart! But you can split 134 into parts that are easy to multiply.',
    ),
    createFigureBlock({
      picture: drawProductModel([6, 134]),
      caption: 'This **area model** has one box for each place: 100, 30, and 4.',
    }),
    createTextBlock(
      'Every crate holds 100 apples, 30 more, and 4 more. So 6 crates hold 6 of each part. The answer for one part is a **partial product**. Add them, and every apple is counted once.',
    ),
    createFigureBlock({
      picture: drawPartialProducts({
        factors: [134, 6],
        rows: getPartialFactors([6, 134]).map((factors) => ({ factors })),
        result: 804,
      }),
      caption: 'Each box becomes one row. There are (6 × 100) + (6 × 30) + (6 × 4) = 804 apples.',
    }),
    createExampleBlock({
      problem: 'The orchard has 4 fields with 2,053 trees each. How many trees is that?',
      picture: drawProductModel([4, 2053], { cellLabels: [['?', '?', '?']] }),
      steps: [
        'Split by place: 2,053 = 2,000 + 50 + 3. There are no hundreds.',
        '4 × 2,000 = 8,000.',
        '4 × 50 = 200. Then 4 × 3 = 12.',
        '8,000 + 200 + 12 = **8,212** trees.',
      ],
    }),
    createExampleBlock({
      problem: 'You can also regroup as you go. Find 58 × 3 this shorter way.',
      picture: drawMultiplicationWork([58, 3]),
      steps: [
        'Ones: 3 × 8 = 24. Write the 4 ones and regroup the 2 tens.',
        'Tens: 3 × 5 = 15. Add the 2 regrouped tens to get 17 tens.',
        '17 tens and 4 ones make **174**.',
        'Check: 58 is between 50 and 60, so the product must be between 150 and 180. It is!',
      ],
    }),
    createWatchOutBlock(
      'Multiply first, then add what you regrouped. The regrouped amount has already been multiplied. If you add it first, it gets multiplied twice.',
    ),
  ],
  summary: [
    'Split the greater factor by place: 134 = 100 + 30 + 4.',
    'Multiply every part to get the partial products.',
    'Add the partial products to get the whole product.',
    'In the shorter way, multiply each digit first. Then add what you regrouped.',
  ],
};
