import { createNumericQuestion } from '../../../authoring/index.js';
import {
  createConversionStoryQuestion,
  createSkippedRowsQuestion,
  getConversionStoryFields,
} from '../shared/conversionQuestions.js';
import {
  KILOGRAMS_TO_GRAMS,
  KILOMETERS_TO_METERS,
  LITERS_TO_MILLILITERS,
  METERS_TO_CENTIMETERS,
  METRIC_CONVERSIONS,
} from '../shared/conversions.js';
import { pickMeasure } from '../shared/measures.js';
import { retagOmittedZero } from '../shared/omittedZero.js';

const SINGLE_UNIT_SITUATIONS = [
  {
    conversion: KILOMETERS_TO_METERS,
    largeCounts: [12, 14, 16],
    formatStory: (amount) => `A bike path is ${amount} long.`,
  },
  {
    conversion: METERS_TO_CENTIMETERS,
    largeCounts: [4, 5],
    formatStory: (amount) => `A giraffe is ${amount} tall.`,
  },
  {
    conversion: KILOGRAMS_TO_GRAMS,
    largeCounts: [6, 7, 8, 9],
    formatStory: (amount) => `A watermelon has a mass of ${amount}.`,
  },
  {
    conversion: LITERS_TO_MILLILITERS,
    largeCounts: [20, 30, 40],
    formatStory: (amount) => `A fish tank holds ${amount} of water.`,
  },
  {
    conversion: METERS_TO_CENTIMETERS,
    largeCounts: [200, 400],
    formatStory: (amount) => `One lap of a running track is ${amount}.`,
  },
];

const COMPOUND_SITUATIONS = [
  {
    conversion: KILOGRAMS_TO_GRAMS,
    largeCounts: [3, 4],
    smallCounts: [40, 60, 75],
    formatStory: (amount) => `A new baby has a mass of ${amount}.`,
  },
  {
    conversion: METERS_TO_CENTIMETERS,
    largeCounts: [6, 7, 8],
    smallCounts: [15, 35, 62],
    formatStory: (amount) => `A kangaroo jumps ${amount}.`,
  },
  {
    conversion: LITERS_TO_MILLILITERS,
    largeCounts: [4, 5],
    smallCounts: [250, 500, 750],
    formatStory: (amount) => `A pot holds ${amount} of soup.`,
  },
  {
    conversion: KILOMETERS_TO_METERS,
    largeCounts: [2],
    smallCounts: [30, 85, 90],
    formatStory: (amount) => `A bridge is ${amount} long.`,
  },
  {
    conversion: METERS_TO_CENTIMETERS,
    largeCounts: [2, 3],
    smallCounts: [4, 6, 8],
    formatStory: (amount) => `A sunflower is ${amount} tall.`,
  },
  {
    conversion: KILOGRAMS_TO_GRAMS,
    largeCounts: [6, 7, 8],
    smallCounts: [125, 300, 480],
    formatStory: (amount) => `A pumpkin has a mass of ${amount}.`,
  },
];

export function createSingleUnitQuestion(random) {
  return createConversionStoryQuestion(random, SINGLE_UNIT_SITUATIONS);
}

export function createCompoundMeasureQuestion(random) {
  const situation = random.pickInRotation(COMPOUND_SITUATIONS);
  const fields = getConversionStoryFields(pickMeasure(random, situation), situation.formatStory);
  return createNumericQuestion(retagOmittedZero(fields));
}

export function createConversionTableQuestion(random) {
  return createSkippedRowsQuestion(random, METRIC_CONVERSIONS);
}
