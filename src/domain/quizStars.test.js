import { getQuizStars } from './quizStars.js';

it.each([
  { scores: [0, 5], expectedStarCount: 0 },
  { scores: [6, 7], expectedStarCount: 1 },
  { scores: [8, 9], expectedStarCount: 2 },
  { scores: [10], expectedStarCount: 3 },
])('gives $expectedStarCount stars for the scores $scores', ({ scores, expectedStarCount }) => {
  expect(new Set(scores.map(getQuizStars))).toEqual(new Set([expectedStarCount]));
});
