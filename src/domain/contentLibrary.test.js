import { buildLibrary, buildQuestions, getQuestionId } from '../../test/support/domainBuilders.js';
import { createContentLibrary } from './contentLibrary.js';

it('loads only the requested chapter, once', () => {
  const loadChapter = jest.fn((chapterId) => ({ questions: buildQuestions(chapterId) }));
  const catalog = { themes: [], chapters: [{ id: 'first' }, { id: 'second' }] };
  const library = createContentLibrary({ catalog, loadChapter });
  library.getQuestion(getQuestionId(0));
  library.getQuestion(getQuestionId(99));

  expect(loadChapter.mock.calls).toEqual([['first']]);
});

it.each([
  { method: 'getChapter', id: 'removed' },
  { method: 'getChapterContent', id: 'removed' },
  { method: 'getQuestion', id: getQuestionId(0, 'removed') },
  { method: 'getQuestion', id: getQuestionId(99) },
  { method: 'getMisconception', id: 'constructor' },
])('$method returns undefined for $id', ({ method, id }) => {
  expect(buildLibrary()[method](id)).toBeUndefined();
});

it('lists indirect prerequisites after direct ones', () => {
  const library = buildLibrary([
    { id: 'first' },
    { id: 'second', prerequisiteIds: ['first'] },
    { id: 'third', prerequisiteIds: ['second'] },
  ]);

  expect([...library.getPrerequisiteIds('third')]).toEqual(['second', 'first']);
});
