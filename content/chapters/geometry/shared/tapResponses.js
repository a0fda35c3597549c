import { getLetter } from '../../../figures/parts/panels.js';

/** Shuffles `candidates`, whose first item is correct. Its index rotates per question. */
export function shuffleCandidates(random, candidates) {
  const [correctCandidate, ...wrongCandidates] = candidates;
  const answerIndex = random.pickInRotation([...candidates.keys()]);
  return random.shuffleItems(wrongCandidates).toSpliced(answerIndex, 0, correctCandidate);
}

/**
 * Returns the `answer` and `distractors` of a figure whose regions are lettered in list order.
 * @param {Array<{ misconceptionId?: string | false }>} candidates
 * @param {(candidate) => boolean} isCorrect Must hold for exactly one of `candidates`.
 */
export function getTapResponses(candidates, isCorrect) {
  const correctCount = candidates.filter(isCorrect).length;
  if (correctCount !== 1) {
    throw new RangeError(`isCorrect must hold for 1 candidate, but holds for ${correctCount}`);
  }
  const answer = getLetter(candidates.findIndex(isCorrect));
  const distractors = candidates
    .map(({ misconceptionId }, index) => ({ response: getLetter(index), misconceptionId }))
    .filter(({ response, misconceptionId }) => misconceptionId && response !== answer);
  return { answer, distractors };
}
