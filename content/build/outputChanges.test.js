import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { sampleIllustration } from '../../test/support/sampleChapter.js';
import { applyOutputChanges, findOutputChanges } from './outputChanges.js';

const textFile = { path: 'content/generated/chapters/sample.json', text: '{}' };
const pictureFile = { path: 'assets/pictures/sample.webp', picture: sampleIllustration };

describe('output changes', () => {
  let rootDirectory;

  beforeEach(async () => {
    rootDirectory = mkdtempSync(path.join(tmpdir(), 'content-output-'));
    await applyOutputChanges(findOutputChanges([textFile, pictureFile], rootDirectory));
  });

  afterEach(() => rmSync(rootDirectory, { recursive: true }));

  it('finds no change after a build', () => {
    expect(findOutputChanges([textFile, pictureFile], rootDirectory)).toEqual({
      staleFiles: [],
      orphanPaths: [],
    });
  });

  it('finds only the file whose text changed', () => {
    const changes = findOutputChanges([{ ...textFile, text: '[]' }, pictureFile], rootDirectory);
    expect(changes.staleFiles).toMatchObject([{ text: '[]' }]);
  });

  it('deletes a file that the bank no longer lists', async () => {
    await applyOutputChanges(findOutputChanges([textFile], rootDirectory));
    expect(existsSync(path.join(rootDirectory, pictureFile.path))).toBe(false);
  });

  it('writes a picture as opaque WebP at three pixels per point', async () => {
    const metadata = await sharp(path.join(rootDirectory, pictureFile.path)).metadata();
    expect(metadata).toMatchObject({ format: 'webp', width: 120, height: 60, hasAlpha: false });
  });
});
