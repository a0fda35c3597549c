import {
  buildChapter,
  buildList,
  getMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './chapterCount.js';

const chapters = buildList(58, (index) => buildChapter({ id: `chapter-${index}` }));

describe('chapter-count', () => {
  it('accepts 58 chapters', () => {
    expect(getMessages(rule, { chapters })).toEqual([]);
  });

  it('rejects 57 chapters', () => {
    expect(getMessages(rule, { chapters: chapters.slice(1) })).toEqual(matchMessage('found 57'));
  });

  it('rejects a repeated id', () => {
    expect(getMessages(rule, { chapters: chapters.with(0, chapters[1]) })).toEqual(
      matchMessage('twice'),
    );
  });
});
