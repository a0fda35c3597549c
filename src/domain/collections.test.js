import seedrandom from 'seedrandom';
import {
  createRange,
  groupBy,
  pickRandomItem,
  shuffleItems,
  sortBy,
  unionById,
} from './collections.js';

it('sortBy keeps the order of equal keys', () => {
  expect(sortBy(['pear', 'fig', 'kiwi'], (word) => word.length)).toEqual(['fig', 'pear', 'kiwi']);
});

it('sortBy compares numbers by value in a copy', () => {
  expect(sortBy(Object.freeze([10, 9]), (value) => value)).toEqual([9, 10]);
});

it('groupBy keeps the order within a group', () => {
  expect(groupBy([5, 2, 3], (value) => value % 2).get(1)).toEqual([5, 3]);
});

it('unionById keeps the first item with each id', () => {
  const items = unionById([{ id: 'one', value: 1 }], [{ id: 'one', value: 2 }, { id: 'two' }]);

  expect(items).toEqual([{ id: 'one', value: 1 }, { id: 'two' }]);
});

it.each([
  { randomValue: 0, expected: 0 },
  { randomValue: 0.999, expected: 2 },
])('pickRandomItem maps $randomValue to index $expected of 3', ({ randomValue, expected }) => {
  expect(pickRandomItem(createRange(3), () => randomValue)).toBe(expected);
});

it('shuffleItems reaches every permutation', () => {
  const getRandom = seedrandom('shuffle');
  const orders = createRange(60).map(() => shuffleItems([1, 2, 3], getRandom).join(''));

  expect(new Set(orders)).toEqual(new Set(['123', '132', '213', '231', '312', '321']));
});
