import { isTypedQuestion } from '../../../src/domain/grading.js';
import { splitLines } from '../../../src/domain/mathText.js';
import { containsValue } from '../math/numbers.js';
import { getAnswerText, getOptionTexts } from '../questions.js';
import { createQuestionRule } from '../rule.js';
import { splitWords } from '../texts.js';

const MIN_STEP_COUNT = 2;
// A longer option is a sentence, which an explanation may paraphrase.
const MAX_QUOTABLE_WORD_COUNT = 4;

function listWordStems(text) {
  return splitWords(text.toLowerCase()).map((word) => word.replace(/(?<=..)['’]?s$/, ''));
}

/** Tells whether `step` has a word or number that tells the correct option from another one. */
function containsOption(step, question) {
  const answerStems = listWordStems(getAnswerText(question));
  if (answerStems.length > MAX_QUOTABLE_WORD_COUNT) return true;
  const optionStems = getOptionTexts(question).map(listWordStems);
  const distinctiveStems = answerStems.filter(
    (stem) => !optionStems.every((stems) => stems.includes(stem)),
  );
  const stepStems = listWordStems(step);
  return distinctiveStems.length === 0 || distinctiveStems.some((stem) => stepStems.includes(stem));
}

function containsAnswer(step, question) {
  // The second reading finds an answer that is one term of a fraction, such as the 6 of 6/8.
  return [step, step.replaceAll('/', ' over ')].some((reading) =>
    isTypedQuestion(question)
      ? containsValue(reading, question.answer)
      : containsOption(reading, question),
  );
}

export default createQuestionRule('explanation-steps', (question) => {
  const steps = splitLines(question.explanation);
  if (steps.length < MIN_STEP_COUNT) {
    return [`explanation needs at least ${MIN_STEP_COUNT} lines, found ${steps.length}`];
  }
  return [
    !containsAnswer(steps.at(-1), question) &&
      `the last explanation line "${steps.at(-1)}" must state the answer "${getAnswerText(question)}"`,
  ];
});
