import { csvFile, csvLines } from '../contract/csv.js';
import { headerOf } from '../contract/sheets/index.js';
import { zipped } from './zip.js';

async function* pieces(sheets, batches) {
  const names = sheets.map(({ name }) => `${name}.csv`);
  yield* sheets.map((sheet, index) => ({
    name: names[index],
    content: csvFile([headerOf(sheet)]),
  }));
  for await (const [index, rows] of batches) yield { name: names[index], content: csvLines(rows) };
  yield* names.map((name) => ({ name, content: '', isLast: true }));
}

export async function* writeCsv(sheets, batches) {
  for await (const { content } of pieces(sheets, batches)) yield Buffer.from(content);
}

export const writeZippedCsv = (sheets, batches) => zipped(pieces(sheets, batches));
