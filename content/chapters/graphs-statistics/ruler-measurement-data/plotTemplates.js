import {
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  formatCount,
  pickChild,
} from '../../../authoring/index.js';
import { stackFigures } from '../../../figures/parts/stack.js';
import { applyScaleOffsetIgnored } from '../../../misconceptions/rules/measurement.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import {
  createPlot,
  drawPlotData,
  drawPlotFigure,
  formatTick,
  TAPPABLE_TICK_COUNT,
} from '../shared/linePlots.js';
import {
  drawInchRuler,
  drawMeasuredObject,
  explainReading,
  getEndNumerator,
  OBJECT_TYPES,
} from './measuredObjects.js';

const PLOT_SCALES = [
  { parts: 'fourths', coarserParts: 'halves', fractions: ['1/4', '1/2', '3/4'] },
  { parts: 'halves', coarserParts: 'whole inches', fractions: ['1/2'] },
];

/** Starting at 1 keeps the end reading close enough to the length for one plot to show both. */
function drawObjectFromOne(random, denominator) {
  return { ...drawMeasuredObject(random, { startsAtZero: false, denominator }), start: 1 };
}

export function createPlotColumnQuestion(random) {
  const startsAtZero = random.pickInRotation([true, false]);
  const object = startsAtZero
    ? drawMeasuredObject(random, { startsAtZero })
    : drawObjectFromOne(random, 2);
  const { noun, numerator } = object;
  const axis = {
    startNumerator: numerator - random.drawInteger(1, 3),
    tickCount: TAPPABLE_TICK_COUNT,
  };
  const plot = drawPlotData(
    random,
    { ...object, ...axis, measure: 'length' },
    random.shuffleItems([1, 2, 2]),
  );
  return createTapFigureQuestion({
    prompt: `Measure the ${noun}. Tap the column of the line plot where its X belongs.`,
    picture: drawInchRuler([object]),
    figure: drawPlotFigure(plot, { isTappable: true }),
    answer: numerator,
    distractors: [
      startsAtZero
        ? { response: numerator + 1, misconceptionId: 'tick-count-as-interval-count' }
        : applyScaleOffsetIgnored(getEndNumerator(object)),
    ],
    clue: `Use both ends of the ${noun} to find its length. Then look for that number under the plot.`,
    steps: [
      ...explainReading(object),
      `Its X belongs in the column at ${formatTick(object, numerator)}.`,
    ],
  });
}

export function createUpdatedCountQuestion(random) {
  const startsAtZero = random.pickInRotation([true, false]);
  const object = startsAtZero
    ? drawMeasuredObject(random, { startsAtZero })
    : drawObjectFromOne(random, 4);
  const { noun, pluralNoun, numerator, denominator } = object;
  const frequency = random.pickInRotation([2, 4, 1, 3]);
  const otherFrequencies = random.shuffleItems([1, 2, 3, 4].filter((other) => other !== frequency));
  const plot = createPlot(
    { ...object, measure: 'length', startNumerator: numerator - (numerator % denominator) },
    [numerator, numerator + denominator, numerator + 2, numerator - 1],
    [frequency, ...otherFrequencies],
  );
  return createNumericQuestion({
    prompt: `This ${noun} is not on the line plot yet. After you add its X, how many ${pluralNoun} will the plot show at that length?`,
    picture: stackFigures(drawInchRuler([object]), drawPlotFigure(plot)),
    answer: frequency + 1,
    unit: pluralNoun,
    distractors: [
      applyIntermediateResultAsAnswer(frequency),
      !startsAtZero && {
        response: otherFrequencies[0] + 1,
        misconceptionId: 'scale-offset-ignored',
      },
    ],
    clue: `Measure the ${noun} first. Then find the stack that its X will join.`,
    steps: [
      ...explainReading(object),
      `That stack has ${formatCount(frequency, 'X', 'X marks')} now. Add the new one: ${frequency} + 1 = ${frequency + 1} ${pluralNoun}.`,
    ],
  });
}

export function createPlotScaleQuestion(random) {
  const child = pickChild(random);
  const { noun } = random.pickInRotation(OBJECT_TYPES);
  const { parts, coarserParts, fractions } = random.pickInRotation(PLOT_SCALES);
  const low = random.pickInRotation([1, 2, 3]);
  const high = low + 2;
  const least = `${low} ${fractions[0]}`;
  const greatest = `${low + 1} ${fractions.at(-1)}`;
  const otherLengths = [low, low + 1].map((whole) => `${whole} ${random.pickItem(fractions)}`);
  const lengths = random.shuffleItems([least, ...otherLengths, low + 1, greatest]);
  const shift = random.pickItem([-1, 1]);
  const formatScale = (offset, partName) =>
    `From ${low + offset} to ${high + offset}, marked in ${partName}`;
  return createChoiceQuestion({
    prompt: [
      `${child.name} wrote these ${noun} lengths in inches:`,
      lengths.join(', '),
      'Which number line has a mark for every length?',
    ].join('\n'),
    answer: formatScale(0, parts),
    wrongChoices: [
      formatScale(0, coarserParts),
      formatScale(shift, parts),
      formatScale(shift, coarserParts),
    ],
    clue: `Find the shortest ${noun} and the longest one. Then look at the denominators.`,
    steps: [
      `The lengths go from ${least} to ${greatest}, so they all fit between ${low} and ${high}.`,
      `A line in ${coarserParts} has no mark for ${least}. A line in ${parts} has a mark for every length.`,
      `Use the line from ${low} to ${high}, marked in ${parts}.`,
    ],
  });
}
