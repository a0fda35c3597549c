import {
  applyDecimalPlaceholderOmitted,
  applyDecimalPointAsFractionBar,
  applyFractionBarAsDecimalPoint,
  applyTenthsNotConverted,
} from './decimals.js';

describe('decimal rules', () => {
  it('adds tenths as hundredths', () => {
    expect(applyTenthsNotConverted(3, 4)).toEqual({
      response: '7/100',
      misconceptionId: 'tenths-not-converted',
    });
  });

  it('adds hundredths as tenths when denominator is 10', () => {
    expect(applyTenthsNotConverted(3, 4, 10)).toEqual({
      response: '7/10',
      misconceptionId: 'tenths-not-converted',
    });
  });

  it('writes hundredths in the tenths place', () => {
    expect(applyDecimalPlaceholderOmitted({ whole: 2, numerator: 7 })).toEqual({
      response: 2.7,
      misconceptionId: 'decimal-placeholder-omitted',
    });
  });

  it('replaces the fraction bar with a decimal point', () => {
    expect(applyFractionBarAsDecimalPoint({ numerator: 3, denominator: 10 })).toEqual({
      response: 3.1,
      misconceptionId: 'fraction-bar-as-decimal-point',
    });
  });

  it('replaces the decimal point with a fraction bar', () => {
    expect(applyDecimalPointAsFractionBar(3.04)).toEqual({
      response: '3/4',
      misconceptionId: 'fraction-bar-as-decimal-point',
    });
  });
});
