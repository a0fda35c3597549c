import { getTapResponses } from './tapResponses.js';

const candidates = [
  { degrees: 40, misconceptionId: 'acute-obtuse-swap' },
  { degrees: 90 },
  { degrees: 130 },
];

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
