// An expression is an array of tokens. A token's `type` is the key that entered it, except for:
//   { type: 'number', text }        digits that can still be edited
//   { type: 'value', text, value }  an unrounded Decimal: a result or the memory
// Every edit keeps the expression well formed, apart from a missing last operand and unclosed
// parentheses. An edit that does not apply returns `tokens` itself.
import { formatNumber } from '../numberFormat.js';
import { formatValue } from './arithmetic.js';

const MAX_NUMBER_LENGTH = 16;
const OPERATOR_TYPES = ['+', '-', '*', '/'];
const OPERAND_END_TYPES = ['number', 'value', 'pi', ')', 'square', '%'];
const ZERO_TOKEN = { type: 'number', text: '0' };
const TOKEN_SYMBOLS = {
  '+': ' + ',
  '-': ' − ',
  '*': ' × ',
  '/': ' ÷ ',
  '(': '(',
  ')': ')',
  '%': '%',
  negate: '-',
  pi: 'π',
  sqrt: '√',
  square: '²',
};

function endsWithType(tokens, types) {
  return types.includes(tokens.at(-1)?.type);
}

function countTokens(tokens, type) {
  return tokens.filter((token) => token.type === type).length;
}

function removeTrailingTokens(tokens, types) {
  return tokens.slice(0, tokens.findLastIndex((token) => !types.includes(token.type)) + 1);
}

/** Appends the first `token` of an operand. After another operand, it inserts the implied ×. */
export function startOperand(tokens, token) {
  if (endsWithType(tokens, OPERAND_END_TYPES)) return [...tokens, { type: '*' }, token];
  return [...tokens, token];
}

/** Appends the Decimal `value`, which replaces a number at the end of `tokens`. */
export function appendValue(tokens, value) {
  const token = { type: 'value', text: formatValue(value), value };
  return startOperand(removeTrailingTokens(tokens, ['number', 'value']), token);
}

/** @param {string} character A digit or the decimal point. */
export function appendCharacter(tokens, character) {
  if (!endsWithType(tokens, ['number'])) {
    const token = { type: 'number', text: character === '.' ? '0.' : character };
    return startOperand(removeTrailingTokens(tokens, ['value']), token);
  }
  const { text } = tokens.at(-1);
  if (text.length === MAX_NUMBER_LENGTH || (character === '.' && text.includes('.'))) return tokens;
  const nextText = text === '0' && character !== '.' ? character : text + character;
  return [...tokens.slice(0, -1), { type: 'number', text: nextText }];
}

/** Replaces a preceding operator, except that a minus after × or ÷ negates the next operand. */
export function appendOperator(tokens, type) {
  if (type === '-') {
    const precedingTokens = removeTrailingTokens(tokens, ['+', '-', 'negate']);
    const isSubtraction = endsWithType(precedingTokens, OPERAND_END_TYPES);
    return [...precedingTokens, { type: isSubtraction ? '-' : 'negate' }];
  }
  return appendAfterOperand(removeTrailingTokens(tokens, [...OPERATOR_TYPES, 'negate']), type);
}

/** Appends a token that needs an operand on its left. An empty expression counts as 0. */
export function appendAfterOperand(tokens, type) {
  if (tokens.length === 0) return [ZERO_TOKEN, { type }];
  return endsWithType(tokens, OPERAND_END_TYPES) ? [...tokens, { type }] : tokens;
}

export function closeParenthesis(tokens) {
  const isOpen = countTokens(tokens, '(') > countTokens(tokens, ')');
  return isOpen ? appendAfterOperand(tokens, ')') : tokens;
}

export function closeAllParentheses(tokens) {
  const closedTokens = closeParenthesis(tokens);
  return closedTokens === tokens ? tokens : closeAllParentheses(closedTokens);
}

/** Removes the last character of a typed number, or else the last token. */
export function removeLastEntry(tokens) {
  const lastToken = tokens.at(-1);
  if (lastToken?.type !== 'number' || lastToken.text.length === 1) return tokens.slice(0, -1);
  return [...tokens.slice(0, -1), { type: 'number', text: lastToken.text.slice(0, -1) }];
}

function formatToken(token, isOnlyToken) {
  if (token.type in TOKEN_SYMBOLS) return TOKEN_SYMBOLS[token.type];
  const text = formatNumber(token.text);
  // Without parentheses, the square of a result of -3 would read as -3², which is -9.
  return text.startsWith('-') && !isOnlyToken ? `(${text})` : text;
}

export function formatExpression(tokens) {
  return tokens
    .map((token) => formatToken(token, tokens.length === 1))
    .join('')
    .trimEnd();
}
