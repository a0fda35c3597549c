import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawProductModel } from '../../../figures/areaModel.js';
import { drawDivisionWork } from '../../../figures/columnArithmetic/index.js';
import { drawPlaceValueDisks } from '../../../figures/placeValueChart/index.js';

export default {
  blocks: [
    createTextBlock(
      'Two pirates open a chest of 728 gold coins, and each wants a fair share. Handing out one coin at a time would take all night! They decide to share the biggest stacks first.',
    ),
    createFigureBlock({
      picture: drawPlaceValueDisks({
        placeValues: [100, 10, 1],
        rows: [[7, 2, 8]],
        regroupArrows: [{ from: 100, to: 10 }],
      }),
      caption:
        'Each pirate can have 3 hundreds. Trade the extra hundred for 10 tens. That makes 12 tens.',
    }),
    createTextBlock(
      'Now each pirate gets 6 tens, and then 4 ones. The pirates have split 728 into 600, 120, and 8. Each part is easy to divide by 2.',
    ),
    createFigureBlock({
      picture: drawProductModel([2, 364]),
      caption: 'The boxes hold all 728 coins. The top shows one share, so 728 ÷ 2 = 364.',
    }),
    createTextBlock(
      'The numbers 300, 60, and 4 are **partial quotients**. You can keep track of them by subtracting one chunk at a time.',
    ),
    createExampleBlock({
      problem: 'Find 947 ÷ 4.',
      picture: drawDivisionWork({ dividend: 947, divisor: 4, quotient: 236 }),
      steps: [
        'Hundreds: take out 4 × 200 = 800. That leaves 147.',
        'Tens: take out 4 × 30 = 120. That leaves 27.',
        'Ones: take out 4 × 6 = 24. That leaves 3, too few to share.',
        '200 + 30 + 6 = 236, so the answer is **236 R 3**.',
        'Check: (4 × 236) + 3 = 947.',
      ],
    }),
    createExampleBlock({
      problem: 'Six ships share 1,842 pearls equally. How many pearls go to each ship?',
      steps: [
        'There are too few thousands to share, so start with 18 hundreds. Take out 6 × 300 = 1,800.',
        'That leaves 42, which is not enough to give each ship 10. The quotient has 0 tens.',
        'Take out 6 × 7 = 42. Each ship gets 300 + 7 = **307** pearls.',
      ],
    }),
    createWatchOutBlock(
      'When a place has too few to share, it still needs a 0. Without it, 307 turns into 37. Multiply back to catch this: 6 × 37 is only 222.',
    ),
  ],
  summary: [
    'Share the biggest place first.',
    'Trade what is left for the next smaller unit, and keep sharing.',
    'Add the partial quotients: 728 ÷ 2 = 300 + 60 + 4.',
    'Write 0 for a place inside the quotient that gets nothing.',
    'Check by multiplying, then adding any remainder.',
  ],
};
