import Papa from 'papaparse';

export const CSV_MIME = 'text/csv';

/** Without this mark Excel reads a file in the computer's own code page, not as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

// A text that a spreadsheet would run gets an apostrophe in front. So does one that looks as if it
// had been given one, so that the step can be undone. A code such as -99 or +66812345678 is no
// formula, and stays as it is for R and Stata.
const FORMULA = /^(?![+-]\d+(\.\d+)?$)[\s']*[=+\-@＝＋－＠]/;

/** Rows of texts, numbers and blanks as CSV lines, each with its line end. */
export const csvLines = (rows) =>
  rows.length ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '';

/** The text of a whole file, whose first row holds the column names. */
export const csvFile = (rows) => BYTE_ORDER_MARK + csvLines(rows);
