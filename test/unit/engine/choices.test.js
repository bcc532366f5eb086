import {
  ask,
  calculate,
  choice,
  choices,
  codeAt,
  fill,
  formOf,
  offered,
  range,
  repeat,
  start,
} from './support/forms.js';

const VILLAGES = [
  choice('v1', { district: '1' }),
  choice('v2', { district: 2 }),
  choice('v3', { district: '01' }),
  choice('other'),
];
const cascade = (type, choice_filter, source = 'text', list = VILLAGES) =>
  start([
    ask(source, 'd'),
    ask(type, 'v', { choices: list, choice_filter, required: true }),
    calculate('name', "jr:choice-name(${v}, '${v}')"),
  ]);

test.each([
  ['district = ${d}', 'text', '1', ['v1']],
  ['${d} = district', 'integer', '1', ['v1', 'v3']],
  ['district = ${d}', 'text', '2', ['v2']],
  ['district = ${d}', 'text', '', ['other']],
  ["name = 'other' or district = current()/../d", 'text', '1', ['v1', 'other']],
  ["district = ${d} and value != 'v1'", 'integer', '1', ['v3']],
  ['selected(${d}, name)', 'text', 'v3 v2', ['v2', 'v3']],
  ['selected(${d}, district)', 'text', '01 1', ['v1', 'v3']],
  ['district > ${d}', 'integer', '1', ['v2']],
  ['label = ${d}', 'text', 'The v2', ['v2']],
  ['constructor = ${d}', 'text', '1', []],
])('%s, with the %s %j, offers %j', (filter, source, d, values) => {
  expect(offered(fill(cascade('dropdown', filter, source), { d }), ['v'])).toEqual(values);
});

test('a choice that is no longer offered stops counting, and counts again when it is', () => {
  const interview = fill(fill(cascade('dropdown', 'district = ${d}'), { d: '1', v: 'v1' }), {
    d: '2',
  });
  expect([interview.valueAt(['v']), interview.valueAt(['name']), codeAt(interview, ['v'])]).toEqual(
    [null, null, 'required'],
  );
  expect(fill(interview.reopen(), { d: '1' }).finalize().answers).toEqual({
    d: '1',
    v: 'v1',
    name: 'The v1',
  });
});

test('multi and rank keep what is still offered, and a rank must cover the offer', () => {
  for (const type of ['multi', 'rank']) {
    const interview = fill(cascade(type, 'selected(${d}, name)'), {
      d: 'v1 v2 v3',
      v: ['v3', 'v2', 'v1'],
    });
    expect(fill(interview, { d: 'v1 v3' }).valueAt(['v'])).toEqual(['v3', 'v1']);
    expect(codeAt(fill(interview, { d: 'v1 other' }), ['v'])).toBe(
      type === 'rank' ? 'rank_incomplete' : null,
    );
  }
});

test('a rank can order a long list', () => {
  const values = range(200).map(String).reverse();
  const interview = fill(cascade('rank', '', 'text', choices(...range(200))), { v: values });
  expect(interview.valueAt(['v'])).toEqual(values);
});

test('an unchanged offer is the same array', () => {
  const interview = fill(cascade('dropdown', 'district > ${d}'), { d: '1' });
  const before = interview.choicesAt(['v']);
  expect(fill(interview, { d: '1.5', v: 'v2' }).choicesAt(['v'])).toBe(before);
  expect(cascade('dropdown').choicesAt(['v'])).toBe(VILLAGES);
});

test('village 1 of one district does not turn into village 1 of another', () => {
  const twins = ['Hill', 'Port'].map((name, district) =>
    choice('1', { district, label: { en: name } }),
  );
  const interview = fill(cascade('dropdown', 'district = ${d}', 'text', twins), { d: '1', v: '1' });
  expect(interview.valueAt(['name'])).toBe('Port');
  expect(fill(interview, { d: '0' }).reopen().valueAt(['v'])).toBeNull();
  expect(fill(interview, { v: '1' }).valueAt(['name'])).toBe('Hill');
});

test('choice values that are numbers are answered and stored as text', () => {
  const interview = fill(cascade('dropdown', '', 'text', choices(0, 1)), { v: '0' });
  expect([offered(interview, ['v']), interview.finalize().answers]).toEqual([
    ['0', '1'],
    { v: '0', name: 'The 0' },
  ]);
});

describe('a filter that depends on its own answer refuses it, rather than blanking it', () => {
  const lists = { abc: choices('a', 'b', 'c') };
  const pick = (key, choice_filter) => ask('dropdown', key, { list: 'abc', choice_filter });

  test('two questions that exclude each other', () => {
    const interview = start(
      formOf([pick('first', 'name != ${second}'), pick('second', 'name != ${first}')], { lists }),
    );
    expect(offered(fill(interview, { first: 'a', second: 'b' }), ['first'])).toEqual(['a', 'c']);
    expect(interview.errors()).toEqual([]);
    expect(codeAt(fill(interview, { second: 'a' }), ['second'])).toBe('not_a_choice');
  });

  test('a repeat that offers what its other instances have left', () => {
    const crop = pick('crop', 'not(selected(${taken}, name)) or name = current()/.');
    const interview = start(
      formOf([repeat('r', [crop]), calculate('taken', "join(' ', ${crop})")], { lists }),
    );
    fill(interview, { r: [{ crop: 'b' }, { crop: 'a' }] });
    expect([offered(interview, ['r', 1, 'crop']), interview.errors()]).toEqual([['a', 'c'], []]);
  });
});
