import {
  addArticle,
  formatAmount,
  formatFraction,
  formatText,
  propagateErrors,
} from '../../../authoring/index.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { formatConversionFact } from './conversions.js';
import { createMeasure, listWrongFactorTotals } from './measures.js';

/**
 * Returns the fields of a typed question that asks for a fraction of one large unit in small units.
 * `denominator` divides `conversion.factor`.
 */
export function getFractionOfUnitFields(conversion, { numerator, denominator }) {
  const { largeUnit, smallUnit, factor } = conversion;
  const partSize = factor / denominator;
  const answer = numerator * partSize;
  const formatPart = (partCount) =>
    `${formatFraction(partCount, denominator)} of ${addArticle(largeUnit.singular)}`;
  return {
    answer,
    unit: smallUnit.plural,
    distractors: [
      ...propagateErrors(
        listWrongFactorTotals(createMeasure(conversion, 1)),
        (wrongFactor) => (wrongFactor * numerator) / denominator,
      ),
      numerator > 1 && applyIntermediateResultAsAnswer(partSize),
    ],
    steps: [
      `${formatConversionFact(conversion)}.`,
      formatText`So ${formatPart(1)} is ${factor} ÷ ${denominator} = ${formatAmount(partSize, smallUnit)}.`,
      numerator > 1 &&
        `Then ${formatPart(numerator)} is ${numerator} × ${partSize} = ${formatAmount(answer, smallUnit)}.`,
    ],
  };
}
