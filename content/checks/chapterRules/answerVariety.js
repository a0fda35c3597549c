import { getAnswerText } from '../questions.js';
import { createTemplateRule } from '../rule.js';

const MIN_SAMPLE_SIZE = 3;

function isConstant(values) {
  return values.length >= MIN_SAMPLE_SIZE && new Set(values).size === 1;
}

function getAnswerPosition({ figure, answer }) {
  const { x, y } = figure.regions.find((region) => region.id === answer);
  return `${x},${y}`;
}

export default createTemplateRule('answer-variety', ({ questions }) => {
  const answers = questions.map(getAnswerText);
  if (isConstant(answers)) return [`every answer is "${answers[0]}"; vary it between questions`];
  const positions = questions.filter((question) => question.figure).map(getAnswerPosition);
  return [
    isConstant(positions) &&
      'the correct region is always in the same position; shuffle the regions',
  ];
});
