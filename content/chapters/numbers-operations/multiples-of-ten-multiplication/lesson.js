import {
  createExampleBlock,
  createFigureBlock,
  createRange,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawAreaModel } from '../../../figures/areaModel.js';
import { drawPlaceValueDisks } from '../../../figures/placeValueChart/index.js';

export default {
  blocks: [
    createTextBlock(
      'A truck brings paper to your school. Your class gets 3 packs with 400 sheets in each. You can find the total in your head, with a fact you already know!',
    ),
    createFigureBlock({
      picture: drawPlaceValueDisks({
        placeValues: [100, 10, 1],
        rows: createRange(3).map(() => [4, 0, 0]),
      }),
      caption: 'Each row is one pack. 3 groups of 4 hundreds make 12 hundreds.',
    }),
    createTextBlock(
      'The **basic fact** 3 × 4 = 12 works for anything you can count. What you count is the **unit**. It can be apples, tens, or hundreds. Since 12 hundreds is 1,200, you know that 3 × 400 = 1,200.',
    ),
    createExampleBlock({
      problem: 'The truck also holds 7 boxes of 6,000 staples. How many staples is that?',
      steps: [
        'Name the unit: 6,000 is 6 thousands.',
        'Use the basic fact: 7 × 6 = 42.',
        'That makes 42 thousands, or **42,000** staples.',
      ],
    }),
    createTextBlock(
      'Something new happens when both factors are tens. Ten rows of ten make 100. So tens times tens make **hundreds**.',
    ),
    createFigureBlock({
      picture: {
        ...drawAreaModel({ rowParts: [10, 10], columnParts: [10, 10, 10, 10] }),
        altText: 'A rectangle split into 2 rows of 4 boxes. Each box is 10 by 10 and shows 100.',
      },
      caption: '2 tens times 4 tens makes 8 hundreds, so 20 × 40 = 800.',
    }),
    createExampleBlock({
      problem: 'Find 50 × 80.',
      steps: [
        'This is 5 tens times 8 tens, so the unit will be hundreds.',
        'The basic fact is 5 × 8 = 40.',
        '40 hundreds is **4,000**.',
      ],
    }),
    createExampleBlock({
      problem: 'Now work backward. What is the missing factor in 9 × □ = 2,700?',
      steps: [
        'Name the unit: 2,700 is 27 hundreds.',
        '9 × 3 = 27, so each of the 9 groups has 3 hundreds.',
        'The missing factor is **300**.',
      ],
    }),
    createWatchOutBlock(
      'Some basic facts end in a zero of their own. For 5 × 400, the fact is 5 × 4 = 20. You have 20 hundreds, which is 2,000, not 200.',
    ),
  ],
  summary: [
    'Find the basic fact, then name its unit.',
    '3 groups of 4 hundreds make 12 hundreds, so 3 × 400 = 1,200.',
    'Tens times tens make hundreds, so 20 × 40 = 800.',
    'If the basic fact ends in 0, keep that zero too: 5 × 400 = 2,000.',
  ],
};
