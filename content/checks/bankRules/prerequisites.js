import { indexById } from '../../../src/domain/collections.js';
import { createRule } from '../rule.js';

function collectTransitivePrerequisiteIds(chapter, chaptersById) {
  const ids = new Set(chapter.prerequisiteIds);
  // Iterating a Set also visits the entries that are added during the iteration.
  for (const id of ids) {
    chaptersById[id]?.prerequisiteIds.forEach((prerequisiteId) => ids.add(prerequisiteId));
  }
  return ids;
}

function findFaults(chapter, { curriculumChapters }) {
  const chaptersById = indexById(curriculumChapters);
  return [
    ...chapter.prerequisiteIds
      .filter((id) => !chaptersById[id])
      .map((id) => `prerequisite "${id}" matches no chapter`),
    collectTransitivePrerequisiteIds(chapter, chaptersById).has(chapter.id) &&
      'prerequisiteIds form a cycle',
  ];
}

export default createRule('prerequisites', (bank) => bank.curriculumChapters, findFaults);
