import { chapters } from '../curriculum/chapters.js';

export function getChapterDefinition(chapterId) {
  const definition = chapters.find((chapter) => chapter.id === chapterId);
  if (!definition) throw new RangeError(`chapterId "${chapterId}" is not in the curriculum`);
  return definition;
}

/** Imports one chapter only, so that an error in another chapter cannot affect it. */
export async function loadChapterSource(chapterId) {
  const definition = getChapterDefinition(chapterId);
  const directory = `../chapters/${definition.themeId}/${chapterId}`;
  const { default: lesson } = await import(`${directory}/lesson.js`);
  const { default: templates } = await import(`${directory}/templates.js`);
  return { definition, lesson, templates };
}

export async function loadIllustration(chapterId) {
  const { themeId } = getChapterDefinition(chapterId);
  const { default: drawScene } = await import(`../illustrations/scenes/${themeId}/${chapterId}.js`);
  return drawScene();
}
