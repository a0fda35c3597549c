import { capitalizeText } from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import { formatMeasure, formatTotal } from './measures.js';

/** Draws a two-column table. The rows after the first `knownRowCount` have a question mark. */
export function drawConversionTable({
  conversion,
  largeCounts,
  knownRowCount = largeCounts.length,
}) {
  return drawDataTable({
    headers: [conversion.largeUnit, conversion.smallUnit].map((unit) =>
      capitalizeText(unit.plural),
    ),
    rows: largeCounts.map((count, index) => [
      count,
      index < knownRowCount ? count * conversion.factor : '?',
    ]),
  });
}

/** Draws the two units of `conversion` on aligned number lines, from 0 to `largeCount`. */
export function drawConversionLine({ largeUnit, smallUnit, factor }, largeCount) {
  const createScale = (unit, max) => ({
    title: capitalizeText(unit.plural),
    max,
    intervalCount: largeCount,
  });
  return drawNumberLine({
    ...createScale(largeUnit, largeCount),
    secondaryScale: createScale(smallUnit, largeCount * factor),
  });
}

/** Compares `measure` with `subtrahend`, a count of its small unit. */
export function drawDifferenceTapes(measure, subtrahend) {
  const difference = measure.total - subtrahend;
  return drawTapeDiagram({
    tapes: [
      {
        segments: [{ value: measure.total, label: formatTotal(measure) }],
        braces: [{ label: formatMeasure(measure) }],
      },
      {
        segments: [
          { value: subtrahend, label: subtrahend },
          { value: difference, label: difference, style: 'dashed' },
        ],
      },
    ],
  });
}
