import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawPlaceValueCoins } from '../../../figures/placeValueChart/index.js';
import { drawChangeLine } from './moneyWork.js';

export default {
  blocks: [
    createTextBlock(
      'The toy stall is open, and your pocket is full of money. You ask about a balloon. It costs $2.35. What does each digit mean?',
    ),
    createFigureBlock({
      picture: drawPlaceValueCoins({ dollarCount: 2, dimeCount: 3, pennyCount: 5 }),
      caption:
        '$2.35 is 2 dollars, 3 dimes, and 5 pennies. The decimal point comes right after the whole dollars.',
    }),
    createTextBlock(
      'Ten dimes make a dollar, so a dime is **one tenth** of a dollar. One hundred pennies make a dollar, so a penny is **one hundredth**. The 35 cents are 35/100 of a dollar.',
    ),
    createTextBlock(
      'Each dollar is 100 cents, so $2.35 is 235 cents. Write prices in cents, and you can work with whole numbers. Go back to dollars at the end.',
    ),
    createExampleBlock({
      problem: 'You buy the balloon for $2.35 and a whistle for 80 cents. What is the total?',
      steps: [
        'Use cents for both prices. The balloon costs 235 cents.',
        '235 + 80 = 315 cents.',
        'That is 3 dollars and 15 cents, or **$3.15**.',
      ],
    }),
    createTextBlock(
      'You pay with a $5 bill. Your **change** is the gap between the cost and what you paid. You can subtract, or you can count up as a cashier does.',
    ),
    createFigureBlock({
      picture: drawChangeLine(315, 500),
      caption: 'Count up to the next dollar, and then to $5. Add the jumps. Your change is $1.85.',
    }),
    createExampleBlock({
      problem: 'A friend buys 3 pinwheels for $1.32 each and pays with $5. What is the change?',
      steps: [
        'The pinwheels cost 3 × 132 = 396 cents.',
        '$5 is 500 cents, and 500 − 396 = 104 cents.',
        'That is 1 dollar and 4 cents, or **$1.04**.',
      ],
    }),
    createExampleBlock({
      problem: 'Four friends split the cost of the $5 bear equally. How much does each one pay?',
      steps: ['$5 is 500 cents.', '500 ÷ 4 = 125 cents, or **$1.25** each.'],
    }),
    createWatchOutBlock(
      'Write 3 dollars and 5 cents as $3.05. Without the 0, the 5 slips into the dimes place. Then it would mean 50 cents!',
    ),
  ],
  summary: [
    'A dime is 1/10 of a dollar, and a penny is 1/100 of a dollar.',
    'Write prices in cents so that you can work with whole numbers: $2.35 = 235 cents.',
    'To find change, subtract the total cost from what you paid, or count up.',
    'Cents take two places after the decimal point, as in $3.05.',
  ],
};
