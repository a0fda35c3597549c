import {
  buildChapter,
  buildPicture,
  buildQuestion,
  getMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './pictureUsage.js';

const chapters = [buildChapter({ questions: [buildQuestion({ imageId: 'line_1' })] })];

describe('picture-usage', () => {
  it('accepts a picture that a question shows', () => {
    expect(getMessages(rule, { chapters, pictures: [buildPicture()] })).toEqual([]);
  });

  it('rejects an unused picture', () => {
    const pictures = [buildPicture({ id: 'line_2' })];
    expect(getMessages(rule, { chapters, pictures })).toEqual(matchMessage('line_2'));
  });
});
