import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import {
  drawPlaceValueChart,
  drawPlaceValueDisks,
} from '../../../figures/placeValueChart/index.js';

export default {
  blocks: [
    createTextBlock(
      'Your class may have 25 children. A stadium can hold 40,000 fans. The city around it may have 1,000,000 people. That is one million! How can we write all of these numbers with just the digits 0 to 9?',
    ),
    createTextBlock(
      'The secret is groups of ten. Ten ones make 1 ten. Ten tens make 1 hundred. Each time you collect ten, you trade them for one in the next **place** to the left.',
    ),
    createFigureBlock({
      picture: drawPlaceValueDisks({
        placeValues: [10_000, 1000],
        rows: [[0, 10]],
        regroupArrows: [{ from: 1000, to: 10_000 }],
      }),
      caption:
        'Big numbers work the same way. Trade 10 thousands for 1 ten thousand, the yellow disk.',
    }),
    createTextBlock(
      'Commas split a big number into groups of three places. Each group has its own ones, tens, and hundreds. The place of a digit tells its **value**, or how much it is worth.',
    ),
    createFigureBlock({
      picture: drawPlaceValueChart({ values: [25, 40_000, 1_000_000] }),
      caption:
        'The rows show the class, the stadium, and the city. It takes 10 hundred thousands to make 1 million.',
    }),
    createExampleBlock({
      problem: 'A city has 372,415 people. What is the value of the 7?',
      picture: drawPlaceValueChart({ values: [372_415], highlights: [{ placeValue: 10_000 }] }),
      steps: [
        'Find the comma. The 2 just to its left is in the thousands place.',
        'The 7 is one more place to the left, in the ten thousands place.',
        'The value of 7 ten thousands is **70,000**.',
      ],
    }),
    createExampleBlock({
      problem: 'These disks show the number of fans at a game. How many fans are there?',
      picture: drawPlaceValueDisks({
        placeValues: [10_000, 1000, 100, 10, 1],
        rows: [[4, 0, 3, 6, 2]],
      }),
      steps: [
        'Count the disks: 4 ten thousands, 3 hundreds, 6 tens, and 2 ones.',
        'There are no thousands. Write 0 there to keep the 4 in its place.',
        '40,000 + 300 + 60 + 2 = **40,362** fans.',
      ],
    }),
    createExampleBlock({
      problem: 'What number is 10,000 more than 372,415?',
      steps: [
        'You are adding 1 ten thousand, so find the ten thousands place.',
        'The 7 there goes up to 8. The other digits stay the same.',
        '372,415 + 10,000 = **382,415**.',
      ],
    }),
    createWatchOutBlock(
      'A greater digit is not always worth more. In 21,900, the 9 is worth 900, but the 2 is worth 20,000. Always check the place.',
    ),
  ],
  summary: [
    'Ten in one place make one in the next place to the left.',
    'From the right, the places are ones, tens, hundreds, thousands, ten thousands, hundred thousands, and millions.',
    'The place of a digit tells its value. The 7 in 372,415 is worth 70,000.',
    'A 0 holds an empty place, as in 40,362.',
  ],
};
