import { createFactorClaimQuestion } from '../shared/conversionQuestions.js';
import { HOURS_TO_MINUTES, MINUTES_TO_SECONDS } from '../shared/conversions.js';
import { createExtremeMeasureQuestion } from '../shared/measureComparison.js';

const RANKING_SITUATIONS = [
  {
    opening: 'Four families time their drives to the beach.',
    superlative: 'longest time',
    selectValue: Math.max,
    targetForm: 'large',
    conversion: HOURS_TO_MINUTES,
    largeCounts: [3],
    step: 5,
  },
  {
    opening: 'Four children run an obstacle course.',
    superlative: 'shortest time',
    selectValue: Math.min,
    targetForm: 'small',
    conversion: MINUTES_TO_SECONDS,
    largeCounts: [2],
    step: 5,
  },
  {
    opening: 'Four friends see how long they can hula hoop.',
    superlative: 'longest time',
    selectValue: Math.max,
    targetForm: 'small',
    conversion: MINUTES_TO_SECONDS,
    largeCounts: [4, 5],
    step: 5,
  },
  {
    opening: 'Four teams finish the same jigsaw puzzle.',
    superlative: 'shortest time',
    selectValue: Math.min,
    targetForm: 'compound',
    conversion: HOURS_TO_MINUTES,
    largeCounts: [3, 4],
    step: 5,
  },
];

const CLAIM_SITUATIONS = [
  { conversion: HOURS_TO_MINUTES, claimedFactor: 100, largeCounts: [1], smallCounts: [15, 25, 40] },
  { conversion: MINUTES_TO_SECONDS, claimedFactor: 60, largeCounts: [2, 3], smallCounts: [10, 35] },
  {
    conversion: MINUTES_TO_SECONDS,
    claimedFactor: 100,
    largeCounts: [4, 5],
    smallCounts: [20, 45],
  },
  { conversion: HOURS_TO_MINUTES, claimedFactor: 100, largeCounts: [2, 3], smallCounts: [30, 50] },
];

export function createTimeRankingQuestion(random) {
  return createExtremeMeasureQuestion(random, RANKING_SITUATIONS);
}

export function createConversionClaimQuestion(random) {
  return createFactorClaimQuestion(random, CLAIM_SITUATIONS);
}
