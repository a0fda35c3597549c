import { sortBy, sumBy } from './collections.js';
import { isChapterPlayable } from './entitlements.js';
import { getQuizStars } from './quizStars.js';

const NEEDS_PRACTICE_COUNT = 5;

/** Rounds a share from 0 to 1. Any progress shows as at least 1, and only the whole as 100. */
export function getPercentage(share) {
  if (share === 0 || share === 1) return share * 100;
  // toFixed removes the binary residue that would round 57.5 (0.575 × 100) down.
  return Math.min(99, Math.max(1, Math.round(Number((share * 100).toFixed(6)))));
}

/** Returns the mean mastery of `chapters`, locked and unplayed ones included, as a percentage. */
export function getMasteryPercentage(player, chapters) {
  const masterySum = sumBy(chapters, ({ id }) => player.chapterSummaries[id]?.mastery ?? 0);
  return masterySum === 0 ? 0 : getPercentage(masterySum / chapters.length);
}

export function getChapterStars(player, chapterId) {
  return getQuizStars(player.chapterSummaries[chapterId]?.bestScore ?? 0);
}

export function getStarTotal(player, chapters) {
  return sumBy(chapters, (chapter) => getChapterStars(player, chapter.id));
}

/** Lists the played chapters with the lowest mastery, filled up with unplayed playable ones. */
export function getNeedsPracticeChapters(player, chapters, entitlements) {
  const getSummary = (chapter) => player.chapterSummaries[chapter.id];
  const unmasteredChapters = chapters.filter((chapter) => getSummary(chapter)?.mastery < 1);
  const unplayedChapters = chapters.filter(
    (chapter) => !getSummary(chapter) && isChapterPlayable(chapter, entitlements),
  );
  return [
    ...sortBy(unmasteredChapters, (chapter) => getSummary(chapter).mastery),
    ...unplayedChapters,
  ].slice(0, NEEDS_PRACTICE_COUNT);
}

/** Returns the ISO timestamp of the latest practice, review or check-up, or null without one. */
export function getLastPlayed(player) {
  const timestamps = [
    ...Object.values(player.chapterSummaries).map((summary) => summary.lastPlayed),
    ...player.diagnosticResults.map((result) => result.finishedAt),
  ];
  return timestamps.sort().at(-1) ?? null;
}
