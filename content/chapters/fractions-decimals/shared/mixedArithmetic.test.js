import * as fc from 'fast-check';
import {
  convertToMixedNumber,
  createFraction,
  createMixedNumber,
  subtractMixedNumbers,
  sumMixedNumbers,
} from '../../../authoring/index.js';
import { createRandom } from '../../../authoring/random.js';
import {
  drawRegroupingAddends,
  drawRegroupingOperands,
  regroupOneWhole,
} from './mixedArithmetic.js';

function assertForDrawnPairs(drawPair, assertPair) {
  fc.assert(
    fc.property(fc.string(), fc.integer({ min: 3, max: 12 }), (seed, denominator) => {
      assertPair(...drawPair(createRandom(seed, 0), { denominator, maxWhole: 9 }));
    }),
    { seed: 1 },
  );
}

describe('mixed number arithmetic', () => {
  it.each([
    { numerator: 3, expectedText: '3/4' },
    { numerator: 8, expectedText: '2' },
    { numerator: 11, expectedText: '2 3/4' },
  ])('converts $numerator fourths to $expectedText', ({ numerator, expectedText }) => {
    expect(`${convertToMixedNumber(createFraction(numerator, 4))}`).toBe(expectedText);
  });

  it('regroups one whole into denominator parts', () => {
    expect(`${regroupOneWhole(createMixedNumber(4, createFraction(1, 8)))}`).toBe('3 9/8');
  });

  it('adds addends that need regrouping', () => {
    assertForDrawnPairs(drawRegroupingAddends, (first, second) => {
      const sum = sumMixedNumbers([first, second]);
      expect(sum.whole).toBe(first.whole + second.whole + 1);
      expect(sum.value).toBeCloseTo(first.value + second.value, 10);
    });
  });

  it('subtracts operands that need regrouping', () => {
    assertForDrawnPairs(drawRegroupingOperands, (minuend, subtrahend) => {
      const difference = subtractMixedNumbers(minuend, subtrahend);
      expect(difference.whole).toBe(minuend.whole - subtrahend.whole - 1);
      expect(difference.value).toBeCloseTo(minuend.value - subtrahend.value, 10);
    });
  });
});
