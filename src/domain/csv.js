import Papa from 'papaparse';

// Papa Parse's default pattern ends in `.*$`, so it misses a formula that contains a line break.
// Excel also accepts the full-width forms of the four signs in East Asian locales.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠\t\r]/;

/**
 * Formats a table as CSV for a spreadsheet. The byte order mark makes Excel decode it as UTF-8, and
 * a string that could be evaluated as a formula gets a leading apostrophe.
 * @param {object} table
 * @param {string[]} table.fields The column headings.
 * @param {Array<Array | object>} table.rows Arrays in the order of `fields`, or objects keyed by them.
 */
export function formatCsv({ fields, rows }) {
  const csv = Papa.unparse({ fields, data: rows }, { escapeFormulae: FORMULA_PATTERN });
  return Papa.BYTE_ORDER_MARK + csv;
}
