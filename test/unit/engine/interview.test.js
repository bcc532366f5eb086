import { LIMITS } from '../../../functions/engine/index.js';
import {
  ask,
  calculate,
  choices,
  codeAt,
  fill,
  formOf,
  group,
  photo,
  range,
  repeat,
  start,
} from './support/forms.js';

test('a hidden answer reads as blank at once, comes back, and is left out at Finalize', () => {
  const answers = { q1: 'yes', q2: 9, q3: photo('p') };
  const questions = [
    ask('text', 'q1'),
    group('g', [ask('integer', 'q2', { required: true })], { relevant: "${q1} = 'yes'" }),
    ask('image', 'q3', { relevant: '${q2} > 5' }),
  ];
  const interview = fill(fill(start(questions), answers), { q1: 'no' }).reopen();
  expect(['g', 'q2', 'q3'].map((key) => interview.isShown([key]))).toEqual([false, false, false]);
  expect([interview.finalize(), interview.media()]).toEqual([
    { answers: { q1: 'no' } },
    [photo('p')],
  ]);
  expect(fill(interview, { q1: 'yes' }).finalize()).toEqual({ answers });
});

test.each(['forwards', 'backwards'])('a skip chain 5,000 long works %s', (direction) => {
  const chain = range(5001).map((at) =>
    ask('integer', `q${at}`, at ? { relevant: `\${q${at - 1}} > 0` } : {}),
  );
  const interview = start(direction === 'forwards' ? chain : chain.toReversed());
  for (const { key } of chain) interview.answer([key], 1);
  expect(fill(interview, { q0: 0 }).finalize()).toEqual({ answers: { q0: 0 } });
  expect(fill(interview.reopen(), { q0: 1 }).valueAt(['q5000'])).toBe(1);
});

test('an answer recomputes only what depends on it', () => {
  const now = jest.fn(Date.now);
  const interview = start(
    [ask('text', 'a'), ask('text', 'b'), calculate('c', 'concat(${a}, now())')],
    { now },
  );
  now.mockClear();
  fill(interview, { b: 'x' });
  expect(now).not.toHaveBeenCalled();
  fill(interview, { a: 'x' });
  expect(now).toHaveBeenCalledTimes(1);
});

test('required, read_only and constraints can name any question, their own too', () => {
  const interview = start([
    ask('integer', 'part', { constraint: '${part} <= ${whole}', required: '${whole} > 0' }),
    group('g', [ask('integer', 'whole', { constraint: '. >= ${part}' })], {
      read_only: '${part} = 9',
    }),
  ]);
  expect(interview.errors()).toEqual([]);
  expect(codeAt(fill(interview, { whole: 5 }), ['part'])).toBe('required');
  fill(interview, { part: 9, whole: 10 });
  expect([
    interview.isReadOnly(['whole']),
    interview.valueAt(['whole']),
    interview.errors().length,
  ]).toEqual([true, 5, 2]);
});

test('a required note stops the interview only under a condition', () => {
  const interview = start([
    ask('note', 'hello', { required: true }),
    ask('integer', 'n'),
    ask('note', 'stop', { required: true, relevant: '${n} > 1' }),
  ]);
  expect(fill(interview, { n: 2 }).errors()).toMatchObject([{ path: ['stop'] }]);
});

test('texts follow the language, fall back to the first, and keep answers apart', () => {
  const children = [
    ask('dropdown', 'pet', { choices: [{ value: 'cat', label: { en: '*Cat*', th: 'แมว' } }] }),
    calculate('name', "jr:choice-name(${pet}, '${pet}')"),
    ask('integer', 'age', {
      label: { en: '**Age** of ${name}?', th: '' },
      constraint: '. < 30',
      constraint_msg: { en: '${age} is old' },
      required: true,
      required_msg: { en: 'Ask', th: 'ถาม' },
    }),
  ];
  const interview = fill(
    start(formOf(children, { languages: ['en', 'th'], instance_name: '${name}' })),
    { pet: 'cat' },
  );
  expect(interview.textAt(['age'], 'label')).toEqual([
    { text: '**Age** of ', isAnswer: false },
    { text: '*Cat*', isAnswer: true },
    { text: '?', isAnswer: false },
  ]);
  interview.setLanguage('th');
  expect([interview.reopen().instanceName(), interview.errorAt(['age']).message]).toEqual([
    'แมว',
    'ถาม',
  ]);
  expect(fill(interview, { age: 31 }).errorAt(['age'])).toMatchObject({
    message: '31 is old',
    custom: true,
  });
});

