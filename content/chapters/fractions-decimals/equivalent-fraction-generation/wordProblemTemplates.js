import {
  BLANK,
  createFraction,
  createNumericQuestion,
  formatFraction,
  pickChild,
  scaleFraction,
} from '../../../authoring/index.js';
import { applyEquivalenceRules } from '../shared/equivalence.js';
import { explainNumeratorScaling } from './scalingSteps.js';

const SITUATIONS = [
  {
    base: createFraction(3, 4),
    factor: 2,
    unit: 'scoops',
    formatStory: ({ name }, amount, part) =>
      `${name} needs ${amount} cup of sugar. The only clean scoop holds ${part} cup. How many scoops does ${name} need?`,
  },
  {
    base: createFraction(4, 5),
    factor: 2,
    unit: 'laps',
    formatStory: ({ name }, amount, part) =>
      `One lap around the playground is ${part} mile. How many laps must ${name} run to go ${amount} mile?`,
  },
  {
    base: createFraction(2, 3),
    factor: 4,
    unit: 'pieces',
    formatStory: ({ name }, amount, part) =>
      `${name} cuts ${amount} yard of yarn into pieces that are each ${part} yard long. How many pieces are there?`,
  },
  {
    base: createFraction(1, 2),
    factor: 4,
    unit: 'bags',
    formatStory: ({ name }, amount, part) =>
      `${name} has ${amount} pound of trail mix. Each snack bag holds ${part} pound. How many bags can ${name} fill?`,
  },
  {
    base: createFraction(3, 4),
    factor: 3,
    unit: 'blocks',
    formatStory: ({ name }, amount, part) =>
      `${name} stacks blocks that are each ${part} of a foot tall. How many blocks make a tower ${amount} of a foot tall?`,
  },
];

export function createSmallerMeasureQuestion(random) {
  const { base, factor, unit, formatStory } = random.pickInRotation(SITUATIONS);
  const scaled = scaleFraction(base, factor);
  const { denominator } = scaled;
  return createNumericQuestion({
    prompt: formatStory(pickChild(random), base, scaled.unitFraction),
    answer: scaled.numerator,
    unit,
    distractors: applyEquivalenceRules(base, { denominator }),
    clue: `Rename ${base} as ${scaled.partsName}: ${base} = ${formatFraction(BLANK, denominator)}.`,
    steps: [
      ...explainNumeratorScaling({ base, scaled, factor }),
      `${base} = ${scaled}, which makes ${scaled.numerator} ${unit}.`,
    ],
  });
}
