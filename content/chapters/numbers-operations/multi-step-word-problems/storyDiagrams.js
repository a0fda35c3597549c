import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import { drawComparisonTapes } from '../shared/comparisonTapes.js';

/**
 * Draws equal groups above the same amount split into `usedCount` and an unknown rest.
 * @param {string} [parameters.usedLabel] Adds braces: this label under `usedCount`, and "left" under the rest.
 */
export function drawRemainingTapes({ groupCount, groupSize, usedCount, usedLabel }) {
  const segments = [
    { value: usedCount, label: usedCount },
    { value: groupCount * groupSize - usedCount, label: 'n', style: 'dashed' },
  ];
  const braces = usedLabel && [
    { label: usedLabel, side: 'below', endIndex: 0 },
    { label: 'left', side: 'below', startIndex: 1 },
  ];
  return drawTapeDiagram({
    tapes: [
      { segments: createEqualSegments(groupCount, { value: groupSize, label: groupSize }) },
      { segments, braces },
    ],
  });
}

/** Draws an amount, `multiplier` copies of it, and their unknown total. */
export function drawComparisonTotalTapes({ names, smallerAmount, multiplier }) {
  const [smallerName, largerName] = names;
  const labels = { smallerLabel: smallerAmount, copyLabel: smallerAmount, totalLabel: 'n' };
  return drawComparisonTapes({ smallerName, largerName, multiplier, ...labels });
}
