import { isTypedQuestion } from '../../../src/domain/grading.js';
import { containsValue } from '../math/numbers.js';
import { getAnswerText, getGivenText, getOptionTexts } from '../questions.js';
import { createTemplateRule } from '../rule.js';
import { splitWords } from '../texts.js';

function containsPhrase(text, phrase) {
  const [normalizedText, normalizedPhrase] = [text, phrase].map(
    (value) => ` ${splitWords(value).join(' ').toLowerCase()} `,
  );
  return normalizedText.includes(normalizedPhrase);
}

function doesClueStateAnswer(question, pictures) {
  const { clue, prompt } = question;
  const answer = getAnswerText(question);
  if (isTypedQuestion(question)) {
    return containsValue(clue, answer) && !containsValue(getGivenText(question, pictures), answer);
  }
  const namedOptions = getOptionTexts(question).filter((option) => containsPhrase(clue, option));
  return namedOptions.length === 1 && namedOptions[0] === answer && !containsPhrase(prompt, answer);
}

// A number in one clue can equal the answer by coincidence, as the 12 of "1 foot is 12 inches" can.
// A template that interpolates its answer does so in most of its questions.
export default createTemplateRule('clue-omits-answer', ({ questions }, { pictures }) => {
  const faultyQuestions = questions.filter((question) => doesClueStateAnswer(question, pictures));
  if (faultyQuestions.length <= questions.length / 2) return [];
  const [example] = faultyQuestions;
  return [
    `clue "${example.clue}" states the answer "${getAnswerText(example)}"; give only a first step`,
  ];
});
