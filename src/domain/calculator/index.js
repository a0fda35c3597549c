import { addValues, Decimal, formatValue, isValidValue } from './arithmetic.js';
import { evaluateExpression, PI } from './evaluation.js';
import {
  appendAfterOperand,
  appendCharacter,
  appendOperator,
  appendValue,
  closeAllParentheses,
  closeParenthesis,
  formatExpression,
  removeLastEntry,
  startOperand,
} from './expression.js';

/** Each number, operator and parenthesis is one token. */
export const MAX_TOKEN_COUNT = 100;

const NUMBER_KEY_PATTERN = /^[\d.]$/;

/** `result` is the unrounded value of `tokens` after `=`, and null while they are being edited. */
export function createCalculatorState() {
  return { tokens: [], result: null, memory: new Decimal(0), lastKey: null };
}

function hasValidResult({ result }) {
  return result !== null && isValidValue(result);
}

function setTokens(state, tokens) {
  const exceedsLimit = tokens.length > MAX_TOKEN_COUNT && tokens.length > state.tokens.length;
  return exceedsLimit ? state : { ...state, tokens, result: null };
}

function evaluateState(state) {
  if (state.result !== null || state.tokens.length === 0) return state;
  const tokens = closeAllParentheses(state.tokens);
  return { ...state, tokens, result: evaluateExpression(tokens) };
}

function applyOperator(state, key) {
  if (state.result === null) return setTokens(state, appendOperator(state.tokens, key));
  if (!hasValidResult(state)) return state;
  return setTokens(state, appendOperator(appendValue([], state.result), key));
}

function applyPostfix(state, key) {
  if (state.result === null) return setTokens(state, appendAfterOperand(state.tokens, key));
  if (!hasValidResult(state)) return state;
  return evaluateState(setTokens(state, appendAfterOperand(appendValue([], state.result), key)));
}

/**
 * An operand that follows a result starts a new expression. A √ pressed just before it was applied
 * to the old result, but was meant for this operand, so the new expression keeps it.
 */
function getTokensBeforeOperand({ tokens, result, lastKey }) {
  if (result === null) return tokens;
  return lastKey === 'sqrt' ? [{ type: 'sqrt' }] : [];
}

function applyOperandStart(state, key) {
  return setTokens(state, startOperand(getTokensBeforeOperand(state), { type: key }));
}

function applySquareRoot(state) {
  if (!hasValidResult(state)) return applyOperandStart(state, 'sqrt');
  return evaluateState(setTokens(state, appendValue([{ type: 'sqrt' }], state.result)));
}

/** @param {1 | -1} sign */
function addToMemory(state, sign) {
  const evaluatedState = evaluateState(state);
  if (!hasValidResult(evaluatedState)) return evaluatedState;
  const sum = addValues(state.memory, evaluatedState.result.times(sign));
  if (!isValidValue(sum)) return { ...evaluatedState, result: sum };
  return { ...evaluatedState, memory: sum };
}

function applyNumberKey(state, key) {
  if (!NUMBER_KEY_PATTERN.test(key)) {
    throw new RangeError(`key must be a calculator key, received ${key}`);
  }
  return setTokens(state, appendCharacter(getTokensBeforeOperand(state), key));
}

const KEY_HANDLERS = {
  '+': applyOperator,
  '-': applyOperator,
  '*': applyOperator,
  '/': applyOperator,
  '%': applyPostfix,
  square: applyPostfix,
  sqrt: applySquareRoot,
  pi: applyOperandStart,
  '(': applyOperandStart,
  ')': (state) =>
    state.result === null ? setTokens(state, closeParenthesis(state.tokens)) : state,
  '=': evaluateState,
  // After `=`, backspace removes only the `=`, so that the expression can be corrected.
  backspace: (state) =>
    setTokens(state, state.result === null ? removeLastEntry(state.tokens) : state.tokens),
  C: (state) => setTokens(state, []),
  'M+': (state) => addToMemory(state, 1),
  'M-': (state) => addToMemory(state, -1),
  MR: (state) => setTokens(state, appendValue(getTokensBeforeOperand(state), state.memory)),
  MC: (state) => ({ ...state, memory: new Decimal(0) }),
};

/**
 * Returns the next state.
 * @param {string} key A digit, "." or a key of KEY_HANDLERS.
 */
export function applyCalculatorKey(state, key) {
  const applyKey = KEY_HANDLERS[key] ?? applyNumberKey;
  return { ...applyKey(state, key), lastKey: key };
}

/** Returns the result or "Error" after `=`, and until then the number entered last. */
export function getDisplayText(state) {
  if (state.result !== null) return hasValidResult(state) ? formatValue(state.result) : 'Error';
  const token = state.tokens.findLast(({ type }) => ['number', 'value', 'pi'].includes(type));
  if (!token) return '0';
  return token.type === 'pi' ? formatValue(PI) : token.text;
}

/** Gives "1,200 × (3 +" while editing, and "1,200 × (3 + 4) =" after `=`. */
export function getExpressionText({ tokens, result }) {
  return formatExpression(tokens) + (result === null ? '' : ' =');
}

export function isMemoryInUse(state) {
  return !state.memory.isZero();
}
