import { subtractFractions } from '../../../authoring/index.js';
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

/**
 * Draws `larger` for the child `first` above `smaller` for the child `second`, with four brace regions.
 * `letters` labels the larger amount, the smaller amount, the gap and the total, in that order.
 */
export function drawComparisonTapes({ first, second, larger, smaller, letters }) {
  const [largerLetter, smallerLetter, gapLetter, totalLetter] = letters;
  const gap = subtractFractions(larger, smaller);
  const smallerTape = {
    label: second.name,
    segments: [{ value: smaller.numerator }, { value: gap.numerator, style: 'dashed' }],
    braces: [
      { label: smallerLetter, side: 'below', startIndex: 0, endIndex: 0 },
      { label: gapLetter, side: 'below', startIndex: 1, endIndex: 1 },
    ],
  };
  const largerTape = {
    label: first.name,
    segments: [{ value: larger.numerator }],
    braces: [{ label: largerLetter }],
  };
  return {
    ...drawTapeDiagram({
      tapes: [largerTape, smallerTape],
      totalLabel: totalLetter,
      tapTarget: 'brace',
    }),
    altText: [
      `${first.name}’s tape is above ${second.name}’s shorter tape, and their left ends line up.`,
      `Brace ${largerLetter} spans ${first.name}’s tape.`,
      `Brace ${smallerLetter} spans ${second.name}’s tape.`,
      `Brace ${gapLetter} runs from the end of ${second.name}’s tape to the end of ${first.name}’s.`,
      `Brace ${totalLetter} joins the two tapes.`,
    ].join(' '),
  };
}
