import {
  BLANK,
  createFraction,
  createMixedNumber,
  createNumericQuestion,
  createRange,
  createTapFigureQuestion,
  formatFraction,
  sumMixedNumbers,
} from '../../../authoring/index.js';
import { drawNumberLine } from '../../../figures/numberLine/index.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { pickCandidatePoints } from '../shared/candidatePoints.js';
import { drawProperFraction } from '../shared/fraction.js';
import { applyPartCountRules, regroupOneWhole } from '../shared/mixedArithmetic.js';

const LINE_WHOLE_COUNT = 3;

// Each part jump is long enough for the points at its two ends to be separate regions.
const JUMP_SETS = [
  { startPart: createFraction(2, 3), partJump: createFraction(2, 3) },
  { startPart: createFraction(2, 4), partJump: createFraction(3, 4) },
  { startPart: createFraction(1, 5), partJump: createFraction(3, 5) },
];

export function createRenamedWholeQuestion(random) {
  const mixedNumber = createMixedNumber(
    random.drawInteger(2, 9),
    drawProperFraction(random, [3, 4, 5, 6, 8]),
  );
  const { denominator, fraction } = mixedNumber;
  const renamed = regroupOneWhole(mixedNumber);
  const tradedWhole = formatFraction(denominator, denominator);
  return createNumericQuestion({
    prompt: `Trade one whole for ${fraction.partsName}. What numerator is missing?\n${mixedNumber} = ${renamed.whole} ${formatFraction(BLANK, denominator)}`,
    answer: renamed.numerator,
    distractors: applyPartCountRules(createMixedNumber(1, fraction)),
    clue: `How many ${fraction.partsName} do you get for 1 whole? Put them with the ${fraction} you already have.`,
    steps: [
      `The whole number goes down from ${mixedNumber.whole} to ${renamed.whole}. That whole becomes ${tradedWhole}.`,
      `${tradedWhole} + ${fraction} = ${renamed.fraction}.`,
      `${mixedNumber} = ${renamed}, so the missing numerator is ${renamed.numerator}.`,
    ],
  });
}

export function createTwoJumpsQuestion(random) {
  const { startPart, partJump } = random.pickInRotation(JUMP_SETS);
  const { denominator } = startPart;
  const start = createMixedNumber(random.drawInteger(1, 4), startPart);
  const jump = createMixedNumber(1, partJump);
  const middle = createMixedNumber(start.whole + 1, startPart);
  const end = sumMixedNumbers([start, jump]);
  const wholes = createRange(LINE_WHOLE_COUNT + 1).map((offset) => start.whole + offset);
  const line = {
    min: start.whole,
    max: wholes.at(-1),
    intervalCount: LINE_WHOLE_COUNT * denominator,
    labeledTicks: wholes,
  };
  const { candidateValues, answer, distractors } = pickCandidatePoints(random, {
    denominator,
    minNumerator: line.min * denominator,
    maxNumerator: line.max * denominator,
    answer: end.improper.numerator,
    distractors: [applyIntermediateResultAsAnswer(middle.improper.numerator)],
  });
  return createTapFigureQuestion({
    prompt: `Start at ${start} and jump forward ${jump}. Tap the point where you land.`,
    figure: drawNumberLine({ ...line, candidateValues }),
    answer,
    distractors,
    clue: `Make two jumps from ${start}. First jump 1 whole, and then jump ${partJump.unitForm}.`,
    steps: [
      `Jump the whole: ${start} + 1 = ${middle}.`,
      `Jump the part: ${middle} + ${partJump} = ${end}. That is Point ${answer}.`,
    ],
    explanationPicture: drawNumberLine({
      ...line,
      jumps: [
        { from: start.value, to: middle.value, label: '+ 1' },
        { from: middle.value, to: end.value, label: `+ ${partJump}` },
      ],
    }),
  });
}
