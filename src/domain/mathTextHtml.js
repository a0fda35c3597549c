import escapeHtml from 'escape-html';
import { BLANK, parseMathText } from './mathText.js';

const BLANK_HTML = '<span class="blank"></span>';

/** Uses borders only, because printing can drop backgrounds. */
export const MATH_TEXT_CSS = `
.number { white-space: nowrap; }
.fraction { display: inline-block; margin: 0 0.12em; font-size: 0.85em; line-height: 1.15; text-align: center; vertical-align: middle; }
.fraction > span { display: block; padding: 0 0.15em; }
.fraction > span + span { border-top: 1px solid; }
.blank { display: inline-block; width: 1em; height: 0.9em; margin: 0.1em; border: 1px solid; border-radius: 2px; vertical-align: middle; }
`;

function renderTerm(term) {
  return `<span>${term === BLANK ? BLANK_HTML : term}</span>`;
}

function renderToken(token) {
  if (token.type === 'blank') return BLANK_HTML;
  if (token.type === 'text') return escapeHtml(token.text).replaceAll('\n', '<br>');
  const terms = renderTerm(token.numerator) + renderTerm(token.denominator);
  return `<span class="number">${token.whole ?? ''}<span class="fraction">${terms}</span></span>`;
}

/** Renders math text as escaped HTML for printing. The page must include `MATH_TEXT_CSS`. */
export function renderMathTextHtml(text) {
  return parseMathText(text)
    .map((token) => (token.isBold ? `<b>${renderToken(token)}</b>` : renderToken(token)))
    .join('');
}
