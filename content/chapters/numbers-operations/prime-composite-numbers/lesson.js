import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
  listIntegers,
} from '../../../authoring/index.js';
import { drawDotArrays } from '../../../figures/dotArray.js';
import { drawNumberGrid } from '../../../figures/numberGrid.js';
import { drawFactorArrays, isPrime } from '../shared/factors.js';

const CHART_VALUES = listIntegers(1, 30);

export default {
  blocks: [
    createTextBlock(
      'A band of 6 players marches in neat, equal rows. Then a new drummer joins. They try 2 rows and then 3 rows, but the drummer is always left over! What is so special about 7?',
    ),
    createFigureBlock({
      picture: drawFactorArrays(6),
      caption: 'Six players can make two different rectangles. The factors are 1, 2, 3, and 6.',
    }),
    createFigureBlock({
      picture: drawDotArrays({
        arrays: [
          { rowCount: 1, columnCount: 7, caption: '1 × 7' },
          { rowCount: 2, columnCount: 3, remainderCount: 1, caption: '1 left over' },
          { rowCount: 3, columnCount: 2, remainderCount: 1, caption: '1 left over' },
        ],
      }),
      caption: 'For 7 players, only one long line works. The only factors are 1 and 7.',
    }),
    createTextBlock(
      'A **prime** number has exactly two factors: 1 and itself. A **composite** number has more than two. So 7 is prime, and 6 is composite. What about 1? It has just one factor, so it is **neither** prime nor composite.',
    ),
    createFigureBlock({
      picture: drawNumberGrid({
        values: CHART_VALUES,
        columnCount: 10,
        highlightedIndexes: CHART_VALUES.filter(isPrime).map((prime) =>
          CHART_VALUES.indexOf(prime),
        ),
      }),
      caption:
        'The primes are circled. The only even prime is 2, because every greater even number has 2 as an extra factor.',
    }),
    createExampleBlock({
      problem: 'Is 51 prime or composite?',
      steps: [
        'Try 2. It is not a factor, because 51 is odd.',
        'Try 3. It works: 3 × 17 = 51.',
        'One extra factor pair is enough. 51 is **composite**.',
      ],
    }),
    createExampleBlock({
      problem: 'Is 43 prime or composite?',
      steps: [
        'Divide by 2, 3, and 5. Each leaves some over.',
        'Skip 4 and 6. They are made of twos, and 2 did not work.',
        'Stop there, because 7 × 7 = 49 is past 43. Any bigger factor would need a partner less than 7.',
        'The only factors are 1 and 43, so 43 is **prime**.',
      ],
    }),
    createWatchOutBlock(
      'Odd does not mean prime. The numbers 9, 15, and 21 are odd, but each makes 3 equal rows. For a number up to 100, test 2, 3, 5, and 7 before you decide.',
    ),
  ],
  summary: [
    'A prime number has exactly two factors: 1 and itself.',
    'A composite number has more than two factors.',
    'The number 1 is neither prime nor composite. The least prime is 2.',
    'Many odd numbers are composite. Up to 100, test 2, 3, 5, and 7 as factors.',
  ],
};
