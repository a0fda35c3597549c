import { sumBy } from '../../../src/domain/collections.js';
import { palette } from '../../drawing/palette.js';
import { createLines, createRect } from '../../drawing/svg.js';
import { MIN_REGION_SIZE } from '../parts/figure.js';
import { createLabel, measureLabel } from '../parts/label.js';
import { createHatching } from '../parts/marks.js';
import { BRACE_DEPTH, createBrace } from './brace.js';
import { splitIntoRuns } from './runs.js';

export const BRACE_FONT_SIZE = 15;
export const BRACE_GAP = 4;
const MIN_BAR_HEIGHT = 32;

function getSpanBox(segments) {
  return { ...segments[0].box, width: sumBy(segments, (segment) => segment.box.width) };
}

function drawRun(run, fill) {
  const box = getSpanBox(run);
  const { style } = run[0];
  const styleAttributes = {
    solid: { fill },
    striped: {},
    empty: { fill: palette.white },
    dashed: { strokeDasharray: '3 5', strokeWidth: 1.5 },
  };
  const dividers = run.slice(1).map(({ box: { x, y, height } }) => [
    { x, y },
    { x, y: y + height },
  ]);
  return [
    style === 'striped' && createHatching(box, palette.purple),
    createRect({ ...box, ...styleAttributes[style] }),
    createLines(dividers),
  ];
}

function drawSegmentText({ label, style, box }) {
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const { width, height } = measureLabel(label);
  if (width + 3 > box.width) {
    throw new RangeError(`label "${label}" is wider than its ${Math.round(box.width)} pt segment`);
  }
  const backdropWidth = Math.min(width + 8, box.width - 2);
  const backdrop = createRect({
    x: x - backdropWidth / 2,
    y: y - height / 2 - 2,
    width: backdropWidth,
    height: height + 4,
    rx: 4,
    fill: palette.white,
    stroke: 'none',
  });
  return label && [style === 'striped' && backdrop, createLabel(label, { x, y })];
}

function measureBraceRow(braces, side, minHeight) {
  const heights = braces
    .filter((brace) => brace.side === side)
    .map(({ label }) => BRACE_GAP + BRACE_DEPTH + measureLabel(label, BRACE_FONT_SIZE).height + 4);
  return heights.length > 0 ? Math.max(minHeight, ...heights) : 0;
}

/** `edgeY` is the edge of the tape that the brace faces, and `rowHeight` the room beyond it. */
function layOutBrace({ label, side, startIndex, endIndex }, { segments, edgeY, rowHeight }) {
  const { x, width } = getSpanBox(segments.slice(startIndex, endIndex + 1));
  const direction = side === 'above' ? -1 : 1;
  const y = edgeY + direction * BRACE_GAP;
  const labelY =
    y + direction * (BRACE_DEPTH + 3 + measureLabel(label, BRACE_FONT_SIZE).height / 2);
  return {
    label,
    box: { x, y: side === 'above' ? edgeY - rowHeight : edgeY, width, height: rowHeight },
    elements: [
      createBrace({ x: x + 1, y }, { x: x + width - 1, y }, side),
      createLabel(label, { x: x + width / 2, y: labelY, fontSize: BRACE_FONT_SIZE }),
    ],
  };
}

/**
 * Lays out one tape and its braces downward from `top`. `scale` is in points per unit of value.
 * @returns {{ elements, barBox, segments, braces, bottom }} Each segment and brace has a `box`.
 */
export function layOutTape(tape, { left, top, scale, fill, tapTarget }) {
  const minBraceRowHeight = tapTarget === 'brace' ? MIN_REGION_SIZE : 0;
  const aboveHeight = measureBraceRow(tape.braces, 'above', minBraceRowHeight);
  const belowHeight = measureBraceRow(tape.braces, 'below', minBraceRowHeight);
  const y = top + aboveHeight;
  const height = Math.max(
    MIN_BAR_HEIGHT,
    ...tape.segments.map(({ label }) => Math.ceil(measureLabel(label).height) + 10),
  );
  const segments = tape.segments.map((segment, index) => {
    const x = left + scale * sumBy(tape.segments.slice(0, index), ({ value }) => value);
    return { ...segment, box: { x, y, width: scale * segment.value, height } };
  });
  const lowerEdgeY = y + height;
  const braceRows = {
    above: { segments, edgeY: y, rowHeight: aboveHeight },
    below: { segments, edgeY: lowerEdgeY, rowHeight: belowHeight },
  };
  const braces = tape.braces.map((brace) => layOutBrace(brace, braceRows[brace.side]));
  return {
    elements: [
      splitIntoRuns(segments, ({ style }) => style).map((run) => drawRun(run, fill)),
      segments.map(drawSegmentText),
      braces.map((brace) => brace.elements),
    ],
    barBox: getSpanBox(segments),
    segments,
    braces,
    bottom: lowerEdgeY + belowHeight,
  };
}
