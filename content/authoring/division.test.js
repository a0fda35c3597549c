import { divideWithRemainder, formatDivisionEquation } from './division.js';

describe('formatDivisionEquation', () => {
  it.each([
    { dividend: 38, expectedText: '38 ÷ 5 = 7 R 3' },
    { dividend: 6000, expectedText: '6,000 ÷ 5 = 1,200' },
  ])('gives $expectedText', ({ dividend, expectedText }) => {
    expect(formatDivisionEquation(divideWithRemainder(dividend, 5))).toBe(expectedText);
  });
});
