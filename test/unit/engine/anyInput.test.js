import fc from 'fast-check';
import { FUNCTIONS } from '../../../functions/engine/expression/functions/index.js';
import {
  checkExpression,
  compileForm,
  EXPRESSION_FIELDS,
  formWarnings,
  listQuestions,
  TEXT_FIELDS,
  TYPES,
} from '../../../functions/engine/index.js';
import {
  ask,
  calculate,
  choice,
  choices,
  fill,
  formOf,
  group,
  photo,
  repeat,
  seeded,
  start,
} from './support/forms.js';

const OPERANDS = [
  '${n}',
  '${t}',
  '${m}',
  '${r}',
  '${x}',
  '${g}',
  '${last-saved#x}',
  "'${m}'",
  '0',
  '-1',
  '2.5',
  '1e999',
  "''",
  "'('",
  "'2026-02-28'",
  "'%b%a%'",
  'position(..)',
];
const OPERATORS = ['+', '-', '*', ' div ', ' mod ', '=', '!=', '<', '>=', ' and ', ' or '];
const SCRAPS = [...'()[]{}$\'",./@|: \n', '..', '${', 'name', 'current()', 'position(', '๔', '“'];

const soup = fc
  .array(fc.constantFrom(...OPERANDS, ...OPERATORS, ...SCRAPS, 'if(', 'not(', 'jr:choice-name('))
  .map((pieces) => pieces.join(''));

const { expression } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(...OPERANDS),
    tie('call'),
    tie('call'),
    tie('operation'),
  ),
  operation: fc
    .tuple(tie('expression'), fc.constantFrom(...OPERATORS), tie('expression'))
    .map((parts) => parts.join('')),
  call: fc
    .constantFrom(...FUNCTIONS)
    .chain(([name, { least, most }]) =>
      fc
        .array(tie('expression'), { minLength: least, maxLength: Math.min(most, least + 1) })
        .map((args) => `${name}(${args})`),
    ),
}));

const sample = () =>
  formOf(
    [
      ask('integer', 'n', { min: 0, max: 9, constraint: '. > 1' }),
      ask('text', 't', { hint: { en: '${n}' }, default: 'a' }),
      group('g', [ask('multi', 'm', { list: 'l', choice_filter: 'size != ${n}' })]),
      repeat('r', [ask('decimal', 'x')]),
      repeat('counted', [ask('scale', 's')], { repeat_count: '${n}' }),
      ask('table', 'grid', {
        rows: [{ key: 'a' }],
        columns: [ask('dropdown', 'b', { choices: choices('a') })],
      }),
    ],
    { lists: { l: [choice('a', { size: 1 }), choice('b')] }, instance_name: '${t}' },
  );

test('any text is an expression, or a problem with its position', () => {
  const isJudged = (text, field) => {
    const { position = 0, message = '' } = checkExpression(text, field) ?? {};
    expect(position >= 0 && position <= text.length).toBe(true);
    expect(message).not.toContain('undefined');
  };
  const text = fc.oneof(soup, fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(text, fc.constantFrom('relevant', 'choice_filter'), isJudged),
    seeded(4000),
  );
});

test('any function on any arguments gives a value that JSON can hold', () => {
  const isPlain = (text) => {
    const definition = sample();
    definition.children.push(calculate('result', text));
    fc.pre(compileForm(definition).problems.length === 0);
    const interview = fill(start(definition), { n: 2, t: 'a b', m: ['a'], r: [{ x: 1.5 }, {}] });
    const result = interview.valueAt(['result']);
    expect(JSON.parse(JSON.stringify(result))).toBe(result);
  };
  fc.assert(fc.property(expression, isPlain), seeded(1000));
});

const FIELDS = [
  ...EXPRESSION_FIELDS,
  ...TEXT_FIELDS,
  ...'type key children choices list rows columns min max step repeat max_repeats baseline value'.split(
    ' ',
  ),
];
const anything = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    null,
    '',
    ' ',
    true,
    false,
    0,
    -1,
    1e300,
    [],
    {},
    [null],
    [[]],
    { toString: 1 },
    'constructor',
    '__proto__',
    'a',
    ['a'],
    { a: { b: 'a' } },
    { points: [null] },
    photo('p'),
  ),
  fc.constantFrom(...Object.keys(TYPES), 'group', 'section', ...OPERANDS),
);
const objectsIn = (value) =>
  typeof value === 'object' && value !== null
    ? [value, ...Object.values(value).flatMap(objectsIn)]
    : [];

function tryEveryQuestion(definition, raw) {
  const questions = listQuestions(definition);
  const given = Object.fromEntries(questions.map(({ question }) => [question.key, raw]));
  const interview = start(definition, { baseline: given, lastSaved: given });
  for (const { question, repeats } of questions) {
    const path = [...repeats.flatMap((key) => [key, 0]), question.key];
    if (interview.isShown(path)) interview.answer(path, raw);
    for (const field of TEXT_FIELDS) interview.textAt(path, field);
    for (const { label } of interview.choicesAt(path)) interview.textAt(path, label);
  }
  expect(interview.reopen().errors()).toEqual(interview.finalize().errors ?? []);
  expect(typeof interview.instanceName()).toBe('string');
}

test('a damaged definition has problems, or else opens and takes any answer', () => {
  const damage = fc.tuple(fc.nat(), fc.oneof(fc.nat(9), fc.constantFrom(...FIELDS)), anything);
  const isSafe = (damages, raw) => {
    const definition = sample();
    for (const [place, field, value] of damages) {
      const objects = objectsIn(definition);
      const target = objects[place % objects.length];
      const names = Object.keys(target);
      target[names[field % names.length] ?? field] = JSON.parse(JSON.stringify(value));
    }
    const sent = JSON.parse(JSON.stringify(definition));
    formWarnings(sent);
    fc.pre(compileForm(sent).problems.length === 0);
    tryEveryQuestion(sent, raw);
  };
  fc.assert(
    fc.property(fc.array(damage, { minLength: 1, maxLength: 3 }), anything, isSafe),
    seeded(700),
  );
});

test('every type takes any JSON as its answer or its default', () => {
  const isSafe = (raw) => {
    const types = Object.keys(TYPES).filter((type) => type !== 'calculate');
    const { rows, columns } = sample().children.at(-1);
    const fields = {
      choices: choices('a'),
      rows,
      columns,
      default: typeof raw === 'string' ? 'a' : raw,
    };
    tryEveryQuestion(formOf(types.map((type) => ask(type, type, fields))), raw);
  };
  fc.assert(fc.property(anything, isSafe), seeded(200));
});

test('JSON that is no form has problems', () => {
  const isRefused = (json) =>
    compileForm(json).problems.length > 0 && formWarnings(json).length === 0;
  fc.assert(fc.property(anything, isRefused), seeded(300));
});
