// Usage: npm run content:build -- [--check] [<chapterId>...]
import { parseArgs } from 'node:util';
import { buildBank } from '../content/build/buildBank.js';
import { applyOutputChanges, findOutputChanges } from '../content/build/outputChanges.js';
import { listOutputFiles } from '../content/build/outputFiles.js';
import { chapters } from '../content/curriculum/chapters.js';
import { sumBy } from '../src/domain/collections.js';

function reportStaleOutput({ staleFiles, orphanPaths }) {
  for (const file of staleFiles) console.error(`Missing or stale: ${file.path}`);
  for (const orphanPath of orphanPaths) console.error(`Orphaned: ${orphanPath}`);
  if (staleFiles.length + orphanPaths.length === 0) return;
  console.error('Run `npm run content:build` and commit the result.');
  process.exitCode = 1;
}

const { values: options, positionals: chapterIds } = parseArgs({
  options: { check: { type: 'boolean' } },
  allowPositionals: true,
});

const bank = await buildBank(chapterIds.length > 0 ? chapterIds : chapters.map(({ id }) => id));
const questionCount = sumBy(bank.chapters, (chapter) => chapter.questions.length);
console.log(
  `Chapters: ${bank.chapters.length}. Questions: ${questionCount}. Pictures: ${bank.pictures.length}.`,
);

const changes = findOutputChanges(listOutputFiles(bank), '.');
if (options.check) {
  reportStaleOutput(changes);
} else {
  await applyOutputChanges(changes);
  console.log(
    `Files written: ${changes.staleFiles.length}. Deleted: ${changes.orphanPaths.length}.`,
  );
}
