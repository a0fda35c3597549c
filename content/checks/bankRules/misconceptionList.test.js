import {
  buildChapter,
  buildList,
  buildMisconception,
  getMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './misconceptionList.js';

const misconceptions = buildList(80, (index) => buildMisconception({ id: `error-${index}` }));
const curriculumChapters = [buildChapter()];

describe('misconception-list', () => {
  it('accepts 80 complete misconceptions', () => {
    expect(getMessages(rule, { misconceptions, curriculumChapters })).toEqual([]);
  });

  it('rejects 79 misconceptions', () => {
    const bank = { misconceptions: misconceptions.slice(1), curriculumChapters };
    expect(getMessages(rule, bank)).toEqual(matchMessage('found 79'));
  });

  it.each([
    { overrides: { id: 'error-1' }, expected: 'twice' },
    { overrides: { studentFeedback: '' }, expected: 'studentFeedback' },
    { overrides: { chapterId: 'algebra' }, expected: '"algebra"' },
  ])('rejects $overrides', ({ overrides, expected }) => {
    const bank = {
      misconceptions: misconceptions.with(0, buildMisconception(overrides)),
      curriculumChapters,
    };
    expect(getMessages(rule, bank)).toEqual(matchMessage(expected));
  });
});
