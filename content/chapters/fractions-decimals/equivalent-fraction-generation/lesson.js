import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawFractionCircle } from '../../../figures/fractionCircle.js';

export default {
  blocks: [
    createTextBlock(
      'Your muffin recipe needs 3/4 cup of flour. The big scoop holds 1/4 cup, so 3 big scoops would do it. What if you use the small 1/8 cup scoop? Two small scoops fill one big scoop, so you will need twice as many!',
    ),
    createFigureBlock({
      picture: drawFractionBar({
        bars: [
          { numerator: 3, denominator: 4, label: '3/4' },
          { numerator: 3, denominator: 4, subdivisionCount: 2, label: '6/8' },
        ],
      }),
      caption: 'Split every fourth in 2. The whole has 4 × 2 = 8 parts, and 3 × 2 = 6 are shaded.',
    }),
    createTextBlock(
      'You can do this without a picture. **Multiply** the numerator and the denominator by the same number. That is just like splitting every part, so the amount stays the same. It works for fractions above 1, too: 5/4 = 10/8.',
    ),
    createExampleBlock({
      problem: 'Find the missing number: 2/3 = □/12.',
      steps: [
        'Look at the denominators. 3 × 4 = 12, so each third is split into 4 parts.',
        'Do the same to the numerator: 2 × 4 = 8.',
        '2/3 = **8/12**.',
      ],
    }),
    createTextBlock(
      'It works backward too. **Divide** both numbers by the same number to group small parts into bigger ones. When the parts are as big as they can be, the fraction is in **simplest form**.',
    ),
    createFigureBlock({
      picture: drawFractionCircle({
        circles: [
          { numerator: 4, denominator: 10, label: '4/10' },
          { numerator: 2, denominator: 5, label: '2/5' },
        ],
      }),
      caption: 'Group the tenths in pairs: 4 ÷ 2 = 2 and 10 ÷ 2 = 5.',
    }),
    createExampleBlock({
      problem: 'Write 9/12 in simplest form.',
      steps: [
        'Find a factor of both 9 and 12. The number 3 works.',
        'Divide both: 9 ÷ 3 = 3 and 12 ÷ 3 = 4.',
        'Only 1 is a factor of both 3 and 4, so the simplest form is **3/4**.',
      ],
    }),
    createWatchOutBlock(
      'Adding the same number to the top and bottom does not work. Add 2 to both numbers in 1/2, and you get 3/4. That is more than half!',
    ),
  ],
  summary: [
    'Multiply the numerator and denominator by the same number to split the parts: 3/4 = 6/8.',
    'Divide both by the same number to group the parts: 4/10 = 2/5.',
    'In simplest form, only 1 is a factor of both numbers.',
    'Do not add or subtract to make an equivalent fraction.',
  ],
};
