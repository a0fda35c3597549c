import { formatFraction, formatSum, sumBy } from '../../../authoring/index.js';
import { applyDenominatorsAdded } from '../../../misconceptions/rules/fractions.js';
import { applyFrequencyIgnoredToTotal } from '../../../misconceptions/rules/graphs.js';
import { formatMeasurement } from '../shared/linePlots.js';

// In each function, `numerators` has one entry for each X mark, and every measurement is below 1.

/** Gives "3/8 + 3/8 + 5/8". */
export function formatAddends({ denominator }, numerators) {
  return formatSum(numerators.map((numerator) => formatFraction(numerator, denominator)));
}

/** Gives "5/8 + 5/8 = 10/8, or 1 2/8 inches." */
export function explainTotal(plot, numerators) {
  const total = sumBy(numerators);
  const improperForm =
    total < plot.denominator ? '' : `${formatFraction(total, plot.denominator)}, or `;
  return `${formatAddends(plot, numerators)} = ${improperForm}${formatMeasurement(plot, total)}.`;
}

export function listTotalDistractors({ denominator }, numerators) {
  return [
    applyFrequencyIgnoredToTotal(numerators, denominator),
    applyDenominatorsAdded(numerators.map((numerator) => ({ numerator, denominator }))),
  ];
}
