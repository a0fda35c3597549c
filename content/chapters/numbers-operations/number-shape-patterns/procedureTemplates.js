import {
  createNumericQuestion,
  formatOrdinal,
  repeatItem,
  sumBy,
} from '../../../authoring/index.js';
import { drawPatternSequence, drawTilePattern } from '../../../figures/patternSequence/index.js';
import {
  applySequenceIndexOffByOne,
  applySequenceProportionalScaling,
} from '../../../misconceptions/rules/factorsPatterns.js';
import {
  createArithmeticSequence,
  drawAddRule,
  listAdjacentTermDistractors,
  listTerms,
} from './sequences.js';

// Each design maps a step number to its column heights, and grows by a constant tile count.
const TILE_DESIGNS = [
  { name: 'train', getColumnHeights: (stepNumber) => [3, ...repeatItem(2, stepNumber)] },
  { name: 'cup', getColumnHeights: (stepNumber) => [stepNumber + 1, 1, 1, stepNumber + 1] },
  { name: 'tower', getColumnHeights: (stepNumber) => [stepNumber, stepNumber + 1, stepNumber] },
  {
    name: 'castle',
    getColumnHeights: (stepNumber) => [stepNumber + 1, stepNumber, stepNumber, stepNumber + 1],
  },
  { name: 'wall', getColumnHeights: (stepNumber) => [1, ...repeatItem(3, stepNumber), 1] },
];

function drawAddCase(random) {
  const { start, step, getTerm } = drawAddRule(random);
  return { start, step, getTerm, action: 'add', position: random.drawInteger(6, 9) };
}

function drawSubtractCase(random) {
  const start = random.drawInteger(70, 99);
  const step = random.drawInteger(3, 8);
  const getTerm = createArithmeticSequence(start, -step);
  return { start, step, getTerm, action: 'subtract', position: random.drawInteger(5, 7) };
}

function drawMultiplyCase(random) {
  const start = random.drawInteger(4, 7);
  const step = random.drawInteger(2, 3);
  const getTerm = (position) => start * step ** (position - 1);
  return { start, step, getTerm, action: 'multiply by', position: step === 2 ? 5 : 4 };
}

export function createLaterTermQuestion(random) {
  const drawCase = random.pickInRotation([
    drawAddCase,
    drawSubtractCase,
    drawAddCase,
    drawMultiplyCase,
  ]);
  const { start, step, getTerm, action, position } = drawCase(random);
  const ordinal = formatOrdinal(position);
  return createNumericQuestion({
    prompt: `A pattern’s first term is ${start}. The rule is “${action} ${step}.” What is the **${ordinal}** term?`,
    answer: getTerm(position),
    distractors: [
      ...listAdjacentTermDistractors(getTerm, position),
      action !== 'subtract' && applySequenceProportionalScaling(position, step),
    ],
    clue: `Write ${start} and label it 1st. Then ${action} ${step} to get the 2nd term, and keep going.`,
    steps: [
      `The 1st term is ${start}, so use the rule ${position - 1} times.`,
      `The terms are ${listTerms(getTerm, position).join(', ')}.`,
      `The ${ordinal} term is ${getTerm(position)}.`,
    ],
  });
}

export function createTileCountQuestion(random) {
  const { name, getColumnHeights } = random.pickInRotation(TILE_DESIGNS);
  const countTiles = (stepNumber) => sumBy(getColumnHeights(stepNumber));
  const start = countTiles(1);
  const growth = countTiles(2) - start;
  const position = random.pickInRotation([6, 7, 8, 9, 10]);
  const answer = countTiles(position);
  return createNumericQuestion({
    prompt: `This tile ${name} gets ${growth} more tiles at each step. How many tiles are in **Step ${position}**?`,
    picture: drawTilePattern({ steps: listTerms(getColumnHeights, 3) }),
    answer,
    unit: 'tiles',
    distractors: [
      applySequenceIndexOffByOne(countTiles, position),
      applySequenceProportionalScaling(position, growth),
    ],
    clue: `Count the tiles in Step 1. How many times does the ${name} grow between there and Step ${position}?`,
    steps: [
      `Step 1 has ${start} tiles. Step ${position} is ${position - 1} jumps later.`,
      `The jumps add ${position - 1} × ${growth} = ${answer - start} tiles.`,
      `${start} + ${answer - start} = ${answer} tiles.`,
    ],
  });
}

export function createTermPositionQuestion(random) {
  const { start, step, getTerm } = drawAddRule(random);
  const answer = random.pickInRotation([8, 9, 11]);
  const lastTerm = getTerm(answer);
  return createNumericQuestion({
    prompt: `Here is the start of a pattern. It keeps adding ${step} until it ends at ${lastTerm}. How many terms does the whole pattern have?`,
    picture: drawPatternSequence({ terms: listTerms(getTerm, 4), ruleLabel: `+ ${step}` }),
    answer,
    unit: 'terms',
    distractors: [{ response: answer - 1, misconceptionId: 'sequence-index-off-by-one' }],
    clue: `How many jumps does it take to get from ${start} to ${lastTerm}? Remember that the start is a term too.`,
    steps: [
      `The pattern grows by ${lastTerm} − ${start} = ${lastTerm - start}.`,
      `That takes ${lastTerm - start} ÷ ${step} = ${answer - 1} jumps, and each jump makes a new term.`,
      `Count the first term too: ${answer - 1} + 1 = ${answer} terms.`,
    ],
  });
}
