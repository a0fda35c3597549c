// `npm run feedback:export [-- <path>]`. It writes a file, because npm prints its banner to stdout.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { formatCsv } from '../../src/domain/csv.js';
import { formatCount } from '../../src/domain/numberFormat.js';
import { runWithClient } from './database.js';
import { selectAllFeedback } from './feedbackRepository.js';
import { readSetting } from './settings.js';

const OWNER_ONLY_FILE_MODE = 0o600;

async function exportFeedback(outputPath = 'output/feedback.csv') {
  const table = await runWithClient(readSetting(process.env, 'DATABASE_URL'), selectAllFeedback);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, formatCsv(table), { mode: OWNER_ONLY_FILE_MODE });
  // On stderr, so that someone who redirects stdout still sees where the CSV is.
  console.error(`Wrote ${formatCount(table.rows.length, 'message')} to ${outputPath}`);
}

exportFeedback(process.argv[2]).catch((error) => {
  // A refused connection to a host with several addresses has an empty message.
  console.error(`Export failed: ${error.message || error.code}`);
  process.exitCode = 1;
});
