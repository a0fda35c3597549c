import {
  BLANK,
  createChoiceQuestion,
  createDivision,
  createNumericQuestion,
  formatDivision,
  formatDivisionEquation,
  formatDivisionResult,
  formatProductEquation,
} from '../../../authoring/index.js';
import { drawDotArrays } from '../../../figures/dotArray.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import {
  drawFactDivision,
  explainDivision,
  formatOvershotResult,
  listDivisionDistractors,
} from './remainderWork.js';

export function createQuotientAndRemainderQuestion(random) {
  const division = drawFactDivision(random);
  return createChoiceQuestion({
    prompt: `What is ${formatDivision(division)}?`,
    answer: formatDivisionResult(division),
    distractors: listDivisionDistractors(division, 'both'),
    wrongChoices: [formatOvershotResult(division)],
    clue: `Skip-count by ${division.divisor}. How close can you get to ${division.dividend} without going over?`,
    steps: [...explainDivision(division), `${formatDivisionEquation(division)}.`],
  });
}

export function createRemainderOnlyQuestion(random) {
  const division = drawFactDivision(random);
  const { dividend, divisor, remainder } = division;
  return createNumericQuestion({
    prompt: `Divide ${dividend} by ${divisor}. What is the **remainder**?`,
    answer: remainder,
    distractors: listDivisionDistractors(division, 'remainder'),
    clue: `Take as many groups of ${divisor} out of ${dividend} as you can. What is left?`,
    steps: [
      ...explainDivision(division),
      `That is too few for another group of ${divisor}, so the remainder is ${remainder}.`,
    ],
  });
}

export function createMissingDividendQuestion(random) {
  const division = drawFactDivision(random);
  const { dividend, divisor, quotient, remainder } = division;
  const swappedDivision = createDivision({ divisor, quotient: remainder, remainder: quotient });
  return createNumericQuestion({
    prompt: `What number was divided?\n${BLANK} ÷ ${divisor} = ${formatDivisionResult(division)}`,
    answer: dividend,
    distractors: [
      applyIntermediateResultAsAnswer(divisor * quotient),
      { response: swappedDivision.dividend, misconceptionId: 'quotient-remainder-swap' },
    ],
    clue: `Picture ${quotient} groups of ${divisor}, with ${remainder} left over. Put them all back together.`,
    steps: [
      `The full groups hold ${formatProductEquation([quotient, divisor])}.`,
      `Add the remainder: ${divisor * quotient} + ${remainder} = ${dividend}.`,
    ],
    explanationPicture: drawDotArrays({
      arrays: [{ rowCount: quotient, columnCount: divisor, remainderCount: remainder }],
    }),
  });
}
