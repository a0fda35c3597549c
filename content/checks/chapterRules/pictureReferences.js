import { collectImageIds } from '../questions.js';
import { createChapterRule } from '../rule.js';

export default createChapterRule('picture-references', (chapter, { pictures }) =>
  collectImageIds(chapter)
    .filter((imageId) => !pictures.some((picture) => picture.id === imageId))
    .map((imageId) => `imageId "${imageId}" matches no picture`),
);
