import { createRandom } from '../../../authoring/random.js';
import { getLetter } from '../../../figures/parts/panels.js';
import { placeCandidatePoints, shuffleOptions } from './tapOptions.js';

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

describe('placeCandidatePoints', () => {
  const placePoints = (response) =>
    placeCandidatePoints(createRandom('seed', 0), {
      denominator: 12,
      maxNumerator: 12,
      answer: 6,
      distractors: [{ response, misconceptionId: 'equivalence-additive' }],
    });

  it('returns the letter of the answer point', () => {
    const { candidateValues, answer } = placePoints(9);
    expect(answer).toBe(getLetter(candidateValues.indexOf(0.5)));
  });

  it.each([
    { position: 'clear of the answer region', response: 9, expectedCount: 1 },
    { position: 'overlapping the answer region', response: 8, expectedCount: 0 },
    { position: 'beyond maxNumerator', response: 13, expectedCount: 0 },
  ])('keeps $expectedCount of 1 distractor $position', ({ response, expectedCount }) => {
    expect(placePoints(response).distractors).toHaveLength(expectedCount);
  });
});
