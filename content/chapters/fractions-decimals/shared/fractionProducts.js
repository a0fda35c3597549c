import {
  convertToPartCount,
  createRange,
  formatDenominatorWords,
  formatFraction,
  formatPartCount,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import {
  applyBothTermsMultiplied,
  applyDenominatorMultiplied,
  applyProductAsMixedNumber,
  applyWholeAsNumeratorUnits,
} from '../../../misconceptions/rules/fractions.js';

// In lowest terms, and with a numerator above 1, so that each group has several pieces.
const NUMERATORS_BY_DENOMINATOR = {
  3: [2],
  4: [3],
  5: [2, 3, 4],
  6: [5],
  8: [3, 5, 7],
  10: [3, 7, 9],
  12: [5, 7],
};

/** Returns the terms and texts of `multiplier × numerator/denominator`. */
export function createProduct(multiplier, { numerator, denominator }) {
  const fractionText = formatFraction(numerator, denominator);
  const pieceCount = multiplier * numerator;
  return {
    multiplier,
    numerator,
    denominator,
    pieceCount,
    fractionText,
    pieceName: formatDenominatorWords(denominator, pieceCount),
    expression: `${multiplier} × ${fractionText}`,
    resultText: formatFraction(pieceCount, denominator),
  };
}

export function drawProduct(
  random,
  { minMultiplier = 2, maxMultiplier, denominators = [3, 4, 5, 6, 8, 10, 12] },
) {
  const denominator = random.pickInRotation(denominators);
  const numerator = random.pickItem(NUMERATORS_BY_DENOMINATOR[denominator]);
  const multiplier = random.drawUntil(
    () => random.drawInteger(minMultiplier, maxMultiplier),
    (candidate) => candidate !== numerator && candidate % denominator > 0,
  );
  return createProduct(multiplier, { numerator, denominator });
}

export function listProductDistractors({ multiplier, numerator, denominator }) {
  const fraction = { numerator, denominator };
  return [
    applyBothTermsMultiplied(multiplier, fraction),
    applyDenominatorMultiplied(multiplier, fraction),
    applyProductAsMixedNumber(multiplier, fraction),
    applyWholeAsNumeratorUnits({ whole: multiplier, ...fraction }),
  ];
}

export function explainPieceCount({ multiplier, numerator, denominator, pieceCount, pieceName }) {
  return `${multiplier} groups of ${formatPartCount(numerator, denominator)} make ${pieceCount} ${pieceName}, because ${multiplier} × ${numerator} = ${pieceCount}.`;
}

/** Returns number line parameters from 0 to `wholeCount`, with only the whole numbers labeled. */
export function createFractionLine(wholeCount, denominator) {
  return {
    max: wholeCount,
    intervalCount: wholeCount * denominator,
    labeledTicks: createRange(wholeCount + 1),
  };
}

export function drawProductJumps({
  multiplier,
  numerator,
  denominator,
  pieceCount,
  fractionText,
  resultText,
}) {
  const endValue = pieceCount / denominator;
  return drawNumberLine({
    ...createFractionLine(Math.ceil(endValue), denominator),
    points: [{ value: endValue, label: resultText }],
    jumps: createRange(multiplier).map((index) => ({
      from: (index * numerator) / denominator,
      to: ((index + 1) * numerator) / denominator,
      label: fractionText,
    })),
  });
}

/** Draws one bar for each of at most 4 groups. */
export function drawProductBars({ multiplier, numerator, denominator }) {
  return drawFractionBar({ bars: createRange(multiplier).map(() => ({ numerator, denominator })) });
}

/** Returns `[sum, mixedNumber]`: the distractors for the number of parts in `product`. */
export function listPartCountDistractors({ multiplier, numerator, denominator }) {
  return [
    applyWholeAsNumeratorUnits({ whole: multiplier, numerator, denominator }),
    applyProductAsMixedNumber(multiplier, { numerator, denominator }),
  ].map((distractor) => convertToPartCount(distractor, denominator));
}
