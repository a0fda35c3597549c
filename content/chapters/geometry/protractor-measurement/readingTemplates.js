import {
  addArticle,
  capitalizeText,
  createNumericQuestion,
  createTapFigureQuestion,
  getTapResponses,
  mapResponse,
  pickChild,
  sortBy,
} from '../../../authoring/index.js';
import { drawProtractor } from '../../../figures/protractor.js';
import { STRAIGHT_ANGLE_DEGREES } from '../../../geometry/angles.js';
import { applyProtractorOppositeScale } from '../../../misconceptions/rules/geometry.js';
import { applyScaleOffsetIgnored } from '../../../misconceptions/rules/measurement.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { DEGREE_UNIT } from '../shared/degrees.js';
import { drawReadings, explainReading, explainScaleChoice, OUTER_SCALE, SCALES } from './scales.js';

// No typed reading is 5° from a scale label, because that ray would pass through the label.
const ANGLE_READINGS = [50, 110, 150, 70, 15, 165, 100, 45];

const OFFSET_READINGS = [
  { startReading: 20, endReading: 90 },
  { startReading: 60, endReading: 140 },
  { startReading: 110, endReading: 150 },
  { startReading: 30, endReading: 165 },
  { startReading: 45, endReading: 100 },
];

// Each list of candidates also gets the opposite-scale reading of `degrees`.
const RAY_TARGETS = [
  { degrees: 70, otherReadings: [30, 150] },
  { degrees: 140, otherReadings: [70, 110] },
  { degrees: 120, otherReadings: [30, 90] },
  { degrees: 45, otherReadings: [75, 105] },
  { degrees: 35, otherReadings: [65, 110] },
  { degrees: 115, otherReadings: [35, 145] },
];

const SLOPE_STORIES = [
  { noun: 'skateboard ramp', degrees: 15, targetDegrees: 25 },
  { noun: 'toy car ramp', degrees: 20, targetDegrees: 45 },
  { noun: 'tablet stand', degrees: 75, targetDegrees: 55 },
  { noun: 'model slide', degrees: 60, targetDegrees: 45 },
  { noun: 'laptop screen', degrees: 135, targetDegrees: 105 },
];

export function createReadAngleQuestion(random) {
  const scale = random.pickInRotation(SCALES);
  const answer = random.pickInRotation(ANGLE_READINGS);
  return createNumericQuestion({
    prompt: 'How many degrees does this angle measure?',
    picture: drawReadings(scale, [0, answer]),
    answer,
    unit: DEGREE_UNIT,
    distractors: [applyProtractorOppositeScale(answer)],
    clue: `The flat ray points ${scale.zeroSide}. Start from the 0 on that side. Long marks are 10° apart, with a short mark halfway between.`,
    steps: [explainScaleChoice(scale), explainReading(answer), `The angle measures ${answer}°.`],
  });
}

export function createOffsetAngleQuestion(random) {
  const { startReading, endReading } = random.pickInRotation(OFFSET_READINGS);
  const answer = endReading - startReading;
  return createNumericQuestion({
    prompt: 'How many degrees is the angle between the two rays?',
    picture: drawReadings(OUTER_SCALE, [startReading, endReading]),
    answer,
    unit: DEGREE_UNIT,
    distractors: [
      applyScaleOffsetIgnored(endReading),
      applyScaleOffsetIgnored(STRAIGHT_ANGLE_DEGREES - startReading),
    ],
    clue: 'Neither ray is on 0. Read both rays on the same scale.',
    steps: [
      `On the outer scale, the rays cross ${startReading} and ${endReading}.`,
      `Find the turn between them: ${endReading} − ${startReading} = ${answer}.`,
      `The angle measures ${answer}°.`,
    ],
  });
}

export function createSecondRayQuestion(random) {
  const scale = random.pickInRotation(SCALES);
  const { degrees, otherReadings } = random.pickInRotation(RAY_TARGETS);
  const { response, misconceptionId } = applyProtractorOppositeScale(degrees);
  const candidates = sortBy(
    [
      { reading: response, misconceptionId },
      ...[degrees, ...otherReadings].map((reading) => ({ reading })),
    ],
    ({ reading }) => -scale.getDirection(reading),
  );
  const responses = getTapResponses(candidates, ({ reading }) => reading === degrees);
  return createTapFigureQuestion({
    prompt: `${pickChild(random).name} is drawing ${addArticle(degrees)}° angle. One ray is done. Tap the point that the second ray should go through.`,
    figure: drawProtractor({
      rayDegrees: [scale.getDirection(0)],
      candidateDegrees: candidates.map(({ reading }) => scale.getDirection(reading)),
    }),
    ...responses,
    clue: `Find the 0 that the first ray lies on. Count up to ${degrees} on that scale.`,
    steps: [
      explainScaleChoice(scale),
      explainReading(degrees),
      `The second ray goes through point ${responses.answer}.`,
    ],
  });
}

export function createTargetSlopeQuestion(random) {
  const child = pickChild(random);
  const scale = random.pickInRotation(SCALES);
  const { noun, degrees, targetDegrees } = random.pickInRotation(SLOPE_STORIES);
  const answer = Math.abs(degrees - targetDegrees);
  const misreading = applyProtractorOppositeScale(degrees);
  const changeVerb = degrees > targetDegrees ? 'shrink' : 'grow';
  return createNumericQuestion({
    prompt: `${child.name} measures the angle of ${child.possessive} ${noun}. ${capitalizeText(child.subject)} wants to change it to ${targetDegrees}°. By how many degrees must the angle ${changeVerb}?`,
    picture: drawReadings(scale, [0, degrees]),
    answer,
    unit: DEGREE_UNIT,
    distractors: [
      mapResponse(misreading, (response) => Math.abs(response - targetDegrees)),
      applyIntermediateResultAsAnswer(degrees),
    ],
    clue: `Read the protractor first. Then compare your reading with ${targetDegrees}°.`,
    steps: [
      `${explainScaleChoice(scale)} The angle is ${degrees}° now.`,
      `Find the difference: ${Math.max(degrees, targetDegrees)} − ${Math.min(degrees, targetDegrees)} = ${answer}.`,
      `The angle must ${changeVerb} by ${answer}°.`,
    ],
  });
}
