import {
  createChoiceQuestion,
  createNumericQuestion,
  formatSum,
  getExpandedAddends,
  getPartialFactors,
  multiplyFactors,
} from '../../../authoring/index.js';
import { drawProductModel } from '../../../figures/areaModel.js';
import { drawConversionTable } from '../shared/conversionFigures.js';
import {
  createConversionStoryQuestion,
  getConversionStoryFields,
} from '../shared/conversionQuestions.js';
import {
  appendGivenFact,
  FEET_TO_INCHES,
  formatConversionFact,
  formatFactorClue,
  GALLONS_TO_QUARTS,
  POUNDS_TO_OUNCES,
  QUARTS_TO_PINTS,
  YARDS_TO_FEET,
} from '../shared/conversions.js';
import { formatTotal, pickMeasure } from '../shared/measures.js';

// Each count is a multiple of its factor, so that dividing by mistake gives a whole number.
const SINGLE_UNIT_SITUATIONS = [
  {
    conversion: YARDS_TO_FEET,
    largeCounts: [15, 18, 21],
    formatStory: (amount) => `A football player runs ${amount}.`,
  },
  {
    conversion: FEET_TO_INCHES,
    largeCounts: [24],
    formatStory: (amount) => `An orca is ${amount} long.`,
  },
  {
    conversion: GALLONS_TO_QUARTS,
    largeCounts: [20, 28],
    formatStory: (amount) => `A bathtub holds ${amount} of water.`,
  },
  {
    conversion: POUNDS_TO_OUNCES,
    largeCounts: [32],
    formatStory: (amount) => `A dog weighs ${amount}.`,
  },
  {
    conversion: QUARTS_TO_PINTS,
    largeCounts: [8, 12],
    formatStory: (amount) => `A cook makes ${amount} of chili.`,
  },
  {
    conversion: FEET_TO_INCHES,
    largeCounts: [12],
    formatStory: (amount) => `A canoe is ${amount} long.`,
  },
  {
    conversion: YARDS_TO_FEET,
    largeCounts: [9, 12],
    formatStory: (amount) => `A roll has ${amount} of ribbon.`,
  },
];

const COMPOUND_SITUATIONS = [
  {
    conversion: POUNDS_TO_OUNCES,
    largeCounts: [6, 7, 8],
    smallCounts: [3, 5, 9],
    formatStory: (amount) => `A newborn lamb weighs ${amount}.`,
  },
  {
    conversion: FEET_TO_INCHES,
    largeCounts: [6],
    smallCounts: [4, 7, 8],
    formatStory: (amount) => `A basketball player is ${amount} tall.`,
  },
  {
    conversion: YARDS_TO_FEET,
    largeCounts: [5, 7, 8],
    smallCounts: [2],
    formatStory: (amount) => `A paper chain is ${amount} long.`,
  },
  {
    conversion: POUNDS_TO_OUNCES,
    largeCounts: [2, 4],
    smallCounts: [6, 7, 11],
    formatStory: (amount) => `A bag of peaches weighs ${amount}.`,
  },
  {
    conversion: FEET_TO_INCHES,
    largeCounts: [3, 5],
    smallCounts: [2, 9, 10],
    formatStory: (amount) => `A snowman is ${amount} tall.`,
  },
];

const TABLE_AMOUNTS = [
  { conversion: YARDS_TO_FEET, largeCounts: [6, 9, 12] },
  { conversion: FEET_TO_INCHES, largeCounts: [2, 3, 5] },
  { conversion: GALLONS_TO_QUARTS, largeCounts: [4, 8, 12] },
  { conversion: POUNDS_TO_OUNCES, largeCounts: [2, 4, 5] },
];

/** Adds an area model to `fields` when converting `measure` multiplies two 2-digit numbers. */
function addAreaModel(fields, measure) {
  const factors = [measure.conversion.factor, measure.largeCount];
  if (factors.some((factor) => getExpandedAddends(factor).length === 1)) return fields;
  const partialProducts = getPartialFactors(factors).map(multiplyFactors);
  return {
    ...fields,
    steps: [
      ...fields.steps,
      `The area model shows the parts: ${formatSum(partialProducts)} = ${formatTotal(measure)}.`,
    ],
    explanationPicture: drawProductModel(factors),
  };
}

export function createSingleUnitQuestion(random) {
  const situation = random.pickInRotation(SINGLE_UNIT_SITUATIONS);
  const measure = pickMeasure(random, situation);
  const fields = getConversionStoryFields(measure, situation.formatStory);
  return createNumericQuestion(addAreaModel(fields, measure));
}

export function createCompoundMeasureQuestion(random) {
  return createConversionStoryQuestion(random, COMPOUND_SITUATIONS);
}

export function createTableColumnQuestion(random) {
  const { conversion, largeCounts } = random.pickInRotation(TABLE_AMOUNTS);
  const { largeUnit, factor, wrongFactors } = conversion;
  const formatColumn = (convertCount) => largeCounts.map(convertCount).join(', ');
  const formatProducts = (multiplier) => formatColumn((count) => count * multiplier);
  const answer = formatProducts(factor);
  return createChoiceQuestion({
    prompt: appendGivenFact('Which numbers finish the table, from top to bottom?', conversion),
    picture: drawConversionTable({ conversion, largeCounts, knownRowCount: 0 }),
    answer,
    distractors: [
      {
        response: formatProducts(wrongFactors[0]),
        misconceptionId: 'conversion-factor-substituted',
      },
      largeCounts.every((count) => count % factor === 0) && {
        response: formatColumn((count) => count / factor),
        misconceptionId: 'conversion-direction-reversed',
      },
    ],
    wrongChoices: [
      formatColumn((_, rowIndex) => (largeCounts[0] + rowIndex) * factor),
      formatColumn((count) => count + factor),
    ],
    clue: `${formatFactorClue(conversion)} Use the same rule across every row.`,
    steps: [
      `${formatConversionFact(conversion)}, so multiply each number of ${largeUnit.plural} by ${factor}.`,
      ...largeCounts.map((count) => `${count} × ${factor} = ${count * factor}.`),
      `The missing numbers are ${answer}.`,
    ],
  });
}
