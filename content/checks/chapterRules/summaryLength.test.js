import { getChapterMessages, matchMessage } from '../../../test/support/contentCheckFixtures.js';
import rule from './summaryLength.js';

describe('summary-length', () => {
  it.each([3, 5])('accepts %i lines', (lineCount) => {
    expect(getChapterMessages(rule, { summary: 'Count.\n'.repeat(lineCount) })).toEqual([]);
  });

  it.each([2, 6])('rejects %i lines', (lineCount) => {
    const summary = 'Count.\n'.repeat(lineCount);
    expect(getChapterMessages(rule, { summary })).toEqual(matchMessage(`found ${lineCount}`));
  });
});
