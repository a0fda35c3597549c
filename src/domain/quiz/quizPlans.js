// Turns a request for a quiz into the plan that `startQuiz` takes. A request is one of
// `{ mode: 'practice', chapterId }`, `{ mode: 'diagnostic', themeId }` and `{ mode: 'review' }`.
import { getAssignmentStatus, getUnfinishedAssignments } from '../assignments.js';
import { sortBy } from '../collections.js';
import { getPlayableChapters } from '../entitlements.js';
import { getNeeds } from '../needs.js';
import { getDueChapters } from '../reviewSchedule.js';
import {
  selectDiagnosticQuestions,
  selectPracticeQuestions,
  selectReviewQuestions,
} from './questionSelectors.js';
import { isQuizResumable } from './quizQueries.js';

// Five chapters get two questions each.
const MAX_REVIEW_CHAPTER_COUNT = 5;

function getActiveNeedIds(player, library) {
  return getNeeds(player, 'active', library).map((need) => need.misconceptionId);
}

function getReviewChapters(player, playableChapters, { library, now }) {
  const needIds = getActiveNeedIds(player, library);
  const getRank = (chapter) =>
    chapter.misconceptionIds.some((id) => needIds.includes(id)) ? 0 : 1;
  const dueChapters = getDueChapters(player, playableChapters, now);
  return sortBy(dueChapters, getRank).slice(0, MAX_REVIEW_CHAPTER_COUNT);
}

/** Finds the assignment that a practice quiz in the chapter is drawn for, open ones first. */
function findChapterAssignment(player, chapterId) {
  const assignments = getUnfinishedAssignments(player).filter(
    (assignment) => assignment.chapterId === chapterId,
  );
  return assignments.find((entry) => getAssignmentStatus(entry) === 'open') ?? assignments[0];
}

/** True when the player's unfinished quiz is the one that `request` asks for. */
export function shouldResumeQuiz({ quiz }, { mode, chapterId = null, themeId = null }, context) {
  const isSameQuiz =
    quiz?.mode === mode && quiz.chapterId === chapterId && quiz.themeId === themeId;
  return isSameQuiz && isQuizResumable(quiz, context);
}

/** True when `request` would replace an unfinished quiz that the player has worked on. */
export function wouldAbandonQuiz(player, request, context) {
  return (
    player.quiz?.attempts.length > 0 &&
    isQuizResumable(player.quiz, context) &&
    !shouldResumeQuiz(player, request, context)
  );
}

/** Returns the ids of the playable chapters that `request` draws from. */
export function getRequestedChapterIds(player, request, context) {
  const playableChapters = getPlayableChapters(context.library.chapters, context.entitlements);
  const isRequested = ({ id, themeId }) => id === request.chapterId || themeId === request.themeId;
  const chapters =
    request.mode === 'review'
      ? getReviewChapters(player, playableChapters, context)
      : playableChapters.filter(isRequested);
  return chapters.map((chapter) => chapter.id);
}

/** @param {object} historiesByChapterId The histories of `getRequestedChapterIds`. */
export function createQuizPlan(player, request, historiesByChapterId, { library, getRandom }) {
  const chapters = Object.entries(historiesByChapterId).map(([chapterId, { attempts }]) => ({
    questions: library.getChapterContent(chapterId).questions,
    attempts,
  }));
  if (request.mode === 'diagnostic') {
    const questionsByChapter = chapters.map((chapter) => chapter.questions);
    return { ...request, questions: selectDiagnosticQuestions(questionsByChapter, getRandom) };
  }
  if (request.mode === 'review') {
    const needIds = getActiveNeedIds(player, library);
    return { ...request, questions: selectReviewQuestions(chapters, needIds, getRandom) };
  }
  const assignment = findChapterAssignment(player, request.chapterId);
  const questions = selectPracticeQuestions(chapters[0], assignment?.misconceptionId, getRandom);
  return { ...request, questions, assignmentId: assignment?.id };
}
