import { evaluateStatements } from '../math/statements.js';
import { createTextRule } from '../rule.js';

const EVALUATED_FIELDS = ['body', 'summary', 'clue', 'explanation'];

export default createTextRule('equations', ({ field, text }) => {
  if (!EVALUATED_FIELDS.includes(field)) return [];
  return evaluateStatements(text)
    .filter((statement) => !statement.isTrue)
    .map(
      ({ source }) =>
        `"${source}" is false (units count, and a remainder is written 7 R 3); if that is intended, put it in curly quotes`,
    );
});
