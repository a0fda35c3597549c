// A distractor is `{ response, misconceptionId }`.
import { parseNumber } from './responseValue.js';

/** Replaces the response with `convertResponse(response)`, and keeps the misconception. */
export function mapResponse(distractor, convertResponse) {
  return { ...distractor, response: convertResponse(distractor.response) };
}

export function mapResponses(distractors, convertResponse) {
  return distractors.map((distractor) => mapResponse(distractor, convertResponse));
}

/** Replaces a fraction response with its number of parts: "2 3/4" gives 11 for `denominator` 4. */
export function convertToPartCount(distractor, denominator) {
  return mapResponse(distractor, (response) => parseNumber(response).mul(denominator).valueOf());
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
