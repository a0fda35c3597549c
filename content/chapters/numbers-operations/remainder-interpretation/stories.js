import {
  areItemsDistinct,
  formatDivision,
  formatDivisionEquation,
} from '../../../authoring/index.js';
import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import {
  applyQuotientRemainderSwap,
  applyRemainderRoundingReversed,
} from '../../../misconceptions/rules/multiplicationDivision.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { drawRemainderDivision } from '../shared/remainderDivision.js';
import { SITUATIONS } from './situations.js';

/**
 * Draws a situation and a division for it. The quotient, the quotient plus 1, the remainder and the
 * shortfall all differ, so each way to use the remainder has its own answer.
 * @param {{ minQuotient?: number, maxQuotient?: number, minRemainder?: number }} [limits]
 */
export function drawStory(random, limits) {
  const situation = random.pickInRotation(SITUATIONS);
  const division = random.drawUntil(
    () =>
      drawRemainderDivision(random, {
        divisor: random.pickItem(situation.groupSizes),
        minRemainder: 2,
        ...limits,
      }),
    ({ divisor, quotient, remainder }) =>
      areItemsDistinct([quotient, quotient + 1, remainder, divisor - remainder]),
  );
  return {
    ...situation,
    ...division,
    text: situation.formatStory(division.dividend, division.divisor),
  };
}

export function explainStoryDivision(story) {
  const { quotient, remainder, groups, items } = story;
  return `${formatDivisionEquation(story)}. That is ${quotient} full ${groups} and ${remainder} more ${items}.`;
}

export function drawStoryTape({ dividend, divisor, quotient, remainder, items }) {
  const segments = [
    ...createEqualSegments(quotient, { value: divisor, label: divisor }),
    { value: remainder, style: 'striped' },
  ];
  const braces = [
    { label: `${dividend} ${items}` },
    { label: remainder, side: 'below', startIndex: quotient },
  ];
  return drawTapeDiagram({ tapes: [{ segments, braces }] });
}

// Each `interpret…` function returns `{ question, answer, unit, distractors, clue, steps }`.

function listGroupCountDistractors({ dividend, divisor }, answer) {
  return [
    applyRemainderRoundingReversed(dividend, divisor, answer),
    applyQuotientRemainderSwap(dividend, divisor, 'quotient'),
  ];
}

export function interpretByRoundingUp(story) {
  const { quotient, remainder, group, groups, items, questions } = story;
  return {
    question: questions.roundUp,
    answer: quotient + 1,
    unit: groups,
    distractors: listGroupCountDistractors(story, quotient + 1),
    clue: `Think about ${formatDivision(story)}. Where will the leftover ${items} go?`,
    steps: [
      explainStoryDivision(story),
      `Those ${remainder} ${items} need a ${group} too, even though it will not be full.`,
      `It takes ${quotient} + 1 = ${quotient + 1} ${groups}.`,
    ],
  };
}

export function interpretByRoundingDown(story) {
  const { quotient, remainder, group, groups, items, questions } = story;
  return {
    question: questions.roundDown,
    answer: quotient,
    unit: groups,
    distractors: listGroupCountDistractors(story, quotient),
    clue: `Think about ${formatDivision(story)}. Are there enough leftover ${items} to fill a ${group}?`,
    steps: [
      explainStoryDivision(story),
      `Those ${remainder} ${items} cannot fill a ${group}, so drop the remainder.`,
      `There are ${quotient} full ${groups}.`,
    ],
  };
}

export function interpretAsRemainder(story) {
  const { dividend, divisor, remainder, groups, items, questions } = story;
  return {
    question: questions.remainder,
    answer: remainder,
    unit: items,
    distractors: [
      applyQuotientRemainderSwap(dividend, divisor, 'remainder'),
      applyIntermediateResultAsAnswer(dividend - remainder),
    ],
    clue: `Think about ${formatDivision(story)}. Does the question ask you to count ${groups} or ${items}?`,
    steps: [
      explainStoryDivision(story),
      `The question asks about the leftover ${items}, not the full ${groups}.`,
      `The answer is the remainder, ${remainder} ${items}.`,
    ],
  };
}

export function interpretAsShortfall(story) {
  const { divisor, remainder, group, items, questions } = story;
  return {
    question: questions.shortfall,
    answer: divisor - remainder,
    unit: 'more',
    distractors: [applyIntermediateResultAsAnswer(remainder)],
    clue: `First find how many ${items} are left over. Then compare that with a full ${group} of ${divisor}.`,
    steps: [
      explainStoryDivision(story),
      `A full ${group} has ${divisor} ${items}, and the last one has only ${remainder}.`,
      `There is room for ${divisor} − ${remainder} = ${divisor - remainder} more.`,
    ],
  };
}
