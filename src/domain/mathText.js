export const BLANK = '□';

// A fraction term is digits, a blank, a question mark or one lowercase letter that names an unknown.
const TERM = String.raw`\d+|[□?a-z]`;
// The lookarounds exclude dates, words such as "and/or", and digits that belong to a longer number.
const FRACTION = String.raw`(?<![\w/]|\d[.,:])(?:(\d+) )?(${TERM})/(${TERM})(?![\w/]|[.,]\d)`;
const MATH_PATTERN = new RegExp(`${FRACTION}|${BLANK}`, 'g');
const BOLD_PATTERN = /\*\*(.+?)\*\*/;

function parseRun(text, isBold) {
  const tokens = [];
  let textStartIndex = 0;
  for (const match of text.matchAll(MATH_PATTERN)) {
    const [source, whole = null, numerator, denominator] = match;
    tokens.push({ type: 'text', text: text.slice(textStartIndex, match.index), isBold });
    tokens.push(
      source === BLANK
        ? { type: 'blank', isBold }
        : { type: 'fraction', whole, numerator, denominator, isBold },
    );
    textStartIndex = match.index + source.length;
  }
  tokens.push({ type: 'text', text: text.slice(textStartIndex), isBold });
  return tokens.filter((token) => token.text !== '');
}

/**
 * Parses content text for the screen, speech, print and figure labels.
 * `3/4`, `2 3/4` and `□/8` are fractions, `□` is a blank and `**term**` is bold.
 * @param {string} text
 * @returns {Array<{ type: 'text', text: string, isBold: boolean }
 *   | { type: 'fraction', whole: string | null, numerator: string, denominator: string, isBold: boolean }
 *   | { type: 'blank', isBold: boolean }>}
 */
export function parseMathText(text) {
  // Splitting on a capture group puts the bold runs at the odd indexes.
  return text.split(BOLD_PATTERN).flatMap((run, index) => parseRun(run, index % 2 === 1));
}

/** Splits an explanation, example or summary into its non-empty lines. */
export function splitLines(text) {
  return text.split('\n').filter((line) => line.trim() !== '');
}
