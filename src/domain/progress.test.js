import {
  getMasteryPercentage,
  getNeedsPracticeChapters,
  getPercentage,
  getStarTotal,
} from './progress.js';

const chapters = [...'abcdefg'].map((id) => ({ id, free: id !== 'd' }));

function buildPlayerWithMastery(masteryByChapterId) {
  const entries = Object.entries(masteryByChapterId).map(([id, mastery]) => [id, { mastery }]);
  return { chapterSummaries: Object.fromEntries(entries) };
}

it.each([
  { share: 0, expected: 0 },
  { share: 0.0002, expected: 1 },
  { share: 0.284, expected: 28 },
  { share: 0.285, expected: 29 },
  { share: 0.9998, expected: 99 },
  { share: 1, expected: 100 },
])('getPercentage shows $share as $expected', ({ share, expected }) => {
  expect(getPercentage(share)).toBe(expected);
});

it('averages mastery over locked and unplayed chapters too', () => {
  expect(getMasteryPercentage(buildPlayerWithMastery({ a: 1, b: 0.4 }), chapters)).toBe(20);
});

it('sums the stars of the best scores', () => {
  const player = { chapterSummaries: { a: { bestScore: 10 }, b: { bestScore: 7 } } };

  expect(getStarTotal(player, chapters)).toBe(4);
});

describe('getNeedsPracticeChapters', () => {
  const listChapterIds = (masteryByChapterId) =>
    getNeedsPracticeChapters(buildPlayerWithMastery(masteryByChapterId), chapters, []).map(
      ({ id }) => id,
    );

  it('lists the five played chapters with the lowest mastery', () => {
    expect(listChapterIds({ b: 0.9, c: 0.5, d: 0, e: 0.2, f: 0.7, g: 0.1 })).toEqual([
      'd',
      'g',
      'e',
      'c',
      'f',
    ]);
  });

  it('replaces mastered chapters with unplayed playable ones', () => {
    expect(listChapterIds({ a: 1, g: 0.9 })).toEqual(['g', 'b', 'c', 'e', 'f']);
  });
});
