import {
  createNumericQuestion,
  formatList,
  formatSum,
  pickChild,
  sumBy,
} from '../../../authoring/index.js';
import { applyFrequencyIgnoredToCount } from '../../../misconceptions/rules/graphs.js';
import {
  drawPlotData,
  drawPlotFigure,
  formatMeasurement,
  formatTick,
} from '../shared/linePlots.js';
import { SITUATIONS } from './situations.js';

function drawFiveStackPlot(random) {
  const markCount = random.pickInRotation([11, 15, 12, 16]);
  const frequencies = random.drawUntil(
    () => random.pickItems([1, 1, 2, 2, 3, 3, 4, 5], 5),
    (candidate) => sumBy(candidate) === markCount,
  );
  return drawPlotData(random, random.pickInRotation(SITUATIONS), frequencies);
}

/** Creates a question whose answer is the number of X marks in `stacks`. */
function createMarkCountQuestion(plot, stacks, { steps, ...fields }) {
  const frequencies = stacks.map((stack) => stack.frequency);
  const total = sumBy(frequencies);
  return createNumericQuestion({
    ...fields,
    picture: drawPlotFigure(plot),
    answer: total,
    unit: `${plot.noun}s`,
    distractors: [applyFrequencyIgnoredToCount(frequencies)],
    steps: [...steps, `Add the X marks: ${formatSum(frequencies)} = ${total} ${plot.noun}s.`],
  });
}

export function createThresholdCountQuestion(random) {
  const plot = drawFiveStackPlot(random);
  const threshold = plot.stacks[2].numerator;
  const { comparative, side, stacks } = random.pickInRotation([
    { comparative: plot.comparative, side: 'right', stacks: plot.stacks.slice(3) },
    { comparative: 'shorter', side: 'left', stacks: plot.stacks.slice(0, 2) },
  ]);
  const tick = formatTick(plot, threshold);
  return createMarkCountQuestion(plot, stacks, {
    prompt: `How many ${plot.noun}s are **${comparative} than** ${formatMeasurement(plot, threshold)}?`,
    clue: `Find ${tick} on the number line. On which side of it are the ${comparative} ${plot.noun}s?`,
    steps: [
      `The ${comparative} ${plot.noun}s are to the ${side} of ${tick}. Leave out the stack at ${tick} itself.`,
      `That leaves the stacks at ${formatList(stacks.map((stack) => formatTick(plot, stack.numerator)))}.`,
    ],
  });
}

export function createTotalCountQuestion(random) {
  const child = pickChild(random);
  const plot = drawFiveStackPlot(random);
  return createMarkCountQuestion(plot, plot.stacks, {
    prompt: `${child.name}’s class made this line plot. How many ${plot.noun}s did the class measure in all?`,
    clue: `The class drew one X for every ${plot.noun}. Count one stack at a time.`,
    steps: [`Each X is one ${plot.noun}, so every X in every stack counts.`],
  });
}
