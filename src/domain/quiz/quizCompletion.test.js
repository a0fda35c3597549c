import {
  buildAssignment,
  CORRECT_RESPONSE,
  WRONG_RESPONSE,
} from '../../../test/support/domainBuilders.js';
import {
  applySteps,
  createAnswerSteps,
  createPowerUpStep,
  createSubmitStep,
  DIAGNOSTIC_PLAN,
  REVIEW_PLAN,
  startSampleQuiz,
} from '../../../test/support/quizBuilders.js';
import { markAidUsed } from './quizTransitions.js';

function getAwardReasons(steps, plan) {
  const { quiz } = applySteps(startSampleQuiz({ powerUpCount: 1, plan }), steps);
  return quiz.awards.map((award) => award.reason);
}

it.each([
  { name: 'a clue', steps: [(player) => markAidUsed(player, 'clued')], expected: ['streak'] },
  { name: 'a skip', steps: [createPowerUpStep('skip')], expected: ['streak'] },
  {
    name: 'a second chance',
    steps: [createSubmitStep(WRONG_RESPONSE), createPowerUpStep('secondChance')],
    expected: ['streak'],
  },
  { name: 'a wrong answer', steps: createAnswerSteps(1, WRONG_RESPONSE), expected: [] },
])('awards $expected at a fifth correct Check that follows $name', ({ steps, expected }) => {
  expect(
    getAwardReasons([...createAnswerSteps(4), ...steps, createSubmitStep(CORRECT_RESPONSE)]),
  ).toEqual(expected);
});

it('does not repeat a streak award on a skip', () => {
  expect(getAwardReasons([...createAnswerSteps(5), createPowerUpStep('skip')])).toEqual(['streak']);
});

it.each([
  { plan: { mode: 'practice' }, expected: ['streak', 'streak', 'threeStars'] },
  { plan: REVIEW_PLAN, expected: ['streak', 'streak'] },
])('awards $expected for a perfect $plan.mode quiz', ({ plan, expected }) => {
  expect(getAwardReasons(createAnswerSteps(10), plan)).toEqual(expected);
});

it('records an award without a type when every type is full', () => {
  const { quiz } = applySteps(startSampleQuiz({ powerUpCount: 9 }), createAnswerSteps(5));

  expect(quiz.awards).toEqual([{ reason: 'streak', type: null }]);
});

it('records the score on the assignment', () => {
  const player = startSampleQuiz({
    assignments: [buildAssignment()],
    plan: { assignmentId: 'assignment' },
  });
  const steps = [...createAnswerSteps(7), ...createAnswerSteps(3, WRONG_RESPONSE)];

  expect(applySteps(player, steps).assignments[0].quizScores).toEqual([
    { id: player.quiz.id, score: 7 },
  ]);
});

it('replaces the earlier check-up result of the theme', () => {
  const player = startSampleQuiz({
    plan: DIAGNOSTIC_PLAN,
    diagnosticResults: [{ themeId: 'theme', startChapterId: 'first' }],
  });
  const steps = [...createAnswerSteps(1), ...createAnswerSteps(2, WRONG_RESPONSE)];

  expect(applySteps(player, steps).diagnosticResults).toMatchObject([
    { knownChapterIds: ['first'], startChapterId: 'paid' },
  ]);
});
