import { createRange } from '../../../src/domain/collections.js';
import { formatCount, formatNumber } from '../../../src/domain/numberFormat.js';

const TICK_TOLERANCE = 1e-6;

/**
 * @typedef {object} Scale
 * @property {number} [min] The value at the first tick. Defaults to 0.
 * @property {number} max The value at the last tick.
 * @property {number} intervalCount Spaces between the first and last ticks.
 * @property {number} labelInterval Spaces from one numbered tick to the next.
 */

/** Returns each tick's `index`, its `ratio` along the scale from 0 to 1, and its `label` or null. */
export function createTicks({ min = 0, max, intervalCount, labelInterval }) {
  return createRange(intervalCount + 1).map((index) => {
    const ratio = index / intervalCount;
    const value = Number((min + ratio * (max - min)).toFixed(2));
    return { index, ratio, label: index % labelInterval === 0 ? formatNumber(value) : null };
  });
}

/** Returns the tick at `value`. Throws when there is none, since the value could not be read. */
export function findTick(scale, value) {
  const { min = 0, max } = scale;
  const ratio = (value - min) / (max - min);
  const tick = createTicks(scale).find((other) => Math.abs(other.ratio - ratio) < TICK_TOLERANCE);
  if (!tick) {
    throw new RangeError(`value must lie on a tick from ${min} to ${max}, received ${value}`);
  }
  return tick;
}

export function describeScale(scale) {
  const labels = createTicks(scale).flatMap(({ label }) => label ?? []);
  const spaces = formatCount(scale.labelInterval, 'space', 'equal spaces');
  return `numbered ${labels.join('; ')}, with ${spaces} from one number to the next`;
}

/** Locates `value` as a child would count it: "3 spaces past 2", or "at 2" on a numbered tick. */
export function describePosition(scale, value) {
  const { index } = findTick(scale, value);
  const spaceCount = index % scale.labelInterval;
  const { label } = createTicks(scale)[index - spaceCount];
  return spaceCount === 0 ? `at ${label}` : `${formatCount(spaceCount, 'space')} past ${label}`;
}
