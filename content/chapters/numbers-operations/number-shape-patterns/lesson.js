import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
  formatOrdinal,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawPatternSequence, drawTilePattern } from '../../../figures/patternSequence/index.js';

const SHAPE_GROUP = ['circle', 'triangle', 'square'];
const TERMS = [5, 8, 11, 14, 17, 20];

export default {
  blocks: [
    createTextBlock(
      'Grab your magnifying glass! A trail of shapes leads down the path: circle, triangle, square, again and again. A good detective can tell what lies far ahead without walking there.',
    ),
    createFigureBlock({
      picture: drawPatternSequence({ terms: [...SHAPE_GROUP, ...SHAPE_GROUP] }),
      caption:
        'Every third shape is a square. So the 30th shape is a square, and the 31st is a circle.',
    }),
    createTextBlock(
      'Numbers leave trails, too. A **rule** tells where to start and what to do next. Each number is a **term**. Try the rule “Start at 5 and add 3.”',
    ),
    createFigureBlock({
      picture: drawPatternSequence({ terms: TERMS, hiddenIndexes: [5], ruleLabel: '+ 3' }),
      caption:
        'One more jump gives the 6th term: 17 + 3 = 20. Count the arrows. The 6th term is only 5 jumps from the start.',
    }),
    createExampleBlock({
      problem: 'This pattern hides a secret that its rule never mentions. What is it?',
      picture: drawDataTable({
        headers: ['Position', 'Term', 'Odd or even?'],
        rows: TERMS.slice(0, 4).map((term, index) => [
          formatOrdinal(index + 1),
          term,
          term % 2 === 0 ? 'even' : 'odd',
        ]),
      }),
      steps: [
        'The terms go odd, even, odd, even. Will that last?',
        'An even number is all pairs. An odd number, like 3, has one extra.',
        'Add 3 to an odd term, and the two extras pair up. Add 3 again, and there is a new extra.',
        'So the terms **switch between odd and even** forever.',
      ],
    }),
    createExampleBlock({
      problem:
        'This design starts with 3 tiles and adds 2 at each step. How many tiles are in Step 10?',
      picture: drawTilePattern({
        steps: [
          [2, 1],
          [3, 1, 1],
          [4, 1, 1, 1],
        ],
      }),
      steps: [
        'From Step 1 to Step 10, there are 9 jumps.',
        'The jumps add 9 × 2 = 18 tiles.',
        'Remember the start: 3 + 18 = **21** tiles.',
      ],
    }),
    createWatchOutBlock(
      'The starting number is already the 1st term. To reach the 10th term, use the rule 9 times, not 10.',
    ),
  ],
  summary: [
    'A rule tells how a pattern starts and how to get the next term.',
    'The start is the 1st term, so the 10th term is 9 jumps away.',
    'In a repeating pattern, skip-count the full groups. Then count on.',
    'Look for secrets in the terms. Adding an odd number makes them switch between odd and even.',
  ],
};
