import { getTextMessages, matchMessage } from '../../../test/support/contentCheckFixtures.js';
import rule from './lessonLength.js';

describe('lesson-length', () => {
  it.each([150, 350])('accepts %i words', (wordCount) => {
    expect(getTextMessages(rule, 'ten '.repeat(wordCount))).toEqual([]);
  });

  it.each([149, 351])('rejects %i words', (wordCount) => {
    expect(getTextMessages(rule, 'ten '.repeat(wordCount))).toEqual(
      matchMessage(`found ${wordCount}`),
    );
  });
});
