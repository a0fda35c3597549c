import { createRandom } from './random.js';
import { getLetter, getTapResponses, shuffleCandidates, shuffleOptions } from './tapOptions.js';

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

describe('shuffleOptions', () => {
  it('returns the letters of the answer and the distractor', () => {
    const { options, answer, distractors } = shuffleOptions(createRandom('seed', 0), {
      answer: '1/2',
      distractors: [{ response: '2/1', misconceptionId: 'numerator-denominator-swap' }],
      wrongOptions: ['1/3', '1/4'],
    });
    expect(answer).toBe(getLetter(options.indexOf('1/2')));
    expect(distractors[0].response).toBe(getLetter(options.indexOf('2/1')));
  });
});
