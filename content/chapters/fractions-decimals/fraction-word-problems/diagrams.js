import { drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';

const UNKNOWN_LABEL = '?';

function createSegment(amount, unknown) {
  return amount === unknown
    ? { value: amount.value, label: UNKNOWN_LABEL, style: 'empty' }
    : { value: amount.value, label: String(amount) };
}

/** Draws one tape of `parts` under a brace for `total`. `unknown` is `total` or one of the `parts`. */
export function drawPartWholeTape({ parts, total, unknown }) {
  const segments = parts.map((part) => createSegment(part, unknown));
  const braces = [{ label: total === unknown ? UNKNOWN_LABEL : String(total) }];
  return drawTapeDiagram({ tapes: [{ segments, braces }] });
}
