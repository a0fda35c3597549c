/** Returns `[0, 1, …, length - 1]`. */
export function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

export function sumBy(items, getValue = (item) => item) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns a Map from each key to its items, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById(items) {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

/** Returns a stably sorted copy, ascending by a number or by a string's code units. */
export function sortBy(items, getKey) {
  return [...items].sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    return Number(firstKey > secondKey) - Number(firstKey < secondKey);
  });
}

/** Appends the `addedItems` whose id is not in `items` yet. */
export function unionById(items, addedItems) {
  const itemsById = new Map();
  for (const item of [...items, ...addedItems]) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

/** @param {() => number} getRandom Returns a number from 0 up to, but excluding, 1. */
export function pickRandomItem(items, getRandom) {
  return items[Math.floor(getRandom() * items.length)];
}

/** Returns a shuffled copy. */
export function shuffleItems(items, getRandom) {
  const entries = items.map((item) => ({ item, sortKey: getRandom() }));
  return sortBy(entries, (entry) => entry.sortKey).map((entry) => entry.item);
}
