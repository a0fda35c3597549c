import { createFakeServices } from '../../dev/fakes/fakeServices.js';
import { createNodeLibrary } from '../../dev/nodeLibrary.js';
import { UNLOCKED_ENTITLEMENTS } from '../../dev/simulation/storageEntries.js';
import { groupBy, sortBy } from '../../src/domain/collections.js';
import { createPlayer } from '../../src/domain/players.js';
import { startQuiz } from '../../src/domain/quiz/quizTransitions.js';

export const library = createNodeLibrary();

/** Returns the context that domain functions take, on the real bank with every chapter unlocked. */
export function createContext(seed = 'context') {
  const { getRandom, createId, getCurrentDate } = createFakeServices({ seed: String(seed) });
  return {
    library,
    getRandom,
    createId,
    now: getCurrentDate(),
    entitlements: UNLOCKED_ENTITLEMENTS,
  };
}

export function buildPlayer(overrides) {
  const profile = {
    id: 'sam',
    name: 'Sam',
    avatarId: 'fox',
    createdAt: '2027-01-01T00:00:00.000Z',
  };
  return { ...createPlayer(profile), ...overrides };
}

export function getChapterQuestions(chapterId) {
  return library.getChapterContent(chapterId).questions;
}

/** Returns one question of each of a chapter's templates: the one with the most text. */
export function getTemplateSamples(chapterId) {
  const groups = groupBy(getChapterQuestions(chapterId), (question) => question.questionTemplateId);
  return [...groups.values()].map((questions) =>
    sortBy(questions, (question) => JSON.stringify(question).length).at(-1),
  );
}

export function getAllQuestions() {
  return library.chapters.flatMap((chapter) => getChapterQuestions(chapter.id));
}

export function findQuestionOfKind(kind) {
  return getAllQuestions().find((question) => question.kind === kind);
}

/** Returns a player at the start of a practice quiz that begins with `leadingQuestions`. */
export function buildPlayerInQuiz(leadingQuestions, playerOverrides) {
  const [{ chapterId }] = leadingQuestions;
  const questions = [...new Set([...leadingQuestions, ...getChapterQuestions(chapterId)])];
  return startQuiz(
    buildPlayer(playerOverrides),
    { mode: 'practice', chapterId, questions },
    createContext('quiz'),
  );
}
