import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import {
  drawPlaceValueChart,
  drawPlaceValueDisks,
} from '../../../figures/placeValueChart/index.js';

export default {
  blocks: [
    createTextBlock(
      'At the crayon factory, 10 crayons fill a box. Then 10 boxes fill a crate, and 10 crates fill a cart. That is 10 crayons, then 100, then 1,000. Each one holds **ten times as much** as the one before.',
    ),
    createFigureBlock({
      picture: drawPlaceValueDisks({
        placeValues: [1000, 100],
        rows: [[0, 10]],
        regroupArrows: [{ from: 100, to: 1000 }],
      }),
      caption: 'Places pack up just like crayons. Ten hundreds make 1 thousand, the yellow disk.',
    }),
    createTextBlock(
      'What if the factory makes 10 times as many crayons? Every single crayon becomes a full box. Every box becomes a crate. In a number, every one becomes a ten, and every ten becomes a hundred. So each digit moves **one place to the left**.',
    ),
    createFigureBlock({
      picture: drawPlaceValueChart({ values: [352, 3520], shiftDirection: 'left' }),
      caption:
        '10 × 352 = 3,520. The ones place is now empty, so a 0 holds it. Dividing by 10 moves the digits back.',
    }),
    createExampleBlock({
      problem: 'In 7,740, the 7 on the left is worth how many times as much as the 7 on the right?',
      picture: drawPlaceValueChart({
        values: [7740],
        highlights: [{ placeValue: 1000 }, { placeValue: 100 }],
      }),
      steps: [
        'The 7 on the left is worth 7,000. The 7 on the right is worth 700.',
        'They are one place apart, and 10 × 700 = 7,000. Dividing shows it too: 7,000 ÷ 700 = 10.',
        'The 7 on the left is worth **10** times as much.',
      ],
    }),
    createExampleBlock({
      problem: 'How many boxes of 10 can you fill with 4,000 crayons?',
      steps: [
        'Each thousand is 10 hundreds, so 4 thousands is 40 hundreds.',
        'Each hundred is 10 tens, so 40 hundreds is 400 tens.',
        'You can fill **400** boxes.',
      ],
    }),
    createWatchOutBlock(
      'Count the moves between places with care. One move left is 10 times as much. Two moves is 10 × 10 = 100 times as much. So 5,000 is 10 times 500, but it is 100 times 50.',
    ),
  ],
  summary: [
    'A digit is worth 10 times as much when it moves one place to the left.',
    'Multiplying by 10 moves every digit one place left: 10 × 352 = 3,520.',
    'Dividing by 10 moves every digit one place right.',
    'One amount has many names: 4,000 is 4 thousands, 40 hundreds, or 400 tens.',
  ],
};
