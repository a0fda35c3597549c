import { sumBy } from '../../../src/domain/collections.js';
import { createChapterRule } from '../rule.js';
import { splitWords } from '../texts.js';

const MIN_WORD_COUNT = 150;
const MAX_WORD_COUNT = 350;

export default createChapterRule('lesson-length', ({ lessonBlocks }) => {
  const wordCount = sumBy(lessonBlocks, (block) => splitWords(block.body).length);
  return [
    (wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT) &&
      `lesson must have ${MIN_WORD_COUNT} to ${MAX_WORD_COUNT} words and numbers, found ${wordCount}`,
  ];
});
