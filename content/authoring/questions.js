import { getValueKey } from './responseValue.js';
import { formatText } from './wording.js';

export const CHOICE_COUNT = 4;

/**
 * @typedef {object} QuestionFields
 * @property {string} prompt
 * @property {string | number} answer
 * @property {Array<{ response: string | number, misconceptionId: string } | false>} [distractors]
 *   `false` entries are dropped, which allows `condition && { … }`.
 * @property {string} clue A first step that does not give the answer.
 * @property {Array<string | false>} steps The explanation, ending with the answer. `false` entries
 *   are dropped.
 * @property {object} [picture] A drawn figure, shown with the prompt.
 * @property {object} [explanationPicture] A drawn figure of the worked solution.
 * @property {string} [spokenPrompt] Replaces a prompt that gives the answer away when read aloud.
 */

const formatChoice = (choice) => formatText`${choice}`;
const formatTypedResponse = (response) => String(response).replaceAll(',', '');

/** Returns a draft: a question that has no id yet and holds its pictures as drawn figures. */
function createDraft(kind, fields, formatResponse) {
  const distractors = (fields.distractors ?? []).filter(Boolean);
  return {
    kind,
    prompt: fields.prompt,
    spokenPrompt: fields.spokenPrompt ?? null,
    picture: fields.picture ?? null,
    figure: null,
    choices: null,
    answer: formatResponse(fields.answer),
    answerForm: fields.answerForm ?? 'any',
    tolerance: null,
    unit: fields.unit ?? null,
    misconceptionResponses: distractors.map(({ response, misconceptionId }) => ({
      response: formatResponse(response),
      misconceptionId,
    })),
    clue: fields.clue,
    explanation: fields.steps.filter(Boolean).join('\n'),
    explanationPicture: fields.explanationPicture ?? null,
  };
}

/**
 * The choices are the answer, every distractor, and then as many `wrongChoices` as make four.
 * A wrong choice that equals an earlier choice is skipped. Numbers get thousands commas.
 * @param {QuestionFields & { wrongChoices?: Array<string | number> }} fields
 */
export function createChoiceQuestion({ wrongChoices = [], ...fields }) {
  const draft = createDraft('choice', fields, formatChoice);
  const choices = [draft.answer, ...draft.misconceptionResponses.map(({ response }) => response)];
  for (const choice of wrongChoices.map(formatChoice)) {
    const isNewValue = !choices.map(getValueKey).includes(getValueKey(choice));
    if (isNewValue && choices.length < CHOICE_COUNT) choices.push(choice);
  }
  return { ...draft, choices };
}

/**
 * The answer and each distractor is an integer or decimal text, such as `formatDecimal` returns.
 * @param {QuestionFields & { unit?: string }} fields `$` goes before the field, other units after.
 */
export function createNumericQuestion(fields) {
  return createDraft('numeric', fields, formatTypedResponse);
}

/**
 * The answer and each distractor is "3/4", "1 1/2" or an integer.
 * @param {QuestionFields & { unit?: string, answerForm?: 'simplest' | 'mixed' | 'improper' }} fields
 *   Without `answerForm`, every equal value is correct.
 */
export function createFractionQuestion(fields) {
  return createDraft('fraction', fields, formatTypedResponse);
}

/**
 * The answer and each distractor is the id of one of `figure.regions`.
 * @param {QuestionFields & { figure: object }} fields
 */
export function createTapFigureQuestion({ figure, ...fields }) {
  const { svg, width, height, altText, regions } = figure;
  const draft = createDraft('tapFigure', fields, String);
  return { ...draft, figure: { svg, width, height, altText, regions } };
}
