import { createChoiceQuestion } from '../../../authoring/index.js';
import {
  createComparisonChoices,
  createComparisonStory,
  drawComparisonFact,
  pickCollectors,
} from '../shared/comparisonStories.js';
import { drawComparisonTapes } from '../shared/comparisonTapes.js';
import { drawTwoWayCase } from './comparisonCases.js';

export function createTimesStoryQuestion(random) {
  const { largerName, smallerName, items } = pickCollectors(random);
  const { smaller, multiplier } = drawComparisonFact(random, 6);
  const formatTimes = (first, second) => `${first} has ${multiplier} times as many as ${second}.`;
  const formatMore = (first, second) => `${first} has ${multiplier} more ${items} than ${second}.`;
  return createChoiceQuestion({
    prompt: `${smallerName} has ${smaller} ${items}. Which sentence finishes the story that the tapes show?`,
    picture: drawComparisonTapes({
      smallerName,
      largerName,
      multiplier,
      smallerLabel: smaller,
      copyLabel: smaller,
    }),
    ...createComparisonChoices({
      larger: largerName,
      smaller: smallerName,
      formatTimes,
      formatMore,
    }),
    clue: `Does the long tape show a few extra ${items}, or whole copies of the short tape?`,
    steps: [
      `${largerName}’s tape is ${multiplier} copies of ${smaller}, which is ${multiplier * smaller}. Having ${multiplier} more would be only ${smaller + multiplier}.`,
      formatTimes(largerName, smallerName),
    ],
  });
}

export function createOperationReasonQuestion(random) {
  const collectors = pickCollectors(random);
  const { fact, unknownRole, inverseMisconceptionId } = drawTwoWayCase(random);
  const { multiplier } = fact;
  const { text, known, unknown } = createComparisonStory(collectors, fact, unknownRole);
  const plans = {
    multiply: `Multiply, because ${unknown.name} has ${multiplier} groups of ${known.amount}.`,
    divide: `Divide, because ${known.amount} is ${multiplier} times ${unknown.name}’s amount.`,
    add: `Add, because ${unknown.name} has ${multiplier} more than ${known.amount}.`,
    subtract: `Subtract, because ${unknown.name} has ${multiplier} fewer than ${known.amount}.`,
  };
  const [answer, invertedPlan, additivePlan] =
    unknownRole === 'larger'
      ? [plans.multiply, plans.divide, plans.add]
      : [plans.divide, plans.multiply, plans.subtract];
  return createChoiceQuestion({
    prompt: `${text} How can you find the number that ${unknown.name} has?`,
    answer,
    distractors: [
      { response: invertedPlan, misconceptionId: inverseMisconceptionId },
      { response: additivePlan, misconceptionId: 'additive-comparison-substituted' },
    ],
    wrongChoices: Object.values(plans),
    clue: `Do not decide from the word “times.” Is ${known.amount} the larger amount or the smaller amount?`,
    steps: [
      `${collectors.largerName}’s amount is ${multiplier} copies of ${collectors.smallerName}’s amount.`,
      `The ${unknownRole} amount is the one that is missing.`,
      answer,
    ],
  });
}
