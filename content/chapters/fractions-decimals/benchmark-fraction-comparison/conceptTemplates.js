import {
  assignLetters,
  BLANK,
  createFraction,
  createNumericQuestion,
  createTapFigureQuestion,
  formatFraction,
  formatPartCount,
  getLetter,
  scaleFraction,
  shuffleOptions,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { applyEquivalenceRules } from '../shared/equivalence.js';
import { ONE_HALF } from '../shared/fraction.js';
import { explainHalfComparison } from './halfBenchmark.js';

// Fractions of adjacent zones are far enough apart for their points to be separate regions.
const ZONES = [
  {
    description: 'just one small piece past 0',
    fractions: [createFraction(1, 10), createFraction(1, 12)],
  },
  {
    description: 'a little less than 1/2',
    fractions: [createFraction(3, 8), createFraction(2, 5)],
  },
  {
    description: 'a little more than 1/2',
    fractions: [createFraction(5, 8), createFraction(6, 10)],
  },
  {
    description: 'just one small piece short of 1',
    fractions: [createFraction(7, 8), createFraction(5, 6)],
  },
];

// In each set, the bar with the greatest fraction is so short that it has little shading.
const STRIP_SETS = [
  { answer: createFraction(1, 2), greatestFraction: createFraction(3, 4) },
  { answer: createFraction(3, 5), greatestFraction: createFraction(5, 6) },
  { answer: createFraction(4, 8), greatestFraction: createFraction(2, 3) },
];
const MAX_STRIP_LENGTH = 10;

export function createEstimatedPointQuestion(random) {
  const zone = random.pickInRotation(ZONES);
  const points = ZONES.map(({ fractions }) => random.pickItem(fractions));
  const fraction = points[ZONES.indexOf(zone)];
  const largeDenominatorDistractor = {
    response: points.at(-1),
    misconceptionId: 'larger-denominator-is-larger',
  };
  const { answer, distractors } = assignLetters(points, {
    answer: fraction,
    distractors: fraction.numerator === 1 ? [largeDenominatorDistractor] : [],
  });
  return createTapFigureQuestion({
    prompt: `Tap the point that shows about where ${fraction} belongs.`,
    figure: drawNumberLine({
      max: 1,
      intervalCount: 2,
      labelFormat: 'fraction',
      candidateValues: points.map(({ value }) => value),
    }),
    answer,
    distractors,
    clue: `It takes ${formatPartCount(fraction.denominator, fraction.denominator)} to reach 1. Is ${fraction} closest to 0, to 1/2, or to 1?`,
    steps: [
      explainHalfComparison(fraction),
      `It is ${zone.description}, so it belongs at Point ${answer}.`,
    ],
  });
}

export function createHalfNumeratorQuestion(random) {
  const half = scaleFraction(ONE_HALF, random.pickInRotation([3, 5, 6, 50]));
  const { numerator, denominator } = half;
  return createNumericQuestion({
    prompt: `What numerator makes this fraction equal to one half?\n${formatFraction(BLANK, denominator)}`,
    answer: numerator,
    distractors: applyEquivalenceRules(ONE_HALF, { denominator }),
    clue: `The whole has ${denominator} equal parts. Share them into two equal groups.`,
    steps: [
      `One half takes half of the parts: ${denominator} ÷ 2 = ${numerator}.`,
      `${half} = 1/2, so the numerator is ${numerator}.`,
    ],
  });
}

function createStrip(fraction, length) {
  return { ...fraction, length, scale: length / MAX_STRIP_LENGTH };
}

function describeStrip({ numerator, denominator, value, length }, index) {
  return `Bar ${getLetter(index)} is ${length} units long, with ${numerator} of its ${denominator} equal parts shaded, covering about ${Math.round(value * length)} units.`;
}

export function createMostShadingQuestion(random) {
  const set = random.pickInRotation(STRIP_SETS);
  const { options, answer, distractors } = shuffleOptions(random, {
    answer: createStrip(set.answer, 9),
    distractors: [
      { response: createStrip(set.greatestFraction, 4), misconceptionId: 'whole-size-ignored' },
    ],
    wrongOptions: [
      createStrip(createFraction(1, random.drawInteger(3, 5)), MAX_STRIP_LENGTH),
      createStrip(createFraction(2, random.drawInteger(4, 6)), 6),
    ],
  });
  return createTapFigureQuestion({
    prompt:
      'Each bar is a ribbon, and the shaded part is covered in glitter. Tap the bar with the most glitter.',
    figure: {
      ...drawFractionBar({ bars: options, isTappable: true }),
      altText: options.map(describeStrip).join(' '),
    },
    answer,
    distractors,
    clue: 'The four wholes are different sizes. Compare the lengths of the shaded parts.',
    steps: [
      `Bar ${distractors[0].response} shows the greatest fraction, ${set.greatestFraction}, but its whole is very short.`,
      `${set.answer} of a long ribbon can be more. Bar ${answer} has the most glitter.`,
    ],
  });
}
