import { createRange } from '../../../authoring/index.js';
import { formatFactorPairs, isPrime, listFactors, listMultiples } from './factors.js';

describe('listFactors', () => {
  it('includes 1 and the value', () => {
    expect(listFactors(18)).toEqual([1, 2, 3, 6, 9, 18]);
  });
});

describe('formatFactorPairs', () => {
  it('lists the equal factors of a square number once', () => {
    expect(formatFactorPairs(16)).toBe('1 × 16, 2 × 8, and 4 × 4');
  });
});

describe('listMultiples', () => {
  it('starts at the base', () => {
    expect(listMultiples(7, 3)).toEqual([7, 14, 21]);
  });
});

describe('isPrime', () => {
  it('accepts exactly the primes below 30', () => {
    expect(createRange(30).filter(isPrime)).toEqual([2, 3, 5, 7, 11, 13, 17, 19, 23, 29]);
  });
});
