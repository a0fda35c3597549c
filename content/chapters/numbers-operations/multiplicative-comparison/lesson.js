import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawComparisonTapes, drawSolvedComparisonTapes } from '../shared/comparisonTapes.js';

export default {
  blocks: [
    createTextBlock(
      'At the zoo, Zoe looks up, up, up at a giraffe. Zoe is 4 feet tall. The young giraffe is 12 feet tall. How many Zoes would you have to stack to reach the top of its head?',
    ),
    createFigureBlock({
      picture: drawSolvedComparisonTapes(
        { smallerName: 'Zoe', largerName: 'Giraffe' },
        { multiplier: 3, smaller: 4 },
      ),
      caption: 'Each bar is called a tape. The giraffe’s tape is 3 copies of Zoe’s tape.',
    }),
    createTextBlock(
      'It takes three! We say the giraffe is **3 times as tall** as Zoe. Multiplication counts equal copies, so we can write 12 = 3 × 4. Read it as “12 is 3 **times as many** as 4.”',
    ),
    createFigureBlock({
      picture: drawSolvedComparisonTapes(
        { smallerName: 'Penguin', largerName: 'Giraffe' },
        { multiplier: 4, smaller: 3 },
      ),
      caption:
        'Swap the factors to get a second comparison. The giraffe is 4 times as tall as a 3-foot penguin.',
    }),
    createExampleBlock({
      problem:
        'An otter eats 6 fish. A seal eats 5 times as many. How many fish does the seal eat?',
      picture: drawComparisonTapes({
        smallerName: 'Otter',
        largerName: 'Seal',
        multiplier: 5,
        smallerLabel: 6,
        largerLabel: '?',
      }),
      steps: [
        'Ask who has more. The seal does, so it gets the long tape.',
        'The seal’s tape is 5 copies of 6.',
        '5 × 6 = 30, so the seal eats **30** fish.',
      ],
    }),
    createExampleBlock({
      problem:
        'The zoo has 28 parrots and 7 owls. How many times as many parrots as owls are there?',
      steps: [
        'Ask how many copies of 7 make 28.',
        'Count by sevens: 7, 14, 21, 28. That is 4 copies.',
        '28 = 4 × 7, so there are **4** times as many parrots.',
      ],
    }),
    createExampleBlock({
      problem:
        'There are 4 times as many monkeys as lions. There are 20 monkeys. How many lions are there?',
      picture: drawComparisonTapes({
        smallerName: 'Lions',
        largerName: 'Monkeys',
        multiplier: 4,
        smallerLabel: '?',
        largerLabel: 20,
      }),
      steps: [
        'There are more monkeys, so 20 goes with the long tape.',
        'Four copies of what number make 20? Write 20 = 4 × □.',
        '20 = 4 × 5, so there are **5** lions.',
      ],
    }),
    createWatchOutBlock(
      '“3 times as many” is not the same as “3 more.” Start with 4. Three more is only 4 + 3 = 7. Three times as many is 3 × 4 = 12.',
    ),
  ],
  summary: [
    '“3 times as many” means 3 equal copies of the smaller amount.',
    '12 = 3 × 4 says that 12 is 3 times as many as 4. It is also 4 times as many as 3.',
    'Ask who has more. The greater amount gets the long tape.',
    '“3 more” adds 3. “3 times as many” multiplies by 3.',
  ],
};
