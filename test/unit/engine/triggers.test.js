import { ask, calculate, fill, problemsOf, repeat, start } from './support/forms.js';

test('a triggered calculation runs only when its trigger changes, and can be typed over', () => {
  const interview = start([
    ask('integer', 'bags'),
    ask('integer', 'size'),
    ask('integer', 'kg', { calculation: '${bags} * ${size}', trigger: '${bags}' }),
    calculate('tonnes', '${kg} div 1000'),
  ]);
  const kgAfter = (answers) => fill(interview, answers).reopen().valueAt(['kg']);
  expect(kgAfter({ size: 50, bags: 2 })).toBe(100);
  expect(kgAfter({ size: 25 })).toBe(100);
  expect(kgAfter({ kg: 90, bags: '2' })).toBe(90);
  expect(kgAfter({ bags: 8 })).toBe(200);
  expect(interview.valueAt(['tonnes'])).toBe(0.2);
});

test('without a calculation a trigger clears: in its own instance, or from outside in all', () => {
  const interview = start([
    ask('text', 'home'),
    repeat('people', [ask('text', 'who'), ask('integer', 'age', { trigger: '${who}, ${home}' })]),
  ]);
  const ages = () => [0, 1].map((index) => interview.valueAt(['people', index, 'age']));
  fill(interview, { people: [{ age: 30 }, { age: 5 }] }).answer(['people', 1, 'who'], 'Other');
  expect(ages()).toEqual([30, null]);
  interview.answer(['home'], 'Next door');
  expect(ages()).toEqual([null, null]);
});

test('triggers chain, and a circle of them never replaces what was just typed', () => {
  const after = (key, last) =>
    ask('integer', key, { trigger: `\${${last}}`, calculation: `\${${last}} + 1` });
  const interview = start([after('a', 'c'), after('b', 'a'), after('c', 'b')]);
  expect(fill(interview, { a: 1 }).finalize().answers).toEqual({ a: 1, b: 2, c: 3 });
});

test("a trigger leaves an entity's baseline alone", () => {
  const form = [ask('text', 'a'), ask('text', 'b', { trigger: '${a}', baseline: true })];
  expect(fill(start(form, { baseline: { b: 'kept' } }), { a: 'new' }).valueAt(['b'])).toBe('kept');
});

test.each([
  ['${nobody}', 'unknown_key'],
  ['${sum}', 'bad_trigger'],
  ['${a} > 1', 'bad_trigger'],
])('the trigger %s is refused', (trigger, code) => {
  const form = [ask('text', 'a'), calculate('sum', '1'), ask('text', 'b', { trigger })];
  expect(problemsOf(form)).toEqual([`b trigger ${code}`]);
});
