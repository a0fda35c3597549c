import { unionById } from '../../src/domain/collections.js';
import { createFigureBlock } from '../authoring/lessonBlocks.js';
import { expandTemplate } from './expandTemplate.js';
import { createPicture } from './pictures.js';

const FREE_CHAPTERS_PER_THEME = 2;

function getImageId(picture) {
  return picture && createPicture(picture).id;
}

function createLessonBlock({ picture, ...block }) {
  return { ...block, imageId: getImageId(picture) };
}

function createQuestion({ picture, explanationPicture, ...question }) {
  return {
    ...question,
    imageId: getImageId(picture),
    explanationImageId: getImageId(explanationPicture),
  };
}

/**
 * Turns a chapter's source into its generated JSON value and its pictures.
 * @param {object} source
 * @param {object} source.definition The chapter's entry in the curriculum.
 * @param {object | null} source.illustration The drawn scene that opens the lesson.
 */
export function assembleChapter({ definition, lesson, templates, illustration }) {
  const { id, themeId, order, title, standardCode } = definition;
  const openingBlock = illustration && createFigureBlock({ picture: illustration, caption: '' });
  const blocks = [openingBlock, ...lesson.blocks].filter(Boolean);
  const drafts = templates.flatMap((template) => expandTemplate(id, template));
  const drawings = [...blocks, ...drafts].flatMap((item) => [
    item.picture,
    item.explanationPicture,
  ]);
  const chapter = {
    id,
    themeId,
    order,
    title,
    free: order <= FREE_CHAPTERS_PER_THEME,
    standardCode,
    lessonBlocks: blocks.map(createLessonBlock),
    summary: lesson.summary.join('\n'),
    questions: drafts.map(createQuestion),
  };
  return { chapter, pictures: unionById([], drawings.filter(Boolean).map(createPicture)) };
}
