import { formatFraction } from '../../../authoring/index.js';
import { drawDecimalGrid } from '../../../figures/decimalGrid.js';

/**
 * Pairs `hundredthCount`, at most 29, with a number of tenths that keeps the sum below 1.
 * `total` counts hundredths. `tenths`, `hundredths` and `sum` are fractions in math text.
 */
export function drawAddends(random, hundredthCount) {
  const tenthCount = random.pickInRotation([3, 6, 2, 5, 7, 4]);
  const total = tenthCount * 10 + hundredthCount;
  return {
    tenthCount,
    hundredthCount,
    total,
    tenths: formatFraction(tenthCount, 10),
    hundredths: formatFraction(hundredthCount, 100),
    sum: formatFraction(total, 100),
  };
}

export function drawSumGrid({ tenthCount, hundredthCount }) {
  return drawDecimalGrid({
    grids: [{ partCount: 100, shadedCount: tenthCount * 10, hatchedCount: hundredthCount }],
  });
}

export function explainRenaming({ tenths, tenthCount }) {
  return `Rename the tenths so that all the parts are the same size: ${tenths} = ${tenthCount * 10}/100.`;
}
