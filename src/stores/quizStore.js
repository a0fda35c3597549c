import { createStore } from 'zustand/vanilla';
import { addQuizToHistory, getAttemptedChapterIds } from '../domain/chapterHistory.js';
import { refreshChapterSummaries } from '../domain/chapterSummary.js';
import { getQuestionChapterId } from '../domain/contentLibrary.js';
import { gradeAnswer } from '../domain/grading.js';
import { getAffectedMisconceptionIds, refreshNeeds } from '../domain/needs.js';
import {
  createQuizPlan,
  getRequestedChapterIds,
  shouldResumeQuiz,
  wouldAbandonQuiz,
} from '../domain/quiz/quizPlans.js';
import { getQuizChapterIds } from '../domain/quiz/quizQueries.js';
import * as transitions from '../domain/quiz/quizTransitions.js';
import {
  loadAvailableHistories,
  loadHistories,
  queueSaveHistories,
} from '../storage/historyRepository.js';
import { selectActivePlayer } from './playerStore.js';

/** Runs the active player's quiz. The quiz itself is `player.quiz` in the player store. */
export function createQuizStore({
  database,
  library,
  services,
  runStorageTask,
  playerStore,
  purchaseStore,
}) {
  // The histories loaded since the quiz opened, by chapter id, so that none is read twice.
  let quizHistories = {};

  const getPlayer = () => selectActivePlayer(playerStore.getState());
  const { updatePlayer } = playerStore.getState();

  function createContext() {
    const { createId, getRandom, getCurrentDate } = services;
    const { entitlements } = purchaseStore.getState();
    return { library, entitlements, now: getCurrentDate(), createId, getRandom };
  }

  /** Returns the available histories of `chapterIds`, adding to `cache` those that it lacks. */
  async function loadCachedHistories(player, chapterIds, cache) {
    const missingIds = chapterIds.filter((id) => !(id in cache));
    Object.assign(cache, await loadAvailableHistories(database, player, missingIds));
    return Object.fromEntries(Object.entries(cache).filter(([id]) => chapterIds.includes(id)));
  }

  async function updateNeeds(player, attempts, cache) {
    const misconceptionIds = getAffectedMisconceptionIds(player, attempts, library);
    if (misconceptionIds.length === 0) return;
    const chapterIds = library.chapters
      .filter((chapter) => chapter.misconceptionIds.some((id) => misconceptionIds.includes(id)))
      .map((chapter) => chapter.id);
    const histories = await loadCachedHistories(player, chapterIds, cache);
    updatePlayer(player.id, (latestPlayer) =>
      refreshNeeds(latestPlayer, histories, library, misconceptionIds),
    );
  }

  // The player's key is written first: it holds the quiz, from which a chapter's key can be redone.
  async function saveAttempts(player) {
    const { quiz } = player;
    const latestAttempt = quiz.attempts.at(-1);
    const chapterIds = quiz.finishedAt
      ? getAttemptedChapterIds(quiz)
      : [getQuestionChapterId(latestAttempt.questionId)];
    const changedHistories = Object.fromEntries(
      chapterIds.map((id) => [id, addQuizToHistory(quizHistories[id], quiz, id)]),
    );
    // Another player's quiz may replace `quizHistories` during the flush.
    const cache = Object.assign(quizHistories, changedHistories);
    updatePlayer(player.id, () => refreshChapterSummaries(player, changedHistories, library));
    queueSaveHistories(database, player.id, changedHistories);
    await database.flush();
    await updateNeeds(player, [latestAttempt], cache);
  }

  /** The state changes at once. The promise resolves when the saves have been tried. */
  async function applyTransition(transition) {
    const player = getPlayer();
    const nextPlayer = transition(player, createContext());
    const { attempts, finishedAt } = nextPlayer.quiz;
    if (attempts === player.quiz.attempts && finishedAt === player.quiz.finishedAt) {
      updatePlayer(player.id, () => nextPlayer);
    } else {
      await saveAttempts(nextPlayer);
    }
  }

  // The app may have been stopped between the saves of the quiz's latest answer.
  async function repeatQuizSaves(player, cache) {
    const histories = await loadCachedHistories(player, getAttemptedChapterIds(player.quiz), cache);
    queueSaveHistories(database, player.id, histories);
    await updateNeeds(player, player.quiz?.attempts.slice(-1) ?? [], cache);
  }

  async function loadQuiz(request) {
    const player = getPlayer();
    const context = createContext();
    const isResuming = shouldResumeQuiz(player, request, context);
    const chapterIds = isResuming
      ? getQuizChapterIds(player.quiz)
      : getRequestedChapterIds(player, request, context);
    if (chapterIds.length === 0) return false;

    const histories = await loadHistories(database, player, chapterIds);
    quizHistories = { ...histories };
    await repeatQuizSaves(player, quizHistories);
    updatePlayer(player.id, (latestPlayer) => {
      if (isResuming) return transitions.resumeQuiz(latestPlayer, context);
      const plan = createQuizPlan(latestPlayer, request, histories, context);
      return transitions.startQuiz(latestPlayer, plan, context);
    });
    return true;
  }

  return createStore((set, get) => ({
    isOpening: false,

    /**
     * Starts the quiz that `request` describes (see quizPlans.js), or resumes it if it is unfinished.
     * @returns {Promise<boolean>} Whether the quiz is ready to show.
     */
    async openQuiz(request) {
      if (get().isOpening) return false;
      set({ isOpening: true });
      try {
        return await runStorageTask(() => loadQuiz(request));
      } finally {
        set({ isOpening: false });
      }
    },

    /** Returns the unfinished quiz that `openQuiz(request)` would replace, or null. */
    getAbandonedQuiz: (request) =>
      wouldAbandonQuiz(getPlayer(), request, createContext()) ? getPlayer().quiz : null,

    /** Returns the grade that `response` gets on the current question, without recording it. */
    getGrade: (response) =>
      gradeAnswer(library.getQuestion(getPlayer().quiz.current.questionId), response),

    submitResponse: (response) =>
      applyTransition((player, context) => transitions.submitResponse(player, response, context)),
    spendPowerUp: (type) =>
      applyTransition((player, context) => transitions.spendPowerUp(player, type, context)),
    markAidUsed: (aid) => applyTransition((player) => transitions.markAidUsed(player, aid)),
    submitNotLearned: () => applyTransition(transitions.submitNotLearned),
    declineSecondChance: () => applyTransition(transitions.declineSecondChance),
    advanceQuiz: () => applyTransition(transitions.advanceQuiz),
  }));
}
