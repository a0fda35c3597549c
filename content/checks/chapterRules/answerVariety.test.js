import {
  buildList,
  buildQuestion,
  buildTapQuestion,
  getChapterMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './answerVariety.js';

describe('answer-variety', () => {
  it('accepts a template with two different answers', () => {
    const questions = ['A', 'A', 'B'].map((answer) => buildTapQuestion({ answer }));
    expect(getChapterMessages(rule, { questions })).toEqual([]);
  });

  it('rejects a constant answer', () => {
    const questions = buildList(3, () => buildQuestion());
    expect(getChapterMessages(rule, { questions })).toEqual(matchMessage('every answer is "34"'));
  });

  it('rejects a correct region that changes its label but not its position', () => {
    const questions = ['A', 'B', 'C'].map((answer) => buildTapQuestion({ answer }, [answer, 'D']));
    expect(getChapterMessages(rule, { questions })).toEqual(matchMessage('same position'));
  });
});
