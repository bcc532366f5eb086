import { outlineOf, tally } from '../../../stores/fill/outline.js';
import { progressAt } from '../../../stores/fill/pages.js';
import { ask, group, openFill, repeat } from './openFill.js';

test('Next and Back follow the skip logic, and progress counts the shown questions', () => {
  const fill = openFill([
    ask('a'),
    { type: 'calculate', key: 'sum', calculation: '1' },
    ask('b', { relevant: "${a} = 'yes'" }),
    ask('c'),
  ]);
  const progress = () => progressAt(fill.state().pages, fill.state().page);
  expect(fill.walk()).toEqual(['a', 'c']);
  expect(progress()).toEqual({ passed: 2, total: 2 });
  fill.goTo(['a']);
  fill.answer(['a'], 'yes');
  expect(fill.walk()).toEqual(['a', 'b', 'c']);
  fill.back();
  fill.back();
  expect([fill.at(), progress()]).toEqual(['b', { passed: 1, total: 3 }]);
});

test('an error blocks Next and never Back, which keeps what was typed', () => {
  const fill = openFill([ask('a'), ask('n', { type: 'integer' })]);
  fill.next();
  fill.answer(['n'], '12a');
  fill.next();
  expect([fill.at(), fill.state().refusals]).toEqual(['n', 1]);
  fill.back();
  expect([fill.at(), fill.interview.rawAt(['n'])]).toEqual(['a', '12a']);
});

test('a section on one page is split only by a repeat, whose instances get a page each', () => {
  const people = repeat('people', [ask('x'), ask('y')], { repeat_count: '2' });
  const inside = [ask('a'), group('inner', [ask('b')]), people, ask('c'), ask('d')];
  const fill = openFill([group('all', inside, { one_page: true }), ask('e')]);
  expect(fill.walk()).toEqual(['a b', 'people/0/x y', 'people/1/x y', 'c d', 'e']);
});

test('an instance opens from its roster and leads back to it, at any depth', () => {
  const fill = openFill([repeat('homes', [ask('name'), repeat('rooms', [ask('use')])]), ask('z')]);
  const visited = [fill.at()];
  const after = (action) => {
    action();
    visited.push(fill.at());
  };
  after(() => fill.addInstance(['homes']));
  after(fill.next);
  after(() => fill.addInstance(['homes', 0, 'rooms']));
  [fill.back, fill.next, fill.next, fill.back].forEach(after);
  expect(visited).toEqual([
    ...['homes', 'homes/0/name', 'homes/0/rooms', 'homes/0/rooms/0/use'],
    ...['homes/0/rooms', 'homes', 'z', 'homes'],
  ]);
});

test('a roster stops at its maximum, and holds Next until its entries are valid', async () => {
  const fill = openFill([repeat('people', [ask('name', { required: true })], { max_repeats: 1 })]);
  fill.addInstance(['people']);
  fill.back();
  fill.addInstance(['people']);
  fill.next();
  expect([fill.at(), fill.interview.countAt(['people'])]).toEqual(['people', 1]);
  await fill.removeInstance(['people', 0]);
  fill.next();
  expect(fill.at()).toBe('review');
});

test('lowering a repeat’s count hides instances, and raising it brings them back', async () => {
  const fill = openFill([
    ask('n', { type: 'integer' }),
    repeat('people', [ask('name')], { repeat_count: '${n}' }),
  ]);
  const walkWith = (count) => {
    fill.goTo(['n']);
    fill.answer(['n'], count);
    return fill.walk();
  };
  expect(walkWith('2')).toEqual(['n', 'people/0/name', 'people/1/name']);
  fill.answer(['people', 1, 'name'], 'B');
  expect(walkWith('0')).toEqual(['n']);
  walkWith('2');
  expect((await fill.finish()).people[1]).toEqual({ name: 'B' });
});

test('a draft whose question has since been hidden opens at the next one', () => {
  const children = [ask('a'), ask('b', { relevant: 'false()' }), ask('c')];
  expect(openFill(children, { position: ['b'] }).at()).toBe('c');
});

test('the jump list has the shown sections and loose questions, each with its errors', () => {
  const label = { en: 'Part' };
  const fill = openFill([
    ask('loose'),
    group('one', [ask('n', { type: 'integer' }), repeat('people', [ask('x')])], { label }),
    group('hidden', [ask('h')], { label, relevant: 'false()' }),
    group('two', [ask('needed', { required: true })], { label }),
  ]);
  fill.answer(['loose'], 'here');
  fill.answer(['n'], 'many');
  const entries = outlineOf(fill.interview, fill.state().pages);
  expect(
    entries.map(({ key, depth, pages }) => [key, depth, tally(fill.interview, pages)]),
  ).toEqual([
    ['loose', 0, { answered: 1, missing: 0, invalid: 0 }],
    ['one', 0, { answered: 0, missing: 0, invalid: 1 }],
    ['people', 1, { answered: 0, missing: 0, invalid: 0 }],
    ['two', 0, { answered: 0, missing: 1, invalid: 0 }],
  ]);
});
