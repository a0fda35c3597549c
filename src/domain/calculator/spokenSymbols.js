// Applied in order: the exponent marker "e" comes first, because the later words contain an "e".
const SYMBOL_WORDS = [
  { pattern: /e\+?/g, words: 'times ten to the power of' },
  { pattern: /-/g, words: 'negative' },
  { pattern: /\+/g, words: 'plus' },
  { pattern: /−/g, words: 'minus' },
  { pattern: /×/g, words: 'times' },
  { pattern: /÷/g, words: 'divided by' },
  { pattern: /=/g, words: 'equals' },
  { pattern: /%/g, words: 'percent' },
  { pattern: /²/g, words: 'squared' },
  { pattern: /√/g, words: 'square root of' },
  { pattern: /π/g, words: 'pi' },
  { pattern: /\(/g, words: 'open parenthesis' },
  { pattern: /\)/g, words: 'close parenthesis' },
];

/** Replaces the symbols of the calculator's display or expression `text` with words. */
export function formatSpokenSymbols(text) {
  const spokenText = SYMBOL_WORDS.reduce(
    (partialText, { pattern, words }) => partialText.replace(pattern, ` ${words} `),
    text,
  );
  return spokenText.replace(/ +/g, ' ').trim();
}
