import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodePicture } from './encodePicture.js';
import { OUTPUT_DIRECTORIES } from './outputFiles.js';

function listFilePaths(directory) {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function isFileCurrent(file) {
  if (!existsSync(file.path)) return false;
  // A picture's name holds the hash of its SVG, and its bytes may vary by encoder version.
  return Boolean(file.picture) || readFileSync(file.path, 'utf8') === file.text;
}

/** Compares the result of `listOutputFiles` with the files under `rootDirectory`. */
export function findOutputChanges(outputFiles, rootDirectory) {
  const files = outputFiles.map((file) => ({ ...file, path: path.join(rootDirectory, file.path) }));
  const expectedPaths = new Set(files.map((file) => file.path));
  const existingPaths = OUTPUT_DIRECTORIES.flatMap((directory) =>
    listFilePaths(path.join(rootDirectory, directory)),
  );
  return {
    staleFiles: files.filter((file) => !isFileCurrent(file)),
    orphanPaths: existingPaths.filter((filePath) => !expectedPaths.has(filePath)),
  };
}

export async function applyOutputChanges({ staleFiles, orphanPaths }) {
  for (const file of staleFiles) {
    mkdirSync(path.dirname(file.path), { recursive: true });
    writeFileSync(file.path, file.picture ? await encodePicture(file.picture) : file.text);
  }
  for (const orphanPath of orphanPaths) rmSync(orphanPath);
}
