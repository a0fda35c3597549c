import {
  createChoiceQuestion,
  createClaimQuestion,
  formatText,
  pickChild,
  sortBy,
} from '../../../authoring/index.js';
import { applyRoundingTruncation } from '../../../misconceptions/rules/placeValue.js';
import { applyIntermediateResultAsAnswer } from '../../../misconceptions/rules/wordProblems.js';
import { formatCategoryAmount, formatComparison } from '../shared/categoryData.js';
import { drawEntryTable, drawTableData, drawTableValues } from './tables.js';

export function createHeadlineQuestion(random) {
  const child = pickChild(random);
  const estimate = random.pickInRotation([7000, 9000, 8000, 11000]);
  const [firstEstimate, secondEstimate, unneededEstimate] = random.drawUntil(
    () => random.pickItems([2000, 3000, 4000, 5000, 6000], 3),
    ([firstAddend, secondAddend]) => firstAddend + secondAddend === estimate,
  );
  // Opposite offsets keep the exact sum nearest to the sum of the estimates.
  const data = drawTableData(random, [
    firstEstimate - random.drawInteger(20, 240),
    secondEstimate + random.drawInteger(20, 240),
    unneededEstimate + random.drawInteger(20, 240),
  ]);
  const [first, second] = data.entries;
  const truncation = applyRoundingTruncation(first.value, 1000);
  const truncatedSum = truncation.response + secondEstimate;
  const claim = random.pickInRotation([truncatedSum, estimate]);
  return createClaimQuestion({
    child,
    claim,
    prompt: `${child.name} rounds to the nearest thousand and writes a headline: “About ${formatCategoryAmount(data, claim, [first, second])}!”`,
    picture: drawEntryTable(data),
    formatStatement: (total) => formatText`It was about ${total} ${data.unit}.`,
    answer: estimate,
    distractors: [
      { ...truncation, response: truncatedSum },
      applyIntermediateResultAsAnswer(Math.max(firstEstimate, secondEstimate)),
    ],
    wrongChoices: [estimate + unneededEstimate],
    clue: `You need only the ${first.label} and ${second.label} rows. Which thousand is each one closest to?`,
    steps: [
      formatText`${first.value} rounds to ${firstEstimate}, and ${second.value} rounds to ${secondEstimate}.`,
      formatText`${firstEstimate} + ${secondEstimate} = ${estimate}.`,
    ],
  });
}

export function createMissingDataQuestion(random) {
  const values = sortBy(drawTableValues(random, 3), (value) => -value);
  const data = drawTableData(random, values);
  const [greatest, middle, least] = data.entries;
  const { answer, reason } = random.pickInRotation([
    {
      answer: data.unanswerableQuestion,
      reason: `It tells nothing else about those ${data.unit}.`,
    },
    {
      answer: `${formatComparison(data, 'How many more', [middle], [{ label: data.unlistedLabel }])}?`,
      reason: `It has no ${data.unlistedLabel} row.`,
    },
  ]);
  return createChoiceQuestion({
    prompt: 'Which question **cannot** be answered with this table?',
    picture: drawEntryTable(data),
    answer,
    wrongChoices: [
      `${formatComparison(data, 'How many more', [greatest], [least])}?`,
      `${formatComparison(data, 'How many fewer', [middle], [greatest])}?`,
      `${formatCategoryAmount(data, 'How many', [middle, least])}?`,
    ],
    clue: 'For each question, try to point to the numbers that you would need.',
    steps: [
      `The table tells how many ${data.unit} ${data.verb} ${data.preposition} each of three ${data.labelHeader.toLowerCase()}s. You can add or compare those numbers.`,
      `${reason} So it cannot answer “${answer}”`,
    ],
  });
}
