import {
  addArticle,
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  getTapResponses,
  pickChild,
  shuffleCandidates,
} from '../../../authoring/index.js';
import {
  drawAngleDiagramGallery,
  drawAngleDiagramPanels,
} from '../../../figures/angleDiagram/index.js';
import { DEGREE_UNIT, drawDegrees } from '../shared/degrees.js';

const GREATEST = { superlative: 'greatest', selectDegrees: Math.max, misleadingLength: 'longest' };
const SMALLEST = { superlative: 'smallest', selectDegrees: Math.min, misleadingLength: 'shortest' };
const SHORT_RAYS = { rayLength: 36, rayAdjective: 'short' };
const LONG_RAYS = { rayLength: 108, rayAdjective: 'long' };

// The first of `angles` is the answer. Each angle is drawn up to 10° greater than `degrees`.
const EXTREME_ANGLE_CASES = [
  {
    ...GREATEST,
    angles: [
      { degrees: 115, ...SHORT_RAYS },
      { degrees: 25, ...LONG_RAYS, misconceptionId: 'angle-size-by-ray-length' },
      { degrees: 45, rayLength: 72 },
      { degrees: 70, rayLength: 56 },
    ],
  },
  {
    ...SMALLEST,
    angles: [
      { degrees: 20, ...LONG_RAYS },
      { degrees: 70, ...SHORT_RAYS, misconceptionId: 'angle-size-by-ray-length' },
      { degrees: 55, rayLength: 72 },
      { degrees: 110, rayLength: 58 },
    ],
  },
  {
    ...GREATEST,
    angles: [
      { degrees: 145, rayLength: 54 },
      { degrees: 25, ...LONG_RAYS, misconceptionId: 'angle-size-by-ray-length' },
      { degrees: 60, ...SHORT_RAYS },
      { degrees: 100, rayLength: 62 },
    ],
  },
  {
    ...SMALLEST,
    angles: [
      { degrees: 30, rayLength: 58 },
      { degrees: 105, ...SHORT_RAYS, misconceptionId: 'angle-size-by-ray-length' },
      { degrees: 70, rayLength: 74 },
      { degrees: 140, rayLength: 56 },
    ],
  },
];

// `change` completes "She …".
const ENLARGEMENTS = [
  { source: 'draws', change: 'looks at it through a magnifying glass' },
  { source: 'takes a photo of', change: 'zooms in' },
  { source: 'uses chalk to draw', change: 'draws both rays farther out' },
  { source: 'sketches', change: 'makes a larger copy for a poster' },
];

const WEDGE_COMPARISONS = [
  { shortRayDegrees: 30, longRayDegrees: 30 },
  { shortRayDegrees: 60, longRayDegrees: 40 },
  { shortRayDegrees: 40, longRayDegrees: 40 },
];

export function createExtremeAngleQuestion(random) {
  const { superlative, selectDegrees, misleadingLength, angles } =
    random.pickInRotation(EXTREME_ANGLE_CASES);
  const diagrams = shuffleCandidates(random, angles).map(({ degrees, ...angle }) => ({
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
    clue: 'Look at the opening near each vertex. How far would one ray turn to reach the other?',
    steps: [
      `Angle ${responses.distractors[0].response} is drawn with the ${misleadingLength} rays, but degrees measure only the turn.`,
      `Angle ${responses.answer} has the ${superlative} turn between its rays, ${targetDegrees}°.`,
    ],
  });
}

export function createEnlargedAngleQuestion(random) {
  const child = pickChild(random);
  const { source, change } = random.pickInRotation(ENLARGEMENTS);
  const factor = random.pickInRotation([2, 3, 4]);
  const degrees = random.drawInteger(21, 44);
  return createNumericQuestion({
    prompt: `${child.name} ${source} ${addArticle(degrees)}° angle. ${capitalizeText(child.subject)} ${change}. The rays look ${factor} times as long. How many degrees is the angle now?`,
    answer: degrees,
    unit: DEGREE_UNIT,
    distractors: [{ response: degrees * factor, misconceptionId: 'angle-size-by-ray-length' }],
    clue: 'Degrees count the turn from one ray to the other. Did either ray turn?',
    steps: [
      'The rays look longer, but each one points the same way as before.',
      `The turn between them has not changed. The angle is still ${degrees}°.`,
    ],
  });
}

export function createWedgeComparisonQuestion(random) {
  const { shortRayDegrees, longRayDegrees } = random.pickInRotation(WEDGE_COMPARISONS);
  const [shortName, longName] = random.shuffleItems(['A', 'B']);
  const angles = {
    [shortName]: { parts: [{ degrees: shortRayDegrees }], rayLength: 76, rayAdjective: 'short' },
    [longName]: { parts: [{ degrees: longRayDegrees }], rayLength: 130, rayAdjective: 'long' },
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
    distractors: [
      { response: `Angle ${longName} is greater.`, misconceptionId: 'angle-size-by-ray-length' },
    ],
    wrongChoices: [equalChoice, shortChoice, 'You need a ruler to tell.'],
    clue: 'Count by 10s across the wedges of each angle.',
    steps: [explainMeasure('A'), explainMeasure('B'), answer],
  });
}
