import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { MIN_PICTURE_COUNT } from './checks/bankRules/pictureCount.js';
import { BANK_RULES, CHAPTER_RULES } from './checks/index.js';
import { collectImageIds } from './checks/questions.js';
import { findDuplicates } from './checks/rule.js';
import { catalogSchema, findSchemaFaults } from './checks/schemas.js';
import catalog from './generated/catalog.json';
import chapterLoaders from './generated/chapterLoaders.js';
import misconceptions from './generated/misconceptions.json';
import pictures from './generated/pictures.json';

const GENERATED_DIRECTORY = 'content/generated';

const chapters = Object.values(chapterLoaders).map((loadChapter) => loadChapter());

function getChapterContent(chapter) {
  const imageIds = collectImageIds(chapter);
  return { chapter, pictures: pictures.filter(({ id }) => imageIds.includes(id)), misconceptions };
}

/** Node cannot require a WebP file, so the paths are read from the source of the loaders. */
function readPicturePathsById() {
  const source = readFileSync(path.join(GENERATED_DIRECTORY, 'pictureLoaders.js'), 'utf8');
  const loaders = [...source.matchAll(/'(\w+)': \(\) => require\('(.+)'\)/g)];
  return new Map(
    loaders.map(([, id, modulePath]) => [id, path.join(GENERATED_DIRECTORY, modulePath)]),
  );
}

async function hashPixels(filePath) {
  return hash('sha256', await sharp(filePath).ensureAlpha().raw().toBuffer());
}

describe('every generated chapter', () => {
  const chapterContents = chapters.map(getChapterContent);

  it.each(CHAPTER_RULES)('passes $name', (rule) => {
    expect(chapterContents.flatMap(rule.check)).toEqual([]);
  });
});

describe('the generated bank', () => {
  const bank = { chapters, pictures, misconceptions, curriculumChapters: catalog.chapters };

  it.each(BANK_RULES)('passes $name', (rule) => {
    expect(rule.check(bank)).toEqual([]);
  });
});

describe('the generated catalog', () => {
  it('matches its schema', () => {
    expect(findSchemaFaults(catalogSchema, catalog)).toEqual([]);
  });

  it('lists each chapter with its question count', () => {
    const expectedEntries = chapters.map(({ id, questions }) => ({
      id,
      questionCount: questions.length,
    }));
    expect(catalog.chapters).toMatchObject(expectedEntries);
  });
});

describe('the picture files', () => {
  const pathsById = readPicturePathsById();
  // Pictures that differ only in alt text share a file.
  const filePaths = [...new Set(pathsById.values())];

  it('exist for every picture', () => {
    expect(pictures.filter(({ id }) => !existsSync(pathsById.get(id)))).toEqual([]);
  });

  it(`number at least ${MIN_PICTURE_COUNT}`, () => {
    expect(filePaths.length).toBeGreaterThanOrEqual(MIN_PICTURE_COUNT);
  });

  it('have different pixels', async () => {
    const pixelHashes = await Promise.all(filePaths.map(hashPixels));
    const repeatedHashes = findDuplicates(pixelHashes);
    expect(filePaths.filter((_, index) => repeatedHashes.includes(pixelHashes[index]))).toEqual([]);
  });
});
