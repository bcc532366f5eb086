import { headerOf, surveySheets } from '../../../functions/contract/sheets/index.js';

const ask = (type, key, more) => ({ type, key, label: { en: key.toUpperCase() }, ...more });
const repeat = (key, ...children) => ask('group', key, { repeat: true, children });

const sheetsOf = (...forms) =>
  surveySheets(
    forms.map((form, at) => ({
      version: at + 1,
      definition: { languages: ['en'], ...(Array.isArray(form) ? { children: form } : form) },
    })),
    ({ id }) => `link to ${id}`,
  );

function mainRow(children, answers) {
  const { sheets, rowsOf } = sheetsOf(children);
  const [[row]] = rowsOf([{ id: 'S', version: 1, answers }]);
  return Object.fromEntries(headerOf(sheets[0]).map((name, at) => [name, row[at]]));
}

test('a place becomes columns, and a shape well-known text with its measures', () => {
  const fix = { lat: -1.5, lon: 36.8, accuracy_m: 4, altitude_m: null, time: 'T', mocked: true };
  const points = [fix, { lat: 1, lon: 2 }, { lat: 3, lon: 4, accuracy_m: 9 }];
  const row = mainRow(
    [
      ask('start-geopoint', 'gps'),
      ask('map_area', 'plot'),
      ask('map_area', 'path', { shape: 'line' }),
    ],
    {
      gps: { ...fix, placed: false },
      plot: { points, area_m2: 70, length_m: 40 },
      path: { points, length_m: 30 },
    },
  );
  expect(row).toMatchObject({
    gps_lat: -1.5,
    gps_lon: 36.8,
    gps_accuracy_m: 4,
    gps_altitude_m: undefined,
    gps_time: 'T',
    gps_mocked: 1,
    gps_placed: 0,
    plot: 'POLYGON ((36.8 -1.5, 2 1, 4 3, 36.8 -1.5))',
    plot_area_m2: 70,
    plot_length_m: 40,
    plot_accuracies_m: '4 NA 9',
    path: 'LINESTRING (36.8 -1.5, 2 1, 4 3)',
    path_length_m: 30,
  });
});

test('a question keeps its name when a part of another would have it too', () => {
  const children = [ask('geopoint', 'gps'), ask('text', 'gps_lat')];
  expect(mainRow(children, { gps: { lat: 5 }, gps_lat: 'typed' })).toMatchObject({
    gps_lat_2: 5,
    gps_lat: 'typed',
  });
});

test('answers that do not fit their form are kept as JSON', () => {
  const children = [ask('geopoint', 'gps'), ask('image', 'photo'), repeat('people')];
  const answers = { gps: 'here', photo: 7, people: [null], stray: { a: 1 } };
  expect(JSON.parse(mainRow(children, answers)._unexpected)).toEqual(answers);
});

test('sheet names differ in more than case, and avoid those that Excel and Windows keep', () => {
  const keys = ['Responses', 'codebook', 'plots', 'Plots', 'history', 'aux'];
  const { sheets } = sheetsOf(keys.map((key) => repeat(key)));
  expect(sheets.map(({ name }) => name).join(' ')).toBe(
    'responses Responses_2 codebook_2 plots Plots_2 history_ aux_',
  );
});

test('the codebook follows each column and choice through the versions', () => {
  const yes = { value: 'y', label: { en: 'Yes', th: 'ใช่' } };
  const no = { value: 'n', label: { en: 'No' } };
  const owns = ask('dropdown', 'owns', { list: 'yes_no' });
  const stock = ask('table', 'stock', {
    rows: [{ key: 'hens', label: { en: 'Hens' } }],
    columns: [ask('dropdown', 'sold', { choices: [no] })],
  });
  const codebook = sheetsOf(
    { lists: { yes_no: [yes] }, children: [owns, ask('note', 'hello'), stock] },
    { lists: { yes_no: [yes, no] }, children: [repeat('people', ask('integer', 'age')), owns] },
    { languages: ['en', 'th'], lists: { yes_no: [yes] }, children: [owns] },
  ).codebook();

  expect([headerOf(codebook), ...codebook.rows].map((row) => row.join('|'))).toEqual([
    'sheet|column|key|type|list|value|label_en|label_th|from_version|to_version',
    'responses|owns|owns|dropdown|yes_no||OWNS||1|2',
    'responses|owns|owns|dropdown|yes_no||OWNS|OWNS|3|3',
    'responses|stock_hens_sold|stock|dropdown|stock_sold||STOCK / Hens / SOLD||1|1',
    'people||people|repeat|||PEOPLE||2|2',
    'people|age|age|integer|||AGE||2|2',
    '|||choice|yes_no|y|Yes||1|2',
    '|||choice|yes_no|n|No||2|2',
    '|||choice|yes_no|y|Yes|ใช่|3|3',
    '|||choice|stock_sold|n|No||1|1',
  ]);
});
