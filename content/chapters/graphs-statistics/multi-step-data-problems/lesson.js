import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawBarGraph } from '../../../figures/barGraph.js';
import { drawColumnArithmetic } from '../../../figures/columnArithmetic/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';

const GRADES = [
  { label: 'Third', bookCount: 1185, estimate: 1200 },
  { label: 'Fourth', bookCount: 1620, estimate: 1600 },
  { label: 'Fifth', bookCount: 790, estimate: 800 },
];

export default {
  blocks: [
    createTextBlock(
      'Boxes of books are piling up in the hall. Your school wants to collect 5,000 books. Are you close? The answer is not printed on any chart. You have to build it from the **data**, the numbers that were collected.',
    ),
    createFigureBlock({
      picture: drawDataTable({
        title: 'Book Drive',
        headers: ['Grade', 'Books'],
        rows: GRADES.map(({ label, bookCount }) => [label, bookCount]),
      }),
      caption: 'A table gives exact numbers.',
    }),
    createFigureBlock({
      picture: drawBarGraph({
        title: 'Book Drive, Rounded',
        axisTitle: 'Books',
        scaleStep: 200,
        axisMax: 1600,
        bars: GRADES.map(({ label, estimate }) => ({ label, value: estimate })),
      }),
      caption:
        'This graph shows each number of books rounded to the nearest hundred. That makes it handy for estimates. Each step is 200 books.',
    }),
    createTextBlock(
      'Before you calculate, make a plan. Which rows or bars does the question need? What must you find first? About how big should the answer be? An estimate will warn you if a step goes wrong.',
    ),
    createExampleBlock({
      problem: 'How many more books does the school need to reach 5,000?',
      steps: [
        'Estimate with the graph: 1,200 + 1,600 + 800 = 3,600. About 1,400 books are still needed.',
        'Find the exact total with the table: 1,185 + 1,620 + 790 = 3,595.',
        '5,000 − 3,595 = **1,405** more books. That is close to the estimate.',
      ],
    }),
    createFigureBlock({
      picture: drawColumnArithmetic({
        operator: '−',
        operands: [5000, 3595],
        result: 1405,
        showRegrouping: true,
      }),
      caption: 'Big numbers are easier in columns. Regroup when a top digit is too small.',
    }),
    createExampleBlock({
      problem:
        'The fourth and fifth grades put their books together. Each bag holds 8 books. How many bags do they need to pack every book?',
      steps: [
        'Skip the third grade row. Add the other two: 1,620 + 790 = 2,410.',
        'Divide to fill the bags: 2,410 ÷ 8 = 301 R 2.',
        'The last 2 books need a bag too, so they need **302** bags.',
      ],
    }),
    createWatchOutBlock(
      'After a long addition, it feels like you are done. But 3,595 is how many books the school has, not how many it still needs. Read the question again before you answer.',
    ),
  ],
  summary: [
    'Pick out only the rows or bars that the question needs.',
    'Check the scale. One step may be worth hundreds or thousands.',
    'Plan your steps. You often need a total before you subtract or divide.',
    'Compare your answer with an estimate, and make sure it answers the question.',
  ],
};
