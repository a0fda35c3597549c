import {
  createClaimQuestion,
  createNumericQuestion,
  formatAmount,
  formatText,
  pickChild,
} from '../../../authoring/index.js';
import { drawConversionTable, drawDifferenceTapes } from './conversionFigures.js';
import { appendGivenFact, formatFactorClue } from './conversions.js';
import {
  createMeasure,
  explainConversion,
  formatMeasure,
  listConversionDistractors,
  listTwoStepDistractors,
  listWrongTotals,
  pickMeasure,
} from './measures.js';

// Question forms that apply to every unit system. Each chapter supplies its own situations, which
// hold the parameters of `pickMeasure` and the wording.

/** Returns the fields of a typed question that asks for `measure` in its small unit. */
export function getConversionFields(measure) {
  return {
    answer: measure.total,
    unit: measure.conversion.smallUnit.plural,
    distractors: listConversionDistractors(measure),
    steps: explainConversion(measure),
  };
}

function formatConversionClue({ conversion, largeCount, smallCount }) {
  const { largeUnit, smallUnit } = conversion;
  const largeAmount = formatAmount(largeCount, largeUnit);
  if (smallCount === 0) return `${formatFactorClue(conversion)} Now think about ${largeAmount}.`;
  return `Change the ${largeAmount} to ${smallUnit.plural} first. What is still left to add?`;
}

/** @param {(amount: string) => string} formatStory Gives the sentence that states `measure`. */
export function getConversionStoryFields(measure, formatStory) {
  const { conversion } = measure;
  const prompt = `${formatStory(formatMeasure(measure))} How many **${conversion.smallUnit.plural}** is that${measure.smallCount > 0 ? ' in all' : ''}?`;
  return {
    ...getConversionFields(measure),
    prompt: appendGivenFact(prompt, conversion),
    clue: formatConversionClue(measure),
  };
}

/** Asks for one conversion. Each situation has a `formatStory(amount)`. */
export function createConversionStoryQuestion(random, situations) {
  const situation = random.pickInRotation(situations);
  return createNumericQuestion(
    getConversionStoryFields(pickMeasure(random, situation), situation.formatStory),
  );
}

/** Asks for the last row of a table that skips rows. */
export function createSkippedRowsQuestion(random, conversions) {
  const conversion = random.pickInRotation(conversions);
  const measure = createMeasure(conversion, random.pickInRotation([6, 7, 8, 9, 12]));
  const firstCount = random.drawInteger(2, 3);
  const knownCounts = [firstCount, firstCount + 1];
  const fields = getConversionFields(measure);
  return createNumericQuestion({
    prompt: `How many ${conversion.smallUnit.plural} belong in the last row of the table?`,
    picture: drawConversionTable({
      conversion,
      largeCounts: [...knownCounts, measure.largeCount],
      knownRowCount: knownCounts.length,
    }),
    ...fields,
    // A response that the table already shows may be copied, so it identifies no misconception.
    distractors: fields.distractors.filter(({ response }) =>
      knownCounts.every((count) => count * conversion.factor !== response),
    ),
    clue: formatText`The table skips some rows, so look across. What do you multiply ${firstCount} by to get ${firstCount * conversion.factor}?`,
  });
}

/**
 * Subtracts a small-unit amount from a measure. Each situation also has `subtrahends` and a
 * `formatPrompt({ child, amount, smallAmount })`.
 */
export function createMeasureDifferenceQuestion(random, situations) {
  const situation = random.pickInRotation(situations);
  const { smallUnit } = situation.conversion;
  const measure = pickMeasure(random, situation);
  const subtrahend = random.pickItem(
    situation.subtrahends.filter((count) => count < measure.total - 1),
  );
  const answer = measure.total - subtrahend;
  return createNumericQuestion({
    prompt: situation.formatPrompt({
      child: pickChild(random),
      amount: formatMeasure(measure),
      smallAmount: formatAmount(subtrahend, smallUnit),
    }),
    answer,
    unit: smallUnit.plural,
    distractors: listTwoStepDistractors(measure, (total) => Math.abs(total - subtrahend)),
    clue: `The units do not match yet. Change ${formatMeasure(measure)} to ${smallUnit.plural} first.`,
    steps: [
      ...explainConversion(measure),
      formatText`Now the units match, so subtract: ${measure.total} − ${subtrahend} = ${formatAmount(answer, smallUnit)}.`,
    ],
    explanationPicture: drawDifferenceTapes(measure, subtrahend),
  });
}

function formatEqualityClaim({ largeAmount, smallAmount, result }) {
  return `${largeAmount} ${smallAmount} is the same as ${result}.`;
}

/**
 * Asks whether a child converted a compound measure correctly. Each situation has a `claimedFactor`,
 * and may have a `formatClaim` that replaces `formatEqualityClaim`.
 */
export function createFactorClaimQuestion(random, situations) {
  const situation = random.pickInRotation(situations);
  const child = pickChild(random);
  const measure = pickMeasure(random, situation);
  const { conversion, largeCount, smallCount, total } = measure;
  const convertWithFactor = (factor) => largeCount * factor + smallCount;
  const claim = convertWithFactor(situation.claimedFactor);
  const { formatClaim = formatEqualityClaim } = situation;
  const claimText = formatClaim({
    largeAmount: formatAmount(largeCount, conversion.largeUnit),
    smallAmount: formatAmount(smallCount, conversion.smallUnit),
    result: formatAmount(claim, conversion.smallUnit),
  });
  const formatWork = (result) => {
    const factor = (result - smallCount) / largeCount;
    return factor === 1
      ? `${largeCount} + ${smallCount}`
      : formatText`(${largeCount} × ${factor}) + ${smallCount}`;
  };
  return createClaimQuestion({
    child,
    claim,
    prompt: `${child.name} says, “${claimText}”`,
    formatStatement: (result) =>
      `It is ${formatWork(result)}, or ${formatAmount(result, conversion.smallUnit)}.`,
    answer: total,
    distractors: listWrongTotals(measure),
    wrongChoices: [convertWithFactor(10)],
    clue: `${formatFactorClue(conversion)} Use that to check ${child.possessive} number.`,
    steps: explainConversion(measure),
  });
}
