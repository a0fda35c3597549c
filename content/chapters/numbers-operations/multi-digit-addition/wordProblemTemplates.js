import { createNumericQuestion, formatSum, formatText, sumBy } from '../../../authoring/index.js';
import { drawAdditionWork } from '../../../figures/columnArithmetic/index.js';
import {
  applyAdditionCarryOmitted,
  applyOperandsLeftAligned,
} from '../../../misconceptions/rules/additionSubtraction.js';
import { applyKeywordOperationInverted } from '../../../misconceptions/rules/wordProblems.js';
import { drawAddends, explainAddition } from './additionWork.js';

const TOTAL_SITUATIONS = [
  {
    unit: 'visitors',
    digitCounts: [4, 3],
    formatStory: (first, second) =>
      formatText`A science museum has ${first} visitors on Saturday and ${second} on Monday. How many visitors is that in all?`,
  },
  {
    unit: 'fans',
    digitCounts: [5, 4],
    formatStory: (first, second) =>
      formatText`At a football game, ${first} fans cheer for the home team. The other ${second} cheer for the visitors. How many fans are at the game?`,
  },
  {
    unit: 'birds',
    digitCounts: [3, 4],
    formatStory: (first, second) =>
      formatText`Rangers count ${first} swans and ${second} geese on a lake. How many birds do they count?`,
  },
  {
    unit: 'books',
    digitCounts: [5, 3],
    formatStory: (first, second) =>
      formatText`A library has ${first} books. It buys ${second} new ones. How many books does it have now?`,
  },
  {
    unit: 'trees',
    digitCounts: [4, 5],
    formatStory: (first, second) =>
      formatText`After a forest fire, workers plant ${first} oak trees and ${second} pine trees. How many trees do they plant?`,
  },
  {
    unit: 'runners',
    digitCounts: [4, 3],
    formatStory: (first, second) =>
      formatText`A city holds a race, and ${first} adults and ${second} children run in it. How many runners are in the race?`,
  },
];

const START_SITUATIONS = [
  {
    unit: 'tickets',
    verb: 'sold',
    digitCounts: [5, 4],
    formatStory: (used, left) =>
      formatText`A stadium sold ${used} concert tickets. It has ${left} tickets left. How many tickets did it start with?`,
  },
  {
    unit: 'bricks',
    verb: 'used',
    digitCounts: [4, 3],
    formatStory: (used, left) =>
      formatText`Builders used ${used} bricks for a wall. Now ${left} bricks are left. How many bricks did they have at first?`,
  },
  {
    unit: 'maps',
    verb: 'given away',
    digitCounts: [4, 3],
    formatStory: (used, left) =>
      formatText`A zoo gave away ${used} maps this month. It has ${left} maps left. How many maps did it start with?`,
  },
  {
    unit: 'pumpkins',
    verb: 'sold',
    digitCounts: [3, 4],
    formatStory: (used, left) =>
      formatText`A farm sold ${used} pumpkins. There are still ${left} in the field. How many pumpkins were there at first?`,
  },
  {
    unit: 'points',
    verb: 'spent',
    digitCounts: [4, 5],
    formatStory: (used, left) =>
      formatText`In a video game, you spent ${used} points on a spaceship. You have ${left} points left. How many points did you have before?`,
  },
];

const hasCarry = (columns) => columns.length > 0;

export function createCombinedCountsQuestion(random) {
  const { unit, digitCounts, formatStory } = random.pickInRotation(TOTAL_SITUATIONS);
  const addends = drawAddends(random, digitCounts, hasCarry);
  const answer = sumBy(addends);
  return createNumericQuestion({
    prompt: formatStory(...addends),
    answer,
    unit,
    distractors: [applyAdditionCarryOmitted(addends), applyOperandsLeftAligned(addends)],
    clue: `You are putting two groups of ${unit} together. Stack the numbers with ones under ones.`,
    steps: [
      'Add the two groups. Line them up on the right.',
      ...explainAddition(addends),
      formatText`${formatSum(addends)} = ${answer} ${unit}.`,
    ],
    explanationPicture: drawAdditionWork(addends),
  });
}

export function createStartingAmountQuestion(random) {
  const { unit, verb, digitCounts, formatStory } = random.pickInRotation(START_SITUATIONS);
  const addends = drawAddends(random, digitCounts, hasCarry);
  const [used, left] = addends;
  return createNumericQuestion({
    prompt: formatStory(used, left),
    answer: used + left,
    unit,
    distractors: [
      applyKeywordOperationInverted(used, '+', left),
      applyAdditionCarryOmitted(addends),
      applyOperandsLeftAligned(addends),
    ],
    clue: formatText`Think back to before any were ${verb}. Were there more than ${Math.max(used, left)} ${unit} then, or fewer?`,
    steps: [
      `Add the ${unit} that were ${verb} back to the ${unit} that are left.`,
      ...explainAddition(addends),
      formatText`${formatSum(addends)} = ${used + left} ${unit} at the start.`,
    ],
    explanationPicture: drawAdditionWork(addends),
  });
}
