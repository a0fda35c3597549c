import { createQuestionRule } from '../rule.js';

export default createQuestionRule('misconception-ids', (question, { misconceptions }) =>
  question.misconceptionResponses
    .filter(({ misconceptionId }) => !misconceptions.some(({ id }) => id === misconceptionId))
    .map(
      ({ misconceptionId }) =>
        `misconceptionId "${misconceptionId}" is not in content/misconceptions`,
    ),
);
