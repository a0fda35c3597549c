import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';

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
export function drawComparisonTapes({ names, smallerAmount, multiplier }) {
  return drawTapeDiagram({
    tapes: [1, multiplier].map((count, index) => ({
      label: names[index],
      segments: createEqualSegments(count, { label: smallerAmount }),
    })),
    totalLabel: 'n',
  });
}
