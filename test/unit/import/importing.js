import { strToU8 } from 'fflate';
import { createTranslator } from '../../../locales/translator';
import { writeWorkbook } from '../../../utils/spreadsheet/writeWorkbook.js';
import { describeFinding } from '../../../utils/xlsform/findings.js';
import { importForm } from '../../../utils/xlsform/index.js';

export const { t, describeError } = createTranslator('en');

/** Rows from lines whose cells are parted by bars. */
export const rows = (...lines) => lines.map((line) => line.split('|').map((cell) => cell.trim()));

export async function importFiles(files) {
  const result = await importForm(files);
  const inWords = (list) => list.map((finding) => describeFinding(finding, t));
  return { ...result, errors: inWords(result.errors), warnings: inWords(result.warnings) };
}

/** Imports a workbook made of `sheets`, with CSV `lists` by file name. */
export const importSheets = (sheets, lists = {}) =>
  importFiles([
    { name: 'form.xlsx', bytes: writeWorkbook(sheets) },
    ...Object.entries(lists).map(([name, text]) => ({ name, bytes: strToU8(text) })),
  ]);

export async function definitionOf(sheets, lists) {
  const { definition, errors } = await importSheets(sheets, lists);
  expect(errors).toEqual([]);
  return definition;
}

export const YES_NO = rows('list_name | name | label', 'yn | yes | Yes', 'yn | no | No');
