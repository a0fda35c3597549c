import {
  buildChoiceQuestion,
  buildQuestion,
  buildTapQuestion,
  getQuestionMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './explanationSteps.js';

describe('explanation-steps', () => {
  it.each([
    {
      ending: 'a formatted number',
      question: buildQuestion({ answer: '1250', explanation: 'Add.\nIt is 1,250.' }),
    },
    {
      ending: 'a fraction term',
      question: buildQuestion({ answer: '6', explanation: 'Double.\n3/4 = 6/8.' }),
    },
    {
      ending: 'the letter of a region',
      question: buildTapQuestion({ answer: 'B', explanation: 'Count.\nB is at 34.' }),
    },
    {
      ending: 'a paraphrased sentence',
      question: buildChoiceQuestion(['He added both of the denominators.', 'He subtracted.'], {
        explanation: 'Look.\nEighths stay eighths.',
      }),
    },
  ])('accepts an ending with $ending', ({ question }) => {
    expect(getQuestionMessages(rule, question)).toEqual([]);
  });

  it('rejects a single step', () => {
    const question = buildQuestion({ explanation: '30 + 4 = 34.' });
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage('at least 2 lines'));
  });

  it.each([
    buildQuestion({ explanation: '30 + 4 = 34.\nIt is not 340.' }),
    buildChoiceQuestion(['Acute angle', 'Right angle'], {
      explanation: 'Look.\nThe angle is small.',
    }),
    buildTapQuestion({ explanation: 'Count.\nPoint B is at 34.' }),
  ])('rejects a $kind explanation that ends without the answer', (question) => {
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage('must state the answer'));
  });
});
