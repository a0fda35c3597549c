import { sumBy } from '../../../src/domain/collections.js';
import { formatFractionTerms } from '../../authoring/quantityFormat.js';

// A fraction is `{ numerator, denominator }`, and a mixed number also has `whole`.

/** Puts the unshaded count in the denominator. The fraction is less than 1. */
export function applyPartToPartFraction({ numerator, denominator }) {
  const response = formatFractionTerms({ numerator, denominator: denominator - numerator });
  return { response, misconceptionId: 'part-to-part-fraction' };
}

export function applyNumeratorDenominatorSwap({ numerator, denominator }) {
  const response = formatFractionTerms({ numerator: denominator, denominator: numerator });
  return { response, misconceptionId: 'numerator-denominator-swap' };
}

export function applyUnequalPartsCounted(shadedPartCount, partCount) {
  const response = formatFractionTerms({ numerator: shadedPartCount, denominator: partCount });
  return { response, misconceptionId: 'unequal-parts-counted' };
}

/**
 * Gives the missing term of an equivalent fraction by adding the change in the known term.
 * @param {{ numerator: number } | { denominator: number }} knownTerm Of the equivalent fraction.
 */
export function applyEquivalenceAdditive({ numerator, denominator }, knownTerm) {
  const termDifference = denominator - numerator;
  const response =
    'denominator' in knownTerm
      ? knownTerm.denominator - termDifference
      : knownTerm.numerator + termDifference;
  return { response, misconceptionId: 'equivalence-additive' };
}

/** Copies the missing term. `knownTerm` is as in `applyEquivalenceAdditive`. */
export function applyEquivalenceOneTermScaled({ numerator, denominator }, knownTerm) {
  const response = 'denominator' in knownTerm ? numerator : denominator;
  return { response, misconceptionId: 'equivalence-one-term-scaled' };
}

/** `addends` holds two or more fractions or mixed numbers. */
export function applyDenominatorsAdded(addends) {
  const response = formatFractionTerms({
    whole: sumBy(addends, (addend) => addend.whole ?? 0),
    numerator: sumBy(addends, (addend) => addend.numerator),
    denominator: sumBy(addends, (addend) => addend.denominator),
  });
  return { response, misconceptionId: 'denominators-added' };
}

/** Gives 5/4 for 2 3/4, for 2 + 3/4 and for 2 × 3/4. */
export function applyWholeAsNumeratorUnits({ whole, numerator, denominator }) {
  const response = formatFractionTerms({ numerator: whole + numerator, denominator });
  return { response, misconceptionId: 'whole-as-numerator-units' };
}

/** The variant for the difference between `whole` and a fraction: 1 − 3/8 gives 2/8. */
export function applyWholeAsNumeratorUnitsToDifference(whole, { numerator, denominator }) {
  const response = formatFractionTerms({ numerator: Math.abs(whole - numerator), denominator });
  return { response, misconceptionId: 'whole-as-numerator-units' };
}

/** Converts a mixed number with 10 parts in each whole: 2 3/4 gives 23/4. */
export function applyMixedRegroupBaseTen({ whole, numerator, denominator }) {
  const response = formatFractionTerms({ numerator: 10 * whole + numerator, denominator });
  return { response, misconceptionId: 'mixed-regroup-base-ten' };
}

/** The reverse variant, which makes a whole from every 10 parts: 23/4 gives 2 3/4. */
export function applyMixedRegroupBaseTenToParts({ whole = 0, numerator, denominator }) {
  const response = formatFractionTerms({
    whole: whole + Math.floor(numerator / 10),
    numerator: numerator % 10,
    denominator,
  });
  return { response, misconceptionId: 'mixed-regroup-base-ten' };
}

/** Gives 3 2/4 for 2 3/4. */
export function applyMixedQuotientRemainderSwap({ whole, numerator, denominator }) {
  const response = formatFractionTerms({ whole: numerator, numerator: whole, denominator });
  return { response, misconceptionId: 'quotient-remainder-swap' };
}

/** The variant for a subtraction that renames a whole. A whole `minuend` has numerator 0. */
export function applyMixedRegroupBaseTenToDifference(minuend, subtrahend) {
  const response = formatFractionTerms({
    whole: minuend.whole - 1 - subtrahend.whole,
    numerator: minuend.numerator + 10 - subtrahend.numerator,
    denominator: minuend.denominator,
  });
  return { response, misconceptionId: 'mixed-regroup-base-ten' };
}

/** Both operands are mixed numbers, and `minuend` has the smaller numerator. */
export function applyMixedSmallerFromLarger(minuend, subtrahend) {
  const response = formatFractionTerms({
    whole: minuend.whole - subtrahend.whole,
    numerator: subtrahend.numerator - minuend.numerator,
    denominator: minuend.denominator,
  });
  return { response, misconceptionId: 'mixed-smaller-from-larger' };
}

/** Renames a whole and also keeps it. `minuend` has the smaller numerator. */
export function applyMixedBorrowNoDecrement(minuend, subtrahend) {
  const response = formatFractionTerms({
    whole: minuend.whole - subtrahend.whole,
    numerator: minuend.numerator + minuend.denominator - subtrahend.numerator,
    denominator: minuend.denominator,
  });
  return { response, misconceptionId: 'borrow-no-decrement' };
}

export function applyBothTermsMultiplied(multiplier, { numerator, denominator }) {
  const response = formatFractionTerms({
    numerator: multiplier * numerator,
    denominator: multiplier * denominator,
  });
  return { response, misconceptionId: 'both-terms-multiplied' };
}

/** The variant that leaves the numerator unchanged: 3 × 2/5 gives 2/15. */
export function applyDenominatorMultiplied(multiplier, { numerator, denominator }) {
  const response = formatFractionTerms({ numerator, denominator: multiplier * denominator });
  return { response, misconceptionId: 'both-terms-multiplied' };
}

export function applyProductAsMixedNumber(multiplier, { numerator, denominator }) {
  const response = formatFractionTerms({ whole: multiplier, numerator, denominator });
  return { response, misconceptionId: 'product-as-mixed-number' };
}
