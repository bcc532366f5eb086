import { sortKey } from '../../../utils/entityOrder.js';
import { createEntitySearch } from '../../../utils/entitySearch.js';

const crowd = Array.from({ length: 3000 }, (_, index) => `Household ${3000 - index}`);
const search = createEntitySearch(
  [...crowd, 'Puits de Kérou', 'บ้านหนองน้ำใส', 'River Bend (north)'].map((label) => ({
    label,
    sort_key: sortKey(label),
  })),
);

test.each([
  ['household 12', 'Household 12'],
  ['housheold 2718', 'Household 2718'],
  ['KEROU', 'Puits de Kérou'],
  ['bend river', 'River Bend (north)'],
  ['rivr', 'River Bend (north)'],
  ['(north', 'River Bend (north)'],
  ['น้ำใส', 'บ้านหนองน้ำใส'],
])('%s finds %s first', (query, label) => {
  expect(search(query)[0].label).toBe(label);
});

test('no query gives the first by label, and a stranger none', () => {
  expect(search('', 2).map(({ label }) => label)).toEqual(['Household 1', 'Household 2']);
  expect([search(' ', 5000).length, search('zzyzx').length]).toEqual([3003, 0]);
});

test('part of a number finds every label that holds it', () => {
  const labels = Array.from({ length: 3000 }, (_, index) => `Household ${1000 + index}`);
  const found = createEntitySearch(labels.map((label) => ({ label, sort_key: sortKey(label) })))(
    '31',
  );
  expect(found.map(({ label }) => label)).toEqual(labels.filter((label) => label.includes('31')));
});
