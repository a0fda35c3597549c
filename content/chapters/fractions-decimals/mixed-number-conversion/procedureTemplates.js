import {
  BLANK,
  createFraction,
  createFractionQuestion,
  createMixedNumber,
  createNumericQuestion,
  formatFraction,
  formatPartCount,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import {
  applyMixedQuotientRemainderSwap,
  applyMixedRegroupBaseTen,
  applyMixedRegroupBaseTenToParts,
  applyWholeAsNumeratorUnits,
} from '../../../misconceptions/rules/fractions.js';
import { applyPartCountRules } from '../shared/mixedArithmetic.js';
import { drawMixedNumber, explainPartCounting, explainWholeGrouping } from './conversions.js';

// `whole` differs from `denominator`, so copying the denominator is not read as a misconception.
const WHOLE_RENAMINGS = [
  { whole: 2, denominator: 8 },
  { whole: 4, denominator: 3 },
  { whole: 5, denominator: 4 },
  { whole: 3, denominator: 6 },
];

export function createWholeAsPartsQuestion(random) {
  const { whole, denominator } = random.pickInRotation(WHOLE_RENAMINGS);
  const wholeNumber = createMixedNumber(whole, createFraction(0, denominator));
  const { improper } = wholeNumber;
  return createNumericQuestion({
    prompt: `How many ${improper.partsName} make ${whole} wholes?\n${whole} = ${formatFraction(BLANK, denominator)}`,
    answer: improper.numerator,
    distractors: applyPartCountRules(wholeNumber),
    clue: `Start with just 1 whole. How many ${improper.partsName} does it have?`,
    steps: [
      `Each whole has ${formatPartCount(denominator, denominator)}, and there are ${whole} wholes.`,
      `${whole} × ${denominator} = ${improper.numerator}, so ${whole} = ${improper}.`,
    ],
  });
}

export function createImproperFormQuestion(random) {
  const mixedNumber = drawMixedNumber(random, {
    denominators: [2, 3, 4, 5, 6, 8],
    minWhole: 2,
    maxWhole: 7,
  });
  const { whole, improper } = mixedNumber;
  return createFractionQuestion({
    prompt: `Write ${mixedNumber} as an **improper fraction**, with no whole number.`,
    answer: improper,
    answerForm: 'improper',
    distractors: [applyWholeAsNumeratorUnits(mixedNumber), applyMixedRegroupBaseTen(mixedNumber)],
    clue: `Cut the ${whole} wholes into ${improper.partsName}. How many pieces does that make?`,
    steps: [...explainPartCounting(mixedNumber), `${mixedNumber} = ${improper}.`],
  });
}

export function createMixedFormQuestion(random) {
  const mixedNumber = drawMixedNumber(random, { denominators: [3, 4, 5, 6, 8, 12], maxWhole: 4 });
  const { denominator, improper } = mixedNumber;
  const hasTensAndOnes = improper.numerator > 10 && improper.numerator % 10 > 0;
  return createFractionQuestion({
    prompt: `Write ${improper} as a **mixed number**.`,
    answer: mixedNumber,
    answerForm: 'mixed',
    distractors: [
      applyMixedQuotientRemainderSwap(mixedNumber),
      hasTensAndOnes && applyMixedRegroupBaseTenToParts(improper),
    ],
    clue: `How many full groups of ${denominator} can you make from ${improper.numerator} pieces?`,
    steps: [...explainWholeGrouping(mixedNumber), `${improper} = ${mixedNumber}.`],
    explanationPicture: drawFractionBar({ bars: [improper] }),
  });
}
