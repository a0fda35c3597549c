import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawPlaceValueDisks } from '../../../figures/placeValueChart/index.js';
import { drawProductModel } from '../shared/products.js';
import { drawDivisionWork } from './divisionWork.js';

export default {
  blocks: [
    createTextBlock(
      'Two pirates open a chest of 456 gold coins. Their captain gets a share too, so they need 3 equal shares. Handing out one coin at a time would take all night! They decide to share the biggest stacks first.',
    ),
    createFigureBlock({
      picture: drawPlaceValueDisks({
        placeValues: [100, 10, 1],
        rows: [[4, 5, 6]],
        regroupArrows: [{ from: 100, to: 10 }],
      }),
      caption: 'Each pirate can have 1 hundred. Trade the extra hundred to make 15 tens.',
    }),
    createTextBlock(
      'Now each pirate gets 5 tens, and then 2 ones. The pirates have split 456 into 300, 150, and 6. Each part is easy to divide by 3.',
    ),
    createFigureBlock({
      picture: drawProductModel([3, 152]),
      caption: 'The boxes hold all 456 coins. The top shows one share, so 456 ÷ 3 = 152.',
    }),
    createTextBlock(
      'The numbers 100, 50, and 2 are **partial quotients**. You can keep track of them by subtracting one chunk at a time.',
    ),
    createExampleBlock({
      problem: 'Find 947 ÷ 4.',
      picture: drawDivisionWork({ dividend: 947, divisor: 4, quotient: 236 }),
      steps: [
        'Hundreds: take out 4 × 200 = 800. That leaves 147.',
        'Tens: take out 4 × 30 = 120. That leaves 27.',
        'Ones: take out 4 × 6 = 24. That leaves 3, too few to share.',
        '200 + 30 + 6 = 236, so the answer is **236 R 3**.',
      ],
    }),
    createExampleBlock({
      problem: 'Six ships share 1,842 pearls equally. How many pearls go to each ship?',
      steps: [
        '1 thousand is too few to share, so start with 18 hundreds. 6 × 300 = 1,800.',
        'That leaves 42, which is not enough to give each ship 10. There are 0 tens.',
        '6 × 7 = 42. Each ship gets 300 + 7 = **307** pearls.',
      ],
    }),
    createWatchOutBlock(
      'When a place has too few to share, it still needs a 0. Without it, 307 turns into 37. Multiply back to catch this: 6 × 37 is only 222.',
    ),
  ],
  summary: [
    'Share the biggest place first.',
    'Trade what is left for the next smaller unit, and keep sharing.',
    'Add the partial quotients: 456 ÷ 3 = 100 + 50 + 2.',
    'Write 0 for a place inside the quotient that gets nothing.',
    'Check by multiplying, then adding any remainder.',
  ],
};
