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
      'You are building a birdhouse. The walls take 1 3/4 feet of board, and the roof takes 1 2/4 feet. To find the total, put wholes with wholes and parts with parts.',
    ),
    createFigureBlock({
      picture: drawFractionBar({
        bars: [
          { numerator: 7, denominator: 4, label: 'Walls' },
          { numerator: 6, denominator: 4, label: 'Roof' },
        ],
      }),
      caption:
        'There are 2 wholes and 5 fourths. Four of those fourths make a new whole, so the total is 3 1/4 feet.',
    }),
    createFigureBlock({
      picture: drawNumberLine({
        min: 1,
        max: 4,
        intervalCount: 12,
        labelFormat: 'mixed',
        labeledTicks: [1, 7 / 4, 11 / 4, 13 / 4, 4],
        jumps: [
          { from: 7 / 4, to: 11 / 4, label: '+ 1' },
          { from: 11 / 4, to: 13 / 4, label: '+ 2/4' },
        ],
      }),
      caption: 'You can also jump the whole first, and then the part: 1 3/4 + 1 2/4 = 3 1/4.',
    }),
    createExampleBlock({
      problem: 'Add 2 4/6 + 3 5/6.',
      steps: [
        'Add the wholes: 2 + 3 = 5.',
        'Add the parts: 4/6 + 5/6 = 9/6, which is 1 3/6.',
        'Put them together: 5 + 1 3/6 = **6 3/6**.',
      ],
    }),
    createTextBlock(
      'When you subtract, you may not have enough parts to take away. Then cut one whole into parts! This is called **renaming**. You still have just as much wood, but now it is in pieces you can use.',
    ),
    createExampleBlock({
      problem: 'A board is 3 1/4 feet long. You cut off 1 3/4 feet. How much is left?',
      picture: drawFractionBar({ bars: [{ numerator: 13, denominator: 4, crossedOutCount: 7 }] }),
      steps: [
        'You cannot take 3 fourths from 1 fourth.',
        'Trade 1 whole for 4/4, so 3 1/4 = 2 5/4.',
        'Subtract the parts: 5/4 − 3/4 = 2/4. Subtract the wholes: 2 − 1 = 1.',
        'There are **1 2/4** feet left.',
      ],
    }),
    createExampleBlock({
      problem: 'Subtract 4 − 1 2/5.',
      steps: [
        'The 4 has no fifths yet. Trade 1 whole for 5/5, so 4 = 3 5/5.',
        '3 5/5 − 1 2/5 = **2 3/5**.',
      ],
    }),
    createWatchOutBlock(
      'If the first fraction part is too small, do not flip the subtraction around. Rename a whole instead. The denominator tells how many parts you get. One whole is 4 fourths, not 10 fourths.',
    ),
  ],
  summary: [
    'Combine wholes with wholes and parts with parts.',
    'When the parts add up to a whole, trade them for 1: 2 5/4 = 3 1/4.',
    'When there are too few parts to subtract, rename 1 whole as parts.',
    'The denominator tells how many parts are in the whole that you trade.',
  ],
};
