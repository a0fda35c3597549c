import { assembleSampleChapter, sampleIllustration } from '../../test/support/sampleChapter.js';

describe('assembleChapter', () => {
  it('gives the same result on every call', () => {
    expect(assembleSampleChapter()).toEqual(assembleSampleChapter());
  });

  it('opens the lesson with the illustration', () => {
    const { chapter, pictures } = assembleSampleChapter();
    const { id } = pictures.find(({ svg }) => svg === sampleIllustration.svg);
    expect(chapter.lessonBlocks[0]).toEqual({ type: 'figure', body: '', imageId: id });
  });

  it('returns exactly the pictures that the chapter refers to', () => {
    const { chapter, pictures } = assembleSampleChapter();
    const imageIds = [...chapter.lessonBlocks, ...chapter.questions]
      .flatMap((item) => [item.imageId, item.explanationImageId])
      .filter(Boolean);
    expect(pictures.map(({ id }) => id)).toEqual([...new Set(imageIds)]);
  });

  it.each([
    { order: 2, isFree: true },
    { order: 3, isFree: false },
  ])('sets free to $isFree when order is $order', ({ order, isFree }) => {
    expect(assembleSampleChapter({ order }).chapter.free).toBe(isFree);
  });
});
