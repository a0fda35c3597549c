import {
  capitalizeText,
  createChoiceQuestion,
  createClaimChoices,
  createWrongArgument,
  formatFraction,
  formatSum,
  formatVerdict,
  pickChild,
  pickChildren,
  sumFractions,
} from '../../../authoring/index.js';
import {
  applyDenominatorsAdded,
  applyPartToPartFraction,
} from '../../../misconceptions/rules/fractions.js';
import { sortByValue } from '../shared/comparison.js';
import { drawAddends } from '../shared/fraction.js';
import { explainPartCountSum } from './countingSteps.js';

const FOODS = ['pizza', 'quesadilla', 'sandwich', 'pancake'];

export function createSumClaimQuestion(random) {
  const child = pickChild(random);
  const isRight = random.pickInRotation([false, true, false]);
  const denominator = random.pickInRotation([5, 6, 8, 10]);
  const addends = drawAddends(random, { denominator });
  const [first, second] = addends;
  const sum = sumFractions(addends);
  const addedDenominators = applyDenominatorsAdded(addends);
  const claimedResult = isRight ? sum : addedDenominators.response;
  return createChoiceQuestion({
    prompt: `${child.name} writes “${first} + ${second} = ${claimedResult}.” Is ${child.subject} right?`,
    ...createClaimChoices({
      claimedResult,
      correctArgument: { result: sum, reason: `The parts keep their size, so it is ${sum}.` },
      wrongArguments: [
        createWrongArgument(
          addedDenominators,
          (result) => `You add tops and bottoms, so it is ${result}.`,
        ),
        createWrongArgument(
          applyPartToPartFraction(sum),
          (result) => `Unused parts go on the bottom, so it is ${result}.`,
        ),
        {
          reason: `You multiply the bottoms, so it is ${formatFraction(sum.numerator, denominator * denominator)}.`,
        },
      ],
    }),
    clue: `Picture a bar cut into ${sum.partsName}. Shade ${first.numerator}, then ${second.numerator} more. How many parts does the whole bar have now?`,
    steps: [
      explainPartCountSum(addends),
      `The whole still has ${denominator} parts, so the sum is ${sum}.`,
      formatVerdict(child, isRight),
    ],
  });
}

export function createSameWholeQuestion(random) {
  const food = random.pickInRotation(FOODS);
  const isSameWhole = random.pickInRotation([false, true, false]);
  const [first, second] = pickChildren(random, 2);
  const denominator = random.pickInRotation([8, 6, 4, 5]);
  // The greater addend alone exceeds the denominators-added sum, so that choice is always false.
  const addends = sortByValue(drawAddends(random, { denominator })).toReversed();
  const sum = sumFractions(addends);
  const countArgument = {
    result: sum,
    reason: `They ate ${sum.numerator} pieces of the same size.`,
  };
  const sizeArgument = { reason: 'The wholes are different sizes.' };
  return createChoiceQuestion({
    prompt: `${first.name} ate ${addends[0]} of a large ${food}. ${second.name} ate ${addends[1]} of ${isSameWhole ? 'the same' : 'a small'} ${food}. Did they eat ${sum} of a large ${food} in all?`,
    ...createClaimChoices({
      claimedResult: sum,
      correctArgument: isSameWhole ? countArgument : sizeArgument,
      wrongArguments: [
        isSameWhole ? sizeArgument : { ...countArgument, misconceptionId: 'whole-size-ignored' },
        {
          result: sum,
          reason: 'The size of a whole never matters.',
          misconceptionId: isSameWhole && 'whole-size-ignored',
        },
        createWrongArgument(
          applyDenominatorsAdded(addends),
          (result) => `They ate ${result} of a large ${food}.`,
        ),
      ],
    }),
    clue: `Picture each ${food} in the story. Is ${sum.unitFraction} the same amount for ${first.name} and for ${second.name}?`,
    steps: isSameWhole
      ? [
          `All the pieces are ${sum.partsName} of the same ${food}, so you can add them.`,
          `Yes, they ate ${formatSum(addends)} = ${sum} of it.`,
        ]
      : [
          `${capitalizeText(sum.partsName)} of a small ${food} are smaller than ${sum.partsName} of a large one.`,
          `No. The wholes are different sizes, so they ate less than ${sum} of a large ${food}.`,
        ],
  });
}
