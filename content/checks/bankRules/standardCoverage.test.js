import { getMessages, matchMessage } from '../../../test/support/contentCheckFixtures.js';
import { chapters } from '../../curriculum/chapters.js';
import rule from './standardCoverage.js';

describe('standard-coverage', () => {
  it('accepts the curriculum', () => {
    expect(getMessages(rule, { chapters })).toEqual([]);
  });

  it.each(['4.G.A.3', '4.NF.B.3a'])('rejects a bank without %s', (code) => {
    const bank = { chapters: chapters.filter((chapter) => chapter.standardCode !== code) };
    expect(getMessages(rule, bank)).toEqual(matchMessage(code));
  });
});
