import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawRoundingLine } from './rounding.js';

export default {
  blocks: [
    createTextBlock(
      'A bike trail has a rest stop every 1,000 meters. You have ridden 6,780 meters, and you are thirsty! One stop is behind you, at 6,000. The next is ahead, at 7,000. Which is nearer?',
    ),
    createFigureBlock({
      picture: drawRoundingLine(6780, 1000),
      caption: 'You have passed the halfway point, 6,500. The stop at 7,000 is nearer.',
    }),
    createTextBlock(
      'You just **rounded** 6,780 to the nearest thousand. Rounding swaps a number for a nearby one that is easier to use. Before **halfway**, round down. Past halfway, round up. Exactly halfway is a tie, and we agree to round up.',
    ),
    createFigureBlock({
      picture: drawRoundingLine(6780, 100),
      caption:
        'What if there were a stop every 100 meters? To the nearest hundred, the same number rounds to 6,800.',
    }),
    createExampleBlock({
      problem: 'Round 243,900 to the nearest ten thousand.',
      picture: drawRoundingLine(243_900, 10_000),
      steps: [
        'Count by ten thousands. The neighbors are 240,000 and 250,000.',
        'Half of 10,000 is 5,000, so halfway is 245,000.',
        '243,900 has not reached halfway. It rounds down to **240,000**.',
      ],
    }),
    createTextBlock(
      'Halfway always has a 5 just after the rounding place. So here is a quick check: look at that next digit. If it is 5 or more, you have reached halfway.',
    ),
    createExampleBlock({
      problem: 'Round 39,720 to the nearest thousand.',
      picture: drawRoundingLine(39_720, 1000),
      steps: [
        'After 39 thousands comes 40 thousands. Both digits change!',
        'Halfway between 39,000 and 40,000 is 39,500.',
        '39,720 is past halfway. It rounds up to **40,000**.',
      ],
    }),
    createWatchOutBlock(
      'Rounding is more than changing the last digits to zeros. That would turn 6,780 into 6,000, when 7,000 is much closer. Always check the halfway point.',
    ),
  ],
  summary: [
    'Count by the rounding place to find the two neighbors of your number.',
    'Find the halfway point. Between 6,000 and 7,000, it is 6,500.',
    'Before halfway, round down. At halfway or past it, round up.',
    'When a 9 rounds up, the next place changes too. To the nearest thousand, 39,720 is 40,000.',
  ],
};
