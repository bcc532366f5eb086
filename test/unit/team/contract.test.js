import { joinLink, readJoinCode } from '../../../functions/contract/joinCode.js';
import * as queries from '../../../functions/contract/queries/team.js';
import { isIndexed } from '../../support/indexes.js';

test('every query of the team has its index', () => {
  const { peopleWith, stampedSince, ...others } = queries;
  const all = [
    ...Object.values(others).map((describe) => describe('a', 'b')),
    stampedSince(queries.membersOf('org'), 'updated_at', new Date()),
    stampedSince(queries.devicesOf('org'), 'reported_at', new Date()),
    ...['members', 'invitations'].flatMap((collection) =>
      ['id', 'email', 'role'].map((field) => peopleWith(collection, 'org', field, [])),
    ),
  ];
  expect(all.filter((query) => !isIndexed(query))).toEqual([]);
});

test.each([' abcd-2345 ', 'ABCD 2345', 'abcd–2345', joinLink('https://example.org', 'ABCD2345')])(
  'a join code is found in %j',
  (text) => expect(readJoinCode(text)).toBe('ABCD2345'),
);

test.each(['', 'ABCD-234', 'ABCD-23456', 'ABCD-2340', 'https://example.org/menu'])(
  '%j holds no join code',
  (text) => expect(readJoinCode(text)).toBeNull(),
);
