import { sortBy } from '../../../src/domain/collections.js';

const COMPARISON_RULES = [
  { misconceptionId: 'larger-denominator-is-larger', getRank: ({ denominator }) => denominator },
  { misconceptionId: 'numerator-only-comparison', getRank: ({ numerator }) => numerator },
  {
    misconceptionId: 'term-difference-comparison',
    getRank: ({ numerator, denominator }) => numerator - denominator,
  },
];

const getValue = ({ numerator, denominator }) => numerator / denominator;

/**
 * Keeps a rule only when it allows exactly one candidate, which is wrong and which no other rule
 * allows. Any other response would not identify the misconception.
 */
function findDistinctiveResponses(candidates, isAllowed) {
  const rankings = [getValue, ...COMPARISON_RULES.map(({ getRank }) => getRank)];
  const countRankings = (candidate) =>
    rankings.filter((getRank) => isAllowed(candidate, getRank)).length;
  return COMPARISON_RULES.flatMap(({ misconceptionId, getRank }) => {
    const [response, ...tiedResponses] = candidates.filter((candidate) =>
      isAllowed(candidate, getRank),
    );
    const isDistinctive = tiedResponses.length === 0 && countRankings(response) === 1;
    return isDistinctive ? [{ response, misconceptionId }] : [];
  });
}

function listPermutations(items) {
  if (items.length === 0) return [[]];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((permutation) => [item, ...permutation]),
  );
}

/** Returns a distractor for each rule that takes a different one of `fractions` as the greatest. */
export function applyGreatestFractionRules(fractions) {
  return findDistinctiveResponses(fractions, (candidate, getRank) =>
    fractions.every((fraction) => getRank(candidate) >= getRank(fraction)),
  );
}

/** Returns a distractor for each rule that gives its own least-to-greatest order of `fractions`. */
export function applyFractionOrderRules(fractions) {
  return findDistinctiveResponses(listPermutations(fractions), (order, getRank) =>
    sortBy(order, getRank).every((fraction, index) => fraction === order[index]),
  );
}
