import { isTypedQuestion } from '../../../src/domain/grading.js';
import { getWatchOutText } from '../../../src/domain/lesson.js';
import { formatNumber } from '../../../src/domain/numberFormat.js';
import { parseNumber } from '../../authoring/responseValue.js';
import { getStandard } from '../../curriculum/standards.js';
import { isQuantity } from '../math/expressions.js';
import { findNumbers } from '../math/numbers.js';
import { getAnswerText, getDistractors, getGivenText, getOptionTexts } from '../questions.js';
import { createRule } from '../rule.js';
import { removeQuotations } from '../texts.js';

function findUnquotedNumbers(texts) {
  return findNumbers(removeQuotations(texts.join('\n'))).map((number) =>
    number.replaceAll(',', ''),
  );
}

/** Omits numbers that may be a mistake under discussion, since a distractor has no limits. */
function collectQuestionNumbers(question, pictures) {
  const exemptTexts = isTypedQuestion(question)
    ? getDistractors(question)
    : [getGivenText(question, pictures), ...getOptionTexts(question)];
  const exemptNumbers = findNumbers(exemptTexts.join('\n').replace(/(?<=\d),(?=\d)/g, ''));
  const workNumbers = findUnquotedNumbers([question.prompt, question.clue, question.explanation]);
  return [
    ...findUnquotedNumbers([getAnswerText(question)].filter(isQuantity)),
    ...workNumbers.filter((number) => !exemptNumbers.includes(number)),
  ];
}

function selectItems({ chapter, pictures }) {
  const lessonTexts = chapter.lessonBlocks
    .filter((block) => getWatchOutText(block) === null)
    .map((block) => block.body);
  return [
    { id: chapter.id, numbers: findUnquotedNumbers([...lessonTexts, chapter.summary]) },
    ...chapter.questions.map((question) => ({
      id: question.id,
      numbers: collectQuestionNumbers(question, pictures),
    })),
  ];
}

function findLimitFault(number, { denominators, maxDecimalPlaces, maxWholeNumber }) {
  const [, denominator] = number.split('/');
  const [, decimalDigits = ''] = number.split('.');
  if (denominator && !denominators.includes(Number(denominator))) {
    return `${number} must have one of the denominators ${denominators.join(', ')}`;
  }
  if (decimalDigits.length > maxDecimalPlaces) {
    return `${number} must have at most ${maxDecimalPlaces} decimal places`;
  }
  return (
    parseNumber(number).gt(maxWholeNumber) &&
    `${formatNumber(number)} must be at most ${formatNumber(maxWholeNumber)}`
  );
}

export default createRule('number-limits', selectItems, ({ numbers }, { chapter }) => {
  const { code, limits } = getStandard(chapter.standardCode);
  return numbers
    .map((number) => findLimitFault(number, limits))
    .map(
      (fault) =>
        fault && `${fault} under ${code}; if it is a child's mistake, put it in curly quotes`,
    );
});
