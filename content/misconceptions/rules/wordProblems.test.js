import {
  applyAdditiveComparisonSubstituted,
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
  applyMissingFactorBySubtraction,
  applySubtractiveComparisonSubstituted,
} from './wordProblems.js';

describe('word problem rules', () => {
  it('adds the multiplier to the smaller amount', () => {
    expect(applyAdditiveComparisonSubstituted(6, 4)).toEqual({
      response: 10,
      misconceptionId: 'additive-comparison-substituted',
    });
  });

  it('subtracts the multiplier from the larger amount', () => {
    expect(applySubtractiveComparisonSubstituted(24, 4)).toEqual({
      response: 20,
      misconceptionId: 'additive-comparison-substituted',
    });
  });

  it('subtracts instead of adding', () => {
    expect(applyKeywordOperationInverted(3, '+', 24)).toEqual({
      response: 21,
      misconceptionId: 'keyword-operation-inverted',
    });
  });

  it('adds instead of subtracting', () => {
    expect(applyKeywordOperationInverted(24, '−', 3)).toEqual({
      response: 27,
      misconceptionId: 'keyword-operation-inverted',
    });
  });

  it('multiplies instead of dividing', () => {
    expect(applyKeywordOperationInverted(24, '÷', 3)).toEqual({
      response: 72,
      misconceptionId: 'keyword-operation-inverted',
    });
  });

  it('gives the result of an earlier step', () => {
    expect(applyIntermediateResultAsAnswer(72)).toEqual({
      response: 72,
      misconceptionId: 'intermediate-result-as-answer',
    });
  });

  it('subtracts the known factor from the product', () => {
    expect(applyMissingFactorBySubtraction(48, 8)).toEqual({
      response: 40,
      misconceptionId: 'missing-factor-by-subtraction',
    });
  });
});
