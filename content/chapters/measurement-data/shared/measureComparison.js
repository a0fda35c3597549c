import { createChoiceQuestion, createRange, formatList } from '../../../authoring/index.js';
import { formatConversionFact } from './conversions.js';
import {
  createCompoundMeasure,
  createMeasure,
  formatMeasure,
  formatTotal,
  pickMeasure,
} from './measures.js';

function getMeasureForm({ largeCount, smallCount }) {
  if (largeCount === 0) return 'small';
  return smallCount === 0 ? 'large' : 'compound';
}

function findExtremeMeasure(measures, getValue, selectValue) {
  const values = measures.map(getValue);
  return measures[values.indexOf(selectValue(...values))];
}

/** Draws four unequal measures: one in large units, one compound, and two in small units. */
function drawCloseMeasures(random, { conversion, largeCounts, step }) {
  const { factor } = conversion;
  const wholeMeasure = pickMeasure(random, { conversion, largeCounts });
  const offsets = createRange(factor / step - 1).flatMap((index) => [
    (index + 1) * step,
    -(index + 1) * step,
  ]);
  const [compoundTotal, ...smallTotals] = random
    .pickItems(offsets, 3)
    .map((offset) => wholeMeasure.total + offset);
  return random.shuffleItems([
    wholeMeasure,
    createCompoundMeasure(conversion, compoundTotal),
    ...smallTotals.map((total) => createMeasure(conversion, 0, total)),
  ]);
}

/**
 * Draws four measures for which comparing the numbers without their units gives the wrong one.
 * @param {object} situation
 * @param {object} situation.conversion
 * @param {number[]} situation.largeCounts Each at least 2. All measures are within 1 large unit of one.
 * @param {number} situation.step Every total is a multiple of it. It divides `conversion.factor`.
 * @param {Function} situation.selectValue `Math.max` or `Math.min`.
 * @param {'large' | 'small' | 'compound'} situation.targetForm The units of the selected measure.
 *   `large` needs `Math.max`, and `small` needs `Math.min`.
 * @returns {{ measures, target, unconvertedTarget, conversionSteps: string[] }}
 */
export function drawMeasureComparison(random, { selectValue, targetForm, ...situation }) {
  const compareMeasures = (measures) => ({
    measures,
    target: findExtremeMeasure(measures, ({ total }) => total, selectValue),
    unconvertedTarget: findExtremeMeasure(
      measures,
      ({ largeCount, smallCount }) => largeCount + smallCount,
      selectValue,
    ),
    conversionSteps: measures
      .filter((measure) => measure.largeCount > 0)
      .map((measure) => `${formatMeasure(measure)} = ${formatTotal(measure)}.`),
  });
  return random.drawUntil(
    () => compareMeasures(drawCloseMeasures(random, situation)),
    ({ target, unconvertedTarget }) =>
      target !== unconvertedTarget && getMeasureForm(target) === targetForm,
  );
}

/** Each situation has the parameters of `drawMeasureComparison`, an `opening` and a `superlative`. */
export function createExtremeMeasureQuestion(random, situations) {
  const { opening, superlative, ...situation } = random.pickInRotation(situations);
  const { measures, target, unconvertedTarget, conversionSteps } = drawMeasureComparison(
    random,
    situation,
  );
  const { smallUnit } = situation.conversion;
  return createChoiceQuestion({
    prompt: `${opening} Which is the **${superlative}**?`,
    answer: formatMeasure(target),
    distractors: [
      { response: formatMeasure(unconvertedTarget), misconceptionId: 'mixed-units-not-converted' },
    ],
    wrongChoices: measures.map(formatMeasure),
    clue: `Write all four amounts in ${smallUnit.plural} before you compare them.`,
    steps: [
      `Use ${formatConversionFact(situation.conversion)} to make the units match.`,
      ...conversionSteps,
      `Compare ${formatList(measures.map(({ total }) => total))} ${smallUnit.plural}. The ${superlative} is ${formatMeasure(target)}.`,
    ],
  });
}
