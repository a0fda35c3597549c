import { formatCsv } from '../csv.js';
import { formatIsoDate } from '../dateFormat.js';
import { getTaughtStandards } from './report.js';

/** The cell is empty until a chapter is started, so that it does not lower a spreadsheet's average. */
function getMasteryCell({ totals }) {
  return totals.startedCount > 0 ? totals.percentage : null;
}

function createRow(report) {
  return [
    report.player.name,
    report.lastPlayed ? formatIsoDate(report.lastPlayed) : null,
    report.totals.quizCount,
    report.totals.triedCount,
    report.totals.correctCount,
    report.starCount,
    ...[report, ...report.themes, ...report.standards].map(getMasteryCell),
    report.activeNeeds.map((need) => need.title).join('; '),
  ];
}

/** @param {object[]} reports Results of `createReport`. Each becomes a row. */
export function formatGradebookCsv(reports, library) {
  const masterySubjects = [
    'Overall',
    ...library.themes.map((theme) => theme.title),
    ...getTaughtStandards(library).map((standard) => standard.code),
  ];
  const fields = [
    'Name',
    'Last played',
    'Quizzes finished',
    'Questions tried',
    'Questions right',
    'Stars',
    ...masterySubjects.map((subject) => `${subject} mastery %`),
    'Needs',
  ];
  return formatCsv({ fields, rows: reports.map(createRow) });
}
