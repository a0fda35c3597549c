import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawFractionCircle } from '../../../figures/fractionCircle.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';

export default {
  blocks: [
    createTextBlock(
      'Mia and Leo have chocolate bars of the same size. Mia breaks hers into 4 equal pieces and eats 3. Leo breaks his into 8 equal pieces and eats 6. “I ate more!” says Leo. Did he?',
    ),
    createFigureBlock({
      picture: drawFractionBar({
        bars: [
          { numerator: 3, denominator: 4, label: 'Mia' },
          { numerator: 6, denominator: 8, label: 'Leo' },
        ],
      }),
      caption: 'The shaded amounts line up. Mia and Leo ate the same amount.',
    }),
    createTextBlock(
      'Fractions that name the same amount are **equivalent**. We write 3/4 = 6/8. Leo ate more pieces, but his pieces were smaller. Cutting never adds any chocolate!',
    ),
    createFigureBlock({
      picture: drawNumberLine({
        max: 1,
        intervalCount: 4,
        labelFormat: 'fraction',
        points: [{ value: 3 / 4 }],
        secondaryScale: {
          max: 1,
          intervalCount: 8,
          labelFormat: 'fraction',
          points: [{ value: 6 / 8 }],
        },
      }),
      caption: 'On number lines, equivalent fractions are the same distance from 0.',
    }),
    createExampleBlock({
      problem:
        'This bar shows 2/3. The dashed lines cut every third into 2 pieces. What is the new name for the shaded amount?',
      picture: drawFractionBar({ bars: [{ numerator: 2, denominator: 3, subdivisionCount: 2 }] }),
      steps: [
        'Count all the small pieces. There are 6, so they are sixths.',
        'The 2 shaded thirds became 4 shaded sixths.',
        'The shading did not change, so 2/3 = **4/6**.',
      ],
    }),
    createExampleBlock({
      problem: 'How many twelfths match 1/4 of a circle?',
      picture: drawFractionCircle({
        circles: [
          { numerator: 1, denominator: 4 },
          { numerator: 0, denominator: 12 },
        ],
      }),
      steps: [
        'Imagine sliding the shaded fourth onto the second circle.',
        'It covers exactly 3 of the small parts.',
        'So 1/4 = **3/12**.',
      ],
    }),
    createTextBlock(
      'You can go the other way, too. Join the twelfths in groups of 3, and each group makes one fourth. So 6/12 = 2/4.',
    ),
    createWatchOutBlock(
      'When you cut the pieces, both numbers change. 2/3 is not the same as 2/6. Sixths are smaller, so you need more of them to make the same amount.',
    ),
  ],
  summary: [
    'Equivalent fractions name the same amount of the same whole.',
    'Cutting every piece the same way makes more pieces that are smaller.',
    'The numerator and the denominator both change: 2/3 = 4/6.',
    'Equivalent fractions line up on bars and on number lines.',
  ],
};
