import * as fc from 'fast-check';
import { parseNumberResponse } from '../../src/domain/responseParsing.js';
import {
  formatDecimal,
  formatDuration,
  formatMixedNumber,
  formatMoney,
  formatPartCount,
  formatTimeOfDay,
} from './quantityFormat.js';

describe('quantity formats', () => {
  it.each([
    { numerator: 0, expected: '0' },
    { numerator: 3, expected: '3/4' },
    { numerator: 6, expected: '1 2/4' },
    { numerator: 8, expected: '2' },
  ])('formats $numerator fourths as $expected', ({ numerator, expected }) => {
    expect(formatMixedNumber(numerator, 4)).toBe(expected);
  });

  it('names the parts of a fraction in unit form', () => {
    expect(formatPartCount(3, 2)).toBe('3 halves');
  });

  it.each([
    { hundredths: 0, expected: '0' },
    { hundredths: 7, expected: '0.07' },
    { hundredths: 150, expected: '1.5' },
    { hundredths: 1000, expected: '10' },
  ])('formats $hundredths hundredths as $expected', ({ hundredths, expected }) => {
    expect(formatDecimal(hundredths)).toBe(expected);
  });

  it('keeps the exact value of any count of hundredths', () => {
    const property = fc.property(fc.nat(100_000_000), (hundredths) => {
      const { value } = parseNumberResponse(formatDecimal(hundredths));
      expect(value.mul(100).toString()).toBe(String(hundredths));
    });
    fc.assert(property, { seed: 1 });
  });

  it('gives money two decimal places', () => {
    expect(formatMoney(120_050)).toBe('$1,200.50');
  });

  it('throws when cents is not an integer', () => {
    expect(() => formatMoney(3.5)).toThrow('received 3.5');
  });

  it.each([
    { minutesAfterMidnight: 5, expected: '12:05 a.m.' },
    { minutesAfterMidnight: 719, expected: '11:59 a.m.' },
    { minutesAfterMidnight: 720, expected: '12:00 p.m.' },
    { minutesAfterMidnight: 845, expected: '2:05 p.m.' },
  ])('formats minute $minutesAfterMidnight as $expected', ({ minutesAfterMidnight, expected }) => {
    expect(formatTimeOfDay(minutesAfterMidnight)).toBe(expected);
  });

  it.each([
    { minuteCount: 59, expected: '59 minutes' },
    { minuteCount: 61, expected: '1 hour 1 minute' },
    { minuteCount: 120, expected: '2 hours' },
  ])('formats a duration of $minuteCount as $expected', ({ minuteCount, expected }) => {
    expect(formatDuration(minuteCount)).toBe(expected);
  });
});
