import {
  createFraction,
  createFractionQuestion,
  createMixedNumber,
  subtractMixedNumbers,
  sumFractions,
  sumMixedNumbers,
} from '../../../authoring/index.js';
import {
  applyDenominatorsAdded,
  applyMixedRegroupBaseTenToParts,
} from '../../../misconceptions/rules/fractions.js';
import { drawAddends, drawDifferenceBar, drawProperFraction } from '../shared/fraction.js';
import {
  applyRegroupingRules,
  drawRegroupingAddends,
  drawRegroupingOperands,
  explainMixedDifference,
  explainRegroupedSum,
} from '../shared/mixedArithmetic.js';

export function createMixedSumQuestion(random) {
  const denominator = random.pickInRotation([3, 4, 5, 6, 8, 12]);
  const addends = drawRegroupingAddends(random, { denominator, maxWhole: 6 });
  const [first, second] = addends;
  const sum = sumMixedNumbers(addends);
  const ungroupedSum = createMixedNumber(first.whole + second.whole, sumFractions(addends));
  const hasTensAndOnes = ungroupedSum.numerator > 10 && ungroupedSum.numerator < 20;
  return createFractionQuestion({
    prompt: `Add. Write the sum as a mixed number with a fraction part less than 1.\n${first} + ${second}`,
    answer: sum,
    answerForm: 'mixed',
    distractors: [
      applyDenominatorsAdded(addends),
      hasTensAndOnes && applyMixedRegroupBaseTenToParts(ungroupedSum),
    ],
    clue: `Add ${first.fraction} and ${second.fraction} first. Are there enough ${sum.fraction.partsName} to make a new whole?`,
    steps: explainRegroupedSum(addends),
  });
}

function createDifferenceQuestion([minuend, subtrahend], fields) {
  const difference = subtractMixedNumbers(minuend, subtrahend);
  return createFractionQuestion({
    prompt: `Subtract.\n${minuend} − ${subtrahend}`,
    answer: difference,
    steps: [
      ...explainMixedDifference(minuend, subtrahend),
      `${minuend} − ${subtrahend} = ${difference}.`,
    ],
    ...fields,
  });
}

export function createSimpleDifferenceQuestion(random) {
  const parts = drawAddends(random, { denominator: random.pickInRotation([6, 8, 10]) });
  const minuend = createMixedNumber(random.drawInteger(4, 9), sumFractions(parts));
  const subtrahend = createMixedNumber(random.drawInteger(1, 3), parts[0]);
  return createDifferenceQuestion([minuend, subtrahend], {
    clue: `Start with the parts: take ${subtrahend.fraction.unitForm} from ${minuend.fraction.unitForm}. Then work on the wholes.`,
  });
}

export function createRenamingDifferenceQuestion(random) {
  const denominator = random.pickInRotation([3, 4, 5, 6, 8, 12]);
  const [minuend, subtrahend] = drawRegroupingOperands(random, { denominator, maxWhole: 9 });
  return createDifferenceQuestion([minuend, subtrahend], {
    distractors: applyRegroupingRules(minuend, subtrahend),
    clue: `You cannot take ${subtrahend.fraction.unitForm} from ${minuend.fraction.unitForm}. Rename one of the ${minuend.whole} wholes first.`,
  });
}

export function createSubtractFromWholeQuestion(random) {
  const fraction = drawProperFraction(random, [3, 4, 5, 8]);
  const minuend = createMixedNumber(
    random.drawInteger(3, 6),
    createFraction(0, fraction.denominator),
  );
  const subtrahend = createMixedNumber(random.drawInteger(1, minuend.whole - 2), fraction);
  return createDifferenceQuestion([minuend, subtrahend], {
    distractors: applyRegroupingRules(minuend, subtrahend),
    clue: `There are no ${fraction.partsName} to take away yet. Cut one of the ${minuend.whole} wholes into ${fraction.partsName}.`,
    explanationPicture: drawDifferenceBar(minuend.improper, subtrahend.improper),
  });
}
