import { createClaimQuestion } from '../../../authoring/claimQuestion.js';
import {
  capitalizeText,
  createTapFigureQuestion,
  formatDecimal,
  formatMoney,
  joinDigits,
  pickChild,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { shuffleOptions } from '../../fractions-decimals/shared/tapOptions.js';
import { DOLLARS_TO_CENTS } from '../shared/conversions.js';
import { mapResponses } from '../shared/distractors.js';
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

export function createNotationClaimQuestion(random) {
  const child = pickChild(random);
  const [dollarCount, centCount] = random.pickItems([2, 4, 6, 7, 8, 9], 2);
  const measure = createMeasure(DOLLARS_TO_CENTS, dollarCount, centCount);
  const answer = formatMoney(measure.total);
  const [distractor] = mapResponses(
    [omitTenthsPlaceholder(measure)],
    (cents) => `$${formatDecimal(cents)}`,
  );
  const claim = random.pickInRotation([distractor.response, answer, distractor.response]);
  const opening = `${child.name} writes ${formatDollarsAndCents(measure)} as`;
  return createClaimQuestion({
    child,
    claim,
    prompt: `${opening} “${claim}.”`,
    // Speech would read a correct claim back as the same dollars and cents.
    spokenPrompt: `${opening} dollar sign, ${[...claim.slice(1)].join(', ').replace('.', 'point')}. Is ${child.subject} right?`,
    formatStatement: (notation) => `It is written ${notation}.`,
    answer,
    distractors: [distractor],
    wrongChoices: [
      [dollarCount, centCount],
      [dollarCount, centCount, 0, 0],
    ]
      .map(joinDigits)
      .map(formatMoney),
    clue: `The first place after the decimal point counts dimes. How many dimes are in ${formatCents(centCount)}?`,
    steps: explainTenthsPlaceholder(measure),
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
