import {
  createFraction,
  createFractionQuestion,
  createRange,
  createTapFigureQuestion,
  shuffleOptions,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawFractionCircle } from '../../../figures/fractionCircle.js';
import {
  applyNumeratorDenominatorSwap,
  applyPartToPartFraction,
  applyUnequalPartsCounted,
} from '../../../misconceptions/rules/fractions.js';
import { drawProperFraction } from '../shared/fraction.js';

const BIG_PART_WIDTH = 2;
const SHAPES = [
  { name: 'circle', drawShape: (fraction) => drawFractionCircle({ circles: [fraction] }) },
  { name: 'bar', drawShape: (fraction) => drawFractionBar({ bars: [fraction] }) },
];

export function createShadedAmountQuestion(random) {
  const { name, drawShape } = random.pickInRotation(SHAPES);
  const fraction = drawProperFraction(random, [5, 6, 8, 10, 12], 2);
  return createFractionQuestion({
    prompt: `What fraction of the ${name} is shaded?`,
    picture: drawShape(fraction),
    answer: fraction,
    distractors: [applyPartToPartFraction(fraction), applyNumeratorDenominatorSwap(fraction)],
    clue: `First count all the equal parts in the ${name}, shaded or not. That is the denominator.`,
    steps: [
      `The ${name} has ${fraction.denominator} equal parts, so each part is ${fraction.unitFraction}.`,
      `${fraction.numerator} parts are shaded. That is ${fraction} of the ${name}.`,
    ],
  });
}

export function createUnitFractionBarQuestion(random) {
  const denominator = random.pickInRotation([3, 4, 5, 6, 8]);
  const fraction = createFraction(1, denominator);
  const wideFirstPartWidths = createRange(denominator).map((index) =>
    index === 0 ? 3 : random.drawInteger(1, 2),
  );
  const { options, answer, distractors } = shuffleOptions(random, {
    answer: fraction,
    distractors: [
      {
        response: { numerator: 1, partWidths: wideFirstPartWidths },
        misconceptionId: 'unequal-parts-counted',
      },
      { response: createFraction(1, denominator + 1), misconceptionId: 'part-to-part-fraction' },
    ],
    wrongOptions: [createFraction(1, denominator - 1)],
  });
  return createTapFigureQuestion({
    prompt: `Tap the bar that has exactly ${fraction} shaded.`,
    figure: drawFractionBar({ bars: options, isTappable: true }),
    answer,
    distractors,
    clue: `Find the bars with ${denominator} parts in all. Then look at the sizes of their parts.`,
    steps: [
      `${fraction} means 1 of ${denominator} equal parts.`,
      `Two bars have ${denominator} parts, but the parts are equal only in Bar ${answer}.`,
    ],
  });
}

/**
 * Draws the parameters of a bar in which some pairs of unshaded parts are joined into big parts.
 * `fraction` leaves at least 2 parts unshaded.
 */
function drawUnequalBar(random, { numerator, denominator }) {
  const unshadedCount = denominator - numerator;
  const bigPartCount = random.drawInteger(
    1,
    Math.min(2, Math.floor(unshadedCount / BIG_PART_WIDTH)),
  );
  const unshadedWidths = createRange(unshadedCount - bigPartCount).map((index) =>
    index < bigPartCount ? BIG_PART_WIDTH : 1,
  );
  const shadedWidths = createRange(numerator).map(() => 1);
  return { numerator, partWidths: [...shadedWidths, ...random.shuffleItems(unshadedWidths)] };
}

export function createUnequalPartsQuestion(random) {
  const denominator = random.pickInRotation([5, 6, 8, 10, 12]);
  const fraction = createFraction(random.drawInteger(1, 3), denominator);
  const bar = drawUnequalBar(random, fraction);
  return createFractionQuestion({
    prompt: 'A big part is as wide as 2 small parts. What fraction of the whole bar is shaded?',
    picture: drawFractionBar({ bars: [bar] }),
    answer: fraction,
    distractors: [
      applyUnequalPartsCounted(fraction.numerator, bar.partWidths.length),
      applyNumeratorDenominatorSwap(fraction),
      applyPartToPartFraction(fraction),
    ],
    clue: `The ${bar.partWidths.length} parts are not equal. How many small parts would fill the whole bar?`,
    steps: [
      `Cut each big part in half. Now the bar has ${denominator} equal parts.`,
      `The shading covers ${fraction.numerator} of them, so ${fraction} of the bar is shaded.`,
    ],
  });
}
