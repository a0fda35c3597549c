import { createTextRule } from '../rule.js';
import { removeBoldMarkup, splitWords } from '../texts.js';

const MAX_WORD_COUNT = 25;

// Numbers are not counted, because a data list or a long sum is not hard to read.
function countWords(sentence) {
  return splitWords(sentence).filter((word) => !/\d/.test(word)).length;
}

export default createTextRule('sentence-length', ({ field, text }) => {
  if (field === 'altText') return [];
  return removeBoldMarkup(text)
    .split(/(?<=[.!?][”)]?) |\n/)
    .filter((sentence) => countWords(sentence) > MAX_WORD_COUNT)
    .map((sentence) => `split "${sentence}" into sentences of at most ${MAX_WORD_COUNT} words`);
});
