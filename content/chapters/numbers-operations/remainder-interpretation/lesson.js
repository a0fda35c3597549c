import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawStoryTape } from './stories.js';

export default {
  blocks: [
    createTextBlock(
      'It is field trip day! There are 29 children, and each van holds 8. You divide and get 29 ÷ 8 = 3 R 5. But nobody can order “3 R 5 vans.” What do those numbers mean?',
    ),
    createFigureBlock({
      picture: drawStoryTape({
        dividend: 29,
        divisor: 8,
        quotient: 3,
        remainder: 5,
        items: 'children',
      }),
      caption: 'The 3 counts full vans. The 5 counts children who still need a seat.',
    }),
    createTextBlock(
      'The division alone cannot tell you the answer. The **question** decides. You may drop the remainder, add one more group, or use the remainder itself.',
    ),
    createFigureBlock({
      picture: drawDataTable({
        headers: ['Question', 'What to do', 'Answer'],
        rows: [
          ['How many vans are full?', 'Drop the remainder', 3],
          ['How many vans do we need?', 'Add one more group', 4],
          ['How many ride in the last van?', 'Use the remainder', 5],
        ],
      }),
      caption: 'One division answers three different questions.',
    }),
    createExampleBlock({
      problem:
        'At lunch, 44 people need seats. Each picnic table seats 6. How many tables do they need?',
      steps: [
        '44 ÷ 6 = 7 R 2. Seven tables are full, and 2 people are standing.',
        'Those 2 people need a place to sit, so add one more table.',
        'They need **8 tables**. The last one has room for 6 − 2 = 4 more people.',
      ],
    }),
    createExampleBlock({
      problem: 'You have $23 for the gift shop. Toy dinosaurs cost $4 each. How many can you buy?',
      steps: [
        '23 ÷ 4 = 5 R 3. After you buy 5 dinosaurs, you have $3 left.',
        'That is not enough for another one, so drop the remainder.',
        'You can buy **5 dinosaurs**.',
      ],
    }),
    createWatchOutBlock(
      'The size of the remainder does not tell you what to do. Even one leftover child needs a van. Read the question again and picture what happens to the leftovers.',
    ),
  ],
  summary: [
    'First say what the quotient and the remainder each count.',
    'If only full groups count, drop the remainder.',
    'If everyone or everything needs a place, add one more group.',
    'If the question asks what is left, the remainder is the answer.',
  ],
};
