import { formatCount } from '../numberFormat.js';

/** Gives "20 answers, 2 quizzes", or an empty string when every count is 0. */
function describeCounts({ answerCount, quizCount, assignmentCount }) {
  return [
    answerCount > 0 && formatCount(answerCount, 'answer'),
    quizCount > 0 && formatCount(quizCount, 'quiz', 'quizzes'),
    assignmentCount > 0 && formatCount(assignmentCount, 'assignment'),
  ]
    .filter(Boolean)
    .join(', ');
}

function describeTotals({ totalCounts }) {
  return describeCounts(totalCounts) || 'no answers yet';
}

function describeAddition(step) {
  const renaming = step.name === step.progress.player.name ? '' : ` as “${step.name}”`;
  return `Will be added${renaming} with ${describeTotals(step)}.`;
}

function describeMerge({ localProfile, addedCounts }) {
  const additions = describeCounts(addedCounts);
  if (additions) return `${localProfile.name} will gain ${additions}.`;
  return `${localProfile.name} already has all of these answers.`;
}

const STEP_DESCRIBERS = {
  add: describeAddition,
  merge: describeMerge,
  ask: (step) => `The backup has ${describeTotals(step)}. Is this the same child?`,
  skipOverLimit: () => 'Will be left out, because there is no room for another player.',
  skipUnavailable: ({ localProfile }) =>
    `Will be left out, because ${localProfile.name}’s progress on this device did not open.`,
};

/** Says what an import will do with one player. `step` comes from `planImport`. */
export function describeImportStep(step) {
  return STEP_DESCRIBERS[step.action](step);
}
