import catalog from '@content/generated/catalog.json';
import chapterLoaders from '@content/generated/chapterLoaders';
import { createContentLibrary } from '@/domain/contentLibrary';

export const library = createContentLibrary({
  catalog,
  loadChapter: (chapterId) => chapterLoaders[chapterId](),
  loadMisconceptions: () => require('@content/generated/misconceptions.json'),
  loadStandards: () => require('@content/generated/standards.json'),
});
