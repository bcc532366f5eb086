import { utils, write } from 'xlsx';

/** The bytes of an .xlsx file, from rows of cells by sheet name. */
export function writeWorkbook(sheets) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = utils.aoa_to_sheet(rows, { dense: true });
    sheet['!cols'] = rows[0].map(() => ({ wch: 24 }));
    utils.book_append_sheet(workbook, sheet, name);
  }
  return new Uint8Array(write(workbook, { type: 'array', compression: true, bookSST: true }));
}
