import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawAdditionWork } from '../../../figures/columnArithmetic/index.js';
import { drawPlaceValueDisks } from '../../../figures/placeValueChart/index.js';

const PLACE_VALUES = [1000, 100, 10, 1];

export default {
  blocks: [
    createTextBlock(
      'The fair is open! In the morning, 2,374 visitors walk through the gate. After lunch, 1,452 more arrive. How many visitors is that in all?',
    ),
    createFigureBlock({
      picture: drawPlaceValueDisks({
        placeValues: PLACE_VALUES,
        rows: [
          [2, 3, 7, 4],
          [1, 4, 5, 2],
        ],
      }),
      caption: 'Each row shows one crowd. Put ones with ones, tens with tens, and so on.',
    }),
    createTextBlock(
      'Together there are 12 tens, but a place has room for only one digit. So **regroup**: trade 10 tens for 1 hundred. The trade is fair because both are worth 100.',
    ),
    createFigureBlock({
      picture: drawPlaceValueDisks({
        placeValues: PLACE_VALUES,
        rows: [[3, 7, 12, 6]],
        regroupArrows: [{ from: 10, to: 100 }],
      }),
      caption: 'The 10 circled tens become 1 new hundred. That makes 8 hundreds and leaves 2 tens.',
    }),
    createExampleBlock({
      problem: 'Now add 2,374 + 1,452 with digits. The small 1 is the new hundred.',
      picture: drawAdditionWork([2374, 1452]),
      steps: [
        'Estimate first: 2,400 + 1,500 = 3,900.',
        'Ones: 4 + 2 = 6.',
        'Tens: 7 + 5 = 12. Write 2 and regroup 1 hundred.',
        'Hundreds: 1 + 3 + 4 = 8.',
        'Thousands: 2 + 1 = 3.',
        'There are **3,826** visitors. That is close to the estimate.',
      ],
    }),
    createExampleBlock({
      problem:
        'The Ferris wheel has had 45,680 riders. Today 753 more ride it. What is the new total?',
      picture: drawAdditionWork([45_680, 753]),
      steps: [
        'Line up the numbers on the right, so ones are under ones.',
        'Ones: 0 + 3 = 3.',
        'Tens: 8 + 5 = 13. Write 3 and regroup 1 hundred.',
        'Hundreds: 1 + 6 + 7 = 14. Write 4 and regroup 1 thousand.',
        'Thousands: 1 + 5 = 6. The 4 ten thousands stay the same.',
        'The new total is **46,433** riders.',
      ],
    }),
    createWatchOutBlock(
      'The small 1 is easy to forget, but it can be worth 100 or even 10,000! Write it above the next column right away, and add it first.',
    ),
  ],
  summary: [
    'Line up the numbers on the right, so each column holds one place.',
    'Add the ones first, then move left.',
    'When a column makes 10 or more, trade ten for 1 in the next place.',
    'Estimate with rounded numbers to see if your sum makes sense.',
  ],
};
