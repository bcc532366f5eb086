export const CSV_MIME = 'text/csv';

/** Without this mark Excel reads a file in the computer's own code page, not as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

// A text that a spreadsheet would run gets an apostrophe in front. So does one that looks as if it
// had been given one, so that the step can be undone. A code such as -99 or +66812345678 is no
// formula, and stays as it is for R and Stata.
const FORMULA = /^(?![+-]\d+(\.\d+)?$)[\s']*[=+\-@＝＋－＠]/;
const NEEDS_QUOTES = /[",\r\n\ufeff]|^ | $/;

const quoted = (text) => `"${text.replaceAll('"', '""')}"`;

// Papa.unparse gives the same text, but took a third of a large export's time.
function field(cell) {
  if (typeof cell === 'number') return cell;
  const text = String(cell ?? '');
  if (FORMULA.test(text)) return quoted(`'${text}`);
  return NEEDS_QUOTES.test(text) ? quoted(text) : text;
}

/** Rows of texts, numbers and blanks as CSV lines, each with its line end. */
export const csvLines = (rows) => rows.map((row) => `${row.map(field).join(',')}\r\n`).join('');

/** The text of a whole file, whose first row holds the column names. */
export const csvFile = (rows) => BYTE_ORDER_MARK + csvLines(rows);
