import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { CFB } from 'xlsx';
import { LIMITS } from '../../../functions/engine/limits.js';
import { readSheets } from '../../../utils/spreadsheet/index.js';
import { writeWorkbook } from '../../../utils/spreadsheet/writeWorkbook.js';
import { definitionOf, describeError, importFiles, rows } from './importing';

const CLEAN = {
  survey: rows(
    'type | name | label | required | relevant | read_only | default',
    'select_one codes | code | It’s “this” one | yes',
    'date | day | Day | yes | ${code} = \'007\' or ${code} = "it’s" | yes | 2026-03-01',
  ),
  choices: rows('list_name | name | label', 'codes | 007 | 0.3', 'codes | 2 | Two'),
};
const cleanBytes = writeWorkbook(CLEAN);

test('a workbook as people save it gives the same form as a clean one', async () => {
  const messy = {
    Notes: [['Read me first']],
    ' Survey ': [
      ['Household questionnaire'],
      [],
      [null, 'TYPE', ' Name\u00a0', null, 'Label', 'Required', 'Relevant', 'Read Only', 'default'],
      [null, 'Select\u00a0One  codes ', ' code', null, 'It’s “this” one ', true, ' '],
      [],
      [
        null,
        'DATE',
        { t: 's', v: 'day', f: 'LOWER("DAY")' },
        null,
        'Day',
        'true()',
        '${code} = ‘007’ or ${code} = “it’s”',
        'TRUE',
        { t: 'n', v: 46082, z: 'd/m/yy' },
      ],
    ],
    CHOICES: [
      ['List Name', 'name', 'label'],
      ['codes', { t: 'n', v: 7, z: '000' }, 0.1 + 0.2],
      ['codes ', 2, 'Two'],
    ],
  };
  expect(await definitionOf(messy)).toEqual(await definitionOf(CLEAN));
});

test('a million declared empty rows change nothing', async () => {
  const parts = unzipSync(cleanBytes);
  const path = 'xl/worksheets/sheet1.xml';
  parts[path] = strToU8(
    strFromU8(parts[path])
      .replace(/<dimension ref="[^"]*"/, '<dimension ref="A1:XFD1048576"')
      .replace('</sheetData>', '<row r="1048576"><c r="XFD1048576" s="0"/></row></sheetData>'),
  );
  const { definition } = await importFiles([{ name: 'form.xlsx', bytes: zipSync(parts) }]);
  expect(definition).toEqual(await definitionOf(CLEAN));
});

function encrypted() {
  const container = CFB.utils.cfb_new();
  for (const stream of ['/EncryptionInfo', '/EncryptedPackage'])
    CFB.utils.cfb_add(container, stream, [4, 0, 4, 0]);
  return Uint8Array.from(CFB.write(container, { type: 'array' }));
}

function declaringTooMuch() {
  const bytes = Buffer.from(zipSync({ ...unzipSync(cleanBytes), filler: randomBytes(250_000) }));
  const UNPACKED_SIZE_FIELD = 24;
  bytes.writeUInt32LE(
    LIMITS.workbookUnpackedBytes + 1,
    bytes.lastIndexOf('PK\x01\x02') + UNPACKED_SIZE_FIELD,
  );
  return bytes;
}

test.each([
  ['is not an Excel workbook', () => strToU8('type,name\ntext,a')],
  ['is not an Excel workbook', () => zipSync({ 'word/document.xml': strToU8('<a/>') })],
  ['is password-protected', encrypted],
  ['is cut short', () => cleanBytes.slice(0, cleanBytes.length / 2)],
  ['has no sheet named "survey"', () => writeWorkbook({ Sheet1: CLEAN.survey })],
  ['"type" and "name"', () => writeWorkbook({ survey: rows('question | answer') })],
  ['limit of 20 MB', () => new Uint8Array(LIMITS.workbookBytes + 1)],
  ['limit of 200 MB', declaringTooMuch],
])('a bad file: %s', async (cause, make) => {
  expect(await importFiles([{ name: 'form.xlsx', bytes: make() }]).catch(describeError)).toContain(
    cause,
  );
});

test.each([
  ['csv_not_utf8', Buffer.from('name,label\nk,Kérou', 'latin1')],
  ['csv_open_quote', strToU8('name,label\na,"Open\nb,Swallowed\n')],
])('a bad list: %s', (code, bytes) => {
  expect(() => readSheets(bytes, 'list.csv')).toThrow(code);
});

test('full-width brackets and digits read as plain ones', async () => {
  const [wide, plain] = await Promise.all(
    [
      rows('type | name | label：：Thai （th） | max', 'integer | a | ก | １２'),
      rows('type | name | label::Thai (th) | max', 'integer | a | ก | 12'),
    ].map((survey) => definitionOf({ survey })),
  );
  expect(wide).toEqual(plain);
});
