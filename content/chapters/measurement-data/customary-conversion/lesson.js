import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';

export default {
  blocks: [
    createTextBlock(
      'The sign at the roller coaster says that riders must be at least 48 inches tall. You know that you are 4 feet 5 inches tall. Can you ride? To find out, change your height to inches.',
    ),
    createFigureBlock({
      picture: drawTapeDiagram({
        tapes: [
          {
            segments: [
              ...createEqualSegments(4, { value: 12, label: '12' }),
              { value: 5, label: '5', style: 'empty' },
            ],
            braces: [
              { label: '4 feet', endIndex: 3 },
              { label: '53 inches', side: 'below' },
            ],
          },
        ],
      }),
      caption:
        'Each foot is 12 inches. Four feet make 4 × 12 = 48 inches, and 5 more make 53. Hop on!',
    }),
    createTextBlock(
      'Feet, pounds, and gallons are **customary units**. Every foot is the same 12 inches. The groups are equal, so you can multiply. Other pairs of units work the same way. You just need to know the size of one group.',
    ),
    createFigureBlock({
      picture: drawDataTable({
        headers: ['Large unit', 'Small units'],
        rows: [
          ['1 foot (ft)', '12 inches (in)'],
          ['1 yard (yd)', '3 feet'],
          ['1 pound (lb)', '16 ounces (oz)'],
          ['1 gallon (gal)', '4 quarts'],
          ['1 quart (qt)', '2 pints'],
          ['1 pint (pt)', '2 cups'],
        ],
      }),
      caption: 'Look closely. Not one of these pairs uses 10 or 100.',
    }),
    createTextBlock(
      'It helps to picture the units. A **foot** is as long as a school ruler, and a **yard** is about one big step. A slice of bread weighs about an **ounce**. The whole loaf weighs about a **pound**.',
    ),
    createExampleBlock({
      problem: 'You win a stuffed bear that weighs 3 pounds 4 ounces. How many ounces is that?',
      steps: [
        'Each pound is 16 ounces, so 3 pounds is 3 × 16 = 48 ounces.',
        'The 4 ounces are already in the right unit.',
        '48 + 4 = **52 ounces**.',
      ],
    }),
    createExampleBlock({
      problem: 'The snack stand has 2 gallons of lemonade. How many pints is that?',
      picture: drawTapeDiagram({
        tapes: [
          { label: 'Gallons', segments: createEqualSegments(2, { value: 8 }) },
          { label: 'Quarts', segments: createEqualSegments(8, { value: 2 }) },
          { label: 'Pints', segments: createEqualSegments(16) },
        ],
      }),
      steps: [
        'Go down one unit at a time. Each gallon is 4 quarts: 2 × 4 = 8 quarts.',
        'Each quart is 2 pints: 8 × 2 = **16 pints**.',
      ],
    }),
    createWatchOutBlock(
      'It is tempting to say that 6 yards is 2 feet, because 6 ÷ 3 = 2. But feet are shorter than yards, so you need **more** of them. Multiply: 6 × 3 = 18 feet.',
    ),
  ],
  summary: [
    'Length: 1 yard = 3 feet, and 1 foot = 12 inches.',
    'Weight: 1 pound = 16 ounces.',
    'Liquids: 1 gallon = 4 quarts, 1 quart = 2 pints, and 1 pint = 2 cups.',
    'Multiply to change large units to small ones. The number gets bigger, but the amount stays the same.',
  ],
};
