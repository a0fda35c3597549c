import { getValueKey } from './responseValue.js';

describe('getValueKey', () => {
  it.each([
    { first: '1/2', second: '0.50' },
    { first: '1 1/2 cups', second: '6/4 cups' },
    { first: '$1,200', second: '$1200.00' },
  ])('gives $first and $second one key', ({ first, second }) => {
    expect(getValueKey(first)).toBe(getValueKey(second));
  });

  it.each([
    { first: '28 meters', second: '28 square meters' },
    { first: '1, 2, 4', second: '1, 24' },
    { first: '7 R 3', second: '7 R 2' },
  ])('gives $first and $second different keys', ({ first, second }) => {
    expect(getValueKey(first)).not.toBe(getValueKey(second));
  });
});
