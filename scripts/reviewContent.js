import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { assembleChapter } from '../content/build/assembleChapter.js';
import { loadChapterSource, loadIllustration } from '../content/build/chapterSource.js';
import { checkChapter } from '../content/checks/index.js';
import { createBlindReview, gradeBlindResponses } from '../content/review/blindReview.js';
import { createChapterReview } from '../content/review/chapterReview.js';
import { renderContactSheets } from '../content/review/contactSheets.js';
import { formatCount } from '../src/domain/numberFormat.js';

const USAGE = 'Usage: npm run content:review -- [--blind | --grade] <chapterId>...';
const REVIEW_DIRECTORY = 'output/review';
const BLIND_DIRECTORY = 'output/blind';

function reportFailure(failure) {
  console.error(failure);
  process.exitCode = 1;
}

async function writeReview(directory, { text, sheetEntries }) {
  mkdirSync(directory, { recursive: true });
  for (const name of readdirSync(directory)) {
    if (name.endsWith('.png')) rmSync(`${directory}/${name}`);
  }
  const sheets = await renderContactSheets(sheetEntries);
  const files = [
    { name: 'questions.txt', data: `${text}\n` },
    ...sheets.map((data, index) => ({ name: `sheet-${index + 1}.png`, data })),
  ];
  for (const { name, data } of files) {
    writeFileSync(`${directory}/${name}`, data);
    console.log(`  wrote ${directory}/${name}`);
  }
}

async function assembleWithoutIllustration(chapterId) {
  return assembleChapter({ ...(await loadChapterSource(chapterId)), illustration: null });
}

async function reviewChapter(chapterId) {
  const source = await loadChapterSource(chapterId);
  const problems = [];
  const illustration = await loadIllustration(chapterId).catch((error) => {
    problems.push({ rule: 'scene', itemId: chapterId, message: error.message });
    return null;
  });
  const build = assembleChapter({ ...source, illustration });
  await writeReview(`${REVIEW_DIRECTORY}/${chapterId}`, createChapterReview(build));
  problems.push(...checkChapter(build));
  for (const { rule, itemId, message } of problems) {
    reportFailure(`  [${rule}] ${itemId}: ${message}`);
  }
  const counts = [
    formatCount(build.chapter.questions.length, 'question'),
    formatCount(build.pictures.length, 'picture'),
    formatCount(problems.length, 'problem'),
  ];
  console.log(`  ${counts.join(', ')}`);
}

async function writeBlindReview(chapterId) {
  const build = await assembleWithoutIllustration(chapterId);
  await writeReview(`${BLIND_DIRECTORY}/${chapterId}`, createBlindReview(build));
}

async function gradeBlindReview(chapterId) {
  const { chapter } = await assembleWithoutIllustration(chapterId);
  const answersText = readFileSync(`${BLIND_DIRECTORY}/${chapterId}/answers.json`, 'utf8');
  const results = gradeBlindResponses(chapter, JSON.parse(answersText));
  const mismatches = results.filter((result) => result.verdict !== 'correct');
  for (const { number, question, response, verdict } of mismatches) {
    reportFailure(
      `  ${number} ${question.id}: ${verdict}, expected "${question.answer}", received "${response}"`,
    );
  }
  console.log(`  ${results.length - mismatches.length} of ${results.length} match the key`);
}

function selectCommand({ blind, grade }) {
  if (grade) return gradeBlindReview;
  return blind ? writeBlindReview : reviewChapter;
}

const { values: options, positionals: chapterIds } = parseArgs({
  options: { blind: { type: 'boolean' }, grade: { type: 'boolean' } },
  allowPositionals: true,
});
if (chapterIds.length === 0) reportFailure(USAGE);

const runCommand = selectCommand(options);
for (const chapterId of chapterIds) {
  console.log(chapterId);
  await runCommand(chapterId).catch(reportFailure);
}
