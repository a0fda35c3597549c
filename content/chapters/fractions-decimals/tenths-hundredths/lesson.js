import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawDecimalGrid } from '../../../figures/decimalGrid.js';

export default {
  blocks: [
    createTextBlock(
      'You shake your piggy bank, and out roll dimes and pennies. Say you pick up 3 dimes and 4 pennies. That is 7 coins, but it is not 7 cents! A dime is worth ten times as much as a penny.',
    ),
    createTextBlock(
      'Ten dimes make a dollar, so a dime is one **tenth** of a dollar. One hundred pennies make a dollar, so a penny is one **hundredth**. Let a big square stand for the whole dollar.',
    ),
    createFigureBlock({
      picture: drawDecimalGrid({
        grids: [
          { partCount: 10, shadedCount: 1, label: 'Dime: 1/10' },
          { partCount: 100, shadedCount: 1, label: 'Penny: 1/100' },
        ],
      }),
      caption: 'A tenth is a whole column. A hundredth is one small square.',
    }),
    createTextBlock(
      'Cut each column into 10 small squares. The whole now has 10 times as many parts, and 10 times as many are shaded. The amount stays the same.',
    ),
    createFigureBlock({
      picture: drawDecimalGrid({
        grids: [
          { partCount: 10, shadedCount: 3, label: '3/10' },
          { partCount: 100, shadedCount: 30, label: '30/100' },
        ],
      }),
      caption:
        '3/10 = 30/100. It is like trading 3 dimes for 30 pennies. You can trade back, too: every 10 hundredths make 1 tenth.',
    }),
    createExampleBlock({
      problem: 'What fraction of a dollar is 3 dimes and 4 pennies?',
      picture: drawDecimalGrid({ grids: [{ partCount: 100, shadedCount: 30, hatchedCount: 4 }] }),
      steps: [
        'You need 3/10 + 4/100, but those parts are different sizes.',
        'Rename the tenths as hundredths: 3/10 = 30/100.',
        '30/100 + 4/100 = **34/100** of a dollar.',
      ],
    }),
    createExampleBlock({
      problem:
        'A snail crawls 27/100 meter, rests, and then crawls 5/10 meter. How far does it go?',
      steps: [
        'This time the tenths come second. Rename them: 5/10 = 50/100.',
        'Count all the hundredths: 27 + 50 = 77.',
        'The parts are still hundredths, so the snail goes **77/100** meter.',
      ],
    }),
    createWatchOutBlock(
      '“3/10 + 4/100 = 7/100” counts each dime as if it were a penny. Make the denominators match before you add the numerators.',
    ),
  ],
  summary: [
    'One tenth is the same as ten hundredths: 1/10 = 10/100.',
    'To rename tenths as hundredths, multiply the numerator and the denominator by 10.',
    'Rename first, then add: 3/10 + 4/100 = 30/100 + 4/100 = 34/100.',
    'A dime is 1/10 of a dollar, and a penny is 1/100 of a dollar.',
  ],
};
