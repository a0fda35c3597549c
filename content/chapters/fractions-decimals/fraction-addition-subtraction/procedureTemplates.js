import {
  BLANK,
  createFraction,
  createFractionQuestion,
  createNumericQuestion,
  formatFraction,
  formatSum,
  getComplement,
  subtractFractions,
  sumFractions,
} from '../../../authoring/index.js';
import {
  applyDenominatorsAdded,
  applyWholeAsNumeratorUnitsToDifference,
} from '../../../misconceptions/rules/fractions.js';
import { applyKeywordOperationInverted } from '../../../misconceptions/rules/wordProblems.js';
import { drawAddends, drawDifferenceBar, drawProperFraction } from '../shared/fraction.js';
import { explainPartCountSum } from './countingSteps.js';

export function createLikeSumQuestion(random) {
  const denominator = random.pickInRotation([4, 5, 6, 8, 10, 12]);
  const addendCount = random.pickInRotation([2, 2, 3]);
  const maxTotal = denominator + random.pickInRotation([-1, -1, 3]);
  const addends = drawAddends(random, { denominator, addendCount, maxTotal });
  const sum = sumFractions(addends);
  return createFractionQuestion({
    prompt: `Add.\n${formatSum(addends)}`,
    answer: sum,
    distractors: [applyDenominatorsAdded(addends)],
    clue: `Say it in words: ${addends.map(({ unitForm }) => unitForm).join(' plus ')}.`,
    steps: [
      explainPartCountSum(addends),
      `The parts are still ${sum.partsName}, so ${formatSum(addends)} = ${sum}.`,
    ],
  });
}

export function createLikeDifferenceQuestion(random) {
  const denominator = random.pickInRotation([6, 8, 10, 12]);
  const subtrahend = createFraction(random.drawInteger(2, denominator - 3), denominator);
  const minuend = drawProperFraction(random, [denominator], subtrahend.numerator + 1);
  const difference = subtractFractions(minuend, subtrahend);
  return createFractionQuestion({
    prompt: `Subtract.\n${minuend} − ${subtrahend}`,
    answer: difference,
    clue: `Picture ${minuend.unitForm}. Now cross out ${subtrahend.numerator} of them.`,
    steps: [
      `Take away ${subtrahend.unitForm}: ${minuend.numerator} − ${subtrahend.numerator} = ${difference.numerator}.`,
      `The size of the parts does not change, so ${minuend} − ${subtrahend} = ${difference}.`,
    ],
    explanationPicture: drawDifferenceBar(minuend, subtrahend),
  });
}

export function createSubtractFromOneQuestion(random) {
  const subtrahend = drawProperFraction(random, [4, 6, 8, 10, 12], 2);
  const { denominator } = subtrahend;
  const whole = createFraction(denominator, denominator);
  const difference = getComplement(subtrahend);
  return createFractionQuestion({
    prompt: `Subtract.\n1 − ${subtrahend}`,
    answer: difference,
    distractors: [applyWholeAsNumeratorUnitsToDifference(1, subtrahend)],
    clue: `How many ${whole.partsName} make 1 whole? Rename the 1 first.`,
    steps: [
      `One whole is ${whole.unitForm}: 1 = ${whole}.`,
      `${whole} − ${subtrahend} = ${difference}.`,
    ],
  });
}

export function createMissingAddendQuestion(random) {
  const denominator = random.pickInRotation([6, 8, 10, 12]);
  const missing = createFraction(random.pickInRotation([3, 4, 6, 7]), denominator);
  const sum = drawProperFraction(random, [denominator], missing.numerator + 1);
  const known = subtractFractions(sum, missing);
  return createNumericQuestion({
    prompt: `What numerator is missing?\n${known} + ${formatFraction(BLANK, denominator)} = ${sum}`,
    answer: missing.numerator,
    distractors: [applyKeywordOperationInverted(sum.numerator, '−', known.numerator)],
    clue: `You have ${known.unitForm}. Count up to ${sum.unitForm}.`,
    steps: [
      `All the parts are ${sum.partsName}, so use the numerators: ${sum.numerator} − ${known.numerator} = ${missing.numerator}.`,
      `${known} + ${missing} = ${sum}, so the missing numerator is ${missing.numerator}.`,
    ],
  });
}
