import { sumBy } from '../../../src/domain/collections.js';
import { repeatItem } from '../../authoring/lists.js';
import { getLetter } from '../../authoring/tapOptions.js';
import { palette } from '../../drawing/palette.js';
import { createFigure, FIGURE_WIDTH, MIN_REGION_SIZE } from '../parts/figure.js';
import { createLabel, measureLabel } from '../parts/label.js';
import { formatLabelText } from '../parts/labelText.js';
import { describeTapeDiagram } from './altText.js';
import { BRACE_DEPTH, createBrace } from './brace.js';
import { BRACE_FONT_SIZE, BRACE_GAP, layOutTape } from './tape.js';

const MARGIN = 6;
const MAX_SIDE_NAME_WIDTH = 64;
const TOTAL_LABEL_OFFSET = BRACE_GAP + BRACE_DEPTH + 4;
const TAPE_FILLS = [palette.lightOrange, palette.lightBlue, palette.lightGreen, palette.lightTeal];

/** Returns `count` copies of `segment`, for a tape's `segments`. */
export function createEqualSegments(count, segment = {}) {
  return repeatItem(segment, count);
}

function normalizeTapes(tapes, tapTarget) {
  return tapes.map(({ label, segments, braces = [] }, tapeIndex) => ({
    label: label ?? (tapTarget === 'tape' ? getLetter(tapeIndex) : ''),
    segments: segments.map((segment, index) => ({
      value: segment.value ?? 1,
      style: segment.style ?? 'solid',
      label: formatLabelText(segment.label),
    })),
    braces: braces.map((brace) => ({
      side: 'above',
      startIndex: 0,
      endIndex: segments.length - 1,
      ...brace,
      label: formatLabelText(brace.label),
    })),
  }));
}

/** Finds the horizontal extent of the longest tape. Long names go above their tapes. */
function measureFrame({ tapes, totalLabel }) {
  const nameWidth = Math.max(...tapes.map((tape) => measureLabel(tape.label).width));
  const hasSideNames = nameWidth > 0 && nameWidth <= MAX_SIDE_NAME_WIDTH;
  const left = MARGIN + (hasSideNames ? Math.ceil(nameWidth) + 8 : 0);
  const totalWidth = TOTAL_LABEL_OFFSET + measureLabel(totalLabel, BRACE_FONT_SIZE).width + 2;
  const right = FIGURE_WIDTH - (totalLabel ? Math.max(MIN_REGION_SIZE, totalWidth) : MARGIN);
  const maxValue = Math.max(...tapes.map((tape) => sumBy(tape.segments, ({ value }) => value)));
  return { hasSideNames, left, right, scale: (right - left) / maxValue };
}

function layOutRows({ tapes, tapTarget }, { hasSideNames, left, scale }) {
  const rows = [];
  let y = 0;
  for (const [index, tape] of tapes.entries()) {
    const nameHeight = tape.label && !hasSideNames ? measureLabel(tape.label).height + 6 : 0;
    const fill = TAPE_FILLS[index % TAPE_FILLS.length];
    const top = y + MARGIN + nameHeight;
    const layout = layOutTape(tape, { left, top, scale, fill, tapTarget });
    const namePosition = hasSideNames
      ? { x: left - 8, y: layout.barBox.y + layout.barBox.height / 2, anchor: 'end' }
      : { x: left, y: top - nameHeight / 2 - 2, anchor: 'start' };
    const box = { x: 0, y, width: FIGURE_WIDTH, height: layout.bottom + MARGIN - y };
    const name = tape.label && createLabel(tape.label, namePosition);
    rows.push({ ...layout, label: tape.label, box, elements: [name, layout.elements] });
    y += box.height;
  }
  return rows;
}

function layOutTotalBrace(label, rows, right) {
  const top = rows[0].barBox.y;
  const bottom = rows.at(-1).barBox.y + rows.at(-1).barBox.height;
  const x = right + BRACE_GAP;
  const labelPosition = { x: right + TOTAL_LABEL_OFFSET, y: (top + bottom) / 2, anchor: 'start' };
  return {
    label,
    box: { x: right, y: top, width: FIGURE_WIDTH - right, height: bottom - top },
    elements: [
      createBrace({ x, y: top }, { x, y: bottom }, 'right'),
      createLabel(label, { ...labelPosition, fontSize: BRACE_FONT_SIZE }),
    ],
  };
}

function createRegions(tapTarget, rows, totalBraces) {
  if (tapTarget === 'tape') {
    return rows.map(({ label, box }) => ({ id: label, label: `Tape ${label}`, ...box }));
  }
  if (tapTarget === 'brace') {
    const braces = [...rows.flatMap((row) => row.braces), ...totalBraces];
    return braces.map(({ label, box }) => ({ id: label, label: `Brace ${label}`, ...box }));
  }
  return [];
}

/**
 * Draws 1 to 5 left-aligned tapes on one scale. Every label is math text or a number.
 * @param {object} parameters
 * @param {Array<object>} parameters.tapes
 * @param {string} [parameters.tapes[].label] The tape's name: beside it, or above it when long.
 * @param {Array<{ value?: number, label?: string | number, style?: string }>} parameters.tapes[].segments
 *   `value` (default 1) sets the length, and must leave room for `label`. `style` is `solid`
 *   (default), `striped`, `empty` or `dashed`; `dashed` suits a difference, or a "…" for parts
 *   that are not drawn.
 * @param {Array<{ label: string | number, side?: 'above' | 'below', startIndex?: number, endIndex?: number }>} [parameters.tapes[].braces]
 *   Each spans the segments from `startIndex` to `endIndex` inclusive: by default all, from above.
 * @param {boolean} [parameters.tapes[].isReference] Excludes the tape from the tap regions.
 * @param {string | number} [parameters.totalLabel] Labels a brace on the right of all the tapes.
 * @param {'tape' | 'brace'} [parameters.tapTarget] The region id of a tape or brace is its label,
 *   and an unnamed tape gets the letter of its index. A brace must be 44 pt wide: a sixth of the
 *   longest tape, or a fourth of it between side names and a total.
 */
export function drawTapeDiagram({ tapes, totalLabel, tapTarget }) {
  const diagram = {
    tapes: normalizeTapes(tapes, tapTarget),
    totalLabel: formatLabelText(totalLabel),
    tapTarget,
  };
  const frame = measureFrame(diagram);
  const rows = layOutRows(diagram, frame);
  const totalBraces = totalLabel ? [layOutTotalBrace(diagram.totalLabel, rows, frame.right)] : [];
  const targetRows = rows.filter((_, index) => !tapes[index].isReference);
  return createFigure({
    type: 'tapeDiagram',
    height: sumBy(rows, (row) => row.box.height),
    elements: [...rows, ...totalBraces].map((item) => item.elements),
    altText: describeTapeDiagram(diagram),
    regions: createRegions(tapTarget, targetRows, totalBraces),
  });
}
