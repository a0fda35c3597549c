import { sumBy } from './collections.js';
import { getActiveNeedChapterIds } from './needs.js';

const MIN_TRIED_COUNT_PER_CHAPTER = 8;
const MIN_ADEQUATE_ACCURACY = 0.6;
const MIN_TRIED_COUNT_FOR_EVIDENCE = 20;

function hasLowAccuracy(summary) {
  return (
    summary?.triedCount >= MIN_TRIED_COUNT_PER_CHAPTER &&
    summary.correctCount / summary.triedCount < MIN_ADEQUATE_ACCURACY
  );
}

/** Below two quizzes' worth of questions, an empty list of needs says nothing about the child. */
export function hasEnoughEvidence(player) {
  const summaries = Object.values(player.chapterSummaries);
  return sumBy(summaries, (summary) => summary.triedCount) >= MIN_TRIED_COUNT_FOR_EVIDENCE;
}

/**
 * Lists the chapters with low accuracy that no active need explains.
 * @returns {Array<{ chapter, summary, weakPrerequisite }>} `weakPrerequisite` is the nearest
 *   prerequisite chapter with low accuracy, or undefined.
 */
export function getUnexplainedWeakChapters(player, library) {
  const summaries = player.chapterSummaries;
  const explainedChapterIds = getActiveNeedChapterIds(player, library);
  return library.chapters
    .filter(({ id }) => hasLowAccuracy(summaries[id]) && !explainedChapterIds.includes(id))
    .map((chapter) => {
      const prerequisiteIds = [...library.getPrerequisiteIds(chapter.id)];
      const weakPrerequisiteId = prerequisiteIds.find((id) => hasLowAccuracy(summaries[id]));
      const weakPrerequisite = library.getChapter(weakPrerequisiteId);
      return { chapter, summary: summaries[chapter.id], weakPrerequisite };
    });
}
