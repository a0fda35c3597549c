import { formatNumber, formatNumberWords } from '../../src/domain/numberFormat.js';

const VOWEL_SOUND_PATTERN = /^(?!one|uni|use)([aeiou]|hour)/i;
const ORDINAL_RULES = new Intl.PluralRules('en-US', { type: 'ordinal' });
const ORDINAL_SUFFIXES = { one: 'st', two: 'nd', few: 'rd', other: 'th' };

/** A template tag that adds thousands commas to every interpolated number. */
export function formatText(strings, ...values) {
  const texts = values.map((value) => (typeof value === 'number' ? formatNumber(value) : value));
  return String.raw({ raw: strings }, ...texts);
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * Prefixes "a" or "an" by sound: "an hour", "a unit", "an 8", "an 11-inch ribbon".
 * @param {string | number} phrase
 */
export function addArticle(phrase) {
  const text = formatText`${phrase}`;
  const spokenText = text.replace(/^\$?([\d,]+)/, (_, digits) =>
    formatNumberWords(Number(digits.replaceAll(',', ''))),
  );
  return `${VOWEL_SOUND_PATTERN.test(spokenText) ? 'an' : 'a'} ${text}`;
}

/** Gives "2 and 3" or "2, 3, and 5". Numbers get thousands commas. */
export function formatList(items, conjunction = 'and') {
  const texts = items.map((item) => formatText`${item}`);
  if (texts.length <= 2) return texts.join(` ${conjunction} `);
  return `${texts.slice(0, -1).join(', ')}, ${conjunction} ${texts.at(-1)}`;
}

/** Gives "4,000 + 60 + 2". An addend is a number or math text. */
export function formatSum(addends) {
  return addends.map((addend) => formatText`${addend}`).join(' + ');
}

/** Gives "1st", "12th" or "23rd". */
export function formatOrdinal(position) {
  return `${position}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(position)]}`;
}
