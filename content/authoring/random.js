import seedrandom from 'seedrandom';
import { pickRandomItem, shuffleItems } from '../../src/domain/collections.js';

const MAX_DRAW_COUNT = 2000;

/**
 * Creates the random source of one question. Equal arguments give equal sequences.
 * @param {string} seed Shared by all questions of one template.
 * @param {number} questionIndex The question's index in its template.
 */
export function createRandom(seed, questionIndex) {
  const getRandom = seedrandom(`${seed}.${questionIndex}`);
  const rotationIndex = Math.abs(seedrandom(seed).int32()) + questionIndex;

  return {
    /** Returns an integer from `min` to `max`, both included. */
    drawInteger(min, max) {
      if (!Number.isInteger(min) || !Number.isInteger(max) || min > max) {
        throw new RangeError(`min and max must be ascending integers, received ${min} and ${max}`);
      }
      return min + Math.floor(getRandom() * (max - min + 1));
    },

    /** Calls `drawValue` until `isAccepted(value)` holds, and returns that value. */
    drawUntil(drawValue, isAccepted) {
      for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount += 1) {
        const value = drawValue();
        if (isAccepted(value)) return value;
      }
      throw new RangeError(`no value satisfied ${isAccepted} in ${MAX_DRAW_COUNT} draws`);
    },

    pickItem(items) {
      assertMinLength(items, 1);
      return pickRandomItem(items, getRandom);
    },

    /** Returns `count` of the `items`, without replacement, in random order. */
    pickItems(items, count) {
      assertMinLength(items, count);
      return shuffleItems(items, getRandom).slice(0, count);
    },

    /**
     * Gives each question of the template the next item, so none repeats before all have appeared.
     * The result is the same on every redraw, and lists of equal length advance together.
     */
    pickInRotation(items) {
      assertMinLength(items, 1);
      return items[rotationIndex % items.length];
    },

    shuffleItems: (items) => shuffleItems(items, getRandom),
  };
}

function assertMinLength(items, minLength) {
  if (items.length < minLength) {
    throw new RangeError(`items.length must be at least ${minLength}, received ${items.length}`);
  }
}
