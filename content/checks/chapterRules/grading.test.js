import {
  buildDistractor,
  buildQuestion,
  getQuestionMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './grading.js';

describe('grading', () => {
  it('accepts a wrong answer as a distractor', () => {
    const question = buildQuestion({ misconceptionResponses: [buildDistractor('7')] });
    expect(getQuestionMessages(rule, question)).toEqual([]);
  });

  it('rejects an answer that violates its own answerForm', () => {
    const question = buildQuestion({ kind: 'fraction', answer: '2/4', answerForm: 'simplest' });
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage('graded incorrect'));
  });

  it.each([
    { distractors: [buildDistractor('34.0')], expected: 'graded correct' },
    { distractors: [buildDistractor('3/4')], expected: 'graded invalid' },
    { distractors: [buildDistractor('7'), buildDistractor('7')], expected: 'listed twice' },
    {
      distractors: [buildDistractor('7'), buildDistractor('7.0', 'place-value-off-by-one')],
      expected: 'diagnosed as digit-face-value',
    },
  ])('rejects a distractor that is $expected', ({ distractors, expected }) => {
    const question = buildQuestion({ misconceptionResponses: distractors });
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage(expected));
  });
});
