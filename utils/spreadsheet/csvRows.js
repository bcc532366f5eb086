import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import { AppError } from '../AppError.js';
import { cleanText, isFilled } from './rows.js';

const DELIMITERS = [',', ';', '\t', '|'];

// Papa's own guess is thrown off by a title above the header.
function delimiterOf(text) {
  const rowsSplit = DELIMITERS.map(
    (delimiter) =>
      Papa.parse(text, { delimiter, preview: 200 }).data.filter((cells) => cells.length > 1).length,
  );
  return DELIMITERS[rowsSplit.indexOf(Math.max(...rowsSplit))];
}

export function readCsvRows(bytes, file) {
  const text = strFromU8(bytes).replace(/\r+\n?/g, '\n');
  if (text.includes('\ufffd') || text.includes('\0')) throw new AppError('csv_not_utf8', { file });
  const { data, errors } = Papa.parse(text, { delimiter: delimiterOf(text) });
  // An open quote would swallow the rows below it.
  const unclosed = errors.find(({ row }) => data[row].some((cell) => cell.includes('\n')));
  if (unclosed) throw new AppError('csv_open_quote', { file, row: unclosed.row + 1 });
  return data
    .map((cells, index) => ({ number: index + 1, cells: cells.map(cleanText), broken: [] }))
    .filter(isFilled);
}
