import { createChoiceQuestion } from './questions.js';

/**
 * Creates a choice question that asks whether `child` is right. The choice made from `claim` starts
 * with "Yes" and the others with "No". The verdict is appended to the last step.
 * @param {object} fields The fields of `createChoiceQuestion`, and:
 * @param {{ name: string, subject: string }} fields.child
 * @param {string} fields.prompt Tells what the child claims. "Is she right?" is appended.
 * @param {string | number} fields.claim Equal to `answer` or to one distractor's response.
 * @param {(response: string | number) => string} fields.formatStatement Gives a choice's sentence.
 */
export function createClaimQuestion({ child, claim, formatStatement, ...fields }) {
  const formatChoice = (response) =>
    `${response === claim ? 'Yes' : 'No'}. ${formatStatement(response)}`;
  const verdict = `${child.name} is ${claim === fields.answer ? 'right' : 'not right'}.`;
  const steps = fields.steps.filter(Boolean);
  return createChoiceQuestion({
    ...fields,
    prompt: `${fields.prompt} Is ${child.subject} right?`,
    answer: formatChoice(fields.answer),
    distractors: fields.distractors.map((distractor) => ({
      ...distractor,
      response: formatChoice(distractor.response),
    })),
    wrongChoices: fields.wrongChoices?.map(formatChoice),
    steps: [...steps.slice(0, -1), `${steps.at(-1)} ${verdict}`],
  });
}
