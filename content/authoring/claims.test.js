import { createClaimChoices, createClaimQuestion } from './claims.js';

function createQuestion(claim) {
  return createClaimQuestion({
    child: { name: 'Mei', subject: 'she' },
    claim,
    prompt: `Mei counts ${claim}.`,
    formatStatement: (value) => `It is ${value}.`,
    answer: 12,
    distractors: [{ response: 3, misconceptionId: 'scale-interval-as-one' }],
    wrongChoices: [8, 16],
    clue: 'Read the key.',
    steps: ['Each star is 4.', '3 × 4 = 12.'],
  });
}

describe('createClaimQuestion', () => {
  it('asks whether the child is right', () => {
    expect(createQuestion(3).prompt).toBe('Mei counts 3. Is she right?');
  });

  it('starts only the claimed choice with "Yes"', () => {
    expect(createQuestion(3).choices).toEqual([
      'No. It is 12.',
      'Yes. It is 3.',
      'No. It is 8.',
      'No. It is 16.',
    ]);
  });

  it('tags the choice that a distractor produces', () => {
    expect(createQuestion(12).misconceptionResponses).toEqual([
      { response: 'No. It is 3.', misconceptionId: 'scale-interval-as-one' },
    ]);
  });

  it.each([
    { claim: 12, expectedVerdict: 'Mei is right.' },
    { claim: 3, expectedVerdict: 'Mei is not right.' },
  ])('concludes "$expectedVerdict" when claim is $claim', ({ claim, expectedVerdict }) => {
    expect(createQuestion(claim).explanation).toBe(
      `Each star is 4.\n3 × 4 = 12. ${expectedVerdict}`,
    );
  });
});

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
