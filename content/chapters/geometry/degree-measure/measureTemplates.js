import {
  addArticle,
  capitalizeText,
  createChoiceQuestion,
  createNumericQuestion,
} from '../../../authoring/index.js';
import { drawAngleDiagram } from '../../../figures/angleDiagram/index.js';
import { classifyAngle } from '../../../geometry/angles.js';
import { applyScaleIntervalAsOne } from '../../../misconceptions/rules/graphs.js';
import { ANGLE_TYPES, DEGREE_RANGES } from '../shared/angleTypes.js';
import { DEGREE_UNIT } from '../shared/degrees.js';

const ESTIMATES = [
  {
    degrees: 45,
    wrongEstimates: [10, 85, 135],
    observation: 'It opens about half as wide as a right angle.',
  },
  {
    degrees: 160,
    wrongEstimates: [20, 80, 110],
    observation: 'It opens almost as wide as a straight angle.',
  },
  {
    degrees: 75,
    wrongEstimates: [15, 35, 120],
    observation: 'It opens a little less than a right angle.',
  },
  {
    degrees: 120,
    wrongEstimates: [30, 70, 170],
    observation: 'It is past a right angle, but still far from straight.',
  },
];

export function createWedgeCountQuestion(random) {
  const wedgeCount = random.pickInRotation([4, 7, 12, 5, 8, 11, 14]);
  const wedgeDegrees = random.pickInRotation([10, 5]);
  const answer = wedgeCount * wedgeDegrees;
  return createNumericQuestion({
    prompt: `Each wedge is ${wedgeDegrees}°. How many degrees is the whole angle?`,
    picture: drawAngleDiagram({
      parts: [{ degrees: answer }],
      wedgeDegrees,
      rayLength: answer <= 60 ? 190 : 145,
    }),
    answer,
    unit: DEGREE_UNIT,
    distractors: [applyScaleIntervalAsOne(answer, wedgeDegrees)],
    clue: `Start at one ray. Count by ${wedgeDegrees}s, once for each wedge.`,
    steps: [
      `There are ${wedgeCount} wedges, and each is ${wedgeDegrees}°.`,
      `${wedgeCount} × ${wedgeDegrees} = ${answer}, so the angle measures ${answer}°.`,
    ],
  });
}

export function createMeasureTypeQuestion(random) {
  const degrees = random.pickInRotation([
    random.drawInteger(12, 60),
    random.drawInteger(91, 99),
    180,
    random.drawInteger(81, 89),
    random.drawInteger(140, 175),
  ]);
  const type = classifyAngle(degrees);
  const swappedType = ANGLE_TYPES[type]?.swappedType;
  return createChoiceQuestion({
    prompt: `An angle measures ${degrees}°. What kind of angle is it?`,
    answer: capitalizeText(type),
    distractors: [
      swappedType && {
        response: capitalizeText(swappedType),
        misconceptionId: 'acute-obtuse-swap',
      },
      type === 'straight' && { response: 'Right', misconceptionId: 'benchmark-angle-substituted' },
    ],
    wrongChoices: Object.keys(DEGREE_RANGES).map(capitalizeText),
    clue: `Compare ${degrees}° with a quarter turn and with a half turn.`,
    steps: [
      'The landmarks are 90° for a right angle and 180° for a straight angle.',
      `This angle is ${DEGREE_RANGES[type]}, so it is ${addArticle(type)} angle.`,
    ],
  });
}

export function createEstimateQuestion(random) {
  const { degrees, wrongEstimates, observation } = random.pickInRotation(ESTIMATES);
  return createChoiceQuestion({
    prompt: 'Which is the best estimate for this angle?',
    picture: drawAngleDiagram({ parts: [{ degrees }], rayLength: 105 }),
    answer: `About ${degrees}°`,
    wrongChoices: wrongEstimates.map((estimate) => `About ${estimate}°`),
    clue: 'Imagine a square corner on the flat ray. Is this angle narrower or wider? By a little or a lot?',
    steps: [
      'Compare the angle with 90° and 180°.',
      observation,
      `The best estimate is ${degrees}°.`,
    ],
  });
}
