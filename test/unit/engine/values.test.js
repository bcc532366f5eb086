import { execFileSync } from 'node:child_process';
import { ask, choices, codeAt, fill, photo, start } from './support/forms.js';

const TABLE = {
  rows: [{ key: 'cow' }, { key: 'constructor' }],
  columns: [ask('integer', 'n', { max: 9, required: true }), ask('text', 'name')],
};
const at = (lat, lon) => ({ lat, lon });

function entered(type, raw, fields) {
  const question = ask(type, 'q', { choices: choices('a', 'b', '1'), ...TABLE, ...fields });
  const interview = start([question]);
  interview.answer(['q'], raw);
  return interview;
}

test.each([
  ['integer', '๔๒', 42],
  ['integer', '\u200f-٤٢', -42],
  ['integer', '४२', 42],
  ['integer', '４𝟚', 42],
  ['integer', ' 007 ', 7],
  ['integer', '12.0', 12],
  ['integer', '-0', 0],
  ['integer', 5, 5],
  ['decimal', '2.5', 2.5],
  ['decimal', '2,5', 2.5],
  ['decimal', '۲٫۵', 2.5],
  ['decimal', '−.5', -0.5],
  ['decimal', '1.234', 1.234],
  ['decimal', '0,125', 0.125],
  ['decimal', '1234,567', 1234.567],
  ['scale', 10, 10],
  ['text', ' Well 7', ' Well 7'],
  ['text', ' \n', null],
  ['barcode', '00123', '00123'],
  ['phone', '๐๘๑ 234-5678', '081 234-5678'],
  ['phone', '+123456789012345', '+123456789012345'],
  ['email', ' a.b@example.org ', 'a.b@example.org'],
  ['date', '2024-02-29', '2024-02-29'],
  ['date', '๒๐๒๖-๐๓-๐๑', '2026-03-01'],
  ['time', '6:00', '06:00'],
  ['datetime', '2026-03-01T06:00:00+07:00', '2026-03-01T06:00:00+07:00'],
  ['dropdown', 1, '1'],
  ['multi', ['b', 'a', 'b'], ['b', 'a']],
  ['multi', [], null],
  ['rank', ['b', '1', 'a'], ['b', '1', 'a']],
  ['acknowledge', true, 'OK'],
  ['image', { ...photo('p'), uri: 'file:///cache' }, photo('p')],
  ['geopoint', { ...at(0, 0), accuracy_m: null }, { ...at(0, 0), accuracy_m: null }],
  ['map_area', { points: [] }, null],
  [
    'table',
    { cow: { n: '๒', name: '' }, constructor: { n: '0' } },
    { cow: { n: 2 }, constructor: { n: 0 } },
  ],
  ['table', { cow: { n: '' } }, null],
])('%s takes %j as %j, and keeps it as it was typed', (type, raw, value) => {
  const interview = entered(type, raw).reopen();
  expect(interview.valueAt(['q'])).toEqual(value);
  expect(interview.rawAt(['q'])).toEqual(raw);
  expect(interview.finalize()).toEqual({ answers: value === null ? {} : { q: value } });
});

test.each([
  [
    'integer',
    ['12a', '2.5', '1,000', '1.000', '1e3', '0x10', '1 2', '-', '²', NaN, 2.5],
    'not_whole',
  ],
  ['integer', ['9007199254740993'], 'number_too_long'],
  ['decimal', ['1,234', '-12,345'], 'ambiguous_number'],
  ['decimal', ['1,234.5', '1.2.3', 'Infinity', '.', true], 'not_a_number'],
  ['phone', ['123456', '1234567890123456', '081234567a', '12+34567'], 'not_a_phone'],
  ['email', ['a@b', 'a@@b.c', 'a b@c.d', '@b.c', 'a@b.'], 'not_an_email'],
  ['date', ['2026-02-29', '2026-04-31', '202-05-', '01/02/2026', 20000], 'not_a_date'],
  ['time', ['24:00', '06:', '06:60'], 'not_a_time'],
  ['datetime', ['2026-03-01', '2026-03-01T06:00', '2026-02-30T06:00Z'], 'not_a_datetime'],
  ['dropdown', ['z', ['a'], 'constructor'], 'not_a_choice'],
  ['multi', [['a', 'z']], 'not_a_choice'],
  ['rank', [['b', 'a']], 'rank_incomplete'],
  ['image', ['a.jpg', { id: 'p' }], 'wrong_kind'],
  ['geopoint', [at(91, 0), at('1', 2)], 'wrong_kind'],
  ['map_area', [{ points: [at(0, 0), at(0, 1), at(0, 1), at(0, 0)] }], 'too_few_points'],
  ['map_area', [{ points: [at(0, 0), at(1, 1), at(0, 1), at(1, 0)] }], 'shape_crosses_itself'],
])('%s refuses %j as %s, and reads as blank', (type, raws, code) => {
  for (const raw of raws) {
    const interview = entered(type, raw).reopen();
    expect([raw, interview.valueAt(['q']), codeAt(interview, ['q'])]).toEqual([raw, null, code]);
    expect(interview.finalize().errors).toHaveLength(1);
  }
});

