import { createRange } from '../../../src/domain/collections.js';

const PATTERNS = ['shaded', 'striped', 'dotted'];

/**
 * Expands the parameters of one bar into its wholes.
 * @returns {Array<Array<{ relativeWidth: number, pattern?: string, isCrossedOut: boolean }>>} The
 *   parts of each whole, from left to right.
 */
export function splitIntoWholes({
  numerator = 0,
  denominator,
  groupSizes = [numerator],
  crossedOutCount = 0,
  partWidths = createRange(denominator).map(() => 1),
}) {
  const patterns = groupSizes.flatMap((groupSize, groupIndex) =>
    createRange(groupSize).map(() => PATTERNS[groupIndex % PATTERNS.length]),
  );
  const filledCount = patterns.length;
  if (crossedOutCount > filledCount) {
    throw new RangeError(
      `crossedOutCount must be at most ${filledCount}, received ${crossedOutCount}`,
    );
  }
  const wholeCount = Math.max(1, Math.ceil(filledCount / partWidths.length));
  return createRange(wholeCount).map((wholeIndex) =>
    partWidths.map((relativeWidth, indexInWhole) => {
      const partIndex = wholeIndex * partWidths.length + indexInWhole;
      const isCrossedOut = partIndex < filledCount && partIndex >= filledCount - crossedOutCount;
      return { relativeWidth, pattern: patterns[partIndex], isCrossedOut };
    }),
  );
}
