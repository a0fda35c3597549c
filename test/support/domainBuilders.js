// A small synthetic bank and its records, so that tests of rules do not depend on the real content.
import { createRange } from '../../src/domain/collections.js';
import { createContentLibrary, getQuestionChapterId } from '../../src/domain/contentLibrary.js';
import { getTestedMisconceptionIds } from '../../src/domain/misconceptions.js';

export const PROPERTY_OPTIONS = { seed: 4, numRuns: 100 };

export const MISCONCEPTION_ID = 'sample-misconception';
export const CORRECT_RESPONSE = '12';
export const MISCONCEPTION_RESPONSE = '7';
export const WRONG_RESPONSE = '30';
export const CHOICE_FIELDS = {
  kind: 'choice',
  choices: [CORRECT_RESPONSE, MISCONCEPTION_RESPONSE, WRONG_RESPONSE, '45'],
};

/** Returns the local time at `hour`, `dayOffset` days after 11 January 2027. */
export function createDate(dayOffset, hour = 12) {
  return new Date(2027, 0, 11 + dayOffset, hour);
}

export function createTimestamp(dayOffset, hour) {
  return createDate(dayOffset, hour).toISOString();
}

export function getQuestionId(index, chapterId = 'first') {
  return `${chapterId}.template.${index}`;
}

export function buildQuestion({ id = getQuestionId(0), ...overrides } = {}) {
  return {
    id,
    chapterId: getQuestionChapterId(id),
    questionTemplateId: 'template',
    difficulty: 1,
    kind: 'numeric',
    choices: null,
    answer: CORRECT_RESPONSE,
    answerForm: 'any',
    tolerance: null,
    unit: null,
    misconceptionResponses: [
      { response: MISCONCEPTION_RESPONSE, misconceptionId: MISCONCEPTION_ID },
    ],
    ...overrides,
  };
}

/** Returns a chapter's 40 questions. `getOverrides` receives a question's index. */
export function buildQuestions(chapterId = 'first', getOverrides = () => ({})) {
  return createRange(40).map((index) =>
    buildQuestion({ id: getQuestionId(index, chapterId), ...getOverrides(index) }),
  );
}

/** @param {Array<{ id, questions?, prerequisiteIds?, free? }>} entries In teaching order. */
export function buildLibrary(entries = [{ id: 'first' }]) {
  const chapters = entries.map(({ id, questions = buildQuestions(id), ...overrides }) => ({
    id,
    themeId: 'theme',
    title: `Chapter ${id}`,
    free: true,
    prerequisiteIds: [],
    misconceptionIds: [...new Set(questions.flatMap(getTestedMisconceptionIds))],
    questions,
    ...overrides,
  }));
  return createContentLibrary({
    catalog: { themes: [{ id: 'theme', title: 'Theme' }], chapters },
    loadChapter: (chapterId) => chapters.find((chapter) => chapter.id === chapterId),
    loadMisconceptions: () => [
      { id: MISCONCEPTION_ID, chapterId: chapters[0].id, studentFeedback: 'Sample feedback.' },
    ],
    loadStandards: () => [],
  });
}

/** Returns one attempt per entry, oldest first. By default each is correct, at a new question. */
export function buildAttempts(entries) {
  return entries.map((overrides, index) => ({
    id: `attempt-${index}`,
    questionId: getQuestionId(index),
    quizId: 'quiz',
    quizMode: 'practice',
    answeredAt: createTimestamp(0),
    sequenceNumber: index + 1,
    correct: true,
    clued: false,
    powerUpUsed: 'none',
    calculatorUsed: false,
    response: CORRECT_RESPONSE,
    misconceptionId: null,
    ...overrides,
  }));
}

export function buildNeed(overrides) {
  return {
    misconceptionId: MISCONCEPTION_ID,
    status: 'active',
    updatedAt: createTimestamp(0),
    sequenceNumber: 0,
    matchCount: 2,
    attemptCount: 3,
    examples: [
      { attemptId: 'example', questionId: getQuestionId(0), response: MISCONCEPTION_RESPONSE },
    ],
    ...overrides,
  };
}

export function buildAssignment({ scores = [], ...overrides } = {}) {
  return {
    id: 'assignment',
    chapterId: 'first',
    misconceptionId: null,
    createdAt: createTimestamp(0),
    quizScores: scores.map((score, index) => ({ id: `quiz-${index}`, score })),
    isCancelled: false,
    ...overrides,
  };
}
