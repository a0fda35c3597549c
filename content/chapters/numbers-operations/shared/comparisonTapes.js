import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';

/**
 * Draws a one-unit tape above a tape of `multiplier` units. `smallerLabel` goes in the single unit,
 * `copyLabel` in each unit of the long tape, and `largerLabel` on a brace below it.
 */
export function drawComparisonTapes({
  smallerName,
  largerName,
  multiplier,
  smallerLabel,
  copyLabel,
  largerLabel,
  totalLabel,
}) {
  return drawTapeDiagram({
    tapes: [
      { label: smallerName, segments: [{ label: smallerLabel }] },
      {
        label: largerName,
        segments: createEqualSegments(multiplier, { label: copyLabel }),
        braces: largerLabel ? [{ label: largerLabel, side: 'below' }] : [],
      },
    ],
    totalLabel,
  });
}

/** Draws the two tapes with every amount filled in. */
export function drawSolvedComparisonTapes({ smallerName, largerName }, { multiplier, smaller }) {
  return drawComparisonTapes({
    smallerName,
    largerName,
    multiplier,
    smallerLabel: smaller,
    copyLabel: smaller,
    largerLabel: multiplier * smaller,
  });
}
