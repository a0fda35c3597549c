import { createRange, formatList } from '../../../authoring/index.js';
import { drawDotArrays } from '../../../figures/dotArray.js';

/** Returns the factors of a positive integer in ascending order. */
export function listFactors(value) {
  return createRange(value + 1).filter((candidate) => candidate > 0 && value % candidate === 0);
}

/** Returns each `[lesserFactor, greaterFactor]` pair, starting with `[1, value]`. */
export function listFactorPairs(value) {
  return listFactors(value)
    .filter((factor) => factor * factor <= value)
    .map((factor) => [factor, value / factor]);
}

/** Returns the first `count` positive multiples of `base`. */
export function listMultiples(base, count) {
  return createRange(count).map((index) => base * (index + 1));
}

export function isPrime(value) {
  return listFactors(value).length === 2;
}

/** Gives "1 × 12, 2 × 6, and 3 × 4" for 12. */
export function formatFactorPairs(value) {
  return formatList(listFactorPairs(value).map((pair) => pair.join(' × ')));
}

/** Draws one captioned dot array for each factor pair of `value`. */
export function drawFactorArrays(value) {
  const arrays = listFactorPairs(value).map(([rowCount, columnCount]) => ({
    rowCount,
    columnCount,
    caption: `${rowCount} × ${columnCount}`,
  }));
  return drawDotArrays({ arrays });
}
