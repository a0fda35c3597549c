const OPERATOR_PATTERN = /^[+−×÷=≠<>]$/;

function splitIntoWords(tokens) {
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

function isOperator(word) {
  return word.length === 1 && OPERATOR_PATTERN.test(word[0].text);
}

/**
 * Groups the tokens of `parseMathText` for line breaking. A word is the tokens between two spaces,
 * such as a fraction and its comma, and never breaks. A phrase is one word or a whole equation, and
 * breaks only when it is longer than a line.
 * @returns {Array<Array<Array<object>>>} Phrases of words of tokens.
 */
export function splitIntoPhrases(tokens) {
  const phrases = [];
  splitIntoWords(tokens).forEach((word, index, words) => {
    if (index > 0 && (isOperator(word) || isOperator(words[index - 1]))) phrases.at(-1).push(word);
    else phrases.push([word]);
  });
  return phrases;
}

const EQUATION_PATTERN = /\S+(?: [+−×÷=≠<>R] \S+)+/g;
const NO_BREAK_SPACE = '\u00a0';

/**
 * Keeps equations together in a line that the platform wraps. One of more than `maxLength`
 * characters may not fit a line, so it can still break before an operator.
 */
export function bindEquations(line, maxLength) {
  return line.replace(EQUATION_PATTERN, (equation) => {
    const fitsLine = equation.replaceAll('**', '').length <= maxLength;
    return equation.replace(fitsLine ? / /g : /(?<=[+−×÷=≠<>R]) | (?=R )/g, NO_BREAK_SPACE);
  });
}
