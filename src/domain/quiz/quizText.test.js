import {
  buildAttempts,
  buildLibrary,
  buildQuestion,
  MISCONCEPTION_ID,
  MISCONCEPTION_RESPONSE,
  WRONG_RESPONSE,
} from '../../../test/support/domainBuilders.js';
import { formatResponse, getMistakeFeedback, getQuizTitle, getShareText } from './quizText.js';

const library = buildLibrary();

it.each([
  { quiz: { mode: 'practice', chapterId: 'removed' }, expected: 'Practice' },
  { quiz: { mode: 'diagnostic', themeId: 'theme' }, expected: 'Theme check-up' },
  { quiz: { mode: 'review' }, expected: 'Mixed review' },
])('getQuizTitle gives "$expected" for $quiz', ({ quiz, expected }) => {
  expect(getQuizTitle(quiz, library)).toBe(expected);
});

it('getShareText has only the name, chapter, score and stars', () => {
  const quiz = { mode: 'practice', chapterId: 'first', attempts: buildAttempts(Array(7).fill({})) };

  expect(getShareText('Ana', quiz, library)).toBe(
    'Ana got 7 out of 10 and 1 star in “Chapter first” on Fourleaf Math!',
  );
});

it.each([
  { fields: { unit: 'feet' }, response: '5280', expected: '5,280 feet' },
  { fields: { unit: 'feet' }, response: '1', expected: '1' },
  { fields: { unit: '$' }, response: '3.25', expected: '$3.25' },
  { fields: { unit: '°' }, response: '65', expected: '65°' },
  {
    fields: { kind: 'tapFigure', figure: { regions: [{ id: 'b', label: 'Point B' }] } },
    response: 'b',
    expected: 'Point B',
  },
  { fields: {}, response: null, expected: 'Not learned yet' },
])('formatResponse gives "$expected"', ({ fields, response, expected }) => {
  expect(formatResponse(buildQuestion(fields), response)).toBe(expected);
});

it.each([
  {
    name: 'a distractor',
    attempt: { response: MISCONCEPTION_RESPONSE },
    expected: 'Sample feedback.',
  },
  {
    name: 'a distractor on the first try',
    attempt: { response: WRONG_RESPONSE, misconceptionId: MISCONCEPTION_ID },
    expected: 'Sample feedback.',
  },
  {
    name: 'the wrong form',
    attempt: { response: '24/2' },
    expected: 'That is the right amount! This question asks for simplest form.',
  },
  { name: 'an unknown cause', attempt: { response: WRONG_RESPONSE }, expected: null },
])('getMistakeFeedback gives "$expected" for $name', ({ attempt, expected }) => {
  const question = buildQuestion({ kind: 'fraction', answerForm: 'simplest' });

  expect(getMistakeFeedback(question, { correct: false, ...attempt }, library)).toBe(expected);
});
