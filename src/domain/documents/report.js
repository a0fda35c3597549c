import { groupBy, sortBy, sumBy } from '../collections.js';
import { getActiveNeedChapterIds, getNeeds } from '../needs.js';
import {
  getLastPlayed,
  getMasteryPercentage,
  getNeedsPracticeChapters,
  getStarTotal,
} from '../progress.js';
import { hasEnoughEvidence } from '../weakChapters.js';

/** An even count keeps each child on a sheet of their own when a class is printed two-sided. */
export const REPORT_PAGE_COUNT = 2;

const MAX_LISTED_CHAPTER_COUNT = 3;
const MIN_STRENGTH_TRIED_COUNT = 10;
const MIN_STRENGTH_ACCURACY = 0.8;

function getTotals(player, chapters) {
  const summaries = chapters.flatMap(({ id }) => player.chapterSummaries[id] ?? []);
  return {
    percentage: getMasteryPercentage(player, chapters),
    chapterCount: chapters.length,
    startedCount: summaries.length,
    quizCount: sumBy(summaries, (summary) => summary.quizCount),
    triedCount: sumBy(summaries, (summary) => summary.triedCount),
    correctCount: sumBy(summaries, (summary) => summary.correctCount),
  };
}

/** A chapter in which an active need was seen is no strength, whatever its accuracy. */
function getStrongChapters(player, library) {
  const needChapterIds = getActiveNeedChapterIds(player, library);
  const isStrong = ({ id }) => {
    const summary = player.chapterSummaries[id];
    return (
      summary?.triedCount >= MIN_STRENGTH_TRIED_COUNT &&
      summary.correctCount / summary.triedCount >= MIN_STRENGTH_ACCURACY &&
      !needChapterIds.includes(id)
    );
  };
  return sortBy(
    library.chapters.filter(isStrong),
    ({ id }) => -player.chapterSummaries[id].mastery,
  );
}

/** Lists the standards that a chapter teaches, each with its `chapters`. */
export function getTaughtStandards(library) {
  const chaptersByCode = groupBy(library.chapters, (chapter) => chapter.standardCode);
  return library
    .getStandards()
    .filter(({ code }) => chaptersByCode.has(code))
    .map((standard) => ({ ...standard, chapters: chaptersByCode.get(standard.code) }));
}

/**
 * Collects one player's figures for the printed report, its preview and the gradebook.
 * Each theme, standard and chapter has `totals`. Needs are latest first, with their texts.
 */
export function createReport(player, { library, entitlements }) {
  const addTotals = (subject, chapters) => ({ ...subject, totals: getTotals(player, chapters) });
  const listChapters = (chapters) =>
    chapters.slice(0, MAX_LISTED_CHAPTER_COUNT).map((chapter) => addTotals(chapter, [chapter]));
  const listNeeds = (status) =>
    getNeeds(player, status, library).map((need) => ({
      ...need,
      ...library.getMisconception(need.misconceptionId),
    }));
  const strongChapters = getStrongChapters(player, library);
  const otherChapters = library.chapters.filter((chapter) => !strongChapters.includes(chapter));

  return {
    player,
    totals: getTotals(player, library.chapters),
    starCount: getStarTotal(player, library.chapters),
    lastPlayed: getLastPlayed(player),
    themes: library.themes.map((theme) => addTotals(theme, library.getThemeChapters(theme.id))),
    standards: getTaughtStandards(library).map((standard) =>
      addTotals(standard, standard.chapters),
    ),
    strongChapters: listChapters(strongChapters),
    practiceChapters: listChapters(getNeedsPracticeChapters(player, otherChapters, entitlements)),
    activeNeeds: listNeeds('active'),
    resolvedNeeds: listNeeds('resolved'),
  };
}

export function describeAccuracy({ correctCount, triedCount }) {
  return triedCount === 0 ? 'Not started' : `${correctCount} of ${triedCount} right`;
}

export const NO_STRENGTHS_TEXT =
  'A chapter is listed here once at least 8 in 10 answers are right.';

export function describeNoNeeds(player) {
  return hasEnoughEvidence(player)
    ? 'Recent answers show no repeated mistake.'
    : 'There are not enough answers yet. A repeated mistake shows after about two quizzes.';
}
