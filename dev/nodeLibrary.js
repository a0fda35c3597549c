import { readFileSync } from 'node:fs';
import { createContentLibrary } from '../src/domain/contentLibrary.js';

const readGenerated = (name) => JSON.parse(readFileSync(`content/generated/${name}.json`, 'utf8'));

/** The real question bank for code that runs in Node, outside the bundler. */
export function createNodeLibrary() {
  return createContentLibrary({
    catalog: readGenerated('catalog'),
    loadChapter: (chapterId) => readGenerated(`chapters/${chapterId}`),
    loadMisconceptions: () => readGenerated('misconceptions'),
    loadStandards: () => readGenerated('standards'),
  });
}
