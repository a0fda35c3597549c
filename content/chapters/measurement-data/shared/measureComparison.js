import {
  createChoiceQuestion,
  createRange,
  formatNumber,
  mapResponses,
  sortBy,
} from '../../../authoring/index.js';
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

function explainComparison(measures) {
  const [{ conversion }] = measures;
  const sortedTotals = sortBy(measures, ({ total }) => total).map(({ total }) =>
    formatNumber(total),
  );
  return [
    `Use ${formatConversionFact(conversion)} to make the units match.`,
    ...measures
      .filter((measure) => measure.largeCount > 0)
      .map((measure) => `${formatMeasure(measure)} = ${formatTotal(measure)}.`),
    `Now compare the ${conversion.smallUnit.plural}: ${sortedTotals.join(' < ')}.`,
  ];
}

/**
 * Draws four measures to compare. The distractor's response is the measure that comparing the
 * numbers without their units selects. There is no distractor when that measure is `target`.
 * @param {object} situation
 * @param {object} situation.conversion
 * @param {number[]} situation.largeCounts Each at least 2. All measures are within 1 large unit of one.
 * @param {number} situation.step Every total is a multiple of it. It divides `conversion.factor`.
 * @param {Function} situation.selectValue `Math.max` or `Math.min`.
 * @param {'large' | 'small' | 'compound'} situation.targetForm The units of `target`. Vary it for
 *   each `selectValue`, or the units alone identify the answer.
 * @returns {{ measures, target, distractors, steps: string[] }}
 */
export function drawMeasureComparison(random, { selectValue, targetForm, ...situation }) {
  const findTarget = (measures) => findExtremeMeasure(measures, ({ total }) => total, selectValue);
  const measures = random.drawUntil(
    () => drawCloseMeasures(random, situation),
    (candidates) => getMeasureForm(findTarget(candidates)) === targetForm,
  );
  const target = findTarget(measures);
  const response = findExtremeMeasure(
    measures,
    ({ largeCount, smallCount }) => largeCount + smallCount,
    selectValue,
  );
  const distractors =
    response === target ? [] : [{ response, misconceptionId: 'mixed-units-not-converted' }];
  return { measures, target, distractors, steps: explainComparison(measures) };
}

/** Each situation has the parameters of `drawMeasureComparison`, an `opening` and a `superlative`. */
export function createExtremeMeasureQuestion(random, situations) {
  const { opening, superlative, ...situation } = random.pickInRotation(situations);
  const { measures, target, distractors, steps } = drawMeasureComparison(random, situation);
  return createChoiceQuestion({
    prompt: `${opening} Which is the **${superlative}**?`,
    answer: formatMeasure(target),
    distractors: mapResponses(distractors, formatMeasure),
    wrongChoices: measures.map(formatMeasure),
    clue: `Write all four amounts in ${situation.conversion.smallUnit.plural} before you compare them.`,
    steps: [...steps, `The ${superlative} is ${formatMeasure(target)}.`],
  });
}
