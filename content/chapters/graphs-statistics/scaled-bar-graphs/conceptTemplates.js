import { createNumericQuestion, createTapFigureQuestion } from '../../../authoring/index.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import { drawDataBarGraph } from '../shared/barGraphs.js';
import { formatCategoryAmount } from '../shared/categoryData.js';
import { BAR_STEP_COUNTS, drawDescendingStepCounts, drawSurvey } from './surveys.js';

// Each value is at most 10, so that another bar can be that many steps long.
const SMALL_BARS = [
  { scaleStep: 2, stepCount: 3 },
  { scaleStep: 5, stepCount: 2 },
  { scaleStep: 3, stepCount: 3 },
  { scaleStep: 2, stepCount: 5 },
];

export function createStepValueQuestion(random) {
  const scaleStep = random.pickInRotation([2, 5, 10, 100]);
  const survey = drawSurvey(random, { scaleStep, stepCounts: drawDescendingStepCounts(random) });
  const firstLabel = 2 * scaleStep;
  return createNumericQuestion({
    prompt: `One step goes from one grid line to the very next line. How many ${survey.unit} does **one step** stand for?`,
    picture: drawDataBarGraph(survey, { labelInterval: 2 }),
    answer: scaleStep,
    unit: survey.unit,
    distractors: [applyScaleIntervalAsOne(scaleStep, scaleStep)],
    clue: `Not every line has a number. Count the steps from 0 to ${firstLabel}.`,
    steps: [
      `It takes 2 equal steps to go from 0 to ${firstLabel}.`,
      `${firstLabel} ÷ 2 = ${scaleStep}, so one step stands for ${scaleStep} ${survey.unit}.`,
    ],
  });
}

export function createMatchingBarQuestion(random) {
  const { scaleStep, stepCount } = random.pickInRotation(SMALL_BARS);
  const value = scaleStep * stepCount;
  const otherCounts = BAR_STEP_COUNTS.filter((count) => count !== stepCount && count !== value);
  const stepCounts = [stepCount, value, ...random.pickItems(otherCounts, 2)];
  const survey = drawSurvey(random, { scaleStep, stepCounts });
  const [target, unscaledMatch] = survey.entries;
  return createTapFigureQuestion({
    prompt: `Tap the bar that shows **${value} ${survey.unit}**.`,
    figure: drawDataBarGraph(survey, { labelInterval: 2, isTappable: true }),
    answer: target.label,
    distractors: [{ response: unscaledMatch.label, misconceptionId: 'scale-interval-as-one' }],
    clue: `Work out what one step is worth. Then find where ${value} is on the scale.`,
    steps: [
      `Two steps make ${2 * scaleStep}, so each step is worth ${scaleStep}.`,
      `${stepCount} × ${scaleStep} = ${value}, so look for a bar of ${stepCount} steps.`,
      `That is the ${target.label} bar.`,
    ],
  });
}

export function createHalfwayBarQuestion(random) {
  const scaleStep = random.pickInRotation([10, 2, 100, 20]);
  const [fullStepCount, ...otherCounts] = random.pickItems([2, 3, 4, 5, 6, 7], 4);
  const survey = drawSurvey(random, {
    scaleStep,
    stepCounts: [fullStepCount + 0.5, ...otherCounts],
  });
  const [target] = survey.entries;
  const lowerValue = fullStepCount * scaleStep;
  return createNumericQuestion({
    prompt: `${formatCategoryAmount(survey, 'How many', [target])}?`,
    picture: drawDataBarGraph(survey),
    answer: target.value,
    unit: survey.unit,
    distractors: [applyScaleIntervalAsOne(target.value, scaleStep)],
    clue: `The ${target.label} bar ends halfway between two lines. What is each of those lines worth?`,
    steps: [
      `The ${target.label} bar ends halfway between ${lowerValue} and ${lowerValue + scaleStep}.`,
      `One step is ${scaleStep}, so half a step is ${scaleStep / 2}.`,
      `${lowerValue} + ${scaleStep / 2} = ${target.value} ${survey.unit}.`,
    ],
  });
}

export function createMissingBarQuestion(random) {
  const scaleStep = random.pickInRotation([5, 2, 10, 4]);
  const stepCount = random.pickInRotation([3, 7, 4, 8, 6]);
  const stepCounts = [stepCount, ...random.pickItems(BAR_STEP_COUNTS, 3)];
  const survey = drawSurvey(random, { scaleStep, stepCounts });
  const [target] = survey.entries;
  return createNumericQuestion({
    prompt: `One bar is missing: ${formatCategoryAmount(survey, target.value, [target])}. How many steps of the scale should that bar cover?`,
    picture: drawDataBarGraph(survey, { hiddenEntry: target }),
    answer: stepCount,
    unit: 'steps',
    distractors: [{ response: target.value, misconceptionId: 'scale-interval-as-one' }],
    clue: `Find what one step is worth. Skip-count by that number until you reach ${target.value}.`,
    steps: [
      `Each step stands for ${scaleStep} ${survey.unit}.`,
      `${target.value} ÷ ${scaleStep} = ${stepCount}, so the bar covers ${stepCount} steps.`,
    ],
  });
}
