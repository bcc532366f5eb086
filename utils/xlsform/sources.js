import { AppError } from '../AppError.js';
import { plainName, readSheets } from '../spreadsheet/index.js';
import { readTable } from './table.js';

const SETTINGS = [
  'form_title',
  'title',
  'form_id',
  'version',
  'default_language',
  'instance_name',
  'allow_choice_duplicates',
  'public_key',
];

const isChoicesHeader = (titles) => titles.includes('list_name') || titles.includes('listname');

const HEADERS = {
  survey: (titles) => titles.includes('type') && titles.includes('name'),
  choices: isChoicesHeader,
  external_choices: isChoicesHeader,
  settings: (titles) => titles.some((title) => SETTINGS.includes(title)),
};

const isList = ({ name }) => /\.csv$/i.test(name);

const widthOf = ({ cells }) => cells.filter(Boolean).length;

/** A list's columns may have any names, so its header is the first row that is not just a title. */
function headerIndexOf(rows) {
  const named = rows.findIndex(({ cells }) => cells.some((cell) => /^name$/i.test(cell)));
  // Below a row as wide as its own, "name" is data.
  if (named >= 0 && rows.slice(0, named).every((row) => widthOf(row) < widthOf(rows[named])))
    return named;
  return Math.max(
    rows.findIndex((row) => widthOf(row) > 1),
    0,
  );
}

function readList({ name, bytes }, findings) {
  const [sheet] = readSheets(bytes, name);
  const rows = sheet.rows.slice(headerIndexOf(sheet.rows));
  const table = readTable({ ...sheet, rows }, () => true, findings);
  if (!table) throw new AppError('list_without_header', { file: name });
  return [name.toLowerCase(), table];
}

/** The tables of one workbook and its CSV lists, each file `{ name, bytes }`. */
export function readSources(files, findings) {
  const workbooks = files.filter((file) => !isList(file));
  if (workbooks.length !== 1) throw new AppError('one_workbook');
  const [{ name: file, bytes }] = workbooks;
  const sheets = readSheets(bytes, file, { only: Object.keys(HEADERS) });

  const sheetNamed = (wanted) =>
    sheets.find(({ name }) => name === wanted) ??
    sheets.find(({ name }) => plainName(name) === wanted);
  const [survey, choices, external, settings] = Object.entries(HEADERS).map(
    ([name, isHeader]) => sheetNamed(name) && readTable(sheetNamed(name), isHeader, findings),
  );
  if (!survey)
    throw new AppError(sheetNamed('survey') ? 'no_survey_header' : 'no_survey_sheet', { file });

  return {
    survey,
    choices,
    external,
    settings: settings?.rows[0] ?? { ...survey.header, cells: new Map(), broken: [] },
    files: new Map(files.filter(isList).map((list) => readList(list, findings))),
  };
}
