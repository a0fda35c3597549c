import { createChapterRule } from '../rule.js';

const MIN_PERCENT = 85;

export default createChapterRule('distractor-share', ({ questions }) => {
  const untaggedQuestions = questions.filter(
    (question) => question.misconceptionResponses.length === 0,
  );
  const taggedCount = questions.length - untaggedQuestions.length;
  const requiredCount = Math.ceil((questions.length * MIN_PERCENT) / 100);
  const templateIds = new Set(untaggedQuestions.map((question) => question.questionTemplateId));
  return [
    taggedCount < requiredCount &&
      `at least ${requiredCount} questions need a distractor, found ${taggedCount}; add some in ${[...templateIds].join(', ')}`,
  ];
});
