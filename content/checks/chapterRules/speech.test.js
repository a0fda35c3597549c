import { getTextMessages, matchMessage } from '../../../test/support/contentCheckFixtures.js';
import rule from './speech.js';

describe('speech', () => {
  it('accepts math that speech spells out', () => {
    expect(getTextMessages(rule, '**Add:** 2 3/4 + □/4 = 3, $1.50 > 75¢, 90°')).toEqual([]);
  });

  it.each(['Go 5 miles/hour.', 'Fill in 3 + __.'])('rejects "%s"', (text) => {
    expect(getTextMessages(rule, text)).toEqual(matchMessage('unread'));
  });
});
