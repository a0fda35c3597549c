import { buildLibrary } from '../../test/support/domainBuilders.js';
import { listKnowledgeStates } from './knowledgeStates.js';

it('lists the proper subsets that are closed under prerequisites, through other themes too', () => {
  const library = buildLibrary([
    { id: 'a' },
    { id: 'b' },
    { id: 'external', themeId: 'other', prerequisiteIds: ['a'] },
    { id: 'c', prerequisiteIds: ['external'] },
  ]);

  expect(listKnowledgeStates('theme', library)).toEqual([[], ['a'], ['b'], ['a', 'b'], ['a', 'c']]);
});
