import {
  buildChapter,
  buildDistractor,
  buildList,
  buildMisconception,
  buildQuestion,
  getMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './misconceptionAverage.js';

function buildBank(questionCount) {
  const questions = buildList(questionCount, () =>
    buildQuestion({ misconceptionResponses: [buildDistractor('7')] }),
  );
  return {
    chapters: [buildChapter({ questions })],
    misconceptions: [buildMisconception(), buildMisconception({ id: 'unused' })],
  };
}

describe('misconception-average', () => {
  it('accepts an average of 12 questions', () => {
    expect(getMessages(rule, buildBank(24))).toEqual([]);
  });

  it('rejects a lower average', () => {
    expect(getMessages(rule, buildBank(23))).toEqual(matchMessage('found 11.50'));
  });
});
