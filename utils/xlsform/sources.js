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

function readList({ name, bytes }, findings) {
  const [sheet] = readSheets(bytes, name);
  // A list's columns may have any names, so its header is the first row that is not just a title.
  const table =
    readTable(sheet, (titles) => titles.includes('name'), findings) ??
    readTable(sheet, (titles) => titles.filter(Boolean).length > 1, findings);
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
