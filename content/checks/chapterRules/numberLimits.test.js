import {
  buildChoiceQuestion,
  buildQuestion,
  getChapterMessages,
  getQuestionMessages,
  getTextMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './numberLimits.js';

describe('number-limits', () => {
  it.each(['Use 5/12, 0.25 and 1,000,000.', 'Sam wrote “7/20”.', '**Watch out!** It is not 7/20.'])(
    'accepts "%s"',
    (text) => {
      expect(getTextMessages(rule, text)).toEqual([]);
    },
  );

  it.each([
    { text: '2 3/7', expected: 'denominators' },
    { text: '0.125', expected: '2 decimal places' },
    { text: '1,000,001', expected: 'at most 1,000,000' },
  ])('rejects $text', ({ text, expected }) => {
    expect(getTextMessages(rule, text)).toEqual(matchMessage(expected));
  });

  it('accepts an explanation that discusses a wrong choice', () => {
    const question = buildChoiceQuestion(['7/10', '7/20'], { explanation: 'It is not 7/20.' });
    expect(getQuestionMessages(rule, question)).toEqual([]);
  });

  it('rejects a correct choice beyond the limits', () => {
    expect(getQuestionMessages(rule, buildChoiceQuestion(['7/20', '7/10']))).toEqual(
      matchMessage('7/20'),
    );
  });

  it("applies the limit of the chapter's standard", () => {
    const chapterFields = {
      standardCode: '4.OA.B.4',
      questions: [buildQuestion({ answer: '101' })],
    };
    expect(getChapterMessages(rule, chapterFields)).toEqual(matchMessage('at most 100'));
  });
});
