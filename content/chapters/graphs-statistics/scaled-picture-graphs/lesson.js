import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawPictureGraph } from '../../../figures/pictureGraph.js';

const CAN_ROWS = [
  { label: 'Owls', value: 12 },
  { label: 'Pandas', value: 20 },
  { label: 'Tigers', value: 14 },
];

export default {
  blocks: [
    createTextBlock(
      'Clink! Another can drops into the bin. Three teams are racing in the school recycling drive. They keep score with one **tally mark** for each can. Every fifth mark crosses the others to make a bundle.',
    ),
    createFigureBlock({
      picture: drawDataTable({
        headers: ['Team', 'Cans'],
        rows: CAN_ROWS.map(({ label, value }) => [label, { tally: value }]),
      }),
      caption: 'Count the bundles by fives, then count on: 5, 10, 11, 12. The Owls have 12 cans.',
    }),
    createTextBlock(
      'Now the teams want a poster. Drawing every can would take all day! In a **picture graph**, one picture stands for a whole group. The **key** tells the size of that group.',
    ),
    createFigureBlock({
      picture: drawPictureGraph({
        title: 'Cans Collected',
        rows: CAN_ROWS,
        symbol: 'circle',
        symbolValue: 4,
        unit: 'cans',
      }),
      caption: 'Each circle is 4 cans. The Owls need 12 ÷ 4 = 3 circles.',
    }),
    createTextBlock(
      'The Tigers have 14 cans. Three circles show 12 of them. The last 2 cans are half of a group of 4, so they get half a circle.',
    ),
    createExampleBlock({
      problem: 'The teams collect bottles, too. How many bottles do the Pandas have?',
      picture: drawPictureGraph({
        title: 'Bottles Collected',
        rows: [
          { label: 'Owls', value: 30 },
          { label: 'Pandas', value: 45 },
          { label: 'Tigers', value: 60, isHidden: true },
        ],
        symbol: 'star',
        symbolValue: 10,
        unit: 'bottles',
      }),
      steps: [
        'A new graph has a new key. Each star is 10 bottles.',
        'The 4 whole stars show 4 × 10 = 40. The half star shows 5.',
        '40 + 5 = **45** bottles.',
      ],
    }),
    createExampleBlock({
      problem: 'The three teams have 135 bottles in all. How many stars belong in the Tigers row?',
      steps: [
        'The Owls and Pandas have 30 + 45 = 75 bottles.',
        'The Tigers have the rest: 135 − 75 = 60 bottles.',
        'Draw one star for every 10 bottles: 60 ÷ 10 = **6** stars.',
      ],
    }),
    createWatchOutBlock(
      'Do not skip a half picture, and do not count it as a whole one. It is worth half of the number in the key.',
    ),
  ],
  summary: [
    'Tally marks come in bundles of five.',
    'The key tells what one picture is worth. Half a picture is worth half as much.',
    'To read a row, multiply the whole pictures by the key. Then add any half picture.',
    'To draw a row, divide the amount by the number in the key.',
  ],
};
