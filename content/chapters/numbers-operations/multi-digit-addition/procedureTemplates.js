import {
  BLANK,
  createNumericQuestion,
  formatList,
  formatSum,
  formatText,
  sumBy,
} from '../../../authoring/index.js';
import { drawAdditionWork } from '../../../figures/columnArithmetic/index.js';
import {
  applyAdditionCarryOmitted,
  applyOperandsLeftAligned,
} from '../../../misconceptions/rules/additionSubtraction.js';
import { drawAddends, explainAddition, findColumn } from './additionWork.js';

const UNEQUAL_DIGIT_COUNTS = [
  [4, 3],
  [4, 5],
  [5, 3],
  [6, 5],
  [4, 3, 4],
  [5, 4, 3],
];

const hasSeveralCarries = (columns) => columns.length >= 2;

export function createEqualLengthQuestion(random) {
  const digitCount = random.pickInRotation([4, 5, 6]);
  const addends = drawAddends(random, [digitCount, digitCount], hasSeveralCarries);
  const answer = sumBy(addends);
  return createNumericQuestion({
    prompt: `Add.\n${formatSum(addends)} = ${BLANK}`,
    answer,
    distractors: [applyAdditionCarryOmitted(addends)],
    clue: `Stack the numbers and start with the ones: ${formatSum(findColumn(addends, 1).digits)}. Do you need to regroup?`,
    steps: [...explainAddition(addends), formatText`The sum is ${answer}.`],
    explanationPicture: drawAdditionWork(addends),
  });
}

export function createUnequalLengthQuestion(random) {
  const addends = drawAddends(
    random,
    random.pickInRotation(UNEQUAL_DIGIT_COUNTS),
    hasSeveralCarries,
  );
  const answer = sumBy(addends);
  return createNumericQuestion({
    prompt: `Find the sum.\n${formatSum(addends)} = ${BLANK}`,
    answer,
    distractors: [applyAdditionCarryOmitted(addends), applyOperandsLeftAligned(addends)],
    clue: `Stack the numbers so that the ones digits, ${formatList(findColumn(addends, 1).digits)}, are in the same column.`,
    steps: [
      'Line up the numbers on the right.',
      ...explainAddition(addends),
      formatText`The sum is ${answer}.`,
    ],
    explanationPicture: drawAdditionWork(addends),
  });
}
