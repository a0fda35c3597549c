// Every list on a report's first page has a maximum length, so the page cannot overflow.
import escapeHtml from 'escape-html';
import { groupBy } from '../collections.js';
import { formatDate } from '../dateFormat.js';
import { describeNeedFrequency } from '../needs.js';
import { formatNumber } from '../numberFormat.js';
import { renderContentText, renderDocument, renderEach, renderHeader } from './documentHtml.js';
import { describeAccuracy, describeNoNeeds, NO_STRENGTHS_TEXT } from './report.js';

const MAX_DETAILED_NEED_COUNT = 3;
const MAX_NEED_TITLE_COUNT = 4;
const NOTE_LINES_PER_UNUSED_NEED = 3;

const REPORT_CSS = `
body { font-size: 12px; line-height: 1.3; }
.figures { display: flex; justify-content: space-between; padding: 8px 0; border-bottom: 1px solid #bbb; }
.figures b { font-size: 18px; }
h2 { margin-top: 13px; }
th, td { padding: 2px 0; }
.value { padding-left: 12px; text-align: right; white-space: nowrap; }
.percentage { display: inline-block; width: 36px; }
.bar { vertical-align: middle; }
.themes .bar { width: 190px; }
.columns { display: flex; gap: 24px; }
.columns > * { flex: 1; min-width: 0; }
.need { gap: 14px; margin-bottom: 6px; padding: 6px 10px; border: 1px solid; border-radius: 8px; font-size: 11.5px; break-inside: avoid; }
.need > :last-child { padding-left: 14px; border-left: 1px solid #bbb; }
.need .muted { margin-top: 2px; font-size: 10px; }
.titles { margin-top: 5px; }
.note-line { height: 30px; border-bottom: 1px solid #bbb; }
.standards { font-size: 11px; }
.standards th, .standards td { padding: 1.5px 0; }
.standards tbody th { padding-top: 7px; border-bottom-color: #000; }
.standards .code { padding-right: 10px; white-space: nowrap; }
.standards .bar { width: 60px; }
.legend { margin-top: 6px; font-size: 10px; }
`;

function renderMasteryBar({ percentage }) {
  return `<svg class="bar" height="10" aria-hidden="true">
    <rect width="${percentage}%" height="10" fill="#333"/>
    <rect width="100%" height="10" fill="none" stroke="#333" stroke-width="1.5"/>
  </svg><b class="percentage">${percentage}%</b>`;
}

function renderFigures({ totals, starCount, lastPlayed }) {
  const figures = [
    { label: 'Overall mastery', value: `${totals.percentage}%` },
    { label: 'Chapters started', value: `${totals.startedCount} of ${totals.chapterCount}` },
    { label: 'Quizzes finished', value: formatNumber(totals.quizCount) },
    { label: 'Stars', value: starCount },
    { label: 'Last played', value: lastPlayed ? formatDate(lastPlayed) : 'Not yet' },
  ];
  const renderFigure = ({ label, value }) =>
    `<div><p class="overline">${label}</p><b>${value}</b></div>`;
  return `<div class="figures">${renderEach(figures, renderFigure)}</div>`;
}

function renderThemeRow({ title, totals }) {
  return `<tr>
    <th>${escapeHtml(title)}</th>
    <td class="value">${totals.startedCount} of ${totals.chapterCount}</td>
    <td class="value">${describeAccuracy(totals)}</td>
    <td class="value">${renderMasteryBar(totals)}</td>
  </tr>`;
}

function renderThemes(themes) {
  return `<h2>Mastery by theme</h2>
    <table class="themes">
      <thead><tr>
        <th>Theme</th>
        <th class="value">Chapters started</th>
        <th class="value">Questions tried</th>
        <th class="value">Mastery</th>
      </tr></thead>
      <tbody>${renderEach(themes, renderThemeRow)}</tbody>
    </table>
    <p class="legend muted">Mastery grows through the year: it is the share of all questions, tried or not, last answered right. An answer after a clue counts half.</p>`;
}

