import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';
import { buildPayload } from '../../test/support/feedbackBuilders.js';
import { postFeedback, runCommand, setUpResources } from '../support/testEnvironment.js';

const { createDatabase, startServer } = setUpResources(afterEach);
let outputPath;

beforeEach(async () => {
  outputPath = path.join(await mkdtemp(path.join(tmpdir(), 'feedback-export-')), 'feedback.csv');
});

afterEach(() => rm(path.dirname(outputPath), { recursive: true }));

function runExport(environment) {
  const command = ['npm', '--no-update-notifier', 'run', 'feedback:export', '--', outputPath];
  return runCommand(command, environment);
}

async function exportPayloads(payloads) {
  const database = await createDatabase();
  const server = await startServer(database);
  for (const payload of payloads) await postFeedback(server, payload);
  expect(await runExport({ DATABASE_URL: database.url })).toMatchObject({ exitCode: 0 });
  return readFile(outputPath, 'utf8');
}

const parseRows = (csv) => Papa.parse(csv, { header: true }).data;

it('writes only a byte order mark and the headings when there is no feedback', async () => {
  expect(await exportPayloads([])).toBe(
    '\ufeffreceivedAt,category,message,chapterId,questionId,appVersion,createdAt,id\r\n',
  );
});

it('writes one row per message, newest first', async () => {
  const olderPayload = buildPayload({ message: 'Línea "uno", 第一行\nsecond line 🍀' });
  const newerPayload = buildPayload();
  const receivedAt = expect.stringMatching(/^\d{4}-\d\d-\d\dT.+Z$/);
  expect(parseRows(await exportPayloads([olderPayload, newerPayload]))).toEqual([
    { ...newerPayload, receivedAt },
    { ...olderPayload, receivedAt },
  ]);
});

it('keeps a multi-line message that starts with = as text', async () => {
  const csv = await exportPayloads([buildPayload({ message: '=3+4 is wrong\nIt should be 8' })]);
  expect(parseRows(csv)[0].message).toBe("'=3+4 is wrong\nIt should be 8");
});

it('fails with one line when DATABASE_URL is missing', async () => {
  expect(await runExport()).toEqual({
    exitCode: 1,
    errorLines: [expect.stringContaining('Set DATABASE_URL to')],
  });
});
