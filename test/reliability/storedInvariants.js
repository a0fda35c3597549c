import { getUnfinishedAssignments, MAX_ASSIGNMENT_COUNT } from '../../src/domain/assignments.js';
import { isAnswered } from '../../src/domain/attempts.js';
import { refreshChapterSummaries } from '../../src/domain/chapterSummary.js';
import { isChapterPlayable } from '../../src/domain/entitlements.js';
import { getNameError } from '../../src/domain/players.js';
import { QUIZ_QUESTION_COUNT } from '../../src/domain/quizStars.js';
import { library } from '../support/progressBuilders.js';
import {
  getDialogTitles,
  getPlayerNames,
  loadProgresses,
  relaunchDevice,
} from '../support/storeDriver.js';

function expectValidQuiz({ mode, attempts, finishedAt }) {
  const questionIds = attempts.map((attempt) => attempt.questionId);
  expect(new Set(questionIds).size).toBe(questionIds.length);
  if (mode !== 'diagnostic' && finishedAt !== null) {
    expect(attempts.filter(isAnswered)).toHaveLength(QUIZ_QUESTION_COUNT);
  }
}

/** Loads a copy of what `services` has stored, and checks the product's invariants on it. */
export async function expectStoredInvariants(services) {
  const device = await relaunchDevice({ services });
  const { entitlements } = device.purchaseStore.getState();
  const progresses = await loadProgresses(device);
  // The schemas hold the ranges of power-ups, scores and mastery, and a violation raises a dialog.
  expect(getDialogTitles(device)).toEqual([]);

  progresses.forEach(({ player, histories }, index) => {
    const recomputedPlayer = refreshChapterSummaries(
      { ...player, chapterSummaries: {} },
      histories,
      library,
    );
    const lockedChapterIds = Object.keys(histories).filter(
      (id) => !isChapterPlayable(library.getChapter(id), entitlements),
    );
    expect(getNameError(player.name, getPlayerNames(device).slice(0, index))).toBeNull();
    expect(player.chapterSummaries).toEqual(recomputedPlayer.chapterSummaries);
    expect(lockedChapterIds).toEqual([]);
    expect(getUnfinishedAssignments(player).length).toBeLessThanOrEqual(MAX_ASSIGNMENT_COUNT);
    if (player.quiz) expectValidQuiz(player.quiz);
  });
}
