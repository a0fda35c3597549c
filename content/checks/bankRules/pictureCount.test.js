import {
  buildList,
  buildPicture,
  getMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './pictureCount.js';

const pictures = buildList(557, (index) => buildPicture({ id: `line_${index}` }));

describe('picture-count', () => {
  it('accepts 557 pictures', () => {
    expect(getMessages(rule, { pictures })).toEqual([]);
  });

  it('rejects 556 pictures', () => {
    expect(getMessages(rule, { pictures: pictures.slice(1) })).toEqual(matchMessage('found 556'));
  });
});
