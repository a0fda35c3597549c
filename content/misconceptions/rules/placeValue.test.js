import {
  applyDigitFaceValue,
  applyGroupPaddingOmitted,
  applyNumberPartsConcatenated,
  applyPlaceValueOffByOne,
  applyRoundingCarryOmitted,
  applyRoundingPrecisionMismatch,
  applyRoundingTruncation,
  applyZeroPlaceholderOmitted,
} from './placeValue.js';

describe('place value rules', () => {
  it('gives a digit instead of its value', () => {
    expect(applyDigitFaceValue(372_410, 10_000)).toEqual({
      response: 7,
      misconceptionId: 'digit-face-value',
    });
  });

  it('shifts a value one column right by default', () => {
    expect(applyPlaceValueOffByOne(40_000)).toEqual({
      response: 4000,
      misconceptionId: 'place-value-off-by-one',
    });
  });

  it('shifts a decimal one column left without floating-point error', () => {
    expect(applyPlaceValueOffByOne(0.07, 1)).toEqual({
      response: 0.7,
      misconceptionId: 'place-value-off-by-one',
    });
  });

  it('deletes interior zeros and keeps trailing zeros', () => {
    expect(applyZeroPlaceholderOmitted(400_620)).toEqual({
      response: 4620,
      misconceptionId: 'zero-placeholder-omitted',
    });
  });

  it('joins digit groups without padding', () => {
    expect(applyGroupPaddingOmitted(40_062)).toEqual({
      response: 4062,
      misconceptionId: 'zero-placeholder-omitted',
    });
  });

  it('concatenates the parts of a number', () => {
    expect(applyNumberPartsConcatenated([3000, 45])).toEqual({
      response: 300_045,
      misconceptionId: 'number-parts-concatenated',
    });
  });

  it('truncates instead of rounding up', () => {
    expect(applyRoundingTruncation(46_780, 1000)).toEqual({
      response: 46_000,
      misconceptionId: 'rounding-truncation',
    });
  });

  it('rounds to the next smaller place by default', () => {
    expect(applyRoundingPrecisionMismatch(46_780, 1000)).toEqual({
      response: 46_800,
      misconceptionId: 'rounding-precision-mismatch',
    });
  });

  it('rounds to the next larger place when columnShift is 1', () => {
    expect(applyRoundingPrecisionMismatch(46_780, 1000, 1)).toEqual({
      response: 50_000,
      misconceptionId: 'rounding-precision-mismatch',
    });
  });

  it('drops the carry when a 9 rounds up', () => {
    expect(applyRoundingCarryOmitted(39_720, 1000)).toEqual({
      response: 30_000,
      misconceptionId: 'rounding-carry-omitted',
    });
  });

  it('throws when no 9 rounds up', () => {
    expect(() => applyRoundingCarryOmitted(39_499, 1000)).toThrow('received 39499');
  });
});
