// The quiz state machine, shared by practice, check-up and review. Each transition takes a player
// and a context of `{ library, now, createId, getRandom }`, and returns the next player. A
// transition that does not apply returns the same player, so a repeated tap changes nothing.
//
//   answering ── Check ─────────────────────────────────────────► answered ── Next ─► answering
//       ▲          └─ wrong ─► offeringSecondChance ─ Show me how ─┘
//       └──── Second chance ───────────┘
import { getNextSequenceNumber } from '../attempts.js';
import { createRange, shuffleItems } from '../collections.js';
import { gradeAnswer } from '../grading.js';
import { addPowerUps } from '../powerUps.js';
import { completeQuestion } from './quizCompletion.js';
import {
  canUsePowerUp,
  getCurrentAttempt,
  getLastFinishedQuiz,
  getNextQuestionId,
} from './quizQueries.js';

const NO_ANSWER = { response: null, correct: false, misconceptionId: null };

function updateCurrent(player, changes) {
  return { ...player, quiz: { ...player.quiz, current: { ...player.quiz.current, ...changes } } };
}

function presentNextQuestion(player, { library, getRandom }) {
  const questionId = getNextQuestionId(player.quiz, library);
  const choiceCount = library.getQuestion(questionId).choices?.length ?? 0;
  const current = {
    questionId,
    phase: 'answering',
    clued: false,
    calculatorUsed: false,
    powerUpUsed: 'none',
    choiceOrder: shuffleItems(createRange(choiceCount), getRandom),
    removedChoices: [],
  };
  const queuedQuestionIds = player.quiz.queuedQuestionIds.filter((id) => id !== questionId);
  return { ...player, quiz: { ...player.quiz, current, queuedQuestionIds } };
}

// A second try replaces the first under the same id, and keeps the first try's misconception.
function recordAttempt(player, { response, correct, misconceptionId }, { now, createId }) {
  const { quiz } = player;
  const { questionId, clued, powerUpUsed, calculatorUsed } = quiz.current;
  const firstTry = getCurrentAttempt(quiz);
  const attempt = {
    id: firstTry?.id ?? createId(),
    questionId,
    quizId: quiz.id,
    quizMode: quiz.mode,
    answeredAt: now.toISOString(),
    sequenceNumber: getNextSequenceNumber(player.lastSequenceNumber, now),
    correct,
    clued,
    powerUpUsed,
    calculatorUsed,
    response,
    misconceptionId: firstTry ? firstTry.misconceptionId : misconceptionId,
    ...(firstTry && { firstResponse: firstTry.response }),
  };
  const attempts = [...quiz.attempts.filter((other) => other !== firstTry), attempt];
  return { ...player, lastSequenceNumber: attempt.sequenceNumber, quiz: { ...quiz, attempts } };
}

function showExplanation(player, context) {
  return completeQuestion(updateCurrent(player, { phase: 'answered' }), context);
}

/** @param {{ mode, questions: Array, chapterId?, themeId?, assignmentId? }} plan */
export function startQuiz(player, plan, context) {
  const { mode, questions, chapterId = null, themeId = null, assignmentId = null } = plan;
  const quiz = {
    id: context.createId(),
    mode,
    chapterId,
    themeId,
    assignmentId,
    finishedAt: null,
    queuedQuestionIds: questions.map((question) => question.id),
    attempts: [],
    awards: [],
    current: null,
  };
  const lastChapterId = chapterId ?? player.lastChapterId;
  const previousQuiz = getLastFinishedQuiz(player);
  return presentNextQuestion({ ...player, lastChapterId, quiz, previousQuiz }, context);
}

/** @param {'clued' | 'calculatorUsed'} aid */
export function markAidUsed(player, aid) {
  const { mode, current } = player.quiz;
  if (mode === 'diagnostic' || current.phase === 'answered' || current[aid]) return player;
  return updateCurrent(player, { [aid]: true });
}

/** An invalid response records nothing. */
export function submitResponse(player, response, context) {
  if (player.quiz.current.phase !== 'answering') return player;
  const question = context.library.getQuestion(player.quiz.current.questionId);
  const { verdict, misconceptionId } = gradeAnswer(question, response);
  if (verdict === 'invalid') return player;

  const correct = verdict === 'correct';
  const answeredPlayer = recordAttempt(player, { response, correct, misconceptionId }, context);
  const offeredPlayer = updateCurrent(answeredPlayer, { phase: 'offeringSecondChance' });
  if (!correct && canUsePowerUp(offeredPlayer, 'secondChance', question)) return offeredPlayer;
  return showExplanation(answeredPlayer, context);
}

/** Records "I haven't learned this yet" in a check-up. */
export function submitNotLearned(player, context) {
  if (player.quiz.mode !== 'diagnostic' || player.quiz.current.phase !== 'answering') return player;
  return showExplanation(recordAttempt(player, NO_ANSWER, context), context);
}

export function declineSecondChance(player, context) {
  if (player.quiz.current.phase !== 'offeringSecondChance') return player;
  return showExplanation(player, context);
}

export function spendPowerUp(player, type, context) {
  const question = context.library.getQuestion(player.quiz.current.questionId);
  if (!canUsePowerUp(player, type, question)) return player;
  const powerUps = addPowerUps(player.powerUps, type, -1);
  const chargedPlayer = updateCurrent({ ...player, powerUps }, { powerUpUsed: type });

  if (type === 'secondChance') return updateCurrent(chargedPlayer, { phase: 'answering' });
  if (type === 'skip') {
    return presentNextQuestion(recordAttempt(chargedPlayer, NO_ANSWER, context), context);
  }
  const wrongChoices = question.choices.filter((choice) => choice !== question.answer);
  const removedChoices = shuffleItems(wrongChoices, context.getRandom).slice(0, 2);
  return updateCurrent(chargedPlayer, { removedChoices });
}

export function advanceQuiz(player, context) {
  if (player.quiz.current.phase !== 'answered' || player.quiz.finishedAt !== null) return player;
  return presentNextQuestion(player, context);
}

/** Drops the questions that an update removed from the bank. Requires `isQuizResumable`. */
export function resumeQuiz(player, context) {
  const isInBank = (questionId) => context.library.getQuestion(questionId) !== undefined;
  const quiz = {
    ...player.quiz,
    queuedQuestionIds: player.quiz.queuedQuestionIds.filter(isInBank),
  };
  const resumedPlayer = { ...player, quiz };
  if (isInBank(quiz.current.questionId)) return resumedPlayer;
  const hasNextQuestion = getNextQuestionId(quiz, context.library) !== undefined;
  if (hasNextQuestion) return presentNextQuestion(resumedPlayer, context);
  // The last question went missing between its two tries, so another one takes its position.
  const attempts = quiz.attempts.slice(0, -1);
  return presentNextQuestion({ ...player, quiz: { ...quiz, attempts } }, context);
}
