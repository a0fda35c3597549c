// Drives the quiz state machine on the synthetic bank. A step is `(player, context) => player`.
import {
  advanceQuiz,
  declineSecondChance,
  spendPowerUp,
  startQuiz,
  submitResponse,
} from '../../src/domain/quiz/quizTransitions.js';
import { buildLibrary, buildQuestions, CHOICE_FIELDS, CORRECT_RESPONSE } from './domainBuilders.js';
import { buildPlayer, createContext } from './progressBuilders.js';

/** Questions at even indexes are choice questions, and the others are numeric. */
export const questions = buildQuestions('first', (index) => (index % 2 === 0 ? CHOICE_FIELDS : {}));

export const context = {
  ...createContext(),
  library: buildLibrary([
    { id: 'first', questions },
    { id: 'paid', free: false },
  ]),
};

export const REVIEW_PLAN = { mode: 'review', chapterId: null };
export const DIAGNOSTIC_PLAN = {
  mode: 'diagnostic',
  chapterId: null,
  themeId: 'theme',
  questions: [...questions.slice(0, 2), ...buildQuestions('paid').slice(0, 2)],
};

/** Returns a player at the first question, with `powerUpCount` power-ups of each type. */
export function startSampleQuiz({ powerUpCount = 0, plan, ...playerOverrides } = {}) {
  const powerUps = { fiftyFifty: powerUpCount, secondChance: powerUpCount, skip: powerUpCount };
  const player = buildPlayer({ powerUps, ...playerOverrides });
  return startQuiz(player, { mode: 'practice', chapterId: 'first', questions, ...plan }, context);
}

export function applySteps(player, steps) {
  return steps.reduce((latestPlayer, applyStep) => applyStep(latestPlayer, context), player);
}

export function createSubmitStep(response) {
  return (player) => submitResponse(player, response, context);
}

export function createPowerUpStep(type) {
  return (player) => spendPowerUp(player, type, context);
}

/** Returns the steps that answer `count` questions, declining any second chance. */
export function createAnswerSteps(count, response = CORRECT_RESPONSE) {
  return Array(count)
    .fill([createSubmitStep(response), declineSecondChance, advanceQuiz])
    .flat();
}
