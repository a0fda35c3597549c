import {
  addArticle,
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
  formatCount,
  formatList,
  getLetter,
  getMatchingLetters,
  getTapResponses,
  shuffleCandidates,
} from '../../../authoring/index.js';
import {
  drawAngleDiagram,
  drawAngleDiagramGallery,
  drawAngleDiagramPanels,
} from '../../../figures/angleDiagram/index.js';
import { drawLineDiagram } from '../../../figures/lineDiagram/index.js';
import { classifyAngle } from '../../../geometry/angles.js';
import { ANGLE_TYPES } from '../shared/angleTypes.js';
import { createCornerCountQuestion } from '../shared/cornerCount.js';
import { SHAPES } from '../shared/shapes.js';

// The first of `measures` is the answer.
const PANEL_SETS = [
  { targetType: 'acute', measures: [40, 90, 90, 130] },
  { targetType: 'obtuse', measures: [135, 90, 90, 50] },
  { targetType: 'right', measures: [90, 40, 65, 120] },
  { targetType: 'acute', measures: [60, 90, 115, 145] },
  { targetType: 'obtuse', measures: [120, 90, 35, 65] },
];

const ANGLE_COUNT_SETS = [
  { targetType: 'acute', measures: [35, 50, 65, 130] },
  { targetType: 'obtuse', measures: [45, 90, 120, 145] },
  { targetType: 'acute', measures: [55, 115, 130, 150] },
  { targetType: 'obtuse', measures: [40, 115, 125, 140] },
];

const CORNER_COUNT_CASES = [
  { shape: SHAPES.obtuseTriangle, angleType: 'acute' },
  { shape: SHAPES.pentagon, angleType: 'obtuse' },
  { shape: SHAPES.rightTrapezoid, angleType: 'right' },
  { shape: SHAPES.kite, angleType: 'obtuse' },
  { shape: SHAPES.hexagon, angleType: 'obtuse' },
  { shape: SHAPES.kite, angleType: 'acute' },
];

const RAY_LENGTH_CASES = [
  { shortName: 'A', longName: 'B', shortRayDegrees: 70, longRayDegrees: 25 },
  { shortName: 'B', longName: 'A', shortRayDegrees: 120, longRayDegrees: 35 },
  { shortName: 'A', longName: 'B', shortRayDegrees: 90, longRayDegrees: 90 },
  { shortName: 'B', longName: 'A', shortRayDegrees: 80, longRayDegrees: 30 },
];

const TILTED_ANGLES = [
  { degrees: 90, rotationDegrees: 35 },
  { degrees: 50, rotationDegrees: 145 },
  { degrees: 90, rotationDegrees: 205 },
  { degrees: 130, rotationDegrees: 25 },
];

export function createAngleVertexQuestion(random) {
  const names = random.pickItems([...'DGHJKLMNR'], 5);
  const points = names.map((name, index) => {
    const sign = index % 2 === 0 ? 1 : -1;
    return { name, x: index * 56, y: sign * random.drawInteger(25, 50), labelDegrees: -sign * 90 };
  });
  const vertexIndex = random.pickInRotation([1, 2, 3]);
  const [first, vertex, last] = names.slice(vertexIndex - 1);
  return createTapFigureQuestion({
    prompt: `Tap the **vertex** of angle ${first}${vertex}${last}.`,
    figure: drawLineDiagram({
      strokes: points
        .slice(1)
        .map((end, index) => ({ kind: 'segment', start: points[index], end })),
      points,
      hasPointRegions: true,
      description: `a zigzag that joins points ${formatList(names)} in order`,
    }),
    answer: vertex,
    clue: `Trace from ${first} to ${vertex} to ${last}. Where does your finger turn the corner?`,
    steps: [
      `The sides of the angle are ${vertex}${first} and ${vertex}${last}. The vertex is the point they share.`,
      `It is always the middle letter of the name, so the vertex is point ${vertex}.`,
    ],
  });
}

export function createAngleTypeQuestion(random) {
  const { targetType, measures } = random.pickInRotation(PANEL_SETS);
  const { comparison, swappedType } = ANGLE_TYPES[targetType];
  const angles = shuffleCandidates(random, measures).map((degrees, index) => ({
    parts: [{ degrees }],
    rotationDegrees: index * 70 + random.pickItem([0, 15, 30]),
    misconceptionId: classifyAngle(degrees) === swappedType && 'acute-obtuse-swap',
    rayLength: 50,
  }));
  const responses = getTapResponses(
    angles,
    ({ parts }) => classifyAngle(parts[0].degrees) === targetType,
  );
  return createTapFigureQuestion({
    prompt: `Tap the **${targetType}** angle.`,
    figure: drawAngleDiagramPanels(angles),
    ...responses,
    clue: `Think of the square corner of a page. How does ${addArticle(targetType)} angle compare with it?`,
    steps: [
      `${capitalizeText(addArticle(targetType))} angle ${comparison}.`,
      `Only angle ${responses.answer} ${comparison}.`,
    ],
  });
}

