import {
  createChoiceQuestion,
  createFractionQuestion,
  createNumericQuestion,
} from '../authoring/questions.js';
import { expandTemplate } from './expandTemplate.js';

const fields = { prompt: 'Prompt', answer: 1, clue: 'Clue', steps: ['First', 'Second'] };

function expandQuestions(createQuestion, questionCount = 1) {
  return expandTemplate('chapter', {
    id: 'template',
    difficulty: 1,
    questionCount,
    createQuestion,
  });
}

function createDistractors(responses) {
  return responses.map((response) => ({ response, misconceptionId: 'digit-face-value' }));
}

function createVariedQuestion(random) {
  const prompt = `Prompt ${random.drawInteger(1, 8)}`;
  return createChoiceQuestion({ ...fields, prompt, wrongChoices: [2, 3, 4] });
}

describe('expandTemplate', () => {
  it('derives ids from the chapter, template and index', () => {
    const ids = expandQuestions(createVariedQuestion, 2).map(({ id }) => id);
    expect(ids).toEqual(['chapter.template.0', 'chapter.template.1']);
  });

  it('keeps earlier questions when questionCount grows', () => {
    expect(expandQuestions(createVariedQuestion, 5).slice(0, 3)).toEqual(
      expandQuestions(createVariedQuestion, 3),
    );
  });

  it('redraws a repeated question', () => {
    const prompts = expandQuestions(createVariedQuestion, 8).map(({ prompt }) => prompt);
    expect(new Set(prompts).size).toBe(8);
  });

  it('varies the index of the answer among the choices', () => {
    const indexes = expandQuestions(createVariedQuestion, 8).map(({ choices }) =>
      choices.indexOf('1'),
    );
    expect(new Set(indexes).size).toBeGreaterThan(1);
  });

  it('redraws when a distractor equals the answer', () => {
    const distractors = createDistractors([1]);
    const createQuestion = jest
      .fn()
      .mockReturnValueOnce(createNumericQuestion({ ...fields, answer: 1, distractors }))
      .mockReturnValueOnce(createNumericQuestion({ ...fields, answer: 2, distractors }));
    expect(expandQuestions(createQuestion)[0].answer).toBe('2');
  });

  it.each([
    { createDraft: createFractionQuestion, responses: ['2/2'], cause: 'equals answer "1"' },
    { createDraft: createNumericQuestion, responses: ['0.5', '0.50'], cause: 'equals distractor' },
    { createDraft: createNumericQuestion, responses: [-3], cause: 'not a valid numeric response' },
    { createDraft: createFractionQuestion, responses: ['1/0'], cause: 'not a valid fraction' },
    { createDraft: createChoiceQuestion, responses: [2, 3], cause: 'choices.length must be 4' },
    {
      createDraft: createChoiceQuestion,
      responses: [2, 3, 4, 5],
      cause: 'choices.length must be 4',
    },
  ])(
    'reports "$cause" when the distractors are always $responses',
    ({ createDraft, responses, cause }) => {
      const createQuestion = () =>
        createDraft({ ...fields, distractors: createDistractors(responses) });
      expect(() => expandQuestions(createQuestion)).toThrow(cause);
    },
  );

  it('names the question that exhausts its template', () => {
    expect(() => expandQuestions(createVariedQuestion, 9)).toThrow(
      /chapter\.template\.8 .* repeats/,
    );
  });
});
