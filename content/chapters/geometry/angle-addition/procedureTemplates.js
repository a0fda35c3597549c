import { createNumericQuestion } from '../../../authoring/index.js';
import { drawAngleDiagram } from '../../../figures/angleDiagram/index.js';
import { applyBenchmarkAngleSubstituted } from '../../../misconceptions/rules/geometry.js';
import {
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
} from '../../../misconceptions/rules/wordProblems.js';
import { BENCHMARKS, createMeasuredPart, DEGREE_UNIT } from '../shared/degrees.js';
import { drawMissingPart } from './angleParts.js';

const POINT_NAMES = [
  { vertex: 'B', rays: ['A', 'D', 'C'] },
  { vertex: 'K', rays: ['J', 'M', 'L'] },
  { vertex: 'Q', rays: ['P', 'S', 'R'] },
];

// `knownTenths` is the approximate size of the known part, in tenths of the whole angle.
const BENCHMARK_LAYOUTS = [
  { knownTenths: 7, rotationDegrees: 0 },
  { knownTenths: 3, rotationDegrees: 180 },
  { knownTenths: 4, rotationDegrees: 15 },
];

function drawNamedAngles(random) {
  const pointNames = random.pickInRotation(POINT_NAMES);
  const {
    vertex,
    rays: [start, middle, end],
  } = pointNames;
  const first = { name: start + vertex + middle, degrees: random.drawInteger(28, 58) };
  const second = {
    name: middle + vertex + end,
    degrees: random.pickInRotation([24, 68, 102, 72]) + random.drawInteger(0, 7),
  };
  const whole = { name: start + vertex + end, degrees: first.degrees + second.degrees };
  return { pointNames, first, second, whole };
}

export function createAngleSumQuestion(random) {
  const { pointNames, first, second, whole } = drawNamedAngles(random);
  return createNumericQuestion({
    prompt: `How many degrees is angle ${whole.name}?`,
    picture: drawAngleDiagram({
      parts: [first.degrees, second.degrees].map(createMeasuredPart),
      pointNames,
    }),
    answer: whole.degrees,
    unit: DEGREE_UNIT,
    distractors: [applyKeywordOperationInverted(first.degrees, '+', second.degrees)],
    clue: `Trace angle ${whole.name}. Is it one of the parts, or the whole angle?`,
    steps: [
      `Angles ${first.name} and ${second.name} fit together to make angle ${whole.name}.`,
      `Add the parts: ${first.degrees} + ${second.degrees} = ${whole.degrees}.`,
      `Angle ${whole.name} measures ${whole.degrees}°.`,
    ],
  });
}

export function createMissingPartQuestion(random) {
  const { pointNames, first, second, whole } = drawNamedAngles(random);
  return createNumericQuestion({
    prompt: `Angle ${whole.name} measures ${whole.degrees}°. How many degrees is angle ${second.name}?`,
    picture: drawMissingPart({
      totalDegrees: whole.degrees,
      knownMeasures: [first.degrees],
      pointNames,
    }),
    answer: second.degrees,
    unit: DEGREE_UNIT,
    distractors: [applyKeywordOperationInverted(whole.degrees, '−', first.degrees)],
    clue: `The two parts make ${whole.degrees}° together. Which part do you already know?`,
    steps: [
      `The whole is ${whole.degrees}°, and one part is ${first.degrees}°.`,
      `Subtract: ${whole.degrees} − ${first.degrees} = ${second.degrees}.`,
      `Angle ${second.name} measures ${second.degrees}°.`,
    ],
  });
}

export function createBenchmarkPartQuestion(random) {
  const { name, degrees, wrongTotals } = random.pickInRotation([
    BENCHMARKS.right,
    BENCHMARKS.straight,
  ]);
  const { knownTenths, rotationDegrees } = random.pickInRotation(BENCHMARK_LAYOUTS);
  const knownDegrees = (degrees * knownTenths) / 10 + random.drawInteger(-2, 4);
  const answer = degrees - knownDegrees;
  return createNumericQuestion({
    prompt: `The two angles make a ${name}. How many degrees is the missing angle?`,
    picture: drawMissingPart({
      totalDegrees: degrees,
      knownMeasures: [knownDegrees],
      rotationDegrees,
    }),
    answer,
    unit: DEGREE_UNIT,
    distractors: [
      ...applyBenchmarkAngleSubstituted(wrongTotals, (total) => total - knownDegrees),
      applyKeywordOperationInverted(degrees, '−', knownDegrees),
    ],
    clue: `Start with the whole. How many degrees are in a ${name}?`,
    steps: [
      `A ${name} is ${degrees}°.`,
      `Subtract the part you know: ${degrees} − ${knownDegrees} = ${answer}.`,
      `The missing angle is ${answer}°.`,
    ],
  });
}

export function createFullTurnPartQuestion(random) {
  const { degrees } = BENCHMARKS.full;
  const firstDegrees = random.pickInRotation([60, 130, 75, 110]) + random.drawInteger(0, 8);
  const secondDegrees = random.drawInteger(125, 150);
  const knownDegrees = firstDegrees + secondDegrees;
  const answer = degrees - knownDegrees;
  return createNumericQuestion({
    prompt: 'Three angles go all the way around a point. How many degrees is the missing angle?',
    picture: drawMissingPart({
      totalDegrees: degrees,
      knownMeasures: [firstDegrees, secondDegrees],
    }),
    answer,
    unit: DEGREE_UNIT,
    distractors: [applyIntermediateResultAsAnswer(knownDegrees)],
    clue: `How much of a full turn do ${firstDegrees}° and ${secondDegrees}° use up?`,
    steps: [
      `Add the parts you know: ${firstDegrees} + ${secondDegrees} = ${knownDegrees}.`,
      `A full turn is ${degrees}°, so subtract: ${degrees} − ${knownDegrees} = ${answer}.`,
      `The missing angle is ${answer}°.`,
    ],
  });
}
