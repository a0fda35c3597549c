import * as fc from 'fast-check';
import {
  buildQuestion,
  CHOICE_FIELDS,
  MISCONCEPTION_ID,
  PROPERTY_OPTIONS,
} from '../../test/support/domainBuilders.js';
import { gradeAnswer } from './grading.js';
import { formatNumber } from './numberFormat.js';

const getGrade = (fields, response) => gradeAnswer(buildQuestion(fields), response);
const getVerdict = (fields, response) => getGrade(fields, response).verdict;
const termArbitrary = fc.integer({ min: 1, max: 200 });

describe('a numeric response', () => {
  it.each([
    { answer: '48', response: '  48 ' },
    { answer: '48', response: '0048' },
    { answer: '48', response: '48.' },
    { answer: '0.7', response: '.7' },
    { answer: '0.7', response: '0.700' },
    { answer: '304020', response: '304,020' },
  ])('accepts "$response" for $answer', ({ answer, response }) => {
    expect(getVerdict({ answer }, response)).toBe('correct');
  });

  it.each([
    { tolerance: 0.1, response: '0.8', expected: 'correct' },
    { tolerance: 0.1, response: '0.6', expected: 'correct' },
    { tolerance: 0.1, response: '0.8000001', expected: 'incorrect' },
    { tolerance: 1e-7, response: '0.7000001', expected: 'correct' },
    { tolerance: null, response: '0.70000000000000000001', expected: 'incorrect' },
  ])('grades $response as $expected for 0.7 ± $tolerance', ({ tolerance, response, expected }) => {
    expect(getVerdict({ answer: '0.7', tolerance }, response)).toBe(expected);
  });

  it.each([
    { response: '', message: 'Type your answer first.' },
    { response: '.', message: 'Type your answer first.' },
    { response: '4..8', message: 'A number can have only one decimal point.' },
    { response: '48,20', message: 'Check your commas, or leave them out.' },
    { response: '0,012', message: 'Check your commas, or leave them out.' },
    { response: '24/2', message: 'Type one number here, not a fraction.' },
    { response: '12e0', message: 'Use only digits and a decimal point.' },
    { response: '7'.repeat(41), message: 'That answer is too long.' },
  ])('reports "$response" as invalid with "$message"', ({ response, message }) => {
    expect(getGrade({}, response)).toEqual({ verdict: 'invalid', misconceptionId: null, message });
  });

  it('matches a distractor by value', () => {
    expect(getGrade({}, '07.0').misconceptionId).toBe(MISCONCEPTION_ID);
  });

  it('is correct in any padded notation exactly when the value is equal', () => {
    const property = fc.property(
      fc.nat(9_999_999),
      fc.nat(1),
      fc.nat(3),
      (value, offset, zeroCount) => {
        const response = ` ${formatNumber(value + offset)}.${'0'.repeat(zeroCount)}`;
        expect(getVerdict({ answer: String(value) }, response)).toBe(
          offset === 0 ? 'correct' : 'incorrect',
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a fraction response', () => {
  it.each([
    { answerForm: 'any', answer: '2/3', response: '8/12', expected: 'correct' },
    { answerForm: 'any', answer: '7/5', response: '1 2/5', expected: 'correct' },
    { answerForm: 'any', answer: '6/6', response: '1', expected: 'correct' },
    { answerForm: 'any', answer: '2/3', response: '3/2', expected: 'incorrect' },
    { answerForm: 'simplest', answer: '1 2/3', response: '5/3', expected: 'correct' },
    { answerForm: 'simplest', answer: '5/3', response: '1 2/3', expected: 'correct' },
    { answerForm: 'simplest', answer: '2/3', response: '0 2/3', expected: 'correct' },
    { answerForm: 'simplest', answer: '5', response: '5', expected: 'correct' },
    { answerForm: 'simplest', answer: '5/3', response: '10/6', expected: 'incorrect' },
    { answerForm: 'simplest', answer: '5', response: '5/1', expected: 'incorrect' },
    { answerForm: 'simplest', answer: '5', response: '5 0/3', expected: 'incorrect' },
    { answerForm: 'simplest', answer: '8/3', response: '1 5/3', expected: 'incorrect' },
    { answerForm: 'mixed', answer: '2 1/3', response: '2 2/6', expected: 'correct' },
    { answerForm: 'mixed', answer: '2 1/3', response: '7/3', expected: 'incorrect' },
    { answerForm: 'mixed', answer: '2 1/3', response: '1 4/3', expected: 'incorrect' },
    { answerForm: 'improper', answer: '7/3', response: '0 14/6', expected: 'correct' },
    { answerForm: 'improper', answer: '7/3', response: '2 1/3', expected: 'incorrect' },
    { answerForm: 'improper', answer: '8/2', response: '4', expected: 'incorrect' },
  ])(
    'grades $response as $expected for $answer in form $answerForm',
    ({ response, expected, ...fields }) => {
      expect(getVerdict({ kind: 'fraction', ...fields }, response)).toBe(expected);
    },
  );

  it.each([
    { response: '5/', message: 'Your fraction needs a bottom number.' },
    { response: '/6', message: 'Your fraction needs a top number.' },
    { response: '5 /6', message: 'Your fraction needs a top number.' },
    { response: '5/00', message: 'The bottom number cannot be 0.' },
    { response: '0.8', message: 'Type a fraction here, not a decimal.' },
    { response: '5/6/7', message: 'Type a fraction with one top number and one bottom number.' },
  ])('reports "$response" as invalid with "$message"', ({ response, message }) => {
    expect(getGrade({ kind: 'fraction' }, response)).toMatchObject({ verdict: 'invalid', message });
  });

  it('names the requested form when only the form is wrong', () => {
    expect(
      getGrade({ kind: 'fraction', answer: '2 1/3', answerForm: 'mixed' }, '7/3').message,
    ).toBe(
      'That is the right amount! This question asks for a mixed number with a fraction part less than 1.',
    );
  });

  it.each([
    { distractor: '14/10', response: '14/10', expected: MISCONCEPTION_ID },
    { distractor: '14/10', response: '1 4/10', expected: MISCONCEPTION_ID },
    { distractor: '1 4/10', response: '14/10', expected: MISCONCEPTION_ID },
    { distractor: '14/10', response: '7/5', expected: null },
    { distractor: '14/10', response: '4/10', expected: null },
  ])(
    'gives $expected for $response when the distractor is $distractor',
    ({ distractor, response, expected }) => {
      const misconceptionResponses = [{ response: distractor, misconceptionId: MISCONCEPTION_ID }];
      const fields = { kind: 'fraction', answer: '14/5', misconceptionResponses };

      expect(getGrade(fields, response).misconceptionId).toBe(expected);
    },
  );

  it('is correct for every scaled and mixed form of the answer', () => {
    const property = fc.property(
      termArbitrary,
      termArbitrary,
      termArbitrary,
      (numerator, denominator, factor) => {
        const whole = Math.floor(numerator / denominator);
        const response = `${whole} ${(numerator % denominator) * factor}/${denominator * factor}`;
        expect(
          getVerdict({ kind: 'fraction', answer: `${numerator}/${denominator}` }, response),
        ).toBe('correct');
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe.each([
  CHOICE_FIELDS,
  { kind: 'tapFigure', figure: { regions: CHOICE_FIELDS.choices.map((id) => ({ id })) } },
])('a $kind response', (fields) => {
  it.each([
    { response: '12', verdict: 'correct', misconceptionId: null },
    { response: '7', verdict: 'incorrect', misconceptionId: MISCONCEPTION_ID },
    { response: '30', verdict: 'incorrect', misconceptionId: null },
    { response: '', verdict: 'invalid', misconceptionId: null },
  ])('grades "$response" as $verdict', ({ response, ...expected }) => {
    expect(getGrade(fields, response)).toMatchObject(expected);
  });
});

it.each(['numeric', 'fraction'])(
  'gives any %s text a message exactly when it is invalid',
  (kind) => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0127 .,/-e½') });
    const property = fc.property(textArbitrary, (response) => {
      const { verdict, message } = getGrade({ kind }, response);
      expect(message !== null).toBe(verdict === 'invalid');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  },
);
