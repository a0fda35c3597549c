import {
  createClaimQuestion,
  createFractionQuestion,
  createTapFigureQuestion,
  formatCount,
  pickChild,
  sortBy,
} from '../../../authoring/index.js';
import {
  drawPlotData,
  drawPlotFigure,
  formatMeasurement,
  formatTick,
  listMeasurements,
  TAPPABLE_TICK_COUNT,
} from '../shared/linePlots.js';
import { SITUATIONS } from './situations.js';

/** Draws four stacks with the tallest and the shortest in the middle, away from both extremes. */
function drawMisleadingPlot(random) {
  const [first, last] = random.shuffleItems([2, random.drawInteger(2, 3)]);
  const middle = random.shuffleItems([1, random.drawInteger(4, 5)]);
  const plot = drawPlotData(random, random.pickInRotation(SITUATIONS), [first, ...middle, last]);
  const stacksByHeight = sortBy(plot.stacks, (stack) => stack.frequency);
  return { plot, shortestStack: stacksByHeight[0], tallestStack: stacksByHeight.at(-1) };
}

export function createExtremeValueQuestion(random) {
  const { plot, shortestStack, tallestStack } = drawMisleadingPlot(random);
  const { superlative, side, stack, confusedStack } = random.pickInRotation([
    {
      superlative: plot.superlative,
      side: 'right',
      stack: plot.stacks.at(-1),
      confusedStack: tallestStack,
    },
    { superlative: 'shortest', side: 'left', stack: plot.stacks[0], confusedStack: shortestStack },
  ]);
  const answer = formatTick(plot, stack.numerator);
  return createFractionQuestion({
    prompt: `What is the ${plot.measure} of the **${superlative}** ${plot.noun}?`,
    picture: drawPlotFigure(plot),
    answer,
    unit: plot.unit.plural,
    distractors: [formatTick(plot, confusedStack.numerator), confusedStack.frequency].map(
      (response) => ({ response, misconceptionId: 'value-frequency-swap' }),
    ),
    clue: `The ${plot.measure}s are on the number line. Is the ${superlative} ${plot.noun} on the left or on the right?`,
    steps: [
      `The ${plot.measure}s grow from left to right, so find the stack farthest to the ${side}.`,
      `It is above ${answer}. The ${superlative} ${plot.noun} is ${formatMeasurement(plot, stack.numerator)} ${plot.adjective}.`,
    ],
  });
}

export function createGreatestClaimQuestion(random) {
  const child = pickChild(random);
  const { plot, tallestStack } = drawMisleadingPlot(random);
  const least = plot.stacks[0].numerator;
  const greatest = plot.stacks.at(-1).numerator;
  const lastTick = plot.startNumerator + plot.tickCount - 1;
  const locations = {
    [least]: 'under the first stack',
    [tallestStack.numerator]: 'under the tallest stack',
    [greatest]: 'under the last stack',
    [lastTick]: 'at the end of the line',
  };
  const claim = random.pickInRotation([tallestStack.numerator, greatest, tallestStack.numerator]);
  const subject = `${plot.superlative} ${plot.noun}`;
  return createClaimQuestion({
    child,
    claim,
    prompt: `${child.name} says, “The ${subject} is ${formatMeasurement(plot, claim)} ${plot.adjective}.”`,
    picture: drawPlotFigure(plot),
    formatStatement: (numerator) =>
      `It is ${formatMeasurement(plot, numerator)}, the number ${locations[numerator]}.`,
    answer: greatest,
    distractors: [{ response: tallestStack.numerator, misconceptionId: 'value-frequency-swap' }],
    wrongChoices: [lastTick, least],
    clue: `What tells you the ${plot.measure} of each ${plot.noun}: the size of its stack, or the number under it?`,
    steps: [
      `The tallest stack only shows which ${plot.measure} came up most often.`,
      `The ${subject} is in the stack farthest to the right, at ${formatMeasurement(plot, greatest)}.`,
    ],
  });
}

export function createWrongStackQuestion(random) {
  const child = pickChild(random);
  const situation = { ...random.pickInRotation(SITUATIONS), tickCount: TAPPABLE_TICK_COUNT };
  const frequency = random.pickInRotation([1, 2]);
  const frequencies = random.shuffleItems([1, 2, ...random.pickItems([1, 1, 2, 3], 2)]);
  const plot = drawPlotData(random, situation, frequencies);
  const { numerator } = random.pickItem(
    plot.stacks.filter((stack) => stack.frequency === frequency),
  );
  const measurements = random.shuffleItems([...listMeasurements(plot.stacks), numerator]);
  const tick = formatTick(plot, numerator);
  return createTapFigureQuestion({
    prompt: [
      `${child.name} wrote these ${plot.measure}s in inches:`,
      measurements.map((measurement) => formatTick(plot, measurement)).join(', '),
      'Tap the stack that is missing an X.',
    ].join('\n'),
    figure: drawPlotFigure(plot, { isTappable: true }),
    answer: numerator,
    clue: `Count how many times each ${plot.measure} is in the list. Does its stack have that many X marks?`,
    steps: [
      `The ${plot.measure} ${tick} is in the list ${frequency + 1} times.`,
      `The stack at ${tick} has only ${formatCount(frequency, 'X', 'X marks')}, so it needs one more.`,
    ],
  });
}
