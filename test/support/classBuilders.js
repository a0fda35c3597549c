import { buildNeed } from './documentBuilders.js';
import { buildPlayer, getChapterQuestions } from './progressBuilders.js';

export function buildNamedPlayer(name, overrides) {
  return buildPlayer({ id: name.toLowerCase(), name, ...overrides });
}

/** Returns a need that was last seen in `chapterId`. */
export function buildNeedInChapter(misconceptionId, chapterId) {
  const questionId = getChapterQuestions(chapterId)[0].id;
  return {
    ...buildNeed(misconceptionId),
    examples: [{ attemptId: 'attempt', questionId, response: '1' }],
  };
}

export function buildSummary(overrides) {
  return {
    mastery: 1,
    quizCount: 1,
    bestScore: 10,
    triedCount: 10,
    correctCount: 10,
    lastPlayed: new Date(2027, 0, 5, 12).toISOString(),
    sequenceNumber: 1,
    reviewSchedule: null,
    ...overrides,
  };
}

/** Returns an assignment of place value with a finished quiz for each of `scores`. */
export function buildAssignment(scores) {
  return {
    id: 'assignment',
    chapterId: 'place-value',
    misconceptionId: null,
    createdAt: '2027-01-04T12:00:00.000Z',
    quizScores: scores.map((score, index) => ({ id: `quiz-${index}`, score })),
    isCancelled: false,
  };
}
