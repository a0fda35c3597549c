import {
  createFraction,
  createNumericQuestion,
  formatPartCount,
  pickChild,
  pickChildren,
  scaleFraction,
} from '../../../authoring/index.js';
import { applyEquivalenceRules } from '../shared/equivalence.js';
import { explainPieceMatch } from './pieceSteps.js';

const SPLITTING_SITUATIONS = [
  { whole: 'mini pizza', piece: 'slice', verb: 'eat', base: createFraction(3, 4), factor: 2 },
  { whole: 'ribbon', piece: 'piece', verb: 'use', base: createFraction(3, 4), factor: 3 },
  { whole: 'pancake', piece: 'piece', verb: 'eat', base: createFraction(2, 3), factor: 2 },
  { whole: 'garden', piece: 'row', verb: 'water', base: createFraction(2, 3), factor: 4 },
  { whole: 'poster', piece: 'stripe', verb: 'paint', base: createFraction(1, 2), factor: 5 },
  { whole: 'granola bar', piece: 'piece', verb: 'eat', base: createFraction(1, 2), factor: 3 },
  { whole: 'paper fan', piece: 'section', verb: 'color', base: createFraction(5, 6), factor: 2 },
];

// Each story gives `scaled` and asks for the numerator of `base`.
const GROUPING_SITUATIONS = [
  {
    base: createFraction(2, 3),
    factor: 4,
    unit: 'rows',
    formatStory: ({ name }, scaled, base) =>
      `${name} has enough batter to fill ${scaled} of a muffin pan. Each row is ${base.unitFraction} of the pan. How many rows can ${name} fill?`,
  },
  {
    base: createFraction(4, 5),
    factor: 2,
    unit: 'strips',
    formatStory: ({ name }, scaled, base) =>
      `${name} needs ${scaled} of a sheet of stickers. Each strip is ${base.unitFraction} of the sheet. How many strips does ${name} need?`,
  },
  {
    base: createFraction(3, 4),
    factor: 2,
    unit: 'big slices',
    formatStory: ({ name }, scaled, base) =>
      `${name} wants ${scaled} of a quesadilla. It is cut into ${base.denominator} big, equal slices. How many big slices should ${name} take?`,
  },
  {
    base: createFraction(5, 6),
    factor: 2,
    unit: 'sections',
    formatStory: ({ name }, scaled, base) =>
      `A fence has ${base.denominator} equal sections. ${name} has enough paint for ${scaled} of the fence. How many sections can ${name} paint?`,
  },
  {
    base: createFraction(3, 4),
    factor: 3,
    unit: 'shelves',
    formatStory: ({ name }, scaled, base) =>
      `A bookcase has ${base.denominator} equal shelves. ${name} has enough books for ${scaled} of the bookcase. How many shelves can ${name} fill?`,
  },
];

export function createSmallerPiecesQuestion(random) {
  const { whole, piece, verb, base, factor } = random.pickInRotation(SPLITTING_SITUATIONS);
  const scaled = scaleFraction(base, factor);
  const [first, second] = pickChildren(random, 2);
  return createNumericQuestion({
    prompt: [
      `Two ${whole}s are the same size.`,
      `${first.name} splits one into ${base.denominator} equal ${piece}s and ${verb}s ${base.numerator} of them.`,
      `${second.name} splits the other into ${scaled.denominator} equal ${piece}s.`,
      `How many ${piece}s must ${second.name} ${verb} to match ${first.name}’s amount?`,
    ].join(' '),
    answer: scaled.numerator,
    unit: `${piece}s`,
    distractors: applyEquivalenceRules(base, { denominator: scaled.denominator }),
    clue: `Sketch both ${whole}s. How many small ${piece}s match one big ${piece}?`,
    steps: [
      `${first.name} ${verb}s ${base} of a ${whole}.`,
      ...explainPieceMatch({ base, scaled, factor }),
      `${base} = ${scaled}, so ${second.name} must ${verb} ${scaled.numerator} ${piece}s.`,
    ],
  });
}

export function createLargerPiecesQuestion(random) {
  const { base, factor, unit, formatStory } = random.pickInRotation(GROUPING_SITUATIONS);
  const scaled = scaleFraction(base, factor);
  return createNumericQuestion({
    prompt: formatStory(pickChild(random), scaled, base),
    answer: base.numerator,
    unit,
    distractors: applyEquivalenceRules(scaled, { denominator: base.denominator }),
    clue: `Sketch ${scaled} on a bar. How many ${scaled.partsName} does it take to make ${base.unitFraction}?`,
    steps: [
      `Each group of ${formatPartCount(factor, scaled.denominator)} makes ${base.unitFraction}.`,
      `With ${scaled.unitForm}, you can make ${base.numerator} of those groups.`,
      `${scaled} = ${base}, which is ${base.numerator} ${unit}.`,
    ],
  });
}
