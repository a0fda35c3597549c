import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';

export default {
  blocks: [
    createTextBlock(
      'A flag marks the middle of a hiking trail. Sam has hiked 3/8 of the trail, and Rosa has hiked 2/3. Who is ahead? You only need to know who has passed the flag!',
    ),
    createFigureBlock({
      picture: drawNumberLine({
        max: 1,
        intervalCount: 2,
        labelFormat: 'fraction',
        points: [
          { value: 3 / 8, label: 'Sam' },
          { value: 2 / 3, label: 'Rosa' },
        ],
      }),
      caption: 'Sam has not reached 1/2 yet. Rosa is past it, so 2/3 > 3/8.',
    }),
    createTextBlock(
      'An easy number to compare with, like 1/2 or 1, is a **benchmark**. To test a fraction, compare its numerator with half of its denominator. Half of 8 is 4, so 4/8 is exactly half. Since 3 is less than 4, Sam’s 3/8 is less than half. With a numerator above 4, he would be past half.',
    ),
    createExampleBlock({
      problem: 'Which is greater, 5/12 or 3/5?',
      steps: [
        'Half of 12 is 6. Since 5 is less than that, 5/12 < 1/2.',
        'Half of 5 is two and a half. Since 3 is more than that, 3/5 > 1/2.',
        'So **3/5** is greater, even though its numbers are smaller.',
      ],
    }),
    createExampleBlock({
      problem: 'Both 3/4 and 7/8 are more than half. Which is greater?',
      picture: drawFractionBar({
        bars: [
          { numerator: 3, denominator: 4, label: '3/4' },
          { numerator: 7, denominator: 8, label: '7/8' },
        ],
      }),
      steps: [
        'Use 1 as the benchmark. One bar is missing 1/4, and the other is missing 1/8.',
        'An eighth is a smaller piece, so 7/8 is closer to 1.',
        '**7/8** is greater.',
      ],
    }),
    createFigureBlock({
      picture: drawFractionBar({
        bars: [
          { numerator: 1, denominator: 2, scale: 0.45, label: 'Short' },
          { numerator: 1, denominator: 2, label: 'Long' },
        ],
      }),
      caption:
        'Half of a long trail is farther than half of a short one. Before you compare fractions, check that the wholes are the same size.',
    }),
    createWatchOutBlock(
      'Two fractions can each be one piece short of a whole and still not be equal. Ask how big each missing piece is.',
    ),
  ],
  summary: [
    'A fraction equals 1/2 when its numerator is half of its denominator.',
    'A fraction above 1/2 is greater than a fraction below 1/2.',
    'Near 1, the fraction with the smaller missing amount is greater: 7/8 > 3/4.',
    'Fractions compare fairly only when the wholes are the same size.',
  ],
};
