import { getOptionLetter } from '../../../authoring/index.js';
import { createRandom } from '../../../authoring/random.js';
import { pickCandidatePoints } from './candidatePoints.js';

describe('pickCandidatePoints', () => {
  const pickPoints = (response) =>
    pickCandidatePoints(createRandom('seed', 0), {
      denominator: 12,
      maxNumerator: 12,
      answer: 6,
      distractors: [{ response, misconceptionId: 'equivalence-additive' }],
    });

  it('returns the letter of the answer point', () => {
    const { candidateValues, answer } = pickPoints(9);
    expect(answer).toBe(getOptionLetter(candidateValues, 0.5));
  });

  it.each([
    { position: 'clear of the answer region', response: 9, expectedCount: 1 },
    { position: 'overlapping the answer region', response: 8, expectedCount: 0 },
    { position: 'beyond maxNumerator', response: 13, expectedCount: 0 },
  ])('keeps $expectedCount of 1 distractor $position', ({ response, expectedCount }) => {
    expect(pickPoints(response).distractors).toHaveLength(expectedCount);
  });
});
