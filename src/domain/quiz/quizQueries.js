import { countAnswered, countCorrect, isAnswered } from '../attempts.js';
import { sortBy } from '../collections.js';
import { getQuestionChapterId } from '../contentLibrary.js';
import { evaluateDiagnostic, MAX_DIAGNOSTIC_QUESTION_COUNT } from '../diagnostic.js';
import { isChapterPlayable } from '../entitlements.js';
import { STREAK_LENGTH_FOR_AWARD } from '../powerUps.js';
import { QUIZ_QUESTION_COUNT } from '../quizStars.js';

export function getQuizScore(quiz) {
  return countCorrect(quiz.attempts);
}

/** Returns the quiz that the player finished last, or null. */
export function getLastFinishedQuiz({ quiz, previousQuiz }) {
  return quiz?.finishedAt ? quiz : previousQuiz;
}

/** Returns the attempt at the current question, or undefined before its first Check. */
export function getCurrentAttempt(quiz) {
  return quiz.attempts.find((attempt) => attempt.questionId === quiz.current.questionId);
}

/** Returns the choices in their shuffled order, less any that Fifty-fifty removed. */
export function getVisibleChoices(question, { choiceOrder, removedChoices }) {
  const orderedChoices = sortBy(question.choices ?? [], (choice) =>
    choiceOrder.indexOf(question.choices.indexOf(choice)),
  );
  // An update to the bank can turn a saved quiz's removed choice into the answer.
  return orderedChoices.filter(
    (choice) => choice === question.answer || !removedChoices.includes(choice),
  );
}

/** Returns the 1-based `number` of the current question. A check-up may end before `total`. */
export function getQuizPosition(quiz) {
  const answeredCount = countAnswered(quiz.attempts);
  return {
    number: getCurrentAttempt(quiz) ? answeredCount : answeredCount + 1,
    total: quiz.mode === 'diagnostic' ? MAX_DIAGNOSTIC_QUESTION_COUNT : QUIZ_QUESTION_COUNT,
  };
}

/** Returns the ids of the questions that the quiz has asked or still may. */
export function getQuizQuestionIds(quiz) {
  const askedIds = [...quiz.attempts, quiz.current].flatMap((entry) => entry?.questionId ?? []);
  return [...askedIds, ...quiz.queuedQuestionIds];
}

export function getQuizChapterIds(quiz) {
  return [...new Set(getQuizQuestionIds(quiz).map(getQuestionChapterId))];
}

export function getDiagnosticState(quiz, library) {
  const quizChapterIds = getQuizChapterIds(quiz);
  const themeChapterIds = library.getThemeChapters(quiz.themeId).map((chapter) => chapter.id);
  const chapterIds = themeChapterIds.filter((chapterId) => quizChapterIds.includes(chapterId));
  return evaluateDiagnostic(chapterIds, quiz.attempts, library);
}

/** Returns undefined when the quiz has no further question. */
export function getNextQuestionId(quiz, library) {
  if (quiz.mode === 'diagnostic') {
    const { nextChapterId } = getDiagnosticState(quiz, library);
    return quiz.queuedQuestionIds.find((id) => getQuestionChapterId(id) === nextChapterId);
  }
  if (countAnswered(quiz.attempts) === QUIZ_QUESTION_COUNT) return undefined;
  return quiz.queuedQuestionIds[0];
}

/** True when the latest answer completed a streak that earns a power-up. */
export function hasCompletedStreak(quiz) {
  const attempts = quiz.attempts.filter(isAnswered);
  const streakLength = attempts.length - 1 - attempts.findLastIndex(({ correct }) => !correct);
  return (
    quiz.mode !== 'diagnostic' && streakLength > 0 && streakLength % STREAK_LENGTH_FOR_AWARD === 0
  );
}

export function canUsePowerUp({ quiz, powerUps }, type, question) {
  const { phase, powerUpUsed } = quiz.current;
  if (quiz.mode === 'diagnostic' || powerUps[type] === 0 || powerUpUsed !== 'none') return false;
  if (type === 'secondChance') return phase === 'offeringSecondChance';
  if (phase !== 'answering') return false;
  if (type === 'fiftyFifty') return question.kind === 'choice';
  return quiz.queuedQuestionIds.length > QUIZ_QUESTION_COUNT - getQuizPosition(quiz).number;
}

/** True when `quiz`, which may be null, is unfinished and the bank still lets it be finished. */
export function isQuizResumable(quiz, { library, entitlements }) {
  if (quiz === null || quiz.finishedAt !== null) return false;
  const chapters = getQuizChapterIds(quiz).flatMap((id) => library.getChapter(id) ?? []);
  if (!chapters.every((chapter) => isChapterPlayable(chapter, entitlements))) return false;

  const remainingIds = [quiz.current.questionId, ...quiz.queuedQuestionIds];
  const availableCount = remainingIds.filter((id) => library.getQuestion(id)).length;
  if (quiz.mode === 'diagnostic') {
    // A check-up has no spare questions, and changed prerequisites can leave it with none to ask.
    const hasQuestionToAsk =
      quiz.current.phase === 'answering' || getNextQuestionId(quiz, library) !== undefined;
    return availableCount === remainingIds.length && hasQuestionToAsk;
  }
  return availableCount > QUIZ_QUESTION_COUNT - getQuizPosition(quiz).number;
}
