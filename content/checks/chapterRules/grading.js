import { gradeAnswer } from '../../../src/domain/grading.js';
import { getDistractors } from '../questions.js';
import { createQuestionRule, findDuplicates } from '../rule.js';

function findDistractorFault(question, { response, misconceptionId }) {
  const grade = gradeAnswer(question, response);
  const subject = `distractor "${response}" of ${misconceptionId}`;
  if (grade.verdict !== 'incorrect') {
    return `${subject} is graded ${grade.verdict}; draw other numbers or omit it`;
  }
  return (
    grade.misconceptionId !== misconceptionId &&
    `${subject} is diagnosed as ${grade.misconceptionId}; draw numbers whose distractors differ`
  );
}

export default createQuestionRule('grading', (question) => {
  const { answer, answerForm, misconceptionResponses } = question;
  const { verdict } = gradeAnswer(question, answer);
  return [
    verdict !== 'correct' &&
      `answer "${answer}" is graded ${verdict} with answerForm "${answerForm}"`,
    ...misconceptionResponses.map((entry) => findDistractorFault(question, entry)),
    ...findDuplicates(getDistractors(question)).map(
      (response) => `distractor "${response}" is listed twice`,
    ),
  ];
});
