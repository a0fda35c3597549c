import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawLinePlot } from '../../../figures/linePlot.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';

const RAIN_PLOT = {
  title: 'Rainy Days in April',
  axisTitle: 'Rainfall (inches)',
  denominator: 8,
  frequencies: [0, 2, 1, 3, 0, 2, 0, 1, 0],
};

export default {
  blocks: [
    createTextBlock(
      'Drip, drop! After each rainy day, you grab your umbrella, read the rain gauge, and add an X to your line plot. By the end of April, that plot can solve all kinds of puzzles.',
    ),
    createTextBlock(
      'Here is the trick: every X is a fraction in disguise. It stands for the number under it. Turn the X marks back into fractions, and you can add or subtract them.',
    ),
    createFigureBlock({
      picture: drawLinePlot({ ...RAIN_PLOT, highlightedNumerators: [3] }),
      caption:
        'Three days each had 3/8 inch of rain. Together they had 3/8 + 3/8 + 3/8 = 9/8 inches.',
    }),
    createTextBlock(
      'What if the gauge shows 3/4 inch? Rename it as eighths first. When all the parts are the same size, you only need to add or subtract the numerators.',
    ),
    createFigureBlock({
      picture: drawNumberLine({
        max: 1,
        intervalCount: 4,
        labelFormat: 'fraction',
        secondaryScale: { max: 1, intervalCount: 8, labelFormat: 'fraction' },
      }),
      caption: 'Each fourth is 2 eighths. An X for 3/4 inch would go above 6/8.',
    }),
    createExampleBlock({
      problem: 'How much rain fell in all on the days with more than 1/2 inch?',
      picture: drawLinePlot(RAIN_PLOT),
      steps: [
        '1/2 = 4/8, so look to the right of 4/8.',
        'Write a fraction for each X: 5/8, 5/8, and 7/8.',
        '5/8 + 5/8 + 7/8 = 17/8, or **2 1/8** inches.',
      ],
    }),
    createExampleBlock({
      problem:
        'Summer brings big storms. How much more rain fell in the biggest storm than in the smallest?',
      picture: drawLinePlot({
        ...RAIN_PLOT,
        title: 'Summer Storms',
        denominator: 4,
        startNumerator: 4,
        frequencies: [0, 0, 2, 3, 0, 1, 0],
      }),
      steps: [
        'The X farthest right is at 2 1/4. The stack farthest left is at 1 2/4.',
        'You cannot take 2/4 from 1/4. Rename a whole: 2 1/4 = 1 5/4.',
        '1 5/4 − 1 2/4 = **3/4** inch more.',
      ],
    }),
    createExampleBlock({
      problem:
        'Three days had 1 inch of rain in all. A plot shows 1/8 and 4/8. Where does the missing X go?',
      steps: [
        'Add what the plot shows: 1/8 + 4/8 = 5/8.',
        'The total is 8/8 inch. The missing X goes above 8/8 − 5/8 = **3/8**.',
      ],
    }),
    createWatchOutBlock(
      'A number is printed only once under its stack, but you may need it many times. Two X marks above 5/8 mean 5/8 + 5/8. Check that your sum has one fraction for every X.',
    ),
  ],
  summary: [
    'Each X stands for the measurement under it.',
    'To find a total, add one fraction for every X. The denominator stays the same.',
    'To compare the greatest and least, subtract the numbers under the last and first stacks.',
    'Rename halves and fourths to match a plot in eighths: 1/2 = 4/8 and 3/4 = 6/8.',
  ],
};
