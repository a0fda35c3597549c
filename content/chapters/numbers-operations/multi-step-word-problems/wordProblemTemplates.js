import {
  createNumericQuestion,
  formatDivisionEquation,
  formatProductEquation,
  formatSum,
  mapResponse,
  multiplyFactors,
  pickChildren,
  sumBy,
} from '../../../authoring/index.js';
import { applyRemainderRoundingReversed } from '../../../misconceptions/rules/multiplicationDivision.js';
import {
  applyAdditiveComparisonSubstituted,
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
} from '../../../misconceptions/rules/wordProblems.js';
import { drawRemainderDivision } from '../shared/remainderDivision.js';
import { drawComparisonTotalTapes, drawRemainingTapes } from './storyDiagrams.js';
import { drawSupplyStory, explainSupplyStory } from './supplyStories.js';

const GROUPING_SITUATIONS = [
  {
    unit: 'tables',
    group: 'table',
    items: 'people',
    divisor: 8,
    isRoundedUp: true,
    formatStory: (first, second, size) =>
      `A school dinner has ${first} children and ${second} adults. Each table seats ${size}. How many tables are needed to seat everyone?`,
  },
  {
    unit: 'cartons',
    group: 'carton',
    items: 'eggs',
    divisor: 6,
    isRoundedUp: false,
    formatStory: (first, second, size) =>
      `A farmer collects ${first} eggs on Monday and ${second} on Tuesday. A carton holds ${size} eggs. How many cartons can she fill completely?`,
  },
  {
    unit: 'boats',
    group: 'boat',
    items: 'students',
    divisor: 5,
    isRoundedUp: true,
    formatStory: (first, second, size) =>
      `On a lake trip, ${first} third graders and ${second} fourth graders share boats. Each boat holds ${size} students. How many boats do they need?`,
  },
  {
    unit: 'bracelets',
    group: 'bracelet',
    items: 'beads',
    divisor: 9,
    isRoundedUp: false,
    formatStory: (first, second, size) =>
      `You have ${first} beads and buy ${second} more. One bracelet takes ${size} beads. How many whole bracelets can you make?`,
  },
  {
    unit: 'boxes',
    group: 'box',
    items: 'coats',
    divisor: 7,
    isRoundedUp: true,
    formatStory: (first, second, size) =>
      `A coat drive gets ${first} coats one week and ${second} the next. A box holds ${size} coats. How many boxes are needed to pack them all?`,
  },
  {
    unit: 'pies',
    group: 'pie',
    items: 'apples',
    divisor: 7,
    isRoundedUp: false,
    formatStory: (first, second, size) =>
      `A baker has ${first} apples in one basket and ${second} in another. Each pie takes ${size} apples. How many whole pies can he make?`,
  },
];

const TWO_PRODUCT_SITUATIONS = [
  {
    unit: '$',
    sizes: [9, 6],
    headings: ['Adult tickets', 'Child tickets'],
    formatStory: ([firstCount, secondCount], [firstSize, secondSize]) =>
      `The drama club sells ${firstCount} adult tickets for $${firstSize} each. It sells ${secondCount} child tickets for $${secondSize} each. How many dollars does it collect?`,
  },
  {
    unit: 'wheels',
    sizes: [4, 3],
    headings: ['Wagons', 'Tricycles'],
    formatStory: ([firstCount, secondCount], [firstSize, secondSize]) =>
      `A toy shop builds ${firstCount} wagons with ${firstSize} wheels each. It builds ${secondCount} tricycles with ${secondSize} wheels each. How many wheels does it use?`,
  },
  {
    unit: 'seats',
    sizes: [8, 4],
    headings: ['Long tables', 'Square tables'],
    formatStory: ([firstCount, secondCount], [firstSize, secondSize]) =>
      `A lunchroom has ${firstCount} long tables with ${firstSize} seats each. It has ${secondCount} square tables with ${secondSize} seats each. How many seats are there in all?`,
  },
  {
    unit: 'legs',
    sizes: [8, 6],
    headings: ['Spiders', 'Beetles'],
    formatStory: ([firstCount, secondCount], [firstSize, secondSize]) =>
      `A bug zoo has ${firstCount} spiders with ${firstSize} legs each. It has ${secondCount} beetles with ${secondSize} legs each. How many legs is that in all?`,
  },
  {
    unit: 'points',
    sizes: [7, 5],
    headings: ['Stars', 'Coins'],
    formatStory: ([firstCount, secondCount], [firstSize, secondSize]) =>
      `In a game, you catch ${firstCount} stars worth ${firstSize} points each. You catch ${secondCount} coins worth ${secondSize} points each. How many points do you score?`,
  },
];

