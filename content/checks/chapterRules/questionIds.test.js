import {
  buildQuestion,
  getQuestionMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './questionIds.js';

describe('question-ids', () => {
  it('accepts an id made of the chapter, the template and an index', () => {
    expect(getQuestionMessages(rule, buildQuestion())).toEqual([]);
  });

  it('rejects an id that names another template', () => {
    const question = buildQuestion({ id: 'place-value.product.1' });
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage('place-value.sum.<index>'));
  });

  it('rejects the chapterId of another chapter', () => {
    const question = buildQuestion({ chapterId: 'number-forms' });
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage('chapterId'));
  });

  it('rejects a repeated id', () => {
    expect(getQuestionMessages(rule, buildQuestion(), buildQuestion())).toEqual(
      matchMessage('twice'),
    );
  });
});
