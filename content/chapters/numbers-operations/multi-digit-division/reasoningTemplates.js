import {
  createChoiceQuestion,
  createTapFigureQuestion,
  formatDivision,
  formatDivisionEquation,
  formatProduct,
  formatProductEquation,
  formatText,
  getExpandedAddends,
  getLetter,
  pickChild,
} from '../../../authoring/index.js';
import { drawPartialQuotients } from '../../../figures/columnArithmetic/index.js';
import { applyTrailingZeroOmitted } from '../../../misconceptions/rules/multiplicationDivision.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { drawRemainderDivision } from '../shared/remainderDivision.js';
import { drawExactDivision } from './divisionWork.js';

export function createWrongStepQuestion(random) {
  const child = pickChild(random);
  const wrongIndex = random.pickInRotation([0, 1, 2]);
  const division = drawExactDivision(random, { digitCount: 4, zeroPlaceValue: 1 });
  const { dividend, divisor, quotient } = division;
  const parts = getExpandedAddends(quotient);
  const product = parts[wrongIndex] * divisor;
  const wrongPart = applyTrailingZeroOmitted(parts[wrongIndex]).response;
  const steps = parts
    .map((part) => ({ quotient: part }))
    .with(wrongIndex, { quotient: wrongPart, product });
  return createTapFigureQuestion({
    prompt: `${child.name} is finding ${formatDivision(division)}. Tap the step with a mistake.`,
    figure: drawPartialQuotients({ dividend, divisor, steps, tapTarget: 'step' }),
    answer: getLetter(wrongIndex),
    clue: `Work out the multiplication in each step. Does it match the number that ${child.name} subtracts?`,
    steps: [
      formatText`${child.name} subtracts ${product}, but ${formatProductEquation([divisor, wrongPart])}.`,
      `Step ${getLetter(wrongIndex)} should use ${formatProductEquation([divisor, parts[wrongIndex]])}.`,
    ],
  });
}

export function createMultiplicationCheckQuestion(random) {
  const child = pickChild(random);
  const divisor = random.pickInRotation([4, 6, 7, 9]);
  const division = drawRemainderDivision(random, {
    divisor,
    minQuotient: 112,
    maxQuotient: 489,
    minRemainder: 2,
  });
  const { dividend, quotient, remainder } = division;
  const productText = formatProduct([divisor, quotient]);
  const answer = `(${productText}) + ${remainder}`;
  return createChoiceQuestion({
    prompt: formatText`${child.name} finds that ${formatDivisionEquation(division)}. Which check should bring ${child.object} back to ${dividend}?`,
    answer,
    distractors: [
      applyIntermediateResultAsAnswer(productText),
      {
        response: `(${divisor} × ${remainder}) + ${quotient}`,
        misconceptionId: 'quotient-remainder-swap',
      },
    ],
    wrongChoices: [`(${productText}) − ${remainder}`],
    clue: `Think of ${divisor} equal groups and some leftovers. How do you put them all back together?`,
    steps: [
      `The ${divisor} equal groups hold ${formatProductEquation([divisor, quotient])}.`,
      formatText`Then put back the leftovers: ${answer} = ${dividend}.`,
    ],
  });
}
