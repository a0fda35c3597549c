import {
  buildChoiceQuestion,
  buildPicture,
  buildQuestion,
  buildTapQuestion,
  getChapterMessages,
  getQuestionMessages,
  matchMessage,
} from '../../../test/support/contentCheckFixtures.js';
import rule from './schema.js';

describe('schema', () => {
  it.each([
    buildQuestion(),
    buildQuestion({ kind: 'fraction', answer: '1 1/2', answerForm: 'mixed' }),
    buildChoiceQuestion(['1', '2', '3', '4']),
    buildTapQuestion(),
  ])('accepts a $kind question', (question) => {
    expect(getQuestionMessages(rule, question)).toEqual([]);
  });

  it.each([
    { fault: 'an unknown kind', question: buildQuestion({ kind: 'essay' }), expected: 'kind' },
    { fault: 'a missing field', question: buildQuestion({ unit: undefined }), expected: 'unit' },
    { fault: 'an unknown field', question: buildQuestion({ hint: 'Add.' }), expected: 'hint' },
    {
      fault: 'a comma in a numeric answer',
      question: buildQuestion({ answer: '1,250' }),
      expected: 'plain number',
    },
    {
      fault: 'a decimal as a fraction answer',
      question: buildQuestion({ kind: 'fraction', answer: '0.5' }),
      expected: 'form 3/4',
    },
    { fault: 'three choices', question: buildChoiceQuestion(['1', '2', '3']), expected: 'choices' },
    {
      fault: 'an answer that is no region',
      question: buildTapQuestion({ answer: 'Z' }),
      expected: 'region id',
    },
    {
      fault: 'NaN in a figure',
      question: buildTapQuestion({
        figure: { ...buildTapQuestion().figure, svg: '<path d="MNaN 0"/>' },
      }),
      expected: 'figure.svg',
    },
  ])('rejects $fault', ({ question, expected }) => {
    expect(getQuestionMessages(rule, question)).toEqual(matchMessage(expected));
  });

  it('rejects a picture without alt text', () => {
    const pictures = [buildPicture({ altText: '' })];
    expect(getChapterMessages(rule, { pictures })).toEqual(matchMessage('altText'));
  });

  it('rejects an unknown standard', () => {
    expect(getChapterMessages(rule, { standardCode: '5.NF.A.1' })).toEqual(
      matchMessage('standardCode'),
    );
  });
});
