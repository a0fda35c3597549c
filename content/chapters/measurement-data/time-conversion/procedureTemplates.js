import {
  createConversionStoryQuestion,
  createSkippedRowsQuestion,
} from '../shared/conversionQuestions.js';
import {
  DAYS_TO_HOURS,
  HOURS_TO_MINUTES,
  MINUTES_TO_SECONDS,
  WEEKS_TO_DAYS,
} from '../shared/conversions.js';

const SINGLE_UNIT_SITUATIONS = [
  {
    conversion: HOURS_TO_MINUTES,
    largeCounts: [6, 7],
    formatStory: (amount) => `A school day lasts ${amount}.`,
  },
  {
    conversion: MINUTES_TO_SECONDS,
    largeCounts: [3],
    formatStory: (amount) => `A bag of popcorn pops in ${amount}.`,
  },
  {
    conversion: DAYS_TO_HOURS,
    largeCounts: [3, 4],
    formatStory: (amount) => `A trip to the moon takes ${amount}.`,
  },
  {
    conversion: HOURS_TO_MINUTES,
    largeCounts: [12, 15],
    formatStory: (amount) => `A cat sleeps for ${amount} in one day.`,
  },
  {
    conversion: MINUTES_TO_SECONDS,
    largeCounts: [60],
    formatStory: (amount) => `A loaf of banana bread bakes for ${amount}.`,
  },
  {
    conversion: WEEKS_TO_DAYS,
    largeCounts: [14],
    formatStory: (amount) => `A soccer season lasts ${amount}.`,
  },
];

const COMPOUND_SITUATIONS = [
  {
    conversion: HOURS_TO_MINUTES,
    largeCounts: [1],
    smallCounts: [35, 45, 50],
    formatStory: (amount) => `A school play lasts ${amount}.`,
  },
  {
    conversion: MINUTES_TO_SECONDS,
    largeCounts: [2],
    smallCounts: [15, 25, 48],
    formatStory: (amount) => `A roller coaster ride takes ${amount}.`,
  },
  {
    conversion: HOURS_TO_MINUTES,
    largeCounts: [3, 4, 5],
    smallCounts: [10, 25, 40],
    formatStory: (amount) => `A plane flies for ${amount}.`,
  },
  {
    conversion: DAYS_TO_HOURS,
    largeCounts: [2, 3],
    smallCounts: [5, 6, 8],
    formatStory: (amount) => `A camping trip lasts ${amount}.`,
  },
  {
    conversion: MINUTES_TO_SECONDS,
    largeCounts: [7, 8, 9],
    smallCounts: [12, 30, 45],
    formatStory: (amount) => `A runner finishes a mile in ${amount}.`,
  },
  {
    conversion: WEEKS_TO_DAYS,
    largeCounts: [6, 8],
    smallCounts: [2, 3, 5],
    formatStory: (amount) => `A puppy is ${amount} old.`,
  },
];

export function createSingleUnitQuestion(random) {
  return createConversionStoryQuestion(random, SINGLE_UNIT_SITUATIONS);
}

export function createCompoundTimeQuestion(random) {
  return createConversionStoryQuestion(random, COMPOUND_SITUATIONS);
}

export function createConversionTableQuestion(random) {
  return createSkippedRowsQuestion(random, [
    HOURS_TO_MINUTES,
    DAYS_TO_HOURS,
    MINUTES_TO_SECONDS,
    WEEKS_TO_DAYS,
  ]);
}
