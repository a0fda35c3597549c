import { formatCount } from '../numberFormat.js';
import { renderContentText, renderEach, renderHeader } from './documentHtml.js';

export const ANSWER_KEY_CSS = `
.key { margin-top: 6px; font-size: 12px; table-layout: fixed; }
.key th, .key td { padding: 3px 8px 3px 0; vertical-align: baseline; }
.key thead th:nth-child(1) { width: 5%; }
.key thead th:nth-child(2) { width: 34%; }
.mistake { display: flex; align-items: baseline; gap: 10px; }
.mistake > :first-child { flex: 0 0 40%; }
.mistake + .mistake { margin-top: 1px; }
.meanings { font-size: 12px; break-inside: avoid; }
.meanings p { margin-bottom: 6px; }
.focus { margin-top: 10px; padding: 8px 12px; border: 1.5px solid; border-radius: 8px; font-size: 12px; }
`;

function renderMistakeColumns(response, meaning) {
  return `<p class="mistake"><span>${renderContentText(response)}</span><span>${renderContentText(meaning)}</span></p>`;
}

function renderKeyRow({ number, answer, mistakes }) {
  const renderMistake = ({ response, misconception }) =>
    renderMistakeColumns(response, misconception.title);
  return `<tr>
    <td>${number}.</td>
    <td><b>${renderContentText(answer)}</b></td>
    <td>${renderEach(mistakes, renderMistake)}</td>
  </tr>`;
}

function renderMeaning({ title, description }) {
  return `<p><b>${renderContentText(title)}.</b> ${renderContentText(description)}</p>`;
}

function renderFocus({ title, remediationActivity }) {
  return `<div class="focus">
    <h3>This sheet works on one need: ${renderContentText(title)}</h3>
    <p><i>Try this first.</i> ${renderContentText(remediationActivity)}</p>
  </div>`;
}

function renderMarkingNote(items) {
  const hasFractionAnswer = items.some(({ question }) => question.kind === 'fraction');
  return `<p class="muted">
    ${hasFractionAnswer ? 'An equivalent fraction is right too, unless the question asks for a certain form.' : ''}
    One wrong answer can be a slip. When the same mistake shows up twice, ask the child to talk through the problem.
  </p>`;
}

export function renderAnswerKey({ chapter, targetMisconception, misconceptions, items }) {
  const details = ['For the teacher or parent', formatCount(items.length, 'question')];
  return `${renderHeader({ documentType: 'Answer key', title: chapter.title, details })}
    ${targetMisconception ? renderFocus(targetMisconception) : ''}
    <table class="key">
      <thead><tr>
        <th>No.</th>
        <th>Answer</th>
        <th>${renderMistakeColumns('Likely wrong answer', 'What it suggests')}</th>
      </tr></thead>
      <tbody>${renderEach(items, renderKeyRow)}</tbody>
    </table>
    <section class="meanings">
      <h2>What the mistakes mean</h2>
      ${renderEach(misconceptions, renderMeaning)}
      ${renderMarkingNote(items)}
    </section>`;
}
