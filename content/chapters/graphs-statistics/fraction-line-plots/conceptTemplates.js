import {
  createChoiceQuestion,
  createFractionQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  formatCount,
  pickChild,
} from '../../../authoring/index.js';
import {
  applyFrequencyIgnoredToCount,
  applyTickCountAsIntervalCount,
} from '../../../misconceptions/rules/graphs.js';
import {
  drawPlotData,
  drawPlotFigure,
  formatMeasurement,
  formatTick,
  convertMeasurement,
  TAPPABLE_TICK_COUNT,
} from '../shared/linePlots.js';
import { SITUATIONS } from './situations.js';

/**
 * Draws a plot and one of its stacks, which has several X marks and is not on a whole number. No
 * measurement equals that stack's frequency, so a choice that swaps the two is always false.
 */
function drawPlotWithStack(random) {
  const situation = random.pickInRotation(SITUATIONS);
  const frequency = random.pickInRotation([3, 2, 5, 4]);
  return random.drawUntil(
    () => {
      const frequencies = random.shuffleItems([frequency, 1, ...random.pickItems([1, 2, 3, 4], 2)]);
      const plot = drawPlotData(random, situation, frequencies);
      return { plot, ...plot.stacks[frequencies.indexOf(frequency)] };
    },
    ({ plot, numerator }) =>
      numerator % plot.denominator !== 0 &&
      plot.stacks.every((stack) => stack.numerator !== frequency * plot.denominator),
  );
}

function explainSpaceSize({ whole, denominator }) {
  return `There are ${denominator} equal spaces from ${whole} to ${whole + 1}, so each space is 1/${denominator} inch.`;
}

export function createStackMeaningQuestion(random) {
  const { plot, numerator, frequency } = drawPlotWithStack(random);
  const { noun, adjective } = plot;
  const size = `${formatMeasurement(plot, numerator)} ${adjective}`;
  const answer = `${frequency} ${noun}s are each ${size}.`;
  return createChoiceQuestion({
    prompt: 'What does the circled stack show?',
    picture: drawPlotFigure(plot, { highlightedNumerators: [numerator] }),
    answer,
    distractors: [
      {
        response: `One ${noun} is ${frequency} inches ${adjective}.`,
        misconceptionId: 'value-frequency-swap',
      },
      { response: `Only one ${noun} is ${size}.`, misconceptionId: 'frequency-ignored' },
    ],
    wrongChoices: [
      `${frequency} ${noun}s have a total ${plot.measure} of ${formatMeasurement(plot, numerator)}.`,
    ],
    clue: 'Think about what one X stands for. Then read the number under the stack.',
    steps: [
      `Each X stands for one ${noun}, and the stack has ${frequency} X marks.`,
      `The number under the stack tells the ${plot.measure} of each one.`,
      `So ${answer}`,
    ],
  });
}

export function createUnnamedTickQuestion(random) {
  const { plot, numerator, frequency } = drawPlotWithStack(random);
  const terms = convertMeasurement(plot, numerator);
  return createFractionQuestion({
    prompt: `How ${plot.adjective} is each ${plot.noun} in the stack above the question mark?`,
    picture: drawPlotFigure(plot, { hasWholeLabelsOnly: true, unknownNumerator: numerator }),
    answer: formatTick(plot, numerator),
    unit: plot.unit.plural,
    distractors: [
      applyTickCountAsIntervalCount(terms),
      frequency !== terms.whole && { response: frequency, misconceptionId: 'value-frequency-swap' },
    ],
    clue: `Count the spaces from ${terms.whole} to ${terms.whole + 1}. What part of an inch is one space?`,
    steps: [
      explainSpaceSize(terms),
      `The question mark is ${formatCount(terms.numerator, 'space')} past ${terms.whole}.`,
      `Each ${plot.noun} there is ${formatMeasurement(plot, numerator)} ${plot.adjective}.`,
    ],
  });
}

export function createStackCountQuestion(random) {
  const { plot, numerator, frequency } = drawPlotWithStack(random);
  const description = `${plot.noun}s are ${formatMeasurement(plot, numerator)} ${plot.adjective}`;
  return createNumericQuestion({
    prompt: `How many ${description}?`,
    picture: drawPlotFigure(plot),
    answer: frequency,
    unit: `${plot.noun}s`,
    distractors: [applyFrequencyIgnoredToCount([frequency])],
    clue: `Find ${formatTick(plot, numerator)} on the number line, and look above it.`,
    steps: [
      `The stack above ${formatTick(plot, numerator)} has ${frequency} X marks.`,
      `Each X is one ${plot.noun}, so ${frequency} ${description}.`,
    ],
  });
}

export function createLastMarkQuestion(random) {
  const child = pickChild(random);
  // Six ticks in eighths would not span a whole. In halves, the distractor's tick has a label.
  const situation = random.pickInRotation(
    SITUATIONS.filter(({ denominator }) => denominator === 4),
  );
  const frequencies = random.shuffleItems([1, 2, 2, 3]);
  const plot = drawPlotData(random, { ...situation, tickCount: TAPPABLE_TICK_COUNT }, frequencies);
  const unnamedStacks = plot.stacks.filter((stack) => stack.numerator % plot.denominator !== 0);
  const { numerator } = random.pickInRotation(unnamedStacks.slice(1));
  const terms = convertMeasurement(plot, numerator);
  const figure = drawPlotFigure(plot, { hasWholeLabelsOnly: true, isTappable: true });
  const letter = figure.regions[numerator - plot.startNumerator].label.at(-1);
  return createTapFigureQuestion({
    prompt: `${child.name} measures one last ${plot.noun}. It is ${formatMeasurement(plot, numerator)} ${plot.adjective}. Tap the column where its X belongs.`,
    figure,
    answer: numerator,
    distractors: [{ response: numerator - 1, misconceptionId: 'tick-count-as-interval-count' }],
    clue: `Start at ${terms.whole}. How many spaces do you need to move to the right?`,
    steps: [
      explainSpaceSize(terms),
      `${formatTick(plot, numerator)} is ${formatCount(terms.numerator, 'space')} past ${terms.whole}, so the X belongs in the column at ${letter}.`,
    ],
  });
}
