import { convertToPartCount, mapResponse, propagateErrors } from './distractors.js';

const createDistractor = (response) => ({ response, misconceptionId: 'time-base-100' });

describe('mapResponse', () => {
  it('converts the response and keeps the misconception', () => {
    expect(mapResponse(createDistractor(200), (total) => total + 5)).toEqual(createDistractor(205));
  });
});

describe('convertToPartCount', () => {
  it.each([
    { response: '6/4', expectedCount: 6 },
    { response: '2 3/4', expectedCount: 11 },
  ])('counts $expectedCount fourths in $response', ({ response, expectedCount }) => {
    expect(convertToPartCount(createDistractor(response), 4).response).toBe(expectedCount);
  });
});

describe('propagateErrors', () => {
  it('drops results that are not positive integers', () => {
    const distractors = [4, 13, 20].map(createDistractor);
    expect(propagateErrors(distractors, (total) => (total - 10) / 2)).toEqual([
      createDistractor(5),
    ]);
  });
});
