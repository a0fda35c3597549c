import {
  createFractionQuestion,
  formatCount,
  formatFraction,
  formatFractionTerms,
  formatList,
  sumBy,
} from '../../../authoring/index.js';
import {
  applyDenominatorsAdded,
  applyMixedSmallerFromLarger,
} from '../../../misconceptions/rules/fractions.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import {
  convertMeasurement,
  drawPlotData,
  drawPlotFigure,
  formatMeasurement,
  formatTick,
  listMeasurements,
} from '../shared/linePlots.js';
import { formatTotalPhrase, pickSituation } from './situations.js';
import { explainTotal, listTotalDistractors } from './totals.js';

// Each axis crosses a whole number, so that a subtraction can need renaming.
const MIXED_NUMBER_AXES = [
  { denominator: 4, startNumerator: 4 },
  { denominator: 8, startNumerator: 12 },
  { denominator: 4, startNumerator: 6 },
  { denominator: 8, startNumerator: 13 },
  { denominator: 4, startNumerator: 8 },
  { denominator: 8, startNumerator: 20 },
];

function splitExtremes(plot) {
  const splitStack = (stack) => convertMeasurement(plot, stack.numerator);
  return { least: splitStack(plot.stacks[0]), greatest: splitStack(plot.stacks.at(-1)) };
}

function doesRangeNeedRenaming(plot) {
  const { least, greatest } = splitExtremes(plot);
  return greatest.numerator > 0 && greatest.numerator < least.numerator;
}

export function createRangeQuestion(random) {
  const situation = pickSituation(random, random.pickInRotation(MIXED_NUMBER_AXES));
  const plot = random.drawUntil(
    () => drawPlotData(random, situation, random.shuffleItems([1, 2, 3, 4])),
    doesRangeNeedRenaming,
  );
  const { noun, denominator, greatestAdjective, leastAdjective, stacks } = plot;
  const { least, greatest } = splitExtremes(plot);
  const [leastText, greatestText] = [least, greatest].map(formatFractionTerms);
  const renamedText = `${greatest.whole - 1} ${formatFraction(greatest.numerator + denominator, denominator)}`;
  const difference = stacks.at(-1).numerator - stacks[0].numerator;
  const frequencies = stacks.map((stack) => stack.frequency);
  return createFractionQuestion({
    prompt: `What is the difference in ${plot.measure} between the ${greatestAdjective} ${noun} and the ${leastAdjective} ${noun}?`,
    picture: drawPlotFigure(plot),
    answer: formatTick(plot, difference),
    unit: plot.unit.plural,
    distractors: [
      applyMixedSmallerFromLarger(greatest, least),
      {
        response: Math.max(...frequencies) - Math.min(...frequencies),
        misconceptionId: 'value-frequency-swap',
      },
    ],
    clue: 'Read the numbers under the first stack and the last stack. You may need to rename a whole.',
    steps: [
      `The ${greatestAdjective} ${noun} is at ${greatestText}, and the ${leastAdjective} is at ${leastText}.`,
      `There are too few parts to take away ${formatFraction(least.numerator, denominator)}, so rename a whole: ${greatestText} = ${renamedText}.`,
      `${renamedText} − ${leastText} = ${formatMeasurement(plot, difference)}.`,
    ],
  });
}

export function createThresholdTotalQuestion(random) {
  const upperFrequencies = random.shuffleItems(
    random.pickInRotation([
      [1, 2],
      [2, 2],
      [1, 3],
    ]),
  );
  const frequencies = [...random.pickItems([1, 2, 3, 4], 2), ...upperFrequencies];
  const plot = drawPlotData(random, pickSituation(random), frequencies);
  const [, thresholdStack, ...upperStacks] = plot.stacks;
  const threshold = formatTick(plot, thresholdStack.numerator);
  const measurements = listMeasurements(upperStacks);
  const stackTexts = upperStacks.map(
    ({ numerator, frequency }) =>
      `${formatCount(frequency, plot.noun)} at ${formatTick(plot, numerator)}`,
  );
  return createFractionQuestion({
    prompt: `Find all the ${plot.noun}s ${plot.abovePhrase} ${formatMeasurement(plot, thresholdStack.numerator)}. What is their total ${plot.measure}?`,
    picture: drawPlotFigure(plot),
    answer: formatTick(plot, sumBy(measurements)),
    unit: plot.unit.plural,
    distractors: [
      ...listTotalDistractors(plot, measurements),
      { response: measurements.length, misconceptionId: 'value-frequency-swap' },
    ],
    clue: `Look only to the right of ${threshold}. Write down one fraction for every X there.`,
    steps: [
      `To the right of ${threshold}, the plot shows ${formatList(stackTexts)}.`,
      explainTotal(plot, measurements),
    ],
  });
}

export function createTopTwoQuestion(random) {
  const topFrequency = random.pickInRotation([2, 2, 1]);
  const situation = pickSituation(random, { startNumerator: 8 });
  const topNumerator = random.pickInRotation([12, 13, 14, 15]);
  const plot = random.drawUntil(
    () => drawPlotData(random, situation, [...random.pickItems([2, 3, 4], 2), 1, topFrequency]),
    ({ stacks }) => stacks.at(-1).numerator === topNumerator,
  );
  const [first, second] = listMeasurements(plot.stacks).reverse();
  const [firstText, secondText] = [first, second].map((numerator) => formatTick(plot, numerator));
  const addends = [first, second].map((numerator) => convertMeasurement(plot, numerator));
  const partTotal = formatFraction(
    sumBy(addends, (addend) => addend.numerator),
    plot.denominator,
  );
  const description = `two ${plot.greatestAdjective} ${plot.noun}s`;
  return createFractionQuestion({
    prompt: `What is the ${formatTotalPhrase(plot)} the **${description}**?`,
    picture: drawPlotFigure(plot),
    answer: formatTick(plot, first + second),
    unit: plot.unit.plural,
    distractors: [
      applyDenominatorsAdded(addends),
      first === second
        ? {
            response: formatTick(plot, first + plot.stacks.at(-2).numerator),
            misconceptionId: 'frequency-ignored',
          }
        : applyIntermediateResultAsAnswer(firstText),
    ],
    clue: 'Find the two X marks that are farthest to the right. They may be in the same stack.',
    steps: [
      first === second
        ? `The ${description} are both at ${firstText}.`
        : `The ${description} are at ${firstText} and ${secondText}.`,
      `The wholes add up to 2, and the fractions add up to ${partTotal}.`,
      `${firstText} + ${secondText} = 2 + ${partTotal} = ${formatMeasurement(plot, first + second)}.`,
    ],
  });
}
