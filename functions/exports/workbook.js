import { unzipSync } from 'fflate';
import { utils, write } from 'xlsx';
import { headerOf } from '../contract/sheets/index.js';
import { WORKSHEET_START, worksheetWriter } from './worksheet.js';
import { zipped } from './zip.js';

const sheetPath = (index) => `xl/worksheets/sheet${index + 1}.xml`;
const relationsPath = (index) => `xl/worksheets/_rels/sheet${index + 1}.xml.rels`;

// SheetJS holds every cell in memory, several times over. So it writes the workbook with its
// sheets empty, and the rows are streamed into their place.
function partsAround(sheets) {
  const book = utils.book_new();
  for (const { name } of sheets) utils.book_append_sheet(book, utils.sheet_new(), name);
  const parts = unzipSync(write(book, { type: 'buffer' }), {
    filter: ({ name }) => !name.startsWith('xl/worksheets/'),
  });
  return Object.entries(parts).map(([name, content]) => ({ name, content, isLast: true }));
}

async function* pieces(sheets, batches) {
  const writers = sheets.map((sheet) => worksheetWriter(sheet));
  yield* partsAround(sheets);
  yield* sheets.map((sheet, index) => ({
    name: sheetPath(index),
    content: WORKSHEET_START + writers[index].rows([headerOf(sheet)]),
  }));
  for await (const [index, rows] of batches)
    yield { name: sheetPath(index), content: writers[index].rows(rows) };
  for (const [index, writer] of writers.entries()) {
    yield { name: sheetPath(index), content: writer.end(), isLast: true };
    yield { name: relationsPath(index), content: writer.relations(), isLast: true };
  }
}

export const writeWorkbook = (sheets, batches) => zipped(pieces(sheets, batches));
