import { haveDaysElapsed } from './calendarDays.js';
import { sortBy } from './collections.js';

const REVIEW_INTERVAL_DAYS = [1, 3, 7, 21];
export const MAX_REVIEW_STAGE = REVIEW_INTERVAL_DAYS.length - 1;

function isReviewDue(schedule, now) {
  return haveDaysElapsed(REVIEW_INTERVAL_DAYS[schedule.stage], schedule.startedAt, now);
}

function applyQuizRecord(schedule, { score, questionCount, finishedAt }) {
  if (schedule === null || score < questionCount) return { stage: 0, startedAt: finishedAt };
  if (!isReviewDue(schedule, finishedAt)) return schedule;
  return { stage: Math.min(schedule.stage + 1, MAX_REVIEW_STAGE), startedAt: finishedAt };
}

/**
 * A miss returns a chapter to the first interval. A quiz without a miss, taken when the chapter is
 * due, moves it to the next.
 * @param {Array} quizRecords One chapter's records, oldest first.
 * @returns {{ stage: number, startedAt: string } | null} Null before the first finished quiz.
 */
export function getReviewSchedule(quizRecords) {
  return quizRecords.reduce(applyQuizRecord, null);
}

/** Returns those of `chapters` that are due, the longest unseen first. */
export function getDueChapters(player, chapters, now) {
  const getSchedule = (chapter) => player.chapterSummaries[chapter.id]?.reviewSchedule;
  const dueChapters = chapters.filter(
    (chapter) => getSchedule(chapter) && isReviewDue(getSchedule(chapter), now),
  );
  return sortBy(dueChapters, (chapter) => getSchedule(chapter).startedAt);
}
