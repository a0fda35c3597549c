import {
  formatAmount,
  formatShortAmount,
  formatText,
  propagateErrors,
} from '../../../authoring/index.js';
import {
  applyConversionDirectionReversed,
  applyConversionFactorSubstituted,
  applyMixedUnitsNotConverted,
  applyTimeBase100,
} from '../../../misconceptions/rules/measurement.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { formatConversionFact, HOURS_TO_MINUTES } from './conversions.js';

/**
 * Creates an amount such as 3 kilograms 40 grams. Either count may be 0, and `total` is the whole
 * amount in small units.
 */
export function createMeasure(conversion, largeCount, smallCount = 0) {
  return { conversion, largeCount, smallCount, total: largeCount * conversion.factor + smallCount };
}

/** Creates the measure of `total` small units that has as many large units as possible. */
export function createCompoundMeasure(conversion, total) {
  return createMeasure(
    conversion,
    Math.floor(total / conversion.factor),
    total % conversion.factor,
  );
}

/** Picks each count of a measure from the counts that are believable in a situation. */
export function pickMeasure(random, { conversion, largeCounts, smallCounts = [0] }) {
  return createMeasure(conversion, random.pickItem(largeCounts), random.pickItem(smallCounts));
}

function joinMeasureParts({ conversion, largeCount, smallCount }, formatPart) {
  const parts = [
    largeCount > 0 && formatPart(largeCount, conversion.largeUnit),
    smallCount > 0 && formatPart(smallCount, conversion.smallUnit),
  ];
  return parts.filter(Boolean).join(' ');
}

/** Gives "3 kilograms 40 grams". */
export function formatMeasure(measure) {
  return joinMeasureParts(measure, formatAmount);
}

/** Gives "3 kg 40 g". */
export function formatShortMeasure(measure) {
  return joinMeasureParts(measure, formatShortAmount);
}

/** Gives "3,040 grams". */
export function formatTotal({ conversion, total }) {
  return formatAmount(total, conversion.smallUnit);
}

/** Returns the steps that convert `measure` to its small unit. */
export function explainConversion(measure) {
  const { conversion, largeCount, smallCount } = measure;
  const largePart = createMeasure(conversion, largeCount);
  return [
    `${formatConversionFact(conversion)}.`,
    largeCount > 1 &&
      formatText`So ${formatMeasure(largePart)} is ${largeCount} × ${conversion.factor} = ${formatTotal(largePart)}.`,
    smallCount > 0 &&
      formatText`Add the extra ${formatAmount(smallCount, conversion.smallUnit)}: ${largePart.total} + ${smallCount} = ${formatTotal(measure)}.`,
  ].filter(Boolean);
}

/** Returns the total that each of `conversion.wrongFactors` gives, as a distractor. */
export function listWrongFactorTotals({ conversion, largeCount, smallCount }) {
  if (conversion.factor === HOURS_TO_MINUTES.factor)
    return [applyTimeBase100(largeCount, smallCount)];
  return conversion.wrongFactors.map((wrongFactor) =>
    applyConversionFactorSubstituted(largeCount, wrongFactor, smallCount),
  );
}

/** Returns the total without any conversion, then the total from each wrong factor. */
export function listWrongTotals(measure) {
  return [
    applyMixedUnitsNotConverted([measure.largeCount, measure.smallCount]),
    ...listWrongFactorTotals(measure),
  ];
}

/** Returns the distractors of a question that converts `measure`, then applies `finishSolution`. */
export function listTwoStepDistractors(measure, finishSolution) {
  return [
    ...propagateErrors(listWrongTotals(measure), finishSolution),
    applyIntermediateResultAsAnswer(measure.total),
  ];
}

/** Returns the distractors of a question that asks only for the total of `measure`. */
export function listConversionDistractors(measure) {
  const { conversion, largeCount, smallCount } = measure;
  if (smallCount > 0) return listWrongTotals(measure);
  const isDivisible = largeCount % conversion.factor === 0;
  return [
    isDivisible && applyConversionDirectionReversed(largeCount, conversion.factor),
    ...listWrongFactorTotals(measure),
  ].filter(Boolean);
}
