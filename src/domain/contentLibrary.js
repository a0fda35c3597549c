import { groupBy } from './collections.js';

/** A question id is `<chapterId>.<questionTemplateId>.<index>`. */
export function getQuestionChapterId(questionId) {
  return questionId.split('.')[0];
}

/**
 * Looks up bundled content. Only the catalog is read up front; the rest loads on first use.
 * A lookup returns `undefined` for an id that has left the bank.
 * @param {object} source
 * @param {{ themes: Array, chapters: Array }} source.catalog
 * @param {(chapterId: string) => object} source.loadChapter
 * @param {() => Array} source.loadMisconceptions
 * @param {() => Array<{ code, domain, summary }>} source.loadStandards
 */
export function createContentLibrary({ catalog, loadChapter, loadMisconceptions, loadStandards }) {
  const themesById = new Map(catalog.themes.map((theme) => [theme.id, theme]));
  const chaptersById = new Map(catalog.chapters.map((chapter) => [chapter.id, chapter]));
  const chaptersByThemeId = groupBy(catalog.chapters, (chapter) => chapter.themeId);
  const chapterContentById = new Map();
  const questionsById = new Map();
  let misconceptionsById = null;

  function getChapterContent(chapterId) {
    if (chaptersById.has(chapterId) && !chapterContentById.has(chapterId)) {
      const chapterContent = loadChapter(chapterId);
      chapterContentById.set(chapterId, chapterContent);
      chapterContent.questions.forEach((question) => questionsById.set(question.id, question));
    }
    return chapterContentById.get(chapterId);
  }

  function getQuestion(questionId) {
    if (!questionsById.has(questionId)) getChapterContent(getQuestionChapterId(questionId));
    return questionsById.get(questionId);
  }

  function getMisconception(misconceptionId) {
    misconceptionsById ??= new Map(loadMisconceptions().map((entry) => [entry.id, entry]));
    return misconceptionsById.get(misconceptionId);
  }

  /** Returns the Set of direct and indirect prerequisites, nearest first. */
  function getPrerequisiteIds(chapterId) {
    const prerequisiteIds = new Set(chaptersById.get(chapterId)?.prerequisiteIds);
    // Iterating a Set also visits the ids added during the iteration.
    for (const prerequisiteId of prerequisiteIds) {
      chaptersById.get(prerequisiteId)?.prerequisiteIds.forEach((id) => prerequisiteIds.add(id));
    }
    return prerequisiteIds;
  }

  return {
    themes: catalog.themes,
    chapters: catalog.chapters,
    getTheme: (themeId) => themesById.get(themeId),
    getChapter: (chapterId) => chaptersById.get(chapterId),
    getThemeChapters: (themeId) => chaptersByThemeId.get(themeId) ?? [],
    getChapterContent,
    getQuestion,
    getMisconception,
    getStandards: loadStandards,
    getPrerequisiteIds,
  };
}