const COMPARISON_SITUATIONS = [
  { verb: 'read', unit: 'pages' },
  { verb: 'collect', unit: 'cans' },
  { verb: 'fold', unit: 'paper cranes' },
  { verb: 'pick', unit: 'cherries' },
];

export function createMultiplyThenSubtractQuestion(random) {
  const story = drawSupplyStory(random, '−');
  const { items, groups, groupCount, groupSize, product, change } = story;
  return createNumericQuestion({
    prompt: story.text,
    answer: story.result,
    unit: items,
    distractors: [
      applyIntermediateResultAsAnswer(product),
      applyKeywordOperationInverted(product, '−', change),
    ],
    clue: `Find the hidden question. How many ${items} do the ${groupCount} ${groups} hold together?`,
    steps: explainSupplyStory(story),
    explanationPicture: drawRemainingTapes({
      groupCount,
      groupSize,
      usedCount: change,
      usedLabel: 'gone',
    }),
  });
}

export function createAddThenDivideQuestion(random) {
  const { unit, group, items, divisor, isRoundedUp, formatStory } =
    random.pickInRotation(GROUPING_SITUATIONS);
  const division = drawRemainderDivision(random, {
    divisor,
    minQuotient: 11,
    maxQuotient: 19,
    minRemainder: 2,
  });
  const { dividend, quotient, remainder } = division;
  const first = Math.ceil(dividend / 2) + random.drawInteger(2, 9);
  const second = dividend - first;
  const answer = isRoundedUp ? quotient + 1 : quotient;
  const decision = isRoundedUp
    ? 'need a place too, so add one more'
    : 'are not enough for one more';
  return createNumericQuestion({
    prompt: formatStory(first, second, divisor),
    answer,
    unit,
    distractors: [
      applyIntermediateResultAsAnswer(dividend),
      applyRemainderRoundingReversed(dividend, divisor, answer),
    ],
    clue: `First find how many ${items} there are in all. Then make groups of ${divisor}.`,
    steps: [
      `Add to count all the ${items}: ${first} + ${second} = ${dividend}.`,
      `Make groups of ${divisor}: ${formatDivisionEquation(division)}.`,
      `The ${remainder} extra ${items} ${decision} ${group}. The answer is ${answer} ${unit}.`,
    ],
  });
}

export function createTwoProductsQuestion(random) {
  const { unit, sizes, headings, formatStory } = random.pickInRotation(TWO_PRODUCT_SITUATIONS);
  const counts = random.shuffleItems([random.drawInteger(12, 24), random.drawInteger(25, 38)]);
  const factorPairs = counts.map((count, index) => [count, sizes[index]]);
  const products = factorPairs.map(multiplyFactors);
  const answer = sumBy(products);
  return createNumericQuestion({
    prompt: formatStory(counts, sizes),
    answer,
    unit,
    distractors: products.map(applyIntermediateResultAsAnswer),
    clue: `There are two hidden questions. Work on the ${headings.join(' first, then on the ').toLowerCase()}.`,
    steps: [
      ...factorPairs.map(
        (factors, index) => `${headings[index]}: ${formatProductEquation(factors)}.`,
      ),
      `Add both amounts: ${formatSum(products)} = ${answer} ${unit === '$' ? 'dollars' : unit}.`,
    ],
  });
}

export function createComparisonTotalQuestion(random) {
  const { verb, unit } = random.pickInRotation(COMPARISON_SITUATIONS);
  const names = pickChildren(random, 2).map(({ name }) => name);
  const smallerAmount = random.drawInteger(23, 58);
  const multiplier = random.pickInRotation([3, 4, 5]);
  const largerAmount = smallerAmount * multiplier;
  const additive = applyAdditiveComparisonSubstituted(smallerAmount, multiplier);
  return createNumericQuestion({
    prompt: `${names[0]} ${verb}s ${smallerAmount} ${unit}. ${names[1]} ${verb}s ${multiplier} times as many as ${names[0]}. How many ${unit} do they ${verb} in all?`,
    answer: smallerAmount + largerAmount,
    unit,
    distractors: [
      applyIntermediateResultAsAnswer(largerAmount),
      mapResponse(additive, (response) => smallerAmount + response),
    ],
    clue: `First find how many ${unit} ${names[1]} ${verb}s. Then read the question again.`,
    steps: [
      `${names[1]} ${verb}s ${formatProductEquation([multiplier, smallerAmount])} ${unit}.`,
      `Together they ${verb} ${smallerAmount} + ${largerAmount} = ${smallerAmount + largerAmount} ${unit}.`,
    ],
    explanationPicture: drawComparisonTotalTapes({ names, smallerAmount, multiplier }),
  });
}
