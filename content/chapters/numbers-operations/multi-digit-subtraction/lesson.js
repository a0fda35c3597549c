import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawSubtractionWork } from '../../../figures/columnArithmetic/index.js';
import { drawPlaceValueDisks } from '../../../figures/placeValueChart/index.js';

export default {
  blocks: [
    createTextBlock(
      'A plane is flying 2,435 miles from one city to another. It has gone 1,172 miles. Subtract to find how many miles are left. But how can you take 7 tens from only 3 tens?',
    ),
    createFigureBlock({
      picture: drawPlaceValueDisks({
        placeValues: [1000, 100, 10, 1],
        rows: [[2, 4, 3, 5]],
        regroupArrows: [{ from: 100, to: 10 }],
      }),
      caption: 'Break the crossed-out hundred into 10 tens. Now there are 3 hundreds and 13 tens.',
    }),
    createTextBlock(
      'This trade is called **regrouping**. It is like changing a dollar into ten dimes. You have more pieces, but the amount is the same. The number is still 2,435.',
    ),
    createExampleBlock({
      problem: 'Find 2,435 − 1,172.',
      picture: drawSubtractionWork([2435, 1172]),
      steps: [
        'Ones: 5 − 2 = 3.',
        'Tens: trade 1 hundred for 10 tens. Now 13 − 7 = 6.',
        'Hundreds: only 3 are left, and 3 − 1 = 2.',
        'Thousands: 2 − 1 = 1.',
        'The plane has **1,263** miles to go.',
      ],
    }),
    createTextBlock(
      'What if the next place has a 0? Go left until you find a place with something to give. Then trade back, one place at a time.',
    ),
    createFigureBlock({
      picture: drawPlaceValueDisks({
        placeValues: [100, 10, 1],
        rows: [[5, 0, 3]],
        regroupArrows: [
          { from: 100, to: 10 },
          { from: 10, to: 1 },
        ],
      }),
      caption: 'Two trades turn 503 into 4 hundreds, 9 tens, and 13 ones.',
    }),
    createExampleBlock({
      problem: 'Find 7,503 − 2,148.',
      picture: drawSubtractionWork([7503, 2148]),
      steps: [
        'You need more ones, but there are no tens. Trade 1 hundred for 10 tens.',
        'Trade one of those tens for 10 ones. That leaves 9 tens and makes 13 ones.',
        'Subtract each column to get **5,355**.',
        'Check by adding: 5,355 + 2,148 = 7,503.',
      ],
    }),
    createWatchOutBlock(
      'When the top digit is too small, do not flip the column. If 3 is above 8, you need to take away 8. Regroup first, and find 13 − 8.',
    ),
  ],
  summary: [
    'Line up the places and start with the ones.',
    'If the top digit is too small, trade 1 from the next place for 10.',
    'The place you trade from goes down by 1.',
    'A 0 has nothing to give. Go farther left, then trade back one place at a time.',
    'To check, add your answer to the number you took away.',
  ],
};
