import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawReadings, INNER_SCALE, OUTER_SCALE } from './scales.js';

export default {
  blocks: [
    createTextBlock(
      'How steep is that skateboard ramp? “Pretty steep” will not help you build another one. You need its angle in degrees. A **protractor** is a half circle with the degrees already counted for you.',
    ),
    createTextBlock(
      'Put the center of the protractor on the vertex. Turn it until one ray lies on a 0. Then count up from that 0 to the other ray.',
    ),
    createFigureBlock({
      picture: drawReadings(INNER_SCALE, [0, 40]),
      caption:
        'Long marks are 10° apart, with a short mark halfway between. Count up from the 0 on the right. The slanted ray is one long mark past 30, at **40°**.',
    }),
    createTextBlock(
      'Why are there two rows of numbers? Angles can open from either side. The **inner scale** counts from the right. The **outer scale** counts from the left. Both use the same marks along the edge.',
    ),
    createFigureBlock({
      picture: drawReadings(OUTER_SCALE, [0, 60]),
      caption: 'This angle starts at the 0 on the left. Stay on the outer scale and read **60°**.',
    }),
    createExampleBlock({
      problem: 'What is the measure of this angle?',
      picture: drawReadings(OUTER_SCALE, [0, 135]),
      steps: [
        'The angle is obtuse, so expect more than 90°.',
        'The flat ray is on the outer 0. Follow the outer scale to 120.',
        'The next long mark is 130. The short mark after it is 135.',
        'The angle measures **135°**.',
      ],
    }),
    createExampleBlock({
      problem: 'Neither ray is on a 0. What is the measure of the angle?',
      picture: drawReadings(INNER_SCALE, [20, 70]),
      steps: [
        'Read both rays on the same scale. Count the long marks from the inner 0. The rays are at 20 and 70.',
        'The first 20 degrees are not inside the angle, so take them away.',
        '70 − 20 = 50. The angle measures **50°**.',
      ],
    }),
    createWatchOutBlock(
      'When one ray is on 0, the other ray shows two numbers, like 60 and 120. Decide first whether the angle is acute or obtuse. Then only one number makes sense.',
    ),
  ],
  summary: [
    'Put the center of the protractor on the vertex, with one ray on a 0.',
    'Count up from that 0, and stay on the same scale.',
    'Check your reading. Acute is less than 90°, and obtuse is more.',
    'If neither ray is on 0, read both on one scale and subtract.',
  ],
};
