import {
  applySequenceIndexOffByOne,
  applySequenceProportionalScaling,
  applyTrivialFactorsOmitted,
} from './factorsPatterns.js';

describe('factor and pattern rules', () => {
  it('omits two factors from the count', () => {
    expect(applyTrivialFactorsOmitted(6)).toEqual({
      response: 4,
      misconceptionId: 'trivial-factors-omitted',
    });
  });

  it('gives the next term by default', () => {
    expect(applySequenceIndexOffByOne((position) => 2 + 3 * position, 6)).toEqual({
      response: 23,
      misconceptionId: 'sequence-index-off-by-one',
    });
  });

  it('gives the previous term when positionOffset is -1', () => {
    expect(applySequenceIndexOffByOne((position) => 2 + 3 * position, 6, -1)).toEqual({
      response: 17,
      misconceptionId: 'sequence-index-off-by-one',
    });
  });

  it('multiplies the position by the step', () => {
    expect(applySequenceProportionalScaling(6, 3)).toEqual({
      response: 18,
      misconceptionId: 'sequence-proportional-scaling',
    });
  });
});
