import {
  createChoiceQuestion,
  createFraction,
  createTapFigureQuestion,
  formatList,
  pickChild,
  scaleFraction,
  shuffleOptions,
} from '../../../authoring/index.js';
import { drawFractionCirclePanels } from '../../../figures/fractionCircle.js';
import { drawEquivalentPair } from '../shared/equivalence.js';
import { PROPER_FRACTIONS } from '../shared/fraction.js';

const CUT_FOODS = ['chocolate bar', 'quesadilla', 'sandwich', 'peach'];

// Each fraction has three names with a denominator of at most 12.
const CIRCLE_FAMILIES = [
  { base: createFraction(1, 2), factors: [2, 3, 5] },
  { base: createFraction(2, 3), factors: [1, 2, 4] },
  { base: createFraction(1, 4), factors: [1, 2, 3] },
];

export function createCutEffectQuestion(random) {
  const child = pickChild(random);
  const food = random.pickInRotation(CUT_FOODS);
  const { base, scaled, factor } = drawEquivalentPair(random);
  const oneTermRenaming = createFraction(base.numerator, scaled.denominator);
  return createChoiceQuestion({
    prompt: `A ${food} is cut into ${base.partsName}, and ${child.name} gets ${base}. Then every piece is cut into ${factor} equal pieces. How much does ${child.name} have now?`,
    answer: `${scaled}, the same amount as before`,
    distractors: [
      {
        response: `${scaled}, a greater amount than before`,
        misconceptionId: 'numerator-only-comparison',
      },
      {
        response: `${oneTermRenaming}, the same amount as before`,
        misconceptionId: 'equivalence-one-term-scaled',
      },
    ],
    wrongChoices: [`${oneTermRenaming}, a smaller amount than before`],
    clue: `How many pieces does ${child.name} have after the cut? Was any food added or taken away?`,
    steps: [
      `The whole now has ${scaled.denominator} smaller pieces, and ${child.name} has ${scaled.numerator} of them.`,
      'Cutting does not add any food or take any away.',
      `${child.name} has ${scaled}, the same amount as ${base}.`,
    ],
  });
}

export function createUnequalCircleQuestion(random) {
  const { base, factors } = random.pickInRotation(CIRCLE_FAMILIES);
  const equivalents = factors.map((factor) => scaleFraction(base, factor));
  const outlier = random.pickItem(
    PROPER_FRACTIONS.filter(({ value }) => {
      // The difference is large enough to see, but does not stand out at a glance.
      const difference = Math.abs(value - base.value);
      return difference > 0.1 && difference < 0.17;
    }),
  );
  const { options, answer } = shuffleOptions(random, {
    answer: outlier,
    wrongOptions: equivalents,
  });
  return createTapFigureQuestion({
    prompt: `Three of these circles show the same amount. Tap the circle that is **not** equivalent to ${base}.`,
    figure: drawFractionCirclePanels({ circles: options }),
    answer,
    clue: `Picture ${base} of a circle. Look at how much of each circle is shaded, not how many pieces.`,
    steps: [
      `${formatList(equivalents)} all cover the same amount of a circle.`,
      `Circle ${answer} shows ${outlier}, which is ${outlier.value > base.value ? 'more' : 'less'} than ${base}.`,
    ],
  });
}
