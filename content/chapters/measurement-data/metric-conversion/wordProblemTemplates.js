import { createMeasureDifferenceQuestion } from '../shared/conversionQuestions.js';
import {
  KILOGRAMS_TO_GRAMS,
  KILOMETERS_TO_METERS,
  LITERS_TO_MILLILITERS,
  METERS_TO_CENTIMETERS,
} from '../shared/conversions.js';

const COMPARISON_SITUATIONS = [
  {
    conversion: KILOMETERS_TO_METERS,
    largeCounts: [2, 3, 4],
    subtrahends: [650, 750, 850],
    formatPrompt: ({ amount, smallAmount }) =>
      `Eagle Trail is ${amount} long. Pond Trail is ${smallAmount} long. How many meters longer is Eagle Trail?`,
  },
  {
    conversion: METERS_TO_CENTIMETERS,
    largeCounts: [3, 4, 5],
    subtrahends: [55, 65, 72],
    formatPrompt: ({ amount, smallAmount }) =>
      `A python is ${amount} long. A garter snake is ${smallAmount} long. How many centimeters longer is the python?`,
  },
  {
    conversion: KILOGRAMS_TO_GRAMS,
    largeCounts: [2, 3],
    subtrahends: [800, 900],
    formatPrompt: ({ amount, smallAmount }) =>
      `A rabbit has a mass of ${amount}. A guinea pig has a mass of ${smallAmount}. How many grams heavier is the rabbit?`,
  },
  {
    conversion: LITERS_TO_MILLILITERS,
    largeCounts: [5, 6, 8],
    subtrahends: [1200, 1500],
    formatPrompt: ({ amount, smallAmount }) =>
      `A bucket holds ${amount}. A teapot holds ${smallAmount}. How many more milliliters does the bucket hold?`,
  },
  {
    conversion: KILOMETERS_TO_METERS,
    largeCounts: [5, 6, 7],
    subtrahends: [1400, 1600, 2300],
    formatPrompt: ({ child, amount, smallAmount }) =>
      `${child.name} bikes ${amount} and runs ${smallAmount}. How many meters longer is the bike ride than the run?`,
  },
];

export function createMetricDifferenceQuestion(random) {
  return createMeasureDifferenceQuestion(random, COMPARISON_SITUATIONS);
}
