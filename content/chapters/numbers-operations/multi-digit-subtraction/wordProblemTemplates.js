import { createNumericQuestion, formatCount, formatText } from '../../../authoring/index.js';
import { drawSubtractionWork } from '../../../figures/columnArithmetic/index.js';
import { drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import { applyKeywordOperationInverted } from '../../../misconceptions/rules/wordProblems.js';
import {
  drawOperandsWithZeros,
  explainSubtraction,
  formatDifference,
  listZeroDistractors,
} from './subtractionWork.js';

const TRIP_SITUATIONS = [
  {
    names: ['Ship', 'Sailboat'],
    story:
      'A ship and a sailboat each cross an ocean. How many more miles does the ship travel than the sailboat?',
  },
  {
    names: ['Whale', 'Turtle'],
    story:
      'Scientists track a whale and a sea turtle for a year. How many more miles does the whale swim than the turtle?',
  },
  {
    names: ['May', 'June'],
    story:
      'A truck driver records her miles each month. How many more miles does she drive in May than in June?',
  },
  {
    names: ['Monday', 'Friday'],
    story:
      'A pilot makes two long flights. How many miles longer is Monday’s flight than Friday’s?',
  },
];

const REMAINING_SITUATIONS = [
  {
    unit: 'seats',
    digitCount: 5,
    formatStory: (whole, part) =>
      formatText`A stadium has ${whole} seats. Fans are sitting in ${part} of them. How many seats are empty?`,
  },
  {
    unit: 'cans',
    digitCount: 4,
    formatStory: (whole, part) =>
      formatText`A food bank has ${whole} cans of soup. It gives ${part} cans to families. How many cans are left?`,
  },
  {
    unit: 'penguins',
    digitCount: 4,
    formatStory: (whole, part) =>
      formatText`There are ${whole} penguins on an island. Then ${part} swim out to sea. How many penguins stay on the island?`,
  },
  {
    unit: 'words',
    digitCount: 5,
    formatStory: (whole, part) =>
      formatText`A mystery book has ${whole} words. You have read ${part} of them. How many words are left to read?`,
  },
  {
    unit: 'tulips',
    digitCount: 4,
    formatStory: (whole, part) =>
      formatText`A park has ${whole} tulips. Of these, ${part} are red, and the rest are yellow. How many tulips are yellow?`,
  },
];

function drawStoryOperands(random, digitCount) {
  return drawOperandsWithZeros(random, {
    digitCount,
    zeroPlaceValues: [random.pickItem([10, 100])],
  });
}

export function createTripComparisonQuestion(random) {
  const { names, story } = random.pickInRotation(TRIP_SITUATIONS);
  const operands = drawStoryOperands(random, 4);
  const [longer, shorter] = operands;
  const answer = longer - shorter;
  const createSegment = (value) => ({ value, label: formatCount(value, 'mile') });
  const gapSegment = { value: answer, label: '?', style: 'dashed' };
  return createNumericQuestion({
    prompt: story,
    picture: drawTapeDiagram({
      tapes: [
        { label: names[0], segments: [createSegment(longer)] },
        { label: names[1], segments: [createSegment(shorter), gapSegment] },
      ],
    }),
    answer,
    unit: 'miles',
    distractors: [
      ...listZeroDistractors(operands),
      applyKeywordOperationInverted(longer, '−', shorter),
    ],
    clue: formatText`The dashed part is the gap between ${shorter} and ${longer}. Which operation finds a gap?`,
    steps: [
      'Subtract the shorter distance from the longer one.',
      ...explainSubtraction(operands),
      formatText`${formatDifference(operands)} = ${answer} miles.`,
    ],
    explanationPicture: drawSubtractionWork(operands),
  });
}

export function createRemainingPartQuestion(random) {
  const { unit, digitCount, formatStory } = random.pickInRotation(REMAINING_SITUATIONS);
  const operands = drawStoryOperands(random, digitCount);
  const [whole, part] = operands;
  return createNumericQuestion({
    prompt: formatStory(whole, part),
    answer: whole - part,
    unit,
    distractors: listZeroDistractors(operands),
    clue: formatText`You know the whole and one part. Write ${whole} on top. Remember that its 0 has nothing to give.`,
    steps: [
      'Take the part you know away from the whole.',
      ...explainSubtraction(operands),
      formatText`${formatDifference(operands)} = ${whole - part} ${unit}.`,
    ],
    explanationPicture: drawSubtractionWork(operands),
  });
}
