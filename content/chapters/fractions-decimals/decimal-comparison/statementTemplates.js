import {
  createChoiceQuestion,
  formatDecimal,
  formatFraction,
  formatHundredths,
} from '../../../authoring/index.js';
import { drawDecimalGrid } from '../../../figures/decimalGrid.js';
import {
  drawAscendingDecimals,
  drawUnequalLengthPair,
  explainTenthsComparison,
  misreadTenthsAsHundredths,
  padDecimal,
  solveByOrdering,
} from './comparisons.js';

function createGrid(decimal) {
  const partCount = decimal === padDecimal(decimal) ? 100 : 10;
  return { partCount, shadedCount: Math.round(Number(decimal) * partCount) };
}

export function createGridStatementQuestion(random) {
  const decimals = drawUnequalLengthPair(random);
  const [, greater] = decimals;
  const [left, right] = random.shuffleItems(decimals);
  const formatStatement = ([least]) => `${left} ${least === left ? '<' : '>'} ${right}`;
  const solution = solveByOrdering(decimals, formatStatement);
  const [misreadLeft, misreadRight] = [left, right].map(misreadTenthsAsHundredths).map(Number);
  return createChoiceQuestion({
    prompt: 'Each big square is one whole. Which comparison matches the shaded amounts?',
    picture: drawDecimalGrid({ grids: [left, right].map(createGrid) }),
    ...solution,
    wrongChoices: [
      `${left} = ${right}`,
      // The symbol is reversed so that no wrong choice is a true statement.
      `${misreadLeft} ${misreadLeft < misreadRight ? '>' : '<'} ${misreadRight}`,
    ],
    clue: 'Name each shaded amount as a decimal. Then see which one covers more of its square.',
    steps: [
      `A column is one tenth and a small square is one hundredth, so the grids show ${left} and ${right}.`,
      `The grid for ${greater} has more full columns, so ${greater} is greater.`,
      `The open side of the symbol faces the greater number: ${solution.answer}.`,
    ],
  });
}

/** Draws a pair and both statements about it. Only `misconceptionId` leads to the false one. */
function drawInequality(random, { placeCounts, misconceptionId }, whole) {
  const [lesser, greater] = drawAscendingDecimals(random, placeCounts, whole);
  const statements = random.pickItem([
    { trueStatement: `${lesser} < ${greater}`, falseStatement: `${lesser} > ${greater}` },
    { trueStatement: `${greater} > ${lesser}`, falseStatement: `${greater} < ${lesser}` },
  ]);
  return { ...statements, misconceptionId, reason: explainTenthsComparison(lesser, greater) };
}

function drawEquality(random, whole) {
  const [decimal] = drawAscendingDecimals(random, [1], whole);
  const padded = padDecimal(decimal);
  return {
    trueStatement: `${padded} = ${decimal}`,
    falseStatement: `${misreadTenthsAsHundredths(decimal)} = ${decimal}`,
    misconceptionId: 'decimal-placeholder-omitted',
    reason: `${padded} and ${decimal} have the same ones and the same tenths. The 0 at the end adds no hundredths.`,
  };
}

const INEQUALITY_TYPES = [
  { placeCounts: [2, 1], misconceptionId: 'decimal-longer-is-larger' },
  { placeCounts: [1, 2], misconceptionId: 'decimal-shorter-is-larger' },
  { placeCounts: [2, 2], misconceptionId: 'comparison-symbol-reversed' },
];

export function createTrueStatementQuestion(random) {
  const [equalityWhole, ...wholes] = random.pickItems([0, 1, 2, 3, 5, 7], 4);
  const comparisons = [
    ...INEQUALITY_TYPES.map((type, index) => drawInequality(random, type, wholes[index])),
    drawEquality(random, equalityWhole),
  ];
  const target = random.pickInRotation(comparisons);
  return createChoiceQuestion({
    prompt: 'Which comparison is true?',
    answer: target.trueStatement,
    distractors: comparisons
      .filter((comparison) => comparison !== target)
      .map(({ falseStatement, misconceptionId }) => ({
        response: falseStatement,
        misconceptionId,
      })),
    clue: 'Check the tenths digits in each pair. The open side of < or > must face the greater number.',
    steps: [target.reason, `So ${target.trueStatement} is the true comparison.`],
  });
}

export function createFractionComparisonQuestion(random) {
  const tenthCount = random.pickInRotation([4, 7, 6]);
  const hundredths = tenthCount * 10;
  const fraction = formatFraction(tenthCount, 10);
  const answer = formatDecimal(hundredths + random.drawInteger(1, 19));
  return createChoiceQuestion({
    prompt: `Which decimal is **greater than** ${fraction}?`,
    answer,
    distractors: [
      {
        response: formatDecimal(hundredths - random.drawInteger(1, 9)),
        misconceptionId: 'decimal-longer-is-larger',
      },
      { response: formatDecimal(tenthCount + 2), misconceptionId: 'decimal-placeholder-omitted' },
    ],
    wrongChoices: [formatHundredths(hundredths)],
    clue: `Write ${fraction} as a decimal first. Then compare it with each choice, place by place.`,
    steps: [
      `${fraction} = ${formatDecimal(hundredths)} = ${formatHundredths(hundredths)}.`,
      `Only ${answer} is more than ${hundredths} hundredths, so ${answer} > ${fraction}.`,
    ],
  });
}
