import { formWarnings } from '../../../functions/engine/index.js';
import {
  ask,
  calculate,
  choice,
  fill,
  formOf,
  offered,
  problemsOf,
  start,
  summarize,
} from './support/forms.js';

const lists = {
  towns: [
    choice('hill', { area: 'north', people: '800', label: { en: 'Hill', th: 'เขา' } }),
    choice('ford', { area: 'north', people: '50' }),
    choice('port', { people: '4000' }),
  ],
};
const TOWNS = "instance('towns')/root/item";
const withTown = (...children) =>
  formOf([ask('dropdown', 'town', { list: 'towns' }), ...children], {
    lists,
    languages: ['en', 'th'],
  });

test.each([
  ["pulldata('towns', 'people', 'name', ${town})", '800'],
  ["pulldata('towns', concat('Peo', 'ple'), 'label', 'The port')", '4000'],
  ["pulldata('towns', 'name', 'area', 'north')", 'hill'],
  ["pulldata('towns', 'name', 'area', 'west')", null],
  ["pulldata('towns', 'name', 'area', '')", null],
  [`${TOWNS}[name = \${town}]/label`, 'Hill'],
  [`sum(${TOWNS}[area = 'north']/people)`, 850],
  [`count(${TOWNS}[area = 'north'][people > 100])`, 1],
  [`join(' ', ${TOWNS}/name)`, 'hill ford port'],
  [`count(${TOWNS}[area = ${TOWNS}[name = current()/../town]/area])`, 2],
  [`${TOWNS}[name = 'nowhere']/people`, null],
])('%s gives %p', (calculation, expected) => {
  const interview = fill(start(withTown(calculate('found', calculation))), { town: 'hill' });
  expect(interview.valueAt(['found'])).toBe(expected);
});

test('a label that is looked up follows the language', () => {
  const interview = start(withTown(calculate('found', `${TOWNS}[name = 'hill']/label`)));
  interview.setLanguage('th');
  expect(interview.valueAt(['found'])).toBe('เขา');
});

test.each([
  `area = ${TOWNS}[name = \${town}]/area`,
  "pulldata('towns', 'area', 'name', name) = pulldata('towns', 'area', 'name', ${town})",
])('a filter can look up: %s', (choice_filter) => {
  const interview = start(withTown(ask('dropdown', 'near', { list: 'towns', choice_filter })));
  expect(offered(fill(interview, { town: 'ford' }), ['near'])).toEqual(['hill', 'ford']);
  expect(offered(fill(interview, { town: 'port' }), ['near'])).toEqual(['port']);
});

test('a missing list is a problem, and what can only read as empty is a warning', () => {
  expect(problemsOf([calculate('a', `${TOWNS}/name`)])).toEqual(['a calculation unknown_list']);
  const slips = [
    calculate('a', `${TOWNS}[zone = 1]/name`),
    calculate('b', "pulldata('towns', 'zone', 'name', 'hill')"),
    calculate('c', "jr:choice-name('hill', '${a}')"),
  ];
  expect(summarize(formWarnings(formOf(slips, { lists })))).toEqual([
    'a calculation unknown_column',
    'b calculation unknown_column',
    'c calculation has_no_choices',
  ]);
  expect(start(formOf(slips, { lists })).finalize()).toEqual({ answers: {} });
});
