import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawBarGraph } from '../../../figures/barGraph.js';

const PET_VOTE = {
  title: 'Our Pet Vote',
  axisTitle: 'Votes',
  axisMax: 40,
  bars: [
    { label: 'Dog', value: 40 },
    { label: 'Cat', value: 30 },
    { label: 'Fish', value: 10 },
    { label: 'Rabbit', value: 25 },
  ],
};

export default {
  blocks: [
    createTextBlock(
      'Dog, cat, fish, or rabbit? The whole fourth grade voted for the best pet. A **bar graph** shows the winner at a glance. To find the exact votes, a good detective checks one clue first: the scale.',
    ),
    createTextBlock(
      'The **scale** is the set of numbers along the side. It tells what one **step** is worth, from one grid line to the next. A step can stand for 2, 5, 10, or even 100. That is how big numbers fit on a small graph.',
    ),
    createFigureBlock({
      picture: drawBarGraph({ ...PET_VOTE, scaleStep: 5 }),
      caption: 'Each step is 5 votes. The Cat bar is 6 steps tall: 6 × 5 = 30 votes.',
    }),
    createFigureBlock({
      picture: drawBarGraph({ ...PET_VOTE, scaleStep: 10 }),
      caption:
        'Same vote, new scale! Bigger steps mean fewer steps. The Cat bar is now 3 × 10 = 30 votes.',
    }),
    createExampleBlock({
      problem: 'Bars can go sideways, too. How many votes did the rabbit get?',
      picture: drawBarGraph({
        ...PET_VOTE,
        scaleStep: 10,
        labelInterval: 2,
        orientation: 'horizontal',
      }),
      steps: [
        'Some lines have no number. Two steps reach 20, so one step is 20 ÷ 2 = 10 votes.',
        'The Rabbit bar ends half a step past 20. Half of 10 is 5.',
        '20 + 5 = **25** votes.',
      ],
    }),
    createExampleBlock({
      problem: 'The cat and the rabbit team up. How many more votes do they have than the dog?',
      steps: [
        'Read the bars you need. The cat has 30, the rabbit has 25, and the dog has 40.',
        'Put the cat and rabbit together: 30 + 25 = 55.',
        '“How many more” asks for the gap, so subtract: 55 − 40 = **15** more votes.',
      ],
    }),
    createExampleBlock({
      problem: 'A hamster joins in and gets 35 votes. With steps of 5, how tall is its bar?',
      steps: ['Each step holds 5 votes, so count the fives in 35.', '35 ÷ 5 = **7** steps.'],
    }),
    createWatchOutBlock(
      'Do not just count the steps. A bar of 4 steps shows 4 votes only when each step is worth 1. With steps of 10, it shows 40 votes.',
    ),
  ],
  summary: [
    'Read the scale first. It tells what one step is worth.',
    'Multiply to read a bar. With steps of 5, a bar of 6 steps shows 30.',
    'A bar that ends halfway between two lines has an extra half step.',
    'To find how many more or how many fewer, read both bars and subtract.',
  ],
};
