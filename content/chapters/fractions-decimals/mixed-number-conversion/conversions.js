import {
  createMixedNumber,
  divideWithRemainder,
  formatCount,
  formatDivisionEquation,
  formatPartCount,
} from '../../../authoring/index.js';
import { drawProperFraction } from '../shared/fraction.js';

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

export function explainWholeGrouping({ whole, denominator, fraction, improper }) {
  const division = divideWithRemainder(improper.numerator, denominator);
  return [
    `Every ${formatPartCount(denominator, denominator)} make 1 whole, so divide: ${formatDivisionEquation(division)}.`,
    `That is ${formatCount(whole, 'whole')}, with ${fraction.unitForm} left over.`,
  ];
}
