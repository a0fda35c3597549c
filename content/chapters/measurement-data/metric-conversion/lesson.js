import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawConversionLine, drawConversionTable } from '../shared/conversionFigures.js';
import { KILOMETERS_TO_METERS, METERS_TO_CENTIMETERS } from '../shared/conversions.js';

export default {
  blocks: [
    createTextBlock(
      'Time for a hike! The trail is 3 kilometers long. Your bottle holds 1 liter, and your backpack has a mass of 2 kilograms. **Mass** tells how heavy something is. Kilometers, liters, and kilograms are large units. Each is made of many small ones.',
    ),
    createFigureBlock({
      picture: drawDataTable({
        headers: ['Large unit', 'Small units'],
        rows: [
          ['1 kilometer (km)', '1,000 meters'],
          ['1 meter (m)', '100 centimeters'],
          ['1 kilogram (kg)', '1,000 grams'],
          ['1 liter (L)', '1,000 milliliters'],
        ],
      }),
      caption:
        '**Kilo** means one thousand. **Centi** is like cents: it takes 100 to make one whole. With **milli**, it takes 1,000.',
    }),
    createTextBlock(
      'How small are the small units? Your fingertip is about 1 **centimeter** (cm) wide. A paper clip has a mass of about 1 **gram** (g). One **milliliter** (mL) is about 20 drops of water.',
    ),
    createTextBlock(
      'Now picture the large units. A **kilogram** feels like a thick book. A **liter** fills a big water bottle. A **meter** is about one giant step. A **kilometer** takes about 15 minutes to walk. A meter can be either kind of unit. It is large next to a centimeter, but small next to a kilometer.',
    ),
    createTextBlock(
      'How many meters long is the trail? Each kilometer is another group of 1,000 meters, so multiply.',
    ),
    createFigureBlock({
      picture: drawConversionLine(KILOMETERS_TO_METERS, 3),
      caption:
        '3 × 1,000 = 3,000 meters. The trail did not grow. Meters are smaller, so it takes more of them.',
    }),
    createExampleBlock({
      problem: 'A log across the creek is 9 meters long. How many centimeters is that?',
      picture: drawConversionTable({
        conversion: METERS_TO_CENTIMETERS,
        largeCounts: [1, 2, 9],
        knownRowCount: 2,
      }),
      steps: [
        'Look across each row. Every meter is 100 centimeters.',
        'So 9 meters is 9 groups of 100 centimeters.',
        '9 × 100 = **900 centimeters**.',
      ],
    }),
    createExampleBlock({
      problem:
        'You add a snack. Now your backpack is 2 kilograms 50 grams. How many grams is that?',
      steps: [
        'Change the kilograms first: 2 × 1,000 = 2,000 grams.',
        'Then add the extra grams: 2,000 + 50 = **2,050 grams**.',
      ],
    }),
    createExampleBlock({
      problem: 'A second trail is 2,600 meters long. Which trail is longer, and by how much?',
      steps: [
        'Make the units match. Your 3-kilometer trail is 3,000 meters, so it is longer.',
        '3,000 − 2,600 = **400 meters** longer.',
      ],
    }),
    createWatchOutBlock(
      'Not every pair of units uses the same number. 5 meters is 500 centimeters, but 5 kilograms is 5,000 grams. Before you multiply, ask how many small units make just 1 large unit.',
    ),
  ],
  summary: [
    '1 kilometer = 1,000 meters, and 1 meter = 100 centimeters.',
    '1 kilogram = 1,000 grams, and 1 liter = 1,000 milliliters.',
    'To change to a smaller unit, multiply. It takes more of them.',
    'With two units, change the large one and then add: 2 kg 50 g = 2,050 g.',
  ],
};
