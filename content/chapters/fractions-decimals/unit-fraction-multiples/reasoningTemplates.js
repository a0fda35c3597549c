import {
  createChoiceQuestion,
  createClaimChoices,
  createFraction,
  createRange,
  createWrongArgument,
  formatVerdict,
  pickChild,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import {
  applyNumeratorDenominatorSwap,
  applyPartToPartFraction,
} from '../../../misconceptions/rules/fractions.js';

export function createShadedClaimQuestion(random) {
  const child = pickChild(random);
  const hasEqualParts = random.pickInRotation([true, false]);
  const denominator = random.pickInRotation([5, 6, 8]);
  const claim = createFraction(random.drawInteger(2, denominator - 3), denominator);
  const { numerator } = claim;
  const partWidths = createRange(denominator).map((index) => (index > numerator ? 2 : 1));
  const countArgument = {
    result: claim,
    reason: `It has ${denominator} parts, and ${numerator} are shaded.`,
  };
  const sizeArgument = { reason: `The ${denominator} parts are not all the same size.` };
  return createChoiceQuestion({
    prompt: `${child.name} says that ${claim} of this bar is shaded. Is ${child.subject} right?`,
    picture: drawFractionBar({ bars: [hasEqualParts ? claim : { numerator, partWidths }] }),
    ...createClaimChoices({
      claimedResult: claim,
      correctArgument: hasEqualParts ? countArgument : sizeArgument,
      wrongArguments: [
        hasEqualParts
          ? sizeArgument
          : { ...countArgument, misconceptionId: 'unequal-parts-counted' },
        createWrongArgument(
          applyPartToPartFraction(claim),
          (result) => `It has ${denominator - numerator} white parts, so it is ${result}.`,
        ),
        createWrongArgument(
          applyNumeratorDenominatorSwap(claim),
          (result) => `The ${denominator} goes on top, so it is ${result}.`,
        ),
      ],
    }),
    clue: `Count the parts, and then compare their sizes. Are they really ${claim.partsName}?`,
    steps: [
      `${claim} means ${numerator} of ${denominator} equal parts.`,
      hasEqualParts
        ? `This bar has ${denominator} equal parts, and ${numerator} are shaded.`
        : `This bar has ${denominator} parts, but they are different sizes. They are not ${claim.partsName}.`,
      formatVerdict(child, hasEqualParts),
    ],
  });
}
