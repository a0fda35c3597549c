import {
  BLANK,
  createChoiceQuestion,
  createNumericQuestion,
  formatDenominatorWords,
  formatFraction,
  mapResponses,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawFractionCircle } from '../../../figures/fractionCircle.js';
import {
  applyEquivalenceRules,
  createWrongRenamings,
  drawEquivalentPair,
  drawNonUnitPair,
  drawSubdividedBar,
  drawUnrelatedRenaming,
} from '../shared/equivalence.js';
import { explainCut, explainPieceMatch } from './pieceSteps.js';

export function createBarNumeratorQuestion(random) {
  const pair = drawEquivalentPair(random);
  const { base, scaled } = pair;
  const { denominator } = scaled;
  return createNumericQuestion({
    prompt: `Use the bars to find the missing number.\n${base} = ${formatFraction(BLANK, denominator)}`,
    picture: drawFractionBar({ bars: [base, { denominator }] }),
    answer: scaled.numerator,
    distractors: applyEquivalenceRules(base, { denominator }),
    clue: `How many ${scaled.partsName} fit under one ${formatDenominatorWords(base.denominator, 1)}?`,
    steps: [
      ...explainPieceMatch(pair),
      `${base} = ${scaled}, so the missing number is ${scaled.numerator}.`,
    ],
  });
}

export function createCutEquationQuestion(random) {
  const pair = drawNonUnitPair(random);
  const { base, scaled, factor } = pair;
  const formatEquation = (fraction) => `${base} = ${fraction}`;
  return createChoiceQuestion({
    prompt:
      'The dashed lines cut this bar into smaller pieces. Which equation does the picture show?',
    picture: drawSubdividedBar(base, factor),
    answer: formatEquation(scaled),
    distractors: mapResponses(createWrongRenamings(base, scaled.denominator), formatEquation),
    wrongChoices: [formatEquation(drawUnrelatedRenaming(random, pair))],
    clue: `The solid lines show ${base}. Now use the dashed lines too, and count the small shaded pieces.`,
    steps: explainCut(pair),
  });
}

export function createCutDenominatorQuestion(random) {
  const pair = drawEquivalentPair(random);
  const { base, scaled, factor } = pair;
  const { numerator } = scaled;
  return createNumericQuestion({
    prompt: `Imagine cutting every part of this circle into ${factor} equal pieces. What number is missing?\n${base} = ${formatFraction(numerator, BLANK)}`,
    picture: drawFractionCircle({ circles: [base] }),
    answer: scaled.denominator,
    distractors: applyEquivalenceRules(base, { numerator }),
    clue: `The unshaded parts get cut too. Go around the circle and count ${factor} pieces for each part.`,
    steps: explainCut(pair),
  });
}
