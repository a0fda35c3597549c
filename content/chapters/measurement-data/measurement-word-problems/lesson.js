import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawDial } from '../../../figures/measurementScale/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';

export default {
  blocks: [
    createTextBlock(
      'It is lunchtime at the campsite. Your jug holds 2 liters of water. You fill 3 mugs with 400 milliliters each. How much water is left for later?',
    ),
    createTextBlock(
      'The story has two different units. Liters are big and milliliters are tiny, so their numbers do not mix. First, change the **larger** unit to the **smaller** one: 2 liters is 2,000 milliliters.',
    ),
    createFigureBlock({
      picture: drawTapeDiagram({
        tapes: [
          {
            segments: [
              ...createEqualSegments(3, { value: 400, label: 400 }),
              { value: 800, label: '?', style: 'empty' },
            ],
            braces: [{ label: '2 L = 2,000 mL' }, { label: '3 mugs', side: 'below', endIndex: 2 }],
          },
        ],
      }),
      caption:
        'The mugs take 3 × 400 = 1,200 milliliters. That leaves 2,000 − 1,200 = 800 milliliters.',
    }),
    createTextBlock(
      'A quick drawing shows what to do. Once every part has the same unit, you can add, subtract, multiply, or divide as usual.',
    ),
    createExampleBlock({
      problem: 'The lake is 3/4 of a kilometer from your tent. How many meters is that?',
      picture: drawNumberLine({
        title: 'Kilometers',
        max: 1,
        intervalCount: 4,
        labelFormat: 'fraction',
        secondaryScale: {
          title: 'Meters',
          max: 1000,
          intervalCount: 4,
          labeledTicks: [0, { value: 750, label: '?' }, 1000],
        },
      }),
      steps: [
        'The whole kilometer is 1,000 meters.',
        'One fourth of it is 1,000 ÷ 4 = 250 meters.',
        'Three fourths is 3 × 250 = **750 meters**.',
      ],
    }),
    createTextBlock(
      'Sometimes the units already match. For 3/4 cup of nuts and 2/4 cup of raisins, just count the fourths: 3/4 + 2/4 = 5/4 cups.',
    ),
    createExampleBlock({
      problem:
        'You need 1 kilogram of trail mix. The scale shows what you have. How many more grams do you need?',
      picture: drawDial({ max: 1000, intervalCount: 20, labelInterval: 4, unit: 'g', value: 650 }),
      steps: [
        'Four spaces make 200 grams, so each space is 50 grams.',
        'The needle is one space past 600, at 650 grams.',
        'One kilogram is 1,000 grams. You need 1,000 − 650 = **350 grams** more.',
      ],
    }),
    createWatchOutBlock(
      'A 3-meter rope and a 45-centimeter rope do not make 48 of anything. Change the meters first: 300 + 45 = 345 centimeters.',
    ),
  ],
  summary: [
    'Check the units before you calculate. Change larger units to the smaller one.',
    'Draw a tape or a number line to see the steps.',
    'On a scale, find what one space is worth before you read it.',
    'Read the question again to be sure that you did the last step.',
  ],
};
