import { createRange, pickChildren } from '../../../authoring/index.js';

const COLLECTIBLES = ['stickers', 'marbles', 'shells', 'stamps', 'beads', 'cards', 'acorns'];
const SMALLER_AMOUNTS = [7, 12, 6, 9, 5, 11, 8, 10];
const FALLBACK_AMOUNT = 4;

/** Returns the names of the children with the larger and the smaller amount, and a plural noun. */
export function pickCollectors(random) {
  const [largerName, smallerName] = pickChildren(random, 2).map((child) => child.name);
  return { largerName, smallerName, items: random.pickInRotation(COLLECTIBLES) };
}

/** Draws `larger = multiplier × smaller` with two different factors of at most 12. */
export function drawComparisonFact(random, maxMultiplier = 9) {
  const multiplier = random.pickInRotation(createRange(maxMultiplier + 1).slice(3));
  const amount = random.pickInRotation(SMALLER_AMOUNTS);
  const smaller = amount === multiplier ? FALLBACK_AMOUNT : amount;
  return { multiplier, smaller, larger: multiplier * smaller };
}

/** Gives "Ana has 3 times as many shells as Ben." */
export function formatComparisonSentence({ largerName, smallerName, items }, multiplier) {
  return `${largerName} has ${multiplier} times as many ${items} as ${smallerName}.`;
}

/** States one amount of `fact` and the comparison. `unknownRole` is 'smaller' or 'larger'. */
export function createComparisonStory(collectors, fact, unknownRole) {
  const larger = { name: collectors.largerName, amount: fact.larger };
  const smaller = { name: collectors.smallerName, amount: fact.smaller };
  const [known, unknown] = unknownRole === 'larger' ? [smaller, larger] : [larger, smaller];
  const comparison = formatComparisonSentence(collectors, fact.multiplier);
  return {
    known,
    unknown,
    text: `${comparison} ${known.name} has ${known.amount} ${collectors.items}.`,
  };
}

/** Returns the four choices that combine "times" or "more" with either order of the amounts. */
export function createComparisonChoices({ larger, smaller, formatTimes, formatMore }) {
  return {
    answer: formatTimes(larger, smaller),
    distractors: [
      { response: formatMore(larger, smaller), misconceptionId: 'additive-comparison-substituted' },
      { response: formatTimes(smaller, larger), misconceptionId: 'comparison-roles-reversed' },
    ],
    wrongChoices: [formatMore(smaller, larger)],
  };
}
