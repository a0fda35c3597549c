import { createNumericQuestion, pickChild } from '../../../authoring/index.js';
import { applyBenchmarkAngleSubstituted } from '../../../misconceptions/rules/geometry.js';
import { applyKeywordOperationInverted } from '../../../misconceptions/rules/wordProblems.js';
import { BENCHMARKS, DEGREE_UNIT } from '../shared/degrees.js';

const TURNING_DEVICES = ['sprinkler', 'robot arm', 'spotlight', 'telescope', 'camera'];

const WEDGE_FILLS = [
  { benchmark: BENCHMARKS.right, wedgeDegrees: 10, material: 'paper' },
  { benchmark: BENCHMARKS.straight, wedgeDegrees: 10, material: 'felt' },
  { benchmark: BENCHMARKS.right, wedgeDegrees: 15, material: 'cardboard' },
];

export function createOneDegreeTurnsQuestion(random) {
  const device = random.pickInRotation(TURNING_DEVICES);
  const firstCount = random.drawInteger(35, 85);
  const secondCount = random.drawInteger(10, 30);
  const answer = firstCount + secondCount;
  return createNumericQuestion({
    prompt: `A ${device} makes ${firstCount} one-degree turns. Then it makes ${secondCount} more in the same direction. How many degrees has it turned?`,
    answer,
    unit: DEGREE_UNIT,
    distractors: [applyKeywordOperationInverted(firstCount, '+', secondCount)],
    clue: `How many one-degree turns does the ${device} make in all?`,
    steps: [
      `Count all the turns: ${firstCount} + ${secondCount} = ${answer}.`,
      `Each turn is 1°, so the ${device} has turned ${answer}°.`,
    ],
  });
}

export function createRemainingTurnsQuestion(random) {
  const device = random.pickInRotation(TURNING_DEVICES);
  const { name, degrees, wrongTotals } = random.pickInRotation([
    BENCHMARKS.right,
    BENCHMARKS.straight,
  ]);
  const turnCount = random.drawInteger(degrees / 3, degrees - 12);
  const answer = degrees - turnCount;
  return createNumericQuestion({
    prompt: `A ${device} has made ${turnCount} one-degree turns. How many more does it need to turn through a **${name}**?`,
    answer,
    unit: 'turns',
    distractors: applyBenchmarkAngleSubstituted(wrongTotals, (total) => total - turnCount),
    clue: `How many one-degree turns fill a whole ${name}?`,
    steps: [
      `A ${name} is ${degrees}°, so it takes ${degrees} one-degree turns.`,
      `The ${device} needs ${degrees} − ${turnCount} = ${answer} more turns.`,
    ],
  });
}

export function createWedgeFillQuestion(random) {
  const { benchmark, wedgeDegrees, material } = random.pickInRotation(WEDGE_FILLS);
  const { name, degrees, wrongTotals } = benchmark;
  const answer = degrees / wedgeDegrees;
  return createNumericQuestion({
    prompt: `${pickChild(random).name} cuts ${wedgeDegrees}° wedges out of ${material}. How many wedges, side by side, will fill a **${name}**?`,
    answer,
    unit: 'wedges',
    distractors: applyBenchmarkAngleSubstituted(wrongTotals, (total) => total / wedgeDegrees),
    clue: `Count by ${wedgeDegrees}s until you reach the measure of a ${name}.`,
    steps: [
      `A ${name} is ${degrees}°.`,
      `${answer} × ${wedgeDegrees} = ${degrees}, so it takes ${answer} wedges.`,
    ],
  });
}
