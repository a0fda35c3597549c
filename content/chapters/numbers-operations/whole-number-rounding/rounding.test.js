import * as fc from 'fast-check';
import { getRounding, listRoundingDistractors } from './rounding.js';

describe('getRounding', () => {
  it('returns the nearest multiple, and the upper one at the midpoint', () => {
    const property = fc.property(
      fc.nat(999_999),
      fc.constantFrom(10, 1000, 100_000),
      (value, placeValue) => {
        expect(getRounding(value, placeValue).rounded).toBe(
          Math.round(value / placeValue) * placeValue,
        );
      },
    );
    fc.assert(property, { seed: 1, examples: [[73_500, 1000]] });
  });
});

describe('listRoundingDistractors', () => {
  it.each([
    { value: 39_240, expectedResponses: [39_200] },
    { value: 46_780, expectedResponses: [46_000, 46_800] },
    { value: 39_720, expectedResponses: [39_000, 39_700, 30_000] },
  ])(
    'returns $expectedResponses for $value to the nearest thousand',
    ({ value, expectedResponses }) => {
      expect(listRoundingDistractors(value, 1000).map(({ response }) => response)).toEqual(
        expectedResponses,
      );
    },
  );
});