test('keys can be the names of built-in properties, and in any script', () => {
  const answers = { constructor: 'a', toString: [{ length: 'b' }], ชื่อ: 'a' };
  const interview = start(
    [
      ask('text', 'constructor'),
      ask('text', 'valueOf'),
      repeat('toString', [ask('text', 'length')]),
      calculate('ชื่อ', '${constructor}'),
    ],
    { baseline: {}, lastSaved: {} },
  );
  expect(JSON.stringify(fill(interview, answers).reopen().finalize().answers)).toBe(
    JSON.stringify(answers),
  );
});

test('a draft of another format is refused, not opened empty', () => {
  expect(() => start([ask('text', 't')], { saved: { format: 2, entries: {} } })).toThrow(
    'format 1',
  );
});

describe('a calculation on a question that is asked', () => {
  test('takes its type, and is blank where it cannot', () => {
    const interview = start([
      ask('integer', 'whole', { calculation: '7 div 2' }),
      ask('date', 'due', { calculation: "date('2026-03-01') + 7", read_only: true }),
      ask('multi', 'odd', { calculation: 'true()', choices: choices('a') }),
    ]);
    expect(fill(interview, { due: '2020-01-01' }).finalize().answers).toEqual({
      whole: 3,
      due: '2026-03-08',
    });
    expect(
      fill(interview, { odd: ['a'] })
        .reopen()
        .valueAt(['odd']),
    ).toEqual(['a']);
  });

  test('can be typed over until its result changes, but not by the clock', () => {
    const questions = [
      ask('integer', 'n'),
      ask('integer', 'twice', { calculation: '${n} * 2' }),
      ask('date', 'day', { calculation: 'today()' }),
    ];
    const interview = fill(start(questions), { n: 2, twice: '5', day: '2020-01-01' }).reopen({
      now: () => 0,
    });
    expect(interview.finalize().answers).toEqual({ n: 2, twice: 5, day: '2020-01-01' });
    expect(fill(interview, { n: 3 }).rawAt(['twice'])).toBe(6);
  });
});

describe('the limit on answers', () => {
  const questions = [
    ask('text', 'gate'),
    ask('text', 'a', { relevant: "${gate} = ''" }),
    ask('text', 'b'),
  ];
  const half = 'ก'.repeat(LIMITS.answerBytes / 6);

  test('is met at the answer that passes it, in UTF-8, hidden answers included', () => {
    const interview = fill(start(questions), { a: half, gate: 'x', b: half }).reopen();
    expect(interview.errorAt(['b']).message).toMatch('900 KB');
    expect(interview.finalize().errors).toMatchObject([{ path: ['b'] }]);
    expect(interview.rawAt(['b'])).toBe(half);
    expect(fill(interview, { b: half.slice(20) }).errors()).toEqual([]);
  });

  test('counts a removed instance no more', () => {
    const interview = fill(start([repeat('r', questions)]), { r: [{ b: half }, { b: half }] });
    interview.removeInstance(['r', 0]);
    expect(interview.errors()).toEqual([]);
  });

  test('stops calculations that double a text, and lets them recover', () => {
    const doubling = range(200).map((at) =>
      calculate(`c${at + 1}`, `concat(\${c${at}}, \${c${at}})`),
    );
    const interview = fill(start([ask('text', 'c0'), ...doubling]), { c0: 'x' });
    expect(codeAt(interview, ['c0'])).toBe('answers_too_large');
    expect(fill(interview, { c0: '' }).finalize()).toEqual({ answers: {} });
  });
});
