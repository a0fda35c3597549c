import { getMessages, matchMessage } from '../../../test/support/contentCheckFixtures.js';
import { chapters } from '../../curriculum/chapters.js';
import rule from './prerequisites.js';

describe('prerequisites', () => {
  it('accepts the curriculum', () => {
    expect(getMessages(rule, { curriculumChapters: chapters })).toEqual([]);
  });

  it('rejects an unknown prerequisite', () => {
    const curriculumChapters = [{ id: 'area', prerequisiteIds: ['algebra'] }];
    expect(getMessages(rule, { curriculumChapters })).toEqual(matchMessage('"algebra"'));
  });

  it('reports each chapter of a cycle', () => {
    const curriculumChapters = [
      { id: 'area', prerequisiteIds: ['perimeter'] },
      { id: 'perimeter', prerequisiteIds: ['area'] },
      { id: 'volume', prerequisiteIds: ['area'] },
    ];
    const itemIds = rule.check({ curriculumChapters }).map((finding) => finding.itemId);
    expect(itemIds).toEqual(['area', 'perimeter']);
  });
});
