import { createTapFigureQuestion, shuffleOptions } from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { pickCandidatePoints } from '../shared/candidatePoints.js';
import {
  applyEquivalenceRules,
  createWrongRenamings,
  drawEquivalentPair,
  drawUnrelatedRenaming,
} from '../shared/equivalence.js';
import { explainPieceMatch } from './pieceSteps.js';

export function createSameAmountBarQuestion(random) {
  const pair = drawEquivalentPair(random);
  const { base, scaled } = pair;
  const { options, answer, distractors } = shuffleOptions(random, {
    answer: scaled,
    distractors: createWrongRenamings(base, scaled.denominator),
    wrongOptions: [drawUnrelatedRenaming(random, pair)],
  });
  const referenceBar = { ...base, label: String(base), isReference: true };
  return createTapFigureQuestion({
    prompt: `The top bar shows ${base}. Tap the bar below it that shows the same amount.`,
    figure: drawFractionBar({ bars: [referenceBar, ...options], isTappable: true }),
    answer,
    distractors,
    clue: `Find where the shading for ${base} ends. Follow that spot straight down.`,
    steps: [...explainPieceMatch(pair), `${base} = ${scaled}, which is shaded in Bar ${answer}.`],
  });
}

export function createEqualPointQuestion(random) {
  const pair = drawEquivalentPair(random);
  const { base, scaled } = pair;
  const { denominator } = scaled;
  const { candidateValues, answer, distractors } = pickCandidatePoints(random, {
    denominator,
    maxNumerator: denominator,
    answer: scaled.numerator,
    distractors: applyEquivalenceRules(base, { denominator }),
  });
  return createTapFigureQuestion({
    prompt: `The bottom line shows ${scaled.partsName}. Tap the point on it that is equal to ${base}.`,
    figure: drawNumberLine({
      max: 1,
      intervalCount: base.denominator,
      labelFormat: 'fraction',
      secondaryScale: { max: 1, intervalCount: denominator, labeledTicks: [0, 1], candidateValues },
    }),
    answer,
    distractors,
    clue: `Find ${base} on the top line. Equal fractions are the same distance from 0.`,
    steps: [...explainPieceMatch(pair), `${base} lines up with ${scaled}, at Point ${answer}.`],
  });
}
