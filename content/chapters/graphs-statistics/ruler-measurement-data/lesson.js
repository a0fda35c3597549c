import {
  createExampleBlock,
  createFigureBlock,
  createTextBlock,
  createWatchOutBlock,
} from '../../../authoring/index.js';
import { drawLinePlot } from '../../../figures/linePlot.js';
import { drawRuler } from '../../../figures/measurementScale/index.js';
import { stackFigures } from '../../../figures/parts/stack.js';

const SHORT_RULER = { max: 2, intervalCount: 8, labelInterval: 4, unit: 'inches' };
const LONG_RULER = { ...SHORT_RULER, max: 4, intervalCount: 16 };

export default {
  blocks: [
    createTextBlock(
      'You come home from the beach and spread your shells on the table. One little shell is longer than 1 inch but shorter than 2. The small marks on your ruler can tell you more.',
    ),
    createTextBlock(
      'A ruler is a number line you can hold. When an inch has 2 equal spaces, each is a **half inch**. When it has 4, each is a **quarter inch**, or 1/4 inch. Always count the spaces, not the marks.',
    ),
    createFigureBlock({
      picture: drawRuler({
        ...SHORT_RULER,
        hasFractionLabels: true,
        objects: [{ kind: 'shell', end: 1.5 }],
      }),
      caption:
        'This shell is 1 2/4 inches long. That is the same as 1 1/2 inches. The rulers on your screen are not life-size.',
    }),
    createExampleBlock({
      problem: 'How long is this shell?',
      picture: drawRuler({ ...LONG_RULER, objects: [{ kind: 'shell', end: 2.75 }] }),
      steps: [
        'The shell starts at 0 and passes 2 whole inches.',
        'Hop from the 2 to the tip: 3 spaces. Each space is 1/4 inch.',
        'The shell is **2 3/4** inches long.',
      ],
    }),
    createExampleBlock({
      problem: 'This toy fish slid along the ruler. How long is it?',
      picture: drawRuler({ ...LONG_RULER, objects: [{ kind: 'fish', start: 1, end: 3.25 }] }),
      steps: [
        'Its tail is at 1, so count from there. From 1 to 3 is 2 whole inches.',
        'Its nose is 1 space past the 3. That is 1/4 inch more.',
        'The fish is **2 1/4** inches long.',
      ],
    }),
    createWatchOutBlock(
      'The fish ends at 3 1/4, but that is not its length. Sliding did not make it grow! The end mark gives the length only when you start at 0.',
    ),
    createTextBlock(
      'To keep track of your shells, copy the ruler’s marks onto paper. Make the line long enough for your shortest and longest shells. Now it is ready to be a line plot.',
    ),
    createFigureBlock({
      picture: stackFigures(
        drawRuler({ ...SHORT_RULER, objects: [{ kind: 'shell', end: 1.75 }] }),
        drawLinePlot({
          title: 'My Small Shells',
          axisTitle: 'Length (inches)',
          denominator: 4,
          frequencies: [0, 0, 0, 2, 1, 3, 1, 1, 0],
          highlightedNumerators: [7],
        }),
      ),
      caption: 'Measure a shell, then draw its X at the same mark. This one goes above 1 3/4.',
    }),
  ],
  summary: [
    'Count the spaces in one inch. Two spaces make halves, and four make fourths.',
    'Count the whole inches first, then the extra spaces.',
    'If an object does not start at 0, count from where it does start.',
    'A line plot uses the same marks as the ruler. Draw one X for each object.',
  ],
};
