import {
  createNumericQuestion,
  formatAmount,
  formatText,
  pickChild,
} from '../../../authoring/index.js';
import { applyConversionFactorSubstituted } from '../../../misconceptions/rules/measurement.js';
import {
  formatFactorClue,
  KILOGRAMS_TO_GRAMS,
  KILOMETERS_TO_METERS,
  LITERS_TO_MILLILITERS,
  METERS_TO_CENTIMETERS,
} from '../shared/conversions.js';
import { createEstimateQuestion } from '../shared/estimateQuestion.js';
import {
  createMeasure,
  explainConversion,
  formatMeasure,
  listWrongFactorTotals,
  pickMeasure,
} from '../shared/measures.js';
import { createBeakerLevelQuestion } from '../shared/scaleCandidates.js';

const ESTIMATES = [
  {
    subject: 'the height of a classroom door',
    answer: '2 meters',
    wrongChoices: ['2 kilometers', '20 centimeters', '20 meters'],
    clue: 'Show 1 centimeter with your fingers and 1 meter with your arms. Now picture the door.',
    benchmark: 'A meter is about one giant step.',
    comparison: 'A doorknob is about 1 meter high, and it is halfway up the door.',
  },
  {
    subject: 'the mass of a grown cat',
    answer: '4 kilograms',
    wrongChoices: ['4 grams', '40 grams', '40 kilograms'],
    clue: 'Think of something that is 1 gram and something that is 1 kilogram. How many would balance a cat?',
    benchmark: 'A paper clip is about 1 gram. A thick book is about 1 kilogram.',
    comparison: 'A cat is about as heavy as a few thick books.',
  },
  {
    subject: 'the water in a full teaspoon',
    answer: '5 milliliters',
    wrongChoices: ['5 liters', '500 milliliters', '50 liters'],
    clue: 'A big water bottle holds about 1 liter. How does a teaspoon compare?',
    benchmark: 'A milliliter is about 20 drops. A liter fills a big water bottle.',
    comparison: 'A teaspoon holds only a tiny sip.',
  },
  {
    subject: 'the mass of an apple',
    answer: '200 grams',
    wrongChoices: ['2 grams', '20 kilograms', '200 kilograms'],
    clue: 'A thick book is about 1 kilogram. Is an apple heavier or lighter than that?',
    benchmark: 'A paper clip is about 1 gram. A thick book is about 1 kilogram.',
    comparison: 'An apple is lighter than the book, but much heavier than 2 paper clips.',
  },
];

const UNIT_COMPARISONS = [
  {
    conversion: KILOMETERS_TO_METERS,
    adjective: 'long',
    clue: 'Look at the start of the word kilometer. What does “kilo” mean?',
  },
  {
    conversion: METERS_TO_CENTIMETERS,
    adjective: 'long',
    clue: 'Picture the centimeter marks on a meter stick. What is the last number?',
  },
  {
    conversion: KILOGRAMS_TO_GRAMS,
    adjective: 'heavy',
    clue: 'How many grams would balance 1 kilogram? The word part “kilo” can help.',
  },
  {
    conversion: LITERS_TO_MILLILITERS,
    adjective: 'much',
    clue: 'Imagine filling a 1-liter bottle one milliliter at a time. How many would it take?',
  },
];

const BEAKER_AMOUNTS = [
  { liquid: 'water', largeCounts: [2], max: 4000 },
  { liquid: 'juice', largeCounts: [1], smallCounts: [200, 300, 400], max: 2000 },
  { liquid: 'broth', largeCounts: [2], smallCounts: [400, 600, 800], max: 4000 },
  { liquid: 'milk', largeCounts: [1], smallCounts: [600, 700, 800], max: 2000 },
];

export function createMetricEstimateQuestion(random) {
  return createEstimateQuestion(random.pickInRotation(ESTIMATES));
}

export function createUnitRatioQuestion(random) {
  const { conversion, adjective, clue } = random.pickInRotation(UNIT_COMPARISONS);
  const { largeUnit, smallUnit, factor } = conversion;
  return createNumericQuestion({
    prompt: `One ${largeUnit.singular} is how many times as ${adjective} as one ${smallUnit.singular}?`,
    answer: factor,
    unit: 'times',
    distractors: listWrongFactorTotals(createMeasure(conversion, 1)),
    clue,
    steps: [
      `It takes ${formatAmount(factor, smallUnit)} to make 1 ${largeUnit.singular}.`,
      formatText`So a ${largeUnit.singular} is ${factor} times as ${adjective} as a ${smallUnit.singular}.`,
    ],
  });
}

export function createLiterLevelQuestion(random) {
  const { liquid, max, ...counts } = random.pickInRotation(BEAKER_AMOUNTS);
  const measure = pickMeasure(random, { conversion: LITERS_TO_MILLILITERS, ...counts });
  return createBeakerLevelQuestion(random, {
    prompt: `${pickChild(random).name} pours ${formatMeasure(measure)} of ${liquid} into this empty jar. Tap the level that the ${liquid} reaches.`,
    max,
    answer: measure.total,
    distractors: [applyConversionFactorSubstituted(measure.largeCount, 100, measure.smallCount)],
    clue: `The jar is marked in milliliters. ${formatFactorClue(LITERS_TO_MILLILITERS)}`,
    steps: explainConversion(measure),
  });
}
