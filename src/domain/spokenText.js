import { BLANK, parseMathText, splitLines } from './mathText.js';
import { formatCount, formatDenominatorWords, formatNumberWords } from './numberFormat.js';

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
  $: 'dollars',
};
const SYMBOL_PATTERN = new RegExp(`[${Object.keys(SYMBOL_WORDS).join('')}]`, 'g');

const UNIT_WORDS = {
  '°': { singular: 'degree', plural: 'degrees' },
  '¢': { singular: 'cent', plural: 'cents' },
  mm: { singular: 'millimeter', plural: 'millimeters' },
  cm: { singular: 'centimeter', plural: 'centimeters' },
  m: { singular: 'meter', plural: 'meters' },
  km: { singular: 'kilometer', plural: 'kilometers' },
  in: { singular: 'inch', plural: 'inches' },
  ft: { singular: 'foot', plural: 'feet' },
  yd: { singular: 'yard', plural: 'yards' },
  mi: { singular: 'mile', plural: 'miles' },
  g: { singular: 'gram', plural: 'grams' },
  kg: { singular: 'kilogram', plural: 'kilograms' },
  oz: { singular: 'ounce', plural: 'ounces' },
  lb: { singular: 'pound', plural: 'pounds' },
  mL: { singular: 'milliliter', plural: 'milliliters' },
  L: { singular: 'liter', plural: 'liters' },
  pt: { singular: 'pint', plural: 'pints' },
  qt: { singular: 'quart', plural: 'quarts' },
  gal: { singular: 'gallon', plural: 'gallons' },
  sec: { singular: 'second', plural: 'seconds' },
  min: { singular: 'minute', plural: 'minutes' },
  hr: { singular: 'hour', plural: 'hours' },
};
const QUANTITY = String.raw`(?:\d+ (?=\d+/))?[\d${BLANK}](?:[\d,./]*\d)?`;
const UNIT_PATTERN = new RegExp(
  String.raw`(${QUANTITY}) ?(sq |square )?(${Object.keys(UNIT_WORDS).join('|')})(?![\w’-])`,
  'g',
);
// "in" is also a preposition, as in "7 in all" and "Which place is the 7 in?".
const TEXT_AFTER_INCHES =
  /^(\s*$|\s*[^\w\s$“□]| (long|wide|tall|high|deep|short|by|and|or|of|is|are|to|on|in|from|for|more|less)(er)?\b)/;
const TEXT_BEFORE_DIGIT = /\b(the|digit) $/i;

const DOLLAR_PATTERN = /\$(\d+(?:,\d{3})*)(?:\.(\d+))?/g;
const GROUPING_PATTERN = /\(([^()]*[+−×÷][^()]*)\)/g;
const POINT_NAMES_PATTERN = /\b[A-Z]{2,4}\b/g;

function spellDollars(_match, dollarDigits, centDigits = '00') {
  if (centDigits.length !== 2) return `${dollarDigits}.${centDigits} dollars`;
  const dollarWords = formatCount(Number(dollarDigits.replaceAll(',', '')), 'dollar');
  const centWords = formatCount(Number(centDigits), 'cent');
  if (centDigits === '00') return dollarWords;
  return dollarDigits === '0' ? centWords : `${dollarWords} and ${centWords}`;
}

function spellUnit(match, quantity, squarePrefix, unit, index, line) {
  const isPreposition =
    unit === 'in' &&
    squarePrefix !== 'sq ' &&
    (TEXT_BEFORE_DIGIT.test(line.slice(0, index)) ||
      !TEXT_AFTER_INCHES.test(line.slice(index + match.length)));
  if (isPreposition) return match;
  const isSingular = /^(1|\d+\/\d+)$/.test(quantity);
  const unitWord = UNIT_WORDS[unit][isSingular ? 'singular' : 'plural'];
  return `${quantity} ${squarePrefix ? 'square ' : ''}${unitWord}`;
}

function isSpellableNumber(term) {
  return /^\d{1,9}$/.test(term);
}

function spellTerm(term) {
  if (term === BLANK || term === '?') return 'blank';
  return isSpellableNumber(term) ? formatNumberWords(Number(term)) : term;
}

function spellFraction({ whole, numerator, denominator }) {
  const denominatorWords =
    isSpellableNumber(denominator) && Number(denominator) > 0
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
  const lineWithUnits = line
    .replaceAll('**', '')
    .replace(DOLLAR_PATTERN, spellDollars)
    .replace(UNIT_PATTERN, spellUnit)
    .replace(/(?<=[\d□]) R (?=[\d□])/g, ' remainder ');
  return parseMathText(lineWithUnits)
    .map(spellToken)
    .join('')
    .replace(GROUPING_PATTERN, ' open parenthesis, $1, close parenthesis ')
    .replaceAll(' - ', ' − ')
    .replace(SYMBOL_PATTERN, (symbol) => ` ${SYMBOL_WORDS[symbol]} `)
    .replace(POINT_NAMES_PATTERN, (letters) => [...letters].join(' '))
    .replace(/\s+/g, ' ')
    .replace(/ ([.,?!:])/g, '$1')
    .trim();
}

/** Converts math text to the words that a teacher would say, for speech and screen readers. */
export function getSpokenText(text) {
  return splitLines(text).map(spellLine).join('\n');
}
