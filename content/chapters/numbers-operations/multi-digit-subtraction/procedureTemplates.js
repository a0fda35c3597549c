import {
  BLANK,
  createNumericQuestion,
  formatPlaceCount,
  formatText,
  getDigit,
  getPlaceName,
} from '../../../authoring/index.js';
import { drawSubtractionWork } from '../../../figures/columnArithmetic/index.js';
import { applyKeywordOperationInverted } from '../../../misconceptions/rules/wordProblems.js';
import {
  drawOperandsWithZeros,
  drawRegroupingOperands,
  explainSubtraction,
  formatDifference,
  listRegroupingDistractors,
  listZeroDistractors,
} from './subtractionWork.js';

const DIGIT_COUNTS = [
  [4, 4],
  [5, 4],
  [6, 6],
  [4, 3],
  [5, 5],
];

const ZERO_SHAPES = [
  { digitCount: 4, zeroPlaceValues: [1, 10, 100] },
  { digitCount: 4, zeroPlaceValues: [10, 100] },
  { digitCount: 5, zeroPlaceValues: [1000] },
  { digitCount: 4, zeroPlaceValues: [100] },
  { digitCount: 5, zeroPlaceValues: [100, 1000] },
  { digitCount: 6, zeroPlaceValues: [1000, 10_000] },
];

function createDifferenceQuestion(operands, { distractors, clue }) {
  const answer = operands[0] - operands[1];
  return createNumericQuestion({
    prompt: `Subtract.\n${formatDifference(operands)} = ${BLANK}`,
    answer,
    distractors,
    clue,
    steps: [...explainSubtraction(operands), formatText`The difference is ${answer}.`],
    explanationPicture: drawSubtractionWork(operands),
  });
}

export function createRegroupingQuestion(random) {
  const operands = drawRegroupingOperands(random, random.pickInRotation(DIGIT_COUNTS));
  const [topOnes, bottomOnes] = operands.map((value) => formatPlaceCount(getDigit(value, 1), 1));
  return createDifferenceQuestion(operands, {
    distractors: listRegroupingDistractors(operands),
    clue: `Stack the numbers. Can you take ${bottomOnes} from ${topOnes}, or do you need to trade?`,
  });
}

export function createAcrossZerosQuestion(random) {
  const shape = random.pickInRotation(ZERO_SHAPES);
  const operands = drawOperandsWithZeros(random, shape);
  return createDifferenceQuestion(operands, {
    distractors: listZeroDistractors(operands),
    clue: `A 0 has nothing to give. Trade from the ${getPlaceName(shape.zeroPlaceValues.at(-1) * 10)}, one place at a time.`,
  });
}

export function createMissingAddendQuestion(random) {
  const zeroPlaceValues = random.pickInRotation([[10], [100], [10, 100]]);
  const operands = drawOperandsWithZeros(random, { digitCount: 4, zeroPlaceValues });
  const [sum, knownAddend] = operands;
  const answer = sum - knownAddend;
  return createNumericQuestion({
    prompt: formatText`What number is missing?\n${knownAddend} + ${BLANK} = ${sum}`,
    answer,
    distractors: [
      ...listZeroDistractors(operands),
      applyKeywordOperationInverted(sum, '−', knownAddend),
    ],
    clue: formatText`${sum} is the whole, and ${knownAddend} is one part. How can you find the other part?`,
    steps: [
      `Subtract the part you know from the whole: ${formatDifference(operands)}.`,
      ...explainSubtraction(operands),
      formatText`The missing number is ${answer}.`,
    ],
    explanationPicture: drawSubtractionWork(operands),
  });
}
