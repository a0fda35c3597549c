import { createNumericQuestion } from '../../../authoring/index.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import {
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
} from '../../../misconceptions/rules/wordProblems.js';
import { drawDataBarGraph, explainBarValue } from '../shared/barGraphs.js';
import { formatCategoryAmount, formatComparison, sortEntries } from '../shared/categoryData.js';
import { BAR_STEP_COUNTS, drawDescendingStepCounts, drawSurvey } from './surveys.js';

/** `difference` never equals `lesser.value`, so copying one of them cannot give the other. */
function drawComparedBars(random, scaleStep) {
  const stepCounts = random.drawUntil(
    () => drawDescendingStepCounts(random),
    ([greaterCount, , lesserCount]) => greaterCount !== 2 * lesserCount,
  );
  const survey = drawSurvey(random, { scaleStep, stepCounts });
  const [greater, , lesser] = survey.entries;
  return { survey, greater, lesser, difference: greater.value - lesser.value };
}

export function createBarDifferenceQuestion(random) {
  const scaleStep = random.pickInRotation([5, 10, 2]);
  const { survey, greater, lesser, difference } = drawComparedBars(random, scaleStep);
  const { comparative, first, second } = random.pickInRotation([
    { comparative: 'more', first: greater, second: lesser },
    { comparative: 'fewer', first: lesser, second: greater },
  ]);
  return createNumericQuestion({
    prompt: `${formatComparison(survey, `How many ${comparative}`, [first], [second])}?`,
    picture: drawDataBarGraph(survey),
    answer: difference,
    unit: survey.unit,
    distractors: [
      applyScaleIntervalAsOne(difference, scaleStep),
      applyKeywordOperationInverted(greater.value, '−', lesser.value),
    ],
    clue: `Use the scale to read the ${first.label} bar and the ${second.label} bar. How far apart are the two numbers?`,
    steps: [
      explainBarValue(survey, first),
      explainBarValue(survey, second),
      `Subtract to compare: ${greater.value} − ${lesser.value} = ${difference} ${comparative} ${survey.unit}.`,
    ],
  });
}

export function createCombinedBarsQuestion(random) {
  const scaleStep = random.pickInRotation([5, 10, 20]);
  const stepCounts = random.drawUntil(
    () => random.pickItems(BAR_STEP_COUNTS, 4),
    ([first, second, third]) => first + second > third + 1 && first + second !== 2 * third,
  );
  const survey = drawSurvey(random, { scaleStep, stepCounts });
  const [first, second] = sortEntries(survey, survey.entries.slice(0, 2));
  const third = survey.entries[2];
  const sum = first.value + second.value;
  const difference = sum - third.value;
  return createNumericQuestion({
    prompt: `${formatComparison(survey, 'How many more', [first, second], [third])}?`,
    picture: drawDataBarGraph(survey),
    answer: difference,
    unit: survey.unit,
    distractors: [
      applyIntermediateResultAsAnswer(sum),
      applyScaleIntervalAsOne(difference, scaleStep),
      applyKeywordOperationInverted(sum, '−', third.value),
    ],
    clue: `First find the total of the ${first.label} bar and the ${second.label} bar.`,
    steps: [
      `Add the ${first.label} and ${second.label} bars: ${first.value} + ${second.value} = ${sum}.`,
      `The ${third.label} bar shows ${third.value}.`,
      `${sum} − ${third.value} = ${difference} more ${survey.unit}.`,
    ],
  });
}

export function createMysteryBarQuestion(random) {
  const scaleStep = random.pickInRotation([5, 10, 20]);
  const { survey, greater, lesser, difference } = drawComparedBars(random, scaleStep);
  // In both variants, the comparative suggests the inverse of the required operation.
  const { known, hidden, comparative, opposite, operator } = random.pickInRotation([
    { known: greater, hidden: lesser, comparative: 'more', opposite: 'fewer', operator: '−' },
    { known: lesser, hidden: greater, comparative: 'fewer', opposite: 'more', operator: '+' },
  ]);
  return createNumericQuestion({
    prompt: `Solve the mystery: ${formatComparison(survey, `${difference} ${comparative}`, [known], [hidden])}. ${formatCategoryAmount(survey, 'How many', [hidden])}?`,
    picture: drawDataBarGraph(survey, { hiddenEntry: hidden }),
    answer: hidden.value,
    unit: survey.unit,
    distractors: [
      applyKeywordOperationInverted(known.value, operator, difference),
      applyIntermediateResultAsAnswer(known.value),
    ],
    clue: `Read the ${known.label} bar. Should the missing bar show more than that, or less?`,
    steps: [
      explainBarValue(survey, known),
      `That is ${difference} ${comparative} than the missing bar, so the missing bar shows ${difference} ${opposite}.`,
      `${known.value} ${operator} ${difference} = ${hidden.value} ${survey.unit}.`,
    ],
  });
}
