import { addSpacedCandidates, assignLetters, listIntegers } from '../../../authoring/index.js';

// A 44 pt region covers this share of the 244 pt axis of a number line.
const MIN_CANDIDATE_GAP_RATIO = 44 / 244;

/**
 * Chooses 3 or 4 number line points whose regions do not overlap, and drops a distractor that does
 * not fit. `answer`, each response, `minNumerator` and `maxNumerator` count parts from 0.
 * @returns {{ candidateValues: number[], answer: string, distractors: object[] }}
 */
export function pickCandidatePoints(
  random,
  { denominator, minNumerator = 0, maxNumerator, answer, distractors },
) {
  const intervalCount = maxNumerator - minNumerator;
  const minGap = Math.ceil(intervalCount * MIN_CANDIDATE_GAP_RATIO);
  const ticks = listIntegers(minNumerator + 1, maxNumerator);
  const responses = distractors
    .map(({ response }) => response)
    .filter((tick) => ticks.includes(tick));
  const candidates = addSpacedCandidates(
    [answer],
    [...responses, ...random.shuffleItems(ticks)],
    minGap,
  );
  return {
    candidateValues: candidates.map((tick) => tick / denominator),
    ...assignLetters(candidates, { answer, distractors }),
  };
}
