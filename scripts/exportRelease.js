// Exports the iOS and Android release bundles to dist/, and fails if one is too large or contains
// development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from '../src/domain/collections.js';

const MAX_EXPORT_BYTES = 12_000_000;
const RELEASE_SOURCE_PATTERN = /^\/(index\.js$|(assets|content\/generated|node_modules|src)\/)/;

/** Returns the paths of the exported files. */
function exportPlatform(platform, outputDirectory, extraArguments = []) {
  const expoArguments = ['export', '--platform', platform, '--output-dir', outputDirectory];
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', ...expoArguments, ...extraArguments],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function checkSize(platform) {
  const filePaths = exportPlatform(platform, `dist/${platform}`);
  const byteCount = sumBy(filePaths, (filePath) => statSync(filePath).size);
  if (byteCount > MAX_EXPORT_BYTES) {
    throw new Error(
      `${platform} export must be at most ${MAX_EXPORT_BYTES} bytes, is ${byteCount}`,
    );
  }
  console.log(`${platform}: ${byteCount} bytes`);
}

// A second export, because `--source-maps` moves debug information out of the measured bytecode.
function checkSources(platform) {
  const filePaths = exportPlatform(platform, `dist/${platform}-mapped`, ['--source-maps']);
  const sourceMapPath = filePaths.find((filePath) => filePath.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // A source without a leading slash is one of Metro's virtual modules.
  const sourcePaths = sources.filter((source) => source.startsWith('/'));
  const unexpectedPaths = sourcePaths.filter((source) => !RELEASE_SOURCE_PATTERN.test(source));
  if (!sourcePaths.includes('/src/App.jsx') || unexpectedPaths.length > 0) {
    throw new Error(
      `${platform} bundle must hold the app and only release code, found ${unexpectedPaths}`,
    );
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}

for (const platform of ['android', 'ios']) {
  checkSize(platform);
  checkSources(platform);
}