export function createAngleCountQuestion(random) {
  const { targetType, measures } = random.pickInRotation(ANGLE_COUNT_SETS);
  const { comparison, swappedType } = ANGLE_TYPES[targetType];
  const shuffledMeasures = random.shuffleItems(measures);
  const listLetters = (type) =>
    getMatchingLetters(shuffledMeasures, (degrees) => classifyAngle(degrees) === type);
  const letters = listLetters(targetType);
  const angles = shuffledMeasures.map((degrees, index) => ({
    parts: [{ degrees }],
    rayLength: 62,
    caption: `Angle ${getLetter(index)}`,
  }));
  return createNumericQuestion({
    prompt: `How many of these angles are **${targetType}**?`,
    picture: drawAngleDiagramGallery(angles, { itemHeight: 76 }),
    answer: letters.length,
    distractors: [
      { response: listLetters(swappedType).length, misconceptionId: 'acute-obtuse-swap' },
    ],
    clue: 'Hold the square corner of a page against each angle. Is the angle narrower, wider, or the same?',
    steps: [
      `${capitalizeText(addArticle(targetType))} angle ${comparison}.`,
      `That is true of ${formatList(letters)}, which makes ${formatCount(letters.length, `${targetType} angle`)}.`,
    ],
  });
}

export function createShapeAngleQuestion(random) {
  return createCornerCountQuestion(random, {
    ...random.pickInRotation(CORNER_COUNT_CASES),
    noun: 'shape',
  });
}

export function createRayLengthQuestion(random) {
  const { shortName, longName, shortRayDegrees, longRayDegrees } =
    random.pickInRotation(RAY_LENGTH_CASES);
  const angles = {
    [shortName]: { parts: [{ degrees: shortRayDegrees }], rayLength: 46, rayAdjective: 'short' },
    [longName]: { parts: [{ degrees: longRayDegrees }], rayLength: 100, rayAdjective: 'long' },
  };
  const isSameAngle = shortRayDegrees === longRayDegrees;
  const equalChoice = 'Neither. They open the same.';
  const formatWiderChoice = (name) => `Angle ${name}. Its rays open wider.`;
  return createChoiceQuestion({
    prompt: 'Which angle is greater, and why?',
    picture: drawAngleDiagramGallery(
      ['A', 'B'].map((name) => ({ ...angles[name], caption: `Angle ${name}` })),
      { itemHeight: isSameAngle ? 108 : 70 },
    ),
    answer: isSameAngle ? equalChoice : formatWiderChoice(shortName),
    distractors: [
      {
        response: `Angle ${longName}. Its rays look longer.`,
        misconceptionId: 'angle-size-by-ray-length',
      },
    ],
    wrongChoices: [equalChoice, formatWiderChoice(shortName), formatWiderChoice(longName)],
    clue: 'Imagine sliding one angle on top of the other, vertex on vertex. Compare the openings.',
    steps: [
      'Rays go on forever, so the length that is drawn does not matter.',
      isSameAngle
        ? 'Both angles are square corners, so neither is greater. They open the same.'
        : `Angle ${longName} would fit inside angle ${shortName}. Angle ${shortName} is greater because its rays open wider.`,
    ],
  });
}

export function createTiltedAngleQuestion(random) {
  const { degrees, rotationDegrees } = random.pickInRotation(TILTED_ANGLES);
  const type = classifyAngle(degrees);
  const { comparison, swappedType } = ANGLE_TYPES[type];
  const formatChoice = (namedType, reasonType = namedType) =>
    `${capitalizeText(namedType)}. It ${ANGLE_TYPES[reasonType].comparison}.`;
  return createChoiceQuestion({
    prompt: 'This angle is tilted. What kind of angle is it, and why?',
    picture: drawAngleDiagram({ parts: [{ degrees }], rotationDegrees, rayLength: 90 }),
    answer: formatChoice(type),
    distractors: [
      swappedType
        ? { response: formatChoice(swappedType, type), misconceptionId: 'acute-obtuse-swap' }
        : {
            response: 'Acute. A tilted corner cannot be square.',
            misconceptionId: 'orientation-dependent-classification',
          },
    ],
    wrongChoices: ['right', 'obtuse', 'acute'].map((namedType) => formatChoice(namedType)),
    clue: 'Turn the picture until one ray lies flat. Then compare the opening with the corner of a page.',
    steps: [
      'Tilting an angle does not change how wide it opens.',
      `This angle ${comparison}, so it is ${addArticle(type)} angle.`,
    ],
  });
}
