import { createRandom } from '../../../authoring/random.js';
import { getTapResponses, shuffleCandidates } from './tapResponses.js';

const candidates = [
  { degrees: 40, misconceptionId: 'acute-obtuse-swap' },
  { degrees: 90 },
  { degrees: 130 },
];

describe('shuffleCandidates', () => {
  it('gives the correct candidate a different index in consecutive questions', () => {
    const answerIndexes = [0, 1, 2].map((questionIndex) =>
      shuffleCandidates(createRandom('seed', questionIndex), candidates).indexOf(candidates[0]),
    );
    expect(answerIndexes.toSorted()).toEqual([0, 1, 2]);
  });

  it('returns a permutation of the candidates', () => {
    expect(shuffleCandidates(createRandom('seed', 0), [1, 2, 3, 4]).toSorted()).toEqual([
      1, 2, 3, 4,
    ]);
  });
});

describe('getTapResponses', () => {
  it('returns the letters of the correct candidate and of the tagged candidates', () => {
    expect(getTapResponses(candidates, ({ degrees }) => degrees > 90)).toEqual({
      answer: 'C',
      distractors: [{ response: 'A', misconceptionId: 'acute-obtuse-swap' }],
    });
  });

  it('throws when several candidates are correct', () => {
    expect(() => getTapResponses(candidates, ({ degrees }) => degrees >= 90)).toThrow(
      'isCorrect must hold for 1 candidate, but holds for 2',
    );
  });
});
