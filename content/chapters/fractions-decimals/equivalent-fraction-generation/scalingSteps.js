/** Explains how to find the numerator of `scaled` from its denominator. */
export function explainNumeratorScaling({ base, scaled, factor }) {
  return [
    `To make ${scaled.partsName}, multiply the denominator by ${factor}: ${base.denominator} × ${factor} = ${scaled.denominator}.`,
    `Multiply the numerator by ${factor} too: ${base.numerator} × ${factor} = ${scaled.numerator}.`,
  ];
}
