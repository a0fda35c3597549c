import {
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  formatDecimal,
  formatList,
  getOptionLetter,
  pickChildren,
  sortBy,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { drawCloseDecimals, explainOrder, solveByOrdering } from './comparisons.js';

const GREATEST = { index: -1, key: 'greatest' };
const LEAST = { index: 0, key: 'least' };
// `drawCloseDecimals` alternates every question, so each extreme lasts for two.
const EXTREMES = [GREATEST, GREATEST, LEAST, LEAST];

const MEASUREMENT_SETS = [
  {
    opening: 'Four kittens weigh',
    unit: 'pounds',
    whole: 2,
    greatest: 'How much does the **heaviest** kitten weigh?',
    least: 'How much does the **lightest** kitten weigh?',
  },
  {
    opening: 'Four bike trails measure',
    unit: 'miles',
    whole: 4,
    greatest: 'How long is the **longest** trail?',
    least: 'How long is the **shortest** trail?',
  },
  {
    opening: 'Four bottles hold',
    unit: 'liters',
    whole: 0,
    greatest: 'How much does the **largest** bottle hold?',
    least: 'How much does the **smallest** bottle hold?',
  },
  {
    opening: 'Four sunflowers reach heights of',
    unit: 'meters',
    whole: 1,
    greatest: 'How tall is the **tallest** sunflower?',
    least: 'How tall is the **shortest** sunflower?',
  },
  {
    opening: 'Four toy tops spin for',
    unit: 'seconds',
    whole: 9,
    greatest: 'What is the **longest** time?',
    least: 'What is the **shortest** time?',
  },
];

const CONTESTS = [
  { title: 'Paper Airplane Contest', attempt: 'flight', whole: 6 },
  { title: 'Long Jump', attempt: 'jump', whole: 2 },
  { title: 'Softball Throw', attempt: 'throw', whole: 12 },
];

export function createExtremeMeasurementQuestion(random) {
  const situation = random.pickInRotation(MEASUREMENT_SETS);
  const { opening, unit, whole } = situation;
  const extreme = random.pickInRotation(EXTREMES);
  const decimals = drawCloseDecimals(random, whole);
  const solution = solveByOrdering(decimals, (ascending) => ascending.at(extreme.index));
  return createNumericQuestion({
    prompt: `${opening} ${formatList(decimals)} ${unit}. ${situation[extreme.key]}`,
    ...solution,
    unit,
    clue: 'The ones are all the same, so look at the tenths. If two numbers tie, check their hundredths.',
    steps: [
      ...explainOrder(decimals),
      `The ${extreme.key} of the four is ${solution.answer} ${unit}.`,
    ],
  });
}

export function createContestTableQuestion(random) {
  const { title, attempt, whole } = random.pickInRotation(CONTESTS);
  const extreme = random.pickInRotation(EXTREMES);
  const superlative = extreme === GREATEST ? 'longest' : 'shortest';
  const rowIndex = random.pickInRotation([2, 0, 3, 1, 0]);
  const decimals = random.drawUntil(
    () => drawCloseDecimals(random, whole),
    (candidate) => candidate[rowIndex] === sortBy(candidate, Number).at(extreme.index),
  );
  const rows = pickChildren(random, decimals.length).map(({ name }, index) => [
    name,
    decimals[index],
  ]);
  const [name, distance] = rows[rowIndex];
  return createTapFigureQuestion({
    prompt: `Tap the row with the **${superlative}** ${attempt}.`,
    figure: drawDataTable({ title, headers: ['Name', 'Meters'], rows, tapTarget: 'row' }),
    ...solveByOrdering(decimals, (ascending) =>
      getOptionLetter(decimals, ascending.at(extreme.index)),
    ),
    clue: `Every ${attempt} has ${whole} whole meters. Think of each extra part in hundredths.`,
    steps: [
      ...explainOrder(decimals),
      `${name} has the ${superlative} ${attempt}, at ${distance} meters.`,
    ],
  });
}

export function createDecimalOrderQuestion(random) {
  const decimals = drawCloseDecimals(random, random.pickInRotation([0, 3, 1]));
  const formatOrder = (orderedDecimals) => orderedDecimals.join(', ');
  const solution = solveByOrdering(decimals, formatOrder);
  return createChoiceQuestion({
    prompt: 'Which list goes from **least to greatest**?',
    ...solution,
    wrongChoices: [formatOrder(sortBy(decimals, Number).reverse())],
    clue: 'Give every decimal two places by writing a 0 at the end of the short ones.',
    steps: [...explainOrder(decimals), `From least to greatest, the list is ${solution.answer}.`],
  });
}

export function createBetweenPointQuestion(random) {
  const whole = random.pickInRotation([0, 2, 1]);
  const firstValue = whole * 100 + random.drawInteger(2, 3) * 10;
  const values = [0, 20, 40, 60].map((offset) => firstValue + offset);
  const value = random.pickInRotation(values);
  const [lower, target, upper] = [
    value - random.drawInteger(1, 9),
    value,
    value + random.drawInteger(1, 9),
  ].map(formatDecimal);
  const answer = getOptionLetter(values, value);
  return createTapFigureQuestion({
    prompt: `Tap the point that is **greater than ${lower}** but **less than ${upper}**.`,
    figure: drawNumberLine({
      min: whole,
      max: whole + 1,
      intervalCount: 10,
      labelFormat: 'decimal',
      labeledTicks: [whole, whole + 0.5, whole + 1],
      candidateValues: values.map((hundredths) => hundredths / 100),
    }),
    answer,
    clue: `Each space is one tenth. About where would ${lower} and ${upper} sit on the line?`,
    steps: [
      `Each space is one tenth, so the points are at ${formatList(values.map(formatDecimal))}.`,
      ...explainOrder([lower, target, upper]),
      `Point ${answer}, at ${target}, is between the two numbers.`,
    ],
  });
}
