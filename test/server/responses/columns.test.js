import { strFromU8, unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { read } from 'xlsx';
import { WEB_URL } from '../../../functions/core/settings.js';
import { newOrg } from '../../support/org.js';
import { ask, form, FORMATS, numberIn, repeat, surveyOf } from '../../support/responses.js';

let org;
beforeAll(async () => {
  org = await newOrg();
});

const answerColumns = ({ columns }) => columns.filter((name) => !name.startsWith('_'));

describe.each(FORMATS)('as %s', (format) => {
  const number = (value) => numberIn(format, value);
  const sheetsOf = async (survey) =>
    (await survey.exportAs(format, { with_codebook: true })).sheets;

  test('a dropped and an added question both have a column, in form order', async () => {
    const around = (key) => form(ask('text', 'name'), ask('integer', key), ask('text', 'remarks'));
    const survey = await surveyOf(org, around('goats'), around('cattle'));
    await survey.submit({ goats: 4 });
    await survey.submit({ cattle: 9 }, { version: 2 });

    const { responses } = await sheetsOf(survey);
    expect(answerColumns(responses)).toEqual(['name', 'goats', 'cattle', 'remarks']);
    expect(responses.rows.map(({ _version, goats, cattle }) => [_version, goats, cattle])).toEqual([
      [number(1), number(4), undefined],
      [number(2), undefined, number(9)],
    ]);
  });

  test('repeats whose keys share 31 characters get distinct sheets, named in the codebook', async () => {
    const keys = ['first', 'second'].map((end) => `livestock_owned_by_the_household_${end}`);
    const repeats = keys.map((key, at) => repeat(key, ask('text', `kind${at}`)));
    const survey = await surveyOf(org, form(...repeats));
    await survey.submit({ [keys[0]]: [{ kind0: 'goat' }], [keys[1]]: [{ kind1: 'cow' }] });

    const sheets = await sheetsOf(survey);
    const [first, second] = keys.map((key) => sheets.codebook.rows.find((row) => row.key === key));
    expect([first.sheet, second.sheet].map(({ length }) => length)).toEqual([31, 31]);
    expect(sheets[first.sheet].rows).toMatchObject([{ kind0: 'goat' }]);
    expect(sheets[second.sheet].rows).toMatchObject([{ kind1: 'cow' }]);
  });

  test('questions called version, id or _version stand beside our own columns', async () => {
    const answers = { version: 'a', id: 'b', _version: 'c', constructor: 'd' };
    const survey = await surveyOf(org, form(...Object.keys(answers).map((k) => ask('text', k))));
    const times = {
      started_at: '1970-01-01T00:00:01.000Z',
      finalized_at: '1970-01-01T00:09:00.000Z',
    };
    const id = await survey.submit(answers, { label: 'Hill farm', ...times });

    expect((await sheetsOf(survey)).responses.rows).toEqual([
      {
        _submission_id: id,
        _version: number(1),
        _label: 'Hill farm',
        _enumerator: 'Test enumerator',
        _enumerator_id: org.enumerator.member_id,
        _started_at: times.started_at,
        _finalized_at: times.finalized_at,
        _received_at: expect.stringMatching(/^\d{4}-.*Z$/),
        _flags: 'clock',
        version: 'a',
        id: 'b',
        _version_2: 'c',
        constructor: 'd',
      },
    ]);
  });

  test('numbers are numbers, and phones, barcodes and codes keep their zeros', async () => {
    const choices = ['01', '02', '-99'].map((value) => ({ value, label: { en: value } }));
    const survey = await surveyOf(
      org,
      form(
        ...['integer', 'decimal', 'phone', 'barcode'].map((type) => ask(type, type)),
        ask('dropdown', 'code', { choices }),
        ask('dropdown', 'refused', { choices }),
        ask('multi', 'codes', { choices }),
      ),
    );
    const texts = { phone: '0812345678', barcode: '0012345678905', code: '01', refused: '-99' };
    await survey.submit({ integer: 0, decimal: -2.5, codes: ['02', '01'], ...texts });

    expect((await sheetsOf(survey)).responses.rows).toMatchObject([
      { integer: number(0), decimal: number(-2.5), codes: '02 01', ...texts },
    ]);
  });

  test('no answer, label or name becomes a formula', async () => {
    const named = await org.add('enumerator', { name: '@SUM(1)' });
    const survey = await surveyOf(org, form(ask('text', 'said', { label: { en: '+A1' } })));
    await survey.assign(named);
    await survey.submit({ said: '=1+1</t><f>1</f>' }, { label: '-2+3' }, named);

    const { sheets, bytes } = await survey.exportAs(format, { with_codebook: true });
    const [{ said, _label, _enumerator }] = sheets.responses.rows;
    const guard = format === 'csv' ? "'" : '';
    expect([said, _label, _enumerator, sheets.codebook.rows[0].label_en]).toEqual(
      ['=1+1</t><f>1</f>', '-2+3', '@SUM(1)', '+A1'].map((text) => guard + text),
    );
    const xml = unzipSync(bytes, { filter: ({ name }) => name.endsWith('.xml') });
    expect(Object.values(xml).filter((part) => strFromU8(part).includes('<f>'))).toEqual([]);
  });

  test('a file becomes a link to its response on the dashboard', async () => {
    const survey = await surveyOf(org, form(ask('image', 'photo'), ask('text', 'site')));
    const id = randomUUID();
    const photo = await survey.upload(id, Buffer.from('a photo'), 'image/jpeg');
    await survey.submit({ photo, site: 'https://example.test/' }, { id });

    const { sheets, bytes } = await survey.exportAs(format);
    const link = `${WEB_URL}/surveys/${survey.survey_id}/responses/${id}?file=${photo.id}`;
    expect(sheets.responses.rows[0].photo).toBe(link);
    if (format === 'csv') return;
    const cells = Object.values(read(bytes).Sheets.responses);
    expect(cells.flatMap((cell) => cell.l?.Target ?? [])).toEqual([link]);
  });
});

test('a CSV of Thai answers is one UTF-8 file with a byte-order mark', async () => {
  const survey = await surveyOf(org, form(ask('text', 'name')));
  await survey.submit({ name: 'สมชาย ใจดี' });
  const { extension, bytes } = await survey.exportAs('csv');
  expect(extension).toBe('csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Buffer.from(bytes).toString('utf8')).toContain(',สมชาย ใจดี,');
});

test('a workbook keeps characters that XML cannot hold, as in a GS1 barcode', async () => {
  const survey = await surveyOf(org, form(ask('barcode', 'code')));
  const code = ' 01\u001d17_x0041_ ';
  await survey.submit({ code });
  const { bytes } = await survey.exportAs('xlsx');
  expect(Object.values(read(bytes).Sheets.responses).map(({ v }) => v)).toContain(code);
});
