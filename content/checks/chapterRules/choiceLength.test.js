import {
  buildChoiceQuestion,
  buildList,
  getChapterMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './choiceLength.js';

const LONG_CHOICE = 'Yes, because all the pieces are the same size.';

describe('choice-length', () => {
  it('accepts a long answer beside a wrong choice of similar length', () => {
    const choices = [LONG_CHOICE, 'No, because there are too many pieces here.', 'No.'];
    const questions = buildList(4, () => buildChoiceQuestion(choices));
    expect(getChapterMessages(rule, { questions })).toEqual([]);
  });

  it('rejects a template whose answer is always much the longest', () => {
    const questions = buildList(4, () => buildChoiceQuestion([LONG_CHOICE, 'No.']));
    expect(getChapterMessages(rule, { questions })).toEqual(matchMessage('4 of 4'));
  });
});
