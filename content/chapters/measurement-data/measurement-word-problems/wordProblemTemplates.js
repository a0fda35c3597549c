import {
  createFractionQuestion,
  createNumericQuestion,
  CUP,
  formatAmount,
  formatCount,
  formatDenominatorWords,
  formatFraction,
  formatList,
  formatMixedNumber,
  formatShortAmount,
  formatSum,
  formatText,
  GRAM,
  METER,
  pickChild,
  sumBy,
} from '../../../authoring/index.js';
import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import { applyDenominatorsAdded } from '../../../misconceptions/rules/fractions.js';
import { applyMixedUnitsNotConverted } from '../../../misconceptions/rules/measurement.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import {
  KILOGRAMS_TO_GRAMS,
  KILOMETERS_TO_METERS,
  LITERS_TO_MILLILITERS,
} from '../shared/conversions.js';
import {
  createMeasure,
  explainConversion,
  formatMeasure,
  formatShortMeasure,
  formatTotal,
  listTwoStepDistractors,
  pickMeasure,
} from '../shared/measures.js';

const LAP_SITUATIONS = [
  { verb: 'run', course: 'a track', kilometerCount: 3, lapLength: 400, lapCounts: [4, 5] },
  { verb: 'bike', course: 'a campground', kilometerCount: 5, lapLength: 850, lapCounts: [3, 4] },
  { verb: 'skate', course: 'a rink', kilometerCount: 1, lapLength: 150, lapCounts: [4, 5] },
  { verb: 'walk', course: 'a pond', kilometerCount: 2, lapLength: 425, lapCounts: [2, 3] },
];

const SHARING_SITUATIONS = [
  {
    conversion: LITERS_TO_MILLILITERS,
    material: 'cocoa',
    container: 'mug',
    largeCount: 2,
    shareCount: 8,
  },
  {
    conversion: KILOGRAMS_TO_GRAMS,
    material: 'trail mix',
    container: 'bag',
    largeCount: 3,
    shareCount: 5,
  },
  {
    conversion: LITERS_TO_MILLILITERS,
    material: 'water',
    container: 'jug',
    largeCount: 8,
    shareCount: 4,
  },
  {
    conversion: LITERS_TO_MILLILITERS,
    material: 'soup',
    container: 'bowl',
    largeCount: 3,
    shareCount: 6,
  },
];

const MASS_SITUATIONS = [
  {
    lighter: 'sleeping bag',
    heavier: 'tent',
    largeCounts: [1],
    smallCounts: [200, 350],
    multiplier: 3,
  },
  {
    lighter: 'rabbit',
    heavier: 'raccoon',
    largeCounts: [2],
    smallCounts: [100, 150],
    multiplier: 4,
  },
  {
    lighter: 'frying pan',
    heavier: 'full cooler',
    largeCounts: [1],
    smallCounts: [400, 500],
    multiplier: 7,
  },
  { lighter: 'duck', heavier: 'goose', largeCounts: [1], smallCounts: [50, 80], multiplier: 5 },
];

const RECIPES = [
  {
    dish: 'trail mix',
    ingredients: ['peanuts', 'raisins', 'seeds'],
    numerators: [3, 3, 1],
    denominator: 4,
  },
  {
    dish: 'fruit salad',
    ingredients: ['melon', 'grapes', 'berries'],
    numerators: [2, 2, 1],
    denominator: 3,
  },
  {
    dish: 'dip',
    ingredients: ['yogurt', 'salsa', 'lime juice'],
    numerators: [7, 3, 1],
    denominator: 8,
  },
  {
    dish: 'a smoothie',
    ingredients: ['milk', 'juice', 'yogurt'],
    numerators: [3, 1, 1],
    denominator: 4,
  },
  {
    dish: 'bird food',
    ingredients: ['seeds', 'oats', 'corn'],
    numerators: [5, 7, 3],
    denominator: 8,
  },
];

function drawLapTape(goal, { lapCount, lapLength }) {
  const remainingLength = goal.total - lapCount * lapLength;
  const segments = [
    ...createEqualSegments(lapCount, { value: lapLength, label: lapLength }),
    { value: remainingLength, label: remainingLength, style: 'dashed' },
  ];
  const label = `${formatShortMeasure(goal)} = ${formatShortAmount(goal.total, METER)}`;
  return drawTapeDiagram({ tapes: [{ segments, braces: [{ label }] }] });
}

