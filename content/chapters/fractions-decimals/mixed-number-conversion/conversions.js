import { formatCount, formatPartCount } from '../../../authoring/index.js';
import { drawProperFraction } from '../shared/fraction.js';
import { createMixedNumber } from '../shared/mixedArithmetic.js';

export function drawMixedNumber(random, { denominators, minWhole = 1, maxWhole }) {
  return createMixedNumber(
    random.drawInteger(minWhole, maxWhole),
    drawProperFraction(random, denominators),
  );
}

export function explainPartCounting({ whole, numerator, denominator, improper }) {
  const wholePartCount = whole * denominator;
  return [
    `Each whole has ${formatPartCount(denominator, denominator)}, so start with ${whole} × ${denominator} = ${wholePartCount}.`,
    `Add the ${formatCount(numerator, 'extra piece')}: ${wholePartCount} + ${numerator} = ${improper.numerator}.`,
  ];
}

export function explainWholeGrouping({ whole, numerator, denominator, fraction, improper }) {
  return [
    `Every ${formatPartCount(denominator, denominator)} make 1 whole, so divide: ${improper.numerator} ÷ ${denominator} = ${whole} R ${numerator}.`,
    `That is ${formatCount(whole, 'whole')}, with ${fraction.unitForm} left over.`,
  ];
}
