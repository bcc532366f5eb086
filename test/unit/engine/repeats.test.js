import { ask, calculate, codeAt, fill, group, photo, repeat, start } from './support/forms.js';

test('removing B from a roster leaves A and C with their own answers and photos', () => {
  const person = (name) => ({ name, face: photo(name) });
  const roster = repeat('people', [
    ask('text', 'name'),
    ask('image', 'face'),
    calculate('line', 'position(..)'),
  ]);
  const interview = fill(start([roster]), { people: ['A', 'B', 'C'].map(person) });
  interview.removeInstance(['people', 1]);
  expect(interview.finalize().answers.people).toEqual([
    { ...person('A'), line: 1 },
    { ...person('C'), line: 2 },
  ]);
  expect(interview.media()).toEqual([photo('A'), photo('C')]);
  expect([
    interview.isShown(['people', 2, 'name']),
    interview.valueAt(['people', 2, 'name']),
  ]).toEqual([false, null]);
  expect(() => interview.answer(['people', 2, 'name'], 'D')).toThrow('nothing at');
});

test.each([
  [2, 2, 'at most 2 times'],
  [undefined, 1000, 'at most 1,000 times'],
])('with max_repeats %s a repeat starts empty and stops at %i', (max_repeats, most, words) => {
  const interview = start([repeat('r', [ask('text', 't')], { max_repeats })]);
  expect(interview.finalize()).toEqual({ answers: {} });
  while (interview.canAdd(['r'])) interview.addInstance(['r']);
  expect(interview.addInstance(['r']).error.message).toMatch(words);
  expect(interview.countAt(['r'])).toBe(most);
});

test('a key means the same instance, then outward, and from outside all that are shown', () => {
  const crop = [
    ask('integer', 'kg'),
    calculate('worth', '${kg} * ${price} * ${rate}'),
    group('g', [calculate('code', 'concat(position(../../..), position(../..), position(..))')]),
  ];
  const plot = [
    ask('integer', 'price'),
    repeat('crops', crop, { relevant: '${price} > 0' }),
    calculate('plot_worth', 'sum(${worth})'),
  ];
  const interview = fill(
    start([
      ask('integer', 'rate'),
      repeat('plots', plot),
      calculate('all', "join(' ', ${worth}, ${code}, count(${crops}))"),
      calculate('one', 'indexed-repeat(${kg}, ${plots}, 1, ${crops}, 2)'),
    ]),
    {
      rate: 10,
      plots: [
        { price: 1, crops: [{ kg: 1 }, { kg: 2 }] },
        { price: 2, crops: [{ kg: 3 }] },
      ],
    },
  );
  expect(interview.finalize().answers).toMatchObject({
    plots: [{ plot_worth: 30 }, { plot_worth: 60 }],
    all: '10 20 60 111 122 211 3',
    one: 2,
  });
  interview.answer(['plots', 0, 'price'], 0);
  expect([interview.valueAt(['all']), interview.valueAt(['one'])]).toEqual(['60 211 1', null]);
});

describe('repeat_count', () => {
  const counted = (fields) =>
    start([
      ask('integer', 'n'),
      repeat('r', [ask('integer', 'age', { required: true })], { repeat_count: '${n}', ...fields }),
      calculate('total', 'sum(${age})'),
    ]);

  test('lowering it hides the extra instances, and raising it brings them back', () => {
    let interview = fill(counted(), { n: 3 });
    interview.answer(['r', 0, 'age'], 1);
    interview.answer(['r', 2, 'age'], 30);
    interview = fill(interview, { n: 1 }).reopen();
    expect(interview.finalize().answers).toEqual({ n: 1, r: [{ age: 1 }], total: 1 });
    expect([interview.isShown(['r', 0]), interview.isShown(['r', 2])]).toEqual([true, false]);
    expect(fill(interview, { n: 3 }).valueAt(['total'])).toBe(31);
    expect(interview.errors()).toMatchObject([{ path: ['r', 1, 'age'] }]);
  });

  test('its instances cannot be added or removed by hand', () => {
    const interview = fill(counted(), { n: 1 });
    expect(interview.addInstance(['r']).error.code).toBe('fixed_instances');
    expect([interview.removeInstance(['r', 0]), interview.countAt(['r'])]).toEqual([false, 1]);
  });

  test('it stops at max_repeats, and past the limit gives a message', () => {
    const capped = fill(counted({ max_repeats: 2 }), { n: 5 });
    expect([capped.countAt(['r']), codeAt(capped, ['r'])]).toEqual([2, null]);
    const interview = fill(counted(), { n: 99999999 });
    expect(interview.errorAt(['r']).message).toMatch('1,000');
    expect(JSON.stringify(fill(interview, { n: -1 }).save()).length).toBeLessThan(100);
  });

  test('counts that multiply are stopped before they fill the memory', () => {
    const nest = (inner, key) => repeat(key, [inner], { repeat_count: 1000 });
    const { errors } = start([['a', 'b', 'c'].reduce(nest, ask('text', 't'))]).finalize();
    expect(errors[0].message).toMatch('500,000 questions');
  });
});
