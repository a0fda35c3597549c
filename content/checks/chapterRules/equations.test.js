import {
  buildChoiceQuestion,
  buildQuestion,
  getChapterMessages,
  getQuestionMessages,
  getTextMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './equations.js';

describe('equations', () => {
  it('accepts a true equation', () => {
    expect(getTextMessages(rule, 'So 3 + 4 = 7.')).toEqual([]);
  });

  it('accepts a false equation as a choice', () => {
    expect(getQuestionMessages(rule, buildChoiceQuestion(['3 + 4 = 7', '3 + 4 = 8']))).toEqual([]);
  });

  it('rejects a false equation in a lesson', () => {
    expect(getTextMessages(rule, 'So 3 + 4 = 8.')).toEqual(matchMessage('"3 + 4 = 8" is false'));
  });

  it('rejects a false inequality in a summary', () => {
    expect(getChapterMessages(rule, { summary: '3 > 4' })).toEqual(matchMessage('is false'));
  });

  it.each(['clue', 'explanation'])('rejects a false equation in the %s', (field) => {
    const question = buildQuestion({ [field]: '3 + 4 = 8' });
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage(field));
  });
});
