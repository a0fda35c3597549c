import { recordAssignmentScore } from '../assignments.js';
import { awardPowerUp } from '../powerUps.js';
import { getQuizStars, MAX_STAR_COUNT } from '../quizStars.js';
import {
  getDiagnosticState,
  getNextQuestionId,
  getQuizScore,
  hasCompletedStreak,
} from './quizQueries.js';

/** @param {'streak' | 'threeStars'} reason */
function grantAward(player, reason, getRandom) {
  const { powerUps, type } = awardPowerUp(player.powerUps, getRandom);
  const awards = [...player.quiz.awards, { reason, type }];
  return { ...player, powerUps, quiz: { ...player.quiz, awards } };
}

function recordDiagnosticResult(player, library) {
  const { id, themeId, finishedAt } = player.quiz;
  const { knownChapterIds, startChapterId } = getDiagnosticState(player.quiz, library);
  const sequenceNumber = player.lastSequenceNumber;
  const diagnosticResults = [
    ...player.diagnosticResults.filter((result) => result.themeId !== themeId),
    { id, themeId, finishedAt, sequenceNumber, knownChapterIds, startChapterId },
  ];
  return { ...player, diagnosticResults };
}

function finishQuiz(player, { library, now, getRandom }) {
  const quiz = { ...player.quiz, finishedAt: now.toISOString() };
  const finishedPlayer = { ...player, quiz, previousQuiz: null };
  if (quiz.mode === 'diagnostic') return recordDiagnosticResult(finishedPlayer, library);

  const score = getQuizScore(quiz);
  const scoredPlayer = recordAssignmentScore(finishedPlayer, quiz, score);
  const hasThreeStars = quiz.mode === 'practice' && getQuizStars(score) === MAX_STAR_COUNT;
  return hasThreeStars ? grantAward(scoredPlayer, 'threeStars', getRandom) : scoredPlayer;
}

/**
 * Applies what follows a question's final verdict. The quiz finishes at its last verdict rather
 * than at Next, so closing the app on the last explanation loses no stars.
 */
export function completeQuestion(player, context) {
  const awardedPlayer = hasCompletedStreak(player.quiz)
    ? grantAward(player, 'streak', context.getRandom)
    : player;
  const hasNextQuestion = getNextQuestionId(player.quiz, context.library) !== undefined;
  return hasNextQuestion ? awardedPlayer : finishQuiz(awardedPlayer, context);
}
