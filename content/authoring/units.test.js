import { createFraction } from './fractions.js';
import { formatFractionAmount } from './units.js';

describe('formatFractionAmount', () => {
  it.each([
    { numerator: 3, unit: 'cup', expectedText: '3/4 cup' },
    { numerator: 5, unit: 'cup', expectedText: '5/4 cups' },
    { numerator: 5, unit: 'foot', expectedText: '5/4 feet' },
    { numerator: 3, unit: 'inch', expectedText: '3/4 inch' },
    { numerator: 5, unit: 'inch', expectedText: '5/4 inches' },
    { numerator: 5, unit: 'glass', expectedText: '5/4 glasses' },
  ])('gives $expectedText', ({ numerator, unit, expectedText }) => {
    expect(formatFractionAmount(createFraction(numerator, 4), unit)).toBe(expectedText);
  });
});
