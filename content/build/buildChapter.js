import { assembleChapter } from './assembleChapter.js';
import { loadChapterSource, loadIllustration } from './chapterSource.js';

/**
 * Builds one chapter in memory.
 * @returns {Promise<{ chapter: object, pictures: Array<{ id, type, width, height, altText, svg }> }>}
 */
export async function buildChapter(chapterId) {
  const source = await loadChapterSource(chapterId);
  return assembleChapter({ ...source, illustration: await loadIllustration(chapterId) });
}
