import {
  createChoiceQuestion,
  createTapFigureQuestion,
  formatOrdinal,
} from '../../../authoring/index.js';
import { drawPatternSequence } from '../../../figures/patternSequence/index.js';
import { applySequenceIndexOffByOne } from '../../../misconceptions/rules/factorsPatterns.js';
import { createArithmeticSequence, drawAddRule, listTerms } from './sequences.js';

const SHAPES = ['circle', 'square', 'triangle', 'star', 'heart'];
const LISTED_TERM_COUNT = 4;

export function createMatchingSequenceQuestion(random) {
  const { start, step, getTerm } = drawAddRule(random);
  const formatSequence = (getValue) => listTerms(getValue, LISTED_TERM_COUNT).join(', ');
  return createChoiceQuestion({
    prompt: `Which pattern follows this rule?\n**Start at ${start} and add ${step}.**`,
    answer: formatSequence(getTerm),
    distractors: [
      {
        response: formatSequence((position) => getTerm(position + 1)),
        misconceptionId: 'sequence-index-off-by-one',
      },
      {
        response: formatSequence((position) => position * step),
        misconceptionId: 'sequence-proportional-scaling',
      },
    ],
    wrongChoices: [formatSequence(createArithmeticSequence(start, step - 1))],
    clue: `Check two things in each list: its first term, and whether every jump is ${step}.`,
    steps: [
      `The first term is the start, ${start}.`,
      `Next comes ${start} + ${step} = ${getTerm(2)}. Keep adding ${step}.`,
      `The pattern is ${formatSequence(getTerm)}.`,
    ],
  });
}

export function createRepeatingShapeQuestion(random) {
  const shapes = random.pickItems(SHAPES, random.pickInRotation([4, 3, 4]));
  const getShape = (position) => shapes[(position - 1) % shapes.length];
  const position = random.pickInRotation([14, 17, 23, 28, 34]);
  const remainder = position % shapes.length;
  const groupEnd = position - remainder;
  const answer = getShape(position);
  return createTapFigureQuestion({
    prompt: `The first ${shapes.length} shapes repeat over and over. Tap the card that shows the **${formatOrdinal(position)}** shape.`,
    figure: drawPatternSequence({
      terms: listTerms(getShape, 8),
      shapeOptions: random.shuffleItems(shapes),
    }),
    answer,
    distractors: [applySequenceIndexOffByOne(getShape, position)],
    clue: `Each group has ${shapes.length} shapes. Skip-count by ${shapes.length} as far as you can without passing ${position}.`,
    steps: [
      `Each group of ${shapes.length} ends with a ${shapes.at(-1)}.`,
      `${groupEnd / shapes.length} × ${shapes.length} = ${groupEnd}, so a group ends at the ${formatOrdinal(groupEnd)} shape.`,
      remainder > 0 && `Count on ${remainder} more: ${shapes.slice(0, remainder).join(', ')}.`,
      `The ${formatOrdinal(position)} shape is a ${answer}.`,
    ],
  });
}
