import { solveByOrdering } from './comparisons.js';

describe('solveByOrdering', () => {
  it.each([
    { greater: '0.6', lesser: '0.45', misconceptionId: 'decimal-longer-is-larger' },
    { greater: '2.48', lesser: '2.3', misconceptionId: 'decimal-shorter-is-larger' },
  ])(
    'attributes $lesser > $greater to $misconceptionId',
    ({ greater, lesser, misconceptionId }) => {
      expect(solveByOrdering([greater, lesser], (ascending) => ascending.at(-1))).toEqual({
        answer: greater,
        distractors: [{ response: lesser, misconceptionId }],
      });
    },
  );

  it('has no distractor for decimals of equal length', () => {
    expect(solveByOrdering(['0.52', '0.25'], String).distractors).toEqual([]);
  });
});
