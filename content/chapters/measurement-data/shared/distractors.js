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
