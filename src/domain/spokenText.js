import { BLANK, parseMathText, splitLines } from './mathText.js';
import { formatDenominatorWords, formatNumberWords } from './numberFormat.js';
import { spellQuantities } from './spokenQuantities.js';

const SYMBOL_WORDS = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divided by',
  '=': 'equals',
  '≠': 'does not equal',
  '≈': 'is about',
  '<': 'is less than',
  '>': 'is greater than',
  '≤': 'is at most',
  '≥': 'is at least',
  '%': 'percent',
  '…': 'and so on',
  '°': 'degrees',
  '¢': 'cents',
  $: 'dollars',
};
const SYMBOL_PATTERN = new RegExp(`[${Object.keys(SYMBOL_WORDS).join('')}]`, 'g');

const SYMBOL_NAMES = { '<': 'less-than', '>': 'greater-than', '=': 'equals' };
const NAMED_SYMBOL_PATTERN = /\b(symbol|sign) ([<>=])/g;

const GROUPING_PATTERN = /\(([^()+−×÷]*[+−×÷][^()]*)\)/g;
const CAPITAL_LETTERS_PATTERN = /\b[A-Z]{2,4}\b/g;
const DIGITS_OR_BLANKS_PATTERN = /[\d□](?:[,.]?[\d□])+/g;
// Unlike the question mark that ends a sentence, one that stands for an unknown follows a space.
const UNKNOWN_MARK_PATTERN = /(?<=^| )\?(?!\/)/g;

function nameSymbolsInProse(line) {
  return line
    .replaceAll('< or >', 'the symbol < or the symbol >')
    .replace(NAMED_SYMBOL_PATTERN, (_match, noun, symbol) => `${SYMBOL_NAMES[symbol]} ${noun}`);
}

/** A number with a missing digit, such as 4□,512, has no name and is read digit by digit. */
function spellIncompleteNumber(digits) {
  if (!digits.includes(BLANK)) return digits;
  return [...digits.replaceAll(',', '')].join(' ').replaceAll('.', 'point');
}

function spellTerm(term) {
  if (term === BLANK || term === '?') return 'blank';
  return /^\d{1,9}$/.test(term) ? formatNumberWords(Number(term)) : term;
}

// Other ordinals above 100 are ambiguous: 7/200 as "seven two hundredths" sounds like 7 2/100.
function hasOrdinalName(denominator) {
  return (denominator > 0 && denominator <= 100) || denominator === 1000;
}

function spellFraction({ whole, numerator, denominator }) {
  const denominatorWords = hasOrdinalName(Number(denominator))
    ? formatDenominatorWords(Number(denominator), Number(numerator))
    : `over ${spellTerm(denominator)}`;
  const fractionWords = `${spellTerm(numerator)} ${denominatorWords}`;
  return whole === null ? fractionWords : `${spellTerm(whole)} and ${fractionWords}`;
}

function spellToken(token) {
  if (token.type === 'fraction') return spellFraction(token);
  return token.type === 'blank' ? ' blank ' : token.text;
}

function spellLine(line) {
  const mathText = nameSymbolsInProse(spellQuantities(line.replaceAll('**', '')))
    .replace(/(?<=[\d□]) R ?(?=[\d□])/g, ' remainder ')
    .replace(DIGITS_OR_BLANKS_PATTERN, spellIncompleteNumber)
    .replace(UNKNOWN_MARK_PATTERN, 'question mark');
  return parseMathText(mathText)
    .map(spellToken)
    .join('')
    .replace(GROUPING_PATTERN, ' open parenthesis, $1, close parenthesis ')
    .replaceAll(' - ', ' − ')
    .replace(SYMBOL_PATTERN, (symbol) => ` ${SYMBOL_WORDS[symbol]} `)
    .replace(CAPITAL_LETTERS_PATTERN, (letters) => [...letters].join(' '))
    .replace(/\s+/g, ' ')
    .replace(/ ([.,;?!:])(?!\d)/g, '$1')
    .trim();
}

/** Converts math text to the words that a teacher would say, for speech and screen readers. */
export function getSpokenText(text) {
  return splitLines(text).map(spellLine).join('\n');
}
