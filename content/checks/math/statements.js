import { Fraction } from 'fraction.js';
import { splitLines } from '../../../src/domain/mathText.js';
import { parseNumber, WHOLE_NUMBER } from '../../authoring/responseValue.js';
import { removeBoldMarkup, removeQuotations } from '../texts.js';
import { compareExpressions, EXPRESSION, findUnits } from './expressions.js';

const RELATIONS = {
  '=': (order) => order === 0,
  '≠': (order) => order !== 0,
  '<': (order) => order < 0,
  '>': (order) => order > 0,
  '≤': (order) => order <= 0,
  '≥': (order) => order >= 0,
};
const RELATION = `[${Object.keys(RELATIONS).join('')}]`;
const LIST_SEPARATOR = /,? and |, /;
const EXPRESSION_LIST = `${EXPRESSION}(?:(?:${LIST_SEPARATOR.source})${EXPRESSION})*`;
const QUOTIENT_WITH_REMAINDER = `(${WHOLE_NUMBER}) R ?(${WHOLE_NUMBER})`;

const RELATION_PATTERN = new RegExp(` ?(${RELATION}) ?`);
const LEFT_SIDE_PATTERN = new RegExp(`${EXPRESSION_LIST}$`);
const RIGHT_SIDE_PATTERN = new RegExp(`^(?:${QUOTIENT_WITH_REMAINDER}|${EXPRESSION_LIST})`);
const REMAINDER_PATTERN = new RegExp(QUOTIENT_WITH_REMAINDER);
const DIVISOR_PATTERN = new RegExp(`÷ ?(${WHOLE_NUMBER})$`);
const BARE_STATEMENT_PATTERN = new RegExp(`^${EXPRESSION}(?: ${RELATION} ${EXPRESSION})+$`);

