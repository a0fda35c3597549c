import {
  buildChoiceQuestion,
  buildQuestion,
  buildTapQuestion,
  getChapterMessages,
  getQuestionMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './clueOmitsAnswer.js';

describe('clue-omits-answer', () => {
  it.each([
    buildQuestion({ clue: 'Think of 340.' }),
    buildQuestion({ prompt: 'Which is greater, 34 or 29?', clue: 'Look at the tens of 34.' }),
    buildChoiceQuestion(['Acute', 'Obtuse'], { clue: 'Is it acute or obtuse?' }),
  ])('accepts "$clue"', (question) => {
    expect(getQuestionMessages(rule, question)).toEqual([]);
  });

  it('accepts a constant that equals one answer of the template', () => {
    const questions = ['12', '24', '36'].map((answer) =>
      buildQuestion({ answer, clue: 'A foot is 12 inches.' }),
    );
    expect(getChapterMessages(rule, { questions })).toEqual([]);
  });

  it.each([
    buildQuestion({ answer: '1250', clue: 'Count up to 1,250.' }),
    buildChoiceQuestion(['Acute', 'Obtuse'], { clue: 'It looks acute.' }),
    buildTapQuestion({ clue: 'Look at point A.' }),
  ])('rejects "$clue"', (question) => {
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage('states the answer'));
  });
});
