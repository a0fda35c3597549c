import { WHOLE_NUMBER } from '../../authoring/responseValue.js';
import { getStandard } from '../../curriculum/standards.js';
import { createQuestionRule } from '../rule.js';
import { removeQuotations } from '../texts.js';

/** Returns the digits of both whole-number operands of each `operator` in `text`. */
function findOperandPairs(text, operator) {
  const pattern = new RegExp(`(${WHOLE_NUMBER}) ${operator} (${WHOLE_NUMBER})`, 'g');
  return [...text.matchAll(pattern)].map((match) =>
    match.slice(1).map((operand) => operand.replaceAll(',', '')),
  );
}

function findFactorFaults(prompt, { maxFactorDigitCounts }) {
  if (!maxFactorDigitCounts) return [];
  return findOperandPairs(prompt, '×').map((factors) => {
    const digitCounts = factors.map((factor) => factor.length);
    const isPlaceValueShift = factors.some((factor) => /^10+$/.test(factor));
    const isWithinLimits = maxFactorDigitCounts.some(
      ({ longer, shorter }) =>
        Math.max(...digitCounts) <= longer && Math.min(...digitCounts) <= shorter,
    );
    const limitText = maxFactorDigitCounts
      .map(({ longer, shorter }) => `${longer} by ${shorter}`)
      .join(' or ');
    return (
      !isPlaceValueShift &&
      !isWithinLimits &&
      `${factors.join(' × ')} must have at most ${limitText} digits`
    );
  });
}

function findDivisionFaults(prompt, { maxDivisionDigitCounts: limit }) {
  if (!limit) return [];
  return findOperandPairs(prompt, '÷')
    .filter(
      ([dividend, divisor]) => dividend.length > limit.dividend || divisor.length > limit.divisor,
    )
    .map(
      (operands) =>
        `${operands.join(' ÷ ')} must have at most ${limit.dividend} by ${limit.divisor} digits`,
    );
}

export default createQuestionRule('operand-limits', (question, { chapter }) => {
  const { limits } = getStandard(chapter.standardCode);
  const prompt = removeQuotations(question.prompt);
  return [...findFactorFaults(prompt, limits), ...findDivisionFaults(prompt, limits)];
});
