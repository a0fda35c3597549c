import {
  createChoiceQuestion,
  createNumericQuestion,
  FOOT,
  formatArea,
  formatSquareUnit,
  INCH,
  METER,
  pickChild,
} from '../../../authoring/index.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import {
  formatAreaEquation,
  formatSize,
  getAreaFields,
  pickRectangle,
} from '../shared/rectangles.js';
import { explainArea } from './areaSteps.js';

const COVERING_SITUATIONS = [
  { surface: 'treehouse floor', material: 'carpet', unit: FOOT, minSide: 5, maxSide: 9 },
  { surface: 'box lid', material: 'gold paper', unit: INCH, minSide: 6, maxSide: 12 },
  { surface: 'garden', material: 'straw', unit: METER, minSide: 3, maxSide: 8 },
  { surface: 'dollhouse wall', material: 'wallpaper', unit: INCH, minSide: 7, maxSide: 12 },
];

const JOB_SETS = [
  {
    areaJob: 'The amount of carpet for a floor',
    perimeterJob: 'The amount of trim around a window',
    lengthJobs: ['The height of a bedroom door', 'The distance from the bed to the desk'],
  },
  {
    areaJob: 'The amount of lawn to mow',
    perimeterJob: 'The amount of rope around a garden',
    lengthJobs: ['The length of a garden hose', 'The height of an apple tree'],
  },
  {
    areaJob: 'The amount of wall to paint',
    perimeterJob: 'The amount of ribbon around a poster',
    lengthJobs: ['The height of the school flagpole', 'The length of the school hallway'],
  },
  {
    areaJob: 'The amount of plastic to cover a pool',
    perimeterJob: 'The amount of railing around a pool',
    lengthJobs: ['The depth of the water in a pool', 'The length of a rope across a pool'],
  },
];

const JOB_VARIANTS = [
  {
    prompt: 'Which of these is an **area**?',
    misconceptionId: 'area-perimeter-swap',
    conclusion: 'is an area',
  },
  {
    prompt: 'Which of these would you measure in **square feet**?',
    misconceptionId: 'area-unit-linear',
    conclusion: 'is an area, so it is measured in square feet',
  },
];

const COMPARED_OBJECTS = [
  { noun: 'rug', unit: FOOT, minSide: 3, maxSide: 9 },
  { noun: 'card', unit: INCH, minSide: 3, maxSide: 8 },
  { noun: 'tarp', unit: FOOT, minSide: 6, maxSide: 12 },
];

export function createSurfaceCoveringQuestion(random) {
  const { surface, material, unit, ...sideRange } = random.pickInRotation(COVERING_SITUATIONS);
  const rectangle = pickRectangle(random, sideRange);
  return createNumericQuestion({
    prompt: `A ${surface} is a rectangle ${formatSize(rectangle, unit)}. How many ${formatSquareUnit(unit)} of ${material} does ${pickChild(random).name} need to cover it?`,
    ...getAreaFields(rectangle, unit),
    clue: `Sketch the ${surface}. Does the ${material} go around the edge or over the whole inside?`,
    steps: [
      `The ${material} covers the whole ${surface}, so find the area.`,
      ...explainArea(rectangle, unit),
    ],
  });
}

export function createAreaJobQuestion(random) {
  const { areaJob, perimeterJob, lengthJobs } = random.pickInRotation(JOB_SETS);
  const { prompt, misconceptionId, conclusion } = random.pickInRotation(JOB_VARIANTS);
  return createChoiceQuestion({
    prompt,
    answer: areaJob,
    distractors: [{ response: perimeterJob, misconceptionId }],
    wrongChoices: lengthJobs,
    clue: 'Picture each one. Could you measure it with one piece of string, or would you need squares?',
    steps: [
      `${perimeterJob} is measured along a line. It is a length. Heights, depths, and distances are lengths too.`,
      `Only one choice fills a flat space. ${areaJob} ${conclusion}.`,
    ],
  });
}

export function createAreaDifferenceQuestion(random) {
  const { noun, unit, ...sideRange } = random.pickInRotation(COMPARED_OBJECTS);
  const [larger, smaller] = random.drawUntil(
    () => [pickRectangle(random, sideRange), pickRectangle(random, sideRange)],
    ([first, second]) => first.area > second.area + 1 && first.perimeter > second.perimeter,
  );
  const answer = larger.area - smaller.area;
  return createNumericQuestion({
    prompt: `A red ${noun} is ${formatSize(larger, unit)}. A blue ${noun} is ${formatSize(smaller, unit)}. How many more ${formatSquareUnit(unit)} does the red ${noun} cover?`,
    answer,
    unit: formatSquareUnit(unit),
    distractors: [
      { response: larger.perimeter - smaller.perimeter, misconceptionId: 'area-perimeter-swap' },
      applyIntermediateResultAsAnswer(larger.area),
    ],
    clue: `Find the area of each ${noun} before you compare them.`,
    steps: [
      `The red ${noun} covers ${formatAreaEquation(larger, unit)}.`,
      `The blue ${noun} covers ${formatAreaEquation(smaller, unit)}.`,
      `The difference is ${larger.area} − ${smaller.area} = ${formatArea(answer, unit)}.`,
    ],
  });
}
