import { sortBy, unionById } from '../../src/domain/collections.js';
import { chapters } from '../curriculum/chapters.js';
import { buildChapter } from './buildChapter.js';
import { getChapterDefinition } from './chapterSource.js';

/** Builds `chapterIds` in memory: the chapters in curriculum order, the pictures sorted by id. */
export async function buildBank(chapterIds) {
  const definitions = chapterIds.map(getChapterDefinition);
  const builds = await Promise.all(
    chapters.filter((chapter) => definitions.includes(chapter)).map(({ id }) => buildChapter(id)),
  );
  const pictures = builds.flatMap((build) => build.pictures);
  return {
    chapters: builds.map((build) => build.chapter),
    pictures: sortBy(unionById([], pictures), (picture) => picture.id),
  };
}
