import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import { drawComparisonTapes } from '../shared/comparisonTapes.js';

/** Draws equal groups above the same amount split into `usedCount` and an unknown rest. */
export function drawRemainingTapes({ groupCount, groupSize, usedCount, names = [] }) {
  const unknownSegment = { value: groupCount * groupSize - usedCount, label: 'n', style: 'dashed' };
  return drawTapeDiagram({
    tapes: [
      {
        label: names[0],
        segments: createEqualSegments(groupCount, { value: groupSize, label: groupSize }),
      },
      { label: names[1], segments: [{ value: usedCount, label: usedCount }, unknownSegment] },
    ],
  });
}

/** Draws an amount, `multiplier` copies of it, and their unknown total. */
export function drawComparisonTotalTapes({ names, smallerAmount, multiplier }) {
  const [smallerName, largerName] = names;
  const labels = { smallerLabel: smallerAmount, copyLabel: smallerAmount, totalLabel: 'n' };
  return drawComparisonTapes({ smallerName, largerName, multiplier, ...labels });
}
