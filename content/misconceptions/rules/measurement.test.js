import {
  applyAreaPerimeterSwap,
  applyConversionDirectionReversed,
  applyConversionFactorSubstituted,
  applyElapsedTimeComponentwise,
  applyMixedUnitsNotConverted,
  applyPerimeterTwoSides,
  applyPerimeterTwoSidesToMissingSide,
  applyScaleOffsetIgnored,
  applyTimeBase100,
  applyTimeBase100ToElapsedTime,
} from './measurement.js';

describe('measurement rules', () => {
  it('gives the perimeter for an area', () => {
    expect(applyAreaPerimeterSwap({ length: 7, width: 4 }, 'area')).toEqual({
      response: 22,
      misconceptionId: 'area-perimeter-swap',
    });
  });

  it('gives the area for a perimeter', () => {
    expect(applyAreaPerimeterSwap({ length: 7, width: 4 }, 'perimeter')).toEqual({
      response: 28,
      misconceptionId: 'area-perimeter-swap',
    });
  });

  it('adds only two sides', () => {
    expect(applyPerimeterTwoSides({ length: 7, width: 4 })).toEqual({
      response: 11,
      misconceptionId: 'perimeter-two-sides',
    });
  });

  it('subtracts one side from the whole perimeter', () => {
    expect(applyPerimeterTwoSidesToMissingSide(22, 7)).toEqual({
      response: 15,
      misconceptionId: 'perimeter-two-sides',
    });
  });

  it('divides by the conversion factor', () => {
    expect(applyConversionDirectionReversed(24, 12)).toEqual({
      response: 2,
      misconceptionId: 'conversion-direction-reversed',
    });
  });

  it('converts a compound measure with the wrong factor', () => {
    expect(applyConversionFactorSubstituted(3, 100, 40)).toEqual({
      response: 340,
      misconceptionId: 'conversion-factor-substituted',
    });
  });

  it('converts hours with a factor of 100', () => {
    expect(applyTimeBase100(1, 20)).toEqual({ response: 120, misconceptionId: 'time-base-100' });
  });

  it('subtracts clock times as whole numbers', () => {
    expect(applyTimeBase100ToElapsedTime(2 * 60 + 45, 3 * 60 + 20)).toEqual({
      response: 75,
      misconceptionId: 'time-base-100',
    });
  });

  it('adds amounts without converting', () => {
    expect(applyMixedUnitsNotConverted([3, 45])).toEqual({
      response: 48,
      misconceptionId: 'mixed-units-not-converted',
    });
  });

  it('gives a positive difference of unconverted amounts', () => {
    expect(applyMixedUnitsNotConverted([3, -45])).toEqual({
      response: 42,
      misconceptionId: 'mixed-units-not-converted',
    });
  });

  it('subtracts hours and minutes separately', () => {
    expect(applyElapsedTimeComponentwise(2 * 60 + 45, 3 * 60 + 20)).toEqual({
      response: 85,
      misconceptionId: 'elapsed-time-componentwise',
    });
  });

  it('gives the end reading', () => {
    expect(applyScaleOffsetIgnored('3 1/4')).toEqual({
      response: '3 1/4',
      misconceptionId: 'scale-offset-ignored',
    });
  });
});
