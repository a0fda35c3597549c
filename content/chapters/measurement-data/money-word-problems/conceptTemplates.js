import {
  createFractionQuestion,
  createNumericQuestion,
  DOLLAR,
  formatAmount,
  formatCount,
  formatFraction,
  formatHundredths,
  formatList,
  formatMoney,
  joinDigits,
  mapResponses,
  pickChild,
} from '../../../authoring/index.js';
import { drawPlaceValueCoins } from '../../../figures/placeValueChart/index.js';
import { applyTenthsNotConverted } from '../../../misconceptions/rules/decimals.js';
import { DOLLARS_TO_CENTS } from '../shared/conversions.js';
import { createMeasure } from '../shared/measures.js';
import { formatCents, omitTenthsPlaceholder } from './moneyWork.js';

const COIN_SETS = [
  { dimeCounts: [3, 7], pennyCounts: [0] },
  { dimeCounts: [2, 4], pennyCounts: [3, 7] },
  { dimeCounts: [0], pennyCounts: [7, 9] },
  { dimeCounts: [6, 8], pennyCounts: [1] },
  { dimeCounts: [9], pennyCounts: [0] },
  { dimeCounts: [1, 5], pennyCounts: [3] },
];

export function createPicturedMoneyQuestion(random) {
  const dollarCount = random.pickInRotation([1, 2, 4, 5]);
  const dimeCount = random.pickInRotation([0, 0, 0, 4]);
  const pennyCount = random.pickInRotation([2, 3, 6, 7, 8]);
  const measure = createMeasure(DOLLARS_TO_CENTS, dollarCount, joinDigits([dimeCount, pennyCount]));
  return createNumericQuestion({
    prompt: 'How much money is in the chart? Write it in dollars, using a decimal point.',
    picture: drawPlaceValueCoins({ dollarCount, dimeCount, pennyCount }),
    answer: formatHundredths(measure.total),
    unit: '$',
    distractors:
      dimeCount === 0 ? mapResponses([omitTenthsPlaceholder(measure)], formatHundredths) : [],
    clue: 'Write one digit for each column. Where does the decimal point go?',
    steps: [
      `The chart has ${formatAmount(dollarCount, DOLLAR)}, so write ${dollarCount} before the decimal point.`,
      `Dimes are tenths, so the next digit is ${dimeCount}. Pennies are hundredths, so the last digit is ${pennyCount}.`,
      `The amount is ${formatMoney(measure.total)}.`,
    ],
  });
}

export function createDollarFractionQuestion(random) {
  const { dimeCounts, pennyCounts } = random.pickInRotation(COIN_SETS);
  const location = random.pickInRotation([
    'under the couch',
    'in a coat pocket',
    'in a piggy bank',
    'in a drawer',
  ]);
  const [dimeCount, pennyCount] = [random.pickItem(dimeCounts), random.pickItem(pennyCounts)];
  const centCount = joinDigits([dimeCount, pennyCount]);
  const coinTexts = [
    dimeCount > 0 && formatCount(dimeCount, 'dime'),
    pennyCount > 0 && formatCount(pennyCount, 'penny', 'pennies'),
  ];
  const [tenths, hundredths] = [formatFraction(dimeCount, 10), formatFraction(centCount, 100)];
  return createFractionQuestion({
    prompt: `${pickChild(random).name} finds ${formatList(coinTexts.filter(Boolean))} ${location}. What **fraction** of a dollar is that?`,
    answer: pennyCount === 0 ? tenths : hundredths,
    distractors: [
      dimeCount > 0 && applyTenthsNotConverted(dimeCount, pennyCount, 100),
      dimeCount > 0 && pennyCount > 0 && applyTenthsNotConverted(dimeCount, pennyCount, 10),
    ],
    clue: 'How many cents are the coins worth? How many cents make a whole dollar?',
    steps: [
      `A dime is 10 cents and a penny is 1 cent. These coins are worth ${formatCents(centCount)}.`,
      `A dollar is 100 cents, so they make ${hundredths} of a dollar.`,
      pennyCount === 0 && `Each dime is 1/10 of a dollar, so you can also write ${tenths}.`,
    ],
  });
}
