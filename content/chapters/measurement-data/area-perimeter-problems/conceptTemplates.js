import { createChoiceQuestion } from '../../../authoring/index.js';
import { pickRectangle, SIDE_UNITS } from '../shared/rectangles.js';
import { drawMissingWidth } from './missingSide.js';

export function createSideEquationQuestion(random) {
  const measure = random.pickInRotation(['area', 'perimeter']);
  const rectangle = pickRectangle(random, { minSide: 4, maxSide: 9 });
  const unit = random.pickInRotation(SIDE_UNITS);
  const { length } = rectangle;
  const total = rectangle[measure];
  const areaEquation = `${length} × w = ${total}`;
  const perimeterEquation = `${length} + w + ${length} + w = ${total}`;
  const { answer, swappedEquation, sumMisconceptionId, meaning } = {
    area: {
      answer: areaEquation,
      swappedEquation: perimeterEquation,
      sumMisconceptionId: 'missing-factor-by-subtraction',
      meaning: 'the length times the width',
    },
    perimeter: {
      answer: perimeterEquation,
      swappedEquation: areaEquation,
      sumMisconceptionId: 'perimeter-two-sides',
      meaning: 'the sum of all four sides',
    },
  }[measure];
  return createChoiceQuestion({
    prompt: 'Which equation can you use to find the width, w, of this rectangle?',
    picture: drawMissingWidth(rectangle, measure, unit),
    answer,
    distractors: [
      { response: swappedEquation, misconceptionId: 'area-perimeter-swap' },
      { response: `${total} − ${length} = w`, misconceptionId: sumMisconceptionId },
    ],
    wrongChoices: [`${length} × w × ${length} × w = ${total}`],
    clue: `If you knew the width, how would you find the ${measure}?`,
    steps: [
      `The ${measure} of a rectangle is ${meaning}.`,
      `The length is ${length}, the width is w, and the ${measure} is ${total}. So ${answer}.`,
    ],
  });
}
