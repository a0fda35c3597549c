import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawDotArrays, drawDotGroups } from '../../../figures/dotArray.js';

export default {
  blocks: [
    createTextBlock(
      'These friends filled their plates equally, but some cookies are left. Now you try it with 14 cookies. Put 4 on each plate. After three plates, there are not enough cookies to fill another.',
    ),
    createFigureBlock({
      picture: drawDotGroups({ groupCount: 3, groupSize: 4, remainderCount: 2 }),
      caption: '14 cookies make 3 full plates, with 2 cookies left over.',
    }),
    createTextBlock(
      'We write 14 ÷ 4 = 3 R 2. The number you divide by, 4, is the **divisor**. The number of full groups, 3, is the **quotient**. The R stands for **remainder**, the amount left over.',
    ),
    createTextBlock(
      'No cookies have vanished. Put the full plates and the leftovers back together, and you have them all again. That is how you check a division.',
    ),
    createFigureBlock({
      picture: drawDotArrays({
        arrays: [{ rowCount: 3, columnCount: 4, remainderCount: 2, caption: '(3 × 4) + 2 = 14' }],
      }),
      caption: 'Multiply to count the cookies in the full rows. Then add the remainder.',
    }),
    createExampleBlock({
      problem: 'Five friends share 38 grapes equally. How many does each friend get?',
      steps: [
        'One grape for each friend uses 5 grapes, so count the groups of 5.',
        'Get as close to 38 as you can without going over: 5 × 7 = 35.',
        'Subtract to see what is left: 38 − 35 = 3.',
        '38 ÷ 5 = 7 R 3. Each friend gets **7 grapes**, and 3 are left over.',
      ],
    }),
    createExampleBlock({
      problem: 'A number divided by 6 gives 4 R 5. What is the number?',
      picture: drawDotGroups({ groupCount: 4, groupSize: 6, remainderCount: 5 }),
      steps: ['The 4 full groups hold 4 × 6 = 24.', 'Add the remainder: 24 + 5 = **29**.'],
    }),
    createWatchOutBlock(
      'A remainder must be less than the divisor. If you write “38 ÷ 5 = 6 R 8,” you stopped too soon. With 8 grapes left, all five friends can have one more.',
    ),
  ],
  summary: [
    'Make as many equal groups as you can. What is left is the remainder.',
    'In 14 ÷ 4 = 3 R 2, the quotient is 3 and the remainder is 2.',
    'The remainder is always less than the divisor.',
    'To check, multiply and then add the remainder: (3 × 4) + 2 = 14.',
  ],
};
