import {
  createNumericQuestion,
  explainPartialProducts,
  formatPartialProductTotal,
  formatProduct,
  joinDigits,
  multiplyFactors,
} from '../../../authoring/index.js';
import { drawProductModel } from '../../../figures/areaModel.js';
import { explainSplit, listProductDistractors } from './twoDigitFactors.js';

const SITUATIONS = [
  {
    unit: 'seats',
    groupSizes: [24, 28, 32, 36],
    formatStory: (count, size) =>
      `A concert hall has ${count} rows with ${size} seats in each row. How many seats does it have?`,
  },
  {
    unit: 'crayons',
    groupSizes: [24, 48, 64],
    formatStory: (count, size) =>
      `An art teacher orders ${count} boxes of crayons. Each box holds ${size}. How many crayons does she order?`,
  },
  {
    unit: 'plants',
    groupSizes: [35, 45, 52, 65],
    formatStory: (count, size) =>
      `A farmer grows ${count} rows of strawberries. Each row has ${size} plants. How many plants are there?`,
  },
  {
    unit: 'miles',
    groupSizes: [47, 58, 63, 76],
    formatStory: (count, size) =>
      `A school bus travels ${size} miles each school day. How many miles does it travel in ${count} school days?`,
  },
  {
    unit: 'players',
    groupSizes: [14, 15, 16, 18],
    formatStory: (count, size) =>
      `A soccer league has ${count} teams. Each team has ${size} players. How many players are in the league?`,
  },
  {
    unit: 'windows',
    groupSizes: [38, 42, 54, 56],
    formatStory: (count, size) =>
      `A tower has ${count} floors with ${size} windows on each floor. How many windows does it have?`,
  },
  {
    unit: 'beads',
    groupSizes: [72, 75, 84, 96],
    formatStory: (count, size) =>
      `It takes ${size} beads to make one necklace. How many beads does it take to make ${count} necklaces?`,
  },
];

export function createEqualRowsQuestion(random) {
  const { unit, groupSizes, formatStory } = random.pickInRotation(SITUATIONS);
  const groupCount = joinDigits([random.drawInteger(1, 4), random.drawInteger(2, 9)]);
  const factors = [groupCount, random.pickItem(groupSizes)];
  return createNumericQuestion({
    prompt: formatStory(...factors),
    answer: multiplyFactors(factors),
    unit,
    distractors: listProductDistractors(factors),
    clue: `Think of ${groupCount} groups of ${factors[1]} ${unit}. Split both numbers into tens and ones.`,
    steps: [
      `Multiply ${formatProduct(factors)}. ${explainSplit(factors)}`,
      ...explainPartialProducts(factors),
      `Add all four: ${formatPartialProductTotal(factors)} ${unit}.`,
    ],
    explanationPicture: drawProductModel(factors),
  });
}
