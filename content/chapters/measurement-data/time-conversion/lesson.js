import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawClocks } from '../../../figures/clock/index.js';
import { drawConversionLine } from '../shared/conversionFigures.js';
import { HOURS_TO_MINUTES } from '../shared/conversions.js';

export default {
  blocks: [
    createTextBlock(
      'Ready, set, go! One runner finishes the race in 2 minutes. Another finishes in 130 seconds. Who was faster? You cannot tell until both times use the same unit.',
    ),
    createTextBlock(
      'Clocks do not trade by tens or hundreds. They trade by **sixties**. There are 60 seconds in 1 minute, and 60 minutes in 1 hour.',
    ),
    createFigureBlock({
      picture: drawClocks({
        clocks: [
          { time: 30, elapsedMinutes: 30, caption: '30 minutes' },
          { time: 60, elapsedMinutes: 60, caption: '60 minutes' },
        ],
      }),
      caption: 'Count by fives around the clock. Halfway is half an hour. All the way is 1 hour.',
    }),
    createTextBlock(
      'Cut the hour into 4 equal parts, and each part is 60 ÷ 4 = 15 minutes. That is 1/4 of an hour.',
    ),
    createTextBlock(
      'Now imagine rolling the clock along a line. Every full turn lays down 60 more minutes. So you can multiply the hours by 60.',
    ),
    createFigureBlock({
      picture: drawConversionLine(HOURS_TO_MINUTES, 4),
      caption: 'Four hours is 4 × 60 = 240 minutes. Think: 4 × 6 tens is 24 tens.',
    }),
    createExampleBlock({
      problem: 'Which race time is faster, 2 minutes or 130 seconds?',
      steps: [
        'Each minute is 60 seconds, so 2 minutes is 2 × 60 = 120 seconds.',
        'The faster runner takes less time, and 120 < 130.',
        'The faster time is **2 minutes**.',
      ],
    }),
    createTextBlock(
      'Longer times have their own numbers. One **day** is 24 hours, and one **week** is 7 days.',
    ),
    createExampleBlock({
      problem: 'The next race is in 3 weeks 4 days. How many days is that?',
      steps: [
        'Change the weeks to days: 3 × 7 = 21 days.',
        'Add the extra days: 21 + 4 = **25 days**.',
      ],
    }),
    createWatchOutBlock(
      'A timer shows 1 hour 20 minutes as 1:20. That looks like 120, but an hour is not 100 minutes. The real total is 60 + 20 = 80 minutes.',
    ),
  ],
  summary: [
    '1 hour = 60 minutes, and 1 minute = 60 seconds.',
    '1 day = 24 hours, and 1 week = 7 days.',
    'Multiply to change the larger unit. Then add any extra minutes, seconds, or days.',
    '1 hour 20 minutes is 80 minutes, not 120.',
  ],
};
