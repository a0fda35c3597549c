import { createTemplateRule } from '../rule.js';

const MIN_SAMPLE_SIZE = 3;
const MAX_LONGEST_SHARE = 0.75;
// An answer stands out when it exceeds every other choice by both margins.
const LENGTH_RATIO_MARGIN = 1.2;
const CHARACTER_COUNT_MARGIN = 6;

function isAnswerClearlyLongest({ choices, answer }) {
  const otherLength = Math.max(
    ...choices.filter((choice) => choice !== answer).map((choice) => choice.length),
  );
  return (
    answer.length >
    Math.max(otherLength * LENGTH_RATIO_MARGIN, otherLength + CHARACTER_COUNT_MARGIN)
  );
}

export default createTemplateRule('choice-length', (template) => {
  const questions = template.questions.filter((question) => question.kind === 'choice');
  const longestCount = questions.filter(isAnswerClearlyLongest).length;
  return [
    questions.length >= MIN_SAMPLE_SIZE &&
      longestCount / questions.length > MAX_LONGEST_SHARE &&
      `the answer is clearly the longest choice in ${longestCount} of ${questions.length} questions; shorten it or lengthen a wrong choice`,
  ];
});
