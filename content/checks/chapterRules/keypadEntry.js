import { canEnterOnKeypad } from '../../../src/domain/answerEntry.js';
import { isTypedQuestion } from '../../../src/domain/grading.js';
import { getDistractors } from '../questions.js';
import { createQuestionRule } from '../rule.js';

export default createQuestionRule('keypad-entry', (question) => {
  if (!isTypedQuestion(question)) return [];
  return [question.answer, ...getDistractors(question)]
    .filter((response) => !canEnterOnKeypad(question.kind, response))
    .map(
      (response) =>
        `"${response}" cannot be entered on the ${question.kind} keypad; use fewer digits and no other symbols`,
    );
});
