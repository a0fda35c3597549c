import { countCorrect, getMasteryAttempts, sortBySequence } from './attempts.js';
import { sumBy } from './collections.js';
import { getReviewSchedule } from './reviewSchedule.js';

function getMasteryCredit(attempt) {
  if (!attempt.correct) return 0;
  return attempt.clued ? 0.5 : 1;
}

/**
 * Computes the cached figures that the picker, Home and Progress read.
 * @param {Array} questions The chapter's questions. Attempts at any other question are ignored.
 * @returns {object | null} Null when the chapter has not been played.
 */
export function summarizeChapter(history, questions) {
  const masteryAttempts = getMasteryAttempts(history.attempts);
  const attempts = questions.flatMap((question) => masteryAttempts.get(question.id) ?? []);
  if (attempts.length === 0) return null;

  const practiceRecords = history.quizRecords.filter((record) => record.mode === 'practice');
  const latestAttempt = sortBySequence(attempts).at(-1);
  return {
    mastery: sumBy(attempts, getMasteryCredit) / questions.length,
    quizCount: practiceRecords.length,
    bestScore: Math.max(0, ...practiceRecords.map((record) => record.score)),
    triedCount: attempts.length,
    correctCount: countCorrect(attempts),
    lastPlayed: latestAttempt.answeredAt,
    sequenceNumber: latestAttempt.sequenceNumber,
    reviewSchedule: getReviewSchedule(history.quizRecords),
  };
}

/** Returns `player` with a fresh summary for each chapter in `historiesByChapterId`. */
export function refreshChapterSummaries(player, historiesByChapterId, library) {
  const chapterSummaries = { ...player.chapterSummaries };
  for (const [chapterId, history] of Object.entries(historiesByChapterId)) {
    const summary = summarizeChapter(
      history,
      library.getChapterContent(chapterId)?.questions ?? [],
    );
    if (summary === null) continue;
    // The cached score is higher only if the history was damaged, and earned stars outlive that.
    const bestScore = Math.max(summary.bestScore, chapterSummaries[chapterId]?.bestScore ?? 0);
    chapterSummaries[chapterId] = { ...summary, bestScore };
  }
  return { ...player, chapterSummaries };
}
