import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawLinePlot } from '../../../figures/linePlot.js';

const axisTitle = 'Length (inches)';
const BUG_PLOT = {
  title: 'Bugs on the Leaves',
  axisTitle,
  denominator: 8,
  frequencies: [0, 1, 5, 2, 1, 3, 0, 1, 0],
};

export default {
  blocks: [
    createTextBlock(
      'You spot some bugs on a leaf and hold up your ruler. Soon you have a long, messy list of lengths. A **line plot** turns that list into a picture.',
    ),
    createTextBlock(
      'Start with a number line. For each bug, draw one X above its length. Bugs of the same length pile up in a **stack**.',
    ),
    createFigureBlock({
      picture: drawLinePlot({
        title: 'Caterpillars',
        axisTitle,
        denominator: 2,
        frequencies: [0, 1, 2, 3, 1],
        highlightedNumerators: [3],
      }),
      caption:
        'This line counts by halves. The circled stack shows 3 caterpillars that are each 1 1/2 inches long.',
    }),
    createTextBlock(
      'Smaller bugs need smaller parts of an inch. To name the marks, count the equal **spaces** in one whole. Four spaces make fourths. Eight spaces make eighths.',
    ),
    createFigureBlock({
      picture: drawLinePlot({
        title: 'Beetles',
        axisTitle,
        denominator: 4,
        frequencies: [0, 3, 0, 2, 1],
      }),
      caption:
        'This line counts by fourths. No beetle is 2/4 inch long, but that mark keeps its spot.',
    }),
    createExampleBlock({
      problem: 'How long is the longest bug?',
      picture: drawLinePlot({ ...BUG_PLOT, hasWholeLabelsOnly: true }),
      steps: [
        'Lengths grow from left to right. Find the X farthest to the right.',
        'There are 8 spaces from 0 to 1, so each space is 1/8 inch.',
        'That X is 7 spaces past 0. The longest bug is **7/8** inch long.',
      ],
    }),
    createExampleBlock({
      problem: 'How many bugs are longer than 4/8 inch?',
      picture: drawLinePlot(BUG_PLOT),
      steps: [
        'Look to the right of 4/8. The bug at exactly 4/8 is not longer, so skip it.',
        'Each X is one bug. There are 3 bugs at 5/8 and 1 bug at 7/8.',
        '3 + 1 = **4** bugs.',
      ],
    }),
    createWatchOutBlock(
      'The tallest stack does not always show the longest bug! The tall stack at 2/8 just means that many bugs have that length. They are some of the smallest bugs on the plot.',
    ),
  ],
  summary: [
    'A line plot is a number line with one X for each thing measured.',
    'The number under a stack tells the size. The X marks tell how many.',
    'Count the spaces in one whole to see if the line shows halves, fourths, or eighths.',
    'The greatest measurement is the X farthest to the right.',
  ],
};
