import escapeHtml from 'escape-html';
import { groupBy } from '../collections.js';
import { isTypedQuestion } from '../grading.js';
import { splitLines } from '../mathText.js';
import { ANSWER_KEY_CSS, renderAnswerKey } from './answerKeyHtml.js';
import { renderContentText, renderDocument, renderEach, renderHeader } from './documentHtml.js';

const COLUMN_COUNT = 2;
// Two choices of up to this many characters fit side by side.
const MAX_SHORT_CHOICE_LENGTH = 14;

const WORKSHEET_CSS = `
.fields { display: flex; align-items: baseline; gap: 8px; padding: 26px 0 12px; font-size: 14px; }
.fields span { flex: 1; border-bottom: 1px solid; }
.fields span:first-of-type { flex: 2.5; margin-right: 16px; }
.directions { padding-bottom: 9px; font-size: 13px; }
.question-row { display: flex; margin-bottom: -1px; border-block: 1px solid #999; break-inside: avoid; }
.question { display: flex; gap: 8px; width: 50%; padding: 12px 12px 12px 0; font-size: 15px; }
.question + .question { padding: 12px 0 12px 12px; border-left: 1px solid #999; }
.question-number { flex: none; width: 24px; font-weight: bold; }
.question-body { display: flex; flex: 1; flex-direction: column; gap: 9px; min-width: 0; }
.question .fraction { margin-block: 0.1em; font-size: 0.92em; }
.prompt p + p { margin-top: 3px; }
.question img, .question svg { display: block; width: 288px; max-width: 100%; height: auto; }
.choices { display: flex; flex-wrap: wrap; row-gap: 7px; padding-bottom: 14px; }
.choices li { display: flex; align-items: baseline; gap: 7px; width: 100%; }
.choices.short li { width: 50%; }
.choice-letter { flex: none; width: 21px; border: 1px solid; border-radius: 50%; font-size: 12px; font-weight: bold; line-height: 19px; text-align: center; }
.answer { display: flex; flex: 1 0 140px; align-items: flex-end; justify-content: flex-end; gap: 6px; }
img + .answer { flex-basis: 56px; }
.answer-line { flex: 0 1 130px; margin-bottom: 3px; border-bottom: 1.5px solid; }
`;

function renderPicture({ dataUri, width, height, altText }) {
  return `<img src="${dataUri}" width="${width}" height="${height}" alt="${escapeHtml(altText)}">`;
}

function renderFigure({ svg, width, height, altText }) {
  const attributes = `width="${width}" height="${height}" role="img" aria-label="${escapeHtml(altText)}"`;
  // A replacement string would expand the `$` of an amount in `altText`.
  return svg.replace('<svg', () => `<svg ${attributes}`);
}

function renderChoice({ letter, text }) {
  return `<li><span class="choice-letter">${letter}</span><p>${renderContentText(text)}</p></li>`;
}

function renderChoices(choices) {
  const areShort = choices.every(({ text }) => text.length <= MAX_SHORT_CHOICE_LENGTH);
  return `<ul class="choices ${areShort ? 'short' : ''}">${renderEach(choices, renderChoice)}</ul>`;
}

/** The space above the line is the room to work. */
function renderAnswerBlank(unit) {
  const line = '<span class="answer-line"></span>';
  return `<p class="answer">${unit === '$' ? unit + line : line + escapeHtml(unit ?? '')}</p>`;
}

function renderQuestion({ number, prompt, choices, question }, picturesById) {
  const lines = renderEach(splitLines(prompt), (line) => `<p>${renderContentText(line)}</p>`);
  return `<section class="question">
    <p class="question-number">${number}.</p>
    <div class="question-body">
      <div class="prompt">${lines}</div>
      ${question.imageId ? renderPicture(picturesById[question.imageId]) : ''}
      ${question.figure ? renderFigure(question.figure) : ''}
      ${question.kind === 'choice' ? renderChoices(choices) : ''}
      ${isTypedQuestion(question) ? renderAnswerBlank(question.unit) : ''}
    </div>
  </section>`;
}

/** These pages go to the child, so they never name a need. */
function renderQuestionPages({ chapter, theme, items }, picturesById) {
  const details = [theme.title, `Standard ${chapter.standardCode}`];
  const rows = groupBy(items, ({ number }) => Math.ceil(number / COLUMN_COUNT));
  const renderRow = (rowItems) =>
    `<div class="question-row">${renderEach(rowItems, (item) => renderQuestion(item, picturesById))}</div>`;
  return `${renderHeader({ documentType: 'Worksheet', title: chapter.title, details })}
    <p class="fields">Name <span></span> Date <span></span></p>
    <p class="directions"><b>Solve each problem.</b> Show your work. If there are choices, circle the letter of your answer.</p>
    ${renderEach([...rows.values()], renderRow)}`;
}

/**
 * @param {object} worksheet A result of `createWorksheet`.
 * @param {object} picturesById A `{ dataUri, width, height, altText }` for each of its pictures.
 */
export function renderWorksheetHtml(worksheet, picturesById) {
  return renderDocument({
    title: `Worksheet: ${worksheet.chapter.title}`,
    css: WORKSHEET_CSS + ANSWER_KEY_CSS,
    articles: [renderQuestionPages(worksheet, picturesById), renderAnswerKey(worksheet)],
  });
}
