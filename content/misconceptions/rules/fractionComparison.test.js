import { applyFractionOrderRules, applyGreatestFractionRules } from './fractionComparison.js';

const createFraction = (numerator, denominator) => ({ numerator, denominator });

describe('applyGreatestFractionRules', () => {
  it('gives each rule the fraction that only it ranks highest', () => {
    const fractions = [
      createFraction(5, 8),
      createFraction(1, 100),
      createFraction(6, 12),
      createFraction(1, 3),
    ];
    expect(applyGreatestFractionRules(fractions)).toEqual([
      { response: createFraction(1, 100), misconceptionId: 'larger-denominator-is-larger' },
      { response: createFraction(6, 12), misconceptionId: 'numerator-only-comparison' },
      { response: createFraction(1, 3), misconceptionId: 'term-difference-comparison' },
    ]);
  });

  it('omits a response that two rules share', () => {
    expect(applyGreatestFractionRules([createFraction(2, 3), createFraction(5, 12)])).toEqual([]);
  });

  it('omits a rule whose highest rank is tied', () => {
    expect(applyGreatestFractionRules([createFraction(3, 4), createFraction(7, 8)])).toEqual([]);
  });
});

describe('applyFractionOrderRules', () => {
  it('gives each wrong order and omits a rule that gives the correct order', () => {
    const [least, middle, greatest] = [
      createFraction(1, 12),
      createFraction(4, 8),
      createFraction(2, 3),
    ];
    expect(applyFractionOrderRules([least, middle, greatest])).toEqual([
      { response: [greatest, middle, least], misconceptionId: 'larger-denominator-is-larger' },
      { response: [least, greatest, middle], misconceptionId: 'numerator-only-comparison' },
    ]);
  });
});
