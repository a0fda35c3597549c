import { formatDenominatorWords, formatPartCount } from '../../../authoring/index.js';

/** Explains a renaming by counting the small pieces in each large piece. */
export function explainPieceMatch({ base, scaled, factor }) {
  return [
    `Each ${formatDenominatorWords(base.denominator, 1)} is the same amount as ${formatPartCount(factor, scaled.denominator)}.`,
    base.numerator > 1 &&
      `For ${base.unitForm}, you need ${base.numerator} groups of ${factor}, or ${scaled.unitForm}.`,
  ];
}

/** Explains a renaming by counting the pieces after a cut. */
export function explainCut({ base, scaled, factor }) {
  return [
    `After the cut, the number of shaded pieces is ${base.numerator} × ${factor} = ${scaled.numerator}.`,
    `The number of pieces in the whole is ${base.denominator} × ${factor} = ${scaled.denominator}.`,
    `The shaded amount stays the same, so ${base} = ${scaled}.`,
  ];
}
