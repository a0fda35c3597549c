import {
  BLANK,
  createFraction,
  createFractionQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
} from '../../../authoring/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import {
  applyBothTermsMultiplied,
  applyNumeratorDenominatorSwap,
  applyProductAsMixedNumber,
} from '../../../misconceptions/rules/fractions.js';
import { pickCandidatePoints } from '../shared/candidatePoints.js';

// With 5 spaces, the tick before the answer can be a region of its own.
const HOP_LINE_INTERVAL_COUNT = 5;
const HOPPING_ANIMALS = ['frog', 'cricket', 'rabbit', 'toad'];

/** Alternates between fractions below 1 and fractions above 1. */
function drawUnitFractionMultiple(random) {
  const denominator = random.pickInRotation([4, 5, 6, 8, 10]);
  const isAboveOne = random.pickInRotation([false, true]);
  const numerator = isAboveOne
    ? denominator + random.drawInteger(1, 2)
    : random.drawInteger(2, denominator - 1);
  return createFraction(numerator, denominator);
}

export function createUnitCountQuestion(random) {
  const fraction = drawUnitFractionMultiple(random);
  const { numerator, denominator, unitFraction } = fraction;
  return createNumericQuestion({
    prompt: `What number is missing?\n${fraction} = ${BLANK} × ${unitFraction}`,
    answer: numerator,
    distractors: [{ response: denominator, misconceptionId: 'numerator-denominator-swap' }],
    clue: `Picture pieces of size ${unitFraction}. Which number in ${fraction} counts the pieces?`,
    steps: [
      `${fraction} means ${fraction.unitForm}, or ${numerator} copies of ${unitFraction}.`,
      `${fraction} = ${numerator} × ${unitFraction}, so the missing number is ${numerator}.`,
    ],
  });
}

export function createUnitProductQuestion(random) {
  const fraction = drawUnitFractionMultiple(random);
  const { numerator, denominator } = fraction;
  const unitFraction = createFraction(1, denominator);
  return createFractionQuestion({
    prompt: `What fraction is ${numerator} × ${unitFraction}?`,
    answer: fraction,
    distractors: [
      applyNumeratorDenominatorSwap(fraction),
      applyBothTermsMultiplied(numerator, unitFraction),
      applyProductAsMixedNumber(numerator, unitFraction),
    ],
    clue: `Count ${numerator} pieces of size ${unitFraction}. Does the size of the pieces change?`,
    steps: [
      `${numerator} × ${unitFraction} means ${numerator} copies of ${unitFraction}.`,
      `That makes ${fraction.unitForm}, which is written ${fraction}.`,
    ],
  });
}

export function createUnitHopsQuestion(random) {
  const animal = random.pickInRotation(HOPPING_ANIMALS);
  const denominator = random.pickInRotation([3, 4, 5]);
  const hopCount = random.pickInRotation([2, 3, 4, 5]);
  const fraction = createFraction(hopCount, denominator);
  const { candidateValues, answer, distractors } = pickCandidatePoints(random, {
    denominator,
    maxNumerator: HOP_LINE_INTERVAL_COUNT,
    answer: hopCount,
    distractors: [{ response: hopCount - 1, misconceptionId: 'tick-count-as-interval-count' }],
  });
  return createTapFigureQuestion({
    prompt: `A ${animal} starts at 0 and makes ${hopCount} hops. Each hop is ${fraction.unitFraction} of a meter. Tap the point where it lands.`,
    figure: drawNumberLine({
      title: 'Meters',
      max: HOP_LINE_INTERVAL_COUNT / denominator,
      intervalCount: HOP_LINE_INTERVAL_COUNT,
      labeledTicks: [0, 1],
      candidateValues,
    }),
    answer,
    distractors,
    clue: `Each space is ${fraction.unitFraction} of a meter. Put your finger on 0, and count each hop as it lands.`,
    steps: [
      `There are ${denominator} equal spaces from 0 to 1, so each hop crosses one space.`,
      `${hopCount} × ${fraction.unitFraction} = ${fraction}. That is ${hopCount} spaces after 0, at Point ${answer}.`,
    ],
  });
}
