import { createChoiceQuestion } from './questions.js';

export function formatYesNo(isYes) {
  return isYes ? 'Yes' : 'No';
}

/** Gives "Yes. It is 12." */
export function formatYesNoChoice(isYes, reason) {
  return `${formatYesNo(isYes)}. ${reason}`;
}

/** Gives "Mei is not right." */
export function formatClaimConclusion(child, isRight) {
  return `${child.name} is ${isRight ? 'right' : 'not right'}.`;
}

/** Gives "No, Mei is not right." */
export function formatVerdict(child, isRight) {
  return `${formatYesNo(isRight)}, ${formatClaimConclusion(child, isRight)}`;
}

/**
 * Builds the choices of an "Is she right?" question. Each argument is a `{ result, reason }` with an
 * optional `misconceptionId`, and starts with "Yes" when its result is `claimedResult`.
 * @returns {{ answer, distractors, wrongChoices }} Fields for `createChoiceQuestion`.
 */
export function createClaimChoices({ claimedResult, correctArgument, wrongArguments }) {
  const formatChoice = ({ result, reason }) =>
    formatYesNoChoice(String(result) === String(claimedResult), reason);
  return {
    answer: formatChoice(correctArgument),
    distractors: wrongArguments
      .filter((argument) => argument.misconceptionId)
      .map((argument) => ({
        response: formatChoice(argument),
        misconceptionId: argument.misconceptionId,
      })),
    wrongChoices: wrongArguments.map(formatChoice),
  };
}

/** Turns the distractor of a misconception rule into an argument for `createClaimChoices`. */
export function createWrongArgument({ response, misconceptionId }, formatReason) {
  return { result: response, reason: formatReason(response), misconceptionId };
}

/**
 * Creates a choice question that asks whether `child` is right. The choice made from `claim` starts
 * with "Yes" and the others with "No". The conclusion is appended to the last step.
 * @param {object} fields The fields of `createChoiceQuestion`, and:
 * @param {{ name: string, subject: string }} fields.child
 * @param {string} fields.prompt Tells what the child claims. "Is she right?" is appended.
 * @param {string | number} fields.claim Equal to `answer` or to one distractor's response.
 * @param {(response: string | number) => string} fields.formatStatement Gives a choice's sentence.
 */
export function createClaimQuestion({ child, claim, formatStatement, ...fields }) {
  const createArgument = (result) => ({ result, reason: formatStatement(result) });
  const choices = createClaimChoices({
    claimedResult: claim,
    correctArgument: createArgument(fields.answer),
    wrongArguments: [
      ...fields.distractors.map((distractor) => createWrongArgument(distractor, formatStatement)),
      ...(fields.wrongChoices ?? []).map(createArgument),
    ],
  });
  const conclusion = formatClaimConclusion(child, claim === fields.answer);
  const steps = fields.steps.filter(Boolean);
  return createChoiceQuestion({
    ...fields,
    ...choices,
    prompt: `${fields.prompt} Is ${child.subject} right?`,
    steps: steps.with(-1, `${steps.at(-1)} ${conclusion}`),
  });
}
