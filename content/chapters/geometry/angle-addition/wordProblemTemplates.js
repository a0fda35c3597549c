import { createNumericQuestion, pickChild } from '../../../authoring/index.js';
import {
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
} from '../../../misconceptions/rules/wordProblems.js';
import { DEGREE_UNIT } from '../shared/degrees.js';

const OPENING_STORIES = [
  { noun: 'door', goal: 'To fit a couch through', targetDegrees: 110 },
  { noun: 'gate', goal: 'To let a wagon in', targetDegrees: 95 },
  { noun: 'laptop', goal: 'For a video call', targetDegrees: 115 },
  { noun: 'toy chest lid', goal: 'To stay up', targetDegrees: 100 },
  { noun: 'fridge door', goal: 'For the drawer to slide out', targetDegrees: 120 },
];

const SECTION_STORIES = [
  { whole: 'A paper fan opens to', part: 'section', partCount: 6, partDegrees: 25 },
  { whole: 'A fan-shaped window has an angle of', part: 'pane', partCount: 5, partDegrees: 36 },
  {
    whole: 'A leftover piece of pie has an angle of',
    part: 'slice',
    partCount: 3,
    partDegrees: 45,
  },
];

export function createSwingStoryQuestion(random) {
  const { noun, goal, targetDegrees } = random.pickInRotation(OPENING_STORIES);
  const secondDegrees = random.pickInRotation([30, 18, 35, 24, 16]);
  const firstDegrees = random.drawUntil(
    () => random.drawInteger(41, 58),
    (degrees) => ![degrees, secondDegrees].includes(targetDegrees - degrees - secondDegrees),
  );
  const openDegrees = firstDegrees + secondDegrees;
  const answer = targetDegrees - openDegrees;
  return createNumericQuestion({
    prompt: `${pickChild(random).name} opens a ${noun} ${firstDegrees}°, then ${secondDegrees}° more. ${goal}, the ${noun} must be open ${targetDegrees}°. How many more degrees must it open?`,
    answer,
    unit: DEGREE_UNIT,
    distractors: [
      applyIntermediateResultAsAnswer(openDegrees),
      applyKeywordOperationInverted(targetDegrees, '−', openDegrees),
    ],
    clue: `First find how far the ${noun} is open now.`,
    steps: [
      `So far it is open ${firstDegrees} + ${secondDegrees} = ${openDegrees} degrees.`,
      `Subtract from the whole angle: ${targetDegrees} − ${openDegrees} = ${answer}.`,
      `The ${noun} must open ${answer}° more.`,
    ],
  });
}

export function createEqualSectionsQuestion(random) {
  const { whole, part, partCount, partDegrees } = random.pickInRotation(SECTION_STORIES);
  const totalDegrees = partCount * partDegrees;
  return createNumericQuestion({
    prompt: `${whole} ${totalDegrees}°. It is split into ${partCount} equal ${part}s that meet at one point. How many degrees is the angle of each ${part}?`,
    answer: partDegrees,
    unit: DEGREE_UNIT,
    distractors: [applyKeywordOperationInverted(totalDegrees, '÷', partCount)],
    clue: `The ${partCount} equal angles must add up to ${totalDegrees}°.`,
    steps: [
      `Share the whole angle equally: ${totalDegrees} ÷ ${partCount} = ${partDegrees}.`,
      `Each ${part} measures ${partDegrees}°.`,
    ],
  });
}
