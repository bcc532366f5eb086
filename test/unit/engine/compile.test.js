import { compileForm, formWarnings } from '../../../functions/engine/index.js';
import {
  ask,
  calculate,
  choice,
  choices,
  formOf,
  group,
  photo,
  problemsOf,
  range,
  repeat,
  start,
  summarize,
} from './support/forms.js';

test('problems come all at once, each with its question and field', () => {
  const problems = problemsOf(
    [
      ask('text', 'a', { relevant: '${gone} = 1', hint: { en: 'Of ${lost}' } }),
      ask('text', 'a'),
      ask('text', '1st'),
      ask('text', '__proto__'),
      ask('slider', 'b', { label: 'Plain' }),
      ask('integer', 'c', { min: 5, max: 1, constraint: '. >' }),
      ask('scale', 'd', { min: 20 }),
      ask('dropdown', 'e', { list: 'constructor' }),
      ask('dropdown', 'f', { list: 'empty' }),
      ask('multi', 'g', { choices: choices('x y', '1', 1) }),
      ask('dropdown', 'h', { choices: choices(' ') }),
      ask('table', 'i', { rows: [], columns: [ask('image', 'face')] }),
      calculate('j', ' '),
      calculate('k', "regex(${a}, '(?=a)')"),
      calculate('l', 'indexed-repeat(${a}, ${r}, 1)'),
      repeat('r', [], { max_repeats: 1001 }),
    ],
    { lists: { empty: [] }, instance_name: '${gone}' },
  );
  expect(problems.sort()).toEqual([
    '1st key bad_key',
    '__proto__ key bad_key',
    'a hint unknown_key',
    'a key duplicate_key',
    'a relevant unknown_key',
    'b label bad_field',
    'b type unknown_type',
    'c constraint unexpected_end',
    'c min min_above_max',
    'd min min_above_max',
    'e list unknown_list',
    'f list no_choices',
    'g choices choice_with_space',
    'g choices duplicate_choice',
    'h choices bad_choice',
    'i columns bad_column_type',
    'i rows empty_table',
    'j calculation no_calculation',
    'k calculation bad_pattern',
    'l calculation not_in_repeat',
    'null instance_name unknown_key',
    'r max_repeats bad_max_repeats',
  ]);
});

test.each([
  [
    'a → b → c → a',
    'relevant',
    [
      ask('text', 'a', { relevant: '${b}' }),
      calculate('b', '${c}'),
      calculate('c', '${a}'),
      calculate('d', '${a}'),
    ],
  ],
  ['a → a', 'calculation', [calculate('a', '. + 1')]],
  ['a → b → a', 'relevant', [group('a', [ask('text', 'b')], { relevant: '${b}' })]],
  [
    'a → n → a',
    'repeat_count',
    [repeat('a', [], { repeat_count: '${n}' }), calculate('n', 'count(${a}) + 1')],
  ],
])('the cycle %s is refused with its path', (path, field, children) => {
  expect(compileForm(formOf(children))).toMatchObject({
    form: null,
    problems: [{ key: 'a', field, message: expect.stringContaining(path) }],
  });
});

test('a cycle 5,000 long is one short problem', () => {
  const { problems } = compileForm(
    formOf(range(5000).map((at) => calculate(`q${at}`, `\${q${(at + 1) % 5000}}`))),
  );
  expect(problems.map(({ params }) => params.path)).toEqual([
    expect.stringMatching(/^q0 → q1 .{0,200} … → q0$/),
  ]);
});

test('a repeated choice value needs a filter that tells it apart, or the setting', () => {
  const problemsWith = (districts, choice_filter, fields) => {
    const lists = { v: districts.map((district) => choice('1', { district })) };
    return compileForm(
      formOf([ask('dropdown', 'q', { list: 'v', choice_filter })], { lists, ...fields }),
    ).problems;
  };
  const refusal = [{ code: 'duplicate_choice', params: { list: 'v', index: 1 } }];
  expect(problemsWith(['a', 'b'], "district = 'a'")).toEqual([]);
  expect(problemsWith(['a', 'a'], '', { allow_choice_duplicates: true })).toEqual([]);
  expect(problemsWith(['a', 'b'], '')).toMatchObject(refusal);
  expect(problemsWith(['a', 'b'], "name != '2'")).toMatchObject(refusal);
  expect(problemsWith(['a', 'a', 'b'], "district = 'a'")).toMatchObject(refusal);
});

const nested = (depth) => [
  range(depth).reduce((inner, at) => group(`g${at}`, [inner]), ask('text', 't')),
];
const many = (make) => (count) => range(count).map((at) => make(`q${at}`, at));

test.each([
  ['10,000 questions', 10_000, many((key) => ask('text', key))],
  [
    '100,000 choices',
    100_000,
    (count) => [ask('dropdown', 'q', { choices: many((value) => ({ value }))(count) })],
  ],
  ['100 deep', 100, nested],
  ['3,000,000 characters', 300, many((key) => calculate(key, '1'.padEnd(10_000)))],
  ['200,000 steps', 199, many((key, at) => calculate(key, `regex(${at}, 'a{1000}')`))],
  ['10000 steps', 9, (count) => [calculate('q', `regex('', '${'a{1000}'.repeat(count)}')`)]],
])('a form opens at the limit of %s, and is refused past it', (words, most, make) => {
  expect(start(make(most)).errors()).toEqual([]);
  expect(compileForm(formOf(make(most + 1))).problems).toMatchObject([
    { message: expect.stringContaining(words) },
  ]);
});

test('nesting deeper than any stack is refused', () => {
  const deep = range(100_000).reduce((inner) => [inner], []);
  expect(problemsOf(nested(100_000))).toEqual(['null null too_deep']);
  expect(problemsOf([ask('text', 't', { extra: deep })])).toEqual(['t extra bad_field']);
});

test('warnings point at likely slips, and do not block', () => {
  const label = { en: 'A', th: 'ก' };
  const pick = (key, fields) =>
    ask('dropdown', key, { label, choices: [{ value: '01', label }], ...fields });
  const definition = formOf(
    [
      pick('fine', { constraint: ". = 1 or . = '01' or . != '' or selected(., '01')" }),
      pick('a', { hint: { en: 'Only English' } }),
      pick('b', { choices: choices('x') }),
      pick('c', { relevant: "'yes' = ${fine}", constraint: 'selected(., 1)' }),
      pick('d', { choice_filter: "name = '01' and region = 1", default: '02' }),
      ask('text', 'e', { label: {} }),
      pick('f', { type: 'multi', constraint: 'count(.) < 3' }),
      ask('image', 'g', { label, default: photo('p') }),
    ],
    { languages: ['en', 'th'] },
  );
  expect(compileForm(definition).problems).toEqual([]);
  expect(summarize(formWarnings(definition))).toEqual([
    'a hint missing_translation',
    'b choices missing_choice_translation',
    'c relevant unknown_choice',
    'c constraint unknown_choice',
    'd choice_filter unknown_column',
    'd default bad_default',
    'e label missing_label',
    'f constraint count_of_choices',
    'g default bad_default',
  ]);
});
