import {
  createChoiceQuestion,
  createDivision,
  createNumericQuestion,
  createTapFigureQuestion,
  formatDivision,
  formatDivisionEquation,
  formatDivisionResult,
  getLetter,
  getOptionLetter,
  mapResponses,
  pickChild,
  shuffleCandidates,
} from '../../../authoring/index.js';
import { drawDataTable } from '../../../figures/dataTable/index.js';
import { drawRemainderDivision } from '../shared/remainderDivision.js';
import {
  drawFactDivision,
  formatOvershotResult,
  listDivisionDistractors,
} from './remainderWork.js';

// Stopped one group early, each has a remainder below 9 and a quotient below its divisor.
const SMALL_REMAINDER_DIVISIONS = [
  { divisor: 4, quotient: 3, remainder: 1 },
  { divisor: 7, quotient: 6, remainder: 1 },
  { divisor: 5, quotient: 4, remainder: 2 },
  { divisor: 6, quotient: 6, remainder: 1 },
];

/** Returns the same division, stopped one group early. */
function removeOneGroup({ divisor, quotient, remainder }) {
  return createDivision({ divisor, quotient: quotient - 1, remainder: remainder + divisor });
}

export function createGreatestRemainderQuestion(random) {
  const child = pickChild(random);
  const divisor = random.pickInRotation([4, 6, 7, 9]);
  const answer = divisor - 1;
  return createNumericQuestion({
    prompt: `${child.name} divides a secret number by ${divisor}. What is the **greatest** remainder ${child.subject} could get?`,
    answer,
    distractors: [{ response: divisor, misconceptionId: 'remainder-exceeds-divisor' }],
    clue: `Picture a pile of leftovers growing by one at a time. When could you make another group of ${divisor}?`,
    steps: [
      `With ${divisor} or more left over, ${child.name} could make another group.`,
      `The remainder must be less than ${divisor}, so the greatest is ${answer}.`,
    ],
  });
}

export function createRemainderClaimQuestion(random) {
  const child = pickChild(random);
  const division = drawFactDivision(random);
  const { divisor, quotient, remainder } = division;
  const claim = random.pickInRotation([
    removeOneGroup(division),
    removeOneGroup(division),
    division,
  ]);
  const formatChoice = (resultText) =>
    resultText === formatDivisionResult(claim)
      ? `Yes. The answer is ${resultText}.`
      : `No. The answer is ${resultText}.`;
  const answer = formatChoice(formatDivisionResult(division));
  const confirmationSteps = [
    `Check: (${quotient} × ${divisor}) + ${remainder} = ${division.dividend}.`,
    `The remainder ${remainder} is less than ${divisor}, so no more groups fit.`,
  ];
  const correctionSteps = [
    `The remainder ${claim.remainder} is greater than ${divisor}, so one more group fits.`,
    `That makes ${quotient} groups and leaves ${claim.remainder} − ${divisor} = ${remainder}.`,
  ];
  return createChoiceQuestion({
    prompt: `${child.name} writes, “${formatDivisionEquation(claim)}.” Is ${child.subject} right?`,
    answer,
    distractors: mapResponses(listDivisionDistractors(division, 'both'), formatChoice),
    wrongChoices: [formatChoice(formatOvershotResult(division))],
    clue: `${child.name} has ${claim.remainder} left over. Is that enough for another group of ${divisor}?`,
    steps: [...(claim === division ? confirmationSteps : correctionSteps), answer],
  });
}

export function createOversizedRemainderQuestion(random) {
  // The other rows have large remainders too, so the size of a remainder alone does not decide.
  const otherDivisions = [8, 9].map((divisor) =>
    drawRemainderDivision(random, { divisor, maxQuotient: 7, minRemainder: 6 }),
  );
  const fixedDivision = createDivision(random.pickInRotation(SMALL_REMAINDER_DIVISIONS));
  const wrongDivision = removeOneGroup(fixedDivision);
  // Only this quotient exceeds its divisor, so a child who takes it for the remainder picks it.
  const largeQuotientDivision = drawRemainderDivision(random, {
    divisor: random.drawInteger(3, 5),
    minQuotient: 6,
  });
  const divisions = shuffleCandidates(random, [
    wrongDivision,
    largeQuotientDivision,
    ...otherDivisions,
  ]);
  return createTapFigureQuestion({
    prompt: 'Tap the row where the remainder is too big.',
    figure: drawDataTable({
      headers: ['Row', 'Problem', 'Answer'],
      rows: divisions.map((division, index) => [
        getLetter(index),
        formatDivision(division),
        formatDivisionResult(division),
      ]),
      tapTarget: 'row',
    }),
    answer: getOptionLetter(divisions, wrongDivision),
    distractors: [
      {
        response: getOptionLetter(divisions, largeQuotientDivision),
        misconceptionId: 'quotient-remainder-swap',
      },
    ],
    clue: 'In each row, compare the number after the R with the number you divide by.',
    steps: [
      `A remainder of ${wrongDivision.remainder} is enough for another group of ${wrongDivision.divisor}.`,
      `Row ${getOptionLetter(divisions, wrongDivision)} should be ${formatDivisionEquation(fixedDivision)}.`,
    ],
  });
}
