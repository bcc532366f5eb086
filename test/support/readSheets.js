import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

/** Rows as objects by column name, less their blanks. */
function withNames([columns, ...rows]) {
  const isFilled = ([, cell]) => (cell ?? '') !== '';
  const named = (row) => Object.fromEntries(row.map((c, at) => [columns[at], c]).filter(isFilled));
  return { columns, rows: rows.map(named) };
}

const readCsv = (bytes) => parse(Buffer.from(bytes), { bom: true });

const READERS = {
  csv: (bytes) => [['responses', readCsv(bytes)]],
  zip: (bytes) =>
    Object.entries(unzipSync(bytes)).map(([name, csv]) => [name.slice(0, -4), readCsv(csv)]),
  xlsx: async (bytes) =>
    (await readWorkbook(Buffer.from(bytes), { trim: false })).map((s) => [s.sheet, s.data]),
};

/** An exported file as `{ [sheet]: { columns, rows } }`, read by libraries that did not write it. */
export async function readSheets(extension, bytes) {
  const sheets = await READERS[extension](bytes);
  return Object.fromEntries(sheets.map(([name, rows]) => [name, withNames(rows)]));
}
