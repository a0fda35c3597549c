import {
  createChoiceQuestion,
  createNumericQuestion,
  createTapFigureQuestion,
} from '../../../authoring/index.js';
import { createEqualSegments, drawTapeDiagram } from '../../../figures/tapeDiagram/index.js';
import {
  createComparisonStory,
  formatComparisonSentence,
  pickCollectors,
} from '../shared/comparisonStories.js';
import { drawComparisonTapes } from '../shared/comparisonTapes.js';
import { drawTwoWayCase, listComparisonDistractors } from './comparisonCases.js';

const BRACE_LETTERS = { smaller: 'A', difference: 'B', larger: 'C', total: 'D' };

// `mistakenPart` is the brace that the misconception leads to.
const ASKED_PARTS = [
  {
    part: 'smaller',
    mistakenPart: 'larger',
    misconceptionId: 'comparison-roles-reversed',
    formatQuestion: ({ smallerName }) => `How many does ${smallerName} have?`,
    description: 'only the short tape',
  },
  {
    part: 'total',
    mistakenPart: 'larger',
    misconceptionId: 'intermediate-result-as-answer',
    formatQuestion: () => 'How many do they have together?',
    description: 'both tapes together',
  },
  {
    part: 'larger',
    mistakenPart: 'smaller',
    misconceptionId: 'comparison-roles-reversed',
    formatQuestion: ({ largerName }) => `How many does ${largerName} have?`,
    description: 'all of the long tape',
  },
  {
    part: 'difference',
    mistakenPart: 'larger',
    misconceptionId: 'intermediate-result-as-answer',
    formatQuestion: ({ largerName, smallerName }) =>
      `How many more does ${largerName} have than ${smallerName}?`,
    description: 'the part of the long tape that sticks out past the short one',
  },
];

function drawLetteredTapes(multiplier) {
  return drawTapeDiagram({
    tapes: [
      { segments: createEqualSegments(1), braces: [{ label: BRACE_LETTERS.smaller }] },
      {
        segments: createEqualSegments(multiplier),
        braces: [
          { label: BRACE_LETTERS.difference, startIndex: 1 },
          { label: BRACE_LETTERS.larger, side: 'below' },
        ],
      },
    ],
    totalLabel: BRACE_LETTERS.total,
    tapTarget: 'brace',
  });
}

export function createAskedPartQuestion(random) {
  const collectors = pickCollectors(random);
  const multiplier = random.drawInteger(3, 5);
  const { part, mistakenPart, misconceptionId, formatQuestion, description } =
    random.pickInRotation(ASKED_PARTS);
  return createTapFigureQuestion({
    prompt: `${formatComparisonSentence(collectors, multiplier)}\n**${formatQuestion(collectors)}**\nTap the letter that marks this amount.`,
    figure: drawLetteredTapes(multiplier),
    answer: BRACE_LETTERS[part],
    distractors: [{ response: BRACE_LETTERS[mistakenPart], misconceptionId }],
    clue: `First decide which tape is ${collectors.smallerName}’s and which is ${collectors.largerName}’s.`,
    steps: [
      `${collectors.smallerName} has the short tape. ${collectors.largerName} has the tape with ${multiplier} units.`,
      `The question asks about ${description}.`,
      `Brace ${BRACE_LETTERS[part]} marks that amount.`,
    ],
  });
}

export function createLetterEquationQuestion(random) {
  const collectors = pickCollectors(random);
  const {
    fact,
    unknownRole,
    operator,
    inverseOperator,
    inverseMisconceptionId,
    additiveOperator,
    reason,
  } = drawTwoWayCase(random);
  const { text, known, unknown } = createComparisonStory(collectors, fact, unknownRole);
  const formatEquation = (symbol) => `n = ${known.amount} ${symbol} ${fact.multiplier}`;
  return createChoiceQuestion({
    prompt: `${text} Which equation finds n, the number that ${unknown.name} has?`,
    answer: formatEquation(operator),
    distractors: [
      { response: formatEquation(inverseOperator), misconceptionId: inverseMisconceptionId },
      {
        response: formatEquation(additiveOperator),
        misconceptionId: 'additive-comparison-substituted',
      },
    ],
    wrongChoices: ['+', '−'].map(formatEquation),
    clue: `Does ${unknown.name} have more or fewer than ${known.amount}? Sketch the two tapes.`,
    steps: [
      `${collectors.smallerName} has one unit, and ${collectors.largerName} has ${fact.multiplier} units.`,
      reason,
      `The equation is ${formatEquation(operator)}.`,
    ],
  });
}

export function createDiagramLetterQuestion(random) {
  const { smallerName, largerName, items } = pickCollectors(random);
  const { fact, unknownRole, operator, reason } = drawTwoWayCase(random);
  const { multiplier } = fact;
  const labels = { ...fact, [unknownRole]: 'n' };
  const knownAmount = unknownRole === 'larger' ? fact.smaller : fact.larger;
  const answer = fact[unknownRole];
  return createNumericQuestion({
    prompt: `The tapes compare two friends’ ${items}. All the units are the same size. What number does n stand for?`,
    picture: drawComparisonTapes({
      smallerName,
      largerName,
      multiplier,
      smallerLabel: labels.smaller,
      largerLabel: labels.larger,
    }),
    answer,
    distractors: listComparisonDistractors(fact, unknownRole),
    clue: `Count the units in ${largerName}’s tape. Is ${knownAmount} one unit, or all of them?`,
    steps: [
      `${largerName}’s tape has ${multiplier} units.`,
      reason,
      `${knownAmount} ${operator} ${multiplier} = ${answer}, so n is ${answer}.`,
    ],
  });
}
