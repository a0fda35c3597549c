import {
  createFraction,
  createFractionQuestion,
  createMixedNumber,
  createTapFigureQuestion,
  formatCount,
  mapResponse,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawFractionCircle } from '../../../figures/fractionCircle.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import {
  applyNumeratorDenominatorSwap,
  applyPartToPartFraction,
  applyWholeAsNumeratorUnits,
} from '../../../misconceptions/rules/fractions.js';
import { pickCandidatePoints } from '../shared/candidatePoints.js';
import { drawProperFraction } from '../shared/fraction.js';
import { drawMixedNumber, explainPartCounting } from './conversions.js';

// With at most 5 spaces in a whole, the tick before the answer can be a region of its own.
const PLOTTED_NUMBERS = [
  createMixedNumber(1, createFraction(3, 4)),
  createMixedNumber(2, createFraction(2, 5)),
  createMixedNumber(3, createFraction(4, 5)),
  createMixedNumber(4, createFraction(2, 3)),
];

export function createPicturedMixedNumberQuestion(random) {
  const whole = random.pickInRotation([1, 2, 3]);
  const mixedNumber = createMixedNumber(whole, drawProperFraction(random, [4, 5, 6, 8]));
  const { fraction } = mixedNumber;
  const partToPart = applyPartToPartFraction(fraction);
  return createFractionQuestion({
    prompt: 'Each circle is 1 whole. Write the shaded amount as a **mixed number**.',
    picture: drawFractionCircle({ circles: [mixedNumber.improper] }),
    answer: mixedNumber,
    answerForm: 'mixed',
    distractors: [mapResponse(partToPart, (response) => `${whole} ${response}`)],
    clue: `Count the full circles first. Then count the shaded ${fraction.partsName} in the last circle.`,
    steps: [
      `The picture shows ${formatCount(whole, 'full circle')} and ${fraction} of another.`,
      `Together, that is ${mixedNumber}.`,
    ],
  });
}

export function createPicturedFractionQuestion(random) {
  const mixedNumber = drawMixedNumber(random, { denominators: [3, 4, 5, 6], maxWhole: 3 });
  const { improper } = mixedNumber;
  return createFractionQuestion({
    prompt:
      'Each bar is 1 whole. Write the shaded amount as an **improper fraction**, with no whole number.',
    picture: drawFractionBar({ bars: [improper] }),
    answer: improper,
    answerForm: 'improper',
    distractors: [applyWholeAsNumeratorUnits(mixedNumber), applyNumeratorDenominatorSwap(improper)],
    clue: `One bar has ${improper.denominator} equal parts. Count the shaded parts in all the bars.`,
    steps: [...explainPartCounting(mixedNumber), `The shaded amount is ${improper}.`],
  });
}

export function createFractionPointQuestion(random) {
  const mixedNumber = random.pickInRotation(PLOTTED_NUMBERS);
  const { whole, numerator, denominator, improper } = mixedNumber;
  const start = createFraction(whole * denominator, denominator);
  const { candidateValues, answer, distractors } = pickCandidatePoints(random, {
    denominator,
    minNumerator: start.numerator,
    maxNumerator: start.numerator + denominator,
    answer: improper.numerator,
    distractors: [
      { response: improper.numerator - 1, misconceptionId: 'tick-count-as-interval-count' },
    ],
  });
  return createTapFigureQuestion({
    prompt: `Tap the point that shows ${improper}.`,
    figure: drawNumberLine({
      min: whole,
      max: whole + 1,
      intervalCount: denominator,
      labeledTicks: [whole, whole + 1],
      candidateValues,
    }),
    answer,
    distractors,
    clue: `This line starts at ${whole}. How many ${start.partsName} is that?`,
    steps: [
      `The line starts at ${whole}, which equals ${start}. Each space adds ${start.unitFraction}.`,
      `${improper} = ${mixedNumber}, so move ${numerator} spaces to Point ${answer}.`,
    ],
  });
}
