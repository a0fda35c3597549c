import {
  addArticle,
  capitalizeText,
  createNumericQuestion,
  mapResponses,
} from '../../../authoring/index.js';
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
  formatAmount: (amount) => `costs $${amount}`,
  formatComparison: (times) => `costs ${times} times as much as`,
  formatQuestion: (subject) => `How many dollars does the ${subject} cost?`,
};
const WEIGHT = {
  unit: 'pounds',
  formatAmount: (amount) => `weighs ${amount} pounds`,
  formatComparison: (times) => `is ${times} times as heavy as`,
  formatQuestion: (subject) => `How many pounds does the ${subject} weigh?`,
};
const HEIGHT = {
  unit: 'feet',
  formatAmount: (amount) => `is ${amount} feet tall`,
  formatComparison: (times) => `is ${times} times as tall as`,
  formatQuestion: (subject) => `How many feet tall is the ${subject}?`,
};
const DURATION = {
  unit: 'minutes',
  formatAmount: (amount) => `takes ${amount} minutes`,
  formatComparison: (times) => `takes ${times} times as long as`,
  formatQuestion: (subject) => `How many minutes does the ${subject} take?`,
};

const LARGER_UNKNOWN_SITUATIONS = [
  { small: 'kite', large: 'scooter', ...COST },
  { small: 'watermelon', large: 'prize pumpkin', ...WEIGHT },
  { small: 'house', large: 'lighthouse', ...HEIGHT },
  { small: 'car trip', large: 'train trip', ...DURATION },
];
const SMALLER_UNKNOWN_SITUATIONS = [
  { small: 'yo-yo', large: 'board game', ...COST },
  { small: 'puppy', large: 'dog', ...WEIGHT },
  { small: 'apple tree', large: 'pine tree', ...HEIGHT },
  { small: 'bus ride', large: 'boat ride', ...DURATION },
  { small: 'puzzle', large: 'toy robot', ...COST },
  { small: 'ladder', large: 'building', ...HEIGHT },
];
const MULTIPLIER_UNKNOWN_SITUATIONS = [
  { small: 'statue', large: 'flagpole', ...HEIGHT },
  { small: 'hat', large: 'jacket', ...COST },
  { small: 'backpack', large: 'suitcase', ...WEIGHT },
  { small: 'warm-up', large: 'soccer game', ...DURATION },
  { small: 'book', large: 'skateboard', ...COST },
];

export function createLargerUnknownQuestion(random) {
  const { small, large, unit, formatAmount, formatComparison, formatQuestion } =
    random.pickInRotation(LARGER_UNKNOWN_SITUATIONS);
  const fact = drawTwoWayFact(random);
  const { smaller, larger, multiplier } = fact;
  return createNumericQuestion({
    prompt: `A ${small} ${formatAmount(smaller)}. A ${large} ${formatComparison(multiplier)} the ${small}. ${formatQuestion(large)}`,
    answer: larger,
    unit,
    distractors: listComparisonDistractors(fact, 'larger'),
    clue: `Draw one unit of ${smaller} for the ${small}. How many units does the ${large} get?`,
    steps: [
      `The tape for the ${small} is one unit of ${smaller}. The tape for the ${large} has ${multiplier} units, so multiply.`,
      `${multiplier} × ${smaller} = ${larger}, so the ${large} ${formatAmount(larger)}.`,
    ],
  });
}

export function createSmallerUnknownQuestion(random) {
  const { small, large, unit, formatAmount, formatComparison, formatQuestion } =
    random.pickInRotation(SMALLER_UNKNOWN_SITUATIONS);
  const fact = drawComparisonFact(random, 8);
  const { smaller, larger, multiplier } = fact;
  const names = { smallerName: capitalizeText(small), largerName: capitalizeText(large) };
  return createNumericQuestion({
    prompt: `A ${large} ${formatAmount(larger)}. It ${formatComparison(multiplier)} ${addArticle(small)}. ${formatQuestion(small)}`,
    answer: smaller,
    unit,
    distractors: listComparisonDistractors(fact, 'smaller'),
    clue: `Which gets the long tape, the ${small} or the ${large}? Write ${larger} on the tape where it belongs.`,
    steps: [
      `The tape for the ${large} has ${multiplier} equal units that make ${larger}.`,
      `The tape for the ${small} is just one unit, so divide.`,
      `${larger} ÷ ${multiplier} = ${smaller}, so the ${small} ${formatAmount(smaller)}.`,
    ],
    explanationPicture: drawSolvedComparisonTapes(names, fact),
  });
}

export function createMultiplierUnknownQuestion(random) {
  const { small, large, formatAmount, formatComparison } = random.pickInRotation(
    MULTIPLIER_UNKNOWN_SITUATIONS,
  );
  const { smaller, larger, multiplier } = drawComparisonFact(random, 8);
  return createNumericQuestion({
    prompt: `A ${small} ${formatAmount(smaller)}, and a ${large} ${formatAmount(larger)}. The ${large} ${formatComparison('how many')} the ${small}?`,
    answer: multiplier,
    unit: 'times',
    distractors: [
      applyKeywordOperationInverted(larger, '÷', smaller),
      applyMissingFactorBySubtraction(larger, smaller),
    ],
    clue: `One unit is ${smaller}. How many of those units fit in ${larger}?`,
    steps: [
      `Find the number of units: n × ${smaller} = ${larger}.`,
      `${larger} ÷ ${smaller} = ${multiplier}, so the ${large} ${formatComparison(multiplier)} the ${small}.`,
    ],
  });
}

export function createCombinedTotalQuestion(random) {
  const collectors = pickCollectors(random);
  const { fact, unknownRole, operator } = drawTwoWayCase(random);
  const { text, known, unknown } = createComparisonStory(collectors, fact, unknownRole);
  const answer = known.amount + unknown.amount;
  const wrongTotals = mapResponses(
    listComparisonDistractors(fact, unknownRole),
    (response) => known.amount + response,
  );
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
