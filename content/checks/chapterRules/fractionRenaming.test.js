import {
  buildQuestion,
  getQuestionMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './fractionRenaming.js';

const RENAMING_FIELDS = {
  kind: 'fraction',
  prompt: 'Write 7/4 as a mixed number.',
  answer: '1 3/4',
};

describe('fraction-renaming', () => {
  it('accepts a renaming whose answerForm excludes the given fraction', () => {
    const question = buildQuestion({ ...RENAMING_FIELDS, answerForm: 'mixed' });
    expect(getQuestionMessages(rule, question)).toEqual([]);
  });

  it('accepts a difference that equals an operand', () => {
    const question = buildQuestion({
      kind: 'fraction',
      prompt: 'What is equal to 6/8 − 3/8?',
      answer: '3/8',
    });
    expect(getQuestionMessages(rule, question)).toEqual([]);
  });

  it('rejects a renaming that accepts any form', () => {
    expect(getQuestionMessages(rule, buildQuestion(RENAMING_FIELDS))).toEqual(matchMessage('7/4'));
  });
});
