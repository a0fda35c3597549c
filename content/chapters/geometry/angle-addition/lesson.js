import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawAngleDiagram } from '../../../figures/angleDiagram/index.js';
import { drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import { createMeasuredPart } from '../shared/degrees.js';
import { drawMissingPart } from './angleParts.js';

export default {
  blocks: [
    createTextBlock(
      'You open a paper fan 40°. Then you spread it 70° more. How wide is it now? You can tell without a protractor.',
    ),
    createFigureBlock({
      picture: drawAngleDiagram({
        parts: [40, 70].map(createMeasuredPart),
        pointNames: { vertex: 'F', rays: ['E', 'H', 'G'] },
      }),
      caption:
        'First come 40 one-degree turns, then 70 more. The fan is open 40 + 70 = 110 degrees.',
    }),
    createTextBlock(
      'Trace angle EFH, and then angle HFG. The middle letter, F, is the vertex. The two angles share a ray, with no gap and no overlap. Each degree is counted just once. That is why the **parts** add up to the **whole** angle, EFG.',
    ),
    createFigureBlock({
      picture: drawTapeDiagram({
        tapes: [
          {
            segments: [
              { value: 40, label: '40°' },
              { value: 70, label: '?', style: 'empty' },
            ],
            braces: [{ label: '110°' }],
          },
        ],
      }),
      caption: 'If a part is missing, subtract the part you know from the whole: 110 − 40 = 70.',
    }),
    createTextBlock(
      'Sometimes the picture tells you the whole without a number. A square corner is 90°. Rays that form a straight line make 180°. All the way around a point is 360°.',
    ),
    createExampleBlock({
      problem: 'A door is open 35°. How much farther must it swing to make a right angle?',
      picture: drawMissingPart({ totalDegrees: 90, knownMeasures: [35], unknownLabel: 'n' }),
      steps: [
        'The whole is a right angle. Call the missing part n, so 35 + n = 90.',
        'Subtract the part you know: 90 − 35 = 55.',
        'The door must swing **55°** farther.',
      ],
    }),
    createExampleBlock({
      problem: 'These three angles make a straight angle. Find the missing one.',
      picture: drawMissingPart({ totalDegrees: 180, knownMeasures: [45, 75] }),
      steps: [
        'Add the parts you know: 45 + 75 = 120.',
        'Subtract from the whole: 180 − 120 = 60.',
        'The missing angle is **60°**. Check: 45 + 75 + 60 = 180.',
      ],
    }),
    createWatchOutBlock(
      'The whole is not the same in every problem. Before you subtract, trace the whole angle with your finger and say its measure.',
    ),
  ],
  summary: [
    'Angles that sit side by side add up to the whole angle.',
    'To find a missing part, subtract the known parts from the whole.',
    'The whole is 90° for a right angle, 180° for a straight angle, and 360° around a point.',
    'Check by adding all the parts.',
  ],
};
