import {
  buildChoiceQuestion,
  getQuestionMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './singleCorrectOption.js';

const prompt = 'Which statement is true?';

describe('single-correct-option', () => {
  it.each([
    { choices: ['1/2', '3/4'] },
    { choices: ['12 square inches', '12 inches'] },
    { choices: ['3 m', '3 g'] },
    { choices: ['3 × 4', '6 + 6'] },
    { choices: ['1/2 > 1/3', '1/2 < 1/3'] },
  ])('accepts $choices', ({ choices }) => {
    expect(getQuestionMessages(rule, buildChoiceQuestion(choices, { prompt }))).toEqual([]);
  });

  it.each([
    { choices: ['1/2', '2/4'], expected: 'value of the answer' },
    { choices: ['0.5', '0.50'], expected: 'value of the answer' },
    { choices: ['70', '7 tens'], expected: 'value of the answer' },
    { choices: ['1 yd', '3 ft'], expected: 'value of the answer' },
    { choices: ['Ray', 'Line', 'Line'], expected: 'two options read "Line"' },
    { choices: ['1/2 > 1/3', '1/4 < 1/3'], expected: '"1/4 < 1/3" is true' },
    { choices: ['1/2 < 1/3', '1/4 > 1/3'], expected: '"1/2 < 1/3" is false' },
  ])('rejects $choices', ({ choices, expected }) => {
    const question = buildChoiceQuestion(choices, { prompt });
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage(expected));
  });
});
