import { gradeAnswer } from '../../../src/domain/grading.js';
import { findNumbers } from '../math/numbers.js';
import { createQuestionRule } from '../rule.js';
import { removeBoldMarkup } from '../texts.js';

const RENAMING_PATTERN =
  /rename|rewrite|simpl|lowest terms|equivalent|equal to|another name|possible parts|mixed number|\d as (a|an|one) /i;

export default createQuestionRule('fraction-renaming', (question) => {
  const prompt = removeBoldMarkup(question.prompt);
  if (question.kind !== 'fraction' || !RENAMING_PATTERN.test(prompt)) return [];
  const fractions = [...new Set(findNumbers(prompt))].filter((number) => number.includes('/'));
  // With several fractions, the prompt is a calculation whose result may equal an operand.
  return [
    fractions.length === 1 &&
      gradeAnswer(question, fractions[0]).verdict === 'correct' &&
      `typing the prompt's ${fractions[0]} is graded correct; set answerForm, ask for one missing term or draw other numbers`,
  ];
});
