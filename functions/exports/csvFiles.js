import { CSV_MIME, csvFile, csvLines } from '../contract/csv.js';
import { headerOf } from '../contract/sheets/index.js';
import { requireSize } from './sizeLimit.js';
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

export const singleCsv = {
  extension: 'csv',
  mime: CSV_MIME,
  async *write(sheets, batches) {
    let total = 0;
    for await (const { content } of pieces(sheets, batches)) {
      const bytes = Buffer.from(content);
      requireSize((total += bytes.length));
      yield bytes;
    }
  },
};

export const zippedCsv = {
  extension: 'zip',
  mime: 'application/zip',
  write: (sheets, batches) => zipped(pieces(sheets, batches)),
};
