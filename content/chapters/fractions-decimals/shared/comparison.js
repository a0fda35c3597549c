import { createChoiceQuestion, mapResponses, sortBy } from '../../../authoring/index.js';
import { applyFractionOrderRules } from '../../../misconceptions/rules/fractionComparison.js';
import { ONE_HALF, PROPER_FRACTIONS } from './fraction.js';

export const BELOW_HALF_FRACTIONS = PROPER_FRACTIONS.filter(({ value }) => value < ONE_HALF.value);
export const ABOVE_HALF_FRACTIONS = PROPER_FRACTIONS.filter(({ value }) => value > ONE_HALF.value);

export function sortByValue(fractions) {
  return sortBy(fractions, ({ value }) => value);
}

/** Tells whether ordering by numerator alone disagrees with the order of `ascendingFractions`. */
export function hasMisleadingNumerators(ascendingFractions) {
  return ascendingFractions
    .slice(1)
    .some(({ numerator }, index) => numerator < ascendingFractions[index].numerator);
}

export function includesMisconceptions(distractors, misconceptionIds) {
  return misconceptionIds.every((id) =>
    distractors.some(({ misconceptionId }) => misconceptionId === id),
  );
}

/** Asks for the order of three `ascendingFractions`. `steps` gives the comparisons behind it. */
export function createOrderQuestion(random, { ascendingFractions, clue, steps }) {
  const [least, middle, greatest] = ascendingFractions;
  const formatOrder = (fractions) => fractions.join(', ');
  const wrongOrders = [
    [least, greatest, middle],
    [middle, least, greatest],
    [greatest, middle, least],
  ];
  return createChoiceQuestion({
    prompt: 'Which list is in order from **least** to **greatest**?',
    answer: formatOrder(ascendingFractions),
    distractors: mapResponses(applyFractionOrderRules(ascendingFractions), formatOrder),
    wrongChoices: random.shuffleItems(wrongOrders).map(formatOrder),
    clue,
    steps: [...steps, `From least to greatest, the order is ${formatOrder(ascendingFractions)}.`],
  });
}
