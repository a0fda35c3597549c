/**
 * Builds the choices of an "Is she right?" question. Each argument is a `{ result, reason }` with an
 * optional `misconceptionId`, and starts with "Yes" when its result is `claimedResult`.
 * @returns {{ answer, distractors, wrongChoices }} Fields for `createChoiceQuestion`.
 */
export function createClaimChoices({ claimedResult, correctArgument, wrongArguments }) {
  const formatChoice = ({ result, reason }) =>
    `${String(result) === String(claimedResult) ? 'Yes' : 'No'}. ${reason}`;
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

export function formatVerdict(child, isRight) {
  return isRight ? `Yes, ${child.name} is right.` : `No, ${child.name} is not right.`;
}
