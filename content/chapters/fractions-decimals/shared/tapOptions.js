import { createRange, sortBy } from '../../../authoring/index.js';
import { getLetter } from '../../../figures/parts/panels.js';

// Tap figures name their regions by letter. These functions take the answer and each distractor as
// the item that a region shows, and return them as region ids.

const ANSWER_INDEXES = [2, 0, 3, 1];
const CANDIDATE_COUNT = 4;
// A 44 pt region covers this share of the 244 pt axis of a number line.
const MIN_CANDIDATE_GAP_RATIO = 44 / 244;

/** Returns `{ answer, distractors }` as letters. A distractor that is not an option is dropped. */
export function assignLetters(options, { answer, distractors = [] }) {
  const getOptionLetter = (option) => getLetter(options.indexOf(option));
  return {
    answer: getOptionLetter(answer),
    distractors: distractors
      .filter(({ response }) => options.includes(response))
      .map((distractor) => ({ ...distractor, response: getOptionLetter(distractor.response) })),
  };
}

/** Returns `{ options, answer, distractors }`, with the answer at another index in each question. */
export function shuffleOptions(random, { answer, distractors = [], wrongOptions }) {
  const responses = distractors.map(({ response }) => response);
  const otherOptions = random.shuffleItems([...new Set([...responses, ...wrongOptions])]);
  const options = otherOptions.toSpliced(random.pickInRotation(ANSWER_INDEXES), 0, answer);
  return { options, ...assignLetters(options, { answer, distractors }) };
}

/**
 * Chooses 3 or 4 number line points whose regions do not overlap, and drops a distractor that does
 * not fit. `answer`, each response, `minNumerator` and `maxNumerator` count parts from 0.
 * @returns {{ candidateValues: number[], answer: string, distractors: object[] }}
 */
export function placeCandidatePoints(
  random,
  { denominator, minNumerator = 0, maxNumerator, answer, distractors },
) {
  const intervalCount = maxNumerator - minNumerator;
  const minGap = Math.ceil(intervalCount * MIN_CANDIDATE_GAP_RATIO);
  const ticks = createRange(intervalCount).map((index) => minNumerator + index + 1);
  const responses = distractors
    .map(({ response }) => response)
    .filter((tick) => ticks.includes(tick));
  const candidates = [answer];
  for (const tick of [...responses, ...random.shuffleItems(ticks)]) {
    const hasRoom = candidates.every((candidate) => Math.abs(candidate - tick) >= minGap);
    if (hasRoom && candidates.length < CANDIDATE_COUNT) candidates.push(tick);
  }
  const sortedCandidates = sortBy(candidates, (tick) => tick);
  return {
    candidateValues: sortedCandidates.map((tick) => tick / denominator),
    ...assignLetters(sortedCandidates, { answer, distractors }),
  };
}
