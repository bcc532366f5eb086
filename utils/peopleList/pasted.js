import { strToU8 } from 'fflate';
import { readCsvRows } from '../spreadsheet/csvRows.js';
import { cleanText, isFilled } from '../spreadsheet/rows.js';
import { isHeader, unquote } from './cells.js';

// Mail programs write `Doe, Jane <address>`, with quotes or without: that comma parts nothing.
const CELL = /(?:"[^"]*"|[^"@<>,;\t]*(?:,[^"@<>,;\t]*)?) *<[^<>]*>|(?:"[^"]*"|[^,;\t])+/g;

const cellsOf = (line) =>
  (line.includes('\t') ? line.split('\t') : (line.match(CELL) ?? [])).map((cell) =>
    unquote(cleanText(cell.replace(/^\s*,/, ''))),
  );

/** Pasted text as rows: a table if it has a header, and otherwise a loose list of addresses. */
export function pastedRows(text, label) {
  const rows = text
    .split(/\r\n?|\n/)
    .map((line, index) => ({ number: index + 1, cells: cellsOf(line), broken: [] }))
    .filter(isFilled);
  return rows.some(isHeader) ? readCsvRows(strToU8(text), label) : rows;
}
