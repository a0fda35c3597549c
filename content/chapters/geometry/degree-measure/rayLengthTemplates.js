import {
  addArticle,
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  pickChild,
} from '../../../authoring/index.js';
import {
  drawAngleDiagramGallery,
  drawAngleDiagramPanels,
} from '../../../figures/angleDiagram/index.js';
import { DEGREE_UNIT, drawDegrees } from '../shared/degrees.js';
import { getTapResponses } from '../shared/tapResponses.js';

const RAY_LENGTH_ID = 'angle-size-by-ray-length';

const EXTREME_ANGLE_CASES = [
  {
    superlative: 'greatest',
    selectDegrees: Math.max,
    misleadingLength: 'longest',
    angles: [
      { degrees: 115, rayLength: 38 },
      { degrees: 25, rayLength: 108, misconceptionId: RAY_LENGTH_ID },
      { degrees: 45, rayLength: 72 },
      { degrees: 70, rayLength: 56 },
    ],
  },
  {
    superlative: 'smallest',
    selectDegrees: Math.min,
    misleadingLength: 'shortest',
    angles: [
      { degrees: 20, rayLength: 108 },
      { degrees: 70, rayLength: 34, misconceptionId: RAY_LENGTH_ID },
      { degrees: 55, rayLength: 72 },
      { degrees: 110, rayLength: 58 },
    ],
  },
];

const ENLARGEMENTS = [
  { source: 'draws', describeChange: (factor) => `makes both rays ${factor} times as long` },
  {
    source: 'takes a photo of',
    describeChange: (factor) => `zooms in until the rays look ${factor} times as long`,
  },
  {
    source: 'uses chalk to draw',
    describeChange: (factor) => `extends each ray to ${factor} times its length`,
  },
  {
    source: 'sketches',
    describeChange: (factor) => `enlarges the sketch to ${factor} times as wide and tall`,
  },
];

const WEDGE_COMPARISONS = [
  { shortRayDegrees: 30, longRayDegrees: 30 },
  { shortRayDegrees: 60, longRayDegrees: 40 },
  { shortRayDegrees: 40, longRayDegrees: 40 },
];

export function createExtremeAngleQuestion(random) {
  const { superlative, selectDegrees, misleadingLength, angles } =
    random.pickInRotation(EXTREME_ANGLE_CASES);
  const diagrams = random.shuffleItems(angles).map(({ degrees, ...angle }) => ({
    ...angle,
    parts: [{ degrees: drawDegrees(random, degrees, degrees + 10) }],
    rotationDegrees: random.pickItem([0, 15, 150, 180]),
  }));
  const targetDegrees = selectDegrees(...diagrams.map(({ parts }) => parts[0].degrees));
  const responses = getTapResponses(diagrams, ({ parts }) => parts[0].degrees === targetDegrees);
  return createTapFigureQuestion({
    prompt: `Tap the angle with the **${superlative}** measure.`,
    figure: drawAngleDiagramPanels(diagrams),
    ...responses,
    clue: 'Look close to each vertex. How far would one ray turn to reach the other?',
    steps: [
      `Angle ${responses.distractors[0].response} is drawn with the ${misleadingLength} rays, but degrees measure only the turn.`,
      `Angle ${responses.answer} has the ${superlative} turn between its rays, ${targetDegrees}°.`,
    ],
  });
}

export function createEnlargedAngleQuestion(random) {
  const child = pickChild(random);
  const { source, describeChange } = random.pickInRotation(ENLARGEMENTS);
  const factor = random.pickInRotation([2, 3, 4]);
  const degrees = random.drawInteger(21, 44);
  return createNumericQuestion({
    prompt: `${child.name} ${source} ${addArticle(degrees)}° angle. ${capitalizeText(child.subject)} ${describeChange(factor)}. How many degrees is the angle now?`,
    answer: degrees,
    unit: DEGREE_UNIT,
    distractors: [{ response: degrees * factor, misconceptionId: RAY_LENGTH_ID }],
    clue: 'Degrees count the turn from one ray to the other. Did either ray turn?',
    steps: [
      `The rays look ${factor} times as long, but they point the same ways as before.`,
      `The turn between them has not changed. The angle is still ${degrees}°.`,
    ],
  });
}

export function createWedgeComparisonQuestion(random) {
  const { shortRayDegrees, longRayDegrees } = random.pickInRotation(WEDGE_COMPARISONS);
  const [shortName, longName] = random.shuffleItems(['A', 'B']);
  const angles = {
    [shortName]: { parts: [{ degrees: shortRayDegrees }], rayLength: 76 },
    [longName]: { parts: [{ degrees: longRayDegrees }], rayLength: 130 },
  };
  const equalChoice = 'The angles are equal.';
  const shortChoice = `Angle ${shortName} is greater.`;
  const answer = shortRayDegrees === longRayDegrees ? equalChoice : shortChoice;
  const explainMeasure = (name) => {
    const [{ degrees }] = angles[name].parts;
    return `Angle ${name} holds ${degrees / 10} wedges, so it is ${degrees}°.`;
  };
  return createChoiceQuestion({
    prompt: 'Every wedge is 10°. How do the measures of the two angles compare?',
    picture: drawAngleDiagramGallery(
      ['A', 'B'].map((name) => ({ ...angles[name], wedgeDegrees: 10, caption: `Angle ${name}` })),
      { itemHeight: 92 },
    ),
    answer,
    distractors: [{ response: `Angle ${longName} is greater.`, misconceptionId: RAY_LENGTH_ID }],
    wrongChoices: [equalChoice, shortChoice, 'You need a ruler to tell.'],
    clue: 'Count by 10s across the wedges of each angle.',
    steps: [explainMeasure('A'), explainMeasure('B'), answer],
  });
}
