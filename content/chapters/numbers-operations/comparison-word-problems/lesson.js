import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawComparisonTapes, drawSolvedComparisonTapes } from '../shared/comparisonTapes.js';

const BEACH_NAMES = { smallerName: 'Leo', largerName: 'Mei' };

export default {
  blocks: [
    createTextBlock(
      'Leo and Mei are hunting for shells, and their piles keep growing. By lunch, Leo has found 6. Mei has found 24, which is 4 times as many. Cover up any one of those three numbers, and you have a story problem!',
    ),
    createFigureBlock({
      picture: drawSolvedComparisonTapes(BEACH_NAMES, { multiplier: 4, smaller: 6 }),
      caption:
        'The smaller amount is one unit. The larger amount is 4 of those units. The 3 units that stick out show how many more Mei has.',
    }),
    createTextBlock(
      'First find who has just one **unit**. Then ask what is missing. To build the larger amount from equal units, multiply. To take the larger amount apart, divide. A letter such as n can stand for the missing number.',
    ),
    createFigureBlock({
      picture: drawDataTable({
        headers: ['What is missing?', 'Equation'],
        rows: [
          ['Larger amount', 'n = 4 × 6'],
          ['Smaller amount', 'n = 24 ÷ 4'],
          ['How many times', 'n = 24 ÷ 6'],
        ],
      }),
      caption: 'The same two piles give three different questions.',
    }),
    createExampleBlock({
      problem:
        'Mei sees 35 crabs. That is 5 times as many as Leo sees. How many crabs does Leo see?',
      picture: drawComparisonTapes({
        ...BEACH_NAMES,
        multiplier: 5,
        smallerLabel: 'n',
        largerLabel: 35,
      }),
      steps: [
        'Leo sees fewer, so his amount is one unit. Call it n.',
        'Five units make 35, so 5 × n = 35.',
        '35 ÷ 5 = 7. Leo sees **7** crabs.',
      ],
    }),
    createExampleBlock({
      problem: 'Leo finds 12 pebbles. Mei finds 3 times as many. How many do they find together?',
      picture: drawComparisonTapes({
        ...BEACH_NAMES,
        multiplier: 3,
        smallerLabel: 12,
        totalLabel: 'n',
      }),
      steps: [
        'Mei finds 3 × 12 = 36 pebbles.',
        'Keep going! The question asks about both children.',
        'Together they find 12 + 36 = **48** pebbles.',
      ],
    }),
    createWatchOutBlock(
      'The word “times” does not always tell you to multiply. In the crab story, 5 × 35 would give Leo 175 crabs. But Leo sees fewer than Mei! Check that your answer fits the story.',
    ),
  ],
  summary: [
    'Draw two tapes. The smaller amount is one unit.',
    'If the larger amount is missing, multiply.',
    'If the smaller amount or “how many times” is missing, divide.',
    'For a total, find both amounts and add them.',
    'Check that the right person ends up with more.',
  ],
};
