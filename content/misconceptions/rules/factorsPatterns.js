/** Counts the factors of a number without 1 and the number itself. */
export function applyTrivialFactorsOmitted(factorCount) {
  return { response: factorCount - 2, misconceptionId: 'trivial-factors-omitted' };
}

/**
 * Gives the term next to the one at `position`.
 * @param {(position: number) => number} getTerm The first term has position 1.
 * @param {-1 | 1} [positionOffset]
 */
export function applySequenceIndexOffByOne(getTerm, position, positionOffset = 1) {
  const response = getTerm(position + positionOffset);
  return { response, misconceptionId: 'sequence-index-off-by-one' };
}

/** Ignores the first term and multiplies `position` by `step`. */
export function applySequenceProportionalScaling(position, step) {
  return { response: position * step, misconceptionId: 'sequence-proportional-scaling' };
}
