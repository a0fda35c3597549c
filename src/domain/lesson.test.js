import { getVisibleLessonText, getWatchOutText } from './lesson.js';

it.each([
  { body: '**Watch out!** Count the spaces.', expected: 'Count the spaces.' },
  { body: 'Count the spaces.', expected: null },
])('getWatchOutText returns $expected for "$body"', ({ body, expected }) => {
  expect(getWatchOutText({ body })).toBe(expected);
});

it.each([
  { stepCounts: {}, expected: 'Intro.\nExample.\nProblem.' },
  { stepCounts: { 1: 1 }, expected: 'Intro.\nExample.\nProblem.\nStep one.' },
])('getVisibleLessonText has only the revealed steps $stepCounts', ({ stepCounts, expected }) => {
  const lessonBlocks = [
    { type: 'text', body: 'Intro.' },
    { type: 'example', body: 'Problem.\nStep one.\nStep two.' },
  ];

  expect(getVisibleLessonText(lessonBlocks, stepCounts)).toBe(expected);
});
