import {
  buildList,
  buildQuestion,
  getChapterMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './questionCounts.js';

function buildQuestions({ templateSizes, kinds = ['numeric', 'fraction'] }) {
  return templateSizes.flatMap((size, index) =>
    buildList(size, () =>
      buildQuestion({ questionTemplateId: `sum-${index}`, kind: kinds[index % kinds.length] }),
    ),
  );
}

describe('question-counts', () => {
  it('accepts 40 questions of two kinds from six templates', () => {
    const questions = buildQuestions({ templateSizes: [8, 8, 6, 6, 6, 6] });
    expect(getChapterMessages(rule, { questions })).toEqual([]);
  });

  it.each([
    { templateSizes: [8, 8, 6, 6, 6, 5], expected: '40 questions, found 39' },
    { templateSizes: [8, 8, 8, 8, 8], expected: '6 templates, found 5' },
    { templateSizes: [9, 7, 6, 6, 6, 6], expected: 'sum-0 must be at most 8' },
    { templateSizes: [8, 8, 6, 6, 6, 6], kinds: ['numeric'], expected: '2 kinds, found 1' },
  ])('reports "$expected"', ({ expected, ...composition }) => {
    const questions = buildQuestions(composition);
    expect(getChapterMessages(rule, { questions })).toEqual(matchMessage(expected));
  });
});
