import {
  capitalizeText,
  createChoiceQuestion,
  createFraction,
  createFractionQuestion,
  createRange,
  formatList,
  formatSum,
  pickChild,
  sumFractions,
} from '../../../authoring/index.js';
import { applyNumeratorDenominatorSwap } from '../../../misconceptions/rules/fractions.js';
import { adjustGreatestAddend, drawSmallSplit, splitDenominator } from './splits.js';

const SITUATIONS = [
  {
    whole: 'pie',
    referenceWhole: 'whole pie',
    container: 'plate',
    containers: 'plates',
    preposition: 'on',
  },
  {
    whole: 'bag of soil',
    referenceWhole: 'full bag',
    container: 'pot',
    containers: 'pots',
    preposition: 'in',
  },
  {
    whole: 'pizza',
    referenceWhole: 'whole pizza',
    container: 'box',
    containers: 'boxes',
    preposition: 'in',
  },
  {
    whole: 'bag of birdseed',
    referenceWhole: 'full bag',
    container: 'feeder',
    containers: 'feeders',
    preposition: 'in',
  },
  {
    whole: 'bottle of paint',
    referenceWhole: 'full bottle',
    container: 'jar',
    containers: 'jars',
    preposition: 'in',
  },
];

// `shareCount` divides both terms, so that a split denominator is a whole number.
const EQUAL_SHARINGS = [
  { total: createFraction(6, 8), shareCount: 2 },
  { total: createFraction(9, 12), shareCount: 3 },
  { total: createFraction(8, 10), shareCount: 2 },
  { total: createFraction(8, 12), shareCount: 4 },
  { total: createFraction(10, 12), shareCount: 2 },
];

export function createSharingPlanQuestion(random) {
  const { whole, referenceWhole, containers, preposition } = random.pickInRotation(SITUATIONS);
  const child = pickChild(random);
  const addends = drawSmallSplit(random);
  const total = sumFractions(addends);
  return createChoiceQuestion({
    prompt: `${child.name} has ${total} of a ${whole}. ${capitalizeText(child.subject)} puts all of it ${preposition} two ${containers}. Which fractions of a ${referenceWhole} could be ${preposition} the ${containers}?`,
    answer: formatList(addends),
    distractors: [
      { response: formatList(splitDenominator(addends)), misconceptionId: 'denominators-added' },
    ],
    wrongChoices: [-1, 1].map((partCount) => formatList(adjustGreatestAddend(addends, partCount))),
    clue: `Add each pair. The two amounts must make exactly ${total.unitForm}.`,
    steps: [
      `The parts stay ${total.partsName}, and there must be ${total.numerator} of them in all.`,
      `${formatSum(addends)} = ${total}, so the ${containers} could hold ${formatList(addends)}.`,
    ],
  });
}

export function createEqualSharesQuestion(random) {
  const { whole, referenceWhole, container, containers, preposition } =
    random.pickInRotation(SITUATIONS);
  const { total, shareCount } = random.pickInRotation(EQUAL_SHARINGS);
  const child = pickChild(random);
  const share = createFraction(total.numerator / shareCount, total.denominator);
  const shares = createRange(shareCount).map(() => share);
  const [splitShare] = splitDenominator(shares);
  return createFractionQuestion({
    prompt: `${child.name} has ${total} of a ${whole}. ${capitalizeText(child.subject)} puts all of it ${preposition} ${shareCount} ${containers}, in equal amounts. What fraction of a ${referenceWhole} is ${preposition} each ${container}?`,
    answer: share,
    distractors: [
      { response: splitShare, misconceptionId: 'denominators-added' },
      applyNumeratorDenominatorSwap(share),
    ],
    clue: `Think of ${total} as ${total.numerator} parts of size ${total.unitFraction}. Share those parts into ${shareCount} equal groups.`,
    steps: [
      `Each ${container} gets ${total.numerator} ÷ ${shareCount} = ${share.numerator} of the parts. They are still ${total.partsName}.`,
      `${total} = ${formatSum(shares)}, so each ${container} holds ${share}.`,
    ],
  });
}
