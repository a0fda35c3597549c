import { createChoiceQuestion, createNumericQuestion } from './questions.js';

const fields = { prompt: 'Prompt', answer: 7000, clue: 'Clue', steps: ['First', 'Second'] };
const distractor = { response: 7, misconceptionId: 'digit-face-value' };

describe('createChoiceQuestion', () => {
  it('adds wrong choices after the distractors until there are four choices', () => {
    const draft = createChoiceQuestion({
      ...fields,
      distractors: [distractor],
      wrongChoices: [1, 2, 3],
    });
    expect(draft.choices).toEqual(['7,000', '7', '1', '2']);
  });

  it('skips a wrong choice that equals the answer in value', () => {
    const draft = createChoiceQuestion({ ...fields, answer: '1/2', wrongChoices: ['2/4', '1/3'] });
    expect(draft.choices).toEqual(['1/2', '1/3']);
  });
});

describe('createNumericQuestion', () => {
  it('stores the answer without commas', () => {
    expect(createNumericQuestion({ ...fields, answer: '1,250.5' }).answer).toBe('1250.5');
  });

  it('drops a distractor whose condition is false', () => {
    const draft = createNumericQuestion({ ...fields, distractors: [false, distractor] });
    expect(draft.misconceptionResponses).toEqual([{ ...distractor, response: '7' }]);
  });

  it('drops a step whose condition is false', () => {
    const draft = createNumericQuestion({ ...fields, steps: ['First', false, 'Last'] });
    expect(draft.explanation).toBe('First\nLast');
  });
});
