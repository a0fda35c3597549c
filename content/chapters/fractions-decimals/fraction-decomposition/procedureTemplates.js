import {
  BLANK,
  createFraction,
  createFractionQuestion,
  createNumericQuestion,
  formatFraction,
  formatSum,
  mapResponse,
  subtractFractions,
  sumFractions,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { applyWholeAsNumeratorUnitsToDifference } from '../../../misconceptions/rules/fractions.js';
import {
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
} from '../../../misconceptions/rules/wordProblems.js';
import { createSumBar, drawProperFraction, getNumerators } from '../shared/fraction.js';
import { drawSplit } from './splits.js';

export function createMissingPartQuestion(random) {
  const addendCount = random.pickInRotation([2, 3]);
  const addends = random.drawUntil(
    () => drawSplit(random, { denominators: [8, 10, 12], addendCount }),
    (split) => split.at(-1).numerator > 1,
  );
  const knownAddends = addends.slice(0, -1);
  const missing = addends.at(-1);
  const total = sumFractions(addends);
  const known = sumFractions(knownAddends);
  const hasSeveralKnownAddends = knownAddends.length > 1;
  return createFractionQuestion({
    prompt: `What fraction is missing?\n${total} = ${formatSum(knownAddends)} + ${BLANK}`,
    answer: missing,
    distractors: [
      mapResponse(
        applyKeywordOperationInverted(total.numerator, '−', known.numerator),
        (partCount) => formatFraction(partCount, total.denominator),
      ),
      hasSeveralKnownAddends && applyIntermediateResultAsAnswer(known),
    ],
    clue: `You are breaking up ${total.unitForm}. How many of them are used so far?`,
    steps: [
      hasSeveralKnownAddends && `The known parts make ${formatSum(knownAddends)} = ${known}.`,
      `Take the ${known.unitForm} away from the ${total.unitForm}.`,
      `The missing fraction is ${total} − ${known} = ${missing}.`,
    ],
    explanationPicture: drawFractionBar({ bars: [createSumBar(addends)] }),
  });
}

export function createSecondSplitQuestion(random) {
  const denominator = random.pickInRotation([8, 10, 12]);
  const total = drawProperFraction(random, [denominator], 5);
  const drawPart = () => createFraction(random.drawInteger(1, total.numerator - 1), denominator);
  const firstPart = drawPart();
  const addends = [firstPart, subtractFractions(total, firstPart)];
  const known = random.drawUntil(
    drawPart,
    ({ numerator }) => !getNumerators(addends).includes(numerator),
  );
  const missing = subtractFractions(total, known);
  return createNumericQuestion({
    prompt: `This bar shows ${formatSum(addends)}. Split the same amount another way. What numerator is missing?\n${formatSum(addends)} = ${known} + ${formatFraction(BLANK, denominator)}`,
    picture: drawFractionBar({ bars: [createSumBar(addends)] }),
    answer: missing.numerator,
    distractors: [applyIntermediateResultAsAnswer(total.numerator)],
    clue: `First count how many ${total.partsName} are filled in. The new split must use all of them.`,
    steps: [
      `The bar shows ${formatSum(addends)} = ${total}.`,
      `The new split uses ${known.numerator} of those ${total.numerator} parts first.`,
      `${total} = ${known} + ${missing}, so the missing numerator is ${missing.numerator}.`,
    ],
  });
}

export function createSplitOffWholeQuestion(random) {
  const remainder = drawProperFraction(random, [3, 5, 6, 8, 10]);
  const whole = createFraction(remainder.denominator, remainder.denominator);
  const total = sumFractions([whole, remainder]);
  return createFractionQuestion({
    prompt: `Break one whole out of ${total}. What fraction is left?\n${total} = 1 + ${BLANK}`,
    answer: remainder,
    distractors: [applyWholeAsNumeratorUnitsToDifference(1, total)],
    clue: `How many of the ${total.unitForm} does it take to make 1 whole?`,
    steps: [
      `One whole uses ${whole.unitForm}: 1 = ${whole}.`,
      `${total} = ${whole} + ${remainder}, so ${remainder} is left.`,
    ],
  });
}
