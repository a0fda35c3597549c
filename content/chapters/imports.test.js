import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { themes } from '../curriculum/themes.js';

const CHAPTERS_DIRECTORY = path.resolve('content/chapters');

/** Lists the imports of chapter code that is neither beside `filePath` nor in `sharedDirectory`. */
function listForeignImports(filePath, sharedDirectory) {
  const directory = path.dirname(filePath);
  return [...readFileSync(filePath, 'utf8').matchAll(/from '(\..+)';/g)]
    .map(([, specifier]) => path.resolve(directory, specifier))
    .filter((modulePath) => modulePath.startsWith(CHAPTERS_DIRECTORY))
    .filter((modulePath) => ![directory, sharedDirectory].includes(path.dirname(modulePath)))
    .map((modulePath) => `${filePath} imports ${modulePath}`);
}

describe('chapter source', () => {
  it.each(themes)('in $id imports no other chapter or theme', ({ id }) => {
    const themeDirectory = path.join(CHAPTERS_DIRECTORY, id);
    const sharedDirectory = path.join(themeDirectory, 'shared');
    const foreignImports = readdirSync(themeDirectory, { recursive: true })
      .filter((name) => name.endsWith('.js'))
      .flatMap((name) => listForeignImports(path.join(themeDirectory, name), sharedDirectory));
    expect(foreignImports).toEqual([]);
  });
});
