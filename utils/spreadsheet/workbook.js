import { unzipSync } from 'fflate';
import { read, SSF } from 'xlsx';
import { LIMITS } from '../../functions/engine/limits.js';
import { AppError } from '../AppError.js';
import { cleanText, isFilled, plainName } from './rows.js';

const ZIP = [0x50, 0x4b];
// Excel wraps both an old .xls and an encrypted .xlsx in this container.
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
const EXCEL_DIGITS = 15;

const startsWith = (bytes, signature) => signature.every((byte, index) => bytes[index] === byte);

function checkArchive(bytes, file) {
  const entries = [];
  unzipSync(bytes, { filter: (entry) => void entries.push(entry) });
  if (!entries.some(({ name }) => /workbook\.xml$/i.test(name)))
    throw new AppError('not_a_workbook', { file });
  if (
    entries.reduce((sum, { originalSize }) => sum + originalSize, 0) > LIMITS.workbookUnpackedBytes
  ) {
    throw new AppError('workbook_unpacks_too_large', {
      file,
      limit: LIMITS.workbookUnpackedBytes / 1e6,
    });
  }
}

function numberText({ v: number, z: format }, date1904) {
  // A code such as 007 is a number with a format that pads it.
  if (/^00+$/.test(format) && Number.isInteger(number)) return SSF.format(format, number);
  if (!format || format === 'General' || !SSF.is_date(format))
    return String(Number(number.toPrecision(EXCEL_DIGITS)));
  if (number < 1) return SSF.format('hh:mm', number);
  return SSF.format(Number.isInteger(number) ? 'yyyy-mm-dd' : 'yyyy-mm-dd"T"hh:mm:ss', number, {
    date1904,
  });
}

function rowsOf(sheet, date1904) {
  const rows = [];
  // forEach skips the holes, of which a sheet may declare a million.
  sheet['!data']?.forEach((stored, index) => {
    const [cells, broken] = [[], []];
    stored.forEach((cell, column) => {
      if (cell.t === 'e' || (cell.f && cell.v === undefined)) broken.push(column);
      else if (cell.v !== undefined)
        cells[column] = cell.t === 'n' ? numberText(cell, date1904) : cleanText(String(cell.v));
    });
    rows.push({ number: index + 1, cells: Array.from(cells, (text) => text ?? ''), broken });
  });
  return rows.filter(isFilled);
}

function parse(bytes, only) {
  const open = (sheets) =>
    read(bytes, {
      type: 'array',
      sheets,
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
    });
  const first = open(only);
  const names = first.SheetNames.filter((name) => !only || only.includes(plainName(name)));
  // SheetJS finds a sheet in any letter case, but not with other spacing.
  const { Sheets, Workbook } = names.every((name) => first.Sheets[name]) ? first : open(names);
  return names.map((name) => ({ name, rows: rowsOf(Sheets[name], Workbook?.WBProps?.date1904) }));
}

export function readWorkbook(bytes, file, only) {
  // SheetJS would read any other bytes as text.
  if (!startsWith(bytes, ZIP) && !startsWith(bytes, COMPOUND_FILE))
    throw new AppError('not_a_workbook', { file });
  try {
    if (startsWith(bytes, ZIP)) checkArchive(bytes, file);
    return parse(bytes, only);
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError(
      /password|encrypt/i.test(cause.message) ? 'workbook_has_password' : 'workbook_cut_short',
      { file },
      { cause },
    );
  }
}
