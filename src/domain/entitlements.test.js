import {
  AD_REMOVAL_PRODUCT_ID,
  FULL_CONTENT_PRODUCT_ID,
  getNextPlayableChapter,
  isChapterPlayable,
} from './entitlements.js';

describe('isChapterPlayable', () => {
  it.each([
    { productId: FULL_CONTENT_PRODUCT_ID, active: true, expected: true },
    { productId: FULL_CONTENT_PRODUCT_ID, active: false, expected: false },
    { productId: AD_REMOVAL_PRODUCT_ID, active: true, expected: false },
  ])(
    'is $expected for a paid chapter when $productId has active $active',
    ({ expected, ...entitlement }) => {
      expect(isChapterPlayable({ free: false }, [entitlement])).toBe(expected);
    },
  );

  it('is false for a chapter that has left the bank', () => {
    expect(
      isChapterPlayable(undefined, [{ productId: FULL_CONTENT_PRODUCT_ID, active: true }]),
    ).toBe(false);
  });
});

it.each([
  { chapterId: 'first', expectedId: 'last' },
  { chapterId: 'last', expectedId: 'first' },
])('the next playable chapter after $chapterId is $expectedId', ({ chapterId, expectedId }) => {
  const chapters = ['first', 'locked', 'last'].map((id) => ({ id, free: id !== 'locked' }));

  expect(getNextPlayableChapter(chapters, chapterId, []).id).toBe(expectedId);
});
