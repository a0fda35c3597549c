import {
  createChoiceQuestion,
  createTapFigureQuestion,
  formatList,
  mapResponse,
  pickChild,
} from '../../../authoring/index.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import { applyKeywordOperationInverted } from '../../../misconceptions/rules/wordProblems.js';
import { drawDataBarGraph, explainBarValue } from '../shared/barGraphs.js';
import {
  formatCategoryAmount,
  formatComparison,
  listDisplayEntries,
} from '../shared/categoryData.js';
import { drawDescendingStepCounts, drawSurvey } from './surveys.js';

/** Draws a survey and its `notes`, which are one step off for `wrongBar`. */
function drawMismatchedNotes(random) {
  const scaleStep = random.pickInRotation([5, 2, 10]);
  const survey = drawSurvey(random, { scaleStep, stepCounts: drawDescendingStepCounts(random) });
  const bars = listDisplayEntries(survey);
  const wrongBar = random.pickInRotation(bars);
  const stepError = wrongBar.value === scaleStep ? 1 : random.pickItem([-1, 1]);
  const recordedValue = wrongBar.value + stepError * scaleStep;
  const notes = bars.map((bar) => (bar === wrongBar ? { ...bar, value: recordedValue } : bar));
  return { survey, notes, wrongBar, recordedValue };
}

export function createWrongBarQuestion(random) {
  const child = pickChild(random);
  // The bars all differ, so a repeated value in the notes would reveal the mismatch.
  const { survey, notes, wrongBar, recordedValue } = random.drawUntil(
    () => drawMismatchedNotes(random),
    (candidate) => candidate.survey.entries.every(({ value }) => value !== candidate.recordedValue),
  );
  const noteLines = notes.map(({ label, value }) => `${label}: ${value}`);
  return createTapFigureQuestion({
    prompt: [`Tap the bar that does **not** match ${child.name}’s notes.`, ...noteLines].join('\n'),
    figure: drawDataBarGraph(survey, { labelInterval: 2, isTappable: true }),
    answer: wrongBar.label,
    clue: 'Work out what one step is worth. Then check the bars one at a time.',
    steps: [
      explainBarValue(survey, wrongBar),
      `The notes say ${recordedValue}, so the ${wrongBar.label} bar does not match.`,
    ],
  });
}

/** Each claim can be stated with its true `value` or with the response of its `distractor`. */
function createClaims(survey) {
  const [first, second, third, fourth] = survey.entries;
  const createValueClaim = (entry, distractor) => ({
    formatClaim: (value) => `${formatCategoryAmount(survey, value, [entry])}.`,
    value: entry.value,
    distractor,
    proof: explainBarValue(survey, entry),
  });
  const difference = first.value - fourth.value;
  const sum = second.value + fourth.value;
  return [
    createValueClaim(second, applyScaleIntervalAsOne(second.value, survey.scaleStep)),
    createValueClaim(third, { response: third.value + survey.scaleStep }),
    {
      formatClaim: (value) => `${formatComparison(survey, `${value} more`, [first], [fourth])}.`,
      value: difference,
      distractor: applyKeywordOperationInverted(first.value, '−', fourth.value),
      proof: `Compare the ${first.label} and ${fourth.label} bars: ${first.value} − ${fourth.value} = ${difference}.`,
    },
    {
      formatClaim: (value) => `${formatCategoryAmount(survey, value, [second, fourth])}.`,
      value: sum,
      distractor: { response: sum + survey.scaleStep },
      proof: `Add the ${second.label} and ${fourth.label} bars: ${second.value} + ${fourth.value} = ${sum}.`,
    },
  ];
}

export function createSupportedClaimQuestion(random) {
  const scaleStep = random.pickInRotation([5, 10, 2]);
  const survey = drawSurvey(random, { scaleStep, stepCounts: drawDescendingStepCounts(random) });
  const claims = createClaims(survey);
  const trueClaim = random.pickInRotation(claims);
  const answer = trueClaim.formatClaim(trueClaim.value);
  const falseChoices = claims
    .filter((claim) => claim !== trueClaim)
    .map(({ formatClaim, distractor }) => mapResponse(distractor, formatClaim));
  return createChoiceQuestion({
    prompt: 'Which sentence matches the graph?',
    picture: drawDataBarGraph(survey),
    answer,
    distractors: falseChoices.filter((choice) => choice.misconceptionId),
    wrongChoices: falseChoices.map((choice) => choice.response),
    clue: 'Use the scale to read all four bars first. Then test each sentence.',
    steps: [
      `In order, the bars show ${formatList(listDisplayEntries(survey).map((entry) => entry.value))}.`,
      trueClaim.proof,
      `So ${answer}`,
    ],
  });
}
