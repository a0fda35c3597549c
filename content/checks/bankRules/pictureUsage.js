import { collectImageIds } from '../questions.js';
import { createBankRule } from '../rule.js';

export default createBankRule('picture-usage', ({ chapters, pictures }) => {
  const usedIds = new Set(chapters.flatMap(collectImageIds));
  return pictures
    .filter(({ id }) => !usedIds.has(id))
    .map(({ id }) => `no lesson or question shows picture "${id}"`);
});
