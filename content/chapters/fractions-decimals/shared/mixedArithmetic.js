import {
  convertToMixedNumber,
  convertToPartCount,
  createFraction,
  createMixedNumber,
  formatFraction,
  subtractMixedNumbers,
  sumFractions,
  sumMixedNumbers,
} from '../../../authoring/index.js';
import {
  applyMixedBorrowNoDecrement,
  applyMixedRegroupBaseTen,
  applyMixedRegroupBaseTenToDifference,
  applyMixedSmallerFromLarger,
  applyWholeAsNumeratorUnits,
} from '../../../misconceptions/rules/fractions.js';
import { drawProperFraction, hasDistinctValues } from './fraction.js';

/** Trades one whole for parts: 4 1/8 gives 3 9/8. */
export function regroupOneWhole({ whole, numerator, denominator }) {
  return createMixedNumber(whole - 1, createFraction(numerator + denominator, denominator));
}

/** Draws two fractions below 1 that total more than 1. `denominator` is at least 3. */
export function drawRegroupingParts(random, denominator) {
  const first = drawProperFraction(random, [denominator], 2);
  return [first, drawProperFraction(random, [denominator], denominator - first.numerator + 1)];
}

/** Draws two distinct mixed numbers whose fraction parts total more than 1. */
export function drawRegroupingAddends(random, { denominator, maxWhole }) {
  const attachWhole = (fraction) => createMixedNumber(random.drawInteger(1, maxWhole), fraction);
  return random.drawUntil(
    () => drawRegroupingParts(random, denominator).map(attachWhole),
    hasDistinctValues,
  );
}

/**
 * Draws `[minuend, subtrahend]`, where the minuend has the smaller fraction part and the difference
 * exceeds 1. `denominator` and `maxWhole` are at least 3.
 */
export function drawRegroupingOperands(random, { denominator, maxWhole }) {
  const drawPart = () => drawProperFraction(random, [denominator]);
  const [smallerPart, largerPart] = random.drawUntil(
    () => [drawPart(), drawPart()],
    ([first, second]) => {
      const numeratorGap = second.numerator - first.numerator;
      // With a gap of half a whole, two of the regrouping rules give the same response.
      return numeratorGap > 0 && 2 * numeratorGap !== denominator;
    },
  );
  const whole = random.drawInteger(3, maxWhole);
  return [
    createMixedNumber(whole, smallerPart),
    createMixedNumber(random.drawInteger(1, whole - 2), largerPart),
  ];
}

/** Returns the distractors for the number of parts in a mixed number. */
export function applyPartCountRules(mixedNumber) {
  return [applyWholeAsNumeratorUnits(mixedNumber), applyMixedRegroupBaseTen(mixedNumber)].map(
    (distractor) => convertToPartCount(distractor, mixedNumber.denominator),
  );
}

/** Returns the distractors of a subtraction that needs regrouping. */
export function applyRegroupingRules(minuend, subtrahend) {
  return [
    applyMixedSmallerFromLarger(minuend, subtrahend),
    applyMixedBorrowNoDecrement(minuend, subtrahend),
    // Ten tenths are a correct trade, and ten fifths give the same value as the rule above.
    ![5, 10].includes(minuend.denominator) &&
      applyMixedRegroupBaseTenToDifference(minuend, subtrahend),
  ];
}

/** Explains a sum from `drawRegroupingAddends`, ending with its result. */
export function explainRegroupedSum([first, second]) {
  const partSum = sumFractions([first, second]);
  const regroupedPartSum = convertToMixedNumber(partSum);
  const wholeSum = first.whole + second.whole;
  return [
    `Add the wholes: ${first.whole} + ${second.whole} = ${wholeSum}.`,
    `Add the parts: ${first.fraction} + ${second.fraction} = ${partSum}, which is ${regroupedPartSum}.`,
    `Put them together: ${wholeSum} + ${regroupedPartSum} = ${sumMixedNumbers([first, second])}.`,
  ];
}

/** Explains a difference, regrouping if needed. The caller adds the step that states the result. */
export function explainMixedDifference(minuend, subtrahend) {
  const needsRegrouping = minuend.numerator < subtrahend.numerator;
  const top = needsRegrouping ? regroupOneWhole(minuend) : minuend;
  const difference = subtractMixedNumbers(minuend, subtrahend);
  const { denominator } = minuend;
  return [
    needsRegrouping &&
      `You need more ${top.fraction.partsName}. Trade 1 whole for ${formatFraction(denominator, denominator)}, so ${minuend} = ${top}.`,
    `Subtract the parts: ${top.fraction} − ${subtrahend.fraction} = ${difference.fraction}.`,
    `Subtract the wholes: ${top.whole} − ${subtrahend.whole} = ${difference.whole}.`,
  ];
}
