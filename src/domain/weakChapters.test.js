import { buildLibrary, buildNeed } from '../../test/support/domainBuilders.js';
import { getUnexplainedWeakChapters, hasEnoughEvidence } from './weakChapters.js';

const library = buildLibrary([
  { id: 'first' },
  { id: 'second', prerequisiteIds: ['first'] },
  { id: 'third', prerequisiteIds: ['second'] },
]);
const WEAK_SUMMARY = { triedCount: 10, correctCount: 5 };
const listWeakChapters = (chapterSummaries, needs = []) =>
  getUnexplainedWeakChapters({ chapterSummaries, needs }, library);

describe('getUnexplainedWeakChapters', () => {
  it.each([
    { triedCount: 8, correctCount: 4, expectedCount: 1 },
    { triedCount: 10, correctCount: 6, expectedCount: 0 },
    { triedCount: 7, correctCount: 0, expectedCount: 0 },
  ])('lists $expectedCount at $correctCount of $triedCount', ({ expectedCount, ...summary }) => {
    expect(listWeakChapters({ first: summary })).toHaveLength(expectedCount);
  });

  it('omits a chapter that an active need explains', () => {
    expect(listWeakChapters({ first: WEAK_SUMMARY }, [buildNeed()])).toEqual([]);
  });

  it('names an indirect weak prerequisite', () => {
    expect(
      listWeakChapters({ first: WEAK_SUMMARY, third: WEAK_SUMMARY })[1].weakPrerequisite.id,
    ).toBe('first');
  });
});

it.each([
  { triedCount: 9, expected: false },
  { triedCount: 10, expected: true },
])('hasEnoughEvidence is $expected at 10 + $triedCount questions', ({ triedCount, expected }) => {
  expect(
    hasEnoughEvidence({ chapterSummaries: { first: WEAK_SUMMARY, second: { triedCount } } }),
  ).toBe(expected);
});
