import { capitalizeText, createNumericQuestion } from '../../../authoring/index.js';
import {
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
  applyMissingFactorBySubtraction,
} from '../../../misconceptions/rules/wordProblems.js';
import {
  createComparisonStory,
  drawComparisonFact,
  pickCollectors,
} from '../shared/comparisonStories.js';
import { drawSolvedComparisonTapes } from '../shared/comparisonTapes.js';
import { drawTwoWayCase, drawTwoWayFact, listComparisonDistractors } from './comparisonCases.js';

const COST = {
  unit: 'dollars',
  formatAmount: (subject, amount) => `${subject} costs $${amount}`,
  formatComparison: (times) => `costs ${times} times as much as`,
  formatQuestion: (subject) => `How many dollars does ${subject} cost?`,
};
const WEIGHT = {
  unit: 'pounds',
  formatAmount: (subject, amount) => `${subject} weighs ${amount} pounds`,
  formatComparison: (times) => `is ${times} times as heavy as`,
  formatQuestion: (subject) => `How many pounds does ${subject} weigh?`,
};
const HEIGHT = {
  unit: 'feet',
  formatAmount: (subject, amount) => `${subject} is ${amount} feet tall`,
  formatComparison: (times) => `is ${times} times as tall as`,
  formatQuestion: (subject) => `How many feet tall is ${subject}?`,
};
const DURATION = {
  unit: 'minutes',
  formatAmount: (subject, amount) => `${subject} takes ${amount} minutes`,
  formatComparison: (times) => `takes ${times} times as long as`,
  formatQuestion: (subject) => `How many minutes does ${subject} take?`,
};

const SITUATIONS = [
  { small: 'the kite', large: 'the scooter', ...COST },
  { small: 'the lamb', large: 'the sheep', ...WEIGHT },
  { small: 'the apple tree', large: 'the pine tree', ...HEIGHT },
  { small: 'the bus ride', large: 'the train ride', ...DURATION },
  { small: 'the flashlight', large: 'the tent', ...COST },
  { small: 'the melon', large: 'the prize pumpkin', ...WEIGHT },
  { small: 'the statue', large: 'the flagpole', ...HEIGHT },
];

export function createLargerUnknownQuestion(random) {
  const { small, large, unit, formatAmount, formatComparison, formatQuestion } =
    random.pickInRotation(SITUATIONS);
  const fact = drawTwoWayFact(random);
  const { smaller, larger, multiplier } = fact;
  return createNumericQuestion({
    prompt: `${formatAmount(capitalizeText(small), smaller)}. ${capitalizeText(large)} ${formatComparison(multiplier)} ${small}. ${formatQuestion(large)}`,
    answer: larger,
    unit,
    distractors: listComparisonDistractors(fact, 'larger'),
    clue: `Draw one unit of ${smaller} for ${small}. How many units does ${large} get?`,
    steps: [
      `The tape for ${small} is one unit of ${smaller}. The tape for ${large} has ${multiplier} units, so multiply.`,
      `${multiplier} × ${smaller} = ${larger}, so ${formatAmount(large, larger)}.`,
    ],
  });
}

export function createSmallerUnknownQuestion(random) {
  const { small, large, unit, formatAmount, formatComparison, formatQuestion } =
    random.pickInRotation(SITUATIONS);
  const fact = drawComparisonFact(random, 8);
  const { smaller, larger, multiplier } = fact;
  const names = { smallerName: capitalizeText(small), largerName: capitalizeText(large) };
  return createNumericQuestion({
    prompt: `${formatAmount(names.largerName, larger)}. It ${formatComparison(multiplier)} ${small}. ${formatQuestion(small)}`,
    answer: smaller,
    unit,
    distractors: listComparisonDistractors(fact, 'smaller'),
    clue: `Which gets the long tape, ${small} or ${large}? Write ${larger} on the tape where it belongs.`,
    steps: [
      `The tape for ${large} has ${multiplier} equal units that make ${larger}.`,
      `The tape for ${small} is just one unit, so divide.`,
      `${larger} ÷ ${multiplier} = ${smaller}, so ${formatAmount(small, smaller)}.`,
    ],
    explanationPicture: drawSolvedComparisonTapes(names, fact),
  });
}

export function createMultiplierUnknownQuestion(random) {
  const { small, large, formatAmount, formatComparison } = random.pickInRotation(SITUATIONS);
  const { smaller, larger, multiplier } = drawComparisonFact(random, 8);
  return createNumericQuestion({
    prompt: `${formatAmount(capitalizeText(small), smaller)}, and ${formatAmount(large, larger)}. ${capitalizeText(large)} ${formatComparison('how many')} ${small}?`,
    answer: multiplier,
    unit: 'times',
    distractors: [
      applyKeywordOperationInverted(larger, '÷', smaller),
      applyMissingFactorBySubtraction(larger, smaller),
    ],
    clue: `One unit is ${smaller}. How many of those units fit in ${larger}?`,
    steps: [
      `Find the number of units: n × ${smaller} = ${larger}.`,
      `${larger} ÷ ${smaller} = ${multiplier}, so ${large} ${formatComparison(multiplier)} ${small}.`,
    ],
  });
}

export function createCombinedTotalQuestion(random) {
  const collectors = pickCollectors(random);
  const { fact, unknownRole, operator } = drawTwoWayCase(random);
  const { text, known, unknown } = createComparisonStory(collectors, fact, unknownRole);
  const answer = known.amount + unknown.amount;
  const wrongTotals = listComparisonDistractors(fact, unknownRole).map((distractor) => ({
    ...distractor,
    response: known.amount + distractor.response,
  }));
  return createNumericQuestion({
    prompt: `${text} How many ${collectors.items} do they have **together**?`,
    answer,
    unit: collectors.items,
    distractors: [applyIntermediateResultAsAnswer(unknown.amount), ...wrongTotals],
    clue: `This takes two steps. First find how many ${collectors.items} ${unknown.name} has.`,
    steps: [
      `${unknown.name} has the ${unknownRole} amount: ${known.amount} ${operator} ${fact.multiplier} = ${unknown.amount}.`,
      `Together they have ${known.amount} + ${unknown.amount} = ${answer} ${collectors.items}.`,
    ],
  });
}
