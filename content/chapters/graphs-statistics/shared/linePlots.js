import {
  capitalizeText,
  convertToMixedNumber,
  createRange,
  formatFractionAmount,
  formatMixedNumber,
  listIntegers,
  repeatItem,
  sortBy,
} from '../../../authoring/index.js';
import { drawLinePlot } from '../../../figures/linePlot.js';

/**
 * A measurement is held as its numerator: 6 is 1 2/4 when `denominator` is 4.
 * @typedef {object} Plot
 * @property {string} title
 * @property {string} measure What is measured, such as "length".
 * @property {{ singular: string, plural: string }} unit
 * @property {2 | 4 | 8} denominator
 * @property {number} startNumerator The first tick.
 * @property {number} tickCount
 * @property {Array<{ numerator: number, frequency: number }>} stacks Ascending and non-empty.
 */

export const TAPPABLE_TICK_COUNT = 6;
const DISPLAY_TICK_COUNT = 9;

/** Returns `situation` as a `Plot` with `frequencies[index]` X marks at `numerators[index]`. */
export function createPlot(situation, numerators, frequencies) {
  const stacks = numerators.map((numerator, index) => ({
    numerator,
    frequency: frequencies[index],
  }));
  return {
    tickCount: DISPLAY_TICK_COUNT,
    ...situation,
    stacks: sortBy(stacks, (stack) => stack.numerator),
  };
}

/** Puts `frequencies`, in order, on random ticks. Both end ticks stay empty. */
export function drawPlotData(random, situation, frequencies) {
  const { startNumerator, tickCount = DISPLAY_TICK_COUNT } = situation;
  const innerNumerators = listIntegers(startNumerator + 1, startNumerator + tickCount - 2);
  const numerators = random.pickItems(innerNumerators, frequencies.length);
  return createPlot(situation, sortBy(numerators, Number), frequencies);
}

/** Draws a `Plot`. `options` go to `drawLinePlot`. */
export function drawPlotFigure(plot, options) {
  const { title, measure, unit, denominator, startNumerator, tickCount, stacks } = plot;
  return drawLinePlot({
    title,
    axisTitle: `${capitalizeText(measure)} (${unit.plural})`,
    denominator,
    startNumerator,
    frequencies: createRange(tickCount).map(
      (index) => stacks.find((stack) => stack.numerator === startNumerator + index)?.frequency ?? 0,
    ),
    ...options,
  });
}

/** Returns one numerator for each X mark in `stacks`. */
export function listMeasurements(stacks) {
  return stacks.flatMap(({ numerator, frequency }) => repeatItem(numerator, frequency));
}

export function formatTick({ denominator }, numerator) {
  return formatMixedNumber(numerator, denominator);
}

/** Returns a measurement as a mixed number. */
export function convertMeasurement({ denominator }, numerator) {
  return convertToMixedNumber({ numerator, denominator });
}

/** Gives "3/4 inch" or "1 1/4 inches". */
export function formatMeasurement(plot, numerator) {
  return formatFractionAmount(convertMeasurement(plot, numerator), plot.unit.singular);
}
