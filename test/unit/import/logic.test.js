import { listUsers } from '../../../stores/builder/formWide';
import { fill, offered, start } from '../engine/support/forms.js';
import { definitionOf, importSheets, rows, YES_NO } from './importing';

test('pulldata() reads a CSV file with any columns, in any letter case', async () => {
  const { definition, errors, warnings } = await importSheets(
    {
      survey: rows(
        'type | name | label | calculation',
        'text | id | ID',
        "calculate | head | | pulldata('Homes', 'Head Name', 'HH_key', ${id})",
        'calculate | worth | | pulldata(‘homes.csv’, ‘value’, ‘hh_key’, ${id}) * 2',
      ),
      settings: rows('instance_name', "pulldata('tags', 'label', 'name', ${id})"),
    },
    {
      'homes.csv': 'HH_key,Head Name,value\n006,Name,1\n007,Second,20\n',
      'tags.csv': 'name,label\n007,Blue door\n',
    },
  );
  expect([...errors, ...warnings]).toEqual([]);
  const interview = fill(start(definition), { id: '007' });
  expect(interview.finalize().answers).toEqual({ id: '007', head: 'Second', worth: 40 });
  expect(interview.instanceName()).toBe('Blue door');
  expect(listUsers(definition).get('homes.csv')).toEqual(['head', 'worth']);
});

test('instance() keeps a list that no question offers, and can stand in a filter', async () => {
  const definition = await definitionOf(
    {
      survey: rows(
        'type | name | parameters | choice_filter',
        'text | team',
        "select_one_from_file towns.csv | town | value=code | code = instance('teams')/root/item[code = ${team}]/Town",
      ),
      choices: rows(
        'list_name | name | code | Town',
        'teams | 1 | A | hill',
        'teams | 2 | B | port',
      ),
    },
    { 'towns.csv': 'code,label\nhill,Hill\nport,Port\n' },
  );
  expect(offered(fill(start(definition), { team: 'B' }), ['town'])).toEqual(['port']);
});

test('a calculated row with no label is not asked, and keeps its type', async () => {
  const definition = await definitionOf({
    survey: rows(
      'type | name | label | calculation | trigger | constraint | bind::type',
      'integer | months | Months | | | yes',
      'integer | years | | ${months} div 12',
      'date | asked | | now() | ${months}',
      'calculate | other | | if(${months} < 12, ${months}, null) | | | int',
    ),
  });
  expect(definition.children.map(({ type }) => type)).toEqual([
    'integer',
    'calculate',
    'calculate',
    'calculate',
  ]);
  const interview = start(definition, { now: () => new Date(2026, 2, 1, 12) });
  expect(interview.valueAt(['asked'])).toBe(null);
  expect(fill(interview, { months: 30 }).finalize().answers).toEqual({
    months: 30,
    years: 2,
    asked: '2026-03-01',
  });
});

test('the heading of a grid takes no answer', async () => {
  const definition = await definitionOf({
    survey: rows('type | name | appearance | required', 'select_one yn | heading | label | yes'),
    choices: YES_NO,
  });
  expect(fill(start(definition), { heading: 'yes' }).finalize()).toEqual({ answers: {} });
});

test.each([
  ["search('places')", ['h', 'f', 'p', '99']],
  ["minimal search('places', 'matches', 'Area', concat(${typed}, 'orth'))", ['h', 'f', '99']],
  ["search('places', 'contains', 'label,area', 'OR')", ['h', 'f', 'p', '99']],
  ["search('places', 'startswith', 'label', 'p')", ['p', '99']],
  ["search('places', 'endswith', 'area', 'th', 'code', 'f')", ['f', '99']],
])('%s offers the distinct rows of a file, and the fixed choices', async (appearance, values) => {
  const { definition, errors, warnings } = await importSheets(
    {
      survey: rows(
        'type | name | label | appearance',
        'text | typed | Area',
        `select_one towns | town | Town | ${appearance}`,
      ),
      choices: rows(
        'list_name | name | label',
        'towns | code | label, area',
        'towns | 99 | Elsewhere',
      ),
    },
    {
      'places.csv':
        'code,label,area,well\nh,Hill,north,1\nh,Hill,north,2\nf,Ford,north,3\np,Port,south,4\n',
    },
  );
  expect([...errors, ...warnings]).toEqual([]);
  const interview = fill(start(definition), { typed: 'n' });
  expect(offered(interview, ['town'])).toEqual(values);
  expect(Object.values(definition.lists)[0][0].label).toEqual({ en: 'Hill, north' });
});
