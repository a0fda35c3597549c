// Rewrites money, clock times and units in one line of math text. Fractions stay as math text.
import { BLANK } from './mathText.js';
import { formatCount, formatNumberWords } from './numberFormat.js';

const UNITS = [
  { symbol: '°', singular: 'degree', plural: 'degrees' },
  { symbol: '¢', singular: 'cent', plural: 'cents' },
  { symbol: 'mm', singular: 'millimeter', plural: 'millimeters' },
  { symbol: 'cm', singular: 'centimeter', plural: 'centimeters' },
  { symbol: 'm', singular: 'meter', plural: 'meters' },
  { symbol: 'km', singular: 'kilometer', plural: 'kilometers' },
  { symbol: 'in', singular: 'inch', plural: 'inches', article: 'an' },
  { symbol: 'ft', singular: 'foot', plural: 'feet' },
  { symbol: 'yd', singular: 'yard', plural: 'yards' },
  { symbol: 'mi', singular: 'mile', plural: 'miles' },
  { symbol: 'g', singular: 'gram', plural: 'grams' },
  { symbol: 'kg', singular: 'kilogram', plural: 'kilograms' },
  { symbol: 'oz', singular: 'ounce', plural: 'ounces', article: 'an' },
  { symbol: 'lb', singular: 'pound', plural: 'pounds' },
  { symbol: 'mL', singular: 'milliliter', plural: 'milliliters' },
  { symbol: 'L', singular: 'liter', plural: 'liters' },
  { symbol: 'cup', singular: 'cup', plural: 'cups' },
  { symbol: 'pt', singular: 'pint', plural: 'pints' },
  { symbol: 'qt', singular: 'quart', plural: 'quarts' },
  { symbol: 'gal', singular: 'gallon', plural: 'gallons' },
  { symbol: 'sec', singular: 'second', plural: 'seconds' },
  { symbol: 'min', singular: 'minute', plural: 'minutes' },
  { symbol: 'hr', singular: 'hour', plural: 'hours', article: 'an' },
];

const UNIT_SYMBOL = UNITS.map((unit) => unit.symbol).join('|');
const UNIT_NAME = UNITS.flatMap((unit) => [unit.singular, unit.plural]).join('|');
// Anchoring a match at the first digit of a number keeps the search linear in the line's length.
const NUMBER_START = String.raw`(?<!\d[,./]?)`;
const QUANTITY = String.raw`${NUMBER_START}\d+(?:[,./]\d+)*|${BLANK}`;
// A quantity before one of these nouns is an adjective, as in "a 40 degree angle".
const MEASURED_NOUN = String.raw` (?:angle|bill|coin|mark|scoop|turn|wedge)s?\b`;

const UNIT_PATTERN = new RegExp(
  String.raw`(${QUANTITY}) ?(sq |square )?(${UNIT_SYMBOL})(?![\w’-])`,
  'g',
);
const PARENTHESIZED_UNIT_PATTERN = new RegExp(String.raw`\b(\w+) \((${UNIT_SYMBOL})\)`, 'g');
// The lookarounds exclude a mixed number, and an adjective as in "a 1/2 cup scoop".
const FRACTIONAL_UNIT_PATTERN = new RegExp(
  String.raw`(?<!\d |\b[Aa]n? )${NUMBER_START}(\d+/\d+) (${UNIT_NAME})\b(?!${MEASURED_NOUN})`,
  'g',
);
const ADJECTIVE_UNIT_PATTERN = new RegExp(
  String.raw`(\d (?:degree|dollar|cent))s(?=${MEASURED_NOUN})`,
  'g',
);
const DOLLAR_PATTERN = /\$(\d+(?:,\d{3})*)(?:\.(\d+))?/g;
const TIME_PATTERN = /\b(\d{1,2}):([0-5]\d)\b/g;
// The last period of "p.m." also ends the sentence, unless the sentence visibly continues.
const MERIDIEM_PATTERN = /\b([ap])\.m(?:\.(?= [a-z]|[,;:?!)])|(?=\.))/g;

// "in" is also a preposition, as in "7 in all" and "Which place is the 7 in?".
const TEXT_AFTER_INCHES_PATTERN =
  /^(\s*$|\s*[^\w\s$“□]| (long|wide|tall|high|deep|short|by|and|or|of|is|are|to|on|in|from|for|more|less)(er)?\b)/;
const TEXT_BEFORE_DIGIT_PATTERN = /\b(the|digit) $/i;

function findUnit(text) {
  return UNITS.find(({ symbol, singular, plural }) => [symbol, singular, plural].includes(text));
}

function spellDollars(_match, dollarDigits, centDigits = '00') {
  if (centDigits.length !== 2) return `${dollarDigits}.${centDigits} dollars`;
  const dollarWords = dollarDigits === '1' ? '1 dollar' : `${dollarDigits} dollars`;
  const centWords = formatCount(Number(centDigits), 'cent');
  if (centDigits === '00') return dollarWords;
  return dollarDigits === '0' ? centWords : `${dollarWords} and ${centWords}`;
}

function spellTime(_match, hourDigits, minuteDigits) {
  const hourWords = formatNumberWords(Number(hourDigits));
  const minute = Number(minuteDigits);
  if (minute === 0) return `${hourWords} o’clock`;
  return `${hourWords} ${minute < 10 ? 'oh ' : ''}${formatNumberWords(minute)}`;
}

function spellUnit(match, quantity, squarePrefix, symbol, index, line) {
  const isPreposition =
    symbol === 'in' &&
    squarePrefix !== 'sq ' &&
    (TEXT_BEFORE_DIGIT_PATTERN.test(line.slice(0, index)) ||
      !TEXT_AFTER_INCHES_PATTERN.test(line.slice(index + match.length)));
  const { singular, plural } = findUnit(symbol);
  if (isPreposition || symbol === singular) return match;
  return `${quantity} ${squarePrefix ? 'square ' : ''}${quantity === '1' ? singular : plural}`;
}

// "1 meter (m)" introduces the symbol, whereas "Length (m)" uses it.
function spellParenthesizedUnit(_match, precedingWord, symbol) {
  const unit = findUnit(symbol);
  const isIntroduction = findUnit(precedingWord) === unit;
  return `${precedingWord} (${isIntroduction ? `written ${symbol.toUpperCase()}` : unit.plural})`;
}

function spellFractionalUnit(_match, fraction, unitName) {
  const { article = 'a', singular } = findUnit(unitName);
  return `${fraction} of ${article} ${singular}`;
}

export function spellQuantities(line) {
  return line
    .replace(DOLLAR_PATTERN, spellDollars)
    .replace(TIME_PATTERN, spellTime)
    .replace(MERIDIEM_PATTERN, (_match, letter) => `${letter.toUpperCase()} M`)
    .replace(UNIT_PATTERN, spellUnit)
    .replace(PARENTHESIZED_UNIT_PATTERN, spellParenthesizedUnit)
    .replace(FRACTIONAL_UNIT_PATTERN, spellFractionalUnit)
    .replace(ADJECTIVE_UNIT_PATTERN, '$1');
}
