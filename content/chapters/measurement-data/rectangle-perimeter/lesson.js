import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import {
  drawRectangle,
  drawRectanglePair,
  drawUnrolledPerimeter,
} from '../../../figures/rectangleGrid/index.js';

export default {
  blocks: [
    createTextBlock(
      'A new puppy needs a safe place to play. Her pen will be 6 meters long and 4 meters wide. The fence must go all the way around, or she will run off! How much fence is that?',
    ),
    createFigureBlock({
      picture: drawRectangle({
        length: 6,
        width: 4,
        unit: 'm',
        tiling: 'full',
        measure: 'perimeter',
      }),
      caption:
        'Trace the thick line with your finger. Count the steps along the edge, not the squares.',
    }),
    createTextBlock(
      'The distance around a shape is its **perimeter**. Imagine opening the fence at one corner and pulling it straight.',
    ),
    createFigureBlock({
      picture: drawUnrolledPerimeter({ length: 6, width: 4, unit: 'm' }),
      caption: 'The four sides make one long line: 6 + 4 + 6 + 4 = 20 meters.',
    }),
    createTextBlock('A perimeter is a length, so it uses plain meters, not square meters.'),
    createTextBlock(
      'Opposite sides of a rectangle match. One length and one width take you exactly halfway around. Double that, and you are back at the start.\n**perimeter = 2 × (length + width)**',
    ),
    createExampleBlock({
      problem: 'How much wood does it take to frame this poster?',
      picture: drawRectangle({ length: 24, width: 15, unit: 'in', measure: 'perimeter' }),
      steps: [
        'A frame goes around the edge, so find the perimeter.',
        'Halfway around is 24 + 15 = 39 inches.',
        'All the way around is 2 × 39 = **78 inches**.',
      ],
    }),
    createExampleBlock({
      problem: 'A square sandbox is 7 feet on each side. What is its perimeter?',
      steps: [
        'A square has four equal sides: 7 + 7 + 7 + 7.',
        'Multiplying is quicker: 4 × 7 = **28 feet**.',
      ],
    }),
    createFigureBlock({
      picture: drawRectanglePair({
        rectangles: [
          { length: 4, width: 3, caption: '14 m of fence' },
          { length: 6, width: 2, caption: '16 m of fence' },
        ],
        unit: 'm',
        tiling: 'full',
        measure: 'perimeter',
      }),
      caption: 'Both of these pens cover 12 square meters. The long, thin one needs more fence.',
    }),
    createWatchOutBlock(
      'Most pictures label only two sides, but a rectangle has four. With just 6 + 4 = 10 meters of fence, half of the puppy pen is wide open. She can walk right out!',
    ),
  ],
  summary: [
    'Perimeter is the distance all the way around a shape.',
    'Add all four sides of a rectangle, even when only two have labels.',
    'Or use perimeter = 2 × (length + width). For a square, multiply one side by 4.',
    'Perimeter uses length units, such as feet or meters.',
  ],
};
