import {
  createChoiceQuestion,
  createTapFigureQuestion,
  formatDivision,
  formatDivisionEquation,
  formatDivisionResult,
  getLetter,
  mapResponses,
} from '../../../authoring/index.js';
import { drawDotGroups } from '../../../figures/dotArray.js';
import { drawRemainderDivision } from '../shared/remainderDivision.js';
import { listDivisionDistractors } from './remainderWork.js';

/** `parameters` are passed on to `drawDotGroups`. */
function drawDivisionDots({ divisor, quotient, remainder }, parameters) {
  return drawDotGroups({
    groupCount: quotient,
    groupSize: divisor,
    remainderCount: remainder,
    ...parameters,
  });
}

export function createRemainderRingQuestion(random) {
  const divisor = random.pickInRotation([3, 5, 6]);
  const division = drawRemainderDivision(random, {
    divisor,
    maxQuotient: 4,
    minRemainder: divisor - 1,
  });
  const { quotient, remainder } = division;
  const remainderIndex = random.pickInRotation([1, quotient, 2]);
  const answer = getLetter(remainderIndex);
  return createTapFigureQuestion({
    prompt: `The dots show ${formatDivision(division)}. Tap the ring that holds the remainder.`,
    figure: drawDivisionDots(division, { remainderIndex, tapTarget: 'group' }),
    answer,
    clue: `How many dots should be in a full group when you divide by ${divisor}?`,
    steps: [
      `There are ${quotient} full groups of ${divisor}.`,
      `The ${remainder} dots in Ring ${answer} are too few for another group. They are the remainder.`,
    ],
  });
}

export function createPictureDivisionQuestion(random) {
  const divisor = random.pickInRotation([4, 5, 6, 8]);
  const division = drawRemainderDivision(random, { divisor, maxQuotient: 7, minRemainder: 2 });
  const { quotient, remainder } = division;
  const formatChoice = (resultText) => `${formatDivision(division)} = ${resultText}`;
  return createChoiceQuestion({
    prompt: 'Which division does the picture show?',
    picture: drawDivisionDots(division),
    answer: formatDivisionEquation(division),
    distractors: mapResponses(listDivisionDistractors(division, 'both'), formatChoice),
    wrongChoices: [formatChoice(formatDivisionResult({ quotient: quotient + 1, remainder }))],
    clue: `Count the rings that have all ${divisor} dots. Then count the dots that are left.`,
    steps: [
      `There are ${quotient} full groups of ${divisor}, so the quotient is ${quotient}.`,
      `There are ${remainder} dots left over, so the remainder is ${remainder}.`,
      `The picture shows ${formatDivisionEquation(division)}.`,
    ],
  });
}
