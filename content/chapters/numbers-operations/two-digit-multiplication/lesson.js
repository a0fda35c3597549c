import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
  getPartialFactors,
} from '../../../authoring/index.js';
import { drawProductModel } from '../../../figures/areaModel.js';
import { drawPartialProducts } from '../../../figures/columnArithmetic/index.js';

export default {
  blocks: [
    createTextBlock(
      'The show is about to start! The theater has 26 rows with 34 seats in each row. How many seats is that? Imagine two aisles that cut the seats into four easy sections.',
    ),
    createFigureBlock({
      picture: drawProductModel([26, 34]),
      caption:
        'Split the rows into 20 + 6. Split the seats in a row into 30 + 4. This is a sketch, so the boxes are not drawn to scale.',
    }),
    createTextBlock(
      'Each part of one factor multiplies each part of the other. That makes **four partial products**. Every seat is in exactly one section, so add them: 600 + 80 + 180 + 24 = 884 seats.',
    ),
    createFigureBlock({
      picture: drawPartialProducts({
        factors: [34, 26],
        rows: getPartialFactors([26, 34]).map((factors) => ({ factors })),
        result: 884,
      }),
      caption: 'You can list the four sections without drawing them.',
    }),
    createExampleBlock({
      problem: 'A ticket costs $18. How much do 45 tickets cost?',
      picture: drawProductModel([45, 18], {
        cellLabels: [
          ['?', '?'],
          ['?', '?'],
        ],
      }),
      steps: [
        'Top row: 40 × 10 = 400. Then 40 × 8 = 320.',
        'Bottom row: 5 × 10 = 50. Then 5 × 8 = 40.',
        'Add: 400 + 320 + 50 + 40 = 810. The tickets cost **$810**.',
      ],
    }),
    createExampleBlock({
      problem: 'Ready for a shortcut? Find 52 × 23 with only two rows.',
      picture: drawPartialProducts({
        factors: [52, 23],
        rows: [{ factors: [3, 52] }, { factors: [20, 52] }],
        result: 1196,
      }),
      steps: [
        'Keep 52 whole. Split only 23, into 3 and 20.',
        'Multiply by the ones: 3 × 52 = 156.',
        'The 2 in 23 means 20, so the next row is 20 × 52 = 1,040.',
        '156 + 1,040 = **1,196**.',
      ],
    }),
    createWatchOutBlock(
      'Tens times tens and ones times ones is not enough. In the theater, 600 + 24 counts only two sections. It leaves out 260 seats!',
    ),
  ],
  summary: [
    'Split both factors into tens and ones.',
    'Multiply each part of one factor by each part of the other.',
    'Add all four partial products: 26 × 34 = 600 + 80 + 180 + 24.',
    'Use what each digit is worth. The 2 in 26 means 20.',
  ],
};
