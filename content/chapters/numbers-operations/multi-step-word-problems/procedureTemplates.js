import { createNumericQuestion, formatProductEquation } from '../../../authoring/index.js';
import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import {
  applyIntermediateResultAsAnswer,
  applyKeywordOperationInverted,
} from '../../../misconceptions/rules/wordProblems.js';
import { drawRemainingTapes } from './storyDiagrams.js';

function createUnknownRestProblem(random, { groupCount, groupSize }) {
  const total = groupCount * groupSize;
  const usedCount = random.drawInteger(Math.ceil(total * 0.3), Math.floor(total * 0.45));
  return {
    prompt: 'Both tapes are the same length. What number does n stand for?',
    picture: drawRemainingTapes({ groupCount, groupSize, usedCount }),
    answer: total - usedCount,
    distractors: [
      applyIntermediateResultAsAnswer(total),
      applyKeywordOperationInverted(total, '−', usedCount),
    ],
    clue: `Use the ${groupCount} equal parts to find the length of the top tape.`,
    steps: [
      `The top tape is ${formatProductEquation([groupCount, groupSize])}, so the bottom tape is ${total} too.`,
      `Take away the part you know: n = ${total} − ${usedCount} = ${total - usedCount}.`,
    ],
  };
}

function createUnknownGroupProblem(random, { groupCount, groupSize }) {
  const groupTotal = groupCount * groupSize;
  const knownPart = groupSize + random.drawInteger(15, 60);
  const total = groupTotal + knownPart;
  const segments = [
    ...createEqualSegments(groupCount, { value: groupSize, label: 'n' }),
    { value: knownPart, label: knownPart, style: 'empty' },
  ];
  return {
    prompt: 'Every part marked n is the same size. What number does n stand for?',
    picture: drawTapeDiagram({ tapes: [{ segments, braces: [{ label: total }] }] }),
    answer: groupSize,
    distractors: [applyIntermediateResultAsAnswer(groupTotal)],
    clue: `Cover the ${knownPart}. How much of the ${total} is left for the equal parts?`,
    steps: [
      `Take away the part you know: ${total} − ${knownPart} = ${groupTotal}.`,
      `Split the rest into ${groupCount} equal parts: n = ${groupTotal} ÷ ${groupCount} = ${groupSize}.`,
    ],
  };
}

export function createDiagramUnknownQuestion(random) {
  const createProblem = random.pickInRotation([
    createUnknownRestProblem,
    createUnknownGroupProblem,
  ]);
  const groups = {
    groupCount: random.pickInRotation([3, 4, 5]),
    groupSize: random.drawInteger(23, 68),
  };
  return createNumericQuestion(createProblem(random, groups));
}
