// Each selector returns a quiz's question queue. A practice or review queue holds the questions to
// ask and then spare ones, which replace skipped questions.
import { getMasteryAttempts } from '../attempts.js';
import { createRange, shuffleItems, sortBy } from '../collections.js';
import { MISS_COUNT_FOR_UNKNOWN } from '../diagnostic.js';
import { isTypedQuestion } from '../grading.js';
import { getTestedMisconceptionIds } from '../misconceptions.js';
import { MAX_POWER_UP_COUNT, STREAK_LENGTH_FOR_AWARD } from '../powerUps.js';
import { QUIZ_QUESTION_COUNT } from '../quizStars.js';

const MAX_SKIP_COUNT = MAX_POWER_UP_COUNT + QUIZ_QUESTION_COUNT / STREAK_LENGTH_FOR_AWARD;
const QUEUE_LENGTH = QUIZ_QUESTION_COUNT + MAX_SKIP_COUNT;
const MAX_LEADING_WRONG_COUNT = 5;
const MAX_REVIEW_NEED_QUESTION_COUNT = 5;

/** Orders `questions` so that every prefix covers as many templates, and then kinds, as it can. */
export function spreadQuestions(questions, getRandom) {
  const getRoundRobinOrder = (items, getGroupKey) => {
    const groupSizes = new Map();
    const entries = items.map((item) => {
      const round = groupSizes.get(getGroupKey(item)) ?? 0;
      groupSizes.set(getGroupKey(item), round + 1);
      return { item, round };
    });
    return sortBy(entries, ({ round }) => round).map(({ item }) => item);
  };
  const spreadByKind = getRoundRobinOrder(shuffleItems(questions, getRandom), ({ kind }) => kind);
  return getRoundRobinOrder(spreadByKind, (question) => question.questionTemplateId);
}

export function sortByDifficulty(questions) {
  return sortBy(questions, (question) => question.difficulty);
}

function excludeQuestions(questions, excludedQuestions) {
  return questions.filter((question) => !excludedQuestions.includes(question));
}

export function filterByMisconceptions(questions, misconceptionIds) {
  return questions.filter((question) =>
    getTestedMisconceptionIds(question).some((id) => misconceptionIds.includes(id)),
  );
}

function getPracticeTiers(questions, attempts, getRandom) {
  const masteryAttempts = getMasteryAttempts(attempts);
  const getAttempt = (question) => masteryAttempts.get(question.id);
  const unansweredQuestions = questions.filter((question) => !getAttempt(question));
  const wrongQuestions = spreadQuestions(
    questions.filter((question) => getAttempt(question)?.correct === false),
    getRandom,
  );
  const correctQuestions = sortBy(
    questions.filter((question) => getAttempt(question)?.correct),
    (question) => getAttempt(question).sequenceNumber,
  );
  return [
    wrongQuestions.slice(0, MAX_LEADING_WRONG_COUNT),
    spreadQuestions(unansweredQuestions, getRandom),
    wrongQuestions.slice(MAX_LEADING_WRONG_COUNT),
    correctQuestions.filter((question) => getAttempt(question).clued),
    correctQuestions.filter((question) => !getAttempt(question).clued),
  ];
}

function createQueue(tiers) {
  const rankedQuestions = tiers.flat();
  const drawnQuestions = new Set(rankedQuestions.slice(0, QUIZ_QUESTION_COUNT));
  return [
    ...tiers.flatMap((tier) => sortByDifficulty(tier.filter((item) => drawnQuestions.has(item)))),
    ...rankedQuestions.slice(QUIZ_QUESTION_COUNT, QUEUE_LENGTH),
  ];
}

/**
 * @param {{ questions: Array, attempts: Array }} chapter A chapter's questions and a player's attempts.
 * @param {string | null} misconceptionId When given, the questions that test it come first.
 */
export function selectPracticeQuestions({ questions, attempts }, misconceptionId, getRandom) {
  const needQuestions = misconceptionId ? filterByMisconceptions(questions, [misconceptionId]) : [];
  return createQueue([
    ...getPracticeTiers(needQuestions, attempts, getRandom),
    ...getPracticeTiers(excludeQuestions(questions, needQuestions), attempts, getRandom),
  ]);
}

function rankForReview({ questions, attempts }, needIds, getRandom) {
  const recentIds = attempts.slice(-QUIZ_QUESTION_COUNT).map((attempt) => attempt.questionId);
  const candidates = spreadQuestions(
    questions.filter((question) => !recentIds.includes(question.id)),
    getRandom,
  );
  const needQuestions = filterByMisconceptions(candidates, needIds).slice(
    0,
    MAX_REVIEW_NEED_QUESTION_COUNT,
  );
  return [...needQuestions, ...excludeQuestions(candidates, needQuestions)];
}

/**
 * Takes questions from each chapter in turn, leaving out the last ten seen there.
 * @param {Array<{ questions: Array, attempts: Array }>} chapters
 * @param {string[]} needIds The ids of the player's active misconceptions, which are favored.
 */
export function selectReviewQuestions(chapters, needIds, getRandom) {
  const rankings = chapters.map((chapter) => rankForReview(chapter, needIds, getRandom));
  const interleavedQuestions = createRange(QUEUE_LENGTH).flatMap((rank) =>
    rankings.flatMap((ranking) => ranking[rank] ?? []),
  );
  return createQueue([interleavedQuestions]);
}

/** Picks each chapter's candidates for a check-up: typed, and not from its hardest templates. */
export function selectDiagnosticQuestions(questionsByChapter, getRandom) {
  const getPenalty = (question) =>
    (isTypedQuestion(question) ? 0 : 2) + (question.difficulty === 3 ? 1 : 0);
  return questionsByChapter.flatMap((questions) =>
    sortBy(spreadQuestions(questions, getRandom), getPenalty).slice(0, MISS_COUNT_FOR_UNKNOWN),
  );
}
