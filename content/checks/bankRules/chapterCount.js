import { createBankRule, findDuplicates } from '../rule.js';

const CHAPTER_COUNT = 58;

export default createBankRule('chapter-count', ({ chapters }) => [
  chapters.length !== CHAPTER_COUNT &&
    `expected ${CHAPTER_COUNT} chapters, found ${chapters.length}`,
  ...findDuplicates(chapters.map((chapter) => chapter.id)).map(
    (id) => `chapter id "${id}" is used twice`,
  ),
]);
