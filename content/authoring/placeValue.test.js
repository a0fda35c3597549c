import * as fc from 'fast-check';
import { sumBy } from '../../src/domain/collections.js';
import {
  drawDistinctDigitNumber,
  drawNumberWithDigit,
  formatPlaceCount,
  getExpandedAddends,
  getPlaceName,
  replaceDigit,
} from './placeValue.js';
import { createRandom } from './random.js';

describe('place value helpers', () => {
  it('expands any number into addends that sum to it', () => {
    const property = fc.property(fc.nat(1_000_000), (value) => {
      expect(sumBy(getExpandedAddends(value))).toBe(value);
    });
    fc.assert(property, { seed: 1 });
  });

  it('omits zero addends', () => {
    expect(getExpandedAddends(4062)).toEqual([4000, 60, 2]);
  });

  it('replaces only the digit at placeValue', () => {
    expect(replaceDigit(55_555, 100, 0)).toBe(55_055);
  });

  it('uses the singular unit name when count is 1', () => {
    expect(formatPlaceCount(1, 10_000)).toBe('1 ten thousand');
  });

  it('throws when placeValue is not a power of ten', () => {
    expect(() => getPlaceName(3)).toThrow('received 3');
  });

  it('draws distinct nonzero digits', () => {
    const value = drawDistinctDigitNumber(createRandom('seed', 0), 9);
    expect([...String(value)].sort().join('')).toBe('123456789');
  });

  it('draws a number with digit at placeValue', () => {
    const options = { digitCount: 4, digit: 7, placeValue: 100 };
    expect(String(drawNumberWithDigit(createRandom('seed', 0), options))).toMatch(/^\d7\d\d$/);
  });
});
