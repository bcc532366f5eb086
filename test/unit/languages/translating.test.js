import { changedTranslations } from '../../../functions/contract/queries/translations.js';
import { installLanguage } from '../../../locales';
import { readTranslation, translationRows } from '../../../locales/translationSheet';
import { createTranslator } from '../../../locales/translator';
import { allLanguages, findLanguage } from '../../../utils/languageTable.js';
import { readSheets, writeWorkbook } from '../../../utils/spreadsheet/index.js';
import { isIndexed } from '../../support/indexes.js';

const readBack = (rows) =>
  readTranslation({ name: 'lo.xlsx', sheets: readSheets(writeWorkbook({ rows }), 'lo.xlsx') });

test('more than 460 languages are known by code and name, with their direction', () => {
  expect(allLanguages().length).toBeGreaterThan(460);
  expect(
    ['th', 'Thai', 'ไทย', 'francais', 'Chinese'].map((name) => findLanguage(name).code),
  ).toEqual(['th', 'th', 'th', 'fr', 'zh']);
  expect(['th', 'ar', 'hi', 'ur', 'he', 'dv'].filter((code) => findLanguage(code).rtl)).toEqual([
    'ar',
    'ur',
    'he',
    'dv',
  ]);
});

test('a downloaded sheet reads back whole', () => {
  const { strings, total, problems, unknown } = readBack(translationRows('th'));
  expect([Object.keys(strings).length, problems, unknown]).toEqual([total, [], []]);
});

test("the enumerator's strings come first in the sheet, and are marked", () => {
  const rows = translationRows('fr', { 'common.next': 'Après' });
  const rowOf = (key) => rows.find(([first]) => first === key);
  const screens = rows.map((row) => row[3]);
  expect(['common.next', 'common.back', 'common.add'].map(rowOf)).toEqual([
    ['common.next', 'Next', 'Après', 'enumerator'],
    ['common.back', 'Back', 'Retour', 'enumerator'],
    ['common.add', 'Add', '', 'dashboard'],
  ]);
  expect(screens.lastIndexOf('enumerator')).toBeLessThan(screens.indexOf('dashboard'));
});

test('a broken placeholder is reported by its row, in a sheet as people rearrange it', () => {
  const read = readBack([
    ['Lao strings'],
    [' Translation', 'KEY'],
    ['ບັນທຶກ', 'common.save'],
    [],
    ['%{ອີເມວ}', 'account.signedInAs'],
    ['%{email} ປິດ', 'common.close'],
    ['', 'common.next'],
    ['ອື່ນ', 'common.save'],
    ['x', '__proto__'],
  ]);
  expect(read).toMatchObject({
    strings: { 'common.save': 'ບັນທຶກ' },
    problems: [
      { row: 5, params: { needed: '%{email}' } },
      { row: 6, code: 'noPlaceholders' },
      { row: 8, code: 'twice' },
    ],
    unknown: [9],
  });
});

test("an org's string wins, and one that is missing or outdated falls back", () => {
  installLanguage('lo', {
    'common.save': 'ບັນທຶກ',
    'account.signedInAs': '%{old}',
    'account.unsent.other': '%{count} ລາຍການ',
  });
  const { t } = createTranslator('lo');
  expect([t('common.save'), t('common.close'), t('account.signedInAs', { email: 'a' })]).toEqual([
    'ບັນທຶກ',
    'Close',
    'Signed in as a',
  ]);
  expect([0, 2].map((count) => t('account.unsent', { count }))).toEqual([
    'No unsent records.',
    '2 ລາຍການ',
  ]);
});

test("a user's text is never read as a placeholder", () => {
  const params = { file: '%{org} $&', org: 'B' };
  expect(createTranslator('en').describeError({ code: 'backup_of_other_org', params })).toBe(
    '%{org} $& belongs to another organization, B.',
  );
});

test('the query for changed translations has its index', () => {
  expect(isIndexed(changedTranslations('org'))).toBe(true);
});
