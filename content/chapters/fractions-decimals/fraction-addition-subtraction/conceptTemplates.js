import {
  createChoiceQuestion,
  createFraction,
  createTapFigureQuestion,
  formatCount,
  formatSum,
  getComplement,
  mapResponse,
  subtractFractions,
  sumFractions,
} from '../../../authoring/index.js';
import { drawFractionBar } from '../../../figures/fractionBar/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { applyDenominatorsAdded } from '../../../misconceptions/rules/fractions.js';
import { applyKeywordOperationInverted } from '../../../misconceptions/rules/wordProblems.js';
import { pickCandidatePoints } from '../shared/candidatePoints.js';
import { createSumBar, drawAddends } from '../shared/fraction.js';

// The landing point and the point of a forward jump both fit the line as separate regions.
const BACKWARD_JUMPS = [
  { animal: 'grasshopper', start: createFraction(5, 8), jump: createFraction(2, 8) },
  { animal: 'tree frog', start: createFraction(6, 10), jump: createFraction(4, 10) },
  { animal: 'bunny', start: createFraction(4, 5), jump: createFraction(1, 5) },
];

export function createBarEquationQuestion(random) {
  const denominator = random.pickInRotation([6, 8, 10, 12]);
  const addends = drawAddends(random, { denominator });
  const [first, second] = addends;
  const sum = sumFractions(addends);
  const formatEquation = (result) => `${first} + ${second} = ${result}`;
  const addedDenominators = applyDenominatorsAdded(addends);
  const emptyPart = getComplement(sum);
  const otherAddends = [first, emptyPart];
  return createChoiceQuestion({
    prompt: 'Which equation shows the shaded parts plus the striped parts?',
    picture: drawFractionBar({ bars: [createSumBar(addends)] }),
    answer: formatEquation(sum),
    distractors: [mapResponse(addedDenominators, formatEquation)],
    wrongChoices: [sumFractions(otherAddends), applyDenominatorsAdded(otherAddends).response].map(
      (result) => `${formatSum(otherAddends)} = ${result}`,
    ),
    clue: `The bar has ${denominator} equal parts. Count the shaded parts, then count the striped parts.`,
    steps: [
      `The bar has ${first} shaded and ${second} striped.`,
      `Together that is ${sum.unitForm}, so ${formatEquation(sum)}.`,
    ],
  });
}

export function createBackwardJumpQuestion(random) {
  const { animal, start, jump } = random.pickInRotation(BACKWARD_JUMPS);
  const { denominator } = start;
  const end = subtractFractions(start, jump);
  const { candidateValues, answer, distractors } = pickCandidatePoints(random, {
    denominator,
    maxNumerator: denominator,
    answer: end.numerator,
    distractors: [applyKeywordOperationInverted(start.numerator, '−', jump.numerator)],
  });
  return createTapFigureQuestion({
    prompt: `A ${animal} sits at ${start}. It jumps ${jump} toward 0. Tap the point where it lands.`,
    figure: drawNumberLine({
      max: 1,
      intervalCount: denominator,
      labelFormat: 'fraction',
      labeledTicks: [0, start.value, 1],
      candidateValues,
    }),
    answer,
    distractors,
    clue: `Each space is ${start.unitFraction}. Start at ${start} and move left.`,
    steps: [
      `A jump of ${jump} toward 0 goes back ${formatCount(jump.numerator, 'space')}.`,
      `${start} − ${jump} = ${end}, which is Point ${answer}.`,
    ],
  });
}
