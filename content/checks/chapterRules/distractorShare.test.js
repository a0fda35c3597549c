import {
  buildDistractor,
  buildList,
  buildQuestion,
  getChapterMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './distractorShare.js';

function buildQuestions(taggedCount) {
  return buildList(40, (index) =>
    buildQuestion({ misconceptionResponses: index < taggedCount ? [buildDistractor('7')] : [] }),
  );
}

describe('distractor-share', () => {
  it('accepts distractors in 34 of 40 questions', () => {
    expect(getChapterMessages(rule, { questions: buildQuestions(34) })).toEqual([]);
  });

  it('rejects distractors in 33 of 40 questions', () => {
    expect(getChapterMessages(rule, { questions: buildQuestions(33) })).toEqual(
      matchMessage('found 33'),
    );
  });
});
