import { createBankRule, findDuplicates } from '../rule.js';

export default createBankRule('illustrations', ({ chapters, pictures }) => {
  const illustrationCount = pictures.filter((picture) => picture.type === 'illustration').length;
  const openingImageIds = chapters.map((chapter) => chapter.lessonBlocks[0].imageId);
  return [
    illustrationCount !== chapters.length &&
      `expected ${chapters.length} illustrations, one for each chapter, found ${illustrationCount}`,
    ...findDuplicates(openingImageIds).map((id) => `several lessons open with picture "${id}"`),
  ];
});
