const WORDS_BELOW_TWENTY = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = [
  { value: 1_000_000, word: 'million', separator: ', ' },
  { value: 1000, word: 'thousand', separator: ', ' },
  { value: 100, word: 'hundred', separator: ' ' },
];
const IRREGULAR_ORDINALS = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};

/**
 * Adds thousands commas: 12500.25 gives "12,500.25". `Intl` output varies by operating system.
 * @param {number | string} value A number, or its digits.
 */
export function formatNumber(value) {
  return String(value).replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Gives "1 star", "1,200 stars" or, with `pluralNoun`, "2 quizzes". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/**
 * Spells a whole number: 40062 gives "forty thousand, sixty-two".
 * @param {number} value An integer from 0 to 999,999,999.
 */
export function formatNumberWords(value) {
  if (value < 20) return WORDS_BELOW_TWENTY[value];
  if (value < 100) {
    const tensWord = TENS_WORDS[Math.floor(value / 10)];
    return value % 10 === 0 ? tensWord : `${tensWord}-${WORDS_BELOW_TWENTY[value % 10]}`;
  }
  const scale = SCALES.find((candidate) => value >= candidate.value);
  const leadingWords = `${formatNumberWords(Math.floor(value / scale.value))} ${scale.word}`;
  const remainder = value % scale.value;
  return remainder === 0
    ? leadingWords
    : leadingWords + scale.separator + formatNumberWords(remainder);
}

/** Spells an ordinal: 12 gives "twelfth", and 100 gives "hundredth". */
export function formatOrdinalWords(value) {
  return formatNumberWords(value)
    .replace(/^one (\w+)$/, '$1')
    .replace(/\w+$/, (word) => IRREGULAR_ORDINALS[word] ?? `${word.replace(/y$/, 'ie')}th`);
}

/** Names `partCount` equal parts of a whole: "half", "halves", "fourths". */
export function formatDenominatorWords(denominator, partCount) {
  const isSingular = partCount === 1;
  if (denominator === 1) return isSingular ? 'whole' : 'wholes';
  if (denominator === 2) return isSingular ? 'half' : 'halves';
  return formatOrdinalWords(denominator) + (isSingular ? '' : 's');
}
