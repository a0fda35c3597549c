import { applyZeroPlaceholderOmitted } from '../../../misconceptions/rules/placeValue.js';

/** Replaces each response with `mapResponse(response)`, and keeps its misconception. */
export function mapResponses(distractors, mapResponse) {
  return distractors.map((distractor) => ({
    ...distractor,
    response: mapResponse(distractor.response),
  }));
}

/**
 * Applies the remaining steps of a solution to the wrong results of an earlier step. A result that
 * is not a positive integer is dropped, because a child would not enter it.
 */
export function propagateErrors(distractors, finishSolution) {
  return mapResponses(distractors, finishSolution).filter(
    ({ response }) => Number.isInteger(response) && response > 0,
  );
}

/**
 * Retags the distractor of `fields` that equals the answer without its interior zeros. 340 for
 * 3 kg 40 g also follows from a factor of 100, but the omitted zero is the likelier cause.
 */
export function retagOmittedZero(fields) {
  const omittedZero = applyZeroPlaceholderOmitted(fields.answer);
  const distractors = fields.distractors.map((distractor) =>
    distractor.response === omittedZero.response ? omittedZero : distractor,
  );
  return { ...fields, distractors };
}
