import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawComparisonTotalTapes, drawRemainingTapes } from './storyDiagrams.js';

export default {
  blocks: [
    createTextBlock(
      'Your lemonade stand is open! You make 4 jugs, and each jug fills 12 cups. By noon you have sold 30 cups. How many cups of lemonade are left?',
    ),
    createFigureBlock({
      picture: drawRemainingTapes({
        groupCount: 4,
        groupSize: 12,
        usedCount: 30,
        usedLabel: 'sold',
      }),
      caption:
        'The top tape shows the 4 jugs. The letter n stands for the number you want to find.',
    }),
    createTextBlock(
      'You cannot subtract yet. The story has a **hidden question**: how many cups did you make? Answer that first, and the rest is one easy step.',
    ),
    createFigureBlock({
      picture: drawDataTable({
        headers: ['Question', 'Work'],
        rows: [
          ['Cups made?', '4 × 12 = 48'],
          ['Cups left?', '48 − 30 = 18'],
        ],
      }),
      caption:
        'One equation can hold both steps: n = (4 × 12) − 30. Do the part in parentheses first.',
    }),
    createExampleBlock({
      problem:
        'You earn $19 on Friday and 3 times as much on Saturday. How much do you earn in all?',
      picture: drawComparisonTotalTapes({
        names: ['Friday', 'Saturday'],
        smallerAmount: 19,
        multiplier: 3,
      }),
      steps: [
        'The hidden question is how much you earn on Saturday: 3 × 19 = 57.',
        'Now add both days: 19 + 57 = 76. You earn **$76**.',
        'Check with an estimate. Four parts of about 20 make 80, so 76 makes sense.',
      ],
    }),
    createExampleBlock({
      problem:
        'Next week you need 26 lemons for Friday and 27 for Saturday. Lemons come in bags of 8. How many bags should you buy?',
      steps: [
        'Find all the lemons you need: 26 + 27 = 53.',
        'Divide them into bags: 53 ÷ 8 = 6 R 5.',
        'Six bags would leave you 5 lemons short, so buy **7 bags**.',
      ],
    }),
    createWatchOutBlock(
      'Finishing one step feels like finishing the problem. Before you stop, read the question again. Does your number answer that question?',
    ),
  ],
  summary: [
    'Draw the story, and use a letter for the number you want.',
    'Find the hidden question and answer it first.',
    'In an equation, do the part in parentheses first.',
    'Estimate with rounded numbers to see if your answer makes sense.',
    'Read the question again before you stop.',
  ],
};
