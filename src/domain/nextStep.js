import { getAssignmentStatus, getUnfinishedAssignments } from './assignments.js';
import { sortBySequence } from './attempts.js';
import { getPlayableChapters } from './entitlements.js';
import { isQuizResumable } from './quiz/quizQueries.js';
import { getDueChapters } from './reviewSchedule.js';

/** True until the player practices the chapter that a check-up result points to. */
export function isStartChapterWaiting(player, { startChapterId, sequenceNumber }) {
  const summary = player.chapterSummaries[startChapterId];
  return !summary || summary.sequenceNumber < sequenceNumber;
}

/**
 * Chooses the one next step that Home offers.
 * @returns {{ type: 'resume' | 'assignment' | 'review' | 'startHere' | 'lastChapter' | 'firstChapter', chapterId: string | null, openCount?: number }}
 */
export function getNextStep(player, { library, entitlements, now }) {
  const chapters = getPlayableChapters(library.chapters, entitlements);
  const isPlayable = (chapterId) => chapters.some((chapter) => chapter.id === chapterId);

  if (isQuizResumable(player.quiz, { library, entitlements })) {
    return { type: 'resume', chapterId: player.quiz.chapterId };
  }
  const assignments = getUnfinishedAssignments(player).filter(
    (candidate) => getAssignmentStatus(candidate) === 'open' && isPlayable(candidate.chapterId),
  );
  if (assignments.length > 0) {
    return {
      type: 'assignment',
      chapterId: assignments[0].chapterId,
      openCount: assignments.length,
    };
  }

  if (getDueChapters(player, chapters, now).length > 0) return { type: 'review', chapterId: null };

  const diagnosticResult = sortBySequence(player.diagnosticResults).findLast(
    (result) => isPlayable(result.startChapterId) && isStartChapterWaiting(player, result),
  );
  if (diagnosticResult) return { type: 'startHere', chapterId: diagnosticResult.startChapterId };

  if (isPlayable(player.lastChapterId)) {
    return { type: 'lastChapter', chapterId: player.lastChapterId };
  }
  return { type: 'firstChapter', chapterId: chapters[0].id };
}
