import {
  buildPicture,
  getMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './androidResourceNames.js';

describe('android-resource-names', () => {
  it('accepts ids that differ by an underscore', () => {
    const pictures = ['line_1', 'line1'].map((id) => buildPicture({ id }));
    expect(getMessages(rule, { pictures })).toEqual([]);
  });

  it('rejects ids that differ only by case and hyphens', () => {
    const pictures = ['line-1', 'Line1'].map((id) => buildPicture({ id }));
    expect(getMessages(rule, { pictures })).toEqual(matchMessage('"line1"'));
  });
});
