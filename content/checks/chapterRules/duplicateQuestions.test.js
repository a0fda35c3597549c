import {
  buildChoiceQuestion,
  buildQuestion,
  getChapterMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './duplicateQuestions.js';

describe('duplicate-questions', () => {
  it('accepts one prompt with different pictures', () => {
    const questions = [buildQuestion({ imageId: 'line_1' }), buildQuestion({ imageId: 'line_2' })];
    expect(getChapterMessages(rule, { questions })).toEqual([]);
  });

  it('rejects questions that differ only in the order of their choices', () => {
    const questions = [buildChoiceQuestion(['1', '2', '3']), buildChoiceQuestion(['1', '3', '2'])];
    expect(getChapterMessages(rule, { questions })).toEqual(matchMessage('repeats'));
  });
});
