import {
  applyCarryAddedBeforeMultiplying,
  applyCrossProductsOmitted,
  applyMultiplicationCarryOmitted,
  applyPartialProductUnshifted,
  applyPartialRemainderDiscarded,
  applyQuotientRemainderSwap,
  applyQuotientZeroOmitted,
  applyRemainderExceedsDivisor,
  applyRemainderRoundingReversed,
  applyTrailingZeroOmitted,
} from './multiplicationDivision.js';

describe('multiplication and division rules', () => {
  it('drops one trailing zero', () => {
    expect(applyTrailingZeroOmitted(2000)).toEqual({
      response: 200,
      misconceptionId: 'trailing-zero-omitted',
    });
  });

  it('drops every carry', () => {
    expect(applyMultiplicationCarryOmitted(347, 6)).toEqual({
      response: 1842,
      misconceptionId: 'multiplication-carry-omitted',
    });
  });

  it('adds the carry before multiplying', () => {
    expect(applyCarryAddedBeforeMultiplying(47, 6)).toEqual({
      response: 482,
      misconceptionId: 'carry-added-before-multiplying',
    });
  });

  it('multiplies by the tens digit as ones', () => {
    expect(applyPartialProductUnshifted(34, 26)).toEqual({
      response: 272,
      misconceptionId: 'partial-product-unshifted',
    });
  });

  it('omits both cross products', () => {
    expect(applyCrossProductsOmitted(34, 26)).toEqual({
      response: 624,
      misconceptionId: 'cross-products-omitted',
    });
  });

  it('deletes the interior zero of a quotient', () => {
    expect(applyQuotientZeroOmitted(206)).toEqual({
      response: 26,
      misconceptionId: 'quotient-zero-omitted',
    });
  });

  it('stops dividing one group early', () => {
    expect(applyRemainderExceedsDivisor(38, 5)).toEqual({
      response: '6 R 8',
      misconceptionId: 'remainder-exceeds-divisor',
    });
  });

  it('gives only the oversized remainder when askedPart is remainder', () => {
    expect(applyRemainderExceedsDivisor(38, 5, 'remainder')).toEqual({
      response: 8,
      misconceptionId: 'remainder-exceeds-divisor',
    });
  });

  it('divides each digit alone', () => {
    expect(applyPartialRemainderDiscarded(756, 3)).toEqual({
      response: 212,
      misconceptionId: 'partial-remainder-discarded',
    });
  });

  it('swaps the quotient and the remainder', () => {
    expect(applyQuotientRemainderSwap(38, 5)).toEqual({
      response: '3 R 7',
      misconceptionId: 'quotient-remainder-swap',
    });
  });

  it('gives the remainder when askedPart is quotient', () => {
    expect(applyQuotientRemainderSwap(38, 5, 'quotient')).toEqual({
      response: 3,
      misconceptionId: 'quotient-remainder-swap',
    });
  });

  it('rounds down when the answer rounds up', () => {
    expect(applyRemainderRoundingReversed(50, 8, 7)).toEqual({
      response: 6,
      misconceptionId: 'remainder-rounding-reversed',
    });
  });

  it('rounds up when the answer rounds down', () => {
    expect(applyRemainderRoundingReversed(50, 8, 6)).toEqual({
      response: 7,
      misconceptionId: 'remainder-rounding-reversed',
    });
  });
});
