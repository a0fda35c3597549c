// A chapter history is one player's `{ attempts, quizRecords }` in one chapter, each oldest first.
import { countAnswered, countCorrect, getMasteryAttempts, keepLatestBy } from './attempts.js';
import { groupBy } from './collections.js';
import { getQuestionChapterId } from './contentLibrary.js';

const RETAINED_ATTEMPTS_PER_QUESTION = 3;

export const EMPTY_HISTORY = { attempts: [], quizRecords: [] };

// A second chance rewrites its attempt under a higher sequence number, so the later copy wins.
function upsertById(records, addedRecords) {
  return keepLatestBy([...records, ...addedRecords], (record) => record.id);
}

function pruneAttempts(attempts) {
  const attemptGroups = groupBy(attempts, (attempt) => attempt.questionId).values();
  const retainedAttempts = new Set([
    ...[...attemptGroups].flatMap((group) => group.slice(-RETAINED_ATTEMPTS_PER_QUESTION)),
    ...getMasteryAttempts(attempts).values(),
  ]);
  return attempts.filter((attempt) => retainedAttempts.has(attempt));
}

/** Unites two histories by id. The result depends on neither order nor repetition. */
export function mergeHistories(history, addedHistory) {
  return {
    attempts: pruneAttempts(upsertById(history.attempts, addedHistory.attempts)),
    quizRecords: upsertById(history.quizRecords, addedHistory.quizRecords),
  };
}

/** Returns the ids of the chapters in which `quiz`, which may be null, has attempts. */
export function getAttemptedChapterIds(quiz) {
  return [...new Set(quiz?.attempts.map((attempt) => getQuestionChapterId(attempt.questionId)))];
}

/** Returns `history` with the part of `quiz`, which may be null, that belongs to `chapterId`. */
export function addQuizToHistory(history, quiz, chapterId) {
  const attempts = (quiz?.attempts ?? []).filter(
    (attempt) => getQuestionChapterId(attempt.questionId) === chapterId,
  );
  if (attempts.length === 0) return history;

  const quizRecord = {
    id: quiz.id,
    mode: quiz.mode,
    finishedAt: quiz.finishedAt,
    sequenceNumber: attempts.at(-1).sequenceNumber,
    score: countCorrect(attempts),
    questionCount: countAnswered(attempts),
  };
  const hasRecord =
    quiz.finishedAt !== null && quiz.mode !== 'diagnostic' && quizRecord.questionCount > 0;
  return mergeHistories(history, { attempts, quizRecords: hasRecord ? [quizRecord] : [] });
}
