import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawDecimalGrid } from '../../../figures/decimalGrid.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';

export default {
  blocks: [
    createTextBlock(
      'You run, leap, and land in the sand! The tape shows 1 whole meter and 36/100 of another. But the coach writes 1.36. That is a **decimal**, a quick way to write tenths and hundredths.',
    ),
    createFigureBlock({
      picture: drawDecimalGrid({
        grids: [
          { partCount: 100, shadedCount: 100, label: '1' },
          { partCount: 100, shadedCount: 30, hatchedCount: 6, label: '36/100' },
        ],
      }),
      caption: 'Each column is one tenth. So 1.36 is 1 whole, 3 tenths, and 6 hundredths.',
    }),
    createTextBlock(
      'Place value keeps going to the right of the ones. Ten tenths make 1 one, and ten hundredths make 1 tenth. The **decimal point** shows where the wholes end and the parts begin.',
    ),
    createFigureBlock({
      picture: drawPlaceValueChart({ values: ['1.36'] }),
      caption: 'Say “and” at the point: one and thirty-six hundredths.',
    }),
    createFigureBlock({
      picture: drawNumberLine({
        min: 1,
        max: 2,
        intervalCount: 10,
        labelFormat: 'decimal',
        labeledTicks: [1, 2],
        secondaryScale: {
          min: 1.3,
          max: 1.4,
          intervalCount: 10,
          labelFormat: 'decimal',
          labeledTicks: [1.3, 1.4],
          points: [{ value: 1.36, label: '1.36' }],
          isZoomed: true,
        },
      }),
      caption: 'Zoom in on one tenth to see its 10 hundredths. Your jump is 6 hundredths past 1.3.',
    }),
    createExampleBlock({
      problem: 'A cricket hops 7/100 meter. Write that as a decimal.',
      picture: drawDecimalGrid({ grids: [{ partCount: 100, shadedCount: 7 }] }),
      steps: [
        'There are no wholes. Write 0 and a decimal point.',
        'No column is full, so there are no tenths. A zero holds that place.',
        'The 7 goes in the hundredths place: **0.07** meter.',
      ],
    }),
    createExampleBlock({
      problem: 'The school record is 2.9 meters. Write that as a mixed number.',
      steps: [
        'The 2 comes before the point, so it counts wholes.',
        'The 9 is in the first place after the point, so it counts tenths.',
        '2.9 = **2 9/10**. The point is not a fraction bar, so it is not “2/9.”',
      ],
    }),
    createWatchOutBlock(
      'Check where a zero sits. The decimals 0.7 and 0.70 are equal, because 7 tenths is 70 hundredths. But 0.07 is only 7 hundredths. That is much less!',
    ),
  ],
  summary: [
    'The decimal point comes between the wholes and the parts.',
    'The first place after the point is tenths: 3/10 = 0.3.',
    'The second place is hundredths: 36/100 = 0.36.',
    'When there are no tenths, a 0 holds that place: 7/100 = 0.07.',
  ],
};