function renderChapterList({ heading, chapters, emptyText }) {
  const renderRow = ({ title, totals }) =>
    `<tr><td>${escapeHtml(title)}</td><td class="value">${describeAccuracy(totals)}</td></tr>`;
  const table = `<table>${renderEach(chapters, renderRow)}</table>`;
  return `<section><h2>${heading}</h2>${chapters.length > 0 ? table : `<p>${emptyText}</p>`}</section>`;
}

function renderNeed(need) {
  return `<div class="need columns">
    <div>
      <h3>${renderContentText(need.title)}</h3>
      <p>${renderContentText(need.description)}</p>
      <p class="muted">${describeNeedFrequency(need)}</p>
    </div>
    <p><b>Try this for 5 minutes.</b> ${renderContentText(need.remediationActivity)}</p>
  </div>`;
}

function renderNeedTitles(label, needs) {
  if (needs.length === 0) return '';
  const titles = needs.slice(0, MAX_NEED_TITLE_COUNT).map((need) => need.title);
  const omittedCount = needs.length - titles.length;
  if (omittedCount > 0) titles.push(`and ${omittedCount} more in the app`);
  return `<p class="titles"><b>${label}:</b> ${renderContentText(titles.join(' · '))}</p>`;
}

/** Ruled lines take the space that the needs leave. */
function renderNotes(needCount) {
  const lineCount = (MAX_DETAILED_NEED_COUNT - needCount) * NOTE_LINES_PER_UNUSED_NEED;
  return lineCount > 0 ? `<h2>Notes</h2>${'<div class="note-line"></div>'.repeat(lineCount)}` : '';
}

function renderSummary(report) {
  const { player, activeNeeds } = report;
  const chapterLists = [
    { heading: 'Strengths', chapters: report.strongChapters, emptyText: NO_STRENGTHS_TEXT },
    {
      heading: 'Practice next',
      chapters: report.practiceChapters,
      emptyText: 'Every open chapter is going well.',
    },
  ];
  return `${renderFigures(report)}
    ${renderThemes(report.themes)}
    <div class="columns">${renderEach(chapterLists, renderChapterList)}</div>
    <h2>Needs and activities</h2>
    ${activeNeeds.length === 0 ? `<p>${describeNoNeeds(player)}</p>` : ''}
    ${renderEach(activeNeeds.slice(0, MAX_DETAILED_NEED_COUNT), renderNeed)}
    ${renderNeedTitles('Also seen', activeNeeds.slice(MAX_DETAILED_NEED_COUNT))}
    ${renderNeedTitles('Already fixed', report.resolvedNeeds)}
    ${renderNotes(activeNeeds.length)}`;
}

function renderStandardRow({ code, summary, totals }) {
  const isStarted = totals.startedCount > 0;
  return `<tr class="${isStarted ? '' : 'muted'}">
    <td class="code">${code}</td>
    <td>${escapeHtml(summary)}</td>
    <td class="value">${describeAccuracy(totals)}</td>
    <td class="value">${isStarted ? renderMasteryBar(totals) : ''}</td>
  </tr>`;
}

function renderDomain([domain, standards]) {
  return `<tbody><tr><th colspan="4">${escapeHtml(domain)}</th></tr>${renderEach(standards, renderStandardRow)}</tbody>`;
}

function renderStandards(standards) {
  const standardsByDomain = groupBy(standards, (standard) => standard.domain);
  return `<h2>Mastery by Common Core standard</h2>
    <table class="standards">
      <thead><tr>
        <th colspan="2">Standard</th>
        <th class="value">Questions tried</th>
        <th class="value">Mastery</th>
      </tr></thead>
      ${renderEach([...standardsByDomain], renderDomain)}
    </table>`;
}

function renderPages(report, date) {
  const header = renderHeader({
    documentType: 'Progress report',
    title: report.player.name,
    details: ['Fourth-grade math', formatDate(date)],
  });
  return [header + renderSummary(report), header + renderStandards(report.standards)];
}

/** @param {object[]} reports Results of `createReport`, one per child. */
export function renderReportHtml(reports, date) {
  return renderDocument({
    title: 'Progress report',
    css: REPORT_CSS,
    articles: reports.flatMap((report) => renderPages(report, date)),
  });
}
