import { sortBy } from '../../src/domain/collections.js';
import { mapResponses } from './distractors.js';
import { CHOICE_COUNT } from './questions.js';

const ANSWER_INDEXES = [2, 0, 3, 1];

/** Gives "A" for index 0. Letters name tap targets that have no name of their own. */
export function getLetter(index) {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

export function getOptionLetter(options, option) {
  return getLetter(options.indexOf(option));
}

/** Returns the letters of the `options` for which `isMatch` holds. */
export function getMatchingLetters(options, isMatch) {
  return options.flatMap((option, index) => (isMatch(option) ? [getLetter(index)] : []));
}

/** Returns the name that a child sees for a tap region, such as "Column B". */
export function getRegionLabel(figure, regionId) {
  return figure.regions.find(({ id }) => id === String(regionId)).label;
}

/** Returns `{ answer, distractors }` as letters. A distractor that is not an option is dropped. */
export function assignLetters(options, { answer, distractors = [] }) {
  const shownDistractors = distractors.filter(({ response }) => options.includes(response));
  return {
    answer: getOptionLetter(options, answer),
    distractors: mapResponses(shownDistractors, (option) => getOptionLetter(options, option)),
  };
}

/**
 * Like `assignLetters`, for `candidates` that carry their own `misconceptionId`.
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

/** Shuffles `candidates`, whose first item is correct and takes `answerIndexes` in rotation. */
export function shuffleCandidates(random, candidates, answerIndexes = [...candidates.keys()]) {
  const [correctCandidate, ...wrongCandidates] = candidates;
  const answerIndex = random.pickInRotation(answerIndexes);
  return random.shuffleItems(wrongCandidates).toSpliced(answerIndex, 0, correctCandidate);
}

/** Returns the shuffled `options` of a lettered figure, and `answer` and `distractors` as letters. */
export function shuffleOptions(random, { answer, distractors = [], wrongOptions }) {
  const otherOptions = new Set([...distractors.map(({ response }) => response), ...wrongOptions]);
  const options = shuffleCandidates(random, [answer, ...otherOptions], ANSWER_INDEXES);
  return { options, ...assignLetters(options, { answer, distractors }) };
}

/**
 * Adds `spareValues`, in order, to `requiredValues` until there are four, and sorts them. A value
 * closer than `minGap` to another is skipped, because their tap regions would overlap.
 */
export function addSpacedCandidates(requiredValues, spareValues, minGap) {
  const candidates = [...requiredValues];
  for (const value of spareValues) {
    const isSpaced = candidates.every((candidate) => Math.abs(candidate - value) >= minGap);
    if (isSpaced && candidates.length < CHOICE_COUNT) candidates.push(value);
  }
  return sortBy(candidates, Number);
}
