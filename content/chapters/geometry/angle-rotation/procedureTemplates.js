import {
  capitalizeText,
  createFractionQuestion,
  createNumericQuestion,
  formatCount,
  formatFraction,
  formatMixedNumber,
  formatSum,
  mapResponses,
  pickChild,
  sumBy,
} from '../../../authoring/index.js';
import { drawClocks } from '../../../figures/clock/index.js';
import { FULL_TURN_DEGREES } from '../../../geometry/angles.js';
import { applyBenchmarkAngleSubstituted } from '../../../misconceptions/rules/geometry.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { BENCHMARKS, DEGREE_UNIT } from '../shared/degrees.js';

const CLOCK_STEP_COUNT = 12;

const TURN_FRACTIONS = [
  { numerator: 1, denominator: 4 },
  { numerator: 1, denominator: 2 },
  { numerator: 3, denominator: 4 },
  { numerator: 5, denominator: 6 },
];

const SECTOR_STORIES = [
  { whole: 'A round pizza is cut', part: 'slice', partCount: 8 },
  { whole: 'A round spinner is split', part: 'section', partCount: 3 },
  { whole: 'A round pie is cut', part: 'piece', partCount: 5 },
  { whole: 'A prize wheel is split', part: 'section', partCount: 9 },
  { whole: 'A round cake is cut', part: 'slice', partCount: 6 },
];

const SPIN_STORIES = [
  { activity: 'is ice skating', moves: 'a quarter turn three times', quarterCounts: [1, 1, 1] },
  { activity: 'is on a skateboard', moves: 'a quarter turn twice', quarterCounts: [1, 1] },
  { activity: 'is dancing', moves: 'a half turn and then a quarter turn', quarterCounts: [2, 1] },
  { activity: 'is on a snowboard', moves: 'two half turns in a row', quarterCounts: [2, 2] },
  {
    activity: 'sits in a spinning chair',
    moves: 'a half turn and then two quarter turns',
    quarterCounts: [2, 1, 1],
  },
];

const TURNED_OBJECTS = [
  { noun: 'a key', degrees: 90 },
  { noun: 'an oven knob', degrees: 60 },
  { noun: 'a jar lid', degrees: 180 },
  { noun: 'a faucet handle', degrees: 45 },
];

/** Returns the answer fields for the degrees in `numerator`/`denominator` of a full turn. */
function getTurnFields(numerator, denominator) {
  const computeDegrees = (totalDegrees) => (totalDegrees * numerator) / denominator;
  return {
    answer: computeDegrees(FULL_TURN_DEGREES),
    unit: DEGREE_UNIT,
    distractors: applyBenchmarkAngleSubstituted(BENCHMARKS.full.wrongTotals, computeDegrees),
  };
}

export function createTurnDegreesQuestion(random) {
  const { numerator, denominator } = random.pickInRotation(TURN_FRACTIONS);
  const fraction = formatFraction(numerator, denominator);
  const responses = getTurnFields(numerator, denominator);
  const partDegrees = FULL_TURN_DEGREES / denominator;
  return createNumericQuestion({
    prompt: `How many degrees are in ${fraction} of a full turn?`,
    ...responses,
    distractors: [
      ...responses.distractors,
      numerator > 1 && applyIntermediateResultAsAnswer(partDegrees),
    ],
    clue: `Start with the degrees in a full turn. Split them into ${denominator} equal parts.`,
    steps: [
      `A full turn is 360°. Split it into ${denominator} equal parts: 360 ÷ ${denominator} = ${partDegrees}.`,
      numerator > 1 &&
        `Take ${numerator} parts: ${numerator} × ${partDegrees} = ${responses.answer}.`,
      `So ${fraction} of a full turn is ${responses.answer}°.`,
    ],
  });
}

export function createEqualSectorsQuestion(random) {
  const { whole, part, partCount } = random.pickInRotation(SECTOR_STORIES);
  const responses = getTurnFields(1, partCount);
  return createNumericQuestion({
    prompt: `${whole} from its center into ${partCount} equal ${part}s. How many degrees is the angle at the tip of one ${part}?`,
    ...responses,
    clue: `The tips of all ${partCount} ${part}s fill one full turn around the center.`,
    steps: [
      `Together, the ${part}s make a full turn of 360°.`,
      `Share it equally: 360 ÷ ${partCount} = ${responses.answer}.`,
      `The tip of each ${part} measures ${responses.answer}°.`,
    ],
  });
}

export function createSpinStoryQuestion(random) {
  const child = pickChild(random);
  const { activity, moves, quarterCounts } = random.pickInRotation(SPIN_STORIES);
  const responses = getTurnFields(sumBy(quarterCounts), 4);
  const addends = quarterCounts.map((quarterCount) => quarterCount * BENCHMARKS.right.degrees);
  return createNumericQuestion({
    prompt: `${child.name} ${activity}. ${capitalizeText(child.subject)} makes ${moves}, always to the left. How many degrees does ${child.subject} turn in all?`,
    ...responses,
    clue: 'Stand up and try it! Then find the degrees in each turn.',
    steps: [
      'A full turn is 360°, so a half turn is 180° and a quarter turn is 90°.',
      `Add the turns: ${formatSum(addends)} = ${responses.answer}.`,
      `${child.name} turns ${responses.answer}° in all.`,
    ],
  });
}

export function createClockAngleQuestion(random) {
  const hour = random.pickInRotation([2, 9, 5, 11, 8]);
  const stepCount = Math.min(hour, CLOCK_STEP_COUNT - hour);
  const responses = getTurnFields(stepCount, CLOCK_STEP_COUNT);
  return createNumericQuestion({
    prompt: `It is ${hour}:00. How many degrees is the smaller angle between the clock hands?`,
    picture: drawClocks({ clocks: [{ time: hour * 60, isAngleShaded: true }] }),
    ...responses,
    distractors: [
      ...responses.distractors,
      applyScaleIntervalAsOne(responses.answer, FULL_TURN_DEGREES / CLOCK_STEP_COUNT),
    ],
    clue: 'From 12 to 3 is a quarter turn. Use that to find the degrees from one number to the next.',
    steps: [
      'A quarter turn is 90° and takes 3 steps on the clock. Each step is 90 ÷ 3 = 30 degrees.',
      `The hands point to ${hour} and 12, which are ${formatCount(stepCount, 'step')} apart.`,
      `${stepCount} × 30 = ${responses.answer}, so the angle is ${responses.answer}°.`,
    ],
  });
}

export function createTurnFractionQuestion(random) {
  const { noun, degrees } = random.pickInRotation(TURNED_OBJECTS);
  const turnCount = FULL_TURN_DEGREES / degrees;
  const answer = formatFraction(1, turnCount);
  return createFractionQuestion({
    prompt: `${pickChild(random).name} turns ${noun} ${degrees}°. What fraction of a full turn is that?`,
    answer,
    distractors: mapResponses(
      applyBenchmarkAngleSubstituted([BENCHMARKS.straight.degrees], (total) => total / degrees),
      (wrongTurnCount) => formatMixedNumber(1, wrongTurnCount),
    ),
    clue: `How many turns of ${degrees}° would it take to go all the way around?`,
    steps: [
      `A full turn is 360°, and ${turnCount} × ${degrees} = 360.`,
      `It takes ${turnCount} of these turns to go all the way around.`,
      `So ${degrees}° is ${answer} of a full turn.`,
    ],
  });
}
