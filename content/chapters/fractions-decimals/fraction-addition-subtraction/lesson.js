import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';

export default {
  blocks: [
    createTextBlock(
      'It is spring, and your flower bed is split into 8 equal parts. You fill some parts with tulips and some with poppies. How much of the bed have you planted?',
    ),
    createFigureBlock({
      picture: drawFractionBar({ bars: [{ groupSizes: [2, 3], denominator: 8 }] }),
      caption:
        'Tulips fill 2 eighths. Poppies fill 3 eighths, shown with stripes. Together they fill 5 eighths.',
    }),
    createTextBlock(
      'Eighths are things you can count, just like flowers. Put 2 flowers with 3 flowers, and you have 5 flowers. In the same way, 2/8 + 3/8 = 5/8.',
    ),
    createTextBlock(
      'The **numerators** count the parts, so you add them. The **denominator** names the size of the parts, so it stays the same. This works when all the parts come from the same whole.',
    ),
    createFigureBlock({
      picture: drawNumberLine({
        max: 1,
        intervalCount: 6,
        labelFormat: 'fraction',
        jumps: [{ from: 5 / 6, to: 1 / 6, label: '− 4/6' }],
      }),
      caption:
        'Subtracting takes parts away. Start at 5 sixths and jump back 4 sixths: 5/6 − 4/6 = 1/6.',
    }),
    createExampleBlock({
      problem:
        'You water 3/10 of a garden in the morning and another 6/10 of it in the evening. How much gets watered?',
      picture: drawFractionBar({ bars: [{ groupSizes: [3, 6], denominator: 10 }] }),
      steps: [
        'Both amounts are tenths of the same garden.',
        'Count the tenths: 3 + 6 = 9.',
        '3/10 + 6/10 = **9/10** of the garden.',
      ],
    }),
    createExampleBlock({
      problem: 'You use 2/5 of a full bag of seeds. How much of the bag is left?',
      picture: drawFractionBar({ bars: [{ numerator: 5, denominator: 5, crossedOutCount: 2 }] }),
      steps: [
        'The full bag is 1 whole. Rename it as fifths: 1 = 5/5.',
        'Take away 2 of those fifths.',
        '5/5 − 2/5 = **3/5** of the bag.',
      ],
    }),
    createWatchOutBlock(
      'Do not add the denominators. “2/8 + 3/8 = 5/16” is wrong. Planting more flowers did not cut the bed into 16 parts. They are still eighths.',
    ),
  ],
  summary: [
    'When the denominators match, add or subtract the numerators.',
    'Keep the denominator, because the parts stay the same size: 2/8 + 3/8 = 5/8.',
    'To subtract from 1, rename it first: 1 − 2/5 = 5/5 − 2/5.',
    'The parts must come from the same whole.',
  ],
};
