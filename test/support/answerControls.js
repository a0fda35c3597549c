import { splitResponseFields } from '../../src/domain/answerEntry.js';
import { isTypedQuestion } from '../../src/domain/grading.js';
import { formatResponse } from '../../src/domain/quiz/quizText.js';
import { getSpokenText } from '../../src/domain/spokenText.js';

const FIELD_NAMES = {
  whole: /^Whole number:/,
  numerator: /^Top number:/,
  denominator: /^Bottom number:/,
};

/** Returns the `{ role, name }` of each control to press, in order, to enter `response`. */
export function getAnswerControls(question, response) {
  if (!isTypedQuestion(question)) {
    return [{ role: 'radio', name: getSpokenText(formatResponse(question, response)) }];
  }
  return Object.entries(splitResponseFields(question.kind, response))
    .filter(([, text]) => text !== '')
    .flatMap(([field, text]) => [FIELD_NAMES[field] ?? [], [...text]].flat())
    .map((name) => ({ role: 'button', name: name === '.' ? 'Decimal point' : name }));
}
