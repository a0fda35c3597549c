import * as fc from 'fast-check';
import { createRandom } from '../../../authoring/random.js';
import { createFraction, drawAddends, formatMeasure, sumFractions } from './fraction.js';

describe('createFraction', () => {
  it('interpolates with unsimplified terms', () => {
    expect(`${createFraction(2, 4)}`).toBe('2/4');
  });
});

describe('drawAddends', () => {
  it('keeps the sum below 1 by default', () => {
    fc.assert(
      fc.property(fc.string(), fc.integer({ min: 4, max: 12 }), (seed, denominator) => {
        const addends = drawAddends(createRandom(seed, 0), { denominator });
        expect(sumFractions(addends).value).toBeLessThan(1);
      }),
      { seed: 1 },
    );
  });
});

describe('formatMeasure', () => {
  it.each([
    { numerator: 3, unit: 'cup', expectedText: '3/4 cup' },
    { numerator: 5, unit: 'cup', expectedText: '5/4 cups' },
    { numerator: 5, unit: 'foot', expectedText: '5/4 feet' },
    { numerator: 3, unit: 'inch', expectedText: '3/4 inch' },
    { numerator: 5, unit: 'inch', expectedText: '5/4 inches' },
    { numerator: 5, unit: 'glass', expectedText: '5/4 glasses' },
  ])('gives $expectedText', ({ numerator, unit, expectedText }) => {
    expect(formatMeasure(createFraction(numerator, 4), unit)).toBe(expectedText);
  });
});
