import { buildBankNeed } from './documentBuilders.js';
import { buildPlayer, getChapterQuestions } from './progressBuilders.js';

export function buildNamedPlayer(name, overrides) {
  return buildPlayer({ id: name.toLowerCase(), name, ...overrides });
}

/** Returns a need that was last seen in `chapterId`. */
export function buildNeedInChapter(misconceptionId, chapterId) {
  const questionId = getChapterQuestions(chapterId)[0].id;
  return {
    ...buildBankNeed(misconceptionId),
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
