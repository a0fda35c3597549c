import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawAngleDiagram, drawAngleDiagramGallery } from '../../../figures/angleDiagram/index.js';

export default {
  blocks: [
    createTextBlock(
      'Tick, tick, tick! A lawn sprinkler turns a tiny bit at a time. Suppose each tick turns it one degree. After 20 ticks, it has turned 20°. The **measure** of an angle is the number of one-degree turns that fill it.',
    ),
    createFigureBlock({
      picture: drawAngleDiagram({ parts: [{ degrees: 20 }], wedgeDegrees: 1, rayLength: 260 }),
      caption: 'Each thin wedge is 1°. It takes 20 of them to fill this 20° angle.',
    }),
    createTextBlock(
      'Single degrees are slow to count. You can bundle them into wedges of 5° or 10°, just as you trade pennies for nickels or dimes.',
    ),
    createExampleBlock({
      problem: 'Each wedge is 10°. What is the measure of the angle?',
      picture: drawAngleDiagram({ parts: [{ degrees: 60 }], wedgeDegrees: 10 }),
      steps: [
        'Count the wedges. There are 6.',
        'Each wedge holds 10 one-degree turns.',
        '6 × 10 = 60, so the angle measures **60°**.',
      ],
    }),
    createTextBlock(
      'Two angles make handy landmarks. A right angle is exactly 90°. Two right angles side by side make a **straight angle** of 180°. Compare any angle with these two.',
    ),
    createFigureBlock({
      picture: drawAngleDiagramGallery([
        { parts: [{ degrees: 50 }], caption: 'Acute: under 90°' },
        { parts: [{ degrees: 90 }], caption: 'Right: 90°' },
        { parts: [{ degrees: 130 }], caption: 'Obtuse: over 90°' },
        { parts: [{ degrees: 180 }], caption: 'Straight: 180°' },
      ]),
      caption: 'An obtuse angle is more than 90° but less than 180°.',
    }),
    createExampleBlock({
      problem: 'Is this angle about 20°, 110°, or 170°?',
      picture: drawAngleDiagram({ parts: [{ degrees: 110 }], rayLength: 95 }),
      steps: [
        'It opens past a square corner, so 20° is too small.',
        'It is far from a straight line, so 170° is too big.',
        'It is a little more than 90°. The best estimate is **110°**.',
      ],
    }),
    createWatchOutBlock(
      'Turn up the water, and the sprinkler sprays farther. But it still turns the same number of degrees. Longer rays never change the measure of an angle.',
    ),
  ],
  summary: [
    'The measure of an angle is the number of one-degree turns that fill it.',
    'A right angle is 90°. A straight angle is 180°.',
    'Acute angles are less than 90°. Obtuse angles are between 90° and 180°.',
    'Longer rays or a larger picture do not change the measure.',
  ],
};
