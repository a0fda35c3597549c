// A knowledge state is the ids of the chapters that a learner knows in one theme.

/** Includes the prerequisites that are reached only through another theme. */
export function knowsThemePrerequisites(knownChapterIds, chapter, library) {
  return [...library.getPrerequisiteIds(chapter.id)]
    .filter((id) => library.getChapter(id).themeId === chapter.themeId)
    .every((id) => knownChapterIds.includes(id));
}

/** Lists every knowledge state that is closed under prerequisites, except the whole theme. */
export function listKnowledgeStates(themeId, library) {
  const chapters = library.getThemeChapters(themeId);
  const states = [[]];
  // Teaching order is a topological order, so a chapter's prerequisites are already decided.
  for (const chapter of chapters) {
    const readyStates = states.filter((state) => knowsThemePrerequisites(state, chapter, library));
    states.push(...readyStates.map((state) => [...state, chapter.id]));
  }
  return states.filter((state) => state.length < chapters.length);
}
