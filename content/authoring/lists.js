import { createRange } from '../../src/domain/collections.js';

/** Returns the integers from `min` to `max`, both included. */
export function listIntegers(min, max) {
  return createRange(max - min + 1).map((index) => min + index);
}

export function repeatItem(item, count) {
  return Array(count).fill(item);
}

export function areItemsDistinct(items) {
  return new Set(items).size === items.length;
}
