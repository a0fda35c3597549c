import {
  CENT,
  createNumericQuestion,
  formatHundredths,
  formatMoney,
  mapResponses,
  pickChild,
} from '../../../authoring/index.js';
import { applyMixedUnitsNotConverted } from '../../../misconceptions/rules/measurement.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { getConversionFields } from '../shared/conversionQuestions.js';
import { DOLLARS_TO_CENTS } from '../shared/conversions.js';
import { createMeasure } from '../shared/measures.js';
import { retagOmittedZero } from '../shared/omittedZero.js';
import {
  CENTS_PER_DOLLAR,
  explainTenthsPlaceholder,
  formatCents,
  formatDollarsAndCents,
  omitTenthsPlaceholder,
} from './moneyWork.js';

const PURCHASES = [
  { items: ['kite', 'ball of string'], dollarCount: 6 },
  { items: ['sandwich', 'banana'], dollarCount: 4 },
  { items: ['notebook', 'pencil'], dollarCount: 2 },
  { items: ['comic book', 'bookmark'], dollarCount: 3 },
];

export function createTotalCentsQuestion(random) {
  const verb = random.pickInRotation(['saves', 'earns', 'spends']);
  const smallCount = random.pickInRotation([6, 45, 9, 70]);
  const measure = createMeasure(DOLLARS_TO_CENTS, random.drawInteger(2, 9), smallCount);
  return createNumericQuestion({
    ...retagOmittedZero(getConversionFields(measure)),
    prompt: `${pickChild(random).name} ${verb} ${formatDollarsAndCents(measure)}. How many **cents** is that in all?`,
    clue: `Imagine trading the ${measure.largeCount} dollars for pennies. How many would you get?`,
  });
}

export function createDollarNotationQuestion(random) {
  const item = random.pickInRotation(['puzzle', 'toy robot', 'stuffed bear']);
  const measure = createMeasure(
    DOLLARS_TO_CENTS,
    random.drawInteger(6, 14),
    random.pickInRotation([4, 5, 8, 9]),
  );
  return createNumericQuestion({
    prompt: `A ${item} costs ${formatDollarsAndCents(measure)}. Write its price in dollars, using a decimal point.`,
    answer: formatHundredths(measure.total),
    unit: '$',
    distractors: mapResponses([omitTenthsPlaceholder(measure)], formatHundredths),
    clue: `How many dimes and how many pennies make ${formatCents(measure.smallCount)}? Each kind of coin has its own place.`,
    steps: explainTenthsPlaceholder(measure),
  });
}

export function createPriceTotalQuestion(random) {
  const { items, dollarCount } = random.pickInRotation(PURCHASES);
  const extraCents = random.pickInRotation([25, 49, 60, 75, 85]);
  const secondPrice = random.pickItem([35, 45, 55, 70, 95]);
  const firstPrice = dollarCount * CENTS_PER_DOLLAR + extraCents;
  const answer = firstPrice + secondPrice;
  // Both terms are in hundredths: the child adds $2.35 and 80 cents as 2.35 + 80.
  const unconvertedSum = applyMixedUnitsNotConverted([firstPrice, secondPrice * CENTS_PER_DOLLAR]);
  return createNumericQuestion({
    prompt: `A ${items[0]} costs ${formatMoney(firstPrice)}, and a ${items[1]} costs ${formatCents(secondPrice)}. How many **cents** do they cost together?`,
    answer,
    unit: CENT.plural,
    distractors: [
      ...mapResponses([unconvertedSum], formatHundredths),
      applyIntermediateResultAsAnswer(firstPrice),
    ],
    clue: `Write the price of the ${items[0]} in cents first.`,
    steps: [
      `${formatMoney(firstPrice)} is ${firstPrice - extraCents} + ${extraCents} = ${formatCents(firstPrice)}.`,
      `Together they cost ${firstPrice} + ${secondPrice} = ${formatCents(answer)}.`,
    ],
  });
}
