import { createFactorClaimQuestion } from '../shared/conversionQuestions.js';
import {
  LITERS_TO_MILLILITERS,
  METERS_TO_CENTIMETERS,
  POUNDS_TO_OUNCES,
} from '../shared/conversions.js';

const SUM_SITUATIONS = [
  {
    conversion: METERS_TO_CENTIMETERS,
    claimedFactor: 1,
    largeCounts: [2, 4],
    smallCounts: [55, 70],
    formatClaim: ({ largeAmount, smallAmount, result }) =>
      `I laid ${largeAmount} of rope and ${smallAmount} of rope end to end. That makes ${result}.`,
  },
  {
    conversion: LITERS_TO_MILLILITERS,
    claimedFactor: 1000,
    largeCounts: [2, 3],
    smallCounts: [60, 80],
    formatClaim: ({ largeAmount, smallAmount, result }) =>
      `I mixed ${largeAmount} of water with ${smallAmount} of lemon juice. That makes ${result}.`,
  },
  {
    conversion: POUNDS_TO_OUNCES,
    claimedFactor: 1,
    largeCounts: [3, 4],
    smallCounts: [8, 9],
    formatClaim: ({ largeAmount, smallAmount, result }) =>
      `I packed ${largeAmount} of apples and ${smallAmount} of cheese. That makes ${result}.`,
  },
];

export function createUnlikeUnitsClaimQuestion(random) {
  return createFactorClaimQuestion(random, SUM_SITUATIONS);
}
