import { createNumericQuestion, pickChild } from '../../../authoring/index.js';
import { applyBenchmarkAngleSubstituted } from '../../../misconceptions/rules/geometry.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import { BENCHMARKS, DEGREE_UNIT } from '../shared/degrees.js';

const TURNING_DEVICES = ['sprinkler', 'robot arm', 'spotlight', 'telescope', 'camera'];

const WEDGE_FILLS = [
  { benchmark: BENCHMARKS.right, wedgeDegrees: 10, material: 'paper' },
  { benchmark: BENCHMARKS.straight, wedgeDegrees: 10, material: 'felt' },
  { benchmark: BENCHMARKS.right, wedgeDegrees: 15, material: 'cardboard' },
];

export function createOneDegreeTurnsQuestion(random) {
  const device = random.pickInRotation(TURNING_DEVICES);
  const stepDegrees = random.pickInRotation([3, 4, 6]);
  const stepCount = random.drawInteger(7, 12);
  const answer = stepCount * stepDegrees;
  return createNumericQuestion({
    prompt: `A ${device} turns one way in equal steps. Each step is ${stepDegrees} one-degree turns. How many degrees does it turn in ${stepCount} steps?`,
    answer,
    unit: DEGREE_UNIT,
    distractors: [applyScaleIntervalAsOne(answer, stepDegrees)],
    clue: `How many one-degree turns does the ${device} make in all?`,
    steps: [
      `Count all the one-degree turns: ${stepCount} × ${stepDegrees} = ${answer}.`,
      `Each one is 1°, so the ${device} turns ${answer}°.`,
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
    prompt: `A ${device} must turn through a **${name}**. So far, it has made ${turnCount} one-degree turns. How many one-degree turns are left?`,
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
