import { createChoiceQuestion, formatText, pickChild } from '../../../authoring/index.js';
import {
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
  const operands = drawRegroupingOperands(random, 4);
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
  const confirmation = formatText`Yes, because ${result} + ${subtrahend} is ${minuend}.`;
  const rejection = formatText`No, because ${result} + ${subtrahend} is not ${minuend}.`;
  const answer = distractor ? rejection : confirmation;
  return createChoiceQuestion({
    prompt: formatText`${child.name} says, “${formatDifference(operands)} = ${result}.” Check by adding. Is ${child.subject} right?`,
    answer,
    distractors: [distractor && { ...distractor, response: confirmation }],
    wrongChoices: [
      rejection,
      formatText`No, because ${minuend} + ${subtrahend} is not ${result}.`,
      formatText`Yes, because ${result} + ${minuend} is ${result + minuend}.`,
    ],
    clue: formatText`Put back the ${subtrahend} that was taken away. What number should you get?`,
    steps: [
      formatText`The answer plus the number taken away should make the starting number, ${minuend}.`,
      formatText`${result} + ${subtrahend} = ${result + subtrahend}.`,
      `Is ${child.name} right? ${answer}`,
    ],
  });
}
