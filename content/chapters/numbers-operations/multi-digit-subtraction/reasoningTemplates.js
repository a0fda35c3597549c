import {
  createChoiceQuestion,
  formatText,
  formatYesNo,
  mapResponse,
  pickChild,
} from '../../../authoring/index.js';
import {
  applyAdditionCarryOmitted,
  applyBorrowAcrossZero,
  applyBorrowFromZero,
  applyBorrowNoDecrement,
  applySmallerFromLarger,
} from '../../../misconceptions/rules/additionSubtraction.js';
import { createColumnDiagnosisQuestion } from '../shared/columnDiagnosis.js';
import {
  drawOperandsWithZeros,
  drawRegroupingOperands,
  explainSubtraction,
  formatDifference,
} from './subtractionWork.js';

export function createErrorDiagnosisQuestion(random) {
  const operands = drawRegroupingOperands(random, [4, 4]);
  const result = operands[0] - operands[1];
  return createColumnDiagnosisQuestion(random, {
    work: { operator: '−', operands, result },
    mistakes: [
      {
        description: 'always took the smaller digit from the larger one',
        distractor: applySmallerFromLarger(...operands),
      },
      {
        description: 'regrouped but did not take 1 from the next place',
        distractor: applyBorrowNoDecrement(...operands),
      },
    ],
    unusedDescription: 'added the two numbers instead of subtracting',
    clue: `Work out ${formatDifference(operands)} yourself. Look closely at each column that needs a trade.`,
    steps: [...explainSubtraction(operands), formatText`The difference is ${result}.`],
  });
}

export function createAdditionCheckQuestion(random) {
  const child = pickChild(random);
  const operands = drawOperandsWithZeros(random, { digitCount: 4, zeroPlaceValues: [10] });
  const [minuend, subtrahend] = operands;
  const applyRule = random.pickInRotation([applyBorrowFromZero, null, applyBorrowAcrossZero, null]);
  const distractor = applyRule?.(minuend, subtrahend);
  const result = distractor?.response ?? minuend - subtrahend;
  const sum = result + subtrahend;
  const formatChoice = (value) =>
    formatText`${formatYesNo(value === minuend)}, because ${result} + ${subtrahend} is ${value}.`;
  const answer = formatChoice(sum);
  const carryOmitted = applyAdditionCarryOmitted([result, subtrahend]);
  return createChoiceQuestion({
    prompt: formatText`${child.name} says, “${formatDifference(operands)} = ${result}.” Check by adding. Is ${child.subject} right?`,
    answer,
    distractors: [
      distractor && { ...distractor, response: formatChoice(minuend) },
      mapResponse(carryOmitted, formatChoice),
    ],
    wrongChoices: random.shuffleItems([sum - 10, sum + 10, sum + 100]).map(formatChoice),
    clue: formatText`Put back the ${subtrahend} that was taken away. What number should you get?`,
    steps: [
      formatText`The answer plus the number taken away should make the starting number, ${minuend}.`,
      formatText`${result} + ${subtrahend} = ${sum}.`,
      `Is ${child.name} right? ${answer}`,
    ],
  });
}
