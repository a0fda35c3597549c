import { getStandard } from '../../curriculum/standards.js';
import { createQuestionRule } from '../rule.js';

export default createQuestionRule('answer-denominator', ({ kind, answer }, { chapter }) => {
  const { answerDenominators } = getStandard(chapter.standardCode).limits;
  const [, denominator] = answer.split('/');
  if (kind !== 'fraction' || !denominator || !answerDenominators) return [];
  return [
    !answerDenominators.includes(Number(denominator)) &&
      `answer ${answer} must have one of the denominators ${answerDenominators.join(', ')} under ${chapter.standardCode}`,
  ];
});
