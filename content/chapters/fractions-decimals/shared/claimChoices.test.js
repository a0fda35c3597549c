import { createClaimChoices } from './claimChoices.js';

describe('createClaimChoices', () => {
  it.each([
    {
      claimedResult: '5/8',
      expectedAnswer: 'Yes. It is 5/8.',
      expectedDistractor: 'No. It is 5/16.',
    },
    {
      claimedResult: '5/16',
      expectedAnswer: 'No. It is 5/8.',
      expectedDistractor: 'Yes. It is 5/16.',
    },
  ])(
    'starts with Yes only where the result is $claimedResult',
    ({ claimedResult, expectedAnswer, expectedDistractor }) => {
      const choices = createClaimChoices({
        claimedResult,
        correctArgument: { result: '5/8', reason: 'It is 5/8.' },
        wrongArguments: [
          { result: '5/16', reason: 'It is 5/16.', misconceptionId: 'denominators-added' },
        ],
      });
      expect(choices).toMatchObject({
        answer: expectedAnswer,
        distractors: [{ response: expectedDistractor }],
      });
    },
  );
});
