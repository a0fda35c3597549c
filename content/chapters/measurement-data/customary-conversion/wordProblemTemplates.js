import {
  createNumericQuestion,
  formatAmount,
  formatList,
  formatSum,
} from '../../../authoring/index.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { createMeasureDifferenceQuestion } from '../shared/conversionQuestions.js';
import {
  appendGivenFact,
  FEET_TO_INCHES,
  GALLONS_TO_QUARTS,
  PINTS_TO_CUPS,
  POUNDS_TO_OUNCES,
  QUARTS_TO_CUPS,
  QUARTS_TO_PINTS,
  YARDS_TO_FEET,
} from '../shared/conversions.js';
import {
  createMeasure,
  explainConversion,
  formatMeasure,
  listConversionDistractors,
} from '../shared/measures.js';

const LIMIT_SITUATIONS = [
  {
    conversion: FEET_TO_INCHES,
    largeCounts: [4],
    smallCounts: [3, 6, 7],
    subtrahends: [42, 44, 46],
    formatPrompt: ({ child, amount, smallAmount }) =>
      `The height mark for a roller coaster is at ${smallAmount}. ${child.name} is ${amount} tall. How many inches taller than the mark is ${child.subject}?`,
  },
  {
    conversion: POUNDS_TO_OUNCES,
    largeCounts: [3, 4],
    smallCounts: [2, 5, 9],
    subtrahends: [40, 45],
    formatPrompt: ({ child, amount, smallAmount }) =>
      `The record fish at camp weighed ${smallAmount}. ${child.name} catches one that weighs ${amount}. By how many ounces does it beat the record?`,
  },
  {
    conversion: FEET_TO_INCHES,
    largeCounts: [6],
    smallCounts: [6, 8],
    subtrahends: [65, 70, 71],
    formatPrompt: ({ amount, smallAmount }) =>
      `A doorway is ${amount} tall. A bookcase is ${smallAmount} tall. How many inches taller is the doorway?`,
  },
  {
    conversion: YARDS_TO_FEET,
    largeCounts: [14, 16, 17],
    subtrahends: [25, 30, 35],
    formatPrompt: ({ child, amount, smallAmount }) =>
      `In a throwing game, the prize line is ${smallAmount} away. ${child.name} throws the ball ${amount}. How many feet past the prize line does it land?`,
  },
];

const SERVING_SITUATIONS = [
  {
    conversion: QUARTS_TO_CUPS,
    owner: 'snack stand',
    foods: ['lemonade', 'iced tea'],
    containers: 'glasses',
    largeCount: 8,
  },
  {
    conversion: PINTS_TO_CUPS,
    owner: 'camp cook',
    foods: ['peach yogurt', 'plain yogurt'],
    containers: 'bowls',
    largeCount: 6,
  },
  {
    conversion: GALLONS_TO_QUARTS,
    owner: 'juice shop',
    foods: ['apple juice', 'grape juice'],
    containers: 'bottles',
    largeCount: 12,
  },
  {
    conversion: QUARTS_TO_PINTS,
    owner: 'farmer',
    foods: ['plum jam', 'berry jam'],
    containers: 'jars',
    largeCount: 10,
  },
  {
    conversion: QUARTS_TO_CUPS,
    owner: 'food truck',
    foods: ['bean soup', 'tomato soup'],
    containers: 'mugs',
    largeCount: 16,
  },
];

export function createAmountOverLimitQuestion(random) {
  return createMeasureDifferenceQuestion(random, LIMIT_SITUATIONS);
}

export function createServingCountQuestion(random) {
  const { conversion, owner, foods, containers, largeCount } =
    random.pickInRotation(SERVING_SITUATIONS);
  const { largeUnit, smallUnit } = conversion;
  const measure = createMeasure(conversion, largeCount);
  const firstCount = random.drawInteger(2, largeCount - 2);
  const counts = [firstCount, largeCount - firstCount];
  const amounts = counts.map(
    (count, index) => `${formatAmount(count, largeUnit)} of ${foods[index]}`,
  );
  return createNumericQuestion({
    prompt: appendGivenFact(
      `A ${owner} has ${formatList(amounts)}. How many 1-${smallUnit.singular} ${containers} can the ${owner} fill in all?`,
      conversion,
    ),
    answer: measure.total,
    unit: containers,
    distractors: [
      ...listConversionDistractors(measure),
      applyIntermediateResultAsAnswer(largeCount),
    ],
    clue: `Find the total number of ${largeUnit.plural}. Will the number of ${smallUnit.plural} be greater or less than that?`,
    steps: [
      `There are ${formatSum(counts)} = ${formatMeasure(measure)} in all.`,
      ...explainConversion(measure),
      `That fills ${measure.total} ${containers}.`,
    ],
  });
}
