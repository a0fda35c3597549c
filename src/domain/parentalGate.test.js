import * as fc from 'fast-check';
import seedrandom from 'seedrandom';
import { createGateQuestion, createRecoveryCode, formatRecoveryCode } from './parentalGate.js';

describe('createGateQuestion', () => {
  it('draws factors from 12 to 99 that are not multiples of 10', () => {
    const property = fc.property(fc.string(), (seed) => {
      const { firstFactor, secondFactor } = createGateQuestion(seedrandom.alea(seed));

      for (const factor of [firstFactor, secondFactor]) {
        expect(String(factor)).toMatch(/^(1[2-9]|[2-9][1-9])$/);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('createRecoveryCode', () => {
  it.each([
    { lastGroup: '0000000000ff', expectedCode: '00000255' },
    { lastGroup: 'ffffffffffff', expectedCode: '76710655' },
  ])('returns $expectedCode for a UUID that ends in $lastGroup', ({ lastGroup, expectedCode }) => {
    expect(createRecoveryCode(`12345678-1234-4234-8234-${lastGroup}`)).toBe(expectedCode);
  });
});

describe('formatRecoveryCode', () => {
  it('groups the digits in fours', () => {
    expect(formatRecoveryCode('00120034')).toBe('0012 0034');
  });
});
