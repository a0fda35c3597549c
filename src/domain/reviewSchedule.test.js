import { createDate, createTimestamp } from '../../test/support/domainBuilders.js';
import { createRange } from './collections.js';
import { getDueChapters, getReviewSchedule } from './reviewSchedule.js';

function buildSummary(quizDays, missDay) {
  const quizRecords = quizDays.map((day) => ({
    score: day === missDay ? 9 : 10,
    questionCount: 10,
    finishedAt: createTimestamp(day),
  }));
  return { reviewSchedule: getReviewSchedule(quizRecords) };
}

/** Returns the first day, from that of the last quiz, on which the chapter is due. */
function findDueDay(quizDays, missDay) {
  const player = { chapterSummaries: { first: buildSummary(quizDays, missDay) } };
  return createRange(30)
    .map((offset) => quizDays.at(-1) + offset)
    .find((day) => getDueChapters(player, [{ id: 'first' }], createDate(day)).length > 0);
}

it.each([
  { quizDays: [0], expectedDay: 1 },
  { quizDays: [0, 1], expectedDay: 4 },
  { quizDays: [0, 1, 4], expectedDay: 11 },
  { quizDays: [0, 1, 4, 11], expectedDay: 32 },
  { quizDays: [0, 1, 4, 11, 32], expectedDay: 53 },
])('falls due on day $expectedDay after quizzes on days $quizDays', ({ quizDays, expectedDay }) => {
  expect(findDueDay(quizDays)).toBe(expectedDay);
});

it('returns to the first interval after a miss', () => {
  expect(findDueDay([0, 1, 4, 11], 11)).toBe(12);
});

it('does not advance on a quiz taken before the chapter is due', () => {
  expect(findDueDay([0, 0, 1, 2, 3])).toBe(4);
});

it('keeps the due day when the clock moves back one day', () => {
  expect(findDueDay([0, 1, 0])).toBe(4);
});

it('continues from the corrected clock after a quiz dated in the future', () => {
  expect(findDueDay([900, 0])).toBe(3);
});

it('lists only played chapters, the longest unseen first', () => {
  const chapterSummaries = {
    first: buildSummary([2]),
    second: buildSummary([0]),
    unfinished: buildSummary([]),
  };
  const chapters = ['first', 'second', 'unfinished', 'unplayed'].map((id) => ({ id }));

  expect(getDueChapters({ chapterSummaries }, chapters, createDate(5))).toEqual([
    { id: 'second' },
    { id: 'first' },
  ]);
});
