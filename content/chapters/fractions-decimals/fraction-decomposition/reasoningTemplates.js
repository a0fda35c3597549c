import {
  createChoiceQuestion,
  createClaimChoices,
  createFraction,
  formatSum,
  formatVerdict,
  pickChild,
  sumBy,
  sumFractions,
} from '../../../authoring/index.js';
import { drawProperFraction } from '../shared/fraction.js';
import { adjustGreatestAddend, drawSmallSplit, splitDenominator } from './splits.js';

export function createUnequalSumQuestion(random) {
  const total = drawProperFraction(random, [8, 10, 12], 7);
  const { numerator, denominator } = total;
  const completeSplit = (numerators) =>
    [...numerators, numerator - sumBy(numerators)].map((partCount) =>
      createFraction(partCount, denominator),
    );
  const splits = [[2], [1, 3], [4], [2, 2]].map(completeSplit);
  const alteredSplit = random.pickInRotation(splits);
  const trueSplits = splits.filter((split) => split !== alteredSplit);
  const falseSplit = adjustGreatestAddend(alteredSplit, random.pickItem([-1, 1]));
  return createChoiceQuestion({
    prompt: `Which sum is **not** equal to ${total}?`,
    answer: formatSum(falseSplit),
    wrongChoices: trueSplits.map(formatSum),
    clue: `Add the numerators in each sum. Do they make ${numerator}?`,
    steps: [
      `Three of the sums have ${total.unitForm} in all.`,
      `${formatSum(falseSplit)} = ${sumFractions(falseSplit)}, so that sum is not equal to ${total}.`,
    ],
  });
}

export function createSplitClaimQuestion(random) {
  const child = pickChild(random);
  const isRight = random.pickInRotation([false, true]);
  const addends = drawSmallSplit(random);
  const total = sumFractions(addends);
  const trueSum = formatSum(addends);
  const bothTermsSum = formatSum(splitDenominator(addends));
  const claimedResult = isRight ? trueSum : bothTermsSum;
  return createChoiceQuestion({
    prompt: `${child.name} breaks ${total} into ${claimedResult}. Is ${child.subject} right?`,
    ...createClaimChoices({
      claimedResult,
      correctArgument: {
        result: trueSum,
        reason: `You split the ${total.numerator} and keep the ${total.denominator}.`,
      },
      wrongArguments: [
        {
          result: bothTermsSum,
          reason: `You split the ${total.numerator} and split the ${total.denominator}.`,
          misconceptionId: 'denominators-added',
        },
        { reason: `You keep the ${total.numerator} and split the ${total.denominator}.` },
        { reason: `You split the ${total.numerator} and double the ${total.denominator}.` },
      ],
    }),
    clue: `Picture moving ${total.numerator} slices of size ${total.unitFraction} onto two plates. What size are the slices now?`,
    steps: [
      `The ${total.numerator} pieces go into two groups, but they are still ${total.partsName}.`,
      `${total} = ${trueSum}. ${formatVerdict(child, isRight)}`,
    ],
  });
}
