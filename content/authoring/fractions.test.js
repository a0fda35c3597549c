import { convertToMixedNumber, createFraction } from './fractions.js';

describe('createFraction', () => {
  it('interpolates with unsimplified terms', () => {
    expect(`${createFraction(2, 4)}`).toBe('2/4');
  });
});

describe('convertToMixedNumber', () => {
  it.each([
    { numerator: 3, expectedText: '3/4' },
    { numerator: 8, expectedText: '2' },
    { numerator: 10, expectedText: '2 2/4' },
  ])('gives $expectedText for $numerator fourths', ({ numerator, expectedText }) => {
    expect(String(convertToMixedNumber(createFraction(numerator, 4)))).toBe(expectedText);
  });
});
