import { formatTypedNumber } from '../answerEntry.js';
import { gradeAnswer } from '../grading.js';
import { formatCount } from '../numberFormat.js';
import { getQuizStars, QUIZ_QUESTION_COUNT } from '../quizStars.js';
import { parseFractionResponse } from '../responseParsing.js';
import { getQuizScore } from './quizQueries.js';

export function getQuizTitle({ mode, chapterId, themeId }, library) {
  if (mode === 'review') return 'Mixed review';
  if (mode === 'diagnostic') return `${library.getTheme(themeId)?.title ?? 'Math'} check-up`;
  return library.getChapter(chapterId)?.title ?? 'Practice';
}

/** A question has a `spokenPrompt` when reading its `prompt` aloud would reveal the answer. */
export function getSpokenPrompt({ prompt, spokenPrompt }) {
  return spokenPrompt ?? prompt;
}

/** The text of Share progress. It holds only the name, chapter, score and stars. */
export function getShareText(playerName, quiz, library) {
  const score = getQuizScore(quiz);
  const stars = formatCount(getQuizStars(score), 'star');
  const title = getQuizTitle(quiz, library);
  return `${playerName} got ${score} out of ${QUIZ_QUESTION_COUNT} and ${stars} in “${title}” on Fourleaf Math!`;
}

function attachUnit(amount, unit) {
  if (unit === null) return amount;
  if (unit === '$') return `$${amount}`;
  if (/^[°¢]$/.test(unit)) return amount + unit;
  // The bank has no singular for `unit`, and "1 inches" or "3/4 inches" would be wrong.
  const { value } = parseFractionResponse(amount);
  return value?.gt(0) && value.lte(1) ? amount : `${amount} ${unit}`;
}

/** Converts a response or an answer key to math text, with its unit or its region's label. */
export function formatResponse(question, response) {
  if (response === null) return 'Not learned yet';
  if (question.kind === 'choice') return response;
  if (question.kind === 'tapFigure') {
    return question.figure.regions.find((region) => region.id === response)?.label ?? response;
  }
  const amount = question.kind === 'numeric' ? formatTypedNumber(response) : response;
  return attachUnit(amount, question.unit);
}

/** Returns what to tell the child about the cause of a wrong `attempt`, or null without one. */
export function getMistakeFeedback(question, attempt, library) {
  if (attempt.correct || attempt.response === null) return null;
  const { verdict, message, misconceptionId } = gradeAnswer(question, attempt.response);
  if (verdict === 'incorrect' && message) return message;
  const misconception = library.getMisconception(misconceptionId ?? attempt.misconceptionId);
  return misconception?.studentFeedback ?? null;
}