export function createDistanceLeftQuestion(random) {
  const { verb, course, kilometerCount, lapLength, lapCounts } =
    random.pickInRotation(LAP_SITUATIONS);
  const child = pickChild(random);
  const goal = createMeasure(KILOMETERS_TO_METERS, kilometerCount);
  const lapCount = random.pickItem(lapCounts);
  const distance = lapCount * lapLength;
  const answer = goal.total - distance;
  return createNumericQuestion({
    prompt: `${child.name} wants to ${verb} ${formatMeasure(goal)}. One lap around ${course} is ${lapLength} meters. After ${lapCount} laps, how many meters does ${child.subject} have **left**?`,
    answer,
    unit: METER.plural,
    distractors: [
      applyIntermediateResultAsAnswer(distance),
      applyMixedUnitsNotConverted([kilometerCount, -distance]),
    ],
    clue: `How many meters are in ${lapCount} laps? How many are in ${formatMeasure(goal)}?`,
    steps: [
      `The goal is ${formatMeasure(goal)}, or ${formatTotal(goal)}.`,
      `The laps cover ${lapCount} × ${lapLength} = ${formatAmount(distance, METER)}.`,
      formatText`That leaves ${goal.total} − ${distance} = ${formatAmount(answer, METER)}.`,
    ],
    explanationPicture: drawLapTape(goal, { lapCount, lapLength }),
  });
}

export function createEqualSharesQuestion(random) {
  const { conversion, material, container, largeCount, shareCount } =
    random.pickInRotation(SHARING_SITUATIONS);
  const { smallUnit } = conversion;
  const measure = createMeasure(conversion, largeCount);
  const answer = measure.total / shareCount;
  return createNumericQuestion({
    prompt: `${pickChild(random).name} splits ${formatMeasure(measure)} of ${material} equally among ${formatCount(shareCount, container)}. How many **${smallUnit.plural}** go in each ${container}?`,
    answer,
    unit: smallUnit.plural,
    distractors: listTwoStepDistractors(measure, (total) => total / shareCount),
    clue: `Change the ${formatMeasure(measure)} to ${smallUnit.plural} before you divide.`,
    steps: [
      ...explainConversion(measure),
      formatText`Each ${container} gets ${measure.total} ÷ ${shareCount} = ${formatAmount(answer, smallUnit)}.`,
    ],
  });
}

export function createTimesAsHeavyQuestion(random) {
  const { lighter, heavier, multiplier, ...counts } = random.pickInRotation(MASS_SITUATIONS);
  const measure = pickMeasure(random, { conversion: KILOGRAMS_TO_GRAMS, ...counts });
  const answer = multiplier * measure.total;
  return createNumericQuestion({
    prompt: `A ${lighter} has a mass of ${formatMeasure(measure)}. A ${heavier} is ${multiplier} times as heavy. What is the mass of the ${heavier} in **grams**?`,
    answer,
    unit: GRAM.plural,
    distractors: listTwoStepDistractors(measure, (total) => total * multiplier),
    clue: `Write the mass of the ${lighter} in grams. How many of those would balance the ${heavier}?`,
    steps: [
      ...explainConversion(measure),
      formatText`The mass of the ${heavier} is ${multiplier} × ${measure.total} = ${formatAmount(answer, GRAM)}.`,
    ],
  });
}

export function createFractionalCupsQuestion(random) {
  const { dish, ingredients, numerators, denominator } = random.pickInRotation(RECIPES);
  const fractions = numerators.map((numerator) => formatFraction(numerator, denominator));
  const amounts = fractions.map((fraction, index) => `${fraction} cup of ${ingredients[index]}`);
  const partCount = sumBy(numerators);
  const partsName = formatDenominatorWords(denominator, partCount);
  const answer = formatFraction(partCount, denominator);
  return createFractionQuestion({
    prompt: `${pickChild(random).name} makes ${dish} with ${formatList(amounts)}. How many cups is that in all?`,
    answer,
    unit: CUP.plural,
    distractors: [
      applyDenominatorsAdded(numerators.map((numerator) => ({ numerator, denominator }))),
      applyIntermediateResultAsAnswer(formatFraction(partCount - numerators.at(-1), denominator)),
    ],
    clue: `All three amounts are in ${partsName} of a cup. Count the ${partsName}.`,
    steps: [
      `Count the ${partsName}: ${formatSum(numerators)} = ${partCount}. Their size stays the same.`,
      `${formatSum(fractions)} = ${answer}, or ${formatMixedNumber(partCount, denominator)} cups.`,
    ],
  });
}
