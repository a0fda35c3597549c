import { createNumericQuestion } from '../../../authoring/index.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import {
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
} from '../../../misconceptions/rules/wordProblems.js';
import { drawDataBarGraph, explainBarValue } from '../shared/barGraphs.js';
import { formatAmount, formatComparison } from '../shared/categoryData.js';
import { BAR_STEP_COUNTS, drawDescendingStepCounts, drawSurvey } from './surveys.js';

export function createBarDifferenceQuestion(random) {
  const scaleStep = random.pickInRotation([5, 10, 2]);
  const survey = drawSurvey(random, { scaleStep, stepCounts: drawDescendingStepCounts(random) });
  const [greater, , lesser] = survey.entries;
  const difference = greater.value - lesser.value;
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
    ([first, second, third]) => first + second > third + 1,
  );
  const survey = drawSurvey(random, { scaleStep, stepCounts });
  const [first, second, third] = survey.entries;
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
  const survey = drawSurvey(random, { scaleStep, stepCounts: drawDescendingStepCounts(random) });
  const [known, , hidden] = survey.entries;
  const difference = known.value - hidden.value;
  return createNumericQuestion({
    prompt: `Solve the mystery: ${formatComparison(survey, `${difference} more`, [known], [hidden])}. ${formatAmount(survey, 'How many', [hidden])}?`,
    picture: drawDataBarGraph(survey, { hiddenEntry: hidden }),
    answer: hidden.value,
    unit: survey.unit,
    distractors: [
      applyKeywordOperationInverted(known.value, '−', difference),
      applyIntermediateResultAsAnswer(known.value),
    ],
    clue: `Read the ${known.label} bar. Should the missing bar show more than that, or less?`,
    steps: [
      explainBarValue(survey, known),
      `That is ${difference} more than the missing bar, so the missing bar shows ${difference} less.`,
      `${known.value} − ${difference} = ${hidden.value} ${survey.unit}.`,
    ],
  });
}