test.each([
  ['decimal', { min: 0, max: 5 }, { '-0.1': 'below_min', 0: null, 5: null, 5.1: 'above_max' }],
  ['scale', {}, { 0: 'below_min', 1.5: 'off_step', 11: 'above_max' }],
  ['scale', { min: 0, max: 1, step: 0.1 }, { 0.3: null, 0.35: 'off_step' }],
  ['date', { min: '2026-01-01' }, { '2025-12-31': 'too_early', '2026-01-01': null }],
  ['time', { max: '17:00' }, { '17:00': null, '17:01': 'too_late' }],
  ['text', { min: 2, max: 3 }, { '😀': 'too_short', abc: null, abcd: 'too_long' }],
  ['multi', { min: 2, max: 2 }, { a: 'too_few_chosen', 'a b': null, 'a b 1': 'too_many_chosen' }],
])('%s is held to %j', (type, bounds, codes) => {
  for (const [raw, code] of Object.entries(codes))
    expect([raw, codeAt(entered(type, raw, bounds), ['q'])]).toEqual([raw, code]);
});

test('the order is required, type, min and max, constraint', () => {
  const fields = { required: true, max: 200, constraint: '. <= 120' };
  const codes = ['', '12a', '300', '130', '๔๒'].map((raw) =>
    codeAt(entered('integer', raw, fields), ['q']),
  );
  expect(codes).toEqual(['required', 'not_whole', 'above_max', 'constraint', null]);
});

test('a doubtful number is told how to write either meaning', () => {
  expect(entered('decimal', '1,234').errorAt(['q']).message).toMatch('1234 or 1.234');
});

test("a table's error names its cell", () => {
  const errorOf = (raw) => entered('table', raw).errorAt(['q']);
  expect(errorOf({ cow: { n: 'x' } })).toMatchObject({
    code: 'not_whole',
    cell: { row: 'cow', column: 'n' },
  });
  expect(errorOf({ cow: { n: '10' } })).toMatchObject({ code: 'above_max', cell: { row: 'cow' } });
  expect(errorOf({ cow: { n: '1' } })).toMatchObject({
    code: 'required',
    cell: { row: 'constructor' },
  });
});

test('a shape gets its area and length, across the 180th meridian too', () => {
  const points = [at(0, 179.9995), at(0, -179.9995), at(0.001, -179.9995), at(0.001, 179.9995)];
  const interview = fill(
    start([ask('map_area', 'plot'), ask('map_area', 'road', { shape: 'line' })]),
    { plot: { points }, road: { points } },
  );
  expect(interview.finalize().answers).toEqual({
    plot: { points, area_m2: expect.closeTo(12364, 0), length_m: expect.closeTo(444.8, 1) },
    road: { points, area_m2: 0, length_m: expect.closeTo(333.6, 1) },
  });
});

test('dates and times stay as answered in any zone, and today() is the local date', () => {
  const children = [
    ask('date', 'day'),
    ask('time', 'hour'),
    { type: 'calculate', key: 'later', calculation: 'date(${day} + 30)' },
    { type: 'calculate', key: 'today', calculation: 'today()' },
  ];
  // A process takes its zone when it starts.
  const inZone = (TZ, moment, saved) => {
    const script = `
      import { compileForm, openInterview } from './functions/engine/index.js';
      const [children, moment, saved] = ${JSON.stringify([children, moment, saved])};
      const { form } = compileForm({ languages: ['en'], children });
      const interview = openInterview(form, { saved, now: () => moment });
      if (!saved) interview.answer(['day'], '2026-03-01'), interview.answer(['hour'], '06:00');
      console.log(JSON.stringify({ saved: interview.save(), ...interview.finalize() }));`;
    return JSON.parse(
      execFileSync(process.execPath, ['--input-type=module'], { input: script, env: { TZ } }),
    );
  };
  const same = { day: '2026-03-01', hour: '06:00', later: '2026-03-31' };
  const { saved, answers } = inZone('America/Los_Angeles', '2026-03-02T03:00Z');
  expect(answers).toEqual({ ...same, today: '2026-03-01' });
  expect(inZone('America/Los_Angeles', '2026-03-09T07:30Z', saved).answers).toEqual({
    ...same,
    today: '2026-03-09',
  });
  expect(inZone('Pacific/Kiritimati', '2026-03-09T12:00Z', saved).answers).toEqual({
    ...same,
    today: '2026-03-10',
  });
});
