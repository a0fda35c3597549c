import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawDecimalGrid } from '../../../figures/decimalGrid.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';

export default {
  blocks: [
    createTextBlock(
      'Two paper airplanes sail past the finish line. Yours lands 0.6 meter past it. Your friend’s lands 0.45 meter past it. “I win!” says your friend. “45 is more than 6.” Not so fast!',
    ),
    createFigureBlock({
      picture: drawDecimalGrid({
        grids: [
          { partCount: 10, shadedCount: 6, label: '0.6' },
          { partCount: 100, shadedCount: 45, label: '0.45' },
        ],
      }),
      caption: 'Your 6 big tenths cover more than 45 little hundredths. You win: 0.6 > 0.45.',
    }),
    createTextBlock(
      'Compare the biggest parts first: ones, then tenths, then hundredths. The first place that is different decides. Smaller places cannot catch up, because even 9 hundredths is less than 1 tenth.',
    ),
    createExampleBlock({
      problem: 'Next, the planes fly 5.3 meters and 5.38 meters. Which flight is longer?',
      picture: drawPlaceValueChart({ values: ['5.3', '5.38'] }),
      steps: [
        'Both have 5 ones and 3 tenths. So far, it is a tie.',
        '5.3 has no extra hundredths, so 5.3 = 5.30. The other flight has 8 hundredths more.',
        '5.38 > 5.3, so the **5.38**-meter flight is longer.',
      ],
    }),
    createExampleBlock({
      problem: 'Put 0.7, 0.09, and 0.52 in order from least to greatest.',
      steps: [
        'Write them all as hundredths: 0.70, 0.09, and 0.52.',
        'Now compare the numbers of hundredths: 9 < 52 < 70.',
        'The order is **0.09, 0.52, 0.7**.',
      ],
    }),
    createFigureBlock({
      picture: drawNumberLine({
        max: 1,
        intervalCount: 10,
        labelFormat: 'decimal',
        labeledTicks: [0, 0.5, 1],
        points: [0.09, 0.52, 0.7].map((value) => ({ value, label: String(value) })),
      }),
      caption: 'A number line agrees. Greater decimals are farther to the right.',
    }),
    createWatchOutBlock(
      'Counting digits does not work. The shorter decimal wins in 0.6 > 0.45, but the longer one wins in 5.38 > 5.3. Only the places can tell you.',
    ),
    createFigureBlock({
      picture: drawDecimalGrid({
        grids: [1, 0.6].map((scale) => ({ partCount: 10, shadedCount: 5, label: '0.5', scale })),
      }),
      caption:
        'One last check: the wholes must match. You get more paper from 0.5 of a big sheet than from 0.5 of a small one.',
    }),
  ],
  summary: [
    'Compare the ones, then the tenths, then the hundredths.',
    'A 0 at the end of a decimal keeps its value: 0.6 = 0.60.',
    'The number of digits does not decide: 0.6 > 0.45, but 0.3 < 0.45.',
    'Compare decimals only when they are parts of same-size wholes.',
  ],
};
