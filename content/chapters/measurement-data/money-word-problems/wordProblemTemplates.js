import {
  capitalizeText,
  createNumericQuestion,
  formatCount,
  formatHundredths,
  formatList,
  formatMoney,
  formatNumberWords,
  formatSum,
  formatText,
  getExpandedAddends,
  mapResponses,
  pickChild,
} from '../../../authoring/index.js';
import { drawPartialQuotients } from '../../../figures/columnArithmetic/index.js';
import { applySmallerFromLarger } from '../../../misconceptions/rules/additionSubtraction.js';
import { applyRemainderRoundingReversed } from '../../../misconceptions/rules/multiplicationDivision.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { DOLLARS_TO_CENTS } from '../shared/conversions.js';
import { createCompoundMeasure } from '../shared/measures.js';
import {
  CENTS_PER_DOLLAR,
  drawChangeLine,
  formatCents,
  omitTenthsPlaceholder,
} from './moneyWork.js';

// Every price is in cents.
const CHANGE_SITUATIONS = [
  { items: 'yo-yos', prices: [215, 245, 275], itemCount: 3, billDollars: 10 },
  { items: 'postcards', prices: [65, 85, 95], itemCount: 4, billDollars: 5 },
  { items: 'tacos', prices: [325, 365, 385], itemCount: 2, billDollars: 10 },
  { items: 'seed packets', prices: [149, 198], itemCount: 4, billDollars: 10 },
  { items: 'used books', prices: [285, 315], itemCount: 3, billDollars: 20 },
];

const SHARED_PURCHASES = [
  { items: ['a pizza', 'a salad'], firstPrices: [1150, 1250], shares: [425, 475], friendCount: 4 },
  { items: ['a gift', 'a card'], firstPrices: [950, 975], shares: [405, 408], friendCount: 3 },
  {
    items: ['a soccer ball', 'a pump'],
    firstPrices: [1225, 1275],
    shares: [360, 380],
    friendCount: 5,
  },
  { items: ['lemons', 'sugar'], firstPrices: [350, 380], shares: [304, 307], friendCount: 2 },
];

const BUDGET_SITUATIONS = [
  { item: 'sticker', prices: [30, 45], dollarCount: 2 },
  { item: 'ride ticket', prices: [60, 70], dollarCount: 5 },
  { item: 'bouncy ball', prices: [70, 75], dollarCount: 4 },
];

export function createChangeQuestion(random) {
  const { items, prices, itemCount, billDollars } = random.pickInRotation(CHANGE_SITUATIONS);
  const child = pickChild(random);
  const price = random.pickItem(prices);
  const cost = itemCount * price;
  const payment = billDollars * CENTS_PER_DOLLAR;
  const change = payment - cost;
  return createNumericQuestion({
    prompt: `${child.name} buys ${itemCount} ${items} for ${formatMoney(price)} each. ${capitalizeText(child.subject)} pays with a $${billDollars} bill. How much change does ${child.subject} get, in dollars?`,
    answer: formatHundredths(change),
    unit: '$',
    distractors: mapResponses(
      [applyIntermediateResultAsAnswer(cost), applySmallerFromLarger(payment, cost)],
      formatHundredths,
    ),
    clue: `First find what the ${itemCount} ${items} cost in all. It helps to work in cents.`,
    steps: [
      `The ${items} cost ${itemCount} × ${price} = ${formatCents(cost)}.`,
      formatText`$${billDollars} is ${formatCents(payment)}, and ${payment} − ${cost} = ${formatCents(change)}.`,
      `You can also count up from ${formatMoney(cost)} to ${formatMoney(payment)}. The change is ${formatMoney(change)}.`,
    ],
    explanationPicture: drawChangeLine(cost, payment),
  });
}

export function createEqualShareQuestion(random) {
  const { items, firstPrices, shares, friendCount } = random.pickInRotation(SHARED_PURCHASES);
  const share = random.pickItem(shares);
  const cost = share * friendCount;
  const firstPrice = random.pickItem(firstPrices);
  const prices = [firstPrice, cost - firstPrice];
  const shareMeasure = createCompoundMeasure(DOLLARS_TO_CENTS, share);
  const distractors = [
    applyIntermediateResultAsAnswer(cost),
    shareMeasure.smallCount < 10 && omitTenthsPlaceholder(shareMeasure),
  ];
  const purchases = items.map((item, index) => `${item} for ${formatMoney(prices[index])}`);
  return createNumericQuestion({
    prompt: `${capitalizeText(formatNumberWords(friendCount))} friends buy ${formatList(purchases)}. They split the total cost equally. How much does each friend pay, in dollars?`,
    answer: formatHundredths(share),
    unit: '$',
    distractors: mapResponses(distractors.filter(Boolean), formatHundredths),
    clue: 'Find the total cost in cents before you split it.',
    steps: [
      `The total cost is ${formatSum(prices)} = ${formatCents(cost)}.`,
      formatText`Each share is ${cost} ÷ ${friendCount} = ${formatCents(share)}.`,
      `Each friend pays ${formatMoney(share)}.`,
    ],
    explanationPicture: drawPartialQuotients({
      dividend: cost,
      divisor: friendCount,
      steps: getExpandedAddends(share).map((quotient) => ({ quotient })),
    }),
  });
}

export function createBudgetQuestion(random) {
  const { item, prices, dollarCount } = random.pickInRotation(BUDGET_SITUATIONS);
  const child = pickChild(random);
  const price = random.pickItem(prices);
  const budget = dollarCount * CENTS_PER_DOLLAR;
  const answer = Math.floor(budget / price);
  const formatCost = (count) =>
    `${formatCount(count, item)} cost ${count} × ${price} = ${formatCents(count * price)}`;
  return createNumericQuestion({
    prompt: `${child.name} has $${dollarCount}. Each ${item} costs ${formatCents(price)}. What is the greatest number of ${item}s ${child.subject} can buy?`,
    answer,
    unit: `${item}s`,
    distractors: [
      applyRemainderRoundingReversed(budget, price, answer),
      applyIntermediateResultAsAnswer(budget),
    ],
    clue: `Write $${dollarCount} in cents. Then skip-count by ${price} without going over.`,
    steps: [
      `$${dollarCount} is ${formatCents(budget)}.`,
      `${formatCost(answer)}. That fits.`,
      `${formatCost(answer + 1)}. That is too much.`,
      `${child.name} can buy ${formatCount(answer, item)}.`,
    ],
  });
}
