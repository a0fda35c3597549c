import { canEnterOnKeypad } from '../../src/domain/answerEntry.js';
import { groupBy } from '../../src/domain/collections.js';
import { gradeAnswer, isTypedQuestion } from '../../src/domain/grading.js';
import { CHOICE_COUNT } from '../authoring/questions.js';
import { getValueKey } from '../authoring/responseValue.js';

function canSubmitResponse(draft, response) {
  if (isTypedQuestion(draft) && !canEnterOnKeypad(draft.kind, response)) return false;
  return gradeAnswer(draft, response).verdict !== 'invalid';
}

/** Returns why the responses of `draft` require a redraw, or null when they are usable. */
export function findResponseConflict(draft) {
  const distractors = draft.misconceptionResponses.map(({ response }) => response);
  const responses = draft.choices ?? [draft.answer, ...distractors];

  const invalidResponse = responses.find((response) => !canSubmitResponse(draft, response));
  if (invalidResponse !== undefined) {
    return `"${invalidResponse}" is not a valid ${draft.kind} response`;
  }
  const equalResponses = [...groupBy(responses, getValueKey).values()].find(
    (group) => group.length > 1,
  );
  if (equalResponses) {
    const role = equalResponses[0] === draft.answer ? 'answer' : 'distractor';
    return `distractor "${equalResponses[1]}" equals ${role} "${equalResponses[0]}"`;
  }
  if (draft.choices && draft.choices.length !== CHOICE_COUNT) {
    return `choices.length must be ${CHOICE_COUNT}, received ${JSON.stringify(draft.choices)}`;
  }
  return null;
}
