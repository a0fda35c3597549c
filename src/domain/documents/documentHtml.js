// Printed documents are static HTML: Android prints with JavaScript off, and iOS loads no local
// file. They use system fonts, and borders and SVG fills, because printing can drop backgrounds.
import escapeHtml from 'escape-html';
import { MATH_TEXT_CSS, renderMathTextHtml } from '../mathTextHtml.js';

/** US Letter, in points. */
export const PAGE_SIZE = { width: 612, height: 792 };
export const PAGE_MARGIN = 36;

const EXPRESSION_PATTERN = /\S+(?: [+−×÷=<>] \S+)+/g;
// A longer expression may not fit in a worksheet's column.
const MAX_UNBROKEN_EXPRESSION_LENGTH = 26;

// The `svg text` selector overrides the app's font, which a figure names and a web view lacks.
const BASE_CSS = `
* { box-sizing: border-box; margin: 0; padding: 0; }
body, svg text { font-family: "Helvetica Neue", Roboto, Arial, sans-serif; }
body { color: #000; line-height: 1.35; overflow-wrap: break-word; -webkit-text-size-adjust: none; }
article + article { break-before: page; }
header { display: flex; align-items: flex-end; justify-content: space-between; gap: 24px; padding-bottom: 7px; border-bottom: 3px solid; }
header > div { min-width: 0; }
header > p { flex: none; font-size: 12px; text-align: right; }
h1 { font-size: 24px; line-height: 1.2; }
h2 { margin: 16px 0 5px; font-size: 15px; break-after: avoid; }
h3 { font-size: 1em; }
ul { list-style: none; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { border-bottom: 1px solid #bbb; text-align: left; }
thead th, .overline { color: #444; font-size: 10px; font-weight: bold; letter-spacing: 0.04em; text-transform: uppercase; }
.muted { color: #444; }
`;

export function renderEach(items, renderItem) {
  return items.map(renderItem).join('');
}

/** Renders math text, joining each short expression with no-break spaces. */
export function renderContentText(text) {
  const joinExpression = (expression) =>
    expression.length > MAX_UNBROKEN_EXPRESSION_LENGTH
      ? expression
      : expression.replaceAll(' ', '\u00a0');
  return renderMathTextHtml(text.replace(EXPRESSION_PATTERN, joinExpression));
}

/** Takes plain text. `details` are the lines at the right of the title. */
export function renderHeader({ documentType, title, details }) {
  return `<header>
    <div><p class="overline">Fourleaf Math · ${documentType}</p><h1>${escapeHtml(title)}</h1></div>
    <p>${details.map(escapeHtml).join('<br>')}</p>
  </header>`;
}

/** @param {string[]} document.articles HTML fragments, each of which starts on a new page. */
export function renderDocument({ title, css, articles }) {
  return `<!doctype html>
<html lang="en-US">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>${BASE_CSS}${MATH_TEXT_CSS}${css}</style>
</head>
<body>${renderEach(articles, (article) => `<article>${article}</article>`)}</body>
</html>`;
}

/** Sets the page size and margins in CSS, for a renderer that has no option for them. */
export function addPageRule(html) {
  const pageRule = `@page { size: letter; margin: ${PAGE_MARGIN}pt; }`;
  return html.replace('</style>', `${pageRule}</style>`);
}
