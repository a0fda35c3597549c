import {
  buildLibrary,
  buildQuestions,
  CORRECT_RESPONSE,
  WRONG_RESPONSE,
} from '../../../test/support/domainBuilders.js';
import {
  applySteps,
  context,
  createSubmitStep,
  DIAGNOSTIC_PLAN,
  questions,
  REVIEW_PLAN,
  startSampleQuiz,
} from '../../../test/support/quizBuilders.js';
import { getVisibleChoices, isQuizResumable } from './quizQueries.js';

describe('isQuizResumable, after one correct Check', () => {
  const mixedReviewPlan = { ...REVIEW_PLAN, questions: [...buildQuestions('paid'), ...questions] };
  const buildShortenedLibrary = (removedCount) =>
    buildLibrary([{ id: 'first', questions: questions.slice(removedCount) }, { id: 'paid' }]);

  it.each([
    { name: 'an unchanged bank', expected: true },
    { name: 'a check-up on an unchanged bank', plan: DIAGNOSTIC_PLAN, expected: true },
    { name: 'enough questions left', library: buildShortenedLibrary(30), expected: true },
    { name: 'too few questions left', library: buildShortenedLibrary(32), expected: false },
    {
      name: 'practice in a removed chapter',
      library: buildLibrary([{ id: 'paid' }]),
      expected: false,
    },
    {
      name: 'a review with one removed chapter',
      plan: mixedReviewPlan,
      library: buildLibrary(),
      expected: true,
    },
    {
      name: 'a review with a locked chapter',
      plan: mixedReviewPlan,
      entitlements: [],
      expected: false,
    },
    {
      name: 'a check-up with a removed question',
      plan: DIAGNOSTIC_PLAN,
      library: buildShortenedLibrary(1),
      expected: false,
    },
    {
      name: 'a check-up that new prerequisites have decided',
      plan: DIAGNOSTIC_PLAN,
      library: buildLibrary([{ id: 'paid' }, { id: 'first', prerequisiteIds: ['paid'] }]),
      expected: false,
    },
  ])(
    'is $expected for $name',
    ({ plan, library = context.library, entitlements = context.entitlements, expected }) => {
      const { quiz } = applySteps(startSampleQuiz({ plan }), [createSubmitStep(CORRECT_RESPONSE)]);

      expect(isQuizResumable(quiz, { library, entitlements })).toBe(expected);
    },
  );
});

it('getVisibleChoices shows a removed choice that has become the answer', () => {
  const current = { choiceOrder: [3, 2, 1, 0], removedChoices: [CORRECT_RESPONSE, WRONG_RESPONSE] };

  expect(getVisibleChoices(questions[0], current)).toContain(CORRECT_RESPONSE);
});
