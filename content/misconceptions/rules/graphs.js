import { sumBy } from '../../../src/domain/collections.js';
import { formatFractionTerms } from '../../authoring/quantityFormat.js';

/** Counts each scale step, symbol or wedge as 1, starting from `axisMin`. */
export function applyScaleIntervalAsOne(answer, scaleStep, axisMin = 0) {
  const response = axisMin + (answer - axisMin) / scaleStep;
  return { response, misconceptionId: 'scale-interval-as-one' };
}

/**
 * Counts a half symbol as whole or, with `Math.floor` as `roundCount`, skips it.
 * @param {number} symbolCount Such as 3.5.
 */
export function applyPartialSymbolMiscounted(symbolCount, symbolValue, roundCount = Math.ceil) {
  const response = roundCount(symbolCount) * symbolValue;
  return { response, misconceptionId: 'partial-symbol-miscounted' };
}

/** Counts the ticks of one whole, both ends included: 3/4 gives 4/5, and 2 3/4 gives 2 4/5. */
export function applyTickCountAsIntervalCount({ whole, numerator, denominator }) {
  const response = formatFractionTerms({
    whole,
    numerator: numerator + 1,
    denominator: denominator + 1,
  });
  return { response, misconceptionId: 'tick-count-as-interval-count' };
}

/** Counts each non-empty stack of a line plot as one item. */
export function applyFrequencyIgnoredToCount(frequencies) {
  const response = frequencies.filter((frequency) => frequency > 0).length;
  return { response, misconceptionId: 'frequency-ignored' };
}

/** Adds each distinct measurement once. `numerators` has one entry for each X mark. */
export function applyFrequencyIgnoredToTotal(numerators, denominator) {
  const response = formatFractionTerms({
    numerator: sumBy([...new Set(numerators)]),
    denominator,
  });
  return { response, misconceptionId: 'frequency-ignored' };
}
