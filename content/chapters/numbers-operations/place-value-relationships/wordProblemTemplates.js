import {
  createNumericQuestion,
  drawDistinctDigitNumber,
  formatPlaceCount,
  formatSum,
  formatText,
  getExpandedAddends,
  getPlaceName,
} from '../../../authoring/index.js';
import { applyPlaceValueOffByOne } from '../../../misconceptions/rules/placeValue.js';
import {
  applyAdditiveComparisonSubstituted,
  applyKeywordOperationInverted,
  applySubtractiveComparisonSubstituted,
} from '../../../misconceptions/rules/wordProblems.js';

const TEN_TIMES_SITUATIONS = [
  { small: 'van', large: 'truck', verb: 'carries', baseVerb: 'carry', items: 'oranges' },
  { small: 'school library', large: 'city library', verb: 'has', baseVerb: 'have', items: 'books' },
  { small: 'gym', large: 'arena', verb: 'holds', baseVerb: 'hold', items: 'people' },
  { small: 'park', large: 'forest', verb: 'has', baseVerb: 'have', items: 'trees' },
  { small: 'jar', large: 'bucket', verb: 'holds', baseVerb: 'hold', items: 'pennies' },
  { small: 'garden wall', large: 'house', verb: 'needs', baseVerb: 'need', items: 'bricks' },
];

const MONEY_SITUATIONS = [
  { opening: 'A school fair raises', billValue: 10, amountUnit: 100 },
  { opening: 'A bank teller counts', billValue: 100, amountUnit: 1000 },
  { opening: 'A car wash earns', billValue: 10, amountUnit: 10 },
  { opening: 'A board game comes with', billValue: 100, amountUnit: 100 },
  { opening: 'A ticket booth collects', billValue: 10, amountUnit: 100 },
];

export function createTenTimesStoryQuestion(random) {
  const { small, large, verb, baseVerb, items } = random.pickInRotation(TEN_TIMES_SITUATIONS);
  const isProduct = random.pickInRotation([true, false]);
  const smaller = random.drawInteger(41, 199) * 10;
  const [knownAmount, answer] = isProduct ? [smaller, smaller * 10] : [smaller * 10, smaller];
  const [knownSubject, unknownSubject] = isProduct ? [small, large] : [large, small];
  return createNumericQuestion({
    prompt: formatText`The ${large} ${verb} 10 times as many ${items} as the ${small}. The ${knownSubject} ${verb} ${knownAmount} ${items}. How many ${items} does the ${unknownSubject} ${baseVerb}?`,
    answer,
    unit: items,
    distractors: isProduct
      ? [applyAdditiveComparisonSubstituted(knownAmount, 10), applyPlaceValueOffByOne(answer, 1)]
      : [
          applySubtractiveComparisonSubstituted(knownAmount, 10),
          applyPlaceValueOffByOne(answer, -1),
          applyKeywordOperationInverted(knownAmount, '÷', 10),
        ],
    clue: formatText`Will the answer be greater or less than ${knownAmount}? Decide which way the digits move.`,
    steps: [
      isProduct
        ? `The ${large} ${verb} more, so multiply by 10. Each digit moves one place left.`
        : `The ${small} ${verb} fewer, so divide by 10. Each digit moves one place right.`,
      formatText`${knownAmount} ${isProduct ? '×' : '÷'} 10 = ${answer} ${items}.`,
    ],
  });
}

export function createBillCountQuestion(random) {
  const { opening, billValue, amountUnit } = random.pickInRotation(MONEY_SITUATIONS);
  const amount = drawDistinctDigitNumber(random, 2) * amountUnit;
  const answer = amount / billValue;
  const addends = getExpandedAddends(amount);
  const billCounts = addends.map((addend) => addend / billValue);
  return createNumericQuestion({
    prompt: formatText`${opening} $${amount}, all in $${billValue} bills. How many bills is that?`,
    answer,
    unit: 'bills',
    distractors: [
      applyPlaceValueOffByOne(answer, 1),
      answer % 10 === 0 && applyPlaceValueOffByOne(answer, -1),
    ],
    clue: formatText`Ten of these bills make $${billValue * 10}. How many bills make $${addends[0]}?`,
    steps: [
      formatText`Find how many ${getPlaceName(billValue)} make ${amount}.`,
      formatText`${addends[0]} is ${formatPlaceCount(billCounts[0], billValue)}, and ${addends[1]} is ${formatPlaceCount(billCounts[1], billValue)}.`,
      `${formatSum(billCounts)} = ${answer} bills.`,
    ],
  });
}
