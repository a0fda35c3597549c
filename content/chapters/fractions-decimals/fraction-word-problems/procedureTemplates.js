import {
  createFractionQuestion,
  subtractMixedNumbers,
  sumMixedNumbers,
} from '../../../authoring/index.js';
import { applyMixedSmallerFromLarger } from '../../../misconceptions/rules/fractions.js';
import { explainMixedDifference } from '../shared/mixedArithmetic.js';
import { drawPartWholeTape } from './diagrams.js';
import { drawTotalAndPart } from './operands.js';

export function createDiagramPartQuestion(random) {
  const denominator = random.pickInRotation([3, 4, 5, 8, 10]);
  const [total, known] = drawTotalAndPart(random, denominator);
  const unknown = subtractMixedNumbers(total, known);
  return createFractionQuestion({
    prompt: 'What number belongs in the part with the question mark?',
    picture: drawPartWholeTape({ parts: random.shuffleItems([known, unknown]), total, unknown }),
    answer: unknown,
    distractors: [
      { response: sumMixedNumbers([total, known]), misconceptionId: 'keyword-operation-inverted' },
      applyMixedSmallerFromLarger(total, known),
    ],
    clue: `The two parts together make ${total}. Is the missing number a part or the total?`,
    steps: [
      `A part is missing, so find ${total} − ${known}.`,
      ...explainMixedDifference(total, known),
      `The missing part is ${unknown}.`,
    ],
  });
}
