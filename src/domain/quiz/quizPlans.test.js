import {
  buildAssignment,
  buildLibrary,
  buildNeed,
  createTimestamp,
  MISCONCEPTION_ID,
} from '../../../test/support/domainBuilders.js';
import { buildPlayer } from '../../../test/support/progressBuilders.js';
import { context, startSampleQuiz } from '../../../test/support/quizBuilders.js';
import { EMPTY_HISTORY } from '../chapterHistory.js';
import { createQuizPlan, getRequestedChapterIds, shouldResumeQuiz } from './quizPlans.js';

function buildPlayerWithDueChapters(chapterIds, needs = []) {
  const summary = { reviewSchedule: { stage: 0, startedAt: createTimestamp(-1) } };
  return buildPlayer({
    needs,
    chapterSummaries: Object.fromEntries(chapterIds.map((id) => [id, summary])),
  });
}

describe('getRequestedChapterIds', () => {
  it.each([
    { request: { mode: 'practice', chapterId: 'paid' }, expected: [] },
    { request: { mode: 'diagnostic', themeId: 'theme' }, expected: ['first'] },
    { request: { mode: 'review' }, expected: ['first'] },
  ])('omits a locked chapter in $request.mode mode', ({ request, expected }) => {
    const player = buildPlayerWithDueChapters(['first', 'paid']);

    expect(getRequestedChapterIds(player, request, { ...context, entitlements: [] })).toEqual(
      expected,
    );
  });

  it('reviews at most five chapters, those with an active need first', () => {
    const chapterIds = [...'abcdef'];
    const library = buildLibrary(
      chapterIds.map((id) => ({ id, misconceptionIds: id === 'f' ? [MISCONCEPTION_ID] : [] })),
    );
    const player = buildPlayerWithDueChapters(chapterIds, [buildNeed()]);

    expect(getRequestedChapterIds(player, { mode: 'review' }, { ...context, library })).toEqual([
      ...'fabcd',
    ]);
  });
});

it.each([
  { request: { mode: 'practice', chapterId: 'first' }, expected: true },
  { request: { mode: 'practice', chapterId: 'paid' }, expected: false },
  { request: { mode: 'review' }, expected: false },
])('shouldResumeQuiz is $expected for $request', ({ request, expected }) => {
  expect(shouldResumeQuiz(startSampleQuiz(), request, context)).toBe(expected);
});

it.each([
  { scores: [3], expectedId: 'older' },
  { scores: [3, 3], expectedId: 'newer' },
  { scores: [9], expectedId: 'newer' },
])(
  'credits the $expectedId assignment when the older has the scores $scores',
  ({ scores, expectedId }) => {
    const player = buildPlayer({
      assignments: [
        buildAssignment({ id: 'older', misconceptionId: MISCONCEPTION_ID, scores }),
        buildAssignment({ id: 'newer' }),
      ],
    });
    const plan = createQuizPlan(
      player,
      { mode: 'practice', chapterId: 'first' },
      { first: EMPTY_HISTORY },
      context,
    );

    expect(plan.assignmentId).toBe(expectedId);
  },
);
