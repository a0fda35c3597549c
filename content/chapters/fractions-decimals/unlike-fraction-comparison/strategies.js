import { createFraction, formatList, scaleFraction } from '../../../authoring/index.js';
import { applyGreatestFractionRules } from '../../../misconceptions/rules/fractionComparison.js';
import { includesMisconceptions } from '../shared/comparison.js';
import { DENOMINATORS, hasDistinctValues, ONE_HALF, PROPER_FRACTIONS } from '../shared/fraction.js';

/** Returns the least of the `DENOMINATORS` that can name all `fractions`, or undefined. */
export function findCommonDenominator(fractions) {
  return DENOMINATORS.find((candidate) =>
    fractions.every(({ denominator }) => candidate % denominator === 0),
  );
}

export function renameFraction(fraction, denominator) {
  return scaleFraction(fraction, denominator / fraction.denominator);
}

/** Gives "2/3 = 8/12 and 3/4 = 9/12", leaving out a fraction that already has `denominator`. */
export function formatRenamings(fractions, denominator) {
  return formatList(
    fractions
      .filter((fraction) => fraction.denominator !== denominator)
      .map((fraction) => `${fraction} = ${renameFraction(fraction, denominator)}`),
  );
}

function formatRenamingReason(greater, lesser, denominator) {
  const [greaterParts, lesserParts] = [greater, lesser].map(
    (fraction) => renameFraction(fraction, denominator).unitForm,
  );
  return `${formatRenamings([greater, lesser], denominator)}, and ${greaterParts} is more than ${lesserParts}`;
}

/** Returns the simplest reason why `greater` exceeds `lesser`, or null when grade 4 has none. */
function findComparisonReason(greater, lesser) {
  if (greater.denominator === lesser.denominator) return `it has more ${greater.partsName}`;
  if (greater.numerator === lesser.numerator) {
    return `the numerators match and ${greater.partsName} are bigger than ${lesser.partsName}`;
  }
  const denominator = findCommonDenominator([greater, lesser]);
  if (denominator) return formatRenamingReason(greater, lesser, denominator);
  const factor = lesser.numerator / greater.numerator;
  if (Number.isInteger(factor) && DENOMINATORS.includes(greater.denominator * factor)) {
    const renamed = scaleFraction(greater, factor);
    return `${greater} = ${renamed}, and ${renamed.partsName} are bigger than ${lesser.partsName}`;
  }
  const isHalfBetween = greater.value > ONE_HALF.value && lesser.value <= ONE_HALF.value;
  return isHalfBetween ? `only ${greater} is more than half` : null;
}

function canExplainComparison(greater, lesser) {
  return greater.value > lesser.value && findComparisonReason(greater, lesser) !== null;
}

export function explainComparison(greater, lesser) {
  return `${greater} > ${lesser}, because ${findComparisonReason(greater, lesser)}.`;
}

/** Draws an explainable `{ greater, lesser }` with unlike denominators that `isAccepted` allows. */
export function drawComparablePair(random, isAccepted) {
  const pairs = PROPER_FRACTIONS.flatMap((greater) =>
    PROPER_FRACTIONS.map((lesser) => ({ greater, lesser })),
  );
  return random.pickItem(
    pairs.filter(
      ({ greater, lesser }) =>
        greater.denominator !== lesser.denominator &&
        isAccepted(greater, lesser) &&
        canExplainComparison(greater, lesser),
    ),
  );
}

/** Draws four fractions whose greatest has neither the greatest numerator nor denominator. */
export function drawMisleadingSet(random) {
  const greatest = random.pickInRotation([
    createFraction(3, 4),
    createFraction(2, 3),
    createFraction(3, 5),
    createFraction(4, 5),
  ]);
  const lesserFractions = PROPER_FRACTIONS.filter((fraction) =>
    canExplainComparison(greatest, fraction),
  );
  const others = random.drawUntil(
    () => random.pickItems(lesserFractions, 3),
    (fractions) =>
      hasDistinctValues(fractions) &&
      fractions.some(({ value }) => value >= ONE_HALF.value) &&
      includesMisconceptions(applyGreatestFractionRules([greatest, ...fractions]), [
        'larger-denominator-is-larger',
        'numerator-only-comparison',
      ]),
  );
  return {
    greatest,
    others,
    distractors: applyGreatestFractionRules([greatest, ...others]),
    steps: others.map((fraction) => explainComparison(greatest, fraction)),
  };
}
