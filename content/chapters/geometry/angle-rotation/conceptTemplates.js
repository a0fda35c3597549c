import {
  createChoiceQuestion,
  createFractionQuestion,
  createTapFigureQuestion,
  formatCount,
  formatFraction,
  getTapResponses,
} from '../../../authoring/index.js';
import {
  describeDirection,
  drawPointerDial,
  drawTurnCircle,
  drawTurnCircleGallery,
} from '../../../figures/angleDiagram/index.js';
import {
  FULL_TURN_DEGREES,
  normalizeDegrees,
  RIGHT_ANGLE_DEGREES,
} from '../../../geometry/angles.js';
import { applyPartToPartFraction } from '../../../misconceptions/rules/fractions.js';

const CIRCLE_FRACTIONS = [
  { numerator: 3, denominator: 8 },
  { numerator: 1, denominator: 3 },
  { numerator: 5, denominator: 12 },
  { numerator: 2, denominator: 5 },
  { numerator: 7, denominator: 10 },
  { numerator: 1, denominator: 4 },
];

const DIAL_DIRECTIONS = [90, 0, 270, 180];
const CLOCKWISE = { name: 'clockwise', sign: -1, hint: 'Clockwise is the way clock hands move.' };
const COUNTERCLOCKWISE = {
  name: 'counterclockwise',
  sign: 1,
  hint: 'Counterclockwise is opposite to the way clock hands move.',
};

// `confusedDegrees` is the benchmark turn that a child makes in place of `turnDegrees`.
const POINTER_TURNS = [
  { pointerDegrees: 180, turnDegrees: 90, confusedDegrees: 180, direction: CLOCKWISE },
  { pointerDegrees: 0, turnDegrees: 180, confusedDegrees: 90, direction: CLOCKWISE },
  { pointerDegrees: 270, turnDegrees: 90, confusedDegrees: 180, direction: COUNTERCLOCKWISE },
  { pointerDegrees: 270, turnDegrees: 360, confusedDegrees: 180, direction: CLOCKWISE },
];

const TURN_COMPARISONS = [
  { noun: 'clock', part: 'hand', sectorCount: 4, smallCount: 1, largeCount: 1 },
  { noun: 'wheel', part: 'spoke', sectorCount: 8, smallCount: 3, largeCount: 2 },
  { noun: 'spinner', part: 'pointer', sectorCount: 3, smallCount: 1, largeCount: 1 },
  { noun: 'fan', part: 'blade', sectorCount: 6, smallCount: 2, largeCount: 1 },
];

export function createCircleFractionQuestion(random) {
  const fraction = random.pickInRotation(CIRCLE_FRACTIONS);
  const { numerator, denominator } = fraction;
  const answer = formatFraction(numerator, denominator);
  return createFractionQuestion({
    prompt: 'The circle is cut into equal parts. What fraction of a full turn is the shaded angle?',
    picture: drawTurnCircle({ sectorCount: denominator, shadedCount: numerator }),
    answer,
    distractors: [applyPartToPartFraction(fraction)],
    clue: 'A full turn goes through every part, shaded or not. Count all the parts first.',
    steps: [
      `A full turn goes through ${denominator} equal parts.`,
      `The angle turns through ${numerator} of them.`,
      `It is ${answer} of a full turn.`,
    ],
  });
}

export function createPointerTurnQuestion(random) {
  const { pointerDegrees, turnDegrees, confusedDegrees, direction } =
    random.pickInRotation(POINTER_TURNS);
  const getEndDegrees = (degrees) => normalizeDegrees(pointerDegrees + direction.sign * degrees);
  const candidates = DIAL_DIRECTIONS.map((degrees) => ({
    degrees,
    misconceptionId: degrees === getEndDegrees(confusedDegrees) && 'benchmark-angle-substituted',
  }));
  const responses = getTapResponses(
    candidates,
    ({ degrees }) => degrees === getEndDegrees(turnDegrees),
  );
  return createTapFigureQuestion({
    prompt: `The arrow turns ${turnDegrees}° ${direction.name}. Tap the letter it points to after the turn.`,
    figure: drawPointerDial({ pointerDegrees, candidateDegrees: DIAL_DIRECTIONS }),
    ...responses,
    clue: `${direction.hint} How many quarter turns are in ${turnDegrees}°?`,
    steps: [
      'From one letter to the next is a quarter turn, or 90°.',
      `To turn ${turnDegrees}°, move ${formatCount(turnDegrees / RIGHT_ANGLE_DEGREES, 'letter')} ${direction.name}.`,
      `The arrow ends up pointing ${describeDirection(getEndDegrees(turnDegrees))}, at mark ${responses.answer}.`,
    ],
  });
}

export function createDegreePartsQuestion(random) {
  const partCount = random.pickInRotation([20, 70, 130]) + 2 * random.drawInteger(1, 9);
  return createChoiceQuestion({
    prompt: `A circle is cut into 360 equal parts. An angle at its center turns through ${partCount} of them. What is the measure of the angle?`,
    answer: `${partCount}°`,
    distractors: [
      { response: `${partCount / 2}°`, misconceptionId: 'benchmark-angle-substituted' },
    ],
    wrongChoices: [`${FULL_TURN_DEGREES - partCount}°`, `${FULL_TURN_DEGREES}°`],
    clue: 'How many degrees are in a full turn? So how big is just one of these parts?',
    steps: [
      'Each part is 1/360 of a full turn. That is exactly 1°.',
      `The angle turns through ${partCount} parts, so it measures ${partCount}°.`,
    ],
  });
}

export function createCircleSizeQuestion(random) {
  const { noun, part, sectorCount, smallCount, largeCount } =
    random.pickInRotation(TURN_COMPARISONS);
  const equalChoice = 'Neither. Both make the same turn.';
  const smallChoice = 'The small one. It makes more of a turn.';
  const isSameTurn = smallCount === largeCount;
  const createCircle = (shadedCount, size) => ({
    sectorCount,
    shadedCount,
    rotationDegrees: 90 - (FULL_TURN_DEGREES * shadedCount) / sectorCount,
    caption: `${size} ${noun}`,
  });
  return createChoiceQuestion({
    prompt: `The shading shows how far a ${part} turns on each ${noun}. Which ${part} turns more degrees, and why?`,
    picture: drawTurnCircleGallery([
      { ...createCircle(smallCount, 'Small'), radius: 26 },
      createCircle(largeCount, 'Large'),
    ]),
    answer: isSameTurn ? equalChoice : smallChoice,
    distractors: [
      {
        response: 'The large one. Its circle is bigger.',
        misconceptionId: 'angle-size-by-ray-length',
      },
    ],
    wrongChoices: [equalChoice, smallChoice, 'The large one. It makes more of a turn.'],
    clue: `What fraction of its own circle does each ${part} turn through?`,
    steps: [
      `The small ${part} makes ${formatFraction(smallCount, sectorCount)} of a turn. The large ${part} makes ${formatFraction(largeCount, sectorCount)} of a turn.`,
      'A full turn is 360° on a circle of any size.',
      isSameTurn
        ? 'Both turn the same number of degrees.'
        : `The small ${part} turns more degrees.`,
    ],
  });
}
