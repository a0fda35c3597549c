import {
  createChoiceQuestion,
  createFractionQuestion,
  createTapFigureQuestion,
  formatFraction,
  formatSum,
} from '../../../authoring/index.js';
import { applyEquivalenceOneTermScaled } from '../../../misconceptions/rules/fractions.js';
import { applyFrequencyIgnoredToTotal } from '../../../misconceptions/rules/graphs.js';
import {
  drawPlotData,
  drawPlotFigure,
  formatMeasurement,
  formatTick,
  listMeasurements,
  TAPPABLE_TICK_COUNT,
} from '../shared/linePlots.js';
import { formatTotalPhrase, pickSituation } from './situations.js';
import { explainTotal, formatAddends } from './totals.js';

const LARGER_PART_FRACTIONS = [
  { numerator: 1, denominator: 4 },
  { numerator: 1, denominator: 2 },
  { numerator: 3, denominator: 4 },
  { numerator: 2, denominator: 4 },
];

function drawPlotWithTallStack(random) {
  const frequency = random.pickInRotation([3, 2, 4]);
  const numerator = random.pickInRotation([3, 7, 1, 5, 6, 2, 4]);
  const plot = random.drawUntil(
    () => drawPlotData(random, pickSituation(random), random.shuffleItems([1, 2, 3, 4])),
    ({ stacks }) =>
      stacks.some((stack) => stack.numerator === numerator && stack.frequency === frequency),
  );
  const stack = { numerator, frequency };
  return { plot, stack, measurements: listMeasurements([stack]) };
}

function explainStack(plot, { numerator, frequency }) {
  return `The stack has ${frequency} X marks, so it shows ${frequency} ${plot.noun}s with a ${plot.measure} of ${formatMeasurement(plot, numerator)} each.`;
}

export function createStackExpressionQuestion(random) {
  const { plot, stack, measurements } = drawPlotWithTallStack(random);
  const tick = formatTick(plot, stack.numerator);
  const answer = formatAddends(plot, measurements);
  return createChoiceQuestion({
    prompt: `Which shows the ${formatTotalPhrase(plot)} the circled ${plot.noun}s, in ${plot.unit.plural}?`,
    picture: drawPlotFigure(plot, { highlightedNumerators: [stack.numerator] }),
    answer,
    distractors: [
      applyFrequencyIgnoredToTotal(measurements, plot.denominator),
      { response: formatSum(measurements.map(() => 1)), misconceptionId: 'value-frequency-swap' },
    ],
    wrongChoices: [formatAddends(plot, [...measurements, stack.numerator])],
    clue: `How many ${plot.noun}s are in the stack? What number is under the stack?`,
    steps: [explainStack(plot, stack), `Add ${tick} once for every X: ${answer}.`],
  });
}

export function createStackTotalQuestion(random) {
  const { plot, stack, measurements } = drawPlotWithTallStack(random);
  const tick = formatTick(plot, stack.numerator);
  return createFractionQuestion({
    prompt: `Each X is one ${plot.noun}. What is the ${formatTotalPhrase(plot)} all the ${plot.noun}s in the stack at ${tick}?`,
    picture: drawPlotFigure(plot),
    answer: formatTick(plot, stack.frequency * stack.numerator),
    unit: plot.unit.plural,
    distractors: [
      applyFrequencyIgnoredToTotal(measurements, plot.denominator),
      { response: stack.frequency, misconceptionId: 'value-frequency-swap' },
    ],
    clue: `Count the X marks above ${tick}. That tells you how many times to use ${tick}.`,
    steps: [explainStack(plot, stack), explainTotal(plot, measurements)],
  });
}

export function createRenamedTickQuestion(random) {
  const fraction = random.pickInRotation(LARGER_PART_FRACTIONS);
  const situation = pickSituation(random, { startNumerator: 1, tickCount: TAPPABLE_TICK_COUNT });
  const plot = drawPlotData(random, situation, random.shuffleItems([1, 2, 3]));
  const multiplier = plot.denominator / fraction.denominator;
  const numerator = fraction.numerator * multiplier;
  const fractionText = formatFraction(fraction.numerator, fraction.denominator);
  const tick = formatTick(plot, numerator);
  return createTapFigureQuestion({
    prompt: `One more ${plot.noun} has a ${plot.measure} of ${fractionText} ${plot.unit.singular}. Tap the column where its X belongs.`,
    figure: drawPlotFigure(plot, { isTappable: true }),
    answer: numerator,
    distractors: [applyEquivalenceOneTermScaled(fraction, { denominator: plot.denominator })],
    clue: `This plot counts by eighths. How many eighths make ${fractionText}?`,
    steps: [
      `To rename ${fractionText} as eighths, multiply the numerator and the denominator by ${multiplier}.`,
      `${fractionText} = ${tick}, so the X belongs in the column at ${tick}.`,
    ],
  });
}
