import { readCsvRows } from './csvRows.js';
import { checkFileSize } from './fileSize.js';
import { readWorkbook } from './workbook.js';

export { checkFileSize };
export { plainName } from './rows.js';
export { writeWorkbook } from './writeWorkbook.js';

/**
 * The sheets of an .xlsx or .csv file, each `{ name, rows }`, or an AppError that names the cause.
 * A row is `{ number, cells, broken }`: Excel's own row number, its cells as trimmed text, and
 * the indexes of cells whose formula has no result. Empty rows are left out. `only` lists the
 * plain names of the sheets to read.
 */
export function readSheets(bytes, file, { only } = {}) {
  checkFileSize({ name: file, size: bytes.length });
  return /\.(csv|tsv|txt)$/i.test(file)
    ? [{ name: file, rows: readCsvRows(bytes, file) }]
    : readWorkbook(bytes, file, only);
}
