import {
  createChoiceQuestion,
  createClaimChoices,
  formatFraction,
  formatPartCount,
  formatVerdict,
  mapResponse,
  pickChild,
} from '../../../authoring/index.js';
import { applyQuotientRemainderSwap } from '../../../misconceptions/rules/multiplicationDivision.js';
import { drawMixedNumber, explainPartCounting, explainWholeGrouping } from './conversions.js';

export function createBetweenWholesQuestion(random) {
  const mixedNumber = drawMixedNumber(random, {
    denominators: [3, 4, 5, 6],
    minWhole: 2,
    maxWhole: 7,
  });
  const { whole, denominator, improper } = mixedNumber;
  const formatNeighbors = (lower) => `${lower} and ${lower + 1}`;
  return createChoiceQuestion({
    prompt: `${improper} is between which two whole numbers?`,
    answer: formatNeighbors(whole),
    distractors: [
      mapResponse(
        applyQuotientRemainderSwap(improper.numerator, denominator, 'quotient'),
        formatNeighbors,
      ),
      {
        response: formatNeighbors(Math.floor(improper.numerator / 10)),
        misconceptionId: 'mixed-regroup-base-ten',
      },
    ],
    wrongChoices: [
      formatNeighbors(whole + random.pickInRotation([1, -1])),
      formatNeighbors(whole + 2),
    ],
    clue: `Skip-count by ${denominator}. How many wholes can you make before you pass ${improper.numerator}?`,
    steps: [
      ...explainWholeGrouping(mixedNumber),
      `${improper} = ${mixedNumber}, which is between ${formatNeighbors(whole)}.`,
    ],
  });
}

export function createConversionClaimQuestion(random) {
  const child = pickChild(random);
  const mixedNumber = drawMixedNumber(random, {
    denominators: [4, 5, 6, 8],
    minWhole: 2,
    maxWhole: 3,
  });
  const { whole, numerator, denominator, improper } = mixedNumber;
  const createArgument = (wholePartCount, misconceptionId) => {
    const result = formatFraction(wholePartCount + numerator, denominator);
    return {
      result,
      reason: `The wholes make ${formatPartCount(wholePartCount, denominator)}, so it is ${result}.`,
      misconceptionId,
    };
  };
  const correctArgument = createArgument(whole * denominator);
  const wrongArguments = [
    createArgument(whole, 'whole-as-numerator-units'),
    createArgument(whole * 10, 'mixed-regroup-base-ten'),
    createArgument(denominator),
  ];
  const claim = random.pickInRotation([correctArgument, ...wrongArguments]);
  return createChoiceQuestion({
    prompt: `${child.name} says that ${mixedNumber} is the same as ${claim.result}. Is ${child.subject} right?`,
    ...createClaimChoices({ claimedResult: claim.result, correctArgument, wrongArguments }),
    clue: `Sketch ${whole} whole bars and cut each one into ${improper.partsName}. Count the pieces.`,
    steps: [
      ...explainPartCounting(mixedNumber),
      `${mixedNumber} = ${improper}. ${formatVerdict(child, claim === correctArgument)}`,
    ],
  });
}
