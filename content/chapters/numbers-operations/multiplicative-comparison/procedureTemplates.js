import { BLANK, createChoiceQuestion, createNumericQuestion } from '../../../authoring/index.js';
import { applyMissingFactorBySubtraction } from '../../../misconceptions/rules/wordProblems.js';
import {
  createComparisonChoices,
  createComparisonStory,
  drawComparisonFact,
  pickCollectors,
} from '../shared/comparisonStories.js';

export function createEquationMeaningQuestion(random) {
  const { multiplier, smaller, larger } = drawComparisonFact(random);
  const product = `${multiplier} × ${smaller}`;
  const equation = random.pickInRotation([`${larger} = ${product}`, `${product} = ${larger}`]);
  const choices = createComparisonChoices({
    larger,
    smaller,
    formatTimes: (first, second) => `${first} is ${multiplier} times as many as ${second}.`,
    formatMore: (first, second) => `${first} is ${multiplier} more than ${second}.`,
  });
  return createChoiceQuestion({
    prompt: `Which sentence matches this equation?\n${equation}`,
    ...choices,
    clue: `Think of ${product} as equal copies. Which number do the copies make?`,
    steps: [
      `${product} means ${multiplier} copies of ${smaller}. Together they make ${larger}.`,
      `So ${choices.answer}`,
    ],
  });
}

export function createStoryEquationQuestion(random) {
  const collectors = pickCollectors(random);
  const fact = drawComparisonFact(random);
  const unknownRole = random.pickInRotation(['larger', 'smaller']);
  const { text, unknown } = createComparisonStory(collectors, fact, unknownRole);
  const { largerName, smallerName, items } = collectors;
  const choices = createComparisonChoices({
    ...fact,
    [unknownRole]: BLANK,
    formatTimes: (first, second) => `${first} = ${fact.multiplier} × ${second}`,
    formatMore: (first, second) => `${first} = ${fact.multiplier} + ${second}`,
  });
  return createChoiceQuestion({
    prompt: `${text}\nThe ${BLANK} stands for how many ${unknown.name} has. Which equation fits?`,
    ...choices,
    clue: `Who has more ${items}, ${smallerName} or ${largerName}? That amount stands alone on one side of the equal sign.`,
    steps: [
      `${largerName}’s amount is ${fact.multiplier} copies of ${smallerName}’s amount.`,
      `Write ${largerName}’s amount first, and then ${fact.multiplier} times ${smallerName}’s amount.`,
      `The equation is ${choices.answer}.`,
    ],
  });
}

export function createMissingMultiplierQuestion(random) {
  const { multiplier, smaller, larger } = drawComparisonFact(random);
  return createNumericQuestion({
    prompt: `What number goes in the box?\n${larger} is ${BLANK} times as many as ${smaller}.`,
    answer: multiplier,
    distractors: [applyMissingFactorBySubtraction(larger, smaller)],
    clue: `Skip-count by ${smaller} until you reach ${larger}. Keep track of the copies.`,
    steps: [
      `Find how many copies of ${smaller} make ${larger}.`,
      `${multiplier} × ${smaller} = ${larger}, so ${larger} is ${multiplier} times as many as ${smaller}.`,
    ],
  });
}
