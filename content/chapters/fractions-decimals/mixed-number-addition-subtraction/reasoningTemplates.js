import {
  createChoiceQuestion,
  createClaimChoices,
  createFraction,
  createMixedNumber,
  createWrongArgument,
  formatSum,
  formatVerdict,
  pickChild,
  subtractMixedNumbers,
  sumFractions,
  sumMixedNumbers,
} from '../../../authoring/index.js';
import {
  applyMixedBorrowNoDecrement,
  applyMixedRegroupBaseTenToDifference,
  applyMixedSmallerFromLarger,
} from '../../../misconceptions/rules/fractions.js';
import { drawAddends } from '../shared/fraction.js';
import {
  drawRegroupingOperands,
  drawRegroupingParts,
  explainMixedDifference,
  regroupOneWhole,
} from '../shared/mixedArithmetic.js';

const ESTIMATE_DENOMINATORS = [4, 5, 6, 8, 10];

export function createDifferenceClaimQuestion(random) {
  const child = pickChild(random);
  const denominator = random.pickInRotation([3, 4, 6, 8]);
  const [minuend, subtrahend] = drawRegroupingOperands(random, { denominator, maxWhole: 7 });
  const difference = subtractMixedNumbers(minuend, subtrahend);
  const renamed = regroupOneWhole(minuend);
  const undecremented = createMixedNumber(minuend.whole, renamed.fraction);
  const baseTenRenamed = createMixedNumber(
    renamed.whole,
    createFraction(minuend.numerator + 10, denominator),
  );
  const correctArgument = {
    result: difference,
    reason: `Rename ${minuend} as ${renamed} to get ${difference}.`,
  };
  const wrongArguments = [
    createWrongArgument(
      applyMixedSmallerFromLarger(minuend, subtrahend),
      (result) => `Take ${minuend.fraction} away from ${subtrahend.fraction} to get ${result}.`,
    ),
    createWrongArgument(
      applyMixedBorrowNoDecrement(minuend, subtrahend),
      (result) => `Rename ${minuend} as ${undecremented} to get ${result}.`,
    ),
    createWrongArgument(
      applyMixedRegroupBaseTenToDifference(minuend, subtrahend),
      (result) => `Rename ${minuend} as ${baseTenRenamed} to get ${result}.`,
    ),
  ];
  const claim = random.pickInRotation([correctArgument, ...wrongArguments]);
  return createChoiceQuestion({
    prompt: `${child.name} writes “${minuend} − ${subtrahend} = ${claim.result}.” Is ${child.subject} right?`,
    ...createClaimChoices({ claimedResult: claim.result, correctArgument, wrongArguments }),
    clue: `Check by adding. Does ${claim.result} plus ${subtrahend} bring you back to ${minuend}?`,
    steps: [
      ...explainMixedDifference(minuend, subtrahend),
      `The difference is ${difference}. ${formatVerdict(child, claim === correctArgument)}`,
    ],
  });
}

export function createSumEstimateQuestion(random) {
  const target = random.pickInRotation([5, 6, 8]);
  const answerDenominator = random.pickInRotation(ESTIMATE_DENOMINATORS);
  const otherDenominators = random.shuffleItems(
    ESTIMATE_DENOMINATORS.filter((denominator) => denominator !== answerDenominator),
  );
  const attachWholes = ([firstPart, secondPart]) => {
    const firstWhole = random.drawInteger(1, target - 2);
    return [
      createMixedNumber(firstWhole, firstPart),
      createMixedNumber(target - 1 - firstWhole, secondPart),
    ];
  };
  const largeParts = drawRegroupingParts(random, answerDenominator);
  const addends = attachWholes(largeParts);
  return createChoiceQuestion({
    prompt: `Which sum is **greater** than ${target}?`,
    answer: formatSum(addends),
    wrongChoices: otherDenominators.map((denominator) =>
      formatSum(attachWholes(drawAddends(random, { denominator }))),
    ),
    clue: `In every sum, the wholes make ${target - 1}. Which fraction parts make more than 1 whole?`,
    steps: [
      `The wholes always make ${target - 1}, so the parts must make more than 1.`,
      `${formatSum(largeParts)} = ${sumFractions(largeParts)}, which is more than 1.`,
      `${formatSum(addends)} = ${sumMixedNumbers(addends)}, which is greater than ${target}.`,
    ],
  });
}
