import { millisecondsInDay } from 'date-fns/constants';
import { csvFile } from '../../../functions/contract/csv.js';
import * as roster from '../../../models/roster.js';
import { pastedRows, readPeople } from '../../../utils/peopleList/index.js';

const now = Date.UTC(2026, 5, 20);
const daysAgo = (days) => ({ toMillis: () => now - days * millisecondsInDay });
const surveys = [
  { id: 'crops', title: 'Crops, dry season' },
  { id: 'wells', title: 'Wells' },
];

const doc = (id, fields) => ({
  id,
  name: id,
  email: `${id.replace(/\W/g, '')}@example.org`,
  role: 'enumerator',
  ...fields,
});
const member = (id, fields) =>
  doc(id, { user_id: id, status: 'active', joined_at: daysAgo(4), ...fields });
const invitation = (id, fields) =>
  doc(id, { status: 'invited', mail: 'sent', expires_at: daysAgo(-1), ...fields });

const people = roster.peopleIn([
  member('field 10', { assigned: '{"wells":40,"crops":null}' }),
  member('field 9'),
  member('field 2'),
  member('gone', { status: 'removed', assigned: '{"wells":40}' }),
  member('office', { role: 'admin' }),
  invitation('open', { name: null, assigned: '{"wells":null}' }),
  invitation('stale', { expires_at: daysAgo(1) }),
  invitation('unlucky', { mail: 'quota' }),
]);
const reports = roster.reportsByUser([
  { owner_id: 'field 10', reported_at: daysAgo(9), unsent: 3 },
  { owner_id: 'field 10', reported_at: daysAgo(0.5), unsent: 2 },
  { owner_id: 'field 9', reported_at: daysAgo(3) },
  { owner_id: 'field 2' },
]);
const team = { surveys, reports, now };
const ids = (some) => some.map(({ id }) => id);

test.each([
  [{ search: ' FIELD' }, ['field 2', 'field 9', 'field 10']],
  [{ search: 'open@' }, ['open']],
  [{ role: 'admin' }, ['office']],
  [{ state: 'expired' }, ['stale']],
  [{ state: 'unmailed' }, ['unlucky']],
  [{ surveyId: 'wells' }, ['field 10', 'open']],
])('the filter %j finds %j', (filters, found) =>
  expect(ids(roster.filterPeople(people, filters, now))).toEqual(found),
);

test('unsent work is summed over devices, and sorts above none and unknown', () => {
  const sorted = roster.sortPeople(people, { key: 'unsent', descending: true }, team);
  expect(ids(sorted).slice(0, 3)).toEqual(['field 10', 'field 9', 'field 2']);
  expect(reports.get('field 10').unsent).toBe(5);
});

test('field status puts the longest silent first, going by the latest device', () => {
  const rows = roster.fieldStatusOf(people, team);
  expect(rows.map(({ member, silentDays }) => [member.id, silentDays])).toEqual([
    ['field 2', 4],
    ['field 9', 3],
    ['field 10', 0],
  ]);
});

test('an exported list can be invited as it is', () => {
  const file = csvFile(roster.rosterRows([people[2]], team));
  expect(file).toContain(',2026-06-19T12:00:00.000Z,5');
  const setting = { surveys, roleName: (role) => role, defaults: {} };
  expect(readPeople(pastedRows(file), setting).people).toMatchObject([
    { name: 'field 10', role: 'enumerator', survey_ids: ['crops', 'wells'] },
  ]);
});
