import {
  createFraction,
  createFractionQuestion,
  createNumericQuestion,
  getComplement,
  pickChild,
} from '../../../authoring/index.js';
import {
  applyNumeratorDenominatorSwap,
  applyPartToPartFraction,
} from '../../../misconceptions/rules/fractions.js';

const SHARED_FOODS = [
  { food: 'pizza', piece: 'slice' },
  { food: 'melon', piece: 'wedge' },
  { food: 'pan of cornbread', piece: 'piece' },
  { food: 'pumpkin pie', piece: 'slice' },
  { food: 'party sandwich', piece: 'piece' },
];

const PROJECTS = [
  { whole: 'quilt', piece: 'patch', pieces: 'patches', verb: 'sewn' },
  { whole: 'bracelet', piece: 'link', pieces: 'links', verb: 'made' },
  { whole: 'toy train track', piece: 'piece', pieces: 'pieces', verb: 'built' },
];

export function createSlicesEatenQuestion(random) {
  const { food, piece } = random.pickInRotation(SHARED_FOODS);
  const child = pickChild(random);
  const denominator = random.pickInRotation([6, 8, 10, 12]);
  const eatenCount = random.drawInteger(2, denominator - 2);
  const remainingCount = denominator - eatenCount;
  const fraction = createFraction(eatenCount, denominator);
  return createFractionQuestion({
    prompt: `A ${food} was cut into equal ${piece}s. ${child.name}’s family ate ${eatenCount} ${piece}s, and ${remainingCount} are left. What fraction of the ${food} did the family eat?`,
    answer: fraction,
    distractors: [applyPartToPartFraction(fraction), applyNumeratorDenominatorSwap(fraction)],
    clue: `How many ${piece}s were in the whole ${food} before anyone ate?`,
    steps: [
      `The whole ${food} had ${eatenCount} + ${remainingCount} = ${denominator} ${piece}s.`,
      `Each ${piece} is ${fraction.unitFraction} of the whole.`,
      `The family ate ${eatenCount} × ${fraction.unitFraction} = ${fraction} of the ${food}.`,
    ],
  });
}

export function createPiecesToWholeQuestion(random) {
  const { whole, piece, pieces, verb } = random.pickInRotation(PROJECTS);
  const child = pickChild(random);
  const denominator = random.pickInRotation([8, 10, 12]);
  const fraction = createFraction(random.drawInteger(2, denominator - 2), denominator);
  const missingCount = getComplement(fraction).numerator;
  return createNumericQuestion({
    prompt: `${child.name} has ${verb} ${fraction} of a ${whole}. Each ${piece} is ${fraction.unitFraction} of the ${whole}. How many more ${pieces} does ${child.subject} need to finish it?`,
    answer: missingCount,
    unit: pieces,
    // A part-to-part reading takes the denominator as the count of the missing pieces.
    distractors: [{ response: denominator, misconceptionId: 'part-to-part-fraction' }],
    clue: `How many ${pieces} make the whole ${whole}? How many are in place now?`,
    steps: [
      `The whole ${whole} takes ${denominator} ${pieces}.`,
      `${fraction} means that ${fraction.numerator} ${pieces} are in place.`,
      `${child.name} needs ${denominator} − ${fraction.numerator} = ${missingCount} more ${pieces}.`,
    ],
  });
}
