import { getTextMessages, matchMessage } from '../../../test/support/contentCheckFixtures.js';
import rule from './sentenceLength.js';

describe('sentence-length', () => {
  it('accepts consecutive sentences of 25 words', () => {
    expect(getTextMessages(rule, `${'ten '.repeat(24)}ones. `.repeat(2))).toEqual([]);
  });

  it('rejects a sentence of 26 words', () => {
    expect(getTextMessages(rule, `${'ten '.repeat(25)}ones.`)).toEqual(matchMessage('25 words'));
  });
});
