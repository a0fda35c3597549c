import {
  createNumericQuestion,
  formatCount,
  formatPartCount,
  pickChildren,
} from '../../../authoring/index.js';
import {
  applyEquivalenceRules,
  drawEquivalentPair,
  drawNonUnitPair,
} from '../shared/equivalence.js';
import { explainPieceMatch } from './pieceSteps.js';

const SITUATIONS = [
  { whole: 'small pizza', piece: 'slice', verb: 'eat' },
  { whole: 'ribbon', piece: 'piece', verb: 'use' },
  { whole: 'pancake', piece: 'piece', verb: 'eat' },
  { whole: 'garden', piece: 'row', verb: 'water' },
  { whole: 'poster', piece: 'stripe', verb: 'paint' },
  { whole: 'granola bar', piece: 'piece', verb: 'eat' },
  { whole: 'paper fan', piece: 'section', verb: 'color' },
];

/** The first child uses `known`, and the question asks for the numerator of `unknown`. */
function createMatchingStory(random, { known, unknown }) {
  const { whole, piece, verb } = random.pickInRotation(SITUATIONS);
  const [first, second] = pickChildren(random, 2);
  return {
    fields: {
      prompt: [
        `Two ${whole}s are the same size.`,
        `${first.name} splits one into ${known.denominator} equal ${piece}s and ${verb}s ${known.numerator} of them.`,
        `${second.name} splits the other into ${unknown.denominator} equal ${piece}s.`,
        `How many ${piece}s must ${second.name} ${verb} to match ${first.name}'s amount?`,
      ].join(' '),
      answer: unknown.numerator,
      distractors: applyEquivalenceRules(known, { denominator: unknown.denominator }),
      clue: `Sketch both ${whole}s. How many small ${piece}s match one big ${piece}?`,
    },
    openingStep: `${first.name} ${verb}s ${known} of a ${whole}.`,
    closingStep: `${known} = ${unknown}, so ${second.name} must ${verb} ${formatCount(unknown.numerator, piece)}.`,
  };
}

export function createSmallerPiecesQuestion(random) {
  const pair = drawEquivalentPair(random);
  const story = createMatchingStory(random, { known: pair.base, unknown: pair.scaled });
  return createNumericQuestion({
    ...story.fields,
    steps: [story.openingStep, ...explainPieceMatch(pair), story.closingStep],
  });
}

export function createLargerPiecesQuestion(random) {
  const { base, scaled, factor } = drawNonUnitPair(random);
  const story = createMatchingStory(random, { known: scaled, unknown: base });
  return createNumericQuestion({
    ...story.fields,
    steps: [
      story.openingStep,
      `Each group of ${formatPartCount(factor, scaled.denominator)} makes ${formatPartCount(1, base.denominator)}. There is enough for ${base.numerator} groups.`,
      story.closingStep,
    ],
  });
}
