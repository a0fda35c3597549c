import { FEET_TO_INCHES, HOURS_TO_MINUTES, KILOGRAMS_TO_GRAMS } from './conversions.js';
import {
  createMeasure,
  formatMeasure,
  listConversionDistractors,
  listTwoStepDistractors,
} from './measures.js';

describe('formatMeasure', () => {
  it.each([
    { largeCount: 1, smallCount: 0, expected: '1 foot' },
    { largeCount: 0, smallCount: 30, expected: '30 inches' },
    { largeCount: 4, smallCount: 1, expected: '4 feet 1 inch' },
  ])('returns "$expected"', ({ largeCount, smallCount, expected }) => {
    expect(formatMeasure(createMeasure(FEET_TO_INCHES, largeCount, smallCount))).toBe(expected);
  });
});

describe('listConversionDistractors', () => {
  it.each([
    { largeCount: 24, expectedResponses: [2, 240, 384] },
    { largeCount: 5, expectedResponses: [50, 80] },
  ])(
    'includes a quotient only if it is an integer, when largeCount is $largeCount',
    ({ largeCount, expectedResponses }) => {
      const distractors = listConversionDistractors(createMeasure(FEET_TO_INCHES, largeCount));
      expect(distractors.map(({ response }) => response)).toEqual(expectedResponses);
    },
  );

  it('attributes a factor of 100 for hours to time-base-100', () => {
    expect(listConversionDistractors(createMeasure(HOURS_TO_MINUTES, 1, 20))).toContainEqual({
      response: 120,
      misconceptionId: 'time-base-100',
    });
  });
});

describe('listTwoStepDistractors', () => {
  it('drops results that are not positive integers', () => {
    const distractors = listTwoStepDistractors(
      createMeasure(KILOGRAMS_TO_GRAMS, 2),
      (total) => total / 8,
    );
    expect(distractors.map(({ response }) => response)).toEqual([25, 2000]);
  });
});
