// The input components need React Native, so answerInputs.test.jsx checks them.
import { QUESTION_SCHEMAS } from '../content/checks/schemas.js';
import { GRADERS } from '../src/domain/grading.js';
import { getAllQuestions } from './support/progressBuilders.js';

it.each([
  { name: 'a schema', entriesByKind: QUESTION_SCHEMAS },
  { name: 'a grader', entriesByKind: GRADERS },
])('exactly the question kinds in the bank have $name', ({ entriesByKind }) => {
  const kinds = getAllQuestions().map((question) => question.kind);

  expect(new Set(Object.keys(entriesByKind))).toEqual(new Set(kinds));
});
