import {
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  formatList,
  formatYesNoChoice,
  mapResponse,
  pickChild,
} from '../../../authoring/index.js';
import { drawProtractor } from '../../../figures/protractor.js';
import { classifyAngle } from '../../../geometry/angles.js';
import { applyProtractorOppositeScale } from '../../../misconceptions/rules/geometry.js';
import { applyScaleOffsetIgnored } from '../../../misconceptions/rules/measurement.js';
import { ANGLE_TYPES, DEGREE_RANGES } from '../shared/angleTypes.js';
import { DEGREE_UNIT } from '../shared/degrees.js';
import { drawReadings, explainReading, explainScaleChoice, SCALES } from './scales.js';

const PLACEMENT_CHOICES = {
  offCenter: 'No. The center is not on the vertex.',
  offZero: 'No. Neither ray lies on a 0.',
  correct: 'Yes. The center and a 0 are lined up.',
  offNinety: 'No. One ray must lie on the 90.',
};

const PLACEMENTS = [
  {
    protractor: { rayDegrees: [0, 51], vertexOffset: -40 },
    answer: PLACEMENT_CHOICES.offCenter,
    observation: 'One ray lies on a 0, but the rays meet to the left of the center circle.',
  },
  {
    protractor: { rayDegrees: [15, 75] },
    answer: PLACEMENT_CHOICES.offZero,
    distractors: [applyScaleOffsetIgnored(PLACEMENT_CHOICES.correct)],
    observation: 'The center is on the vertex, but both rays are above the zero line.',
  },
  {
    protractor: { rayDegrees: [180, 105] },
    answer: PLACEMENT_CHOICES.correct,
    observation: 'The center is on the vertex, and one ray lies on the 0 of the outer scale.',
  },
];

export function createPlacementQuestion(random) {
  const { protractor, answer, distractors, observation } = random.pickInRotation(PLACEMENTS);
  return createChoiceQuestion({
    prompt: `${pickChild(random).name} wants to read this angle without subtracting. Is the protractor lined up for that?`,
    picture: drawProtractor(protractor),
    answer,
    distractors,
    wrongChoices: Object.values(PLACEMENT_CHOICES),
    clue: 'Check two things: where the rays meet, and where the counting starts.',
    steps: [observation, answer],
  });
}

export function createScaleChoiceQuestion(random) {
  const scale = random.pickInRotation(SCALES);
  const degrees = random.pickInRotation([45, 75, 105, 140]);
  const formatZeroReason = (name) => `The ${name} scale. Its 0 is on a ray.`;
  const formatEndReason = (name) => `The ${name} scale. Its 180 is on a ray.`;
  return createChoiceQuestion({
    prompt: 'Which scale shows the measure of this angle, and why?',
    picture: drawReadings(scale, [0, degrees]),
    answer: formatZeroReason(scale.name),
    distractors: [
      { response: formatEndReason(scale.otherName), misconceptionId: 'protractor-opposite-scale' },
    ],
    wrongChoices: [formatZeroReason(scale.otherName), formatEndReason(scale.name)],
    clue: 'Look at the two numbers on the flat ray. Where should counting begin?',
    steps: [
      explainScaleChoice(scale),
      `Counting starts at 0, so read the ${scale.name} scale. It shows ${degrees}°.`,
    ],
  });
}

export function createReadingClaimQuestion(random) {
  const child = pickChild(random);
  const scale = random.pickItem(SCALES);
  const { degrees, claimedDegrees } = random.pickInRotation([
    { degrees: 130, claimedDegrees: 50 },
    { degrees: 70, claimedDegrees: 70 },
    { degrees: 20, claimedDegrees: 160 },
    { degrees: 140, claimedDegrees: 140 },
    { degrees: 105, claimedDegrees: 75 },
  ]);
  const type = classifyAngle(degrees);
  const { swappedType, comparison } = ANGLE_TYPES[type];
  const misreading = applyProtractorOppositeScale(degrees);
  const formatChoice = (namedType, reading) =>
    formatYesNoChoice(reading === claimedDegrees, `It is ${namedType} and measures ${reading}°.`);
  return createChoiceQuestion({
    prompt: `${child.name} says this angle measures ${claimedDegrees}°. Is ${child.subject} correct?`,
    picture: drawReadings(scale, [0, degrees]),
    answer: formatChoice(type, degrees),
    distractors: [
      mapResponse(misreading, (response) => formatChoice(swappedType, response)),
      { response: formatChoice(swappedType, degrees), misconceptionId: 'acute-obtuse-swap' },
    ],
    wrongChoices: [formatChoice(type, misreading.response)],
    clue: `Compare the angle with a square corner. Does ${claimedDegrees}° make sense?`,
    steps: [
      `The angle ${comparison}, so it must be ${DEGREE_RANGES[type]}.`,
      explainScaleChoice(scale),
      explainReading(degrees),
      formatChoice(type, degrees),
    ],
  });
}

export function createTwoReadingsQuestion(random) {
  const answer = random.pickInRotation([random.drawInteger(22, 78), random.drawInteger(102, 158)]);
  const type = classifyAngle(answer);
  const otherReading = applyProtractorOppositeScale(answer).response;
  const readings = random.shuffleItems([answer, otherReading]);
  return createNumericQuestion({
    prompt: `${pickChild(random).name} measures an **${type}** angle. One ray is on 0. The other crosses the two scales at ${formatList(readings)}. How many degrees is the angle?`,
    answer,
    unit: DEGREE_UNIT,
    distractors: [{ response: otherReading, misconceptionId: 'acute-obtuse-swap' }],
    clue: `Is an ${type} angle narrower or wider than a right angle?`,
    steps: [
      `${capitalizeText(type)} angles are ${DEGREE_RANGES[type]}.`,
      `${otherReading} does not fit, so it is on the wrong scale.`,
      `The angle measures ${answer}°.`,
    ],
  });
}
