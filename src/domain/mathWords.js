/**
 * Groups the tokens of `parseMathText` into the runs between spaces, so that a line never breaks
 * between a fraction and its punctuation.
 */
export function splitIntoWords(tokens) {
  const words = [[]];
  for (const token of tokens) {
    if (token.type !== 'text') {
      words.at(-1).push(token);
      continue;
    }
    token.text.split(' ').forEach((text, index) => {
      if (index > 0) words.push([]);
      if (text !== '') words.at(-1).push({ ...token, text });
    });
  }
  return words.filter((word) => word.length > 0);
}
