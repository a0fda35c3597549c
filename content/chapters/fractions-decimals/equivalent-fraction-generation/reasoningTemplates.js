import {
  createChoiceQuestion,
  createClaimChoices,
  createFraction,
  createTapFigureQuestion,
  createWrongArgument,
  formatList,
  formatVerdict,
  pickChild,
  scaleFraction,
} from '../../../authoring/index.js';
import { drawNumberGrid } from '../../../figures/numberGrid.js';
import { createWrongRenamings, drawEquivalentPair } from '../shared/equivalence.js';
import { drawLabeledBars } from '../shared/fraction.js';
import { explainNumeratorScaling } from './scalingSteps.js';

// Every multiple has a grade 4 denominator.
const CARD_FAMILIES = [
  { base: createFraction(1, 2), factors: [3, 5, 6], addedAmount: 3 },
  { base: createFraction(3, 4), factors: [2, 3, 25], addedAmount: 2 },
  { base: createFraction(3, 2), factors: [2, 3, 4], addedAmount: 8 },
];

export function createRenamingClaimQuestion(random) {
  const child = pickChild(random);
  const isRight = random.pickInRotation([false, true, false]);
  const pair = drawEquivalentPair(random);
  const { base, scaled, factor } = pair;
  const [oneTermRenaming, additiveRenaming] = createWrongRenamings(base, scaled.denominator);
  const claimedResult = isRight ? scaled : additiveRenaming.response;
  const addedAmount = scaled.denominator - base.denominator;
  const denominatorProduct = createFraction(
    base.numerator * scaled.denominator,
    scaled.denominator,
  );
  return createChoiceQuestion({
    prompt: `${child.name} renames ${base} as ${scaled.partsName} and gets ${claimedResult}. Is ${child.subject} right?`,
    ...createClaimChoices({
      claimedResult,
      correctArgument: {
        result: scaled,
        reason: `Multiply both numbers by ${factor} to get ${scaled}.`,
      },
      wrongArguments: [
        createWrongArgument(
          additiveRenaming,
          (result) => `Add ${addedAmount} to both numbers to get ${result}.`,
        ),
        createWrongArgument(
          oneTermRenaming,
          (result) => `Multiply only the bottom by ${factor} to get ${result}.`,
        ),
        { reason: `Multiply the top by ${scaled.denominator} to get ${denominatorProduct}.` },
      ],
    }),
    clue: `Sketch ${base} on a bar, then split the bar into ${scaled.partsName}. What happens to each shaded part?`,
    steps: [
      ...explainNumeratorScaling(pair),
      `${base} = ${scaled}. ${formatVerdict(child, isRight)}`,
    ],
    explanationPicture: drawLabeledBars(isRight ? [base, scaled] : [base, scaled, claimedResult]),
  });
}

export function createUnequalCardQuestion(random) {
  const { base, factors, addedAmount } = random.pickInRotation(CARD_FAMILIES);
  const equivalents = factors.map((factor) => scaleFraction(base, factor));
  const outlier = createFraction(base.numerator + addedAmount, base.denominator + addedAmount);
  const cards = random.shuffleItems([outlier, ...equivalents]).map(String);
  return createTapFigureQuestion({
    prompt: `Tap the fraction that is **not** equivalent to ${base}.`,
    figure: drawNumberGrid({ values: cards, columnCount: cards.length, isTappable: true }),
    answer: outlier,
    clue: `For each card, ask what ${base.denominator} was multiplied by. Was ${base.numerator} multiplied by the same number?`,
    steps: [
      `Multiplying both numbers in ${base} by ${formatList(factors, 'or')} gives ${formatList(equivalents, 'or')}.`,
      `Adding ${addedAmount} to both numbers changes the amount, so ${outlier} is not equivalent.`,
    ],
  });
}
