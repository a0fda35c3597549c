import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { drawPlaceValueChart } from '../../../figures/placeValueChart/index.js';

export default {
  blocks: [
    createTextBlock(
      'A hiker looks up at two mountains. Eagle Peak is 12,480 feet high. Bear Peak is 12,730 feet high. From down here, they look almost the same. Which one is higher?',
    ),
    createFigureBlock({
      picture: drawPlaceValueChart({ values: [12_480, 12_730], highlights: [{ placeValue: 100 }] }),
      caption:
        'Line up the places and start at the left. The first two places tie. Then 7 hundreds beats 4 hundreds, so Bear Peak is higher.',
    }),
    createTextBlock(
      'The **greatest place that is different** decides. Why can we stop there? Even 9 tens and 9 ones make only 99. The smaller places can never catch up with one extra hundred.',
    ),
    createFigureBlock({
      picture: drawNumberLine({
        min: 12_000,
        max: 13_000,
        intervalCount: 10,
        labeledTicks: [12_000, 13_000],
        points: [
          { value: 12_480, label: '12,480' },
          { value: 12_730, label: '12,730' },
        ],
      }),
      caption: 'A number line agrees. The greater number is farther to the right.',
    }),
    createTextBlock(
      'The symbol > means **is greater than**, and the symbol < means **is less than**. The open side always faces the greater number: 12,480 < 12,730. If every place ties, the numbers are **equal**, and you write = between them.',
    ),
    createExampleBlock({
      problem: 'Compare 305,900 and 350,100.',
      steps: [
        'Both numbers have 3 hundred thousands. That is a tie.',
        'Move right. The first has no ten thousands, and the second has 5.',
        'The first number is less: **305,900 < 350,100**.',
      ],
    }),
    createExampleBlock({
      problem:
        'Order these heights from least to greatest: 11,200 feet, 9,870 feet, and 10,950 feet.',
      picture: drawPlaceValueChart({ values: [11_200, 9870, 10_950] }),
      steps: [
        '9,870 has no ten thousands, so it is least.',
        'The other two tie in the ten thousands. In the thousands place, 0 is less than 1.',
        'The order is **9,870 < 10,950 < 11,200**.',
      ],
    }),
    createWatchOutBlock(
      'A big first digit can fool you. The 9 in 9,870 is worth 9,000, but the first 1 in 11,200 is worth 10,000. Compare digits only when they are in the same place.',
    ),
  ],
  summary: [
    'Line up the places. A whole number with more digits is greater.',
    'Compare from the left. The greatest place that is different decides.',
    'The open side of the symbol faces the greater number: 12,730 > 12,480.',
    'On a number line, the greater number is farther to the right.',
  ],
};
