import {
  buildChoiceQuestion,
  getQuestionMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './choicePosition.js';

describe('choice-position', () => {
  it('accepts a reference to every choice', () => {
    const question = buildChoiceQuestion(['1', '2'], { clue: 'Test each choice.' });
    expect(getQuestionMessages(rule, question)).toEqual([]);
  });

  it('rejects a reference to a position', () => {
    const question = buildChoiceQuestion(['1', 'None of the above']);
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage('shuffled'));
  });
});
