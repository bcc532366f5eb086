import { sortKey } from '../../../utils/entityOrder.js';
import { searchEntities } from '../../../utils/entitySearch.js';

const crowd = Array.from({ length: 3000 }, (_, index) => `Household ${3000 - index}`);
const entities = [...crowd, 'Puits de Kérou', 'บ้านหนองน้ำใส', 'River Bend (north)', 'HH0421-B'].map(
  (label) => ({ label, sort_key: sortKey(label) }),
);
const search = (query, limit) => searchEntities(entities, query, limit);

test.each([
  ['household 12', 'Household 12'],
  ['housheold 2718', 'Household 2718'],
  ['3', 'Household 3'],
  ['hh04', 'HH0421-B'],
  ['KEROU', 'Puits de Kérou'],
  ['bend river', 'River Bend (north)'],
  ['rivr', 'River Bend (north)'],
  ['(north', 'River Bend (north)'],
  ['น้ำใส', 'บ้านหนองน้ำใส'],
])('%s finds %s first', (query, label) => {
  expect(search(query)[0].label).toBe(label);
});

test('no query gives the first by label, and a stranger none', () => {
  expect(search('', 2).map(({ label }) => label)).toEqual(['HH0421-B', 'Household 1']);
  expect([search(' ', 5000).length, search('zzyzx').length]).toEqual([3004, 0]);
});
