import {
  buildDistractor,
  buildQuestion,
  getQuestionMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './keypadEntry.js';

describe('keypad-entry', () => {
  it('accepts a decimal answer', () => {
    expect(getQuestionMessages(rule, buildQuestion({ answer: '12.5' }))).toEqual([]);
  });

  it('rejects an answer that is too long', () => {
    const question = buildQuestion({ kind: 'fraction', answer: '12345/100' });
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage('"12345/100"'));
  });

  it('rejects a negative distractor', () => {
    const question = buildQuestion({ misconceptionResponses: [buildDistractor('-4')] });
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage('"-4"'));
  });
});
