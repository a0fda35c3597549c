import {
  buildDistractor,
  buildList,
  buildQuestion,
  getChapterMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './misconceptionCoverage.js';

function buildQuestions(questionCount) {
  return buildList(questionCount, () =>
    buildQuestion({ misconceptionResponses: [buildDistractor('3'), buildDistractor('4')] }),
  );
}

describe('misconception-coverage', () => {
  it('accepts 8 questions in the home chapter', () => {
    expect(getChapterMessages(rule, { questions: buildQuestions(8) })).toEqual([]);
  });

  it('ignores the misconceptions of other chapters', () => {
    expect(getChapterMessages(rule, { id: 'number-forms' })).toEqual([]);
  });

  it('rejects 7 questions, however many distractors they have', () => {
    expect(getChapterMessages(rule, { questions: buildQuestions(7) })).toEqual(
      matchMessage('found 7'),
    );
  });
});
