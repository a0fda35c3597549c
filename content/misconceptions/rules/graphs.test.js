import {
  applyFrequencyIgnoredToCount,
  applyFrequencyIgnoredToTotal,
  applyPartialSymbolMiscounted,
  applyScaleIntervalAsOne,
  applyTickCountAsIntervalCount,
} from './graphs.js';

describe('graph and scale rules', () => {
  it('counts each scale step as 1', () => {
    expect(applyScaleIntervalAsOne(30, 5)).toEqual({
      response: 6,
      misconceptionId: 'scale-interval-as-one',
    });
  });

  it('counts steps from axisMin', () => {
    expect(applyScaleIntervalAsOne(130, 10, 100)).toEqual({
      response: 103,
      misconceptionId: 'scale-interval-as-one',
    });
  });

  it('counts a half symbol as whole by default', () => {
    expect(applyPartialSymbolMiscounted(3.5, 4)).toEqual({
      response: 16,
      misconceptionId: 'partial-symbol-miscounted',
    });
  });

  it('skips a half symbol when roundCount is Math.floor', () => {
    expect(applyPartialSymbolMiscounted(3.5, 4, Math.floor)).toEqual({
      response: 12,
      misconceptionId: 'partial-symbol-miscounted',
    });
  });

  it('counts ticks instead of intervals', () => {
    expect(applyTickCountAsIntervalCount({ numerator: 3, denominator: 4 })).toEqual({
      response: '4/5',
      misconceptionId: 'tick-count-as-interval-count',
    });
  });

  it('counts each non-empty stack once', () => {
    expect(applyFrequencyIgnoredToCount([3, 0, 1])).toEqual({
      response: 2,
      misconceptionId: 'frequency-ignored',
    });
  });

  it('adds each distinct measurement once', () => {
    expect(applyFrequencyIgnoredToTotal([1, 1, 1, 3], 8)).toEqual({
      response: '4/8',
      misconceptionId: 'frequency-ignored',
    });
  });
});
