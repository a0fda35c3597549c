import {
  capitalizeText,
  convertToPartCount,
  createClaimQuestion,
  createFractionQuestion,
  formatFraction,
  mapResponse,
  pickChild,
  sumBy,
} from '../../../authoring/index.js';
import { applyFrequencyIgnoredToTotal } from '../../../misconceptions/rules/graphs.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import {
  drawPlotData,
  drawPlotFigure,
  formatMeasurement,
  formatTick,
  listMeasurements,
} from '../shared/linePlots.js';
import { formatTotalPhrase, pickSituation } from './situations.js';
import { formatAddends, listTotalDistractors } from './totals.js';

function drawSmallPlot(random) {
  const frequencies = random.shuffleItems([1, 2, random.drawInteger(1, 2)]);
  const plot = drawPlotData(random, pickSituation(random), frequencies);
  const measurements = listMeasurements(plot.stacks);
  const plottedTotal = formatFraction(sumBy(measurements), plot.denominator);
  return { plot, measurements, plottedTotal };
}

export function createMissingMeasurementQuestion(random) {
  const { plot, measurements, plottedTotal } = drawSmallPlot(random);
  const { noun, measure } = plot;
  const missingNumerator = random.pickInRotation([3, 5, 2, 7]);
  const total = sumBy(measurements) + missingNumerator;
  const totalFraction = formatFraction(total, plot.denominator);
  const distinctTotal = convertToPartCount(
    applyFrequencyIgnoredToTotal(measurements, plot.denominator),
    plot.denominator,
  );
  return createFractionQuestion({
    prompt: `The ${formatTotalPhrase(plot)} ${measurements.length + 1} ${noun}s is ${formatMeasurement(plot, total)}. One ${noun} is missing from the plot. What is its ${measure}?`,
    picture: drawPlotFigure(plot),
    answer: formatTick(plot, missingNumerator),
    unit: plot.unit.plural,
    distractors: [
      mapResponse(distinctTotal, (partCount) => formatTick(plot, total - partCount)),
      applyIntermediateResultAsAnswer(plottedTotal),
    ],
    clue: `First find the ${formatTotalPhrase(plot)} the ${measurements.length} ${noun}s that are on the plot.`,
    steps: [
      `Add what is on the plot: ${formatAddends(plot, measurements)} = ${plottedTotal}.`,
      `Write the total in eighths: ${formatTick(plot, total)} = ${totalFraction}.`,
      `The missing ${noun} makes up the rest: ${totalFraction} − ${plottedTotal} = ${formatMeasurement(plot, missingNumerator)}.`,
    ],
  });
}

export function createTotalClaimQuestion(random) {
  const child = pickChild(random);
  const { plot, measurements, plottedTotal } = drawSmallPlot(random);
  const distractors = listTotalDistractors(plot, measurements);
  const [distinctTotal, addedDenominators] = distractors.map(({ response }) => response);
  const claim = random.pickInRotation([
    distinctTotal,
    plottedTotal,
    distinctTotal,
    addedDenominators,
  ]);
  return createClaimQuestion({
    child,
    claim,
    prompt: `${child.name} wants the ${formatTotalPhrase(plot)} all the ${plot.noun}s, in ${plot.unit.plural}. ${capitalizeText(child.subject)} adds and gets ${claim}.`,
    picture: drawPlotFigure(plot),
    formatStatement: (total) => `The total is ${total}.`,
    answer: plottedTotal,
    distractors,
    wrongChoices: [formatFraction(sumBy(measurements) + measurements[0], plot.denominator)],
    clue: 'How many X marks are on the plot? The sum needs that many fractions.',
    steps: [
      `There are ${plot.stacks.length} stacks but ${measurements.length} X marks, so add ${measurements.length} fractions. The parts stay eighths.`,
      `${formatAddends(plot, measurements)} = ${plottedTotal}.`,
    ],
  });
}