// When the text before a left side matches one of these, the side is only part of an operand.
const PARTIAL_LEFT_SIDE_PATTERNS = [
  /[^\s(]$/, // 2:45, □/8, 4□2
  /[-+−×÷□\d] \(*$/, // n + 3
  /\b(times|plus|minus|divided by|multiplied by|than|twice|double|half of) $/i,
  /\d\S* ([a-z]+ ){0,2}(of|to) $/, // 3 groups of 4, 20° to 50°
  /[\d□] [a-z]+ (?<!\b(and|is|are|as|has|have|gives?|makes?|means|because) )$/, // 2 wholes 3/4
  /□( [a-z]+)? and $/, // □ tens and 4 ones
];
// The same, for the text after a right side.
const PARTIAL_RIGHT_SIDE_PATTERNS = [
  /^([\w□/?-]|[.,:][\d□])/, // 3:00, 6/□, 4,□52, or a question
  /^( [a-z]+){0,2} ?[-+−×÷]/, // 3 + n, 3 rows × 4
  /^( R)? ([\d□]|[?a-z]\/)/, // 2 □/8, 7 R □
  /^ and □/, // 3 tens and □ ones
  /^ (times|plus|minus|divided by|multiplied by) (as \w+ as )?[$\d□]/,
  /^( [a-z]+){0,2} (of|than) [$\d□]/, // 3 groups of 4
];
const CONNECTIVE_PATTERN = /\b(so|and|but|or|then|because|since|that|is|as|write|know|check) $/i;

/** In "Step 3 = 12 tiles", the 3 is part of a name. */
function isNumberInName(left, precedingText) {
  return (
    /^[\d,]+$/.test(left) &&
    /[a-z] $/i.test(precedingText) &&
    !CONNECTIVE_PATTERN.test(precedingText)
  );
}

/** In "90° = 1/4 turn", the right side has a unit that cannot be converted. */
function hasUnknownUnit({ left, right }, followingText) {
  return (
    findUnits(left).length > 0 &&
    findUnits(right).length === 0 &&
    /^ (?!(and|so|because|but|in) )[a-z]/.test(followingText)
  );
}

function hasMixedDimensions({ left, right }) {
  const adjacentExpressions = [left.split(LIST_SEPARATOR).at(-1), right.split(LIST_SEPARATOR)[0]];
  return new Set(adjacentExpressions.flatMap(findUnits).map((unit) => unit.dimension)).size > 1;
}

/** Returns the sides next to a relation symbol, or null when they cannot be evaluated. */
function parseStatement(textBefore, relation, textAfter) {
  const leftText = textBefore.replace(/(\d\/\d+) of (?=[$\d])/g, '$1 × ');
  const leftMatch = leftText.match(LEFT_SIDE_PATTERN);
  const rightMatch = textAfter.match(RIGHT_SIDE_PATTERN);
  if (!leftMatch || !rightMatch) return null;

  const statement = { left: leftMatch[0], relation, right: rightMatch[0] };
  const precedingText = leftText.slice(
    0,
    leftText.length - statement.left.split(LIST_SEPARATOR).at(-1).length,
  );
  const followingText = textAfter.slice(statement.right.split(LIST_SEPARATOR)[0].length);
  const isAmbiguous =
    PARTIAL_LEFT_SIDE_PATTERNS.some((pattern) => pattern.test(precedingText)) ||
    PARTIAL_RIGHT_SIDE_PATTERNS.some((pattern) => pattern.test(followingText)) ||
    (relation === '=' && isNumberInName(statement.left, precedingText)) ||
    hasUnknownUnit(statement, followingText) ||
    hasMixedDimensions(statement);
  return isAmbiguous ? null : statement;
}

function parseStatements(line) {
  // Splitting on a capture group puts the relation symbols at the odd indexes.
  const parts = line.split(RELATION_PATTERN);
  return parts
    .map(
      (part, index) => index % 2 === 1 && parseStatement(parts[index - 1], part, parts[index + 1]),
    )
    .filter(Boolean);
}

/**
 * Returns the running sums of `expressions`. In an equation, "and" or a comma can either end a
 * side or add to it, as in "205 cents = 2 dollars and 5 cents".
 */
function listReadings(expressions, relation) {
  if (relation !== '=') return [expressions[0]];
  return expressions.map((_, index) => expressions.slice(0, index + 1).join(' + '));
}

function isRemainderStatementTrue({ left, relation, right }) {
  const division = left.split(LIST_SEPARATOR).at(-1);
  const divisor = division.match(DIVISOR_PATTERN)?.[1];
  if (!divisor) return false;
  const [, quotient, remainder] = right.match(REMAINDER_PATTERN);
  if (parseNumber(remainder).gte(parseNumber(divisor))) return relation === '≠';
  const exactQuotient = `${quotient} + ${remainder} ÷ ${divisor}`;
  return isStatementTrue({ left: division, relation, right: exactQuotient }, findUnits(division));
}

function isStatementTrue(statement, contextUnits) {
  const { left, relation, right } = statement;
  if (REMAINDER_PATTERN.test(right)) return isRemainderStatementTrue(statement);
  const leftReadings = listReadings(left.split(LIST_SEPARATOR).reverse(), relation);
  const rightReadings = listReadings(right.split(LIST_SEPARATOR), relation);
  const impliedUnitSizes = [new Fraction(1), ...contextUnits.map((unit) => unit.size)];
  const orders = leftReadings.flatMap((leftReading) =>
    rightReadings.flatMap((rightReading) =>
      impliedUnitSizes.map((size) => compareExpressions(leftReading, rightReading, size)),
    ),
  );
  return orders.some(RELATIONS[relation]);
}

/**
 * Finds the equations and inequalities in prose and evaluates them exactly. A chain gives one
 * statement for each relation symbol. Statements with an unknown, a clock time or a unit that
 * cannot be converted are omitted, as are those in curly quotes.
 * @returns {Array<{ source: string, isTrue: boolean }>}
 */
export function evaluateStatements(text) {
  return splitLines(removeQuotations(removeBoldMarkup(text))).flatMap((line) =>
    parseStatements(line).map((statement) => ({
      source: `${statement.left} ${statement.relation} ${statement.right}`,
      isTrue: isStatementTrue(statement, findUnits(line)),
    })),
  );
}

/** Tells whether `text` is an equation or inequality with no words around it. */
export function isBareStatement(text) {
  return BARE_STATEMENT_PATTERN.test(text);
}
