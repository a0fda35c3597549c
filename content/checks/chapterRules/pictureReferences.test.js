import {
  buildPicture,
  buildQuestion,
  getChapterMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './pictureReferences.js';

const questions = [buildQuestion({ explanationImageId: 'line_1' })];

describe('picture-references', () => {
  it('accepts the id of a picture', () => {
    expect(getChapterMessages(rule, { questions, pictures: [buildPicture()] })).toEqual([]);
  });

  it('rejects an id without a picture', () => {
    expect(getChapterMessages(rule, { questions })).toEqual(matchMessage('line_1'));
  });
});
