import { buildAttempts, buildLibrary, getQuestionId } from '../../test/support/domainBuilders.js';
import { createRange } from './collections.js';
import { evaluateDiagnostic } from './diagnostic.js';

const library = buildLibrary([
  { id: 'first' },
  { id: 'unrelated' },
  { id: 'middle', prerequisiteIds: ['first'] },
  { id: 'later', prerequisiteIds: ['middle'] },
  { id: 'last', prerequisiteIds: ['later'] },
]);
const chapterIds = library.chapters.map((chapter) => chapter.id);

const buildHit = (chapterId) => ({ questionId: getQuestionId(0, chapterId) });
const buildMiss = (chapterId) => ({ ...buildHit(chapterId), correct: false });
const evaluateEntries = (entries) =>
  evaluateDiagnostic(chapterIds, buildAttempts(entries), library);

it.each([
  { name: 'at the start', entries: [], expectedId: 'middle' },
  { name: 'again after one miss', entries: [buildMiss('middle')], expectedId: 'middle' },
  { name: 'after a right answer', entries: [buildHit('middle')], expectedId: 'later' },
  {
    name: 'after two misses',
    entries: [buildMiss('middle'), buildMiss('middle')],
    expectedId: 'first',
  },
  {
    name: 'after one "not learned"',
    entries: [{ ...buildMiss('middle'), response: null }],
    expectedId: 'first',
  },
])('asks about $expectedId $name', ({ entries, expectedId }) => {
  expect(evaluateEntries(entries).nextChapterId).toBe(expectedId);
});

it('clears a chapter and its prerequisites on a right answer after a miss', () => {
  expect(evaluateEntries([buildMiss('middle'), buildHit('middle')]).knownChapterIds).toEqual([
    'first',
    'middle',
  ]);
});

it('ends at an unknown chapter whose prerequisites are known', () => {
  expect(evaluateEntries([buildMiss('middle'), buildMiss('middle'), buildHit('first')])).toEqual({
    nextChapterId: null,
    knownChapterIds: ['first'],
    startChapterId: 'middle',
  });
});

it('starts at the last chapter when every chapter is known', () => {
  expect(evaluateEntries(['middle', 'later', 'unrelated', 'last'].map(buildHit))).toEqual({
    nextChapterId: null,
    knownChapterIds: chapterIds,
    startChapterId: 'last',
  });
});

it('ends after 12 questions, at the first undecided chapter', () => {
  const independentIds = createRange(15).map((index) => `chapter-${index}`);
  const attempts = buildAttempts(independentIds.slice(0, 12).map(buildHit));

  expect(evaluateDiagnostic(independentIds, attempts, library)).toMatchObject({
    nextChapterId: null,
    startChapterId: 'chapter-12',
  });
});
