import { createEntitySearch } from '../../../utils/entitySearch.js';

const crowd = Array.from({ length: 3000 }, (_, index) => `Household ${3000 - index}`);
const search = createEntitySearch(
  [...crowd, 'Puits de Kérou', 'บ้านหนองน้ำใส', 'River Bend (north)'].map((label) => ({ label })),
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
  expect(search(query)[0]).toEqual({ label });
});

test('no query gives all, and a stranger none', () => {
  expect([search(' ').length, search('zzyzx').length]).toEqual([3003, 0]);
});
