import {
  BLANK,
  createChoiceQuestion,
  createFraction,
  createNumericQuestion,
  formatFraction,
  formatList,
  getComplement,
  scaleFraction,
} from '../../../authoring/index.js';
import {
  applyFractionOrderRules,
  applyGreatestFractionRules,
} from '../../../misconceptions/rules/fractionComparison.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import {
  ABOVE_HALF_FRACTIONS,
  BELOW_HALF_FRACTIONS,
  createOrderQuestion,
  hasMisleadingNumerators,
  includesMisconceptions,
} from '../shared/comparison.js';
import { ONE_HALF } from '../shared/fraction.js';
import { drawBelowHalfOptions, explainHalfComparison } from './halfBenchmark.js';

// Each is above 1/2, with terms small enough for a fraction below 1/2 to have greater ones.
const SMALL_TERM_FRACTIONS = [createFraction(3, 5), createFraction(2, 3), createFraction(3, 4)];

// `nearer` is missing more pieces than `farther`, yet those pieces total the smaller `nearerGap`.
const NEAR_ONE_PAIRS = [
  {
    nearer: createFraction(10, 12),
    nearerGap: createFraction(1, 6),
    farther: createFraction(3, 4),
  },
  { nearer: createFraction(6, 8), nearerGap: createFraction(1, 4), farther: createFraction(2, 3) },
  { nearer: createFraction(8, 10), nearerGap: createFraction(1, 5), farther: createFraction(3, 4) },
  { nearer: createFraction(9, 12), nearerGap: createFraction(1, 4), farther: createFraction(2, 3) },
];

// Each is below 1/2. Those in hundredths keep the greatest numerator from identifying the answer.
const FAR_FROM_ONE_FRACTIONS = [
  createFraction(35, 100),
  createFraction(15, 100),
  createFraction(5, 12),
  createFraction(45, 100),
];

export function createAboveHalfQuestion(random) {
  const aboveHalf = random.pickInRotation(SMALL_TERM_FRACTIONS);
  const { belowHalf, distractors } = drawBelowHalfOptions(random, {
    aboveHalf,
    misconceptionIds: ['larger-denominator-is-larger', 'numerator-only-comparison'],
  });
  return createChoiceQuestion({
    prompt: 'Which fraction is **greater** than 1/2?',
    answer: aboveHalf,
    distractors,
    wrongChoices: belowHalf,
    clue: 'Take half of each denominator. Which numerator is more than that?',
    steps: [...belowHalf, aboveHalf].map(explainHalfComparison),
  });
}

export function createLeastAboveHalfQuestion(random) {
  const half = scaleFraction(ONE_HALF, random.pickInRotation([4, 5, 6]));
  const answer = createFraction(half.numerator + 1, half.denominator);
  return createNumericQuestion({
    prompt: `What is the **least** numerator that makes this fraction greater than 1/2?\n${formatFraction(BLANK, half.denominator)}`,
    answer: answer.numerator,
    distractors: [
      { response: ONE_HALF.numerator + 1, misconceptionId: 'numerator-only-comparison' },
      applyIntermediateResultAsAnswer(half.numerator),
    ],
    clue: `First find how many ${half.partsName} make exactly one half.`,
    steps: [
      explainHalfComparison(half),
      `One more piece passes the halfway point: ${answer} > 1/2.`,
      `The least number that works is ${answer.numerator}.`,
    ],
  });
}

export function createOrderAroundHalfQuestion(random) {
  const half = scaleFraction(ONE_HALF, random.pickInRotation([3, 4, 5]));
  const ascendingFractions = random.drawUntil(
    () => [random.pickItem(BELOW_HALF_FRACTIONS), half, random.pickItem(ABOVE_HALF_FRACTIONS)],
    (fractions) =>
      hasMisleadingNumerators(fractions) &&
      includesMisconceptions(applyFractionOrderRules(fractions), ['term-difference-comparison']),
  );
  return createOrderQuestion(random, {
    ascendingFractions,
    clue: 'One of the three fractions is exactly half. Find it, then compare the other two with it.',
    steps: ascendingFractions.map(explainHalfComparison),
  });
}

export function createClosestToOneQuestion(random) {
  const { nearer, nearerGap, farther } = random.pickInRotation(NEAR_ONE_PAIRS);
  const belowHalf = [
    random.pickItem(BELOW_HALF_FRACTIONS),
    random.pickInRotation(FAR_FROM_ONE_FRACTIONS),
  ];
  return createChoiceQuestion({
    prompt: 'Which fraction is **closest to 1**?',
    answer: nearer,
    distractors: applyGreatestFractionRules([nearer, farther, ...belowHalf]),
    wrongChoices: [farther, ...belowHalf],
    clue: 'Rule out the fractions that are less than half. Then find how much each other one is missing.',
    steps: [
      `${formatList(belowHalf)} are less than half, so they are far from 1.`,
      `${farther} is missing ${getComplement(farther)}. ${nearer} is missing ${getComplement(nearer)}, which equals ${nearerGap}.`,
      `${nearerGap} is the smaller missing amount, so ${nearer} is closest to 1.`,
    ],
  });
}
