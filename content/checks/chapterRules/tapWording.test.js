import {
  buildTapQuestion,
  getQuestionMessages,
  getTextMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './tapWording.js';

describe('tap-wording', () => {
  it('accepts the instruction after a story', () => {
    const question = buildTapQuestion({ prompt: 'Ava has tape. Tap the longest tape.' });
    expect(getQuestionMessages(rule, question)).toEqual([]);
  });

  it.each(['Tap where 34 is.', 'Find the point.', 'Tap the point, then tap Check.'])(
    'rejects the prompt "%s"',
    (prompt) => {
      expect(getQuestionMessages(rule, buildTapQuestion({ prompt }))).toEqual(
        matchMessage('exactly once'),
      );
    },
  );

  it('rejects the word in any other text', () => {
    expect(getTextMessages(rule, 'Water drips from a tap.')).toEqual(
      matchMessage('only a tapFigure prompt'),
    );
  });
});
