import { applyBenchmarkAngleSubstituted, applyProtractorOppositeScale } from './geometry.js';

describe('applyProtractorOppositeScale', () => {
  it('reads 130 for a 50 degree angle', () => {
    expect(applyProtractorOppositeScale(50).response).toBe(130);
  });
});

describe('applyBenchmarkAngleSubstituted', () => {
  it.each([
    {
      behavior: 'solves with each wrong total',
      computeAnswer: (total) => total - 65,
      expectedResponses: [25, 35],
    },
    {
      behavior: 'omits negative results',
      computeAnswer: (total) => total - 95,
      expectedResponses: [5],
    },
    {
      behavior: 'omits fractional results',
      computeAnswer: (total) => total / 3,
      expectedResponses: [30],
    },
  ])('$behavior', ({ computeAnswer, expectedResponses }) => {
    const distractors = applyBenchmarkAngleSubstituted([90, 100], computeAnswer);
    expect(distractors.map(({ response }) => response)).toEqual(expectedResponses);
  });
});
