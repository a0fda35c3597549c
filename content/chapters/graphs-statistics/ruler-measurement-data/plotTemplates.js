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
      { response: numerator + 1, misconceptionId: 'tick-count-as-interval-count' },
      !startsAtZero && applyScaleOffsetIgnored(getEndNumerator(object)),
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
  const low = random.pickInRotation([1, 2, 3]);
  const high = low + 2;
  const least = `${low} ${random.pickItem(['1/4', '1/2'])}`;
  const greatest = `${low + 1} ${random.pickItem(['1/2', '3/4'])}`;
  const fourthsLength = random.pickItem([`${low} 3/4`, `${low + 1} 1/4`]);
  const lengths = random.shuffleItems([least, fourthsLength, fourthsLength, low + 1, greatest]);
  const shift = random.pickInRotation([-1, 1]);
  const formatScale = (offset, parts) =>
    `From ${low + offset} to ${high + offset}, marked in ${parts}`;
  return createChoiceQuestion({
    prompt: [
      `${child.name} wrote these ${noun} lengths in inches:`,
      lengths.join(', '),
      'Which number line has a mark for every length?',
    ].join('\n'),
    answer: formatScale(0, 'fourths'),
    wrongChoices: [
      formatScale(0, 'halves'),
      formatScale(shift, 'fourths'),
      formatScale(shift, 'halves'),
    ],
    clue: `Find the shortest ${noun} and the longest one. Then look at the denominators.`,
    steps: [
      `The lengths go from ${least} to ${greatest}, so they all fit between ${low} and ${high}.`,
      `A line in halves has no mark for ${fourthsLength}. A line in fourths has marks for halves too, since 1/2 = 2/4.`,
      `Use the line from ${low} to ${high}, marked in fourths.`,
    ],
  });
}
