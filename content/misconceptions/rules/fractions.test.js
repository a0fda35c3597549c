import {
  applyBothTermsMultiplied,
  applyDenominatorMultiplied,
  applyDenominatorsAdded,
  applyEquivalenceAdditive,
  applyEquivalenceOneTermScaled,
  applyMixedBorrowNoDecrement,
  applyMixedQuotientRemainderSwap,
  applyMixedRegroupBaseTen,
  applyMixedRegroupBaseTenToDifference,
  applyMixedRegroupBaseTenToParts,
  applyMixedSmallerFromLarger,
  applyNumeratorDenominatorSwap,
  applyPartToPartFraction,
  applyProductAsMixedNumber,
  applyUnequalPartsCounted,
  applyWholeAsNumeratorUnits,
  applyWholeAsNumeratorUnitsToDifference,
} from './fractions.js';

describe('fraction rules', () => {
  it('uses the unshaded count as the denominator', () => {
    expect(applyPartToPartFraction({ numerator: 3, denominator: 8 })).toEqual({
      response: '3/5',
      misconceptionId: 'part-to-part-fraction',
    });
  });

  it('swaps the terms', () => {
    expect(applyNumeratorDenominatorSwap({ numerator: 3, denominator: 8 })).toEqual({
      response: '8/3',
      misconceptionId: 'numerator-denominator-swap',
    });
  });

  it('counts unequal parts as equal', () => {
    expect(applyUnequalPartsCounted(1, 3)).toEqual({
      response: '1/3',
      misconceptionId: 'unequal-parts-counted',
    });
  });

  it('finds a missing numerator by adding', () => {
    expect(applyEquivalenceAdditive({ numerator: 2, denominator: 3 }, { denominator: 12 })).toEqual(
      { response: 11, misconceptionId: 'equivalence-additive' },
    );
  });

  it('finds a missing denominator by adding', () => {
    expect(applyEquivalenceAdditive({ numerator: 2, denominator: 3 }, { numerator: 8 })).toEqual({
      response: 9,
      misconceptionId: 'equivalence-additive',
    });
  });

  it('copies the numerator', () => {
    expect(
      applyEquivalenceOneTermScaled({ numerator: 2, denominator: 3 }, { denominator: 12 }),
    ).toEqual({ response: 2, misconceptionId: 'equivalence-one-term-scaled' });
  });

  it('copies the denominator', () => {
    expect(
      applyEquivalenceOneTermScaled({ numerator: 2, denominator: 3 }, { numerator: 8 }),
    ).toEqual({ response: 3, misconceptionId: 'equivalence-one-term-scaled' });
  });

  it('adds the denominators', () => {
    expect(
      applyDenominatorsAdded([
        { whole: 1, numerator: 3, denominator: 8 },
        { numerator: 2, denominator: 8 },
      ]),
    ).toEqual({ response: '1 5/16', misconceptionId: 'denominators-added' });
  });

  it('adds the whole number to the numerator', () => {
    expect(applyWholeAsNumeratorUnits({ whole: 2, numerator: 3, denominator: 4 })).toEqual({
      response: '5/4',
      misconceptionId: 'whole-as-numerator-units',
    });
  });

  it('subtracts the whole number from the numerator', () => {
    expect(applyWholeAsNumeratorUnitsToDifference(1, { numerator: 3, denominator: 8 })).toEqual({
      response: '2/8',
      misconceptionId: 'whole-as-numerator-units',
    });
  });

  it('converts each whole to 10 parts', () => {
    expect(applyMixedRegroupBaseTen({ whole: 2, numerator: 3, denominator: 4 })).toEqual({
      response: '23/4',
      misconceptionId: 'mixed-regroup-base-ten',
    });
  });

  it('makes a whole from every 10 parts', () => {
    expect(applyMixedRegroupBaseTenToParts({ whole: 3, numerator: 12, denominator: 8 })).toEqual({
      response: '4 2/8',
      misconceptionId: 'mixed-regroup-base-ten',
    });
  });

  it('swaps the whole part and the numerator', () => {
    expect(applyMixedQuotientRemainderSwap({ whole: 2, numerator: 3, denominator: 4 })).toEqual({
      response: '3 2/4',
      misconceptionId: 'quotient-remainder-swap',
    });
  });

  it('renames a whole as 10 parts to subtract', () => {
    expect(
      applyMixedRegroupBaseTenToDifference(
        { whole: 4, numerator: 1, denominator: 8 },
        { whole: 1, numerator: 6, denominator: 8 },
      ),
    ).toEqual({ response: '2 5/8', misconceptionId: 'mixed-regroup-base-ten' });
  });

  it('takes the smaller numerator from the larger numerator', () => {
    expect(
      applyMixedSmallerFromLarger(
        { whole: 4, numerator: 1, denominator: 5 },
        { whole: 1, numerator: 3, denominator: 5 },
      ),
    ).toEqual({ response: '3 2/5', misconceptionId: 'mixed-smaller-from-larger' });
  });

  it('renames a whole without decrementing the whole part', () => {
    expect(
      applyMixedBorrowNoDecrement(
        { whole: 4, numerator: 1, denominator: 5 },
        { whole: 1, numerator: 3, denominator: 5 },
      ),
    ).toEqual({ response: '3 3/5', misconceptionId: 'borrow-no-decrement' });
  });

  it('multiplies both terms', () => {
    expect(applyBothTermsMultiplied(3, { numerator: 2, denominator: 5 })).toEqual({
      response: '6/15',
      misconceptionId: 'both-terms-multiplied',
    });
  });

  it('multiplies only the denominator', () => {
    expect(applyDenominatorMultiplied(3, { numerator: 2, denominator: 5 })).toEqual({
      response: '2/15',
      misconceptionId: 'both-terms-multiplied',
    });
  });

  it('writes the multiplier as the whole part', () => {
    expect(applyProductAsMixedNumber(3, { numerator: 2, denominator: 5 })).toEqual({
      response: '3 2/5',
      misconceptionId: 'product-as-mixed-number',
    });
  });
});
