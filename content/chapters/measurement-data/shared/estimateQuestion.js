import { createChoiceQuestion } from '../../../authoring/index.js';

/**
 * Asks for the sensible size of a familiar object.
 * @param {object} estimate The `answer`, `wrongChoices` and `clue` of the question, and:
 * @param {string} estimate.subject Such as "the mass of an apple".
 * @param {string} estimate.benchmark A step that shows how large the unit is.
 * @param {string} estimate.comparison A step that compares the object with the benchmark.
 */
export function createEstimateQuestion({ subject, benchmark, comparison, ...fields }) {
  return createChoiceQuestion({
    ...fields,
    prompt: `Which is the best estimate for ${subject}?`,
    steps: [benchmark, comparison, `The best estimate is ${fields.answer}.`],
  });
}
