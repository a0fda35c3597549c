import {
  buildDistractor,
  buildQuestion,
  getQuestionMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './misconceptionIds.js';

describe('misconception-ids', () => {
  it('accepts a known id', () => {
    const question = buildQuestion({ misconceptionResponses: [buildDistractor('7')] });
    expect(getQuestionMessages(rule, question)).toEqual([]);
  });

  it('rejects an unknown id', () => {
    const question = buildQuestion({ misconceptionResponses: [buildDistractor('7', 'guess')] });
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage('"guess"'));
  });
});
