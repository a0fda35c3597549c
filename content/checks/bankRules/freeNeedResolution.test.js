import {
  buildChapter,
  buildDistractor,
  buildList,
  buildMisconception,
  buildQuestion,
  getMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './freeNeedResolution.js';

function buildBank(freeQuestionCount) {
  const buildQuestions = (count) =>
    buildList(count, () => buildQuestion({ misconceptionResponses: [buildDistractor('7')] }));
  return {
    chapters: [
      buildChapter({ free: true, questions: buildQuestions(freeQuestionCount) }),
      buildChapter({ free: false, questions: buildQuestions(8) }),
    ],
    misconceptions: [buildMisconception()],
  };
}

describe('free-need-resolution', () => {
  it.each([0, 1, 4])('accepts a misconception with %i free questions', (count) => {
    expect(getMessages(rule, buildBank(count))).toEqual([]);
  });

  it.each([2, 3])('rejects a misconception with %i free questions', (count) => {
    expect(getMessages(rule, buildBank(count))).toEqual(matchMessage(`found ${count}`));
  });
});
