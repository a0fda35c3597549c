import {
  capitalizeText,
  createClaimQuestion,
  createTapFigureQuestion,
  formatDecimal,
  formatMoney,
  pickChild,
  shuffleOptions,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { DOLLARS_TO_CENTS } from '../shared/conversions.js';
import { createMeasure } from '../shared/measures.js';
import {
  CENTS_PER_DOLLAR,
  explainTenthsPlaceholder,
  formatCents,
  formatDollarsAndCents,
  omitTenthsPlaceholder,
} from './moneyWork.js';

const SHOPS = [
  { category: 'toy', items: ['Kite', 'Puzzle', 'Drum', 'Robot'], dollarCount: 7 },
  { category: 'snack', items: ['Pretzel', 'Popcorn', 'Muffin', 'Yogurt'], dollarCount: 2 },
  { category: 'plant', items: ['Cactus', 'Fern', 'Daisy', 'Ivy'], dollarCount: 4 },
  { category: 'gift', items: ['Mug', 'Candle', 'Poster', 'Magnet'], dollarCount: 5 },
];

// Choices name a position instead of a price, which speech would read as dollars and cents.
const HUNDREDTHS_POSITION = 'two places after';
const TENTHS_POSITION = 'one place after';
const WHOLE_DOLLAR_POSITIONS = ['one place before', 'two places before'];

export function createNotationClaimQuestion(random) {
  const child = pickChild(random);
  const dollarCount = random.pickInRotation([4, 7, 9]);
  const centCount = random.pickInRotation([8, 2, 6]);
  const measure = createMeasure(DOLLARS_TO_CENTS, dollarCount, centCount);
  const distractor = omitTenthsPlaceholder(measure);
  const isClaimCorrect = random.pickInRotation([false, true, false]);
  const notation = formatDecimal(isClaimCorrect ? measure.total : distractor.response);
  const formatPrompt = (price) =>
    `${child.name} writes ${price} to show ${formatDollarsAndCents(measure)}.`;
  const spelledPrice = `dollar sign, ${[...notation].join(', ').replace('.', 'point')},`;
  return createClaimQuestion({
    child,
    claim: isClaimCorrect ? HUNDREDTHS_POSITION : TENTHS_POSITION,
    prompt: formatPrompt(`“$${notation}”`),
    // Speech would read a correct claim back as the same dollars and cents.
    spokenPrompt: `${formatPrompt(spelledPrice)} Is ${child.subject} right?`,
    formatStatement: (position) => `The ${centCount} goes ${position} the decimal point.`,
    answer: HUNDREDTHS_POSITION,
    distractors: [{ ...distractor, response: TENTHS_POSITION }],
    wrongChoices: WHOLE_DOLLAR_POSITIONS,
    clue: `Would you pay ${formatCents(centCount)} with dimes or with pennies? Which place counts that coin?`,
    steps: [
      ...explainTenthsPlaceholder(measure),
      `The ${centCount} is ${HUNDREDTHS_POSITION} the decimal point.`,
    ],
  });
}

export function createAffordableItemQuestion(random) {
  const { category, items, dollarCount } = random.pickInRotation(SHOPS);
  const child = pickChild(random);
  const budget = createMeasure(DOLLARS_TO_CENTS, dollarCount, random.drawInteger(6, 9));
  const wholeDollarCents = dollarCount * CENTS_PER_DOLLAR;
  const bestPrice = wholeDollarCents + random.pickInRotation([5, -5, 0]);
  const lowPrice = wholeDollarCents - random.pickItem([15, 25, 40]);
  const highPrice = wholeDollarCents + random.pickItem([10, 20, 25]);
  const misreadBudget = omitTenthsPlaceholder(budget);
  const { options, answer, distractors } = shuffleOptions(random, {
    answer: bestPrice,
    distractors: [misreadBudget],
    wrongOptions: [lowPrice, highPrice],
  });
  return createTapFigureQuestion({
    prompt: `${child.name} has ${dollarCount} one-dollar bills and ${budget.smallCount} pennies. Tap the **most expensive** ${category} that ${child.subject} has enough money to buy.`,
    figure: drawDataTable({
      headers: [capitalizeText(category), 'Price'],
      rows: options.map((price, index) => [items[index], formatMoney(price)]),
      tapTarget: 'row',
    }),
    answer,
    distractors,
    clue: `Write ${child.possessive} money with a dollar sign and a decimal point. Which prices are too high?`,
    steps: [
      `${child.name} has no dimes, so ${child.possessive} money is ${formatMoney(budget.total)}.`,
      `${formatMoney(highPrice)} and ${formatMoney(misreadBudget.response)} are both more than that.`,
      `Of the other two, the ${items[options.indexOf(bestPrice)].toLowerCase()} costs more, at ${formatMoney(bestPrice)}.`,
    ],
  });
}
